import {useProfiles} from '../hooks/useProfiles';
import {ConfirmActionSheet} from './ConfirmActionSheet';

export const DeleteProfileSheet = ({isVisible, profile, onClose}) => {
  const {repository} = useProfiles();
  return (
    <ConfirmActionSheet
      isVisible={isVisible}
      title={`Delete “${profile.name}”?`}
      message="This removes the profile and its passphrases from this phone. You can’t undo it."
      confirmLabel="Delete profile"
      action={() => repository.deleteProfile(profile.id)}
      getErrorText={() => 'Couldn’t delete the profile. Try again.'}
      onClose={onClose}
    />
  );
};
