import {buildEndpoint, buildProfile} from '../fakes/builders';
import {createFakeCamera} from '../fakes/createFakeCamera';
import {createFakePermissions} from '../fakes/createFakeServices';
import {advanceTime, enableFakeTimers, openBroadcast, openLiveBroadcast} from './broadcastFixtures';

enableFakeTimers();

test('runs the camera and the microphone in Idle', async () => {
  const {cameraSession, sender} = await openBroadcast();

  expect(cameraSession.state).toMatchObject({
    isActive: true,
    position: 'back',
    resolution: '720p',
    fps: 30,
  });
  expect(sender.isMicrophoneEnabled).toBe(true);
});

test('makes no connection in Idle', async () => {
  const {engine} = await openBroadcast();

  expect(engine.connections).toEqual([]);
});

test('opens the front camera on a device without a back camera', async () => {
  const {getState} = await openBroadcast({camera: createFakeCamera({back: null})});

  expect(getState()).toMatchObject({isReady: true, camera: {position: 'front'}});
});

test('reports a camera failure on a device without a camera', async () => {
  const {getState} = await openBroadcast({camera: createFakeCamera({back: null, front: null})});

  expect(getState()).toMatchObject({isReady: false, hasCameraFailed: true});
});

test('opens neither camera nor microphone while a permission is missing', async () => {
  const permissions = createFakePermissions({microphone: 'denied'});

  const {cameraSession, sender} = await openBroadcast({permissions});

  expect(cameraSession.state.isActive).toBe(false);
  expect(sender.isMicrophoneEnabled).toBe(false);
});

test('rejects a start while a permission is missing', async () => {
  const {broadcast} = await openBroadcast({permissions: createFakePermissions({camera: 'denied'})});

  await expect(broadcast.start()).rejects.toMatchObject({code: 'CAMERA_NOT_READY'});
});

test('rejects a start without the passphrase and stays Idle', async () => {
  const profile = buildProfile({outbound: buildEndpoint({hasPassphrase: true})});
  const {broadcast, getRunState} = await openBroadcast({profile});

  await expect(broadcast.start()).rejects.toMatchObject({code: 'PASSPHRASE_MISSING'});
  expect(getRunState()).toBe('idle');
});

test('a second start keeps the running stream and its runId', async () => {
  const {broadcast, getState, getRunState} = await openLiveBroadcast();
  const {runId} = getState();

  await broadcast.start();

  expect(getState().runId).toBe(runId);
  expect(getRunState()).toBe('live');
});

test('stop cancels a start that is queued behind a camera change', async () => {
  const {broadcast, services, getRunState} = await openBroadcast();
  const unblockCamera = services.camera.blockNextCall('configure');
  broadcast.applySetting('position', 'front');
  const startPromise = broadcast.start();

  broadcast.stop();
  unblockCamera();

  await expect(startPromise).rejects.toMatchObject({code: 'START_CANCELLED'});
  expect(getRunState()).toBe('idle');
});

test('an encoder failure ends the run in Error', async () => {
  const {broadcast, sender} = await openLiveBroadcast();

  sender.callbacks.onCodecFailure('codec was reclaimed');

  expect(broadcast.outbound.runStore.getSnapshot()).toMatchObject({
    state: 'error',
    lastError: 'ENCODER_FAILED',
  });
});

test('release frees the camera, microphone, encoders, sockets and locks', async () => {
  const profile = buildProfile({mode: 'duplex'});
  const {broadcast, services, engine, sender, cameraSession} = await openLiveBroadcast({profile});

  broadcast.release();
  await advanceTime(0);

  expect(cameraSession.state.isReleased).toBe(true);
  expect(sender).toMatchObject({isMicrophoneEnabled: false, isStarted: false});
  expect(engine.connections.map(connection => connection.isClosed)).toEqual([true, true]);
  expect([...services.keepAwake.holders, ...services.backgroundTask.holders]).toEqual([]);
});

test('rejects a start after release', async () => {
  const {broadcast} = await openBroadcast();

  broadcast.release();

  await expect(broadcast.start()).rejects.toMatchObject({code: 'CAMERA_NOT_READY'});
});
