import {CodedError} from '../utils/CodedError';
import {createStore} from '../utils/createStore';
import {combineCleanups} from '../utils/storeBindings';

const ACK_TIMEOUT_MS = 10000;
const SERVER_URL_PATTERN = /^(https?:\/\/[^/]+)(.*)$/;

/**
 * The app's one Socket.IO connection. It sends only while connected, and queues nothing.
 * `store.status` is idle until the first attempt ends, then connected or disconnected.
 */
export function createServerSocket({services, serverUrl, token, onUnauthorized}) {
  const store = createStore({status: 'idle'});
  // Socket.IO reads a URL's path as a namespace, so a server's base path is passed separately.
  const [, origin, basePath] = SERVER_URL_PATTERN.exec(serverUrl);
  const socket = services.createSocket(origin, {
    path: `${basePath}/socket.io`,
    auth: {token},
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  let unsubscribe = null;
  let disconnectCount = 0;
  let isTokenRevoked = false;

  function handleRevokedToken() {
    isTokenRevoked = true;
    onUnauthorized();
  }

  socket.on('connect', () => store.update({status: 'connected'}));
  socket.on('connect_error', error => {
    store.update({status: 'disconnected'});
    if (error.data?.code === 'UNAUTHORIZED') {
      handleRevokedToken();
    }
  });
  socket.on('disconnect', reason => {
    disconnectCount += 1;
    // Socket.IO buffers what is emitted between a missed ping and this event.
    socket.sendBuffer = [];
    store.update({status: 'disconnected'});
    if (reason === 'io server disconnect') {
      handleRevokedToken();
    }
  });

  /** Socket.IO retries a lost transport by itself, but not a refused handshake. */
  function ensureActive() {
    if (!socket.active && !isTokenRevoked) {
      socket.connect();
    }
  }

  function reconnect() {
    socket.disconnect();
    ensureActive();
  }

  /** May be repeated. A network change or a return to the foreground skips the backoff. */
  function open() {
    unsubscribe ??= combineCleanups([
      services.network.subscribe(reconnect),
      services.appState.subscribe(({isForeground}) => {
        if (isForeground && !socket.connected) {
          reconnect();
        }
      }),
    ]);
    ensureActive();
  }

  function close() {
    unsubscribe?.();
    unsubscribe = null;
    socket.disconnect();
    store.update({status: 'idle'});
  }

  function sendEvent(eventName, ...payload) {
    if (socket.connected) {
      socket.emit(eventName, ...payload);
    }
  }

  /** Resolves to the acknowledgement. A missing one means a half-open connection, which is replaced. */
  async function sendRequest(eventName, ...payload) {
    if (!socket.connected) {
      throw new CodedError('NOT_CONNECTED', `Cannot send ${eventName} while disconnected`);
    }
    const initialDisconnectCount = disconnectCount;
    const pendingAck = socket.timeout(ACK_TIMEOUT_MS).emitWithAck(eventName, ...payload);
    const ack = await pendingAck.catch(error => {
      if (disconnectCount === initialDisconnectCount) {
        reconnect();
      }
      throw new CodedError('NO_ACK', `${eventName} was not acknowledged: ${error.message}`);
    });
    if (!ack.ok) {
      throw new CodedError(ack.error.code, ack.error.message);
    }
    return ack;
  }

  return {
    store,
    open,
    close,
    sendEvent,
    sendRequest,
    addListener: (eventName, listener) => socket.on(eventName, listener),
  };
}
