import {buildProfile, buildVideoConfig} from '../fakes/builders';
import {createFakeCamera} from '../fakes/createFakeCamera';
import {createFakeEngine} from '../fakes/createFakeEngine';
import {
  advanceTime,
  BASIC_CAMERA,
  CONNECT_MS,
  enableFakeTimers,
  openBroadcast,
  openLiveBroadcast,
} from './broadcastFixtures';

enableFakeTimers();

describe('camera controls', () => {
  test.each([
    ['position', 'front'],
    ['exposureBias', -1.5],
    ['focusMode', 'locked'],
    ['focusPoint', {x: 0.25, y: 0.75}],
    ['wbMode', 'locked'],
    ['wbKelvin', 3200],
    ['zoomFactor', 2.5],
    ['isTorchEnabled', true],
  ])('%s reaches the camera and the store', async (field, value) => {
    const {broadcast, cameraSession, getState} = await openBroadcast();

    await broadcast.applySetting(field, value);

    expect(cameraSession.state[field]).toEqual(value);
    expect(getState().camera[field]).toEqual(value);
  });

  test('a temperature selects manual white balance', async () => {
    const {broadcast, cameraSession} = await openBroadcast();

    await broadcast.applySetting('wbKelvin', 3200);

    expect(cameraSession.state.wbMode).toBe('manual');
  });

  test('the store does not change before the camera has', async () => {
    const {broadcast, services, getState} = await openBroadcast();
    services.camera.blockNextCall('setZoomFactor');

    broadcast.applySetting('zoomFactor', 2);
    await advanceTime(0);

    expect(getState().camera.zoomFactor).toBe(1);
  });

  test('overlapping changes apply in call order', async () => {
    const {broadcast, cameraSession} = await openBroadcast();

    await Promise.all([
      broadcast.applySetting('position', 'front'),
      broadcast.applySetting('zoomFactor', 2),
    ]);

    expect(cameraSession.state).toMatchObject({position: 'front', zoomFactor: 2});
  });

  test('mute neither waits for a busy camera nor is undone by it', async () => {
    const {broadcast, services, getState} = await openLiveBroadcast();
    const unblockCamera = services.camera.blockNextCall('configure');
    const switchPromise = broadcast.applySetting('position', 'front');
    await advanceTime(0);

    await broadcast.applySetting('micMuted', true);
    unblockCamera();
    await switchPromise;

    expect(getState().camera).toMatchObject({position: 'front', micMuted: true});
  });

  test('a format change applies the controls again', async () => {
    const {broadcast, cameraSession} = await openLiveBroadcast();
    await broadcast.applySetting('zoomFactor', 2);
    await broadcast.applySetting('isTorchEnabled', true);

    await broadcast.applySetting('fps', 25);

    expect(cameraSession.state).toMatchObject({fps: 25, zoomFactor: 2, isTorchEnabled: true});
  });
});

describe('camera switch', () => {
  const openAt60Fps = () =>
    openLiveBroadcast({
      profile: buildProfile({video: buildVideoConfig({fps: 60})}),
      camera: createFakeCamera({front: BASIC_CAMERA}),
    });

  test('carries exposure and white balance over', async () => {
    const {broadcast, cameraSession} = await openBroadcast();
    await broadcast.applySetting('exposureBias', 1);
    await broadcast.applySetting('wbKelvin', 3200);

    await broadcast.applySetting('position', 'front');

    expect(cameraSession.state).toMatchObject({exposureBias: 1, wbMode: 'manual', wbKelvin: 3200});
  });

  test('resets the controls that the other camera lacks', async () => {
    const {broadcast, getState} = await openAt60Fps();
    await broadcast.applySetting('exposureBias', 1);
    await broadcast.applySetting('wbMode', 'locked');
    await broadcast.applySetting('isTorchEnabled', true);

    await broadcast.applySetting('position', 'front');

    expect(getState().camera).toMatchObject({
      exposureBias: 0,
      wbMode: 'auto',
      isTorchEnabled: false,
    });
  });

  test('moves the encoder to the fallback of the other camera', async () => {
    const {broadcast, sender, getState} = await openAt60Fps();

    await broadcast.applySetting('position', 'front');

    expect(sender.video.fps).toBe(30);
    expect(getState().fallbackApplied).toEqual(['fps']);
  });

  test('returns to the requested format on switching back', async () => {
    const {broadcast, sender, getState} = await openAt60Fps();
    await broadcast.applySetting('position', 'front');

    await broadcast.applySetting('position', 'back');

    expect(sender.video.fps).toBe(60);
    expect(getState().fallbackApplied).toEqual([]);
  });

  test('keeps the previous camera running when the other one fails', async () => {
    const {broadcast, services, cameraSession} = await openLiveBroadcast();
    services.camera.failNextCall('setActive');

    await expect(broadcast.applySetting('position', 'front')).rejects.toMatchObject({
      code: 'CAMERA_FAILED',
    });

    expect(cameraSession.state).toMatchObject({position: 'back', isActive: true});
  });
});

