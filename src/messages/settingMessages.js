/** Shown to the person at the phone and to a remote operator, so none says "your". */
const SETTING_ERROR_TEXTS = {
  UNSUPPORTED_CODEC: 'This phone can’t encode HEVC.',
  UNSUPPORTED_RESOLUTION: 'This camera can’t film at that resolution.',
  UNSUPPORTED_FPS: 'This camera can’t film at that frame rate and resolution.',
  BITRATE_ABOVE_CAP: 'That bitrate is too high for this resolution.',
  UNSUPPORTED_CAMERA: 'This phone doesn’t have that camera.',
  UNSUPPORTED_EXPOSURE: 'This camera can’t use that exposure.',
  UNSUPPORTED_FOCUS: 'This camera has a fixed focus.',
  UNSUPPORTED_WHITE_BALANCE: 'This camera can’t use that white balance.',
  UNSUPPORTED_ZOOM: 'This camera can’t zoom that far.',
  UNSUPPORTED_TORCH: 'This camera has no torch.',
  IN_PHONE_CALL: 'The microphone stays muted until the phone call ends.',
  CAMERA_NOT_READY: 'The camera isn’t running. Cueline must be open, with camera access.',
  CAMERA_FAILED: 'The camera didn’t accept the change. Try again.',
  ENCODER_FAILED: 'The phone couldn’t encode with that setting. Try a lower one.',
  PASSPHRASE_MISSING: 'This phone doesn’t have the passphrase yet.',
  START_CANCELLED: 'The stream was stopped before it started.',
  INVALID_VALUE: 'That value isn’t allowed.',
  UNKNOWN_SETTING: 'This phone’s version of Cueline doesn’t have that setting.',
};

/** Returns undefined for a code that no broadcast raises. */
export function getSettingErrorText(code) {
  return SETTING_ERROR_TEXTS[code];
}
