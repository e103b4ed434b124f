import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../../assets/styles/layout';
import {useIsShortWindow} from '../../hooks/useIsShortWindow';
import {AppText} from '../AppText';
import {Icon} from '../Icon';
import {TONES} from '../tones';
import {OverlayCard} from './OverlayCard';

/** Explains a state over video. `children` are its buttons, which stay visible when the text scrolls. */
export const StatusCard = ({icon, tone, title, message, detail, isCompact, style, children}) => {
  const isShort = useIsShortWindow() || isCompact;
  return (
    <OverlayCard style={[styles.card, isShort && styles.shortCard, style]}>
      <ScrollView alwaysBounceVertical={false} style={styles.scrollView}>
        <View accessible role="alert" aria-live="polite" style={styles.texts}>
          <View style={[styles.header, isShort && styles.shortHeader]}>
            <Icon name={icon} size={isShort ? 22 : 32} color={TONES[tone].color} />
            <AppText variant="heading" isCentered>
              {title}
            </AppText>
          </View>
          {message && (
            <AppText variant="label" color="overlayText" isCentered>
              {message}
            </AppText>
          )}
          {detail && (
            <AppText variant="bodyBold" isCentered selectable>
              {detail}
            </AppText>
          )}
        </View>
      </ScrollView>
      {children && <View style={styles.actions}>{children}</View>}
    </OverlayCard>
  );
};

const styles = StyleSheet.create({
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 320,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.lg,
  },
  shortCard: {
    maxWidth: 360,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  scrollView: {flexGrow: 0},
  texts: {gap: spacing.xs},
  header: {alignItems: 'center', justifyContent: 'center', gap: 6},
  shortHeader: {flexDirection: 'row'},
  actions: {flexDirection: 'row', gap: spacing.sm},
});
