import {once} from 'node:events';
import {createServer} from 'node:http';

import getPort from 'get-port';
import {WebSocket} from 'ws';

import {callListener} from '../../dev/fakeSrt/protocol/callListener';
import {REJECT_REASONS} from '../../dev/fakeSrt/protocol/handshake';
import {startFakeSrt} from '../../dev/fakeSrt/startFakeSrt';
import {BRIDGE_PATH, encodeDataMessage} from '../../dev/preview/engine/bridgeProtocol';
import {attachBridge} from '../../dev/preview/server/attachBridge';
import {LOOPBACK_ADDRESS} from '../../dev/stack/loopback';
import {closeAfterTest} from './support/closeAfterTest';
import {waitUntil} from '../waitUntil';

const PREVIEW_ORIGIN = 'http://localhost:8090';
const SOCKET_ID = '33333333-3333-4333-8333-333333333333';

let bridgeUrl;
let fakeSrt;

beforeEach(async () => {
  const httpServer = closeAfterTest(createServer());
  await once(httpServer.listen(0, LOOPBACK_ADDRESS), 'listening');
  closeAfterTest(
    attachBridge(httpServer, {allowedOrigins: [PREVIEW_ORIGIN], listenHost: LOOPBACK_ADDRESS}),
  );
  bridgeUrl = `ws://${LOOPBACK_ADDRESS}:${httpServer.address().port}${BRIDGE_PATH}`;
  fakeSrt = closeAfterTest(await startFakeSrt());
});

/** Asks the bridge for a socket of `type` (`call` or `listen`) on loopback `port`. */
async function requestSocket(type, port) {
  const webSocket = new WebSocket(bridgeUrl, {origin: PREVIEW_ORIGIN});
  const messagesByType = {};
  webSocket.on('message', text => {
    const message = JSON.parse(text);
    messagesByType[message.type] = message;
  });
  await once(webSocket, 'open');
  const options = {host: LOOPBACK_ADDRESS, port, latencyMs: 300, pbKeyLen: 16};
  webSocket.send(JSON.stringify({type, socketId: SOCKET_ID, options}));

  async function waitForMessage(expectedType) {
    await waitUntil(() => expectedType in messagesByType);
    return messagesByType[expectedType];
  }
  return {webSocket, waitForMessage};
}

test.each(['https://example.com', 'http://localhost:8091', undefined])(
  'refuses origin %s',
  async origin => {
    const [error] = await once(new WebSocket(bridgeUrl, {origin}), 'error');

    expect(error.message).toContain('401');
  },
);

test("sends a page's bytes over SRT", async () => {
  const {webSocket, waitForMessage} = await requestSocket('call', fakeSrt.port);
  await waitForMessage('opened');

  webSocket.send(encodeDataMessage(SOCKET_ID, new Uint8Array(188)));
  await waitUntil(() => fakeSrt.getConnections()[0].receivedPacketCount > 0);

  expect(fakeSrt.getConnections()[0].receivedByteCount).toBe(188 + 44);
});

test('reports the reason for a refused handshake', async () => {
  fakeSrt.setMode('wrongPassphrase');

  const {waitForMessage} = await requestSocket('call', fakeSrt.port);

  const {failure} = await waitForMessage('failed');
  expect(failure).toMatchObject({kind: 'handshake', rejectReason: REJECT_REASONS.badSecret});
});

test('reports a listener whose port is in use', async () => {
  const {waitForMessage} = await requestSocket('listen', fakeSrt.port);

  expect((await waitForMessage('failed')).failure.kind).toBe('bind');
});

test('hands an accepted caller to the page', async () => {
  const port = await getPort();
  const {waitForMessage} = await requestSocket('listen', port);
  await waitForMessage('opened');

  closeAfterTest(await callListener({host: LOOPBACK_ADDRESS, port}));

  expect((await waitForMessage('accepted')).stats.receiveLatencyMs).toBe(300);
});

test("closes a page's connections with its WebSocket", async () => {
  const {webSocket, waitForMessage} = await requestSocket('call', fakeSrt.port);
  await waitForMessage('opened');

  webSocket.close();

  await expect(waitUntil(() => fakeSrt.getConnections().length === 0)).resolves.toBeUndefined();
});
