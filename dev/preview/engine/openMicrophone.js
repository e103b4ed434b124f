import {openUserMedia} from '../openUserMedia';

/** Opus in MPEG-TS always runs at 48 kHz. */
export const SAMPLE_RATE = 48000;

const TONE_FREQUENCY_HZ = 180;
const MAX_QUEUED_SAMPLE_COUNT = SAMPLE_RATE / 5;

/** Returns a mono source: the browser's microphone, or a tone with a speech-like envelope. */
export function openMicrophone() {
  let capturedSamples = null;
  let toneSampleCount = 0;

  function queueAudioData(audioData) {
    const samples = new Float32Array(audioData.numberOfFrames);
    const step = audioData.sampleRate / SAMPLE_RATE;
    audioData.copyTo(samples, {planeIndex: 0, format: 'f32-planar'});
    audioData.close();
    for (let position = 0; position < samples.length; position += step) {
      capturedSamples.push(samples[Math.floor(position)]);
    }
    capturedSamples = capturedSamples.slice(-MAX_QUEUED_SAMPLE_COUNT);
  }

  const close = openUserMedia({audio: true}, stream => {
    const processor = new MediaStreamTrackProcessor({track: stream.getAudioTracks()[0]});
    capturedSamples = [];
    processor.readable.pipeTo(new WritableStream({write: queueAudioData}));
  });

  return {
    readSamples(sampleCount) {
      const samples = new Float32Array(sampleCount);
      if (capturedSamples) {
        samples.set(capturedSamples.splice(0, sampleCount));
        return samples;
      }
      const startIndex = toneSampleCount;
      toneSampleCount += sampleCount;
      return samples.map((_, index) => getToneSample((startIndex + index) / SAMPLE_RATE));
    },
    close,
  };
}

function getToneSample(timeSec) {
  const envelope = 0.15 + 0.11 * Math.sin(timeSec * 9) * Math.sin(timeSec * 2.3);
  return envelope * Math.sin(2 * Math.PI * TONE_FREQUENCY_HZ * timeSec);
}
