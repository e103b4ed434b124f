import {createCamera} from '../../../src/services/camera/createCamera';

/** A VisionCamera device. `ratesByHeight` holds the exact frame rates of each frame height. */
export function buildDevice({
  ratesByHeight = {480: [30], 720: [30], 1080: [30]},
  ...overrides
} = {}) {
  return {
    position: 'back',
    ratesByHeight,
    getSupportedResolutions: () => [{width: 1920, height: 1080}],
    isSessionConfigSupported: () => true,
    supportsExposureBias: true,
    minExposureBias: -12,
    maxExposureBias: 12,
    supportsFocusMetering: true,
    minZoom: 1,
    maxZoom: 10,
    hasTorch: true,
    ...overrides,
  };
}

function createController() {
  const state = {};
  const writeState = key => async value => {
    state[key] = value;
  };

  return {
    state,
    minZoom: 1,
    maxZoom: 4,
    setExposureBias: writeState('exposureIndex'),
    setZoom: writeState('zoom'),
    setTorchMode: writeState('torchMode'),
    focusTo: (point, options) => writeState('focus')({point, ...options}),
    resetFocus: async () => Object.assign(state, {focus: null, wbMode: 'auto'}),
  };
}

/** Like Android's, it opens after start() resolves and clears the controls when it closes. */
function createNativeSession(controller) {
  const listeners = {};
  const addListener = name => listener => {
    listeners[name] = listener;
    return {remove: () => delete listeners[name]};
  };

  const nativeSession = {
    listeners,
    connections: [],
    isRunning: false,
    addOnErrorListener: addListener('error'),
    addOnStartedListener: addListener('started'),
    async configure(connections) {
      nativeSession.connections = connections;
      return [controller];
    },
    async start() {
      setImmediate(() => {
        nativeSession.isRunning = true;
        listeners.started?.();
      });
    },
    async stop() {
      nativeSession.isRunning = false;
      Object.keys(controller.state).forEach(key => delete controller.state[key]);
    },
    dispose: jest.fn(),
  };
  return nativeSession;
}

async function resolveNearestRate(device, outputs, [{fps}, {resolutionBias}]) {
  const rates = [...device.ratesByHeight[resolutionBias.height]];
  return {selectedFPS: rates.sort((a, b) => Math.abs(a - fps) - Math.abs(b - fps))[0]};
}

/** Returns the camera service on a fake VisionCamera, for an Android phone with one camera. */
export function createCameraHarness(device = buildDevice(), overrides = {}) {
  const controller = createController();
  const nativeSession = createNativeSession(controller);
  const sender = {createCameraOutput: (width, height) => ({width, height})};
  const orientationManager = {
    startOrientationUpdates: listener => (orientationManager.rotate = listener),
    stopOrientationUpdates: jest.fn(),
  };
  const visionCamera = {
    createPreviewOutput: () => ({}),
    createOrientationManager: () => orientationManager,
    createCameraSession: async () => nativeSession,
    createNormalizedMeteringPoint: (x, y) => ({x, y}),
    resolveConstraints: jest.fn(resolveNearestRate),
  };
  const tuner = {
    getCapabilities: () => ({
      exposureStepEv: 1 / 3,
      whiteBalanceModes: ['auto', 'locked', 'manual'],
      isKelvinApproximate: true,
    }),
    setWhiteBalance: async ({state}, wbMode, wbKelvin) => Object.assign(state, {wbMode, wbKelvin}),
  };
  const camera = createCamera({
    visionCamera,
    getDevice: async position => (position === device.position ? device : undefined),
    tuner,
    engine: {createSender: () => sender},
    formatReader: null,
    platform: 'android',
    ...overrides,
  });

  return {camera, sender, controller, nativeSession, orientationManager, visionCamera};
}
