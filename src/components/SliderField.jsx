import Slider from '@react-native-community/slider';
import {useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {opacities, sizes, spacing} from '../../assets/styles/layout';
import {useTheme} from '../hooks/useTheme';
import {clampToRange} from '../live/cameraState';
import {AppText} from './AppText';

const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];
/** A screen reader crosses the whole range in at most this many steps. */
const MAX_ACCESSIBILITY_STEP_COUNT = 40;

/** The native slider reports 32-bit floats, such as 0.30000001 for 0.3. */
const roundSliderValue = value => Number(value.toFixed(4));

/**
 * `onChange` fires while dragging and `onRelease` once at the end. `accessory` sits before the
 * value, and `track` is drawn in place of the plain track.
 */
export const SliderField = ({
  label,
  value,
  range,
  step,
  formatValue = String,
  onChange,
  onRelease,
  accessory,
  track,
  disabled,
}) => {
  const {colors, isDark} = useTheme();
  const [draggedValue, setDraggedValue] = useState(null);
  // A touch on Android's track reports its start and its first value before the next render.
  const isDraggingRef = useRef(false);
  const valueText = formatValue(draggedValue ?? value);

  const handleDragStart = () => {
    isDraggingRef.current = true;
    setDraggedValue(value);
  };

  const handleValueChange = nextValue => {
    onChange?.(nextValue);
    if (isDraggingRef.current) {
      setDraggedValue(nextValue);
    } else {
      // A screen reader or a keyboard steps the value without starting or ending a drag.
      onRelease?.(nextValue);
    }
  };

  const handleRelease = nextValue => {
    isDraggingRef.current = false;
    setDraggedValue(null);
    onRelease?.(nextValue);
  };

  const handleAccessibilityAction = ({nativeEvent: {actionName}}) => {
    const stepCount = Math.round((range.max - range.min) / step);
    const delta = step * Math.ceil(stepCount / MAX_ACCESSIBILITY_STEP_COUNT);
    const nextValue = actionName === 'increment' ? value + delta : value - delta;
    handleValueChange(roundSliderValue(clampToRange(nextValue, range)));
  };

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="label" color="secondaryText" isCompact style={styles.label}>
          {label}
        </AppText>
        {accessory}
        <AppText variant="bodyBold" isCompact>
          {valueText}
        </AppText>
      </View>
      {/* The iOS slider's host view is its accessibility element, and forwards no adjustment. */}
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        aria-disabled={disabled}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={disabled ? undefined : handleAccessibilityAction}
        style={disabled && styles.disabled}>
        {track && <View style={styles.track}>{track}</View>}
        <Slider
          importantForAccessibility="no"
          value={draggedValue ?? value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          disabled={disabled}
          onSlidingStart={handleDragStart}
          onValueChange={nextValue => handleValueChange(roundSliderValue(nextValue))}
          onSlidingComplete={nextValue => handleRelease(roundSliderValue(nextValue))}
          minimumTrackTintColor={track ? 'transparent' : colors.accent}
          maximumTrackTintColor={track ? 'transparent' : colors.track}
          thumbTintColor={isDark ? colors.onFill : colors.accent}
          thumbSize={24}
          style={styles.slider}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  label: {flexGrow: 1},
  track: {position: 'absolute', inset: 0, justifyContent: 'center'},
  slider: {height: sizes.touchTarget},
  disabled: {opacity: opacities.disabled},
});
