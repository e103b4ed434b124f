import fs from 'node:fs';
import {createSinkHandlers} from './accessUnits';

const US_PER_SECOND = 1_000_000;
const DEFAULT_DURATION_US = US_PER_SECOND / 30;

/** A larger step between two timestamps is a splice in the file, not a pause. */
const MAX_DURATION_US = 2 * US_PER_SECOND;

const getDtsUs = unit => unit.dtsUs ?? unit.ptsUs;

/** Adds `durationUs`, the time to the next unit. The last one repeats its predecessor's. */
function addDurations(units) {
  let durationUs = DEFAULT_DURATION_US;
  return units.map((unit, index) => {
    const stepUs = getDtsUs(units[index + 1] ?? unit) - getDtsUs(unit);
    if (stepUs > 0 && stepUs <= MAX_DURATION_US) {
      durationUs = stepUs;
    }
    return {...unit, durationUs};
  });
}

async function demuxFile(host, filePath) {
  const content = {videoUnits: [], audioUnits: [], unsupportedNames: []};
  const handle = host.createHandle(
    createSinkHandlers({
      onVideo(unit) {
        if (unit.isKeyframe || content.videoUnits.length > 0) {
          content.videoUnits.push(unit);
        }
      },
      onAudio: unit => content.audioUnits.push(unit),
      onUnsupportedCodec: codecName => content.unsupportedNames.push(codecName),
    }),
  );
  handle.sendCommand('create', {type: 'demuxer'});
  try {
    for await (const chunk of fs.createReadStream(filePath)) {
      handle.sendCommand('push', {}, chunk);
    }
    handle.sendCommand('flush');
    await host.synchronize();
  } finally {
    handle.close();
  }
  return content;
}

/**
 * Reads a whole MPEG-TS file into memory with the core's demuxer. Resolves to
 * `{videoUnits, audioUnits}` and, when it has video, `codec`, `width`, `height` and `fps`.
 */
export async function loadClip(host, filePath) {
  const content = await demuxFile(host, filePath);
  if (content.unsupportedNames.length > 0) {
    const names = content.unsupportedNames.join(' and ');
    throw new Error(`${filePath} contains ${names}; expected H.264 or HEVC video and AAC audio`);
  }
  const videoUnits = addDurations(content.videoUnits);
  const audioUnits = addDurations(content.audioUnits);
  if (videoUnits.length + audioUnits.length === 0) {
    throw new Error(`${filePath} is not an MPEG-TS file with H.264, HEVC or AAC frames`);
  }
  if (videoUnits.length === 0) {
    return {videoUnits, audioUnits};
  }
  const {codec, width, height} = videoUnits[0];
  const durationUs = videoUnits.reduce((sum, unit) => sum + unit.durationUs, 0);
  const fps = Math.round((videoUnits.length * US_PER_SECOND) / durationUs);
  return {videoUnits, audioUnits, codec, width, height, fps};
}
