import {useEffect} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {useAnimatedStyle, useSharedValue, withSpring} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

/** A flick counts as the distance that its velocity would cover in this time. */
const FLICK_PROJECTION_SEC = 0.15;
const SNAP_SPRING = {duration: 300, dampingRatio: 0.85};

/**
 * Moves a view with the finger on the UI thread, and springs it to each new `frame` object.
 * `onDragEnd({x, y})` receives the drag's offset and must lead to a new `frame`.
 */
export function usePipDrag({frame, isEnabled, testID, onDragEnd}) {
  const position = useSharedValue(null);

  useEffect(() => {
    if (frame) {
      const target = {x: frame.x, y: frame.y};
      position.set(position.get() ? withSpring(target, SNAP_SPRING) : target);
    }
  }, [frame, position]);

  const gesture = usePanGesture({
    testID,
    enabled: isEnabled && frame !== null,
    onUpdate: ({translationX, translationY}) => {
      'worklet';
      position.set({x: frame.x + translationX, y: frame.y + translationY});
    },
    onDeactivate: ({translationX, translationY, velocityX, velocityY}) => {
      'worklet';
      scheduleOnRN(onDragEnd, {
        x: translationX + velocityX * FLICK_PROJECTION_SEC,
        y: translationY + velocityY * FLICK_PROJECTION_SEC,
      });
    },
  });

  const animatedStyle = useAnimatedStyle(() => {
    const {x, y} = (isEnabled && position.get()) || {x: 0, y: 0};
    return {transform: [{translateX: x}, {translateY: y}]};
  });

  return {gesture, animatedStyle};
}