describe('stream settings', () => {
  test.each([
    ['resolution', '1080p', {video: {width: 1920, height: 1080}}],
    ['fps', 25, {video: {fps: 25}}],
    ['codec', 'hevc', {video: {codec: 'hevc'}}],
    ['bitrateKbps', 1000, {videoBitrateKbps: 1000}],
  ])('%s reaches the running encoder', async (field, value, expectedSender) => {
    const {broadcast, sender} = await openLiveBroadcast();

    await broadcast.applySetting(field, value);

    expect(sender).toMatchObject(expectedSender);
  });

  test('a lower resolution clamps the bitrate to its cap', async () => {
    const {broadcast, getState} = await openLiveBroadcast();

    await broadcast.applySetting('resolution', '480p');

    expect(getState()).toMatchObject({
      effectiveVideo: {bitrateKbps: 2500},
      fallbackApplied: ['bitrateKbps'],
    });
  });

  test('the bitrate changes on a camera that lists no format at or below the profile', async () => {
    const frameRatesByResolution = {'480p': [], '720p': [], '1080p': [30]};
    const camera = createFakeCamera({back: {...BASIC_CAMERA, frameRatesByResolution}});
    const {broadcast, sender} = await openLiveBroadcast({camera});

    await broadcast.applySetting('bitrateKbps', 1000);

    expect(sender.videoBitrateKbps).toBe(1000);
  });

  test('a latency set in Idle applies to the next run', async () => {
    const {broadcast, engine} = await openBroadcast();
    await broadcast.applySetting('latencyMs', 800);

    await broadcast.start();
    await advanceTime(CONNECT_MS);

    expect(engine.connections[0].options.latencyMs).toBe(800);
  });

  test('a format that the encoder refuses returns the camera to the previous one', async () => {
    const {broadcast, sender, cameraSession, getRunState} = await openLiveBroadcast();
    sender.supportsVideo = video => video.height < 1080;

    await expect(broadcast.applySetting('resolution', '1080p')).rejects.toMatchObject({
      code: 'ENCODER_FAILED',
    });

    expect(cameraSession.state.resolution).toBe('720p');
    expect(getRunState()).toBe('live');
  });
});

test.each([
  ['codec', 'hevc', 'UNSUPPORTED_CODEC'],
  ['resolution', '1080p', 'UNSUPPORTED_RESOLUTION'],
  ['fps', 60, 'UNSUPPORTED_FPS'],
  ['bitrateKbps', 6001, 'BITRATE_ABOVE_CAP'],
  ['position', 'front', 'UNSUPPORTED_CAMERA'],
  ['exposureBias', 1, 'UNSUPPORTED_EXPOSURE'],
  ['focusMode', 'locked', 'UNSUPPORTED_FOCUS'],
  ['wbKelvin', 3200, 'UNSUPPORTED_WHITE_BALANCE'],
  ['zoomFactor', 2, 'UNSUPPORTED_ZOOM'],
  ['isTorchEnabled', true, 'UNSUPPORTED_TORCH'],
  ['fps', '30', 'INVALID_VALUE'],
  ['latencyMs', 9000, 'INVALID_VALUE'],
  ['focusPoint', {x: 0.5}, 'INVALID_VALUE'],
  ['micMuted', undefined, 'INVALID_VALUE'],
  ['keyframeSec', 1, 'UNKNOWN_SETTING'],
])('a basic phone rejects %s %j with %s and changes nothing', async (field, value, code) => {
  const {broadcast, getState} = await openLiveBroadcast({
    engine: createFakeEngine({codecs: ['h264']}),
    camera: createFakeCamera({back: BASIC_CAMERA, front: null}),
  });
  const initialState = getState();

  await expect(broadcast.applySetting(field, value)).rejects.toMatchObject({code});

  expect(getState()).toBe(initialState);
});
