import {getSocketErrorCode} from './getSocketErrorCode';

/** Binds on the first `connect()`, and reports every caller until `close()`. */
export function createListenerConnector({engine, socketOptions, onConnection, onFailure}) {
  let listener = null;
  let isClosed = false;

  async function acceptConnections() {
    while (!isClosed) {
      const connection = await listener.acceptConnection();
      if (isClosed) {
        connection?.close();
      } else if (connection) {
        onConnection(connection);
      } else {
        onFailure('LISTENER_CLOSED');
        return;
      }
    }
  }

  async function connect() {
    if (listener) {
      return;
    }
    listener = engine.createListener(socketOptions);
    const failure = await listener.open();
    if (isClosed) {
      return;
    }
    if (failure) {
      onFailure(getSocketErrorCode(failure));
    } else {
      await acceptConnections();
    }
  }

  function close() {
    isClosed = true;
    listener?.close();
  }

  // The port stays bound between callers, so there is no attempt to cancel.
  return {connect, cancel: () => {}, close};
}
