export const MIN_BITRATE_KBPS = 100;

/** Leaves room for packet headers and retransmissions, and lets a keyframe's queue drain. */
const CAPACITY_SHARE = 0.76;

/** Covers the default keyframe interval, after which the next keyframe measures the link again. */
const CAPACITY_LIFETIME_MS = 2500;

/** A keyframe at a rate that fits the link drains in about 150 ms. */
const CONGESTED_DRAIN_MS = 170;
const CONGESTED_BACKLOG_LIMIT_MS = 180;

const BACKOFF_RATIO = 0.75;
const BACKOFF_INTERVAL_MS = 1000;

// The climb slows toward the ceiling, since a fall in capacity costs more frames at a higher rate.
const CLIMB_ASYMPTOTE_RATIO = 1.2;
const CLIMB_TIME_CONSTANT_MS = 9300;
const MIN_DOUBLING_MS = 1500;

/**
 * Chooses the video bitrate from the results of a link monitor. `targetKbps` is the rate that the
 * link is expected to sustain. During congestion the encoder is set to the minimum instead, since
 * it takes several frames to follow and the backlog must drain meanwhile.
 */
export function createRatePolicy({maxBitrateKbps, audioBitrateKbps}) {
  let ceilingKbps = maxBitrateKbps;
  let targetKbps = maxBitrateKbps;
  let uncongestedKbps = maxBitrateKbps;
  let isCongested = false;
  let limitKbps = Infinity;
  let limitSetAtMs = -Infinity;
  let updatedAtMs = 0;

  function updateLimit({capacityKbps, isOverloaded}, timeMs) {
    if (capacityKbps !== null) {
      limitKbps = capacityKbps * CAPACITY_SHARE - audioBitrateKbps;
      limitSetAtMs = timeMs;
    } else if (isOverloaded && timeMs - limitSetAtMs >= BACKOFF_INTERVAL_MS) {
      limitKbps = targetKbps * BACKOFF_RATIO;
      limitSetAtMs = timeMs;
    } else if (timeMs - limitSetAtMs >= CAPACITY_LIFETIME_MS && !isCongested) {
      limitKbps = Infinity;
    }
  }

  function getClimbKbpsPerMs() {
    const headroomKbps = ceilingKbps * CLIMB_ASYMPTOTE_RATIO - targetKbps;
    return Math.min(headroomKbps / CLIMB_TIME_CONSTANT_MS, targetKbps / MIN_DOUBLING_MS);
  }

  function getBacklogLimitMs({drainMs, backlogLimitMs}) {
    if (!isCongested) {
      return backlogLimitMs;
    }
    return drainMs > CONGESTED_DRAIN_MS ? 0 : CONGESTED_BACKLOG_LIMIT_MS;
  }

  return {
    getTargetKbps: () => Math.round(targetKbps),
    getEncoderKbps: () => (isCongested ? MIN_BITRATE_KBPS : Math.round(targetKbps)),

    /** A target that the link is not holding down follows the new value at once. */
    setMaxBitrateKbps(bitrateKbps) {
      targetKbps = targetKbps === ceilingKbps ? bitrateKbps : Math.min(targetKbps, bitrateKbps);
      ceilingKbps = bitrateKbps;
    },

    /** Returns the `sendBufferMs` above which frames are to be skipped. */
    update(link, timeMs) {
      isCongested =
        link.isOverloaded ||
        link.isStalled ||
        link.drainMs > CONGESTED_DRAIN_MS ||
        (isCongested && !link.isDrained);
      updateLimit(link, timeMs);
      if (!isCongested) {
        uncongestedKbps = targetKbps + getClimbKbpsPerMs() * (timeMs - updatedAtMs);
      }
      targetKbps = Math.max(MIN_BITRATE_KBPS, Math.min(uncongestedKbps, limitKbps, ceilingKbps));
      updatedAtMs = timeMs;
      return Math.ceil(link.baseRttMs + getBacklogLimitMs(link));
    },
  };
}
