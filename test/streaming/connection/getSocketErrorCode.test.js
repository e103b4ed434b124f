import {getSocketErrorCode} from '../../../src/streaming/connection/getSocketErrorCode';

test.each([
  ['handshake', 10, 'PASSPHRASE_MISMATCH'],
  ['handshake', 11, 'ENCRYPTION_MISMATCH'],
  ['handshake', 2, 'SERVER_REFUSED'],
  ['handshake', 1403, 'SERVER_REFUSED'],
  ['handshake', 2005, 'SERVER_REFUSED'],
  ['handshake', 16, 'NO_ANSWER'],
  ['handshake', 5, 'HANDSHAKE_FAILED'],
  ['resolve', 0, 'HOST_NOT_FOUND'],
  ['bind', 0, 'PORT_IN_USE'],
  ['option', 0, 'INVALID_OPTION'],
])('a %s failure with reason %i is %s', (kind, rejectReason, expectedCode) => {
  expect(getSocketErrorCode({kind, rejectReason})).toBe(expectedCode);
});
