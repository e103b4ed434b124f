import {StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {darkColors} from '../../../assets/styles/colors';
import {radii, spacing} from '../../../assets/styles/layout';
import {usePipDrag} from '../../hooks/usePipDrag';
import {AppText} from '../AppText';
import {GesturePressable} from '../GesturePressable';

/** Fills the window, or with `isPip` becomes a draggable picture-in-picture at `pipFrame`. */
export const VideoPane = ({
  name,
  testID,
  isPip,
  pipFrame,
  swapLabel,
  onSwap,
  onDragEnd,
  children,
}) => {
  const {gesture, animatedStyle} = usePipDrag({
    frame: pipFrame,
    isEnabled: isPip,
    testID,
    onDragEnd,
  });
  const pipStyle = pipFrame
    ? [styles.pip, {width: pipFrame.width, height: pipFrame.height}]
    : styles.unmeasured;

  return (
    <View style={[styles.layer, isPip && styles.raisedLayer]}>
      <GestureDetector gesture={gesture}>
        <Animated.View
          testID={testID}
          style={[styles.pane, isPip ? pipStyle : styles.full, animatedStyle]}>
          {children}
          {isPip && (
            <View style={styles.nameTag}>
              <AppText variant="captionBold" allowFontScaling={false}>
                {name}
              </AppText>
            </View>
          )}
          {isPip && onSwap && (
            <GesturePressable
              label={swapLabel}
              onPress={onSwap}
              style={styles.full}
              pressedStyle={styles.pressed}
            />
          )}
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  layer: {position: 'absolute', inset: 0, zIndex: 0, pointerEvents: 'box-none'},
  raisedLayer: {zIndex: 1},
  pane: {overflow: 'hidden', backgroundColor: darkColors.video},
  full: {width: '100%', height: '100%'},
  pip: {borderWidth: 1, borderColor: darkColors.secondaryText, borderRadius: radii.tile},
  unmeasured: {width: 0, height: 0},
  pressed: {backgroundColor: darkColors.accentSurface},
  nameTag: {
    position: 'absolute',
    top: spacing.xs,
    left: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.tag,
    backgroundColor: darkColors.overlay,
    pointerEvents: 'none',
  },
});
