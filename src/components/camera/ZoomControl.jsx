import {CameraSlider} from './CameraSlider';

const formatZoomFactor = zoomFactor => `${zoomFactor.toFixed(1)}×`;

/** Other props are those of CameraSlider. */
export const ZoomControl = ({capabilities, ...sliderProps}) => (
  <CameraSlider
    label="Zoom"
    range={capabilities.zoomRange}
    step={0.1}
    formatValue={formatZoomFactor}
    {...sliderProps}
  />
);
