import {
  LATENCY_MS_RANGE,
  MAX_NAME_LENGTH,
  MAX_STREAM_ID_BYTES,
  PASSPHRASE_BYTES_RANGE,
  PORT_RANGE,
} from '../profiles/profileOptions';

const formatRange = ({min, max}) => `${min}–${max}`;

const FIELD_RULES = {
  name: `Use at most ${MAX_NAME_LENGTH} characters`,
  host: 'Use a name or IP address, without the port',
  port: `Use ${formatRange(PORT_RANGE)}`,
  callMode: 'Use caller or listener; rendezvous isn’t supported',
  streamId: `Use at most ${MAX_STREAM_ID_BYTES} characters`,
  passphrase: `Leave empty or use ${formatRange(PASSPHRASE_BYTES_RANGE)} characters`,
  latencyMs: `Use ${formatRange(LATENCY_MS_RANGE)} ms`,
  pbKeyLen: 'Use 16, 24 or 32',
};

const REQUIRED_TEXTS = {name: 'Enter a name', host: 'Enter a host'};

const LINK_FIELD_NAMES = {
  port: 'port',
  callMode: 'mode',
  streamId: 'stream ID',
  passphrase: 'passphrase',
  latencyMs: 'latency',
  pbKeyLen: 'key length',
};

export function getFieldErrorText(field, errorCode) {
  if (errorCode === 'TOO_MANY_BYTES') {
    return 'Too long: accented letters and emoji count as 2–4 characters';
  }
  return (errorCode === 'REQUIRED' && REQUIRED_TEXTS[field]) || FIELD_RULES[field];
}

/** Returns the text for an error thrown by `parseSrtUrl`. */
export function getLinkErrorText({field, code}) {
  if (field === 'url') {
    return 'That isn’t an SRT link. It should look like srt://host:port.';
  }
  if (field === 'host') {
    return 'Check the link’s host. Use a name, an IP address, or IPv6 in [brackets].';
  }
  return `Check the link’s ${LINK_FIELD_NAMES[field]}. ${getFieldErrorText(field, code)}.`;
}

export function getEndpointTitle(mode, endpointName) {
  if (endpointName === 'outbound') {
    return 'Send to';
  }
  return mode === 'duplex' ? 'Return feed' : 'Play from';
}
