import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../assets/styles/layout';
import {useIsShortWindow} from '../hooks/useIsShortWindow';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {AppText} from './AppText';
import {Icon} from './Icon';

/** Explains a screen without content. `children` are the buttons that lead on. */
export const EmptyState = ({icon, title, message, children}) => {
  const styles = useThemedStyles(createStyles);
  const iconSize = useIsShortWindow() ? 36 : 56;
  return (
    <View style={styles.container}>
      <View style={[styles.circle, {padding: iconSize / 4}]}>
        <View style={[styles.circle, {padding: iconSize / 2}]}>
          <Icon name={icon} size={iconSize} color="accentText" />
        </View>
      </View>
      <View style={styles.texts}>
        <AppText role="heading" variant="figure" isCentered>
          {title}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    container: {flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg},
    circle: {alignSelf: 'center', borderRadius: radii.pill, backgroundColor: colors.accentSurface},
    texts: {gap: spacing.sm},
    actions: {gap: spacing.sm, marginTop: spacing.xs},
  });
