import {buildVideoConfig} from '../../fakes/builders';
import {advanceTime, createOutboundFixture, enableFakeTimers} from '../streamFixtures';

enableFakeTimers();

/** Resolves to the fixture of a 4000 kbps stream that has been live for 2 s. */
async function startStream(video) {
  const fixture = createOutboundFixture();
  fixture.start({endpoint: {latencyMs: 500}, video: {bitrateKbps: 4000, ...video}});
  await advanceTime(2000);
  return fixture;
}

async function startStreamOnSlowLink(video) {
  const fixture = await startStream(video);
  fixture.peer.update({capacityKbps: 1000});
  await advanceTime(5000);
  return fixture;
}

describe('field scenario: a 4 Mbps stream on a link that falls to 1 Mbps', () => {
  test('fits within 5 s, at the full frame rate', async () => {
    const {getTelemetry} = await startStreamOnSlowLink();

    expect(getTelemetry().sendKbps).toBeGreaterThan(600);
    expect(getTelemetry().sendKbps).toBeLessThan(1000);
    expect(getTelemetry().fps).toBe(30);
  });

  test('drops no more packets once it fits', async () => {
    const {getTelemetry} = await startStreamOnSlowLink();
    const {dropped} = getTelemetry();

    await advanceTime(20000);

    expect(getTelemetry().dropped).toBe(dropped);
  });

  test('is back to 90% within 15 s of the link recovering', async () => {
    const {peer, sender} = await startStreamOnSlowLink();

    peer.update({capacityKbps: 8000});
    await advanceTime(15000);

    expect(sender.videoBitrateKbps).toBeGreaterThanOrEqual(3600);
  });
});

test('telemetry reports a lowered target', async () => {
  const {getTelemetry} = await startStreamOnSlowLink();

  expect(getTelemetry().targetBitrateKbps).toBeLessThan(1000);
  expect(getTelemetry().linkHealth).toBe('reduced');
});

test('random loss leaves the encoder alone', async () => {
  const {peer, sender} = await startStream();
  const setVideoBitrateKbps = jest.spyOn(sender, 'setVideoBitrateKbps');

  peer.update({lossPct: 10});
  await advanceTime(20000);

  expect(setVideoBitrateKbps).not.toHaveBeenCalled();
  expect(sender.getStats().skippedFrameCount).toBe(0);
});

test('returns to the full bitrate on a route with a longer round trip', async () => {
  const {peer, getTelemetry} = await startStream();

  peer.update({rttMs: 250});
  await advanceTime(30000);

  expect(getTelemetry()).toMatchObject({targetBitrateKbps: 4000, fps: 30});
});

test('thins the frames to a few a second while the send buffer is backed up', async () => {
  const {peer, getTelemetry} = await startStream();

  peer.setMode('silent');
  await advanceTime(2500);

  expect(getTelemetry().fps).toBeGreaterThanOrEqual(5);
  expect(getTelemetry().fps).toBeLessThanOrEqual(6);
});

test('an encoder restart keeps the lowered bitrate', async () => {
  const {stream, sender} = await startStreamOnSlowLink();

  await stream.setVideo(buildVideoConfig({fps: 25}));

  expect(sender.videoBitrateKbps).toBeLessThan(1000);
});

test('a new run starts at the bitrate of the profile', async () => {
  const {start, stream, sender} = await startStreamOnSlowLink();
  stream.stop();

  start({video: {bitrateKbps: 4000}});
  await advanceTime(0);

  expect(sender.videoBitrateKbps).toBe(4000);
});

test('keeps climbing after the system clock is set back', async () => {
  const {peer, sender} = await startStreamOnSlowLink();
  peer.update({capacityKbps: 8000});

  jest.setSystemTime(Date.now() - 3600000);
  peer.closeConnections();
  await advanceTime(25000);

  expect(sender.videoBitrateKbps).toBe(4000);
});

test('with adaptation off, the bitrate is fixed and no frame is skipped', async () => {
  const {sender} = await startStreamOnSlowLink({isAdaptiveBitrateEnabled: false});

  expect(sender.videoBitrateKbps).toBe(4000);
  expect(sender.getStats().skippedFrameCount).toBe(0);
});

test.each([true, false])(
  'requests one keyframe after an outage, once the send buffer has drained (adaptive: %s)',
  async isAdaptiveBitrateEnabled => {
    const {peer, sender} = await startStream({isAdaptiveBitrateEnabled});
    const sendBufferMsAtRequests = [];
    sender.requestKeyframe = () =>
      sendBufferMsAtRequests.push(sender.connection.getStats().sendBufferMs);
    peer.update({capacityKbps: 8000, rttMs: 20});

    peer.dropFor(3.5);
    await advanceTime(6000);

    expect(sendBufferMsAtRequests).toEqual([20]);
  },
);
