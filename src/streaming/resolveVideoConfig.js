import {BITRATE_CAPS_KBPS, FRAME_RATES, RESOLUTIONS} from '../profiles/profileOptions';

const FALLBACK_CODEC = 'h264';
const FALLBACK_FIELDS = ['codec', 'fps', 'resolution', 'bitrateKbps'];

/** Returns `value` and then each lower entry of `ascendingValues`. */
function listFallbackValues(ascendingValues, value) {
  return ascendingValues.slice(0, ascendingValues.indexOf(value) + 1).reverse();
}

function findCameraFormat(video, frameRatesByResolution) {
  return listFallbackValues(RESOLUTIONS, video.resolution)
    .flatMap(resolution =>
      listFallbackValues(FRAME_RATES, video.fps).map(fps => ({resolution, fps})),
    )
    .find(({resolution, fps}) => frameRatesByResolution[resolution]?.includes(fps));
}

/**
 * Fits `video` to the encoder and the camera, and lists the fields that changed. When the camera
 * lists no format at or below the requested one, the request stands and the camera picks its nearest.
 */
export function resolveVideoConfig(video, {codecs, frameRatesByResolution}) {
  const {resolution, fps} = findCameraFormat(video, frameRatesByResolution) ?? video;
  const effectiveVideo = {
    ...video,
    codec: codecs.includes(video.codec) ? video.codec : FALLBACK_CODEC,
    resolution,
    fps,
    bitrateKbps: Math.min(video.bitrateKbps, BITRATE_CAPS_KBPS[resolution]),
  };
  const fallbackApplied = FALLBACK_FIELDS.filter(field => effectiveVideo[field] !== video[field]);
  return {effectiveVideo, fallbackApplied};
}
