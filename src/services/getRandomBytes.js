import 'react-native-get-random-values';

export function getRandomBytes(byteCount) {
  return global.crypto.getRandomValues(new Uint8Array(byteCount));
}
