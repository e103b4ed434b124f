import {KEYFRAME_INTERVAL_SEC} from './clips';
import {startProcess} from './processes';

export const AAC_FRAME_SAMPLE_COUNT = 1024;

const COMPARED_DURATION_SEC = 2;

/** A recording may start up to one keyframe interval before its first picture. */
export const RECORDING_DURATION_SEC = COMPARED_DURATION_SEC + KEYFRAME_INTERVAL_SEC + 0.5;

/** Covers rounding between the 90 kHz clock, microseconds and sample counts. */
const TIMESTAMP_TOLERANCE_SEC = 0.001;

const TRACK_ARGUMENTS = {
  video: '-map 0:v -fps_mode passthrough -enc_time_base 1/90000',
  audio: '-map 0:a',
};

/** Resolves to `{hash, timeSec}` for each decoded frame. Any warning from ffmpeg fails the test. */
export async function decodeTrack(filePath, trackName, maxFrameCount) {
  const {exitCode, stdout, stderr} = await startProcess('ffmpeg', [
    ...['-v', 'warning', '-copyts', '-i', filePath],
    ...(maxFrameCount ? ['-frames:0', String(maxFrameCount)] : []),
    ...`${TRACK_ARGUMENTS[trackName]} -f framehash -hash murmur3 -`.split(' '),
  ]).waitForExit();
  expect({exitCode, stderr}).toEqual({exitCode: 0, stderr: ''});

  const ticksPerSecond = Number(/^#tb 0: 1\/(\d+)$/m.exec(stdout)[1]);
  return stdout.match(/^0,.*$/gm).map(line => {
    const [, , pts, , , hash] = line.split(/, */);
    return {hash, timeSec: Number(pts) / ticksPerSecond};
  });
}

export const getHashes = frames => frames.map(frame => frame.hash);

function findTimestampErrors(frames, frameDurationSec) {
  return frames
    .map(({timeSec}, index) => ({
      index,
      errorSec: timeSec - frames[0].timeSec - index * frameDurationSec,
    }))
    .filter(({errorSec}) => Math.abs(errorSec) > TIMESTAMP_TOLERANCE_SEC);
}

/**
 * Expects the recording to start with an excerpt of `clip`: the same decoded frames, evenly timed
 * and in sync. The audio locates the excerpt, so a shift between the tracks fails the video check.
 */
export async function expectExcerptOfClip(recordingPath, clip) {
  const {fps} = clip.video;
  const audioFrameSec = AAC_FRAME_SAMPLE_COUNT / clip.sampleRate;
  const videoFrameCount = COMPARED_DURATION_SEC * fps;
  const audioFrameCount = Math.ceil(COMPARED_DURATION_SEC / audioFrameSec);
  const [sourceGop, sourceAudio, video, recordedAudio] = await Promise.all([
    decodeTrack(clip.filePath, 'video', KEYFRAME_INTERVAL_SEC * fps),
    decodeTrack(clip.filePath, 'audio'),
    decodeTrack(recordingPath, 'video', videoFrameCount),
    decodeTrack(recordingPath, 'audio', audioFrameCount + 1),
  ]);
  // An AAC frame overlaps its predecessor, which the first frame of a recording lacks.
  const audio = recordedAudio.slice(1);

  const audioIndex = getHashes(sourceAudio).indexOf(audio[0].hash);
  const expectedAudio = sourceAudio.slice(audioIndex, audioIndex + audioFrameCount);
  expect(getHashes(audio)).toEqual(getHashes(expectedAudio));
  expect(findTimestampErrors(audio, audioFrameSec)).toEqual([]);

  const sourceTimeSec = video[0].timeSec - audio[0].timeSec + expectedAudio[0].timeSec;
  const videoIndex = Math.round((sourceTimeSec - sourceGop[0].timeSec) * fps);
  const expectedVideo = Array.from(
    {length: videoFrameCount},
    (_, index) => sourceGop[(videoIndex + index) % sourceGop.length],
  );
  expect(getHashes(video)).toEqual(getHashes(expectedVideo));
  expect(findTimestampErrors(video, 1 / fps)).toEqual([]);
}

/** Expects a peer's recorder to end without a warning, and to have recorded `clip`. */
export async function expectPeerToRecord(recorder, clip) {
  expect(await recorder.waitForExit()).toEqual({exitCode: 0, stdout: '', stderr: ''});
  await expectExcerptOfClip(recorder.filePath, clip);
}
