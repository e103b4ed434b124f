import {secondsInHour, secondsInMinute} from 'date-fns/constants';
import {millisecondsToSeconds} from 'date-fns/millisecondsToSeconds';

const CODEC_LABELS = {h264: 'H.264', hevc: 'HEVC'};
const MODE_LABELS = {streamer: 'Streamer', duplex: 'Duplex', player: 'Player'};

export const formatCodec = codec => CODEC_LABELS[codec];
export const formatMode = mode => MODE_LABELS[mode];
export const formatFps = fps => `${fps} fps`;
export const formatKbps = bitrateKbps => `${bitrateKbps} kbps`;

/** Returns labels such as `['H.264', '720p', '30 fps']`. */
export function getVideoLabels({codec, resolution, fps}) {
  return [formatCodec(codec), resolution, formatFps(fps)];
}

export function formatAddress({host, port}) {
  return host.includes(':') ? `[${host}]:${port}` : `${host}:${port}`;
}

/** Returns `{value, unit}` in Mbps from 1000 kbps, and in kbps below. */
export function getBitrateParts(bitrateKbps) {
  return bitrateKbps >= 1000
    ? {value: (bitrateKbps / 1000).toFixed(1), unit: 'Mbps'}
    : {value: String(Math.round(bitrateKbps)), unit: 'kbps'};
}

export function formatBitrate(bitrateKbps) {
  const {value, unit} = getBitrateParts(bitrateKbps);
  return `${value} ${unit}`;
}

/** Returns HH:MM:SS. Hours continue past 24. */
export function formatElapsedTime(elapsedMs) {
  const totalSeconds = millisecondsToSeconds(Math.max(0, elapsedMs));
  return [
    totalSeconds / secondsInHour,
    (totalSeconds % secondsInHour) / secondsInMinute,
    totalSeconds % secondsInMinute,
  ]
    .map(part => String(Math.floor(part)).padStart(2, '0'))
    .join(':');
}

export function formatServerUrl(serverUrl) {
  return serverUrl.replace(/^https?:\/\//, '');
}

/** Returns the `{value, label}` options of a picker or segmented control. */
export function buildOptions(values, formatLabel = String) {
  return values.map(value => ({value, label: formatLabel(value)}));
}
