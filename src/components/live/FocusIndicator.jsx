import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {darkColors} from '../../../assets/styles/colors';
import {radii, spacing} from '../../../assets/styles/layout';
import {Icon} from '../Icon';

const SIZE = 84;
const INITIAL_SCALE = 1.3;
const FADE_DELAY_MS = 1500;
const FADED_OPACITY = 0.35;

/** A frame centred on `x` and `y`. It fades unless the focus is locked. */
export const FocusIndicator = ({x, y, isLocked}) => {
  const scale = useSharedValue(INITIAL_SCALE);
  const opacity = useSharedValue(1);

  useEffect(() => {
    scale.set(withSequence(withTiming(INITIAL_SCALE, {duration: 0}), withTiming(1)));
    opacity.set(
      withSequence(
        withTiming(1, {duration: 0}),
        withDelay(FADE_DELAY_MS, withTiming(isLocked ? 1 : FADED_OPACITY)),
      ),
    );
  }, [x, y, isLocked, scale, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{scale: scale.get()}],
  }));

  return (
    <Animated.View style={[styles.frame, {left: x - SIZE / 2, top: y - SIZE / 2}, animatedStyle]}>
      {isLocked && <Icon name="lock" size={16} color="warning" />}
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    width: SIZE,
    height: SIZE,
    padding: spacing.xs,
    borderWidth: 2,
    borderColor: darkColors.warning,
    borderRadius: radii.tile,
    pointerEvents: 'none',
  },
});
