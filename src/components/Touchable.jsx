import {Pressable, StyleSheet} from 'react-native';
import {opacities} from '../../assets/styles/layout';

/** A Pressable that shows its pressed and disabled states. `isDebouncing` disables it undimmed. */
export const Touchable = ({role = 'button', disabled, isDebouncing, style, ...pressableProps}) => (
  <Pressable
    role={role}
    disabled={disabled || isDebouncing}
    style={({pressed}) => [pressed && styles.pressed, disabled && styles.disabled, style]}
    {...pressableProps}
  />
);

const styles = StyleSheet.create({
  pressed: {opacity: opacities.pressed},
  disabled: {opacity: opacities.disabled},
});
