import {CodedError} from '../utils/CodedError';
import {createTaskQueue} from '../utils/createTaskQueue';
import {createBitrateControl} from './bitrate/createBitrateControl';
import {createStateMachine} from './createStateMachine';
import {createTelemetry} from './createTelemetry';
import {needsEncoderRestart, toAudioSettings, toVideoSettings} from './encoderSettings';
import {buildSenderRecord} from './telemetryRecords';

/** Sends the output of `sender` to one SRT endpoint. */
export function createOutboundStream({engine, network, sender}) {
  let currentRun = null;

  // Encoder operations run one at a time, so a slow one cannot overtake a later Stop or start.
  const enqueue = createTaskQueue();
  const bitrateControl = createBitrateControl(sender);
  const telemetry = createTelemetry({
    media: sender,
    buildRecord: interval => ({
      ...buildSenderRecord(interval),
      targetBitrateKbps: bitrateControl.getTargetKbps(),
    }),
    getMaxBitrateKbps: () => currentRun.video.bitrateKbps,
  });
  const stateMachine = createStateMachine({
    engine,
    network,
    direction: {
      isSender: true,
      getActivityCount: stats => stats.receivedAckCount,
      setConnection(connection) {
        sender.setConnection(connection);
        bitrateControl.setConnection(connection);
        telemetry.setConnection(connection);
      },
      onStart({video, audio, orientation, endpoint}) {
        currentRun = {video, audio, orientation, latencyMs: endpoint.latencyMs};
        enqueueForRun(startEncoders);
      },
      onEnd() {
        currentRun = null;
        enqueue(() => sender.stop());
        telemetry.stop();
      },
    },
  });

  /** Calls `operation(run)` in turn, unless the run has ended by then. */
  function enqueueForRun(operation) {
    const run = currentRun;
    return enqueue(() => (run && run === currentRun ? operation(run) : undefined));
  }

  function failRun(run, error) {
    if (run === currentRun) {
      stateMachine.fail('ENCODER_FAILED', error.message);
    }
  }

  // The encoders start before the call, because some peers accept only one.
  async function startEncoders(run) {
    try {
      await sender.start(toVideoSettings(run.video, run.orientation), toAudioSettings(run.audio));
    } catch (error) {
      failRun(run, error);
    }
    if (run === currentRun) {
      bitrateControl.reset(run);
      stateMachine.connect();
    }
  }

  /** Restores the settings of `run` and rejects when the encoder refuses `video`. */
  async function restartEncoder(run, video) {
    try {
      await sender.setVideoSettings(toVideoSettings(video, run.orientation));
    } catch (cause) {
      await sender
        .setVideoSettings(toVideoSettings(run.video, run.orientation))
        .catch(error => failRun(run, error));
      throw new CodedError('ENCODER_FAILED', cause.message);
    }
  }

  async function applyVideo(run, video) {
    // Receivers such as MediaMTX stop decoding when the codec changes within a connection.
    if (video.codec !== run.video.codec) {
      stateMachine.disconnect();
    }
    try {
      if (needsEncoderRestart(run.video, video)) {
        await restartEncoder(run, video);
      }
      run.video = video;
    } finally {
      if (run === currentRun) {
        bitrateControl.setVideo(run.video);
        stateMachine.connect();
      }
    }
  }

  // libsrt fixes the latency at the handshake.
  function applyLatency(run, latencyMs) {
    if (latencyMs !== run.latencyMs) {
      run.latencyMs = latencyMs;
      stateMachine.disconnect();
      stateMachine.connect({latencyMs});
    }
  }

  return {
    runStore: stateMachine.runStore,
    telemetryStore: telemetry.store,
    start: stateMachine.start,
    stop: stateMachine.stop,
    fail: stateMachine.fail,
    setVideo: video => enqueueForRun(run => applyVideo(run, video)),
    setLatencyMs: latencyMs => enqueueForRun(run => applyLatency(run, latencyMs)),
  };
}
