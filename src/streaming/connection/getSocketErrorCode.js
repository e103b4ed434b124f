// Values of libsrt's SRT_REJECT_REASON.
const SRT_REJ_PEER = 2;
const SRT_REJ_BADSECRET = 10;
const SRT_REJ_UNSECURE = 11;
const SRT_REJ_TIMEOUT = 16;
const FIRST_SERVER_DEFINED_REASON = 1000;

const ERROR_CODES_BY_REJECT_REASON = {
  [SRT_REJ_PEER]: 'SERVER_REFUSED',
  [SRT_REJ_BADSECRET]: 'PASSPHRASE_MISMATCH',
  [SRT_REJ_UNSECURE]: 'ENCRYPTION_MISMATCH',
  [SRT_REJ_TIMEOUT]: 'NO_ANSWER',
};

const ERROR_CODES_BY_KIND = {
  option: 'INVALID_OPTION',
  resolve: 'HOST_NOT_FOUND',
  bind: 'PORT_IN_USE',
};

/** Returns the error code for one of the engine's SocketFailure values. */
export function getSocketErrorCode({kind, rejectReason}) {
  if (rejectReason >= FIRST_SERVER_DEFINED_REASON) {
    return 'SERVER_REFUSED';
  }
  return (
    ERROR_CODES_BY_KIND[kind] ?? ERROR_CODES_BY_REJECT_REASON[rejectReason] ?? 'HANDSHAKE_FAILED'
  );
}
