import {StyleSheet, View} from 'react-native';
import {radii, sizes, spacing} from '../../assets/styles/layout';
import {useThemedStyles} from '../hooks/useThemedStyles';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** `options` are `{value, label, disabled}`. `label` names the group for a screen reader. */
export const SegmentedControl = ({label, options, value, onChange, disabled}) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={disabled || option.disabled}
            onPress={() => !isSelected && onChange(option.value)}
            style={styles.segment}>
            {isSelected && <View style={styles.selection} />}
            <AppText
              variant="labelBold"
              color={isSelected ? 'onFill' : 'secondaryText'}
              numberOfLines={1}
              isCompact>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const createStyles = colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      borderRadius: radii.pill,
      backgroundColor: colors.input,
      borderWidth: 1,
      borderColor: colors.border,
    },
    segment: {
      flex: 1,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.xs,
      alignItems: 'center',
      justifyContent: 'center',
    },
    selection: {
      position: 'absolute',
      inset: 3,
      borderRadius: radii.pill,
      backgroundColor: colors.accent,
    },
  });
