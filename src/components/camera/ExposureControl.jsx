import {clampToRange, EXPOSURE_BIAS_RANGE} from '../../live/cameraState';
import {CameraSlider} from './CameraSlider';

const formatExposureBias = bias => `${bias > 0 ? '+' : ''}${bias.toFixed(1).replace('-', '−')} EV`;

/** Other props are those of CameraSlider. */
export const ExposureControl = ({capabilities: {exposureBiasRange}, ...sliderProps}) => {
  const range = exposureBiasRange && {
    min: clampToRange(exposureBiasRange.min, EXPOSURE_BIAS_RANGE),
    max: clampToRange(exposureBiasRange.max, EXPOSURE_BIAS_RANGE),
  };
  return (
    <CameraSlider
      label="Exposure"
      range={range}
      step={0.1}
      formatValue={formatExposureBias}
      {...sliderProps}
    />
  );
};
