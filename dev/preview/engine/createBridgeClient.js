import {BRIDGE_PATH, decodeDataMessage, encodeDataMessage} from './bridgeProtocol';

/** A browser has no UDP, so the preview server runs the page's SRT sockets over one WebSocket. */
export function createBridgeClient(network) {
  const handlersBySocketId = new Map();
  let webSocket = null;

  function openWebSocket() {
    webSocket = new WebSocket(`ws://${location.host}${BRIDGE_PATH}`);
    webSocket.binaryType = 'arraybuffer';
    webSocket.addEventListener('message', ({data}) => {
      const message =
        typeof data === 'string' ? JSON.parse(data) : decodeDataMessage(new Uint8Array(data));
      handlersBySocketId.get(message.socketId)?.[message.type](message);
    });
    webSocket.addEventListener('close', () => {
      [...handlersBySocketId.values()].forEach(handlers => handlers.closed());
      webSocket = null;
    });
    sendNetworkState();
  }

  function sendPayload(payload) {
    if (!webSocket) {
      openWebSocket();
    }
    if (webSocket.readyState === WebSocket.CONNECTING) {
      webSocket.addEventListener('open', () => webSocket.send(payload));
    } else if (webSocket.readyState === WebSocket.OPEN) {
      webSocket.send(payload);
    }
  }

  function sendNetworkState() {
    sendPayload(JSON.stringify({type: 'network', isOnline: network.getSnapshot().isOnline}));
  }

  network.subscribe(sendNetworkState);

  return {
    /** Returns the channel of one socket. `handlers` maps message types to functions. */
    openChannel(socketId, handlers) {
      const sendMessage = message => sendPayload(JSON.stringify({...message, socketId}));
      handlersBySocketId.set(socketId, handlers);
      return {
        sendMessage,
        sendBytes: bytes => sendPayload(encodeDataMessage(socketId, bytes)),
        isOpen: () => handlersBySocketId.has(socketId),
        close() {
          if (handlersBySocketId.delete(socketId)) {
            sendMessage({type: 'close'});
          }
        },
      };
    },
  };
}
