import {formatAddress, formatCodec, formatFps, formatKbps} from '../utils/format';

const describeAddress = endpoint => (endpoint ? formatAddress(endpoint) : 'the other side');

const ERROR_TEXTS = {
  CONNECTION_LOST: () => ({
    title: 'Connection lost',
    message: 'The other side stopped answering. Check the network and that it is still running.',
  }),
  DECODER_FAILED: () => ({
    title: 'Can’t play this feed',
    message: 'This phone could not decode it. Retry, or ask for H.264 at a lower resolution.',
  }),
  ENCODER_FAILED: () => ({
    title: 'Encoder stopped',
    message:
      'This phone could not encode the stream. Retry, or lower the resolution or frame rate.',
  }),
  ENCRYPTION_MISMATCH: () => ({
    title: 'Passphrase mismatch',
    message: 'Only one side has a passphrase. Set the same one on both sides.',
  }),
  HANDSHAKE_FAILED: ({endpoint}) => ({
    title: 'Can’t connect',
    message: `The call to ${describeAddress(endpoint)} failed. It may be busy with another caller.`,
  }),
  HOST_NOT_FOUND: ({endpoint}) => ({
    title: 'Host not found',
    message: `Check the spelling of ${endpoint?.host ?? 'the host'}.`,
  }),
  INVALID_OPTION: () => ({
    title: 'Settings not accepted',
    message: 'Check the profile’s passphrase, key length, stream ID and latency.',
  }),
  LISTENER_CLOSED: () => ({
    title: 'Stopped listening',
    message: 'The phone closed the port. Retry to listen again.',
  }),
  NO_ANSWER: ({endpoint}) => ({
    title: `No answer from ${describeAddress(endpoint)}`,
    message: 'Check the host and port, and that the other side is listening.',
  }),
  NO_DATA: () => ({
    title: 'No signal',
    message: 'Nothing is arriving. Check that the source is sending.',
  }),
  NO_NETWORK: () => ({
    title: 'No network',
    message: 'Connect to Wi-Fi or mobile data.',
  }),
  PASSPHRASE_MISMATCH: () => ({
    title: 'Passphrase mismatch',
    message: 'The other side uses a different passphrase. Set the same one on both sides.',
  }),
  PASSPHRASE_MISSING: () => ({
    title: 'Passphrase missing',
    message: 'This stream is encrypted, but its passphrase is not on this phone. Enter it again.',
  }),
  PORT_IN_USE: () => ({
    title: 'The port is in use',
    message: 'Close the app that is using it, or choose another port.',
  }),
  SERVER_REFUSED: () => ({
    title: 'The server refused',
    message: 'Check the stream ID and passphrase.',
  }),
  UNPLAYABLE_FEED: () => ({
    title: 'Nothing to play',
    message: 'Data is arriving, but no picture. Ask for MPEG-TS with a keyframe every few seconds.',
  }),
  UNSUPPORTED_CODEC: ({errorDetail}) => ({
    title: `${errorDetail ?? 'This format'} is not supported`,
    message: 'Ask for H.264 or HEVC video with AAC audio.',
  }),
};

const UNKNOWN_ERROR_TEXT = {title: 'The stream stopped', message: 'Retry to connect again.'};

const FALLBACK_VALUE_FORMATTERS = {
  codec: formatCodec,
  fps: formatFps,
  resolution: String,
  bitrateKbps: formatKbps,
};

const LINK_HEALTH_TEXTS = {
  good: 'The connection is good.',
  reduced: 'The connection is slow, so quality is lowered to stay on air.',
  lossy: 'Some packets are being lost and sent again.',
  poor: 'The connection is poor, and the picture may break up.',
};

/** Returns `{title, message}` for a stream's `lastError` or the result of a connection test. */
export function getStreamErrorText(errorCode, context = {}) {
  return ERROR_TEXTS[errorCode]?.(context) ?? UNKNOWN_ERROR_TEXT;
}

export function getFallbackText(requestedVideo, effectiveVideo, fallbackApplied) {
  const changes = fallbackApplied.map(field => {
    const formatValue = FALLBACK_VALUE_FORMATTERS[field];
    return `${formatValue(effectiveVideo[field])} instead of ${formatValue(requestedVideo[field])}`;
  });
  return `Using ${changes.join(', ')}`;
}

/** `telemetry` is one record, local or relayed from a guest. */
export function getLinkHealthText(telemetry) {
  return LINK_HEALTH_TEXTS[telemetry?.linkHealth] ?? 'Measuring the connection…';
}
