import {createStateMachine} from './createStateMachine';
import {createTelemetry} from './createTelemetry';
import {buildReceiverRecord} from './telemetryRecords';

/** The engine names a codec with its kind: "MPEG-2 video", "Opus audio". */
const AUDIO_CODEC_SUFFIX = ' audio';

/** Longer than the keyframe interval of any usual feed. */
const VIDEO_TIMEOUT_MS = 12000;

/** Receives and plays one SRT feed: the Player, or the return of a Duplex profile. */
export function createInboundStream({engine, network}) {
  let videoTimer = null;

  const receiver = engine.createReceiver({
    onFirstFrame: hasVideo => stateMachine.reportFirstFrame({hasVideo}),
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
        receiver.setConnection(connection);
        telemetry.setConnection(connection);
      },
      onEnd() {
        clearTimeout(videoTimer);
        receiver.stop();
        telemetry.stop();
      },
    },
  });

  /** The picture is worth showing without sound: ffmpeg's default MPEG-TS audio is not AAC. */
  function handleUnsupportedCodec(codecName) {
    const {runStore} = stateMachine;
    const failRun = () => stateMachine.fail('UNSUPPORTED_CODEC', codecName);
    if (!codecName.endsWith(AUDIO_CODEC_SUFFIX)) {
      failRun();
    } else if (stateMachine.isRunning()) {
      clearTimeout(videoTimer);
      videoTimer = setTimeout(() => {
        if (!runStore.getSnapshot().hasVideo) {
          failRun();
        }
      }, VIDEO_TIMEOUT_MS);
      runStore.update({unsupportedAudioCodec: codecName});
    }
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
