import {createMuxer} from '../../mpegts/createMuxer';
import {createAudioInput} from './createAudioInput';
import {startVideoEncoder} from './startVideoEncoder';

/** Returns an `SrtSender`. Its camera output takes the function that draws the picture. */
export function createSender(hardware, {onCodecFailure, onAudioInterruption}) {
  const muxer = createMuxer(['h264', 'opus']);
  let connection = null;
  let videoEncoder = null;
  let drawCameraFrame = null;
  let stats = {encodedFrameCount: 0, skippedFrameCount: 0};
  let frameSkipping = {maxSendBufferMs: 0, maxFrameGapMs: 0};
  let lastFrameAtMs = 0;
  let isAwaitingKeyframe = true;
  let isMuted = false;
  let isBlackVideo = false;
  let isInterrupted = false;
  let unsubscribeFromCalls = null;

  const onError = error => onCodecFailure(error.message);
  const audioInput = createAudioInput({
    isSilenced: () => isMuted || isInterrupted,
    onFrame: sendFrame,
    onError,
  });

  function sendFrame(frame) {
    isAwaitingKeyframe &&= !frame.isKeyframe;
    if (connection && !isAwaitingKeyframe) {
      connection.sendBytes(muxer.muxFrame(frame));
    }
  }

  function drawFrame(context) {
    if (isBlackVideo) {
      context.reset();
    } else {
      drawCameraFrame?.(context);
    }
  }

  function shouldSkipFrame() {
    const {maxSendBufferMs, maxFrameGapMs} = frameSkipping;
    const isCongested =
      maxSendBufferMs > 0 && connection?.getStats()?.sendBufferMs > maxSendBufferMs;
    const isOverdue = maxFrameGapMs > 0 && performance.now() - lastFrameAtMs >= maxFrameGapMs;
    return isCongested && !isOverdue;
  }

  function restartVideoEncoder(video) {
    videoEncoder?.stop();
    videoEncoder = startVideoEncoder({
      video,
      drawFrame,
      shouldSkipFrame,
      onError,
      onFrame(frame) {
        stats.encodedFrameCount += 1;
        lastFrameAtMs = performance.now();
        sendFrame(frame);
      },
      onSkip() {
        stats.skippedFrameCount += 1;
      },
    });
  }

  function reportPhoneCall({isInPhoneCall}) {
    if (isInPhoneCall !== isInterrupted) {
      isInterrupted = isInPhoneCall;
      onAudioInterruption(isInterrupted);
    }
  }

  return {
    createCameraOutput: () => ({
      setFrameSource(draw) {
        drawCameraFrame = draw;
      },
    }),
    setMicrophoneEnabled(isEnabled) {
      audioInput.setMicrophoneEnabled(isEnabled);
      unsubscribeFromCalls?.();
      if (isEnabled) {
        unsubscribeFromCalls = hardware.subscribe(reportPhoneCall);
        queueMicrotask(() => reportPhoneCall(hardware.getSnapshot()));
      }
    },
    async start(video, audio) {
      stats = {encodedFrameCount: 0, skippedFrameCount: 0};
      restartVideoEncoder(video);
      audioInput.startEncoder(audio);
    },
    async setVideoSettings(video) {
      if (videoEncoder) {
        restartVideoEncoder(video);
      }
    },
    setConnection(nextConnection) {
      connection = nextConnection;
      isAwaitingKeyframe = true;
      videoEncoder?.requestKeyframe();
    },
    setVideoBitrateKbps: bitrateKbps => videoEncoder?.setBitrateKbps(bitrateKbps),
    setFrameSkipping(maxSendBufferMs, maxFrameGapMs) {
      frameSkipping = {maxSendBufferMs, maxFrameGapMs};
    },
    requestKeyframe: () => videoEncoder?.requestKeyframe(),
    setMuted(value) {
      isMuted = value;
    },
    setBlackVideo(isEnabled) {
      isBlackVideo = isEnabled;
    },
    // The browser's microphone always cancels echo.
    setEchoCancellation() {},
    getStats: () => ({...stats}),
    getAudioLevels: audioInput.getLevels,
    stop() {
      videoEncoder?.stop();
      videoEncoder = null;
      audioInput.stopEncoder();
      connection = null;
    },
  };
}
