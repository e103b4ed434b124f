import {createSocket} from 'node:dgram';
import {once} from 'node:events';
import fs from 'node:fs';
import {buildEndpoint} from '../../fakes/builders';

export const LOOPBACK_ADDRESS = '127.0.0.1';
export const PASSPHRASE = 'interop-passphrase';

/** Long enough that a process which the scheduler delays loses no packet. */
const LATENCY_MS = 1000;

export async function findFreeUdpPort() {
  const socket = createSocket('udp4');
  await once(socket.bind(0, LOOPBACK_ADDRESS), 'listening');
  const {port} = socket.address();
  await once(socket.close(), 'close');
  return port;
}

/** Reads the kernel's table, because a trial bind could take the port from its owner. */
export function isUdpPortBound(port) {
  const hexPort = port.toString(16).padStart(4, '0');
  const localAddressPattern = new RegExp(`^ *\\d+: \\w+:${hexPort} `, 'im');
  return localAddressPattern.test(fs.readFileSync('/proc/net/udp', 'utf8'));
}

export function buildLoopbackEndpoint(overrides) {
  return buildEndpoint({host: LOOPBACK_ADDRESS, latencyMs: LATENCY_MS, ...overrides});
}

/** Resolves to the two ends of one connection. `callMode` is that of `appEndpoint`. */
export async function createEndpoints({callMode = 'caller', ...overrides} = {}) {
  const endpoint = buildLoopbackEndpoint({port: await findFreeUdpPort(), ...overrides});
  return {
    appEndpoint: {...endpoint, callMode},
    peerEndpoint: {...endpoint, callMode: callMode === 'caller' ? 'listener' : 'caller'},
  };
}

/** `extraParameters` add to or replace those of `endpoint`. No value is percent-encoded. */
export function formatSrtUrl(endpoint, extraParameters) {
  const {host, port, callMode, latencyMs, streamId, passphrase, pbKeyLen} = endpoint;
  const parameters = Object.entries({
    mode: callMode,
    latency: latencyMs,
    ...(streamId && {streamid: streamId}),
    ...(passphrase && {passphrase, pbkeylen: pbKeyLen}),
    ...extraParameters,
  });
  return `srt://${host}:${port}?${parameters.map(entry => entry.join('=')).join('&')}`;
}
