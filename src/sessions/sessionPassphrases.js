/** True when an endpoint of `profile` is encrypted and this phone lacks its passphrase. */
export function isPassphraseMissing({outbound, inbound}) {
  return [outbound, inbound].some(endpoint => endpoint?.hasPassphrase && !endpoint.passphrase);
}

/** True when `guest` has an encrypted endpoint, and the server has no ciphertext for their key. */
export function isAwaitingPassphrases({endpoints, hasEncryptedPassphrases}) {
  return !hasEncryptedPassphrases && isPassphraseMissing(endpoints);
}
