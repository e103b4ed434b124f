import {LATENCY_MS_RANGE} from '../../src/profiles/profileOptions';
import {createRelay} from './createRelay';
import {REJECT_REASONS} from './protocol/handshake';
import {startListener} from './protocol/startListener';

/**
 * - `accept`: behaves as an SRT server.
 * - `wrongPassphrase`: refuses each new handshake with reject reason 10.
 * - `silent`: completes handshakes and keeps connections open, but sends no ACK and no media.
 * - `drop`: loses every packet in both directions.
 */
export const FAKE_SRT_MODES = ['accept', 'wrongPassphrase', 'silent', 'drop'];

/** Starts an SRT listener and relay. `onEvent` receives `{type, streamId, rejectReason, mode}`. */
export async function startFakeSrt({
  host = '127.0.0.1',
  port = 0,
  passphrase = null,
  latencyMs = LATENCY_MS_RANGE.min,
  onEvent = () => {},
} = {}) {
  let currentMode = 'accept';
  let modeTimer = null;
  let handshakeCount = 0;

  const isSilent = () => currentMode === 'silent';
  const relay = createRelay({isPaused: isSilent});
  const listener = await startListener({
    host,
    port,
    passphrase,
    latencyMs,
    isLinkDown: () => currentMode === 'drop',
    isAckSuppressed: isSilent,
    getRejectReason: () => (currentMode === 'wrongPassphrase' ? REJECT_REASONS.badSecret : null),
    onConnection(connection) {
      const {streamId} = connection;
      handshakeCount += 1;
      relay.addConnection(connection);
      connection.once('close', () => onEvent({type: 'closed', streamId}));
      onEvent({type: 'accepted', streamId});
    },
    onRejection(rejection) {
      handshakeCount += 1;
      onEvent({type: 'rejected', ...rejection});
    },
  });

  /** With `durationSec`, the mode returns to `accept` after that time. */
  function setMode(mode, {durationSec} = {}) {
    if (!FAKE_SRT_MODES.includes(mode)) {
      throw new Error(`mode must be one of ${FAKE_SRT_MODES.join(', ')}, received "${mode}"`);
    }
    if (durationSec !== undefined && !(durationSec > 0)) {
      throw new Error(`durationSec must be a positive number, received ${durationSec}`);
    }
    clearTimeout(modeTimer);
    modeTimer = durationSec ? setTimeout(() => setMode('accept'), durationSec * 1000) : null;
    currentMode = mode;
    onEvent({type: 'mode', mode});
  }

  return {
    host,
    port: listener.port,
    passphrase,
    setMode,

    /** Counts accepted and refused handshakes. */
    getHandshakeCount: () => handshakeCount,

    /** Returns each open connection's `streamId`, `pbKeyLen` and statistics. */
    getConnections: () =>
      listener
        .getConnections()
        .map(({streamId, pbKeyLen, getStats}) => ({streamId, pbKeyLen, ...getStats()})),

    async close() {
      clearTimeout(modeTimer);
      await listener.close();
    },
  };
}
