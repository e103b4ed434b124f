import {EmptyState} from '../components/EmptyState';
import {Screen} from '../components/Screen';
import {SkeletonList} from '../components/SkeletonList';
import {ProfileForm} from '../forms/ProfileForm';
import {useProfileWithPassphrases} from '../hooks/useProfileWithPassphrases';
import {useSettings} from '../hooks/useSettings';
import {createProfileDraft} from '../profiles/profileDraft';

export const ProfileEditorScreen = ({navigation, route}) => {
  const {profileId, mode, importedEndpoint} = route.params ?? {};
  const {profileDefaults} = useSettings().settings;
  const {profile, error} = useProfileWithPassphrases(profileId);
  const title = profileId ? 'Edit profile' : 'New profile';

  if (profileId && !profile) {
    return (
      <Screen title={title} onBack={navigation.goBack}>
        {error ? (
          <EmptyState
            icon="lock-alert-outline"
            title="Couldn’t open this profile"
            message="The phone’s secure storage didn’t answer. Go back and try again."
          />
        ) : (
          <SkeletonList label="Loading profile" />
        )}
      </Screen>
    );
  }
  return (
    <ProfileForm
      title={title}
      createDraft={() => createProfileDraft({profile, mode, importedEndpoint, profileDefaults})}
      isImported={Boolean(importedEndpoint)}
      onClose={navigation.goBack}
    />
  );
};
