import {
  CLOCK_TICKS_PER_US,
  HEADER_BYTE_COUNT,
  HEADER_FLAGS,
  OPUS_FORMAT_IDENTIFIER,
  PACKET_BYTE_COUNT,
  PAT_PID,
  STREAM_TYPES,
  SYNC_BYTE,
  concatBytes,
} from './format';

const SECTION_HEADER_BYTE_COUNT = 8;
const CRC_BYTE_COUNT = 4;
const PES_PREFIX_BYTE_COUNT = 6;
const PES_HEADER_BYTE_COUNT = 9;

const readUint16 = (bytes, offset) => (bytes[offset] << 8) | bytes[offset + 1];
const readPid = (bytes, offset) => readUint16(bytes, offset) & 0x1fff;
const readLength = (bytes, offset) => readUint16(bytes, offset) & 0x0fff;

/**
 * Returns a demuxer that calls `onFrame({codec, data, timestampUs})` for each complete PES packet
 * of the first program. Each table must fit in one packet.
 */
export function createDemuxer(onFrame) {
  const tracksByPid = new Map();
  let pmtPid = null;

  function handlePacket(packet) {
    const pid = readPid(packet, 1);
    const isUnitStart = Boolean(packet[1] & HEADER_FLAGS.unitStart);
    const adaptationByteCount = packet[3] & HEADER_FLAGS.adaptation ? packet[4] + 1 : 0;
    const payload = packet.subarray(HEADER_BYTE_COUNT + adaptationByteCount);
    if (pid === PAT_PID && isUnitStart) {
      pmtPid = findPmtPid(getSectionContent(payload));
    } else if (pid === pmtPid && isUnitStart) {
      handlePmt(getSectionContent(payload));
    } else if (tracksByPid.has(pid)) {
      handlePesPayload(tracksByPid.get(pid), {isUnitStart, counter: packet[3] & 0x0f, payload});
    }
  }

  function handlePmt(content) {
    let offset = 4 + readLength(content, 2);
    while (offset + 5 <= content.length) {
      const endOffset = offset + 5 + readLength(content, offset + 3);
      const codec = identifyCodec(content[offset], content.subarray(offset + 5, endOffset));
      const pid = readPid(content, offset + 1);
      if (codec && tracksByPid.get(pid)?.codec !== codec) {
        tracksByPid.set(pid, {codec, chunks: null, byteCount: 0, counter: null});
      }
      offset = endOffset;
    }
  }

  function handlePesPayload(track, {isUnitStart, counter, payload}) {
    if (counter !== ((track.counter + 1) & 0x0f)) {
      track.chunks = null;
    }
    track.counter = counter;
    if (isUnitStart) {
      // A PES packet of unspecified length ends where the next one starts.
      flushFrame(track);
      track.chunks = [];
      track.byteCount = 0;
    }
    if (track.chunks) {
      track.chunks.push(payload);
      track.byteCount += payload.length;
      if (track.byteCount === PES_PREFIX_BYTE_COUNT + readUint16(track.chunks[0], 4)) {
        flushFrame(track);
      }
    }
  }

  function flushFrame(track) {
    if (track.chunks) {
      const pes = concatBytes(track.chunks);
      const data = pes.subarray(PES_HEADER_BYTE_COUNT + pes[8]);
      track.chunks = null;
      onFrame({codec: track.codec, data, timestampUs: readTimestampUs(pes)});
    }
  }

  return {
    getCodecs: () => [...tracksByPid.values()].map(track => track.codec),

    /** `bytes` holds whole packets, as an SRT payload does. */
    pushBytes(bytes) {
      for (let end = PACKET_BYTE_COUNT; end <= bytes.length; end += PACKET_BYTE_COUNT) {
        const packet = bytes.subarray(end - PACKET_BYTE_COUNT, end);
        if (packet[0] === SYNC_BYTE && packet[3] & HEADER_FLAGS.payload) {
          handlePacket(packet);
        }
      }
    },
  };
}

function getSectionContent(payload) {
  const section = payload.subarray(1 + payload[0]);
  return section.subarray(SECTION_HEADER_BYTE_COUNT, 3 + readLength(section, 1) - CRC_BYTE_COUNT);
}

function findPmtPid(content) {
  for (let offset = 0; offset < content.length; offset += 4) {
    // Program 0 points to the network information table.
    if (readUint16(content, offset) !== 0) {
      return readPid(content, offset + 2);
    }
  }
  return null;
}

function identifyCodec(streamType, descriptors) {
  if (streamType === STREAM_TYPES.opus) {
    return String.fromCharCode(...descriptors).includes(OPUS_FORMAT_IDENTIFIER) ? 'opus' : null;
  }
  return Object.keys(STREAM_TYPES).find(codec => STREAM_TYPES[codec] === streamType) ?? null;
}

function readTimestampUs(pes) {
  const upperBits = (pes[9] >> 1) & 0x07;
  const lowerBits = ((readUint16(pes, 10) >> 1) << 15) | (readUint16(pes, 12) >> 1);
  return Math.round((upperBits * 2 ** 30 + lowerBits) / CLOCK_TICKS_PER_US);
}
