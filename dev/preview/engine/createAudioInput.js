import {encodeOpusAccessUnit} from '../../mpegts/framing';
import {closeCodec} from './closeCodec';
import {createLevelMeter} from './createLevelMeter';
import {SAMPLE_RATE, openMicrophone} from './openMicrophone';
import {startFrameClock} from './startFrameClock';

const FRAME_DURATION_MS = 40;
const FRAME_SAMPLE_COUNT = (SAMPLE_RATE * FRAME_DURATION_MS) / 1000;
const STEREO_FORMAT = {sampleRate: SAMPLE_RATE, numberOfChannels: 2};

/** Meters the microphone and encodes it as Opus, because Chromium on Linux has no AAC encoder. */
export function createAudioInput({isSilenced, onFrame, onError}) {
  const meter = createLevelMeter();
  let microphone = null;
  let encoder = null;
  let stopClock = null;

  function captureFrame(timestampUs) {
    const samples = microphone?.readSamples(FRAME_SAMPLE_COUNT);
    const planes = new Float32Array(FRAME_SAMPLE_COUNT * 2);
    if (samples && !isSilenced()) {
      planes.set(samples, 0);
      planes.set(samples, FRAME_SAMPLE_COUNT);
      meter.addSamples(samples);
    }
    if (encoder?.state === 'configured') {
      const audioData = new AudioData({
        ...STEREO_FORMAT,
        format: 'f32-planar',
        numberOfFrames: FRAME_SAMPLE_COUNT,
        timestamp: timestampUs,
        data: planes,
      });
      encoder.encode(audioData);
      audioData.close();
    }
  }

  function handleChunk(chunk) {
    const packet = new Uint8Array(chunk.byteLength);
    chunk.copyTo(packet);
    onFrame({codec: 'opus', data: encodeOpusAccessUnit(packet), timestampUs: chunk.timestamp});
  }

  function updateClock() {
    if (microphone || encoder) {
      stopClock ??= startFrameClock(FRAME_DURATION_MS, captureFrame);
    } else {
      stopClock?.();
      stopClock = null;
    }
  }

  return {
    getLevels: meter.getLevels,

    setMicrophoneEnabled(isEnabled) {
      if (isEnabled) {
        microphone ??= openMicrophone();
      } else {
        microphone?.close();
        microphone = null;
      }
      updateClock();
    },

    startEncoder({bitrateKbps}) {
      closeCodec(encoder);
      encoder = new AudioEncoder({output: handleChunk, error: onError});
      encoder.configure({
        ...STEREO_FORMAT,
        codec: 'opus',
        bitrate: bitrateKbps * 1000,
        opus: {frameDuration: FRAME_DURATION_MS * 1000},
      });
      updateClock();
    },

    stopEncoder() {
      closeCodec(encoder);
      encoder = null;
      updateClock();
    },
  };
}
