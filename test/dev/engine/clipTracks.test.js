import {createTrack, createVideoTrack} from '../../../dev/engine/clipTracks';

const FRAME_US = 40_000;

/** Eight frames with keyframes at indexes 0 and 4. */
const UNITS = Array.from({length: 8}, (_, index) => ({
  index,
  isKeyframe: index % 4 === 0,
  ptsUs: index * FRAME_US,
  dtsUs: index * FRAME_US,
  durationUs: FRAME_US,
}));

const buildVideoTrack = options => createVideoTrack(UNITS, {startUs: 0, ...options});
const takeIndexes = (track, length) => Array.from({length}, () => track.takeFrame().index);

test('a track ends after its last unit', () => {
  const track = createTrack(UNITS.slice(0, 1), {startUs: 0});

  track.takeUnit();

  expect(track.getTimeUs()).toBe(Infinity);
});

test('a looping track starts again with rising timestamps', () => {
  const track = buildVideoTrack({isLooping: true});
  takeIndexes(track, 8);

  expect(track.takeFrame()).toMatchObject({index: 0, ptsUs: 8 * FRAME_US});
});

test('a keyframe request before the first frame loses no frame', () => {
  const track = buildVideoTrack();

  track.requestKeyframe();

  expect(takeIndexes(track, 8)).toEqual([0, 1, 2, 3, 4, 5, 6, 7]);
});

test('a keyframe request replays from the last keyframe until the next one', () => {
  const track = buildVideoTrack();
  takeIndexes(track, 2);

  track.requestKeyframe();

  expect(takeIndexes(track, 4)).toEqual([0, 1, 4, 5]);
});

test('a skip leaves a gap in time, and none in the chain of reference frames', () => {
  const track = buildVideoTrack();
  track.takeFrame();

  track.skipFrame();

  expect(track.takeFrame()).toMatchObject({index: 1, ptsUs: 2 * FRAME_US});
});

test('a skipped keyframe is the next frame', () => {
  const track = buildVideoTrack();
  takeIndexes(track, 4);

  track.skipFrame();

  expect(takeIndexes(track, 2)).toEqual([4, 5]);
});
