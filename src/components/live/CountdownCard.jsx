import {StyleSheet, View} from 'react-native';
import {darkColors} from '../../../assets/styles/colors';
import {radii, spacing} from '../../../assets/styles/layout';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {AppText} from '../AppText';
import {Button} from '../Button';
import {OverlayCard} from './OverlayCard';

export const CountdownCard = ({countdownSec, onCancel}) => {
  const label = `Going live in ${countdownSec}`;
  useAnnouncement(label);
  return (
    <OverlayCard style={styles.card}>
      <View accessible role="alert" aria-live="assertive" aria-label={label} style={styles.message}>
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
            Started by the studio
          </AppText>
        </View>
      </View>
      <Button label="Cancel" isSmall onPress={onCancel} style={styles.cancel} />
    </OverlayCard>
  );
};

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: 340,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  message: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  counter: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: darkColors.live,
  },
  cancel: {borderColor: darkColors.overlayText},
  texts: {flex: 1},
});
