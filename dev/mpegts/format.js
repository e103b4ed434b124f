export const PACKET_BYTE_COUNT = 188;
export const HEADER_BYTE_COUNT = 4;
export const SYNC_BYTE = 0x47;
export const PAT_PID = 0;

export const HEADER_FLAGS = {unitStart: 0x40, adaptation: 0x20, payload: 0x10};

export const CLOCK_TICKS_PER_US = 0.09;

/** Opus is private data, identified by a registration descriptor. */
export const STREAM_TYPES = {h264: 0x1b, hevc: 0x24, mpeg2: 0x02, aac: 0x0f, opus: 0x06};
export const VIDEO_CODECS = ['h264', 'hevc', 'mpeg2'];
export const OPUS_FORMAT_IDENTIFIER = 'Opus';

export function concatBytes(chunks) {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
