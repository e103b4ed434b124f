import {ActivityIndicator, StyleSheet} from 'react-native';
import {radii, sizes, spacing} from '../../assets/styles/layout';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';
import {BUTTON_VARIANTS, getButtonSurfaceStyle} from './buttonVariants';
import {GradientFill} from './GradientFill';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

export const Button = ({
  label,
  icon,
  variant = 'secondary',
  isSmall,
  isLoading,
  disabled,
  onPress,
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  const {contentColor} = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        getButtonSurfaceStyle(variant, colors),
        isSmall && styles.small,
        isLoading && styles.loading,
        style,
      ]}
      {...touchableProps}>
      {variant === 'primary' && <GradientFill />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {icon && !isLoading && <Icon name={icon} size={isSmall ? 18 : 20} color={contentColor} />}
      <AppText
        variant={isSmall ? 'labelBold' : 'bodyBold'}
        color={contentColor}
        isCentered
        isCompact>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
  small: {minHeight: sizes.touchTarget, gap: 6, paddingHorizontal: spacing.md},
  loading: {opacity: 1},
});
