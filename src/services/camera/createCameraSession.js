import {DEFAULT_CAMERA_CONTROLS} from '../../live/cameraState';
import {FRAME_SIZES} from '../../profiles/profileOptions';
import {buildConnection} from './buildConnection';
import {selectCaptureFps} from './cameraMath';
import {createCameraControls} from './createCameraControls';
import {waitForCamera} from './waitForCamera';

/** The camera session of docs/services.md. `enqueue` runs async operations one at a time. */
export function createCameraSession({
  visionCamera,
  tuner,
  platform,
  getCameras,
  enqueue,
  sender,
  onError,
}) {
  const previewOutput = visionCamera.createPreviewOutput();
  const orientationManager = visionCamera.createOrientationManager('interface');
  let nativeSession = null;
  let subscriptions = [];
  let encoderOutput = null;
  let controls = null;
  let settings = DEFAULT_CAMERA_CONTROLS;
  let orientation = orientationManager.currentOrientation ?? 'up';
  let resolveStart = null;
  let isActive = false;
  let isReleased = false;

  orientationManager.startOrientationUpdates(nextOrientation => {
    orientation = nextOrientation;
    if (encoderOutput) {
      encoderOutput.outputOrientation = orientation;
    }
  });

  const runOperation = operation => enqueue(() => (isReleased ? undefined : operation()));

  // Android clears the controls when a camera closes, and iOS keeps those of an earlier session.
  // A request fails when the camera closes meanwhile; the next start then repeats it.
  async function applyAllSettings() {
    const requests = Object.values(controls ?? {}).map(apply => apply({...settings, orientation}));
    await waitForCamera(Promise.allSettled(requests));
  }

  function handleStarted() {
    if (resolveStart) {
      resolveStart();
    } else {
      runOperation(applyAllSettings);
    }
  }

  async function openNativeSession() {
    nativeSession = await visionCamera.createCameraSession(false);
    subscriptions = [
      nativeSession.addOnErrorListener(onError),
      nativeSession.addOnStartedListener(handleStarted),
    ];
  }

  // Android's start() resolves before the camera opens.
  async function startCapture() {
    const started = new Promise(resolve => {
      resolveStart = resolve;
    });
    try {
      await nativeSession.start();
      if (!nativeSession.isRunning) {
        await waitForCamera(started);
      }
    } finally {
      resolveStart = null;
    }
    await applyAllSettings();
  }

  async function configure({position, resolution, fps}) {
    const camera = (await getCameras())[position];
    const captureFps = camera && selectCaptureFps(fps, camera.exactRatesByResolution[resolution]);
    if (!captureFps) {
      throw new Error(`No ${position} camera supports resolution ${resolution} at ${fps} fps`);
    }
    if (!nativeSession) {
      await openNativeSession();
    }

    const {width, height} = FRAME_SIZES[resolution];
    encoderOutput = sender.createCameraOutput(width, height);
    encoderOutput.outputOrientation = orientation;
    const [controller] = await nativeSession.configure([
      buildConnection({device: camera.device, previewOutput, encoderOutput, fps: captureFps}),
    ]);
    controls = createCameraControls({visionCamera, tuner, platform, camera, controller});
    settings = DEFAULT_CAMERA_CONTROLS;
    if (isActive) {
      await startCapture();
    }
  }

  async function setActive(nextIsActive) {
    isActive = nextIsActive;
    if (controls) {
      await (isActive ? startCapture() : nativeSession.stop());
    }
  }

  /** A camera that is not running receives `changes` when it starts. */
  function changeSettings(changes, controlName) {
    return runOperation(async () => {
      if (controls && nativeSession.isRunning) {
        await waitForCamera(controls[controlName]({...settings, ...changes, orientation}));
      }
      settings = {...settings, ...changes};
    });
  }

  async function release() {
    isReleased = true;
    orientationManager.stopOrientationUpdates();
    subscriptions.forEach(subscription => subscription.remove());
    if (controls) {
      await nativeSession.stop();
      await nativeSession.configure([]);
    }
    nativeSession?.dispose();
  }

  return {
    previewOutput,
    configure: format => runOperation(() => configure(format)),
    setActive: nextIsActive => runOperation(() => setActive(nextIsActive)),
    setExposureBias: exposureBias => changeSettings({exposureBias}, 'applyExposure'),
    setFocus: ({focusMode, focusPoint}) => changeSettings({focusMode, focusPoint}, 'applyFocus'),
    setWhiteBalance: ({wbMode, wbKelvin}) =>
      changeSettings({wbMode, wbKelvin}, 'applyWhiteBalance'),
    setZoomFactor: zoomFactor => changeSettings({zoomFactor}, 'applyZoom'),
    setTorchEnabled: isTorchEnabled => changeSettings({isTorchEnabled}, 'applyTorch'),
    release: () => runOperation(release),
  };
}
