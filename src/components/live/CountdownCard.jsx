import {StyleSheet, View} from 'react-native';
import {darkColors} from '../../../assets/styles/colors';
import {radii, spacing} from '../../../assets/styles/layout';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {OverlayCard} from './OverlayCard';

export const CountdownCard = ({countdownSec, onCancel}) => (
  <OverlayCard style={styles.card}>
    <View
      accessible
      role="alert"
      aria-live="assertive"
      aria-label={`Going live in ${countdownSec}`}
      style={styles.row}>
      <View style={styles.counter}>
        <AppText variant="display" allowFontScaling={false}>
          {countdownSec}
        </AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="heading" isCompact>
          Going live
        </AppText>
        <AppText variant="label" color="overlayText" isCompact>
          The studio is starting your stream.
        </AppText>
      </View>
    </View>
    <Button label="Cancel" isSmall onPress={onCancel} />
  </OverlayCard>
);

const styles = StyleSheet.create({
  card: {width: '100%', maxWidth: 320, gap: spacing.md, paddingVertical: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  counter: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: darkColors.live,
  },
  texts: {flex: 1},
});
