import {randomBytes} from 'crypto';

import {
  createKeyPair,
  decryptPassphrases,
  encryptPassphrases,
} from '../../src/sessions/passphraseBox';

const MAX_API_CIPHERTEXT_LENGTH = 2048;
const PASSPHRASES = {outbound: ' 100% “naïve” 🎥 ', inbound: null};

const getRandomBytes = byteCount => new Uint8Array(randomBytes(byteCount));
const {publicKey, secretKey} = createKeyPair(getRandomBytes);
const box = encryptPassphrases(PASSPHRASES, publicKey, getRandomBytes);

test('the recipient reads the passphrases exactly as typed', () => {
  expect(decryptPassphrases(box, secretKey)).toEqual(PASSPHRASES);
});

test('another key does not open the box', () => {
  expect(decryptPassphrases(box, createKeyPair(getRandomBytes).secretKey)).toBeNull();
});

test('a malformed box gives null', () => {
  expect(decryptPassphrases({...box, nonce: 'AAAA'}, secretKey)).toBeNull();
});

test('the longest encoding of two passphrases fits the API', () => {
  const passphrase = '\u0001'.repeat(79);

  const {ciphertext} = encryptPassphrases(
    {outbound: passphrase, inbound: passphrase},
    publicKey,
    getRandomBytes,
  );

  expect(ciphertext.length).toBeLessThanOrEqual(MAX_API_CIPHERTEXT_LENGTH);
});
