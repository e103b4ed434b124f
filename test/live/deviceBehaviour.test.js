import {
  advanceTime,
  CONNECT_MS,
  enableFakeTimers,
  openBroadcast,
  openLiveBroadcast,
} from './broadcastFixtures';

enableFakeTimers();

describe('keep-awake and the background task', () => {
  test('are held while live', async () => {
    const {services} = await openLiveBroadcast();

    expect(services.keepAwake.holders.size).toBe(1);
    expect([...services.backgroundTask.holders]).toEqual([{usesMicrophone: true}]);
  });

  test.each([
    ['Stop', broadcast => broadcast.stop()],
    ['Error', broadcast => broadcast.outbound.fail('ENCODER_FAILED')],
  ])('are released on %s', async (name, endRun) => {
    const {broadcast, services} = await openLiveBroadcast();

    endRun(broadcast);

    expect([...services.keepAwake.holders, ...services.backgroundTask.holders]).toEqual([]);
  });
});

describe('in the background', () => {
  test('a live stream sends black video and keeps its microphone', async () => {
    const {sender, cameraSession, setForeground, getRunState} = await openLiveBroadcast();

    await setForeground(false);

    expect(cameraSession.state.isActive).toBe(false);
    expect(sender).toMatchObject({isBlackVideo: true, isMicrophoneEnabled: true, isMuted: false});
    expect(getRunState()).toBe('live');
  });

  test('a muted stream stays muted', async () => {
    const {broadcast, sender, setForeground} = await openLiveBroadcast();
    await broadcast.applySetting('micMuted', true);

    await setForeground(false);

    expect(sender.isMuted).toBe(true);
  });

  test('Idle releases the microphone', async () => {
    const {sender, setForeground} = await openBroadcast();

    await setForeground(false);

    expect(sender.isMicrophoneEnabled).toBe(false);
  });

  test('a stream that ends releases the microphone', async () => {
    const {broadcast, sender, setForeground} = await openLiveBroadcast();
    await setForeground(false);

    broadcast.stop();

    expect(sender.isMicrophoneEnabled).toBe(false);
  });

  test('a format change leaves the camera off', async () => {
    const {broadcast, sender, cameraSession, setForeground} = await openLiveBroadcast();
    await setForeground(false);

    await broadcast.applySetting('fps', 25);

    expect(sender.video.fps).toBe(25);
    expect(cameraSession.state.isActive).toBe(false);
  });

  test('returning restores the picture and the camera controls', async () => {
    const {broadcast, sender, cameraSession, setForeground} = await openLiveBroadcast();
    await broadcast.applySetting('zoomFactor', 2);
    await setForeground(false);

    await setForeground(true);

    expect(cameraSession.state).toMatchObject({isActive: true, zoomFactor: 2});
    expect(sender.isBlackVideo).toBe(false);
  });

  test('returning restores the picture also when the camera refuses the torch', async () => {
    const {broadcast, services, getState, setForeground} = await openLiveBroadcast();
    await broadcast.applySetting('isTorchEnabled', true);
    await setForeground(false);
    services.camera.failNextCall('setTorchEnabled');

    await setForeground(true);

    expect(getState()).toMatchObject({isReady: true, camera: {isTorchEnabled: false}});
  });
});

describe('a phone call', () => {
  test('mutes the microphone', async () => {
    const {sender, getState} = await openLiveBroadcast();

    sender.callbacks.onAudioInterruption(true);

    expect(sender.isMuted).toBe(true);
    expect(getState()).toMatchObject({isInPhoneCall: true, camera: {micMuted: true}});
  });

  test('refuses unmuting', async () => {
    const {broadcast, sender} = await openLiveBroadcast();
    sender.callbacks.onAudioInterruption(true);

    await expect(broadcast.applySetting('micMuted', false)).rejects.toMatchObject({
      code: 'IN_PHONE_CALL',
    });
  });

  test.each([true, false])('restores micMuted %s when it ends', async isMuted => {
    const {broadcast, sender} = await openLiveBroadcast();
    await broadcast.applySetting('micMuted', isMuted);
    sender.callbacks.onAudioInterruption(true);

    sender.callbacks.onAudioInterruption(false);

    expect(sender.isMuted).toBe(isMuted);
  });
});

describe('vibration', () => {
  test('field scenario: a 20 s outage vibrates once, and Live returns unaided', async () => {
    const {services, engine, getRunState} = await openLiveBroadcast();

    engine.peer.dropFor(20);
    await advanceTime(35000);

    expect(services.haptics.vibrate).toHaveBeenCalledTimes(1);
    expect(getRunState()).toBe('live');
  });

  test.each([
    ['Stop', broadcast => broadcast.stop()],
    ['the reconnect of a latency change', broadcast => broadcast.applySetting('latencyMs', 500)],
  ])('%s does not vibrate', async (name, interruptRun) => {
    const {broadcast, services} = await openLiveBroadcast();

    await interruptRun(broadcast);
    await advanceTime(CONNECT_MS);

    expect(services.haptics.vibrate).not.toHaveBeenCalled();
  });
});

test('a camera error keeps the stream live with black video', async () => {
  const {sender, cameraSession, getRunState} = await openLiveBroadcast();

  cameraSession.emitError(new Error('camera is in use'));

  expect(sender.isBlackVideo).toBe(true);
  expect(getRunState()).toBe('live');
});
