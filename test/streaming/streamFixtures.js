import {DEFAULT_AUDIO} from '../../src/profiles/profileOptions';
import {createInboundStream} from '../../src/streaming/createInboundStream';
import {createOutboundStream} from '../../src/streaming/createOutboundStream';
import {createStore} from '../../src/utils/createStore';
import {buildEndpoint, buildVideoConfig} from '../fakes/builders';
import {createFakeEngine} from '../fakes/createFakeEngine';

export const ONLINE = {isOnline: true, networkId: 'wifi'};
export const OFFLINE = {isOnline: false, networkId: null};
export const LISTENER = {callMode: 'listener', host: '0.0.0.0'};

/** Covers a handshake and a first frame. */
export const CONNECT_MS = 200;

export const advanceTime = durationMs => jest.advanceTimersByTimeAsync(durationMs);

export function enableFakeTimers() {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());
}

/** Delays each later call of the async `object[methodName]` by `delayMs`. */
export function delayMethod(object, methodName, delayMs) {
  const method = object[methodName];
  object[methodName] = async (...args) => {
    await new Promise(resolve => setTimeout(resolve, delayMs));
    return method(...args);
  };
}

function buildFixture({engine, network, stream}) {
  const states = [];
  stream.runStore.subscribe(({state}, previous) => state !== previous.state && states.push(state));

  function start({endpoint, video, orientation = 'landscape'} = {}) {
    stream.start({
      endpoint: buildEndpoint(endpoint),
      video: buildVideoConfig(video),
      audio: DEFAULT_AUDIO,
      orientation,
    });
  }

  return {
    engine,
    peer: engine.peer,
    network,
    stream,
    states,
    start,
    getRun: stream.runStore.getSnapshot,
    getTelemetry: () => stream.telemetryStore.getSnapshot().latest,
    getOpenConnections: () => engine.connections.filter(connection => !connection.isClosed),

    async startAndConnect(overrides) {
      start(overrides);
      await advanceTime(CONNECT_MS);
    },
  };
}

export function createOutboundFixture() {
  const engine = createFakeEngine();
  const network = createStore(ONLINE);
  const sender = engine.createSender({});
  const stream = createOutboundStream({engine, network, sender});
  return {...buildFixture({engine, network, stream}), sender, media: sender};
}

export function createInboundFixture() {
  const engine = createFakeEngine();
  const network = createStore(ONLINE);
  const stream = createInboundStream({engine, network});
  return {...buildFixture({engine, network, stream}), media: stream.receiver};
}

export const FIXTURES_BY_DIRECTION = [
  ['sender', createOutboundFixture],
  ['receiver', createInboundFixture],
];
