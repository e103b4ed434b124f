import {StyleSheet} from 'react-native';
import {Pressable} from 'react-native-gesture-handler';
import {opacities} from '../../assets/styles/layout';

/**
 * A button whose press a surrounding swipe or drag cancels. gesture-handler passes its props
 * straight to a native view, which ignores `aria-label`.
 */
export const GesturePressable = ({
  label,
  style,
  pressedStyle = styles.pressed,
  ...pressableProps
}) => (
  <Pressable
    accessibilityRole="button"
    accessibilityLabel={label}
    style={({pressed}) => [style, pressed && pressedStyle]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
});
