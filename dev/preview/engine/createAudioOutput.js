import {readAdtsFormat, splitAdtsFrames, splitOpusPackets} from '../../mpegts/framing';
import {closeCodec} from './closeCodec';
import {createLevelMeter} from './createLevelMeter';
import {SAMPLE_RATE} from './openMicrophone';

const PLAYOUT_DELAY_SEC = 0.08;
const MAX_PLAYOUT_DELAY_SEC = 0.5;

const FORMATS_BY_CODEC = {
  aac: {
    splitPackets: splitAdtsFrames,
    getConfig: packet => ({codec: 'mp4a.40.2', ...readAdtsFormat(packet)}),
  },
  opus: {
    splitPackets: splitOpusPackets,
    getConfig: () => ({codec: 'opus', sampleRate: SAMPLE_RATE, numberOfChannels: 2}),
  },
};

/** Decodes, meters and plays AAC or Opus frames. */
export function createAudioOutput({isMuted, onDecoded, onError}) {
  const meter = createLevelMeter();
  let decoder = null;
  let audioContext = null;
  let playoutTimeSec = 0;

  function handleAudioData(audioData) {
    const {numberOfChannels, numberOfFrames, sampleRate} = audioData;
    const buffer = new AudioBuffer({numberOfChannels, length: numberOfFrames, sampleRate});
    const channels = Array.from({length: numberOfChannels}, (_, index) =>
      buffer.getChannelData(index),
    );
    channels.forEach((samples, planeIndex) =>
      audioData.copyTo(samples, {planeIndex, format: 'f32-planar'}),
    );
    audioData.close();
    meter.addSamples(...channels);
    // Browsers allow sound only after a user gesture.
    if (!isMuted() && navigator.userActivation.hasBeenActive) {
      playBuffer(buffer);
    }
    onDecoded();
  }

  function playBuffer(buffer) {
    audioContext ??= new AudioContext({sampleRate: buffer.sampleRate, latencyHint: 'playback'});
    if (playoutTimeSec <= audioContext.currentTime) {
      playoutTimeSec = audioContext.currentTime + PLAYOUT_DELAY_SEC;
    }
    if (playoutTimeSec - audioContext.currentTime < MAX_PLAYOUT_DELAY_SEC) {
      const source = new AudioBufferSourceNode(audioContext, {buffer});
      source.connect(audioContext.destination);
      source.start(playoutTimeSec);
      playoutTimeSec += buffer.duration;
    }
  }

  return {
    getLevels: meter.getLevels,

    decodeFrame({codec, data, timestampUs}) {
      const {splitPackets, getConfig} = FORMATS_BY_CODEC[codec];
      for (const packet of splitPackets(data)) {
        if (decoder?.state !== 'configured') {
          decoder = new AudioDecoder({
            output: handleAudioData,
            error: error => onError(error, codec),
          });
          decoder.configure(getConfig(packet));
        }
        decoder.decode(new EncodedAudioChunk({type: 'key', timestamp: timestampUs, data: packet}));
      }
    },

    stop() {
      closeCodec(decoder);
      audioContext?.close();
      audioContext = null;
      playoutTimeSec = 0;
    },
  };
}
