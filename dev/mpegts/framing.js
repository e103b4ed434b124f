import {concatBytes} from './format';

const NAL_TYPES = {slice: 1, idrSlice: 5};
const ACCESS_UNIT_DELIMITER = [0, 0, 0, 1, 0x09, 0xf0];
const FILLER_PREFIX = [0, 0, 1, 0x0c];
const RBSP_STOP_BYTE = 0x80;

const OPUS_CONTROL_PREFIX = [0x7f, 0xe0];
const OPUS_TRIM_FLAGS = [0x10, 0x08];

const ADTS_HEADER_BYTE_COUNT = 7;
const ADTS_SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000,
];

/** Returns an H.264 access unit with its delimiter and `fillerByteCount` bytes of filler data. */
export function encodeAccessUnit(nalUnits, fillerByteCount) {
  const filler =
    fillerByteCount > 0
      ? [FILLER_PREFIX, new Uint8Array(fillerByteCount).fill(0xff), [RBSP_STOP_BYTE]]
      : [];
  return concatBytes([ACCESS_UNIT_DELIMITER, nalUnits, ...filler]);
}

/** Returns true when the first slice of an Annex B H.264 access unit is an IDR slice. */
export function isIdrAccessUnit(data) {
  for (let offset = 3; offset < data.length; offset += 1) {
    const isNalHeader = data[offset - 1] === 1 && data[offset - 2] === 0 && data[offset - 3] === 0;
    const nalType = isNalHeader ? data[offset] & 0x1f : null;
    if (nalType === NAL_TYPES.slice || nalType === NAL_TYPES.idrSlice) {
      return nalType === NAL_TYPES.idrSlice;
    }
  }
  return false;
}

/** Prefixes an Opus packet with the control header that MPEG-TS requires. */
export function encodeOpusAccessUnit(packet) {
  const sizeBytes = [...Array(Math.floor(packet.length / 255)).fill(255), packet.length % 255];
  return concatBytes([OPUS_CONTROL_PREFIX, sizeBytes, packet]);
}

export function splitOpusPackets(data) {
  const packets = [];
  let offset = 0;
  while (data[offset] === OPUS_CONTROL_PREFIX[0]) {
    const flags = data[offset + 1];
    let byteCount = 0;
    offset += OPUS_CONTROL_PREFIX.length;
    do {
      byteCount += data[offset];
      offset += 1;
    } while (data[offset - 1] === 255);
    offset += 2 * OPUS_TRIM_FLAGS.filter(flag => flags & flag).length;
    packets.push(data.subarray(offset, offset + byteCount));
    offset += byteCount;
  }
  return packets;
}

export function splitAdtsFrames(data) {
  const frames = [];
  let remainder = data;
  while (remainder.length > ADTS_HEADER_BYTE_COUNT) {
    const byteCount = ((remainder[3] & 0x03) << 11) | (remainder[4] << 3) | (remainder[5] >> 5);
    if (byteCount <= ADTS_HEADER_BYTE_COUNT) {
      break;
    }
    frames.push(remainder.subarray(0, byteCount));
    remainder = remainder.subarray(byteCount);
  }
  return frames;
}

export function readAdtsFormat(frame) {
  return {
    sampleRate: ADTS_SAMPLE_RATES[(frame[2] >> 2) & 0x0f],
    numberOfChannels: ((frame[2] & 0x01) << 2) | (frame[3] >> 6),
  };
}
