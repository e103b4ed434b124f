import {randomInt} from 'node:crypto';
import {lookup} from 'node:dns/promises';
import {isIPv6} from 'node:net';

import {DEFAULT_KEY_LENGTH, DEFAULT_LATENCY_MS} from '../../../src/profiles/profileOptions';
import {createConnection} from './createConnection';
import {createStreamKey, encodeKeyMaterial} from './encryption';
import {
  HANDSHAKE_TYPES,
  REJECTION_TYPE_BASE,
  REJECT_REASONS,
  createSocketId,
  decodeHandshake,
  encodeConclusion,
  encodeInductionRequest,
  negotiateLatencies,
} from './handshake';
import {openUdpSocket} from './openUdpSocket';
import {SEQUENCE_MASK} from './packets';

const DEFAULT_TIMEOUT_MS = 3000;
const HANDSHAKE_RESEND_INTERVAL_MS = 250;

export class HandshakeError extends Error {
  constructor(rejectReason) {
    super(`SRT handshake failed with rejectReason ${rejectReason}`);
    this.rejectReason = rejectReason;
  }
}

/** Resolves to a connection. Rejects with a HandshakeError, a DNS error or `signal.reason`. */
export async function callListener({
  host,
  port,
  streamId = null,
  passphrase = null,
  pbKeyLen = DEFAULT_KEY_LENGTH,
  latencyMs = DEFAULT_LATENCY_MS,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  isLinkDown,
  signal,
}) {
  const deadlineMs = performance.now() + timeoutMs;
  const {address} = await lookup(host, {verbatim: false});
  const identity = {socketId: createSocketId(), initialSequenceNumber: randomInt(SEQUENCE_MASK)};
  const streamKey = passphrase ? createStreamKey(pbKeyLen) : null;
  const keyMaterial = streamKey && encodeKeyMaterial(streamKey, passphrase);
  let handlePacket = null;
  const socket = await openUdpSocket({
    host: isIPv6(address) ? '::' : '0.0.0.0',
    port: 0,
    isLinkDown,
    onPacket: packet => packet.destinationId === identity.socketId && handlePacket(packet),
  });
  const sendDatagram = datagram => socket.send(datagram, {address, port});

  /** Repeats `request` until the listener answers with a handshake of `expectedType`. */
  function exchangeHandshake(request, expectedType) {
    let timer;
    return new Promise((resolve, reject) => {
      handlePacket = packet => {
        const response = decodeHandshake(packet);
        if (response?.type === expectedType) {
          resolve(response);
        } else if (response?.type >= REJECTION_TYPE_BASE) {
          reject(new HandshakeError(response.type - REJECTION_TYPE_BASE));
        }
      };
      const sendRequest = () => {
        if (signal?.aborted) {
          reject(signal.reason);
        } else if (performance.now() >= deadlineMs) {
          reject(new HandshakeError(REJECT_REASONS.timeout));
        } else {
          sendDatagram(request);
        }
      };
      timer = setInterval(sendRequest, HANDSHAKE_RESEND_INTERVAL_MS);
      sendRequest();
    }).finally(() => clearInterval(timer));
  }

  try {
    const induction = encodeInductionRequest(identity);
    const {cookie} = await exchangeHandshake(induction, HANDSHAKE_TYPES.induction);
    const conclusion = encodeConclusion({
      ...identity,
      cookie,
      receiveLatencyMs: latencyMs,
      sendLatencyMs: latencyMs,
      keyMaterial,
      streamId,
    });
    const response = await exchangeHandshake(conclusion, HANDSHAKE_TYPES.conclusion);
    // A listener that does not enforce encryption accepts the call without echoing the key.
    if (keyMaterial && !response.keyMaterial?.equals(keyMaterial)) {
      throw new HandshakeError(REJECT_REASONS.unsecure);
    }
    const connection = createConnection({
      peerSocketId: response.socketId,
      initialSequenceNumber: identity.initialSequenceNumber,
      streamId,
      streamKey,
      latencies: negotiateLatencies(latencyMs, response),
      sendDatagram,
    });
    handlePacket = connection.handlePacket;
    connection.once('close', socket.close);
    return connection;
  } catch (error) {
    await socket.close();
    throw error;
  }
}
