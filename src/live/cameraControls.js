import {DEFAULT_CAMERA_STATE} from './cameraState';

const isInRange = (value, range) => range !== null && value >= range.min && value <= range.max;

/** One entry per camera session method: the CameraState fields it takes, and what it requires. */
const CAMERA_CONTROLS = [
  {
    fields: ['exposureBias'],
    unsupportedCode: 'UNSUPPORTED_EXPOSURE',
    isSupported: (camera, {exposureBiasRange}) => isInRange(camera.exposureBias, exposureBiasRange),
    apply: (session, camera) => session.setExposureBias(camera.exposureBias),
  },
  {
    fields: ['zoomFactor'],
    unsupportedCode: 'UNSUPPORTED_ZOOM',
    isSupported: (camera, {zoomRange}) => isInRange(camera.zoomFactor, zoomRange),
    apply: (session, camera) => session.setZoomFactor(camera.zoomFactor),
  },
  {
    fields: ['focusMode', 'focusPoint'],
    unsupportedCode: 'UNSUPPORTED_FOCUS',
    isSupported: (camera, {supportsFocus}) => supportsFocus,
    apply: (session, {focusMode, focusPoint}) => session.setFocus({focusMode, focusPoint}),
  },
  {
    fields: ['wbMode', 'wbKelvin'],
    unsupportedCode: 'UNSUPPORTED_WHITE_BALANCE',
    isSupported: (camera, {whiteBalanceModes}) => whiteBalanceModes.includes(camera.wbMode),
    apply: (session, {wbMode, wbKelvin}) => session.setWhiteBalance({wbMode, wbKelvin}),
  },
  {
    fields: ['isTorchEnabled'],
    unsupportedCode: 'UNSUPPORTED_TORCH',
    isSupported: (camera, {hasTorch}) => hasTorch,
    apply: (session, camera) => session.setTorchEnabled(camera.isTorchEnabled),
  },
];

export function getCameraControl(field) {
  return CAMERA_CONTROLS.find(control => control.fields.includes(field));
}

/**
 * Applies the controls of `camera` that differ from the defaults, which `configure` restores.
 * A refused control must not cost the picture, so this resolves to the default values of its fields.
 */
export async function restoreCameraControls(session, camera) {
  const refusedFields = [];
  for (const {fields, apply} of CAMERA_CONTROLS) {
    if (fields.some(field => camera[field] !== DEFAULT_CAMERA_STATE[field])) {
      await apply(session, camera).catch(() => refusedFields.push(...fields));
    }
  }
  return Object.fromEntries(refusedFields.map(field => [field, DEFAULT_CAMERA_STATE[field]]));
}
