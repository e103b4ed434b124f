import {isPassphraseMissing} from '../streaming/connection/socketOptions';

/** True when an endpoint of `profile` is encrypted and this phone lacks its passphrase. */
export function hasMissingPassphrase({outbound, inbound}) {
  return [outbound, inbound].filter(Boolean).some(isPassphraseMissing);
}

/** True when `guest` has an encrypted endpoint, and the server has no ciphertext for their key. */
export function isAwaitingPassphrases({endpoints, hasEncryptedPassphrases}) {
  return !hasEncryptedPassphrases && hasMissingPassphrase(endpoints);
}
