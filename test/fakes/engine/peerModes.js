const rejectWith = rejectReason => ({
  failure: {kind: 'handshake', rejectReason, message: `rejected with reason ${rejectReason}`},
});

/**
 * `failure` is the result of a new call. `isSilent` stops ACKs and data on open connections, and
 * `isUnreachable` also stops handshakes and keepalives.
 */
export const PEER_MODES = {
  accept: {},
  wrongPassphrase: rejectWith(10),
  silent: {isSilent: true},
  drop: {...rejectWith(16), isSilent: true, isUnreachable: true},
  noPassphrase: rejectWith(11),
  refuse: rejectWith(2),
  unknownHost: {failure: {kind: 'resolve', rejectReason: 0, message: 'host not found'}},
  acceptAndClose: {closesAtOnce: true},
};
