import {createSinkHandlers} from './accessUnits';
import {AUDIO_STAND_INS} from './deviceStandIns';
import {parseNumbers} from './hostProtocol';

/**
 * Returns an SrtReceiver whose decoders are replaced by `sink` (see `createSinkHandlers`).
 * A frame counts as decoded when the core delivers it.
 */
export function createReceiver(host, callbacks, sink) {
  let connection;
  let pendingDetachCount = 0;
  let hasVideo = false;
  let hasReportedFirstFrame = false;
  let stats = {decodedFrameCount: 0, droppedFrameCount: 0};

  /** False while the output of a replaced connection is still in the pipe. */
  const isOutputCurrent = () => pendingDetachCount === 0;

  function reportFirstFrame() {
    if (isOutputCurrent() && !hasReportedFirstFrame) {
      hasReportedFirstFrame = true;
      callbacks.onFirstFrame(hasVideo);
    }
  }

  const playbackSink = {
    onTracks({codec}) {
      hasVideo = codec !== undefined;
    },
    onVideo({codec, width = stats.width, height = stats.height}) {
      stats = {...stats, decodedFrameCount: stats.decodedFrameCount + 1, codec, width, height};
      reportFirstFrame();
    },
    onAudio() {
      if (!hasVideo) {
        reportFirstFrame();
      }
    },
    onUnsupportedCodec(codecName) {
      if (isOutputCurrent()) {
        callbacks.onUnsupportedCodec(codecName);
      }
    },
  };

  const handle = host.createHandle({
    ...createSinkHandlers(sink, playbackSink),
    status(fields) {
      stats = {...stats, ...parseNumbers(fields)};
    },
    detached() {
      pendingDetachCount--;
    },
  });
  handle.sendCommand('create', {type: 'receiver'});

  function setConnection(nextConnection) {
    if (nextConnection === connection) {
      return;
    }
    connection = nextConnection;
    hasReportedFirstFrame = false;
    pendingDetachCount++;
    handle.sendCommand('setConnection', {connectionId: connection?.id});
  }

  return {
    ...AUDIO_STAND_INS,
    setConnection,
    getStats: () => stats,
    stop: () => setConnection(undefined),
  };
}
