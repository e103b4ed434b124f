import {randomInt} from 'node:crypto';

import {createConnection} from './createConnection';
import {decodeKeyMaterial} from './encryption';
import {
  HANDSHAKE_TYPES,
  REJECT_REASONS,
  createSocketId,
  decodeHandshake,
  encodeConclusion,
  encodeInductionResponse,
  encodeRejection,
  negotiateLatencies,
} from './handshake';
import {openUdpSocket} from './openUdpSocket';

/**
 * Accepts SRT callers on `host`:`port`. A reason from `getRejectReason()` refuses a caller before
 * its passphrase is checked.
 */
export async function startListener({
  host,
  port,
  passphrase,
  latencyMs,
  isLinkDown,
  isAckSuppressed,
  getRejectReason,
  onConnection,
  onRejection,
}) {
  const cookie = randomInt(1, 2 ** 31);
  const callsBySocketId = new Map();
  const socket = await openUdpSocket({host, port, isLinkDown, onPacket: handlePacket});

  function handlePacket(packet, peerAddress) {
    const request = decodeHandshake(packet);
    const sendDatagram = datagram => socket.send(datagram, peerAddress);
    if (!request) {
      callsBySocketId.get(packet.destinationId)?.connection.handlePacket(packet);
    } else if (request.type === HANDSHAKE_TYPES.induction) {
      sendDatagram(encodeInductionResponse(getResponseFields(request)));
    } else if (request.type === HANDSHAKE_TYPES.conclusion && request.cookie === cookie) {
      handleConclusion(request, sendDatagram);
    }
  }

  function getResponseFields({socketId, initialSequenceNumber}) {
    return {destinationId: socketId, socketId, initialSequenceNumber, cookie};
  }

  function handleConclusion(request, sendDatagram) {
    // A caller repeats its conclusion until the response arrives.
    const calls = [...callsBySocketId.values()];
    const acceptedCall = calls.find(call => call.peerSocketId === request.socketId);
    if (acceptedCall) {
      sendDatagram(acceptedCall.response);
      return;
    }
    const authentication = authenticateCaller(request.keyMaterial, passphrase);
    const rejectReason = getRejectReason?.() ?? authentication.rejectReason;
    if (rejectReason) {
      sendDatagram(encodeRejection({...getResponseFields(request), rejectReason}));
      onRejection?.({streamId: request.streamId, rejectReason});
    } else {
      acceptCall(request, authentication.streamKey, sendDatagram);
    }
  }

  function acceptCall(request, streamKey, sendDatagram) {
    const {socketId: peerSocketId, initialSequenceNumber, keyMaterial, streamId} = request;
    const socketId = createSocketId();
    const latencies = negotiateLatencies(latencyMs, request);
    const response = encodeConclusion({
      ...getResponseFields(request),
      ...latencies,
      isResponse: true,
      socketId,
      keyMaterial,
    });
    const connection = createConnection({
      peerSocketId,
      initialSequenceNumber,
      streamId,
      streamKey,
      latencies,
      sendDatagram,
      isAckSuppressed,
    });
    callsBySocketId.set(socketId, {peerSocketId, response, connection});
    connection.once('close', () => callsBySocketId.delete(socketId));
    sendDatagram(response);
    onConnection(connection);
  }

  const getConnections = () => [...callsBySocketId.values()].map(call => call.connection);

  return {
    port: socket.port,
    getConnections,

    async close() {
      getConnections().forEach(connection => connection.close());
      await socket.close();
    },
  };
}

function authenticateCaller(keyMaterial, passphrase) {
  if (Boolean(keyMaterial) !== Boolean(passphrase)) {
    return {rejectReason: REJECT_REASONS.unsecure};
  }
  if (!passphrase) {
    return {streamKey: null};
  }
  const streamKey = decodeKeyMaterial(keyMaterial, passphrase);
  return streamKey ? {streamKey} : {rejectReason: REJECT_REASONS.badSecret};
}
