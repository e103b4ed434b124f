import {randomUUID} from 'node:crypto';

import {HandshakeError, callListener} from '../../fakeSrt/protocol/callListener';
import {startListener} from '../../fakeSrt/protocol/startListener';
import {decodeDataMessage, encodeDataMessage} from '../engine/bridgeProtocol';

const STATS_INTERVAL_MS = 50;

/** Runs the SRT sockets of one preview page, and closes them with its WebSocket. */
export function serveBridgeClient(webSocket, {listenHost}) {
  const abortControllersById = new Map();
  const connectionsById = new Map();
  let isOnline = true;

  const isLinkDown = () => !isOnline;
  const sendMessage = message => webSocket.send(JSON.stringify(message));

  function registerSocket(socketId) {
    const abortController = new AbortController();
    abortControllersById.set(socketId, abortController);
    return abortController.signal;
  }

  function closeSocket(socketId) {
    abortControllersById.get(socketId)?.abort();
    abortControllersById.delete(socketId);
  }

  function forwardConnection(socketId, connection) {
    const sendStats = () => sendMessage({type: 'stats', socketId, stats: connection.getStats()});
    const statsTimer = setInterval(sendStats, STATS_INTERVAL_MS);
    // One message per burst costs the page far less than one per packet.
    const payloads = [];
    const flushPayloads = () =>
      webSocket.send(encodeDataMessage(socketId, Buffer.concat(payloads.splice(0))));

    connectionsById.set(socketId, connection);
    connection.on('data', payload => {
      if (payloads.push(payload) === 1) {
        setImmediate(flushPayloads);
      }
    });
    connection.once('close', () => {
      clearInterval(statsTimer);
      connectionsById.delete(socketId);
      sendMessage({type: 'closed', socketId});
    });
    sendStats();
    sendMessage({type: 'opened', socketId});
  }

  const handlers = {
    async call({socketId, options, timeoutMs}) {
      const signal = registerSocket(socketId);
      const connection = await callListener({...options, timeoutMs, isLinkDown, signal});
      forwardConnection(socketId, connection);
      closeOnAbort(connection, signal);
    },

    async listen({socketId, options}) {
      const signal = registerSocket(socketId);
      const listener = await startListener({
        ...options,
        host: listenHost,
        isLinkDown,
        onConnection(connection) {
          const connectionId = randomUUID();
          sendMessage({type: 'accepted', socketId, connectionId, stats: connection.getStats()});
          forwardConnection(connectionId, connection);
          closeOnAbort(connection, registerSocket(connectionId));
        },
      });
      sendMessage({type: 'opened', socketId});
      closeOnAbort(listener, signal);
    },

    data: ({socketId, bytes}) => connectionsById.get(socketId)?.send(bytes),
    close: ({socketId}) => closeSocket(socketId),

    network(message) {
      isOnline = message.isOnline;
    },
  };

  webSocket.on('message', async (data, isBinary) => {
    let message;
    try {
      message = isBinary ? decodeDataMessage(data) : JSON.parse(data);
      await handlers[message.type](message);
    } catch (error) {
      sendMessage({type: 'failed', socketId: message?.socketId, failure: toSocketFailure(error)});
    }
  });
  webSocket.on('error', () => webSocket.terminate());
  webSocket.on('close', () => [...abortControllersById.keys()].forEach(closeSocket));
}

function closeOnAbort(socket, signal) {
  if (signal.aborted) {
    socket.close();
  } else {
    signal.addEventListener('abort', () => socket.close());
  }
}

function toSocketFailure(error) {
  if (error instanceof HandshakeError) {
    return {kind: 'handshake', rejectReason: error.rejectReason, message: error.message};
  }
  const kind = {getaddrinfo: 'resolve', bind: 'bind'}[error.syscall] ?? 'option';
  return {kind, rejectReason: 0, message: error.message};
}
