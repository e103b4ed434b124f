/** In a session, the server has already replaced `{slot}` by the guest's number. */
const DEFAULT_SLOT_NUMBER = '1';

export function isPassphraseMissing({hasPassphrase, passphrase}) {
  return hasPassphrase && !passphrase;
}

/** Converts an endpoint to the engine's SocketOptions, which omit unset values. */
export function toSocketOptions({host, port, latencyMs, pbKeyLen, streamId, passphrase}) {
  const options = {host, port, latencyMs, pbKeyLen};
  if (streamId) {
    options.streamId = streamId.replaceAll('{slot}', DEFAULT_SLOT_NUMBER);
  }
  if (passphrase) {
    options.passphrase = passphrase;
  }
  return options;
}
