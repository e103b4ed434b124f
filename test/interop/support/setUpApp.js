import {createFileSource} from '../../../dev/engine/createFileSource';
import {startCoreEngine} from '../../../dev/engine/startCoreEngine';
import {DEFAULT_AUDIO} from '../../../src/profiles/profileOptions';
import {createInboundStream} from '../../../src/streaming/createInboundStream';
import {createOutboundStream} from '../../../src/streaming/createOutboundStream';
import {createStore} from '../../../src/utils/createStore';
import {closeAfterTest} from '../../dev/support/closeAfterTest';
import {buildVideoConfig} from '../../fakes/builders';
import {createTemporaryPath} from './processes';
import {RECORDING_DURATION_SEC} from './recordings';
import {waitUntil} from '../../waitUntil';

const network = createStore({isOnline: true, networkId: 'loopback', ipAddress: null});

/** Adaptive bitrate would skip frames whenever a loaded machine delays an ACK. */
const toVideoConfig = clip => buildVideoConfig({...clip.video, isAdaptiveBitrateEnabled: false});

const getDurationSec = units => (units.length ? (units.at(-1).ptsUs - units[0].ptsUs) / 1e6 : 0);

/** Stops `stream` when the test ends. `states` lists the states that it has entered. */
function observeStream(stream) {
  const states = [];
  stream.runStore.subscribe(({state}, previous) => {
    if (state !== previous.state) {
      states.push(state);
    }
  });
  closeAfterTest({close: stream.stop});
  const getRun = stream.runStore.getSnapshot;

  return {
    states,
    getRun,
    getTelemetry: stream.telemetryStore.getSnapshot,
    stop: stream.stop,

    async waitForState(state) {
      await waitUntil(() => [state, 'error'].includes(getRun().state));
      if (getRun().state !== state) {
        throw new Error(`Expected state ${state}, but the run failed with ${getRun().lastError}`);
      }
    },
  };
}

/** Runs the app's stream controller on one process of `core`, for the enclosing `describe`. */
export function setUpApp(core) {
  const contentsByClip = new Map();
  let engine;

  beforeAll(async () => {
    engine = await startCoreEngine({core});
  });
  afterAll(() => engine.shutdown());

  async function loadContent(clip) {
    if (!contentsByClip.has(clip)) {
      contentsByClip.set(clip, await engine.loadClip(clip.filePath));
    }
    return contentsByClip.get(clip);
  }

  return {
    /** Goes live with `clip` in place of the encoders. */
    async startSending(endpoint, clip) {
      const clips = [await loadContent(clip)];
      const createSource = output => createFileSource(output, {clips, isLooping: true});
      const sender = engine.withMedia({createSource}).createSender();
      const stream = createOutboundStream({engine, network, sender});
      const observer = observeStream(stream);
      const audio = {...DEFAULT_AUDIO, sampleRate: clip.sampleRate};
      const start = () =>
        stream.start({endpoint, video: toVideoConfig(clip), audio, orientation: 'landscape'});
      start();

      return {
        ...observer,
        start,

        /** Applies the video settings of `nextClip`, as a local control or a command does. */
        async changeVideo(nextClip) {
          clips.push(await loadContent(nextClip));
          await stream.setVideo(toVideoConfig(nextClip));
        },
      };
    },

    /** Plays `endpoint`. `videoUnits` and `audioUnits` collect the input of the decoders. */
    startReceiving(endpoint) {
      const videoUnits = [];
      const audioUnits = [];
      const filePath = createTemporaryPath('app.ts');
      const fileSink = engine.createFileSink(filePath);
      let closing;
      const recording = closeAfterTest({close: () => (closing ??= fileSink.close())});
      const sink = {
        ...fileSink,
        onVideo(unit) {
          videoUnits.push(unit);
          fileSink.onVideo(unit);
        },
        onAudio(unit) {
          audioUnits.push(unit);
          fileSink.onAudio(unit);
        },
      };
      const stream = createInboundStream({engine: engine.withMedia({sink}), network});
      const observer = observeStream(stream);
      stream.start({endpoint});

      return {
        ...observer,
        videoUnits,
        audioUnits,

        /** Stops after `RECORDING_DURATION_SEC` of video. Resolves to the recording's path. */
        async finishRecording() {
          await observer.waitForState('live');
          await waitUntil(() => getDurationSec(videoUnits) >= RECORDING_DURATION_SEC);
          stream.stop();
          await recording.close();
          return filePath;
        },
      };
    },

    /** Returns the index of each of `frames` in the GOP of a sent `clip`, or -1 if it has none. */
    getGopIndexes(frames, clip) {
      const {fps, keyframeSec} = clip.video;
      const gop = contentsByClip.get(clip).videoUnits.slice(0, fps * keyframeSec);
      return frames.map(frame => gop.findIndex(unit => unit.data.equals(frame.data)));
    },
  };
}
