export const MODES = ['streamer', 'duplex', 'player'];
export const CALL_MODES = ['caller', 'listener'];
export const KEY_LENGTHS = [16, 24, 32];
export const CODECS = ['h264', 'hevc'];
export const RESOLUTIONS = ['480p', '720p', '1080p'];
export const FRAME_RATES = [15, 25, 30, 50, 60];
export const KEYFRAME_INTERVALS_SEC = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
export const SAMPLE_RATES = [44100, 48000];
export const AUDIO_BITRATES_KBPS = [96, 128, 192, 256];

export const ENDPOINT_NAMES_BY_MODE = {
  streamer: ['outbound'],
  duplex: ['outbound', 'inbound'],
  player: ['inbound'],
};

/** Landscape frame sizes in pixels. */
export const FRAME_SIZES = {
  '480p': {width: 854, height: 480},
  '720p': {width: 1280, height: 720},
  '1080p': {width: 1920, height: 1080},
};

export const BITRATE_CAPS_KBPS = {'480p': 2500, '720p': 6000, '1080p': 12000};

export const MAX_NAME_LENGTH = 40;
export const MAX_STREAM_ID_BYTES = 512;
export const PASSPHRASE_BYTES_RANGE = {min: 10, max: 79};
export const PORT_RANGE = {min: 1, max: 65535};
export const LATENCY_MS_RANGE = {min: 20, max: 8000};
export const BITRATE_KBPS_RANGE = {min: 300, max: 20000};

export const DEFAULT_LATENCY_MS = 120;
export const DEFAULT_KEY_LENGTH = 16;

export const DEFAULT_VIDEO = {
  codec: 'h264',
  resolution: '720p',
  fps: 30,
  bitrateKbps: 4000,
  keyframeSec: 2,
  isAdaptiveBitrateEnabled: true,
};

export const DEFAULT_AUDIO = {sampleRate: 48000, channels: 2, bitrateKbps: 128};
