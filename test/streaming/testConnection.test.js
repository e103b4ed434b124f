import {testConnection} from '../../src/streaming/testConnection';
import {createStore} from '../../src/utils/createStore';
import {buildEndpoint} from '../fakes/builders';
import {createFakeEngine} from '../fakes/createFakeEngine';
import {advanceTime, enableFakeTimers, LISTENER, OFFLINE, ONLINE} from './streamFixtures';

enableFakeTimers();

async function runConnectionTest({peer, endpoint, network = ONLINE} = {}) {
  const engine = createFakeEngine();
  engine.peer.update(peer);
  const result = testConnection({
    engine,
    network: createStore(network),
    endpoint: buildEndpoint(endpoint),
  });
  await advanceTime(3000);
  return {engine, result: await result};
}

test('reports the negotiated latency', async () => {
  const {result} = await runConnectionTest({peer: {latencyMs: 2000}});

  expect(result).toEqual({errorCode: null, latencyMs: 2000});
});

test('closes the connection without sending media', async () => {
  const {engine} = await runConnectionTest();

  expect(engine.connections).toMatchObject([{isClosed: true, media: null}]);
});

test('binds and releases the port of a listener', async () => {
  const {engine, result} = await runConnectionTest({endpoint: LISTENER});

  expect(result).toEqual({errorCode: null, latencyMs: null});
  expect(engine.listeners).toMatchObject([{isBound: false}]);
});

test.each([
  ['NO_ANSWER', {peer: {mode: 'drop'}}],
  ['PASSPHRASE_MISMATCH', {peer: {mode: 'wrongPassphrase'}}],
  ['PORT_IN_USE', {peer: {isPortInUse: true}, endpoint: LISTENER}],
  ['PASSPHRASE_MISSING', {endpoint: {hasPassphrase: true}}],
  ['NO_NETWORK', {network: OFFLINE}],
])('reports %s', async (errorCode, conditions) => {
  const {result} = await runConnectionTest(conditions);

  expect(result).toEqual({errorCode, latencyMs: null});
});
