import {useAuth} from '../hooks/useAuth';
import {formatServerUrl} from '../utils/format';
import {ConfirmSheet} from './ConfirmSheet';

export const OtherServerSheet = ({serverUrl, ...sheetProps}) => {
  const {user, serverUrl: currentServerUrl} = useAuth();
  const sentences = [
    `This invite is for ${formatServerUrl(serverUrl ?? '')}.`,
    'Continue only if you trust the person who sent it.',
    user && `You’ll be signed out of ${formatServerUrl(currentServerUrl)}.`,
  ];

  return (
    <ConfirmSheet
      title="Join on another server?"
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel="Continue"
      confirmVariant="primary"
      {...sheetProps}
    />
  );
};
