import {clampToRange} from '../../live/cameraState';
import {SliderField} from '../SliderField';
import {UnsupportedControl} from './UnsupportedControl';

/** `onChange` fires on release, and also while dragging when `isContinuous`. */
export const CameraSlider = ({label, range, isContinuous, onChange, ...sliderProps}) => {
  if (!range || range.min >= range.max) {
    return <UnsupportedControl label={label} />;
  }
  // A rounded slider value can fall just outside a device's fractional limit.
  const reportValue = value => onChange(clampToRange(value, range));
  const handlers = isContinuous ? {onChange: reportValue} : {onRelease: reportValue};
  return <SliderField label={label} range={range} {...handlers} {...sliderProps} />;
};
