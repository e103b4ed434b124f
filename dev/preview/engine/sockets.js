const CANCELLED_FAILURE = {kind: 'cancelled', rejectReason: 0, message: 'The socket was closed.'};

/** Returns an `SrtConnection`, with `sendBytes` and `setDataHandler` for the sender and receiver. */
export function createConnection(bridge, {options, socketId = crypto.randomUUID(), initialStats}) {
  const openResult = Promise.withResolvers();
  let latestStats = initialStats;
  let dataHandler = null;

  const channel = bridge.openChannel(socketId, {
    opened: () => openResult.resolve(undefined),
    failed: ({failure}) => openResult.resolve(failure),
    closed: close,
    data: ({bytes}) => dataHandler?.(bytes),
    stats({stats}) {
      latestStats = stats;
    },
  });

  function close() {
    latestStats = undefined;
    openResult.resolve(CANCELLED_FAILURE);
    channel.close();
  }

  return {
    open(timeoutMs) {
      if (channel.isOpen()) {
        channel.sendMessage({type: 'call', options, timeoutMs});
      }
      return openResult.promise;
    },
    isConnected: () => latestStats !== undefined,
    getStats: () => latestStats,
    close,

    sendBytes(bytes) {
      if (latestStats) {
        channel.sendBytes(bytes);
      }
    },
    setDataHandler(handler) {
      dataHandler = handler;
    },
  };
}

/** Returns an `SrtListener`. */
export function createListener(bridge, options) {
  const openResult = Promise.withResolvers();
  const backlog = [];
  const acceptResolvers = [];

  const channel = bridge.openChannel(crypto.randomUUID(), {
    opened: () => openResult.resolve(undefined),
    failed: ({failure}) => openResult.resolve(failure),
    closed: close,
    accepted({connectionId, stats}) {
      const connection = createConnection(bridge, {socketId: connectionId, initialStats: stats});
      if (acceptResolvers.length > 0) {
        acceptResolvers.shift()(connection);
      } else {
        backlog.push(connection);
      }
    },
  });

  function close() {
    openResult.resolve(CANCELLED_FAILURE);
    acceptResolvers.splice(0).forEach(resolve => resolve(undefined));
    backlog.splice(0).forEach(connection => connection.close());
    channel.close();
  }

  return {
    open() {
      if (channel.isOpen()) {
        channel.sendMessage({type: 'listen', options});
      }
      return openResult.promise;
    },
    async acceptConnection() {
      if (backlog.length > 0 || !channel.isOpen()) {
        return backlog.shift();
      }
      return new Promise(resolve => acceptResolvers.push(resolve));
    },
    close,
  };
}
