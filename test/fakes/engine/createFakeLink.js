import {PACKET_HEADER_BYTES, PACKET_PAYLOAD_BYTES} from '../../../src/streaming/units';
import {buildConnectionStats} from './buildConnectionStats';
import {PEER_MODES} from './peerModes';

const PACKET_BYTES = PACKET_PAYLOAD_BYTES + PACKET_HEADER_BYTES;
const MAX_QUEUE_MS = 200;

// libsrt's timing.
const ACK_INTERVAL_MS = 10;
const PEER_IDLE_TIMEOUT_MS = 5100;
const MIN_SEND_DROP_DELAY_MS = 1000;

const toPacketsPerStep = (kbps, packetBytes) => (kbps * ACK_INTERVAL_MS) / 8 / packetBytes;

/** Models the counters of one open connection as flows, in steps of one ACK interval. */
export function createFakeLink(latencyMs) {
  const stats = buildConnectionStats({sendLatencyMs: latencyMs, receiveLatencyMs: latencyMs});
  /** The packet count of each step that has not crossed the bottleneck, oldest first. */
  const backlog = [];
  let advancedAt = Date.now();
  let unreachableMs = 0;
  let isClosedByPeer = false;

  function drainBacklog(maxPacketCount) {
    let remainingCount = maxPacketCount;
    while (backlog.length > 0 && remainingCount >= backlog[0]) {
      remainingCount -= backlog.shift();
    }
    if (backlog.length > 0) {
      backlog[0] -= remainingCount;
    }
  }

  function sendStep({mode, rttMs, lossPct, capacityKbps}, sender) {
    const {isSilent} = PEER_MODES[mode];
    const outputKbps = sender.encode(ACK_INTERVAL_MS, stats.sendBufferMs);
    const packetCount = toPacketsPerStep(outputKbps, PACKET_PAYLOAD_BYTES);
    const capacityPacketCount = toPacketsPerStep(capacityKbps, PACKET_BYTES);
    const lostCount = isSilent ? 0 : (packetCount * lossPct) / (100 - lossPct);
    backlog.push(packetCount);
    if (!isSilent) {
      drainBacklog(capacityPacketCount);
      stats.receivedAckCount += 1;
    }
    if (backlog.length * ACK_INTERVAL_MS > Math.max(latencyMs, MIN_SEND_DROP_DELAY_MS)) {
      stats.sendDropPacketCount += backlog.shift();
    }
    const backlogMs = backlog.length * ACK_INTERVAL_MS;
    const deliveredCount = backlog.length > 0 ? capacityPacketCount : packetCount;
    const inFlightCount = (deliveredCount * rttMs) / ACK_INTERVAL_MS;
    stats.sentByteCount += packetCount * PACKET_BYTES;
    stats.sentPacketCount += packetCount + lostCount;
    stats.sendLossPacketCount += lostCount;
    stats.retransmittedPacketCount += lostCount;
    stats.retransmittedByteCount += lostCount * PACKET_BYTES;
    stats.rttMs = rttMs + Math.min(backlogMs, MAX_QUEUE_MS);
    stats.sendBufferMs = rttMs + backlogMs;
    stats.sendBufferByteCount =
      backlog.reduce((sum, count) => sum + count, inFlightCount) * PACKET_BYTES;
  }

  function receiveStep({mode, lossPct, feed}) {
    if (PEER_MODES[mode].isSilent) {
      return;
    }
    const packetCount = toPacketsPerStep(feed.bitrateKbps, PACKET_PAYLOAD_BYTES);
    stats.receivedPacketCount += packetCount;
    stats.receivedByteCount += packetCount * PACKET_BYTES;
    stats.receiveLossPacketCount += (packetCount * lossPct) / (100 - lossPct);
  }

  const isBroken = () => isClosedByPeer || unreachableMs >= PEER_IDLE_TIMEOUT_MS;

  return {
    isBroken,

    getStats: () =>
      Object.fromEntries(Object.entries(stats).map(([name, value]) => [name, Math.round(value)])),

    advance(peerSettings, media) {
      const {isUnreachable, closesAtOnce} = PEER_MODES[peerSettings.mode];
      isClosedByPeer ||= Boolean(closesAtOnce);
      while (advancedAt + ACK_INTERVAL_MS <= Date.now() && !isBroken()) {
        advancedAt += ACK_INTERVAL_MS;
        unreachableMs = isUnreachable ? unreachableMs + ACK_INTERVAL_MS : 0;
        stats.rttMs = peerSettings.rttMs;
        if (media?.isSender) {
          sendStep(peerSettings, media);
        } else if (media) {
          receiveStep(peerSettings);
        }
      }
    },
  };
}
