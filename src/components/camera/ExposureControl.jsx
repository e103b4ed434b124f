import {clampToRange, EXPOSURE_BIAS_RANGE} from '../../live/cameraState';
import {CameraSlider} from './CameraSlider';

const STEP_EV = 0.1;

function formatExposureBias(bias) {
  const sign = bias > 0 ? '+' : '−';
  return `${Math.abs(bias) < STEP_EV / 2 ? '' : sign}${Math.abs(bias).toFixed(1)} EV`;
}

/** Other props are those of CameraSlider. */
export const ExposureControl = ({value, capabilities: {exposureBiasRange}, ...sliderProps}) => {
  const range = exposureBiasRange && {
    min: clampToRange(exposureBiasRange.min, EXPOSURE_BIAS_RANGE),
    max: clampToRange(exposureBiasRange.max, EXPOSURE_BIAS_RANGE),
  };
  return (
    <CameraSlider
      label="Exposure"
      range={range}
      step={STEP_EV}
      // The slider library discards a value of 0, which is the middle of this range.
      value={value || Number.EPSILON}
      formatValue={formatExposureBias}
      {...sliderProps}
    />
  );
};
