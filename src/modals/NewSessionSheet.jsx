import {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {spacing} from '../../assets/styles/layout';
import {AppText} from '../components/AppText';
import {Button} from '../components/Button';
import {InlineMessage} from '../components/InlineMessage';
import {ProfileOption} from '../components/sessions/ProfileOption';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {useProfiles} from '../hooks/useProfiles';
import {useSessionClient} from '../hooks/useSessionClient';
import {getSessionErrorText} from '../messages/sessionMessages';
import {BottomSheet} from './BottomSheet';

export const NewSessionSheet = ({isVisible, onClose, onCreated, onNewProfile}) => {
  const {host} = useSessionClient();
  const {profiles, repository} = useProfiles();
  const [selectedId, setSelectedId] = useState(null);
  const sendingProfiles = profiles.filter(({mode}) => mode !== 'player');
  const selectedProfile = sendingProfiles.find(({id}) => id === selectedId) ?? sendingProfiles[0];

  const creation = useAsyncAction(async () => {
    const profile = await repository.loadProfileWithPassphrases(selectedProfile.id);
    const session = await host.createSession(profile);
    onClose();
    onCreated(session);
  });

  const openProfileEditor = () => {
    onClose();
    onNewProfile();
  };

  return (
    <BottomSheet
      isVisible={isVisible}
      title="New session"
      onClose={onClose}
      onHidden={creation.clearError}>
      {selectedProfile ? (
        <>
          <AppText color="secondaryText">Choose the profile that your guests stream with.</AppText>
          <View role="radiogroup" aria-label="Profile" style={styles.options}>
            {sendingProfiles.map(profile => (
              <ProfileOption
                key={profile.id}
                profile={profile}
                isSelected={profile === selectedProfile}
                onPress={() => setSelectedId(profile.id)}
              />
            ))}
          </View>
          <InlineMessage message={creation.error && getSessionErrorText(creation.error)} />
          <Button
            label="Create session"
            variant="primary"
            isLoading={creation.isPending}
            disabled={!isVisible}
            onPress={creation.run}
          />
        </>
      ) : (
        <>
          <AppText color="secondaryText">
            A session needs a Streamer or Duplex profile, which says where your guests’ video goes.
          </AppText>
          <Button label="New profile" icon="plus" variant="primary" onPress={openProfileEditor} />
        </>
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  options: {gap: spacing.sm},
});
