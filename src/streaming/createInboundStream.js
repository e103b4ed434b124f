import {createFirstFrameTimeout} from './createFirstFrameTimeout';
import {createStateMachine} from './createStateMachine';
import {createTelemetry} from './createTelemetry';
import {buildReceiverRecord} from './telemetryRecords';

/** The engine names a codec with its kind: "MPEG-2 video", "Opus audio". */
const AUDIO_CODEC_SUFFIX = ' audio';

/** Receives and plays one SRT feed: the Player, or the return of a Duplex profile. */
export function createInboundStream({engine, network}) {
  const firstFrameTimeout = createFirstFrameTimeout(handleUnplayableFeed);
  const receiver = engine.createReceiver({
    onFirstFrame(hasVideo) {
      firstFrameTimeout.cancel();
      stateMachine.reportFirstFrame({hasVideo});
    },
    onUnsupportedCodec: handleUnsupportedCodec,
    onCodecFailure: message => stateMachine.fail('DECODER_FAILED', message),
  });
  const telemetry = createTelemetry({media: receiver, buildRecord: buildReceiverRecord});
  const stateMachine = createStateMachine({
    engine,
    network,
    direction: {
      isSender: false,
      idleFields: {hasVideo: false, unsupportedAudioCodec: null},
      getActivityCount: stats => stats.receivedPacketCount,
      setConnection(connection) {
        firstFrameTimeout.setConnection(connection);
        receiver.setConnection(connection);
        telemetry.setConnection(connection);
      },
      onEnd() {
        receiver.stop();
        telemetry.stop();
      },
    },
  });

  /** The picture is worth showing without sound: ffmpeg's default MPEG-TS audio is not AAC. */
  function handleUnsupportedCodec(codecName) {
    if (!codecName.endsWith(AUDIO_CODEC_SUFFIX)) {
      stateMachine.fail('UNSUPPORTED_CODEC', codecName);
    } else if (stateMachine.isRunning()) {
      stateMachine.runStore.update({unsupportedAudioCodec: codecName});
    }
  }

  function handleUnplayableFeed() {
    const {unsupportedAudioCodec} = stateMachine.runStore.getSnapshot();
    stateMachine.fail(
      unsupportedAudioCodec ? 'UNSUPPORTED_CODEC' : 'UNPLAYABLE_FEED',
      unsupportedAudioCodec,
    );
  }

  return {
    runStore: stateMachine.runStore,
    telemetryStore: telemetry.store,
    receiver,
    stop: stateMachine.stop,

    start({endpoint}) {
      stateMachine.start({endpoint});
      stateMachine.connect();
    },
  };
}
