import {FRAME_RATES} from '../../src/profiles/profileOptions';

const DEFAULT_CONTROLS = {
  exposureBias: 0,
  focusMode: 'auto',
  focusPoint: null,
  wbMode: 'auto',
  wbKelvin: null,
  zoomFactor: 1,
  isTorchEnabled: false,
};

export function buildCameraCapabilities(overrides) {
  return {
    frameRatesByResolution: {'480p': FRAME_RATES, '720p': FRAME_RATES, '1080p': FRAME_RATES},
    exposureBiasRange: {min: -2, max: 2},
    supportsFocus: true,
    whiteBalanceModes: ['auto', 'locked', 'manual'],
    isKelvinApproximate: false,
    zoomRange: {min: 1, max: 8},
    hasTorch: true,
    ...overrides,
  };
}

function createFakeCameraSession({onError, interceptors}) {
  const state = {...DEFAULT_CONTROLS, position: null, isActive: false, isReleased: false};

  async function applyChanges(methodName, changes) {
    if (state.isReleased) {
      throw new Error(`${methodName} was called after release`);
    }
    const intercept = interceptors.get(methodName);
    interceptors.delete(methodName);
    await intercept?.();
    Object.assign(state, changes);
  }

  return {
    configure: format => applyChanges('configure', {...DEFAULT_CONTROLS, ...format}),
    setActive: isActive => applyChanges('setActive', {isActive}),
    setExposureBias: exposureBias => applyChanges('setExposureBias', {exposureBias}),
    setFocus: focus => applyChanges('setFocus', focus),
    setWhiteBalance: whiteBalance => applyChanges('setWhiteBalance', whiteBalance),
    setZoomFactor: zoomFactor => applyChanges('setZoomFactor', {zoomFactor}),
    setTorchEnabled: isTorchEnabled => applyChanges('setTorchEnabled', {isTorchEnabled}),
    release: () => applyChanges('release', {isActive: false, isReleased: true}),

    /** The format and controls that the device has been given. */
    state,
    emitError: onError,
  };
}

/** The `camera` service. Pass null for a camera that the device lacks. */
export function createFakeCamera({
  back = buildCameraCapabilities(),
  front = buildCameraCapabilities({hasTorch: false}),
} = {}) {
  const sessions = [];
  const interceptors = new Map();

  return {
    getCapabilities: async () => ({front, back}),

    createSession(sender, {onError}) {
      const session = createFakeCameraSession({onError, interceptors});
      sessions.push(session);
      return session;
    },

    getLastSession: () => sessions.at(-1),

    /** Rejects the next call of the session method `methodName`. */
    failNextCall(methodName) {
      interceptors.set(methodName, () => Promise.reject(new Error(`${methodName} failed`)));
    },

    /** Blocks the next call of `methodName`. Returns the function that lets it finish. */
    blockNextCall(methodName) {
      let unblock;
      const unblocked = new Promise(resolve => {
        unblock = resolve;
      });
      interceptors.set(methodName, () => unblocked);
      return unblock;
    },
  };
}
