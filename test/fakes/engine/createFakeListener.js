const BIND_FAILURE = {kind: 'bind', rejectReason: 0, message: 'address already in use'};

export function createFakeListener(options, isPortInUse) {
  const backlog = [];
  let resolveAccept = null;

  const listener = {
    options,
    isBound: false,

    async open() {
      listener.isBound = !isPortInUse(options.port);
      return listener.isBound ? undefined : BIND_FAILURE;
    },

    async acceptConnection() {
      if (backlog.length > 0 || !listener.isBound) {
        return backlog.shift();
      }
      return new Promise(resolve => {
        resolveAccept = resolve;
      });
    },

    close() {
      listener.isBound = false;
      resolveAccept?.(undefined);
    },

    addCaller(connection) {
      if (resolveAccept) {
        resolveAccept(connection);
        resolveAccept = null;
      } else {
        backlog.push(connection);
      }
    },
  };
  return listener;
}
