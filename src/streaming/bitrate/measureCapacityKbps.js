import {PACKET_HEADER_BYTES, PACKET_PAYLOAD_BYTES, toKbps} from '../units';

const MIN_BACKLOG_MS = 20;
const MIN_BACKLOG_GROWTH_MS = 12;
const MIN_WINDOW_MS = 55;
const MAX_WINDOW_MS = 160;
const MIN_ACK_COUNT = 3;

/** `sendBufferMs` ends at the newest packet instead of now. */
const BACKLOG_UNDERCOUNT_MS = 17;

const ACK_INTERVAL_MS = 10;
const PACKET_BITS = (PACKET_PAYLOAD_BYTES + PACKET_HEADER_BYTES) * 8;

/**
 * Returns the bottleneck's rate while a queue is building, as one does behind a keyframe, or null.
 *
 * ACKs that keep flowing and yet fall further behind arrive at that rate. A lost packet or a radio
 * stall also delays them, but stops the flow, because ACKs are cumulative.
 */
export function measureCapacityKbps({history, sample, previous, backlogMs}) {
  // The link has been busy for at least as long as the oldest packet has waited.
  const busyMs = Math.min(backlogMs - MIN_BACKLOG_GROWTH_MS, MAX_WINDOW_MS);
  const start = history.getSampleAt(sample.timeMs - Math.max(busyMs, MIN_WINDOW_MS));
  const windowMs = sample.timeMs - start.timeMs;
  const growthMs = sample.sendBufferMs - start.sendBufferMs;
  if (windowMs < MIN_WINDOW_MS || backlogMs < MIN_BACKLOG_MS || growthMs < MIN_BACKLOG_GROWTH_MS) {
    return null;
  }

  const ackedKbps = toKbps(sample.ackedByteCount - start.ackedByteCount, windowMs);
  const maxAckGapMs = ACK_INTERVAL_MS + PACKET_BITS / ackedKbps;
  const ackCount = sample.receivedAckCount - start.receivedAckCount;
  const isFlowing =
    ackCount >= Math.max(MIN_ACK_COUNT, windowMs / maxAckGapMs) &&
    sample.ackedByteCount > previous.ackedByteCount &&
    sample.sendLossPacketCount === start.sendLossPacketCount;
  // Behind a short queue, the link was idle for the first part of the window.
  const busyRatio = Math.min(1, (backlogMs + BACKLOG_UNDERCOUNT_MS) / windowMs);
  return isFlowing ? ackedKbps / busyRatio : null;
}
