import {getSequenceOffset} from './packets';

/** Tracks unacknowledged packets for statistics. It keeps no payloads. */
export function createSendBuffer() {
  let packets = [];

  return {
    addPacket(sequenceNumber, byteCount) {
      packets.push({sequenceNumber, byteCount, sentAtMs: performance.now()});
    },

    acknowledgeBefore(sequenceNumber) {
      packets = packets.filter(
        packet => getSequenceOffset(sequenceNumber, packet.sequenceNumber) >= 0,
      );
    },

    /** Returns the number of packets that it removed. */
    dropOlderThan(maxAgeMs) {
      const previousCount = packets.length;
      const minSentAtMs = performance.now() - maxAgeMs;
      packets = packets.filter(packet => packet.sentAtMs >= minSentAtMs);
      return previousCount - packets.length;
    },

    getStats: () => ({
      sendBufferMs: packets.length ? Math.round(packets.at(-1).sentAtMs - packets[0].sentAtMs) : 0,
      sendBufferByteCount: packets.reduce((sum, packet) => sum + packet.byteCount, 0),
    }),
  };
}
