import {createSampleHistory} from './createSampleHistory';
import {createSlidingMinimum} from './createSlidingMinimum';
import {measureCapacityKbps} from './measureCapacityKbps';

/** The base RTT follows a route that has become slower after this long. */
const HISTORY_MS = 5000;

// Repairing a random loss takes a round trip, and more of them the lossier the link is.
const STALL_ROUND_TRIPS = 1.5;
const STALL_ROUND_TRIPS_PER_RETRANSMIT_PCT = 0.5;
const MIN_REPAIR_ROUND_TRIP_MS = 80;

const OVERLOAD_RTT_RISE_MS = 100;

// A short queue overflows before it adds much delay.
const OVERLOAD_RETRANSMIT_PCT = 35;
const OVERLOAD_WINDOW_MS = 500;

const MIN_BACKLOG_LIMIT_MS = 400;

const DRAINED_BACKLOG_MS = 50;
const DRAINED_HOLD_MS = 160;

/** `sendBufferMs` ends at the newest packet, and a sample can miss its peak. */
const DEADLINE_MARGIN_MS = 30;

/** `sendBufferMs` bounds the round trip while `rttMs` is still libsrt's initial guess. */
const getRoundTripMs = sample => Math.max(sample.rttMs, sample.sendBufferMs);

/**
 * Derives the state of the link from the counters of one connection. The backlog is how long the
 * oldest packet has waited for its ACK beyond the base RTT. `update` returns:
 * - `baseRttMs`: the round trip without queueing
 * - `backlogLimitMs`: the backlog beyond which new frames would arrive too late
 * - `capacityKbps` and `drainMs`: the bottleneck's rate and its time to clear the queue, or null
 * - `isStalled`: the backlog is longer than the link's random loss explains
 * - `isOverloaded`: lasting evidence of congestion, for when the capacity cannot be measured
 * - `isDrained`: ACKs have been on time for a while
 * - `hasDroppedPacket`: either side has given a packet up
 */
export function createLinkMonitor() {
  const history = createSampleHistory(HISTORY_MS);
  const updateBaseRttMs = createSlidingMinimum(HISTORY_MS);
  let previous = null;
  let lastLossAtMs = -Infinity;
  let lastBacklogAtMs = -Infinity;

  function getRetransmitPct(sample, windowMs) {
    const start = history.getSampleAt(sample.timeMs - windowMs);
    const retransmittedCount = sample.retransmittedPacketCount - start.retransmittedPacketCount;
    return (100 * retransmittedCount) / Math.max(1, sample.sentPacketCount - start.sentPacketCount);
  }

  function getStallBacklogMs(sample, baseRttMs) {
    const retransmitPct = getRetransmitPct(sample, HISTORY_MS);
    const roundTripCount = STALL_ROUND_TRIPS + STALL_ROUND_TRIPS_PER_RETRANSMIT_PCT * retransmitPct;
    return roundTripCount * Math.max(baseRttMs, MIN_REPAIR_ROUND_TRIP_MS);
  }

  /** An outage brings no ACKs, and says nothing about the capacity that follows it. */
  function isOverloaded(sample, {baseRttMs, isLate}) {
    if (sample.receivedAckCount === previous.receivedAckCount) {
      return false;
    }
    return (
      isLate ||
      sample.rttMs - baseRttMs > OVERLOAD_RTT_RISE_MS ||
      getRetransmitPct(sample, OVERLOAD_WINDOW_MS) > OVERLOAD_RETRANSMIT_PCT
    );
  }

  /** A receiver acknowledges what it drops, so only a loss that outlives the latency reveals it. */
  function hasDroppedPacket(sample, backlogMs) {
    const isLossOutstanding = sample.timeMs - lastLossAtMs < sample.sendBufferMs;
    return (
      sample.sendDropPacketCount > previous.sendDropPacketCount ||
      (isLossOutstanding && backlogMs > sample.sendLatencyMs - DEADLINE_MARGIN_MS)
    );
  }

  return {
    update(stats, timeMs) {
      // The difference dips while a frame is in the send buffer and not yet counted as sent.
      const ackedByteCount = Math.max(
        stats.sentByteCount - stats.sendBufferByteCount,
        previous?.ackedByteCount ?? 0,
      );
      const sample = {...stats, ackedByteCount, timeMs};
      previous ??= sample;
      history.addSample(sample);

      const baseRttMs = updateBaseRttMs(getRoundTripMs(sample), timeMs);
      const backlogMs = stats.sendBufferMs - baseRttMs;
      const backlogLimitMs = Math.max(stats.sendLatencyMs, MIN_BACKLOG_LIMIT_MS);
      const isLate = backlogMs > backlogLimitMs;
      const hasBacklog = backlogMs > DRAINED_BACKLOG_MS;
      if (hasBacklog) {
        lastBacklogAtMs = timeMs;
      }
      if (stats.sendLossPacketCount > previous.sendLossPacketCount) {
        lastLossAtMs = timeMs;
      }

      const capacityKbps = measureCapacityKbps({history, sample, previous, backlogMs});
      const link = {
        baseRttMs,
        backlogLimitMs,
        capacityKbps,
        drainMs: capacityKbps && (stats.sendBufferByteCount * 8) / capacityKbps - baseRttMs,
        isStalled: isLate || backlogMs > getStallBacklogMs(sample, baseRttMs),
        isOverloaded: hasBacklog && isOverloaded(sample, {baseRttMs, isLate}),
        isDrained: timeMs - lastBacklogAtMs >= DRAINED_HOLD_MS,
        hasDroppedPacket: hasDroppedPacket(sample, backlogMs),
      };
      previous = sample;
      return link;
    },
  };
}
