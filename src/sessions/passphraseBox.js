import {fromByteArray, toByteArray} from 'base64-js';
import nacl from 'tweetnacl';

/** Percent-encoding makes the plaintext ASCII, because Hermes has no TextDecoder. */
function encodePlaintext(passphrases) {
  const text = encodeURIComponent(JSON.stringify(passphrases));
  return Uint8Array.from([...text].map(character => character.charCodeAt(0)));
}

function decodePlaintext(bytes) {
  return JSON.parse(decodeURIComponent(String.fromCharCode(...bytes)));
}

/** Returns a Curve25519 `{publicKey, secretKey}` in base64. */
export function createKeyPair(getRandomBytes) {
  const keyPair = nacl.box.keyPair.fromSecretKey(getRandomBytes(nacl.box.secretKeyLength));
  return {publicKey: fromByteArray(keyPair.publicKey), secretKey: fromByteArray(keyPair.secretKey)};
}

/** Returns the API's EncryptedPassphrases. The sender's key pair serves this box only. */
export function encryptPassphrases(passphrases, recipientPublicKey, getRandomBytes) {
  const senderKeyPair = createKeyPair(getRandomBytes);
  const nonce = getRandomBytes(nacl.box.nonceLength);
  const ciphertext = nacl.box(
    encodePlaintext(passphrases),
    nonce,
    toByteArray(recipientPublicKey),
    toByteArray(senderKeyPair.secretKey),
  );
  return {
    ciphertext: fromByteArray(ciphertext),
    nonce: fromByteArray(nonce),
    senderPublicKey: senderKeyPair.publicKey,
    recipientPublicKey,
  };
}

/** Returns `{outbound, inbound}`, or null when the box is malformed or for another key. */
export function decryptPassphrases({ciphertext, nonce, senderPublicKey}, secretKey) {
  try {
    const plaintext = nacl.box.open(
      toByteArray(ciphertext),
      toByteArray(nonce),
      toByteArray(senderPublicKey),
      toByteArray(secretKey),
    );
    return plaintext && decodePlaintext(plaintext);
  } catch {
    return null;
  }
}
