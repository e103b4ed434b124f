import {DEFAULT_AUDIO, DEFAULT_VIDEO} from '../../src/profiles/profileOptions';
import {createInboundStream} from '../../src/streaming/createInboundStream';
import {createOutboundStream} from '../../src/streaming/createOutboundStream';
import {createStore} from '../../src/utils/createStore';
import {createFileSource} from './createFileSource';

const network = createStore({isOnline: true, networkId: 'host', ipAddress: null});

/** Returns `ended`, which resolves when `end()` is called or the process is asked to stop. */
function createRunEnd() {
  let end;
  const ended = new Promise(resolve => {
    end = resolve;
  });
  process.once('SIGINT', end).once('SIGTERM', end);
  return {end, ended};
}

/** Prints one JSON line per state change. Error sets the exit code and calls `onError()`. */
function reportStates(runStore, onError) {
  runStore.subscribe(({state, lastError, errorDetail}, previous) => {
    if (state === previous.state) {
      return;
    }
    if (state === 'error') {
      console.log(JSON.stringify({state, lastError, errorDetail: errorDetail ?? undefined}));
      process.exitCode = 1;
      onError();
    } else {
      console.log(JSON.stringify({state}));
    }
  });
}

/** A failed stream has released everything, and its last line of output stays the error. */
function stopUnlessFailed(stream) {
  if (stream.runStore.getSnapshot().state !== 'error') {
    stream.stop();
  }
}

/** Sends the file once, starting at the first handshake. */
export async function sendFile(coreEngine, {endpoint, inputPath}) {
  const clip = await coreEngine.loadClip(inputPath);
  const {end, ended} = createRunEnd();
  const engine = coreEngine.withMedia({
    createSource: output => createFileSource(output, {clips: [clip], onEnd: end}),
  });
  const sender = engine.createSender();
  const stream = createOutboundStream({engine, network, sender});
  reportStates(stream.runStore, end);

  // A file cannot change its bitrate.
  const video = {
    ...DEFAULT_VIDEO,
    codec: clip.codec ?? DEFAULT_VIDEO.codec,
    isAdaptiveBitrateEnabled: false,
  };
  stream.start({endpoint, video, audio: DEFAULT_AUDIO, orientation: 'landscape'});
  await ended;
  const delivery = sender.waitForDelivery();
  stopUnlessFailed(stream);
  await delivery;
}

/** Records for `durationSec`, counted from the first time that the stream is Live. */
export async function receiveFile(coreEngine, {endpoint, outputPath, durationSec}) {
  const {end, ended} = createRunEnd();
  const sink = coreEngine.createFileSink(outputPath);
  const stream = createInboundStream({engine: coreEngine.withMedia({sink}), network});
  reportStates(stream.runStore, end);
  let durationTimer;
  stream.runStore.subscribe(({state}) => {
    if (state === 'live') {
      durationTimer ??= setTimeout(end, durationSec * 1000);
    }
  });

  stream.start({endpoint});
  await ended;
  clearTimeout(durationTimer);
  stopUnlessFailed(stream);
  await sink.close();
}
