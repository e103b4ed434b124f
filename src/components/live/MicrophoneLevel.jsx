import {StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {useStore} from '../../hooks/useStore';
import {AppText} from '../AppText';
import {AudioMeters} from '../AudioMeters';
import {Icon} from '../Icon';

/** The microphone's meters, or the reason why they would be silent. */
export const MicrophoneLevel = ({broadcast}) => {
  const isMuted = useStore(broadcast.store, state => state.camera.micMuted);
  const isInPhoneCall = useStore(broadcast.store, state => state.isInPhoneCall);
  if (!isMuted) {
    return <AudioMeters source={broadcast} />;
  }
  return (
    <View accessible role="alert" aria-live="polite" style={styles.notice}>
      <Icon name={isInPhoneCall ? 'phone-in-talk' : 'microphone-off'} size={18} color="warning" />
      <AppText variant="labelBold" isCompact>
        {isInPhoneCall ? 'Muted during your phone call' : 'Your microphone is muted'}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
