import {Button} from '../components/Button';
import {EmptyState} from '../components/EmptyState';
import {LiveView} from '../components/live/LiveView';
import {Screen} from '../components/Screen';
import {useBroadcast} from '../hooks/useBroadcast';
import {useProfileWithPassphrases} from '../hooks/useProfileWithPassphrases';

export const LiveScreen = ({navigation, route}) => {
  const {profileId} = route.params;
  const {profile, error} = useProfileWithPassphrases(profileId);
  const broadcast = useBroadcast(profile);

  if (error) {
    return (
      <Screen onBack={navigation.goBack}>
        <EmptyState
          icon="file-alert-outline"
          title="Couldn’t open this profile"
          message="It couldn’t be read from this phone. Go back and try again.">
          <Button label="Back to profiles" variant="primary" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <LiveView
      broadcast={broadcast}
      profile={profile}
      onClose={navigation.goBack}
      onEditProfile={() => navigation.replace('ProfileEditor', {profileId})}
    />
  );
};
