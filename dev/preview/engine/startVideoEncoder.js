import {encodeAccessUnit} from '../../mpegts/framing';
import {throttleRepaint} from '../throttleRepaint';
import {closeCodec} from './closeCodec';
import {startFrameClock} from './startFrameClock';

/** Constrained Baseline, level 4.2. Chromium on Linux has no HEVC encoder. */
const H264_CODEC = 'avc1.42e02a';
/** Frames are drawn at most this large, because the encoder scales faster than a canvas draws. */
const MAX_CANVAS_SIZE = 640;
const MAX_ENCODE_QUEUE_SEC = 0.5;

/** Encodes what `drawFrame(context)` paints, padded to a constant bitrate as on a phone. */
export function startVideoEncoder({video, drawFrame, shouldSkipFrame, onFrame, onSkip, onError}) {
  const {width, height, fps, keyframeSec} = video;
  const scale = MAX_CANVAS_SIZE / Math.max(width, height);
  const canvas = new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale));
  const context = canvas.getContext('2d', {alpha: false, willReadFrequently: true});
  const repaintCanvas = throttleRepaint(drawFrame);
  const encoder = new VideoEncoder({output: handleChunk, error: onError});
  let bytesPerFrame = 0;
  let unusedByteCount = 0;
  let nextKeyframeUs = 0;

  function setBitrateKbps(bitrateKbps) {
    bytesPerFrame = Math.round((bitrateKbps * 1000) / 8 / fps);
    encoder.configure({
      codec: H264_CODEC,
      width,
      height,
      framerate: fps,
      bitrate: bitrateKbps * 1000,
      latencyMode: 'realtime',
      avc: {format: 'annexb'},
    });
  }

  function handleChunk(chunk) {
    const nalUnits = new Uint8Array(chunk.byteLength);
    chunk.copyTo(nalUnits);
    unusedByteCount += bytesPerFrame - chunk.byteLength;
    const data = encodeAccessUnit(nalUnits, unusedByteCount);
    unusedByteCount = Math.min(0, unusedByteCount);
    onFrame({codec: 'h264', data, timestampUs: chunk.timestamp, isKeyframe: chunk.type === 'key'});
  }

  function encodeFrame(timestampUs) {
    const isReady =
      encoder.state === 'configured' && encoder.encodeQueueSize < fps * MAX_ENCODE_QUEUE_SEC;
    if (!isReady || shouldSkipFrame()) {
      onSkip();
      return;
    }
    const keyFrame = timestampUs >= nextKeyframeUs;
    if (keyFrame) {
      nextKeyframeUs = timestampUs + keyframeSec * 1e6;
    }
    repaintCanvas(context);
    const frame = new VideoFrame(canvas, {timestamp: timestampUs});
    encoder.encode(frame, {keyFrame});
    frame.close();
  }

  setBitrateKbps(video.bitrateKbps);
  const stopClock = startFrameClock(1000 / fps, encodeFrame);

  return {
    setBitrateKbps,
    requestKeyframe() {
      nextKeyframeUs = 0;
    },
    stop() {
      stopClock();
      closeCodec(encoder);
    },
  };
}
