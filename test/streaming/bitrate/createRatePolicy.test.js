import {createRatePolicy, MIN_BITRATE_KBPS} from '../../../src/streaming/bitrate/createRatePolicy';

const CLEAR_LINK = {
  baseRttMs: 60,
  backlogLimitMs: 500,
  capacityKbps: null,
  drainMs: null,
  isStalled: false,
  isOverloaded: false,
  isDrained: true,
};
const CONGESTION = {capacityKbps: 1500, drainMs: 400, isDrained: false};
const KEYFRAME_QUEUE = {capacityKbps: 1500, drainMs: 120, isDrained: false};
const SAMPLE_INTERVAL_MS = 20;

/** Each of `phases` is a link state, which lasts one sample unless it has a `durationMs`. */
function runPhases(...phases) {
  const policy = createRatePolicy({maxBitrateKbps: 4000, audioBitrateKbps: 128});
  let timeMs = 0;
  let maxSendBufferMs;
  for (const {durationMs = SAMPLE_INTERVAL_MS, ...link} of phases) {
    for (const endMs = timeMs + durationMs; timeMs < endMs; timeMs += SAMPLE_INTERVAL_MS) {
      maxSendBufferMs = policy.update({...CLEAR_LINK, ...link}, timeMs);
    }
  }
  return {policy, maxSendBufferMs, targetKbps: policy.getTargetKbps()};
}

test('never exceeds the bitrate of the profile', () => {
  expect(runPhases({capacityKbps: 50000, durationMs: 10000}).targetKbps).toBe(4000);
});

test('congestion fits video and audio into the capacity at once', () => {
  const {targetKbps} = runPhases(CONGESTION);

  expect(targetKbps + 128).toBeLessThan(1500);
  expect(targetKbps).toBeGreaterThan(1000);
});

test('the encoder stays at the minimum until the backlog has drained', () => {
  const {policy} = runPhases(CONGESTION, {isDrained: false, durationMs: 500});

  expect(policy.getEncoderKbps()).toBe(MIN_BITRATE_KBPS);
});

test('the encoder returns to the target after the backlog has drained', () => {
  const {policy, targetKbps} = runPhases(CONGESTION, CLEAR_LINK);

  expect(policy.getEncoderKbps()).toBe(targetKbps);
});

test('a short stall costs no bitrate afterwards', () => {
  const {policy} = runPhases({isStalled: true, isDrained: false, durationMs: 200}, CLEAR_LINK);

  expect(policy.getEncoderKbps()).toBe(4000);
});

test('holds the target while keyframes confirm the capacity', () => {
  const {targetKbps} = runPhases(CONGESTION, {durationMs: 2000}, KEYFRAME_QUEUE, {
    durationMs: 2000,
  });

  expect(targetKbps).toBe(runPhases(CONGESTION).targetKbps);
});

test('overload without a measurement backs off once a second', () => {
  const overload = {isOverloaded: true, isDrained: false};
  const firstTargetKbps = runPhases(overload).targetKbps;

  expect(firstTargetKbps).toBeLessThan(4000);
  expect(runPhases({...overload, durationMs: 900}).targetKbps).toBe(firstTargetKbps);
  expect(runPhases({...overload, durationMs: 1100}).targetKbps).toBeLessThan(firstTargetKbps);
});

test('never falls below the minimum', () => {
  expect(runPhases({...CONGESTION, capacityKbps: 100}).targetKbps).toBe(MIN_BITRATE_KBPS);
});

test('on a clear link, skips only the frames that would arrive too late', () => {
  expect(runPhases(CLEAR_LINK).maxSendBufferMs).toBe(60 + 500);
});

test('skips frames at once when the queue needs too long to drain', () => {
  expect(runPhases(CONGESTION).maxSendBufferMs).toBe(60);
});
