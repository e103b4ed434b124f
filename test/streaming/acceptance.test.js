import {getFallbackText, getStreamErrorText} from '../../src/messages/streamMessages';
import {FRAME_RATES} from '../../src/profiles/profileOptions';
import {resolveVideoConfig} from '../../src/streaming/resolveVideoConfig';
import {buildVideoConfig} from '../fakes/builders';
import {
  advanceTime,
  createInboundFixture,
  createOutboundFixture,
  enableFakeTimers,
} from './streamFixtures';

enableFakeTimers();

test('acceptance check 3: Go Live reaches Live within 3 s with a bitrate above 0', async () => {
  const {start, states, getTelemetry} = createOutboundFixture();

  start();
  await advanceTime(3000);

  expect(states).toEqual(['connecting', 'live']);
  expect(getTelemetry().sendKbps).toBeGreaterThan(0);
});

test('acceptance check 4: HEVC 1080p60 runs as H.264 without an HEVC encoder', async () => {
  const {startAndConnect, sender, getRun} = createOutboundFixture();
  const video = buildVideoConfig({codec: 'hevc', resolution: '1080p', fps: 60});
  const capabilities = {codecs: ['h264'], frameRatesByResolution: {'1080p': FRAME_RATES}};

  const {effectiveVideo, fallbackApplied} = resolveVideoConfig(video, capabilities);
  await startAndConnect({video: effectiveVideo});

  expect(getRun().state).toBe('live');
  expect(sender.video).toMatchObject({codec: 'h264', height: 1080, fps: 60});
  expect(getFallbackText(video, effectiveVideo, fallbackApplied)).toBe(
    'Using H.264 instead of HEVC',
  );
});

test('acceptance check 5: a 5 s outage shows Reconnecting and returns to Live', async () => {
  const {startAndConnect, peer, states} = createOutboundFixture();
  await startAndConnect();

  peer.dropFor(5);
  await advanceTime(6000);

  expect(states).toEqual(['connecting', 'live', 'reconnecting', 'live']);
});

test('acceptance check 6: a source stopped for 2 minutes gets 10 retries, then Error', async () => {
  const {startAndConnect, engine, peer, states} = createInboundFixture();
  await startAndConnect();

  peer.dropFor(120);
  await advanceTime(120000);

  expect(engine.connections).toHaveLength(1 + 10);
  expect(states).toEqual(['connecting', 'live', 'reconnecting', 'error']);
});

test('acceptance check 7: a wrong passphrase shows a mismatch and is not retried', async () => {
  const {start, engine, peer, getRun} = createOutboundFixture();
  peer.setMode('wrongPassphrase');

  start({endpoint: {passphrase: 'not-the-passphrase'}});
  await advanceTime(60000);

  expect(getStreamErrorText(getRun().lastError).title).toBe('Passphrase mismatch');
  expect(engine.connections).toHaveLength(1);
});
