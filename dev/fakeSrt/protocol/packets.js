export const HEADER_BYTE_COUNT = 16;
export const MAX_PAYLOAD_BYTE_COUNT = 1316;
export const SEQUENCE_MASK = 0x7fffffff;

export const CONTROL_TYPES = {handshake: 0, keepalive: 1, ack: 2, nak: 3, shutdown: 5, ackAck: 6};

const CONTROL_FLAG = 0x8000;
const SOLO_PACKET_FLAGS = 0xc0000000;
const EVEN_KEY_FLAG = 0x08000000;
const MESSAGE_NUMBER_MASK = 0x03ffffff;

export function encodeWords(words) {
  const buffer = Buffer.alloc(words.length * 4);
  words.forEach((word, index) => buffer.writeUInt32BE(word >>> 0, index * 4));
  return buffer;
}

export function decodeWords(buffer) {
  return Array.from({length: buffer.length >> 2}, (_, index) => buffer.readUInt32BE(index * 4));
}

/** libsrt expects 4 bytes of padding in a control packet that has no body. */
export function encodeControlPacket({
  controlType,
  ackNumber = 0,
  timestampUs = 0,
  destinationId,
  body = Buffer.alloc(4),
}) {
  const typeWord = (CONTROL_FLAG | controlType) << 16;
  return Buffer.concat([encodeWords([typeWord, ackNumber, timestampUs, destinationId]), body]);
}

export function encodeDataPacket({
  sequenceNumber,
  messageNumber,
  isEncrypted,
  timestampUs,
  destinationId,
  body,
}) {
  const messageWord =
    SOLO_PACKET_FLAGS | (isEncrypted ? EVEN_KEY_FLAG : 0) | (messageNumber & MESSAGE_NUMBER_MASK);
  const header = encodeWords([sequenceNumber, messageWord, timestampUs, destinationId]);
  return Buffer.concat([header, body]);
}

/** Returns null for a truncated datagram. A data packet has a null `controlType`. */
export function decodePacket(datagram) {
  if (datagram.length < HEADER_BYTE_COUNT) {
    return null;
  }
  const typeField = datagram.readUInt16BE(0);
  const destinationId = datagram.readUInt32BE(12);
  const body = datagram.subarray(HEADER_BYTE_COUNT);
  if (typeField & CONTROL_FLAG) {
    const controlType = typeField & ~CONTROL_FLAG;
    return {controlType, ackNumber: datagram.readUInt32BE(4), destinationId, body};
  }
  return {controlType: null, sequenceNumber: datagram.readUInt32BE(0), destinationId, body};
}

/** Returns the signed distance between two 31-bit sequence numbers, across the wrap. */
export function getSequenceOffset(fromNumber, toNumber) {
  return ((toNumber - fromNumber) << 1) >> 1;
}

/** Counts the packets in a NAK's loss list, where a word with the top bit set starts a range. */
export function countLostPackets(body) {
  const words = decodeWords(body);
  return words.reduce(
    (count, word, index) =>
      count + (word > SEQUENCE_MASK ? getSequenceOffset(word, words[index + 1] ?? word) : 1),
    0,
  );
}
