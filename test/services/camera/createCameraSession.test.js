import {CAMERA_TIMEOUT_MS} from '../../../src/services/camera/waitForCamera';
import {buildDevice, createCameraHarness} from './createCameraHarness';

const FORMAT = {position: 'back', resolution: '720p', fps: 30};

function createSession(device) {
  const harness = createCameraHarness(device);
  const onError = jest.fn();
  return {...harness, onError, session: harness.camera.createSession(harness.sender, {onError})};
}

async function startSession(device) {
  const harness = createSession(device);
  await harness.session.configure(FORMAT);
  await harness.session.setActive(true);
  return harness;
}

afterEach(() => jest.useRealTimers());

describe('capture', () => {
  test('mirrors the preview and not the stream', async () => {
    const {nativeSession, session} = await startSession();

    expect(nativeSession.connections[0].outputs).toEqual([
      {output: session.previewOutput, mirrorMode: 'auto'},
      {output: {width: 1280, height: 720, outputOrientation: 'up'}, mirrorMode: 'off'},
    ]);
  });

  test('captures 25 fps at 30 when the nearest rate is 24', async () => {
    const device = buildDevice({ratesByHeight: {480: [30], 720: [24, 30], 1080: [30]}});
    const {nativeSession, session} = createSession(device);

    await session.configure({...FORMAT, fps: 25});

    expect(nativeSession.connections[0].constraints).toContainEqual({fps: 30});
  });

  test('rejects a format that the camera lacks', async () => {
    const {session} = createSession();

    await expect(session.configure({...FORMAT, fps: 60})).rejects.toThrow('720p at 60 fps');
  });

  test('resolves setActive once the camera is open', async () => {
    const {nativeSession} = await startSession();

    expect(nativeSession.isRunning).toBe(true);
  });

  test('starts on configure when it was activated first', async () => {
    const {nativeSession, session} = createSession();

    session.setActive(true);
    await session.configure(FORMAT);

    expect(nativeSession.isRunning).toBe(true);
  });

  test('passes a rotation to the encoder output', async () => {
    const {nativeSession, orientationManager} = await startSession();

    orientationManager.rotate('left');

    expect(nativeSession.connections[0].outputs[1].output.outputOrientation).toBe('left');
  });

  test('reports a camera error', async () => {
    const {nativeSession, onError} = await startSession();
    const error = new Error('Camera disabled');

    nativeSession.listeners.error(error);

    expect(onError).toHaveBeenCalledWith(error);
  });

  test('frees the camera on release', async () => {
    const {nativeSession, orientationManager, session} = await startSession();

    await session.release();

    expect(nativeSession).toMatchObject({isRunning: false, connections: []});
    expect(nativeSession.dispose).toHaveBeenCalled();
    expect(orientationManager.stopOrientationUpdates).toHaveBeenCalled();
  });

  test('ignores calls after release', async () => {
    const {nativeSession, session} = await startSession();

    session.release();
    await session.configure(FORMAT);

    expect(nativeSession.connections).toEqual([]);
  });
});

describe('controls', () => {
  test('sends exposure bias as a compensation index', async () => {
    const {controller, session} = await startSession();

    await session.setExposureBias(1);

    expect(controller.state.exposureIndex).toBe(3);
  });

  test('locks focus at the matching sensor point', async () => {
    const {controller, session} = await startSession();

    await session.setFocus({focusMode: 'locked', focusPoint: {x: 0.25, y: 0}});

    expect(controller.state.focus).toEqual({
      point: {x: 0, y: 0.75},
      modes: ['AF'],
      adaptiveness: 'locked',
      autoResetAfter: null,
    });
  });

  test('keeps manual white balance when focus returns to automatic', async () => {
    const {controller, session} = await startSession();
    await session.setWhiteBalance({wbMode: 'manual', wbKelvin: 3200});

    await session.setFocus({focusMode: 'auto', focusPoint: null});

    expect(controller.state).toMatchObject({wbMode: 'manual', wbKelvin: 3200});
  });

  test('skips the torch of a camera that has none', async () => {
    const {controller, session} = await startSession(buildDevice({hasTorch: false}));

    await session.setTorchEnabled(false);

    expect(controller.state).not.toHaveProperty('torchMode');
  });

  test('resets the controls on configure', async () => {
    const {controller, session} = await startSession();
    await session.setZoomFactor(3);

    await session.configure({...FORMAT, resolution: '480p'});

    expect(controller.state.zoom).toBe(1);
  });

  test('restores the controls when capture resumes', async () => {
    const {controller, session} = await startSession();
    await session.setZoomFactor(3);
    await session.setActive(false);
    await session.setTorchEnabled(true);

    await session.setActive(true);

    expect(controller.state).toMatchObject({zoom: 3, torchMode: 'on'});
  });

  test('does not restore a value that the camera rejected', async () => {
    const {controller, session} = await startSession();
    jest.spyOn(controller, 'setTorchMode').mockRejectedValueOnce(new Error('Torch is too hot'));
    await expect(session.setTorchEnabled(true)).rejects.toThrow('Torch is too hot');

    await session.setActive(false);
    await session.setActive(true);

    expect(controller.state.torchMode).toBe('off');
  });

  test('runs the next change when the camera never confirms one', async () => {
    const {controller, session} = await startSession();
    jest.useFakeTimers();
    controller.focusTo = () => new Promise(() => {});

    session.setFocus({focusMode: 'locked', focusPoint: null});
    session.setZoomFactor(2);
    await jest.advanceTimersByTimeAsync(CAMERA_TIMEOUT_MS);

    expect(controller.state.zoom).toBe(2);
  });
});
