import {StyleSheet, View} from 'react-native';
import {darkColors} from '../../../assets/styles/colors';
import {radii, spacing} from '../../../assets/styles/layout';

/** The translucent surface that text over video sits on. */
export const OverlayCard = ({style, ...viewProps}) => (
  <View style={[styles.card, style]} {...viewProps} />
);

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: darkColors.overlay,
  },
});
