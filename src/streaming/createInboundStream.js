import {createStateMachine} from './createStateMachine';
import {createTelemetry} from './createTelemetry';
import {buildReceiverRecord} from './telemetryRecords';

/** Receives and plays one SRT feed: the Player, or the return of a Duplex profile. */
export function createInboundStream({engine, network}) {
  const receiver = engine.createReceiver({
    onFirstFrame: hasVideo => stateMachine.reportFirstFrame({hasVideo}),
    onUnsupportedCodec: codecName => stateMachine.fail('UNSUPPORTED_CODEC', codecName),
    onCodecFailure: message => stateMachine.fail('DECODER_FAILED', message),
  });
  const telemetry = createTelemetry({media: receiver, buildRecord: buildReceiverRecord});
  const stateMachine = createStateMachine({
    engine,
    network,
    direction: {
      isSender: false,
      idleFields: {hasVideo: false},
      getActivityCount: stats => stats.receivedPacketCount,
      setConnection(connection) {
        receiver.setConnection(connection);
        telemetry.setConnection(connection);
      },
      onEnd() {
        receiver.stop();
        telemetry.stop();
      },
    },
  });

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
