import seedrandom from 'seedrandom';

const IP_AND_UDP_HEADER_BYTES = 28;

/**
 * One direction of a link: random loss, a drop-tail queue of `queueMs` in front of a bottleneck,
 * and a fixed delay. `getConditions(timeMs)` returns `{capacityKbps, lossPct, delayMs}`.
 */
export function createLinkDirection({seed, queueMs, getConditions}) {
  const getRandomNumber = seedrandom(seed);
  let busyUntilMs = 0;

  return {
    /** Returns the arrival time of a datagram sent at `nowMs`, or null when it is lost. */
    transmit(nowMs, payloadByteCount) {
      const startMs = Math.max(nowMs, busyUntilMs);
      const {capacityKbps, lossPct, delayMs} = getConditions(startMs);
      const isLost = getRandomNumber() * 100 < lossPct;
      if (isLost || capacityKbps === 0 || startMs - nowMs > queueMs) {
        return null;
      }
      busyUntilMs = startMs + ((payloadByteCount + IP_AND_UDP_HEADER_BYTES) * 8) / capacityKbps;
      return busyUntilMs + delayMs;
    },
  };
}
