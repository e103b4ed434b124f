import Slider from '@react-native-community/slider';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {opacities, sizes, spacing} from '../../assets/styles/layout';
import {useTheme} from '../hooks/useTheme';
import {AppText} from './AppText';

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
  const valueText = formatValue(draggedValue ?? value);

  const handleValueChange = nextValue => {
    onChange?.(nextValue);
    if (draggedValue === null) {
      // A screen reader steps the value without starting or ending a drag.
      onRelease?.(nextValue);
    } else {
      setDraggedValue(nextValue);
    }
  };

  const handleRelease = nextValue => {
    setDraggedValue(null);
    onRelease?.(nextValue);
  };

  return (
    <View>
      <View style={styles.header}>
        <AppText variant="label" color="secondaryText" style={styles.label}>
          {label}
        </AppText>
        {accessory}
        <AppText variant="bodyBold">{valueText}</AppText>
      </View>
      <View style={disabled && styles.disabled}>
        {track && <View style={styles.track}>{track}</View>}
        <Slider
          accessibilityLabel={label}
          aria-valuetext={valueText}
          value={draggedValue ?? value}
          minimumValue={range.min}
          maximumValue={range.max}
          step={step}
          disabled={disabled}
          onSlidingStart={() => setDraggedValue(value)}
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
