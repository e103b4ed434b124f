import {CODECS} from '../../../src/profiles/profileOptions';
import {SILENT_LEVELS, SPEECH_LEVELS} from './audioLevels';

const DECODE_INTERVAL_MS = 100;

/** Plays the peer's `feed`. Tests raise other engine events through `callbacks`. */
export function createFakeReceiver(callbacks) {
  const stats = {decodedFrameCount: 0, droppedFrameCount: 0};
  let decodeTimer = null;
  let decodedPacketCount = 0;
  let isPlaying = false;

  function decodeFeed() {
    const receivedPacketCount = receiver.connection.getStats()?.receivedPacketCount ?? 0;
    const {codec, width, height, fps, isUnplayable} = receiver.connection.getPeerSettings().feed;
    isPlaying = receivedPacketCount > decodedPacketCount && !isUnplayable;
    if (!isPlaying) {
      return;
    }
    if (codec && !CODECS.includes(codec)) {
      callbacks.onUnsupportedCodec(codec);
      return;
    }
    if (codec) {
      Object.assign(stats, {codec, width, height});
      stats.decodedFrameCount += (fps * DECODE_INTERVAL_MS) / 1000;
    }
    const isFirstFrame = decodedPacketCount === 0;
    decodedPacketCount = receivedPacketCount;
    if (isFirstFrame) {
      callbacks.onFirstFrame(Boolean(codec));
    }
  }

  const receiver = {
    isSender: false,
    callbacks,
    connection: undefined,
    isMuted: false,

    setConnection(connection) {
      clearInterval(decodeTimer);
      receiver.connection = connection;
      decodedPacketCount = 0;
      isPlaying = false;
      if (connection) {
        connection.media = receiver;
        decodeTimer = setInterval(decodeFeed, DECODE_INTERVAL_MS);
      }
    },

    setMuted(isMuted) {
      receiver.isMuted = isMuted;
    },

    getStats: () => ({...stats, decodedFrameCount: Math.round(stats.decodedFrameCount)}),
    getAudioLevels: () => (isPlaying ? SPEECH_LEVELS : SILENT_LEVELS),
    stop: () => receiver.setConnection(undefined),
  };
  return receiver;
}
