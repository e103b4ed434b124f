import {LATENCY_MS_RANGE} from '../profiles/profileOptions';

const LOSSY_LOSS_PCT = 2;
const POOR_LOSS_PCT = 10;
const REDUCED_BITRATE_RATIO = 0.9;

/** One second holds too few packets for a steady loss figure. */
const HEALTH_RECORD_COUNT = 4;

const MIN_LATENCY_RTT_MULTIPLE = 4;
const LATENCY_STEP_MS = 50;

/**
 * Rates the link from telemetry `records`, oldest first.
 * `maxBitrateKbps` is the profile's bitrate, and is undefined for a receiver.
 */
export function getLinkHealth(records, maxBitrateKbps) {
  const recentRecords = records.slice(-HEALTH_RECORD_COUNT);
  const latest = recentRecords[recentRecords.length - 1];
  const lossPct =
    recentRecords.reduce((sum, record) => sum + record.lossPct, 0) / recentRecords.length;
  const hasDrops = latest.dropped > recentRecords[0].dropped;

  if (latest.sendKbps + latest.recvKbps === 0 || hasDrops || lossPct >= POOR_LOSS_PCT) {
    return 'poor';
  }
  if (maxBitrateKbps && latest.targetBitrateKbps < maxBitrateKbps * REDUCED_BITRATE_RATIO) {
    return 'reduced';
  }
  return lossPct >= LOSSY_LOSS_PCT ? 'lossy' : 'good';
}

/** Returns a latency that leaves time for retransmissions, or null when `latencyMs` does. */
export function getSuggestedLatencyMs({latencyMs, rttMs}) {
  const minLatencyMs = Math.min(rttMs * MIN_LATENCY_RTT_MULTIPLE, LATENCY_MS_RANGE.max);
  return latencyMs && latencyMs < minLatencyMs
    ? Math.ceil(minLatencyMs / LATENCY_STEP_MS) * LATENCY_STEP_MS
    : null;
}
