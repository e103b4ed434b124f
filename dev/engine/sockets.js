import {setTimeout as sleep} from 'node:timers/promises';
import {parseBoolean, parseNumbers} from './hostProtocol';

const CANCELLED = {kind: 'cancelled', rejectReason: 0, message: 'close() ran before open()'};

/** Covers scheduling delays in the peer, beyond the negotiated latency and the round trip. */
const DELIVERY_MARGIN_MS = 500;

async function openSocket(handle, fields) {
  if (handle.isClosed()) {
    return CANCELLED;
  }
  const {kind, rejectReason, message} = await handle.sendRequest('open', fields);
  return kind && {kind, rejectReason: Number(rejectReason), message};
}

/** Returns an SrtConnection. Without `options`, a listener creates its counterpart in the host. */
export function createConnection(host, options) {
  let stats;
  let delivery = null;

  const handle = host.createHandle({
    status(fields) {
      stats = Object.keys(fields).length > 0 ? parseNumbers(fields) : undefined;
    },
  });
  if (options) {
    handle.sendCommand('create', {type: 'connection', ...options});
  }
  const getStats = () => (handle.isClosed() ? undefined : stats);

  return {
    id: handle.id,
    open: timeoutMs => openSocket(handle, {timeoutMs: Math.round(timeoutMs)}),
    isConnected: () => getStats() !== undefined,
    getStats,

    /**
     * Resolves once the peer has had time to play what was sent, and defers `close()` until then.
     * Some peers discard the content of their latency buffer when the connection closes.
     */
    waitForDelivery() {
      delivery = sleep(stats ? stats.sendLatencyMs + stats.rttMs + DELIVERY_MARGIN_MS : 0);
      return delivery;
    },

    close() {
      if (delivery) {
        delivery.then(handle.close);
      } else {
        handle.close();
      }
    },
  };
}

/** Returns an SrtListener. */
export function createListener(host, options) {
  const handle = host.createHandle();
  handle.sendCommand('create', {type: 'listener', ...options});

  return {
    open: () => openSocket(handle),
    close: handle.close,

    async acceptConnection() {
      if (handle.isClosed()) {
        return undefined;
      }
      const connection = createConnection(host);
      const reply = await handle.sendRequest('acceptConnection', {connectionId: connection.id});
      if (parseBoolean(reply.isAccepted)) {
        return connection;
      }
      connection.close();
      return undefined;
    },
  };
}
