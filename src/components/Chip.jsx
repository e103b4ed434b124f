import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../../assets/styles/layout';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {GradientFill} from './GradientFill';
import {Icon} from './Icon';

/** A status pill. `fillColor` is a theme token or `gradient`. */
export const Chip = ({
  label,
  icon,
  iconSize = 14,
  fillColor = 'overlay',
  color = 'onFill',
  style,
  ...viewProps
}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.chip, {backgroundColor: colors[fillColor]}, style]} {...viewProps}>
      {fillColor === 'gradient' && <GradientFill />}
      {icon && <Icon name={icon} size={iconSize} color={color} />}
      <AppText variant="labelBold" color={color} numberOfLines={1} isCompact>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  chip: {
    minHeight: 30,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
