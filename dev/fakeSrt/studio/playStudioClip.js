import {readFileSync} from 'node:fs';
import path from 'node:path';

import {createDemuxer} from '../../mpegts/createDemuxer';
import {createMuxer} from '../../mpegts/createMuxer';
import {isIdrAccessUnit} from '../../mpegts/framing';

const CLIP_PATH = path.join(__dirname, 'studio.m2t');
const CLIP_DURATION_US = 3200000;
const SEND_INTERVAL_MS = 40;

/** Loops the tracks in `codecs` in real time, with rising timestamps. Returns the stop function. */
export function playStudioClip(codecs, onData) {
  const frames = readFrames(codecs);
  const muxer = createMuxer(codecs);
  const startedAtMs = performance.now();
  let sentFrameCount = 0;

  function getNextFrame() {
    const frame = frames[sentFrameCount % frames.length];
    const loopCount = Math.floor(sentFrameCount / frames.length);
    return {...frame, timestampUs: frame.timestampUs + loopCount * CLIP_DURATION_US};
  }

  const timer = setInterval(() => {
    const elapsedUs = (performance.now() - startedAtMs) * 1000;
    for (let frame = getNextFrame(); frame.timestampUs <= elapsedUs; frame = getNextFrame()) {
      onData(muxer.muxFrame(frame));
      sentFrameCount += 1;
    }
  }, SEND_INTERVAL_MS);

  return () => clearInterval(timer);
}

function readFrames(codecs) {
  const frames = [];
  createDemuxer(frame => frames.push(frame)).pushBytes(readFileSync(CLIP_PATH));
  // The clip starts at its first video frame. The AAC encoder's priming frame precedes it.
  const startUs = frames.find(frame => frame.codec === 'h264').timestampUs;
  return frames
    .filter(frame => codecs.includes(frame.codec) && frame.timestampUs >= startUs)
    .map(frame => ({
      ...frame,
      timestampUs: frame.timestampUs - startUs,
      isKeyframe: frame.codec === 'aac' || isIdrAccessUnit(frame.data),
    }))
    .sort((first, second) => first.timestampUs - second.timestampUs);
}
