import {SILENT_LEVELS, SPEECH_LEVELS} from './audioLevels';

const KEYFRAME_SHARE_OF_SECOND = 0.17;

/** A keyframe is a burst, and the rest of its second is smaller, so each second has the set rate. */
function getRateRatio(sinceKeyframeMs, durationMs) {
  if (sinceKeyframeMs === 0) {
    return (KEYFRAME_SHARE_OF_SECOND * 1000) / durationMs;
  }
  return sinceKeyframeMs < 1000 ? ((1 - KEYFRAME_SHARE_OF_SECOND) * 1000) / (1000 - durationMs) : 1;
}

/** Each setter stores its value in a field. Tests raise engine events through `callbacks`. */
export function createFakeSender(callbacks) {
  let encodedFrameCount = 0;
  let skippedFrameCount = 0;
  let sinceKeyframeMs = 0;

  const createSetter = field => value => {
    sender[field] = value;
  };

  function getEncodedFrameRatio(sendBufferMs) {
    const {maxSendBufferMs, maxFrameGapMs, video} = sender;
    if (maxSendBufferMs === 0 || sendBufferMs <= maxSendBufferMs) {
      return 1;
    }
    return maxFrameGapMs === 0 ? 0 : 1000 / maxFrameGapMs / video.fps;
  }

  const sender = {
    isSender: true,
    callbacks,
    connection: undefined,
    isStarted: false,
    video: null,
    audio: null,
    videoBitrateKbps: 0,
    maxSendBufferMs: 0,
    maxFrameGapMs: 0,
    keyframeRequestCount: 0,
    isMicrophoneEnabled: false,
    isMuted: false,
    isBlackVideo: false,
    isEchoCancellationEnabled: false,
    /** A test replaces this to make the encoder refuse some VideoSettings. */
    supportsVideo: () => true,

    createCameraOutput: (width, height) => ({width, height}),
    setMicrophoneEnabled: createSetter('isMicrophoneEnabled'),
    setVideoBitrateKbps: createSetter('videoBitrateKbps'),
    setMuted: createSetter('isMuted'),
    setBlackVideo: createSetter('isBlackVideo'),
    setEchoCancellation: createSetter('isEchoCancellationEnabled'),

    async start(video, audio) {
      await sender.setVideoSettings(video);
      Object.assign(sender, {audio, isStarted: true});
      encodedFrameCount = 0;
      skippedFrameCount = 0;
    },

    async setVideoSettings(video) {
      if (!sender.supportsVideo(video)) {
        throw new Error(`encoder refused ${video.codec} ${video.width}x${video.height}`);
      }
      Object.assign(sender, {video, videoBitrateKbps: video.bitrateKbps});
    },

    setConnection(connection) {
      if (sender.connection) {
        sender.connection.media = null;
      }
      sender.connection = connection;
      sinceKeyframeMs = 0;
      if (connection) {
        connection.media = sender;
      }
    },

    setFrameSkipping(maxSendBufferMs, maxFrameGapMs) {
      Object.assign(sender, {maxSendBufferMs, maxFrameGapMs});
    },

    requestKeyframe() {
      sender.keyframeRequestCount += 1;
    },

    getStats: () => ({
      encodedFrameCount: Math.round(encodedFrameCount),
      skippedFrameCount: Math.round(skippedFrameCount),
    }),

    getAudioLevels: () =>
      sender.isMicrophoneEnabled && !sender.isMuted ? SPEECH_LEVELS : SILENT_LEVELS,

    stop() {
      sender.isStarted = false;
      sender.setConnection(undefined);
    },

    /** Counts the frames of `durationMs`, and returns the output bitrate in kbps. */
    encode(durationMs, sendBufferMs) {
      const frameCount = (sender.video.fps * durationMs) / 1000;
      const encodedRatio = getEncodedFrameRatio(sendBufferMs);
      encodedFrameCount += frameCount * encodedRatio;
      skippedFrameCount += frameCount * (1 - encodedRatio);
      const rateRatio = getRateRatio(sinceKeyframeMs, durationMs);
      sinceKeyframeMs = (sinceKeyframeMs + durationMs) % (sender.video.keyframeSec * 1000);
      return sender.videoBitrateKbps * rateRatio * encodedRatio + sender.audio.bitrateKbps;
    },
  };
  return sender;
}
