import {parseBoolean, parseNumbers} from './hostProtocol';

const AAC_OBJECT_TYPE_LC = 2;

/**
 * Returns the handlers that pass a demuxer's events to the methods that each of `sinks` has:
 * - `onTracks({codec, hasAudio})`, where `codec` is undefined without video
 * - `onVideo({codec, data, ptsUs, dtsUs, isKeyframe, arrivalUs})`; a keyframe adds `width`,
 *   `height` and its `parameterSets` in base64
 * - `onAudio({data, ptsUs, sampleRate, channelCount, objectType, arrivalUs})`
 * - `onUnsupportedCodec(codecName)` and `onDiscontinuity()`
 */
export function createSinkHandlers(...sinks) {
  const notifySinks = (methodName, value) => sinks.forEach(sink => sink[methodName]?.(value));

  return {
    tracks: ({codec, hasAudio}) =>
      notifySinks('onTracks', {codec, hasAudio: parseBoolean(hasAudio)}),
    video: ({codec, isKeyframe, parameterSets, ...numbers}, data) =>
      notifySinks('onVideo', {
        ...parseNumbers(numbers),
        codec,
        isKeyframe: parseBoolean(isKeyframe),
        parameterSets,
        data,
      }),
    audio: (fields, data) => notifySinks('onAudio', {...parseNumbers(fields), data}),
    unsupportedCodec: ({codecName}) => notifySinks('onUnsupportedCodec', codecName),
    discontinuity: () => notifySinks('onDiscontinuity'),
  };
}

/** Returns functions that write access units, shaped as above, to the sender or muxer `handle`. */
export function createUnitWriter(handle) {
  return {
    writeVideo({codec, data, ptsUs, dtsUs = ptsUs, isKeyframe, parameterSets}) {
      const times = {ptsUs: Math.round(ptsUs), dtsUs: Math.round(dtsUs)};
      handle.sendCommand('writeVideo', {...times, codec, isKeyframe, parameterSets}, data);
    },

    writeAudio({data, ptsUs, sampleRate, channelCount, objectType = AAC_OBJECT_TYPE_LC}) {
      const fields = {ptsUs: Math.round(ptsUs), sampleRate, channelCount, objectType};
      handle.sendCommand('writeAudio', fields, data);
    },
  };
}
