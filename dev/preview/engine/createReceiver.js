import {createDemuxer} from '../../mpegts/createDemuxer';
import {VIDEO_CODECS} from '../../mpegts/format';
import {isIdrAccessUnit} from '../../mpegts/framing';
import {throttleRepaint} from '../throttleRepaint';
import {closeCodec} from './closeCodec';
import {createAudioOutput} from './createAudioOutput';

/** High profile, level 4.2, which covers every stream that the app sends. */
const H264_DECODER_CONFIG = {codec: 'avc1.64002a', optimizeForLatency: true};
const MAX_DECODE_QUEUE_SIZE = 60;
const UNSUPPORTED_CODEC_NAMES = {hevc: 'HEVC', mpeg2: 'MPEG-2 video'};

/** Returns an `SrtReceiver`, with the `canvas` that `PlayerView` shows. */
export function createReceiver({onFirstFrame, onUnsupportedCodec}) {
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d', {alpha: false});
  const stats = {decodedFrameCount: 0, droppedFrameCount: 0};
  let connection = null;
  let demuxer = null;
  let videoDecoder = null;
  let hasReportedFirstFrame = false;
  let isMuted = false;

  const audioOutput = createAudioOutput({
    isMuted: () => isMuted,
    onError: handleDecoderError,
    onDecoded() {
      if (!demuxer.getCodecs().some(codec => VIDEO_CODECS.includes(codec))) {
        reportFirstFrame(false);
      }
    },
  });

  function reportFirstFrame(hasVideo) {
    if (!hasReportedFirstFrame) {
      hasReportedFirstFrame = true;
      onFirstFrame(hasVideo);
    }
  }

  /** Other errors come from packet loss, and the next keyframe starts a new decoder. */
  function handleDecoderError(error, codec) {
    if (error.name === 'NotSupportedError') {
      onUnsupportedCodec(codec.toUpperCase());
    }
  }

  const paintFrame = throttleRepaint(({frame, width, height}) => {
    if (canvas.width !== width || canvas.height !== height) {
      Object.assign(canvas, {width, height});
    }
    context.drawImage(frame, 0, 0);
  });

  function handleVideoFrame(frame) {
    const {displayWidth: width, displayHeight: height} = frame;
    paintFrame({frame, width, height});
    frame.close();
    Object.assign(stats, {
      decodedFrameCount: stats.decodedFrameCount + 1,
      codec: 'h264',
      width,
      height,
    });
    reportFirstFrame(true);
  }

  function decodeVideo({codec, data, timestampUs}) {
    const type = isIdrAccessUnit(data) ? 'key' : 'delta';
    // A decoder that has fallen behind restarts at the next keyframe, so delay never accumulates.
    if (videoDecoder?.decodeQueueSize > MAX_DECODE_QUEUE_SIZE) {
      closeCodec(videoDecoder);
    }
    if (type === 'key' && videoDecoder?.state !== 'configured') {
      videoDecoder = new VideoDecoder({
        output: handleVideoFrame,
        error: error => handleDecoderError(error, codec),
      });
      videoDecoder.configure(H264_DECODER_CONFIG);
    }
    if (videoDecoder?.state === 'configured') {
      videoDecoder.decode(new EncodedVideoChunk({type, timestamp: timestampUs, data}));
    } else if (hasReportedFirstFrame) {
      stats.droppedFrameCount += 1;
    }
  }

  function handleFrame(frame) {
    if (frame.codec === 'h264') {
      decodeVideo(frame);
    } else if (frame.codec in UNSUPPORTED_CODEC_NAMES) {
      onUnsupportedCodec(UNSUPPORTED_CODEC_NAMES[frame.codec]);
    } else {
      audioOutput.decodeFrame(frame);
    }
  }

  function setConnection(nextConnection) {
    connection?.setDataHandler(null);
    closeCodec(videoDecoder);
    audioOutput.stop();
    hasReportedFirstFrame = false;
    demuxer = createDemuxer(handleFrame);
    connection = nextConnection;
    connection?.setDataHandler(demuxer.pushBytes);
  }

  return {
    canvas,
    setConnection,
    setMuted(value) {
      isMuted = value;
    },
    getStats: () => ({...stats}),
    getAudioLevels: audioOutput.getLevels,
    stop: () => setConnection(undefined),
  };
}
