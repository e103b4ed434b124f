import {getSocketErrorCode} from './getSocketErrorCode';

export const CONNECT_TIMEOUT_MS = 3000;

/** Calls the peer, one attempt at a time. A cancelled attempt reports nothing. */
export function createCallerConnector({engine, socketOptions, onConnection, onFailure}) {
  let pendingConnection = null;

  function cancel() {
    pendingConnection?.close();
    pendingConnection = null;
  }

  async function connect() {
    cancel();
    const connection = engine.createConnection(socketOptions);
    pendingConnection = connection;
    const failure = await connection.open(CONNECT_TIMEOUT_MS);
    if (pendingConnection !== connection) {
      return;
    }
    pendingConnection = null;
    if (failure) {
      connection.close();
      onFailure(getSocketErrorCode(failure));
    } else {
      onConnection(connection);
    }
  }

  return {connect, cancel, close: cancel};
}
