import {
  CLOCK_TICKS_PER_US,
  HEADER_BYTE_COUNT,
  HEADER_FLAGS,
  OPUS_FORMAT_IDENTIFIER,
  PACKET_BYTE_COUNT,
  PAT_PID,
  STREAM_TYPES,
  SYNC_BYTE,
  VIDEO_CODECS,
  concatBytes,
} from './format';

const BODY_BYTE_COUNT = PACKET_BYTE_COUNT - HEADER_BYTE_COUNT;
const PROGRAM_NUMBER = 1;
const PMT_PID = 0x1000;
const FIRST_TRACK_PID = 0x100;
const TABLE_IDS = {pat: 0, pmt: 2};
const PES_STREAM_IDS = {h264: 0xe0, aac: 0xc0, opus: 0xbd};
const RANDOM_ACCESS_FLAG = 0x40;
const PCR_FLAG = 0x10;
const PTS_LEAD_US = 100000;
const CRC_POLYNOMIAL = 0x04c11db7;

const OPUS_REGISTRATION_DESCRIPTOR = [0x05, 4, ...new TextEncoder().encode(OPUS_FORMAT_IDENTIFIER)];
const OPUS_STEREO_DESCRIPTOR = [0x7f, 2, 0x80, 2];

const encodeUint16 = value => [(value >> 8) & 0xff, value & 0xff];
const encodePid = pid => encodeUint16(0xe000 | pid);
const encodeDescriptors = bytes => [...encodeUint16(0xf000 | bytes.length), ...bytes];

/** Returns a muxer with one track for each of `codecs`. The first track carries the PCR. */
export function createMuxer(codecs) {
  const continuityCountersByPid = new Map();

  function encodePacket(pid, isUnitStart, adaptationFields, payload) {
    const counter = continuityCountersByPid.get(pid) ?? 0;
    continuityCountersByPid.set(pid, (counter + 1) & 0x0f);
    const adaptationByteCount = BODY_BYTE_COUNT - payload.length;
    const packet = new Uint8Array(PACKET_BYTE_COUNT).fill(0xff);
    packet.set([SYNC_BYTE, ...encodeUint16(pid), HEADER_FLAGS.payload | counter]);
    if (isUnitStart) {
      packet[1] |= HEADER_FLAGS.unitStart;
    }
    if (adaptationByteCount > 0) {
      packet[3] |= HEADER_FLAGS.adaptation;
      packet.set([adaptationByteCount - 1, ...(adaptationFields ?? [0])], HEADER_BYTE_COUNT);
    }
    packet.set(payload, HEADER_BYTE_COUNT + adaptationByteCount);
    return packet;
  }

  function packetizeUnit(pid, unit, adaptationFields = null) {
    const firstByteCount = BODY_BYTE_COUNT - (adaptationFields ? adaptationFields.length + 1 : 0);
    const packets = [encodePacket(pid, true, adaptationFields, unit.subarray(0, firstByteCount))];
    for (let offset = firstByteCount; offset < unit.length; offset += BODY_BYTE_COUNT) {
      packets.push(encodePacket(pid, false, null, unit.subarray(offset, offset + BODY_BYTE_COUNT)));
    }
    return packets;
  }

  return {
    /** Returns the packets of one frame. PAT and PMT precede each keyframe of the first track. */
    muxFrame({codec, data, timestampUs, isKeyframe = !VIDEO_CODECS.includes(codec)}) {
      const pid = FIRST_TRACK_PID + codecs.indexOf(codec);
      const pes = encodePes(PES_STREAM_IDS[codec], timestampUs + PTS_LEAD_US, data);
      if (pid !== FIRST_TRACK_PID) {
        return concatBytes(packetizeUnit(pid, pes));
      }
      const tablePackets = isKeyframe
        ? [...packetizeUnit(PAT_PID, encodePat()), ...packetizeUnit(PMT_PID, encodePmt(codecs))]
        : [];
      const flags = PCR_FLAG | (isKeyframe ? RANDOM_ACCESS_FLAG : 0);
      const framePackets = packetizeUnit(pid, pes, [flags, ...encodePcr(timestampUs)]);
      return concatBytes([...tablePackets, ...framePackets]);
    },
  };
}

function encodePat() {
  return encodeSection(TABLE_IDS.pat, [...encodeUint16(PROGRAM_NUMBER), ...encodePid(PMT_PID)]);
}

function encodePmt(codecs) {
  const tracks = codecs.flatMap((codec, index) => [
    STREAM_TYPES[codec],
    ...encodePid(FIRST_TRACK_PID + index),
    ...encodeDescriptors(
      codec === 'opus' ? [...OPUS_REGISTRATION_DESCRIPTOR, ...OPUS_STEREO_DESCRIPTOR] : [],
    ),
  ]);
  const pcrPid = encodePid(FIRST_TRACK_PID);
  return encodeSection(TABLE_IDS.pmt, [...pcrPid, ...encodeDescriptors([]), ...tracks]);
}

function encodeSection(tableId, content) {
  // Version 0, current, section 0 of 0.
  const body = [...encodeUint16(PROGRAM_NUMBER), 0xc1, 0, 0, ...content];
  const section = [tableId, ...encodeUint16(0xb000 | (body.length + 4)), ...body];
  const crc = computeCrc(section);
  const pointerField = 0;
  return Uint8Array.of(pointerField, ...section, ...encodeUint16(crc >> 16), ...encodeUint16(crc));
}

function computeCrc(bytes) {
  let crc = -1;
  for (const byte of bytes) {
    crc ^= byte << 24;
    for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) {
      crc = crc < 0 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1;
    }
  }
  return crc;
}

function encodePes(streamId, timestampUs, data) {
  const ticks = Math.round(timestampUs * CLOCK_TICKS_PER_US);
  const pts = [
    0x21 | ((Math.floor(ticks / 2 ** 30) & 0x07) << 1),
    ...encodeUint16((ticks >> 14) | 1),
    ...encodeUint16((ticks << 1) | 1),
  ];
  // Aligned data with a PTS and no DTS.
  const header = [0x84, 0x80, pts.length, ...pts];
  const byteCount = header.length + data.length;
  const lengthField = encodeUint16(byteCount > 0xffff ? 0 : byteCount);
  return concatBytes([[0, 0, 1, streamId], lengthField, header, data]);
}

function encodePcr(timestampUs) {
  const ticks = Math.round(timestampUs * CLOCK_TICKS_PER_US);
  const upperBits = Math.floor(ticks / 2);
  return [
    ...encodeUint16(upperBits >> 16),
    ...encodeUint16(upperBits),
    ((ticks & 1) << 7) | 0x7e,
    0,
  ];
}
