/** The engine's ConnectionStats just after a handshake, where libsrt assumes an RTT of 100 ms. */
export function buildConnectionStats(overrides) {
  return {
    sentByteCount: 0,
    sentPacketCount: 0,
    retransmittedPacketCount: 0,
    retransmittedByteCount: 0,
    sendLossPacketCount: 0,
    sendDropPacketCount: 0,
    receivedAckCount: 0,
    receivedByteCount: 0,
    receivedPacketCount: 0,
    receiveLossPacketCount: 0,
    receiveDropPacketCount: 0,
    rttMs: 100,
    sendBufferMs: 0,
    sendBufferByteCount: 0,
    sendLatencyMs: 120,
    receiveLatencyMs: 120,
    ...overrides,
  };
}
