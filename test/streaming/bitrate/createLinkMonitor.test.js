import {createLinkMonitor} from '../../../src/streaming/bitrate/createLinkMonitor';
import {buildConnectionStats} from '../../fakes/engine/buildConnectionStats';

const SAMPLE_INTERVAL_MS = 20;
const SEND_KBPS = 4000;
const PACKETS_PER_SAMPLE = 8;
const RTT_MS = 60;

const toByteCount = (kbps, durationMs) => (kbps * durationMs) / 8;

/** Sends 4000 kbps through each of `phases` after a steady second. Returns the last link state. */
function monitorPhases(...phases) {
  const monitor = createLinkMonitor();
  const stats = buildConnectionStats({
    sendLatencyMs: 500,
    sendBufferMs: RTT_MS,
    sendBufferByteCount: toByteCount(SEND_KBPS, RTT_MS),
  });
  let timeMs = 0;
  let link;
  for (const phase of [{durationMs: 1000}, ...phases]) {
    const {durationMs, ackedKbps = SEND_KBPS, lossPct = 0, rttMs = RTT_MS} = phase;
    for (const endMs = timeMs + durationMs; timeMs < endMs; timeMs += SAMPLE_INTERVAL_MS) {
      stats.sentByteCount += toByteCount(SEND_KBPS, SAMPLE_INTERVAL_MS);
      stats.sentPacketCount += PACKETS_PER_SAMPLE;
      stats.sendLossPacketCount += (PACKETS_PER_SAMPLE * lossPct) / 100;
      stats.retransmittedPacketCount = stats.sendLossPacketCount;
      stats.receivedAckCount += ackedKbps > 0 ? 2 : 0;
      stats.sendBufferByteCount += toByteCount(SEND_KBPS - ackedKbps, SAMPLE_INTERVAL_MS);
      stats.sendBufferMs = (stats.sendBufferByteCount * 8) / SEND_KBPS;
      link = monitor.update({...stats, rttMs}, timeMs);
    }
  }
  return link;
}

test('a steady link is drained, and its capacity is unknown', () => {
  expect(monitorPhases()).toMatchObject({baseRttMs: RTT_MS, isDrained: true, capacityKbps: null});
});

test('measures the capacity from ACKs that fall behind, before any loss', () => {
  expect(monitorPhases({durationMs: 80, ackedKbps: 1500}).capacityKbps).toBe(1500);
});

test('allows for idle time while the queue is shorter than the measurement window', () => {
  expect(monitorPhases({durationMs: 60, ackedKbps: 1500}).capacityKbps).toBeGreaterThan(1500);
});

test('ACKs that stop are no measure of capacity', () => {
  expect(monitorPhases({durationMs: 40, ackedKbps: 0}).capacityKbps).toBeNull();
});

test('ACKs that loss holds back are no measure of capacity', () => {
  expect(monitorPhases({durationMs: 60, ackedKbps: 1500, lossPct: 5}).capacityKbps).toBeNull();
});

test.each([
  [0, true],
  [8, false],
])('at %i%% loss, 240 ms without an ACK is a stall: %s', (lossPct, isStalled) => {
  const link = monitorPhases({durationMs: 5000, lossPct}, {durationMs: 240, ackedKbps: 0});

  expect(link.isStalled).toBe(isStalled);
});

test.each([
  ['a risen RTT', true, {rttMs: 200}],
  ['heavy retransmission', true, {lossPct: 50}],
  ['random loss', false, {lossPct: 15}],
])('a backlog with %s is overload: %s', (_description, isOverloaded, conditions) => {
  const link = monitorPhases({durationMs: 140, ackedKbps: 0}, {durationMs: 500, ...conditions});

  expect(link.isOverloaded).toBe(isOverloaded);
});

test('an outage is a stall and not overload', () => {
  const link = monitorPhases({durationMs: 2000, ackedKbps: 0});

  expect(link).toMatchObject({isStalled: true, isOverloaded: false});
});

test.each([
  [300, false],
  [500, true],
])('a loss that is unrepaired after %i ms of a 500 ms latency is a drop: %s', (waitMs, isDrop) => {
  const link = monitorPhases({durationMs: waitMs, ackedKbps: 0, lossPct: 1});

  expect(link.hasDroppedPacket).toBe(isDrop);
});

test("libsrt's initial RTT is not taken as the base RTT of a long route", () => {
  const stats = buildConnectionStats({rttMs: 100, sendBufferMs: 300});

  expect(createLinkMonitor().update(stats, 0).baseRttMs).toBe(300);
});
