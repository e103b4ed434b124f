import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../assets/styles/layout';
import {useThemedStyles} from '../hooks/useThemedStyles';

export const Card = ({style, ...viewProps}) => {
  const styles = useThemedStyles(createStyles);
  return <View style={[styles.card, style]} {...viewProps} />;
};

const createStyles = colors =>
  StyleSheet.create({
    card: {
      gap: spacing.md,
      padding: 14,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.card,
      backgroundColor: colors.card,
    },
  });
