import {FRAME_SIZES} from '../profiles/profileOptions';

const RESTART_FIELDS = ['codec', 'resolution', 'fps', 'keyframeSec'];

export function needsEncoderRestart(video, nextVideo) {
  return RESTART_FIELDS.some(field => video[field] !== nextVideo[field]);
}

/** Converts a profile's video configuration to the engine's VideoSettings. */
export function toVideoSettings({codec, resolution, fps, bitrateKbps, keyframeSec}, orientation) {
  const {width, height} = FRAME_SIZES[resolution];
  const frameSize = orientation === 'portrait' ? {width: height, height: width} : {width, height};
  return {codec, ...frameSize, fps, bitrateKbps, keyframeSec};
}

export function toAudioSettings({sampleRate, bitrateKbps}) {
  return {sampleRate, bitrateKbps};
}
