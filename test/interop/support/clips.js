import fs from 'node:fs';
import path from 'node:path';
import {buildIfStale} from '../../../scripts/native/sources';
import {BUILD_DIRECTORY, runTool} from '../../../scripts/native/tools';
import {FRAME_SIZES} from '../../../src/profiles/profileOptions';

export const KEYFRAME_INTERVAL_SEC = 1;

const CLIP_DIRECTORY = path.join(BUILD_DIRECTORY, 'interop-clips');
const CLIP_DURATION_SEC = 30;

/** A low bitrate, with 1080p keyframes above the 65,535 bytes that a PES length can express. */
const RATE_PARAMETERS = 'qp=45:ipratio=10';

const ENCODER_ARGUMENTS = {
  h264: `-c:v libx264 -x264-params ${RATE_PARAMETERS}`,
  hevc: `-c:v libx265 -x265-params ${RATE_PARAMETERS}:log-level=error`,
};

function defineClip(codec, resolution, fps, sampleRate) {
  const name = `${codec}-${resolution}${fps}-${sampleRate}`;
  return {
    name,
    filePath: path.join(CLIP_DIRECTORY, `${name}.ts`),
    video: {codec, resolution, fps, keyframeSec: KEYFRAME_INTERVAL_SEC},
    sampleRate,
  };
}

export const H264_480P15 = defineClip('h264', '480p', 15, 44100);
export const H264_480P30 = defineClip('h264', '480p', 30, 48000);
export const H264_720P30 = defineClip('h264', '720p', 30, 48000);
export const H264_1080P60 = defineClip('h264', '1080p', 60, 44100);
export const HEVC_480P15 = defineClip('hevc', '480p', 15, 48000);
export const HEVC_720P30 = defineClip('hevc', '720p', 30, 44100);
export const HEVC_1080P60 = defineClip('hevc', '1080p', 60, 48000);

const CLIPS = [
  H264_480P15,
  H264_480P30,
  H264_720P30,
  H264_1080P60,
  HEVC_480P15,
  HEVC_720P30,
  HEVC_1080P60,
];

const runFfmpeg = args => runTool('ffmpeg', ['-v', 'error', '-y', ...args]);

/**
 * The video repeats one GOP, which keeps encoding short. Each audio channel is a sweep that never
 * repeats, so an audio frame identifies its time in the clip.
 */
async function generateClip({filePath, video: {codec, resolution, fps}, sampleRate}) {
  const {width, height} = FRAME_SIZES[resolution];
  const gopPath = `${filePath}.mp4`;
  await runFfmpeg([
    ...`-f lavfi -i testsrc2=s=${width}x${height}:r=${fps}:d=${KEYFRAME_INTERVAL_SEC}`.split(' '),
    ...`${ENCODER_ARGUMENTS[codec]} -preset ultrafast -tune zerolatency`.split(' '),
    gopPath,
  ]);
  const sweeps = `aevalsrc=sin((1200+130*t)*t)/2|sin((2500+170*t)*t)/2:s=${sampleRate}`;
  await runFfmpeg([
    ...['-stream_loop', '-1', '-i', gopPath, '-f', 'lavfi', '-i', sweeps],
    // Noise substitution would make the decoded samples depend on where decoding started.
    ...`-c:v copy -c:a aac -aac_coder fast -aac_pns 0 -t ${CLIP_DURATION_SEC}`.split(' '),
    filePath,
  ]);
  fs.rmSync(gopPath);
}

export function generateClips() {
  return buildIfStale('interop-clips', [__filename], async () => {
    fs.mkdirSync(CLIP_DIRECTORY, {recursive: true});
    await Promise.all(CLIPS.map(generateClip));
  });
}
