import {createSocket} from 'node:dgram';
import {once} from 'node:events';

import {getTraceSegment} from '../../../dev/linkEmulator/getTraceSegment';
import {startLinkEmulator} from '../../../dev/linkEmulator/startLinkEmulator';

const resources = [];

afterEach(() => Promise.all(resources.splice(0).map(resource => resource.close())));

async function bindSocket() {
  const socket = createSocket('udp4').bind(0, '127.0.0.1');
  resources.push(socket);
  await once(socket, 'listening');
  return socket;
}

async function startEchoLink() {
  const server = await bindSocket();
  server.on('message', (datagram, {port, address}) => server.send(datagram, port, address));
  const link = await startLinkEmulator({
    targetPort: server.address().port,
    conditions: {delayMs: 5},
  });
  resources.push(link);
  return link;
}

async function requestEcho(link, text) {
  const caller = await bindSocket();
  caller.send(text, link.port, '127.0.0.1');
  const [reply] = await once(caller, 'message');
  return reply.toString();
}

test('returns each reply to its own caller', async () => {
  const link = await startEchoLink();

  const replies = await Promise.all([requestEcho(link, 'first'), requestEcho(link, 'second')]);

  expect(replies).toEqual(['first', 'second']);
});

test.each([
  [999, 8000],
  [1000, 1500],
  [5000, 1500],
])('%i ms into a trace the capacity is %i kbps', (elapsedMs, expectedKbps) => {
  const segments = [
    {durationMs: 1000, capacityKbps: 8000},
    {durationMs: 1000, capacityKbps: 1500},
  ];

  expect(getTraceSegment(segments, elapsedMs).capacityKbps).toBe(expectedKbps);
});
