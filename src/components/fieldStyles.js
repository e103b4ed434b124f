import {StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../../assets/styles/layout';

/** The label spacing and the pill that text fields and pickers share. */
export const createFieldStyles = colors =>
  StyleSheet.create({
    field: {gap: 6},
    box: {
      minHeight: sizes.input,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.pill,
      backgroundColor: colors.input,
    },
    focused: {borderColor: colors.text},
    invalid: {borderColor: colors.error},
  });
