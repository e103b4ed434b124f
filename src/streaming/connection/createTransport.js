import {createCallerConnector} from './createCallerConnector';
import {createListenerConnector} from './createListenerConnector';
import {toSocketOptions} from './socketOptions';

const POLL_INTERVAL_MS = 50;
const INACTIVITY_TIMEOUT_MS = 3000;

/**
 * Owns the sockets for one endpoint: the current connection and the attempt to replace it.
 *
 * A stalled connection stays open until libsrt reports it broken, because some peers accept only
 * one call. It is kept if `direction.getActivityCount` advances before a new handshake completes.
 */
export function createTransport({engine, endpoint, direction, onConnected, onResumed, onFailure}) {
  const createConnector =
    endpoint.callMode === 'listener' ? createListenerConnector : createCallerConnector;
  const connector = createConnector({
    engine,
    socketOptions: toSocketOptions(endpoint),
    onConnection: handleConnection,
    onFailure,
  });
  const pollTimer = setInterval(pollConnection, POLL_INTERVAL_MS);

  let connection = null;
  let activityCount = 0;
  let lastActivityAt = 0;
  let isStalled = false;
  let isSuspended = false;
  let retryTimer = null;

  function readActivityCount() {
    const stats = connection?.getStats();
    return stats ? direction.getActivityCount(stats) : activityCount;
  }

  function cancelAttempt() {
    clearTimeout(retryTimer);
    connector.cancel();
  }

  function replaceConnection(nextConnection) {
    direction.setConnection(nextConnection ?? undefined);
    connection?.close();
    connection = nextConnection;
    activityCount = 0;
    lastActivityAt = Date.now();
    isStalled = false;
  }

  function handleConnection(nextConnection) {
    const nextActivityCount = readActivityCount();
    isSuspended = false;
    if (nextActivityCount > activityCount) {
      nextConnection.close();
      handleActivity(nextActivityCount);
    } else if (connection?.isConnected() && !isStalled) {
      // A second caller never takes a listener over from the first.
      nextConnection.close();
    } else {
      replaceConnection(nextConnection);
      onConnected();
    }
  }

  function handleBrokenConnection() {
    const isAlreadyReported = isStalled;
    replaceConnection(null);
    if (!isAlreadyReported) {
      onFailure('CONNECTION_LOST');
    }
  }

  function handleActivity(nextActivityCount) {
    activityCount = nextActivityCount;
    lastActivityAt = Date.now();
    if (isStalled) {
      isStalled = false;
      cancelAttempt();
      onResumed();
    }
  }

  function pollConnection() {
    if (!connection || isSuspended) {
      return;
    }
    const nextActivityCount = readActivityCount();
    if (!connection.isConnected()) {
      handleBrokenConnection();
    } else if (nextActivityCount > activityCount) {
      handleActivity(nextActivityCount);
    } else if (!isStalled && Date.now() - lastActivityAt >= INACTIVITY_TIMEOUT_MS) {
      isStalled = true;
      onFailure(direction.isSender ? 'CONNECTION_LOST' : 'NO_DATA');
    }
  }

  function connect() {
    isSuspended = false;
    connector.connect();
  }

  return {
    connect,

    isActive: () => connection !== null && !isStalled,

    scheduleConnect(delayMs) {
      cancelAttempt();
      retryTimer = setTimeout(connect, delayMs);
    },

    /** Treats the connection as stalled, and makes no attempt until the next `connect()`. */
    suspend() {
      cancelAttempt();
      if (!isSuspended) {
        activityCount = readActivityCount();
      }
      isStalled = true;
      isSuspended = true;
    },

    close() {
      clearInterval(pollTimer);
      clearTimeout(retryTimer);
      connector.close();
      replaceConnection(null);
    },
  };
}
