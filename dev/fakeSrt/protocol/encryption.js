import {createCipheriv, createDecipheriv, pbkdf2Sync, randomBytes} from 'node:crypto';

/** Version 1, the "HAI" signature, one even key, AES-CTR, no authentication, SRT encapsulation. */
const KEY_MATERIAL_PREFIX = Buffer.from('1220290100000000020002000000', 'hex');
const KEY_LENGTH_OFFSET = 15;
const SALT_OFFSET = 16;
const SALT_BYTE_COUNT = 16;

const PBKDF2_ITERATION_COUNT = 2048;
const PBKDF2_SALT_BYTE_COUNT = 8;
const KEY_WRAP_IV = Buffer.alloc(8, 0xa6);

const IV_SALT_BYTE_COUNT = 14;
const IV_SEQUENCE_OFFSET = 10;

/** Returns a random stream key of `pbKeyLen` bytes with its salt. */
export function createStreamKey(pbKeyLen) {
  return {key: randomBytes(pbKeyLen), salt: randomBytes(SALT_BYTE_COUNT)};
}

/** Returns the handshake's key material message: the stream key, wrapped under `passphrase`. */
export function encodeKeyMaterial({key, salt}, passphrase) {
  const wrappingKey = deriveWrappingKey(passphrase, salt, key.length);
  const cipher = createCipheriv(`id-aes${key.length * 8}-wrap`, wrappingKey, KEY_WRAP_IV);
  const wordCounts = Buffer.from([salt.length / 4, key.length / 4]);
  return Buffer.concat([KEY_MATERIAL_PREFIX, wordCounts, salt, cipher.update(key), cipher.final()]);
}

/** Returns the stream key, or null when `keyMaterial` does not unwrap under `passphrase`. */
export function decodeKeyMaterial(keyMaterial, passphrase) {
  const pbKeyLen = keyMaterial[KEY_LENGTH_OFFSET] * 4;
  const salt = keyMaterial.subarray(SALT_OFFSET, SALT_OFFSET + SALT_BYTE_COUNT);
  const wrappedKey = keyMaterial.subarray(SALT_OFFSET + SALT_BYTE_COUNT);
  try {
    const wrappingKey = deriveWrappingKey(passphrase, salt, pbKeyLen);
    const decipher = createDecipheriv(`id-aes${pbKeyLen * 8}-wrap`, wrappingKey, KEY_WRAP_IV);
    const key = Buffer.concat([decipher.update(wrappedKey), decipher.final()]);
    return key.length === pbKeyLen ? {key, salt} : null;
  } catch {
    return null;
  }
}

/** Encrypts or decrypts one packet's `payload`: AES-CTR is its own inverse. */
export function applyKeystream({key, salt}, sequenceNumber, payload) {
  const iv = Buffer.alloc(16);
  salt.copy(iv, 0, 0, IV_SALT_BYTE_COUNT);
  iv.writeInt32BE(iv.readInt32BE(IV_SEQUENCE_OFFSET) ^ sequenceNumber, IV_SEQUENCE_OFFSET);
  return createCipheriv(`aes-${key.length * 8}-ctr`, key, iv).update(payload);
}

function deriveWrappingKey(passphrase, salt, pbKeyLen) {
  const saltSuffix = salt.subarray(-PBKDF2_SALT_BYTE_COUNT);
  return pbkdf2Sync(passphrase, saltSuffix, PBKDF2_ITERATION_COUNT, pbKeyLen, 'sha1');
}
