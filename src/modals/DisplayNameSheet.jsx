import {MAX_DISPLAY_NAME_LENGTH, normalizeDisplayName} from '../account/displayName';
import {SingleFieldForm} from '../forms/SingleFieldForm';
import {useAuth} from '../hooks/useAuth';
import {CodedError} from '../utils/CodedError';
import {BottomSheet} from './BottomSheet';

export const DisplayNameSheet = ({isVisible, onClose}) => {
  const {account, user} = useAuth();

  const saveName = async text => {
    const displayName = normalizeDisplayName(text);
    if (!displayName) {
      throw new CodedError('NAME_REQUIRED', 'displayName must not be empty');
    }
    await account.setDisplayName(displayName);
    onClose();
  };

  return (
    <BottomSheet isVisible={isVisible} title="Change name" onClose={onClose}>
      <SingleFieldForm
        label="Your name"
        hint="People in your sessions see it."
        initialText={user.displayName}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoCapitalize="words"
        autoComplete="name"
        submitLabel="Save"
        pendingLabel="Saving…"
        onSubmit={saveName}
      />
    </BottomSheet>
  );
};
