import {parseServerUrl} from '../account/parseServerUrl';
import {AppText} from '../components/AppText';
import {SingleFieldForm} from '../forms/SingleFieldForm';
import {useAuth} from '../hooks/useAuth';
import {useServices} from '../hooks/useServices';
import {CodedError} from '../utils/CodedError';
import {BottomSheet} from './BottomSheet';

export const ServerSheet = ({isVisible, onClose}) => {
  const {config, createApiClient} = useServices();
  const {account, serverUrl: currentServerUrl} = useAuth();

  const changeServer = async text => {
    const {serverUrl, errorCode} = parseServerUrl(text, config);
    if (errorCode) {
      throw new CodedError(errorCode, `text must be a server URL, received ${text}`);
    }
    await createApiClient({serverUrl}).getHealth();
    await account.changeServer(serverUrl);
    onClose();
  };

  return (
    <BottomSheet isVisible={isVisible} title="Your Cueline server" onClose={onClose}>
      <AppText color="secondaryText">
        It handles sign-in and sessions. Your production team has the address.
      </AppText>
      <SingleFieldForm
        label="Server address"
        placeholder="live.example.com"
        initialText={currentServerUrl ?? ''}
        inputMode="url"
        submitLabel="Use this server"
        pendingLabel="Checking…"
        onSubmit={changeServer}
      />
    </BottomSheet>
  );
};
