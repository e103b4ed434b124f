import {getPayloadByteCount, toKbps} from './units';

function getLossPct(lostCount, totalCount) {
  return totalCount === 0 ? 0 : Math.min(100, Math.round((lostCount / totalCount) * 1000) / 10);
}

function getFps(frameCount, elapsedMs) {
  return Math.round((frameCount * 1000) / elapsedMs);
}

export function buildSenderRecord({stats, getIncrease, elapsedMs, previousRecord}) {
  const sentPacketCount = getIncrease('sentPacketCount');
  const payloadByteCount = getPayloadByteCount(
    getIncrease('sentByteCount'),
    sentPacketCount - getIncrease('retransmittedPacketCount'),
  );
  // libsrt keeps sending at the normal rate during an outage.
  const isAcknowledged = getIncrease('receivedAckCount') > 0;
  return {
    sendKbps: isAcknowledged ? Math.round(toKbps(payloadByteCount, elapsedMs)) : 0,
    recvKbps: 0,
    rttMs: Math.round(stats.rttMs ?? 0),
    lossPct: getLossPct(getIncrease('sendLossPacketCount'), sentPacketCount),
    dropped: (previousRecord?.dropped ?? 0) + getIncrease('sendDropPacketCount'),
    latencyMs: stats.sendLatencyMs ?? previousRecord?.latencyMs ?? null,
    fps: getFps(getIncrease('encodedFrameCount'), elapsedMs),
  };
}

export function buildReceiverRecord({stats, getIncrease, elapsedMs, previousRecord}) {
  const receivedPacketCount = getIncrease('receivedPacketCount');
  const lostPacketCount = getIncrease('receiveLossPacketCount');
  const payloadByteCount = getPayloadByteCount(
    getIncrease('receivedByteCount'),
    receivedPacketCount,
  );
  return {
    sendKbps: 0,
    recvKbps: Math.round(toKbps(payloadByteCount, elapsedMs)),
    rttMs: Math.round(stats.rttMs ?? 0),
    lossPct: getLossPct(lostPacketCount, receivedPacketCount + lostPacketCount),
    dropped: (previousRecord?.dropped ?? 0) + getIncrease('receiveDropPacketCount'),
    latencyMs: stats.receiveLatencyMs ?? previousRecord?.latencyMs ?? null,
    fps: getFps(getIncrease('decodedFrameCount'), elapsedMs),
    codec: stats.codec ?? null,
    width: stats.width ?? null,
    height: stats.height ?? null,
  };
}
