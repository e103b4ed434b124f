/** The IPv4, UDP and SRT headers that libsrt's byte counters include for each packet. */
export const PACKET_HEADER_BYTES = 44;
export const PACKET_PAYLOAD_BYTES = 1316;

export function getPayloadByteCount(byteCount, packetCount) {
  return Math.max(0, byteCount - packetCount * PACKET_HEADER_BYTES);
}

export function toKbps(byteCount, durationMs) {
  return (byteCount * 8) / durationMs;
}
