import {CONNECT_TIMEOUT_MS} from './connection/createCallerConnector';
import {getSocketErrorCode} from './connection/getSocketErrorCode';
import {isPassphraseMissing, toSocketOptions} from './connection/socketOptions';

function toResult(failure, latencyMs = null) {
  return {errorCode: failure ? getSocketErrorCode(failure) : null, latencyMs};
}

async function testHandshake(engine, socketOptions) {
  const connection = engine.createConnection(socketOptions);
  const failure = await connection.open(CONNECT_TIMEOUT_MS);
  const stats = connection.getStats();
  connection.close();
  return toResult(failure, stats && Math.max(stats.sendLatencyMs, stats.receiveLatencyMs));
}

async function testBind(engine, socketOptions) {
  const listener = engine.createListener(socketOptions);
  const failure = await listener.open();
  listener.close();
  return toResult(failure);
}

/**
 * Handshakes with a caller's peer or binds a listener's port, and sends no media.
 * Resolves to `{errorCode, latencyMs}`, where `latencyMs` is the negotiated latency.
 */
export async function testConnection({engine, network, endpoint}) {
  if (isPassphraseMissing(endpoint)) {
    return {errorCode: 'PASSPHRASE_MISSING', latencyMs: null};
  }
  if (!network.getSnapshot().isOnline) {
    return {errorCode: 'NO_NETWORK', latencyMs: null};
  }
  const testSocket = endpoint.callMode === 'listener' ? testBind : testHandshake;
  return testSocket(engine, toSocketOptions(endpoint));
}
