import {StyleSheet, View} from 'react-native';

import {AppText} from '../AppText';
import {LevelMeter} from '../AudioMeters';
import {Icon} from '../Icon';

export const GuestAudioLevel = ({levelDb, isMuted}) =>
  isMuted ? (
    <View style={styles.muted}>
      <Icon name="microphone-off" size={14} color="error" />
      <AppText variant="captionBold" color="error" style={styles.text}>
        Muted
      </AppText>
    </View>
  ) : (
    <LevelMeter name="Microphone" icon="microphone" levelDb={levelDb ?? -Infinity} />
  );

const styles = StyleSheet.create({
  muted: {flexDirection: 'row', alignItems: 'center', gap: 5},
  text: {lineHeight: 14},
});
