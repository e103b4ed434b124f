import {clampToRange, EXPOSURE_BIAS_RANGE} from '../../live/cameraState';

const MAX_ZOOM_FACTOR = 8;
const STANDARD_CAPTURE_RATES = [30, 60];

/**
 * The clockwise rotation that makes the sensor's picture upright, by VisionCamera's interface
 * orientation. The platforms name the two landscapes oppositely, and mount front sensors oppositely.
 */
const SENSOR_ROTATION_DEGREES = {
  ios: {
    back: {up: 90, right: 180, down: 270, left: 0},
    front: {up: 90, right: 0, down: 270, left: 180},
  },
  android: {
    back: {up: 90, right: 0, down: 270, left: 180},
    front: {up: 270, right: 0, down: 90, left: 180},
  },
};

/** Converts a point (0-1) in the upright, unmirrored picture to the sensor's coordinates. */
export function toSensorPoint({x, y}, {platform, position, orientation}) {
  switch (SENSOR_ROTATION_DEGREES[platform][position][orientation]) {
    case 90:
      return {x: y, y: 1 - x};
    case 180:
      return {x: 1 - x, y: 1 - y};
    case 270:
      return {x: 1 - y, y: x};
    default:
      return {x, y};
  }
}

/**
 * Returns the rate at which to run a camera that holds `exactRates` for a stream of `fps`, or
 * undefined when none suffices. The sender drops the surplus frames.
 */
export function selectCaptureFps(fps, exactRates) {
  return [fps, ...STANDARD_CAPTURE_RATES].find(rate => rate >= fps && exactRates.includes(rate));
}

export function getExposureBiasRange(device, exposureStepEv) {
  if (!device.supportsExposureBias || exposureStepEv <= 0) {
    return null;
  }
  return {
    min: Math.max(device.minExposureBias * exposureStepEv, EXPOSURE_BIAS_RANGE.min),
    max: Math.min(device.maxExposureBias * exposureStepEv, EXPOSURE_BIAS_RANGE.max),
  };
}

/** VisionCamera takes EV on iOS and an integer compensation index on Android. */
export function toNativeExposureBias(exposureBiasEv, {platform, device, exposureStepEv}) {
  const stepCount = exposureBiasEv / exposureStepEv;
  const nativeBias = platform === 'android' ? Math.round(stepCount) : stepCount;
  return clampToRange(nativeBias, {min: device.minExposureBias, max: device.maxExposureBias});
}

/** Android reports 0 for both limits when it does not know them. */
export function getZoomRange({minZoom, maxZoom}) {
  return {min: minZoom || 1, max: clampToRange(maxZoom, {min: 1, max: MAX_ZOOM_FACTOR})};
}

/** The active format's zoom range can be narrower than the device's. */
export function toNativeZoom(zoomFactor, controller) {
  return clampToRange(zoomFactor, {min: controller.minZoom, max: controller.maxZoom});
}
