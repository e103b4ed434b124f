import {EventEmitter} from 'events';

const copyThroughJson = value => (value === undefined ? value : JSON.parse(JSON.stringify(value)));

/**
 * Returns both ends of a connection. `socket` has the part of socket.io-client's interface that the
 * app uses. Events travel as microtasks, so they arrive in order under fake timers too.
 */
export function createFakeSocket({user, isReachable, handleEvent}) {
  const emitter = new EventEmitter();
  let stalledDeliveries = null;

  function deliverEvent(callback) {
    if (stalledDeliveries) {
      stalledDeliveries.push(callback);
    } else {
      Promise.resolve().then(() => socket.connected && callback());
    }
  }

  const socket = {
    connected: false,
    active: false,
    sendBuffer: [],
    on: (eventName, listener) => emitter.on(eventName, listener),

    emit(eventName, payload, onAck) {
      deliverEvent(() => {
        const ack = handleEvent(connection, eventName, copyThroughJson(payload));
        const ackCopy = copyThroughJson(ack);
        deliverEvent(() => onAck?.(ackCopy));
      });
    },

    timeout: timeoutMs => ({
      emitWithAck: (eventName, payload) =>
        new Promise((resolve, reject) => {
          const timer = setTimeout(() => reject(new Error('operation has timed out')), timeoutMs);
          socket.emit(eventName, payload, ack => {
            clearTimeout(timer);
            resolve(ack);
          });
        }),
    }),

    connect() {
      socket.active = true;
      connection.open();
      return socket;
    },

    disconnect() {
      socket.active = false;
      connection.close('io client disconnect');
      return socket;
    },
  };

  const connection = {
    socket,
    user,
    sessionIds: new Set(),
    guestSessionId: null,

    send(eventName, payload) {
      const payloadCopy = copyThroughJson(payload);
      deliverEvent(() => emitter.emit(eventName, payloadCopy));
    },

    open() {
      Promise.resolve().then(() => {
        if (socket.active && !socket.connected && isReachable()) {
          socket.connected = true;
          emitter.emit('connect');
        }
      });
    },

    close(reason) {
      stalledDeliveries = null;
      connection.sessionIds.clear();
      if (socket.connected) {
        socket.connected = false;
        emitter.emit('disconnect', reason);
      }
    },

    /** Holds traffic in both directions. Returns the function that delivers it. */
    stall() {
      stalledDeliveries = [];
      return () => {
        const deliveries = stalledDeliveries ?? [];
        stalledDeliveries = null;
        deliveries.forEach(deliverEvent);
      };
    },
  };

  return connection;
}
