export const CAMERA_POSITIONS = ['front', 'back'];
export const FOCUS_MODES = ['auto', 'locked'];
export const WHITE_BALANCE_MODES = ['auto', 'locked', 'manual'];
export const EXPOSURE_BIAS_RANGE = {min: -2, max: 2};
export const KELVIN_RANGE = {min: 2500, max: 8000};

/** The values that a camera session's `configure` restores. */
export const DEFAULT_CAMERA_CONTROLS = {
  exposureBias: 0,
  focusMode: 'auto',
  focusPoint: null,
  wbMode: 'auto',
  wbKelvin: 5600,
  zoomFactor: 1,
  isTorchEnabled: false,
};

export const DEFAULT_CAMERA_STATE = {position: 'back', micMuted: false, ...DEFAULT_CAMERA_CONTROLS};

export function clampToRange(value, {min, max}) {
  return Math.min(Math.max(value, min), max);
}

/** Returns the CameraState fields that setting `field` to `value` changes. */
export function getControlChanges(field, value) {
  if (field === 'wbKelvin') {
    return {wbKelvin: value, wbMode: 'manual'};
  }
  if (field === 'focusMode' && value === 'auto') {
    return {focusMode: value, focusPoint: null};
  }
  return {[field]: value};
}

/**
 * Returns the CameraState fields that a switch to `position` changes. Exposure and white balance
 * carry over as far as `capabilities` allow. Focus and zoom belong to the previous camera's scene.
 */
export function getSwitchChanges(camera, position, capabilities) {
  const {exposureBiasRange, whiteBalanceModes, hasTorch} = capabilities;
  return {
    position,
    exposureBias: exposureBiasRange ? clampToRange(camera.exposureBias, exposureBiasRange) : 0,
    wbMode: whiteBalanceModes.includes(camera.wbMode) ? camera.wbMode : 'auto',
    isTorchEnabled: camera.isTorchEnabled && hasTorch,
    focusMode: 'auto',
    focusPoint: null,
    zoomFactor: clampToRange(DEFAULT_CAMERA_STATE.zoomFactor, capabilities.zoomRange),
  };
}
