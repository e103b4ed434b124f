import {createFakeLink} from './createFakeLink';
import {PEER_MODES} from './peerModes';

const CANCELLED = {kind: 'cancelled', rejectReason: 0, message: 'closed during open()'};

export function createFakeConnection(options, getPeerSettings) {
  let link = null;
  let cancelOpen = null;

  const connection = {
    options,
    getPeerSettings,
    isClosed: false,
    /** The fake sender or receiver that is attached. */
    media: null,

    open(timeoutMs) {
      const {mode, rttMs} = getPeerSettings();
      const {failure, isUnreachable} = PEER_MODES[mode];
      return new Promise(resolve => {
        const timer = setTimeout(
          () => {
            if (!failure) {
              connection.completeHandshake();
            }
            resolve(failure);
          },
          isUnreachable ? timeoutMs : 2 * rttMs,
        );
        cancelOpen = () => {
          clearTimeout(timer);
          resolve(CANCELLED);
        };
      });
    },

    isConnected() {
      connection.advanceLink();
      return link !== null;
    },

    getStats: () => (connection.isConnected() ? link.getStats() : undefined),

    close() {
      connection.isClosed = true;
      cancelOpen?.();
      connection.breakLink();
    },

    completeHandshake() {
      link = createFakeLink(Math.max(options.latencyMs, getPeerSettings().latencyMs));
    },

    breakLink() {
      link = null;
    },

    advanceLink() {
      link?.advance(getPeerSettings(), connection.media);
      if (link?.isBroken()) {
        connection.breakLink();
      }
    },
  };
  return connection;
}
