import {StyleSheet} from 'react-native';
import {radii, sizes} from '../../assets/styles/layout';
import {useTheme} from '../hooks/useTheme';
import {BUTTON_VARIANTS, getButtonSurfaceStyle} from './buttonVariants';
import {GradientFill} from './GradientFill';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A round button. `label` is what a screen reader announces. */
export const IconButton = ({
  icon,
  label,
  variant = 'secondary',
  onPress,
  style,
  ...touchableProps
}) => {
  const {colors} = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, getButtonSurfaceStyle(variant, colors), style]}
      {...touchableProps}>
      {variant === 'primary' && <GradientFill />}
      <Icon name={icon} color={BUTTON_VARIANTS[variant].contentColor} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
