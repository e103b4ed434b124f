import {CodedError} from '../utils/CodedError';
import {trimPastedText} from '../utils/trimPastedText';
import {DEFAULT_KEY_LENGTH, DEFAULT_LATENCY_MS, LATENCY_MS_RANGE} from './profileOptions';
import {validateEndpoint} from './profileSchema';
import {unwrapSrtLink} from './unwrapSrtLink';

const MAX_LINK_LENGTH = 8192;
const LATENCY_KEYS = ['latency', 'tsbpddelay', 'rcvlatency', 'peerlatency'];
const MICROSECONDS_PER_MS = 1000;
const CALL_MODE_ALIASES = {client: 'caller', server: 'listener'};
const AUTHORITY_PATTERN = /^srt:\/\/([^/?]*?)(?::([^:\]/?]*))?(?:[/?]|$)/i;

/** The message omits the link, because a link may hold a passphrase. */
class SrtUrlError extends CodedError {
  constructor(field, code) {
    super(code, `SRT link field "${field}" failed validation with ${code}`);
    this.name = 'SrtUrlError';
    this.field = field;
  }
}

function getCallMode(host, {mode, adapter}) {
  if (mode) {
    return CALL_MODE_ALIASES[mode.toLowerCase()] ?? mode.toLowerCase();
  }
  if (!host) {
    return 'listener';
  }
  return adapter ? 'rendezvous' : 'caller';
}

/** OBS and ffmpeg write microseconds. The valid ranges of the two units do not overlap. */
function parseLatencyMs(text) {
  const convertedMs = Number(text) / MICROSECONDS_PER_MS;
  const isMicroseconds = convertedMs >= LATENCY_MS_RANGE.min && convertedMs <= LATENCY_MS_RANGE.max;
  return isMicroseconds ? Math.round(convertedMs) : Number(text);
}

function getLatencyMs(options) {
  const latenciesMs = LATENCY_KEYS.map(key => options[key])
    .filter(Boolean)
    .map(parseLatencyMs);
  return latenciesMs.length > 0 ? Math.max(...latenciesMs) : DEFAULT_LATENCY_MS;
}

/**
 * Returns the SrtEndpoint in an SRT, Larix Grove or Haivision Play Pro link.
 * Throws an error whose `field` is `url` or the name of the invalid field.
 */
export function parseSrtUrl(text) {
  const link = text.length <= MAX_LINK_LENGTH && unwrapSrtLink(trimPastedText(text));
  if (!link) {
    throw new SrtUrlError('url', 'INVALID');
  }
  const {url, options} = link;
  const [, host, port] = AUTHORITY_PATTERN.exec(url);
  if (host.includes(':') && !host.startsWith('[')) {
    throw new SrtUrlError('host', 'INVALID');
  }
  const callMode = getCallMode(host, options);

  const {value, errorCodes} = validateEndpoint({
    callMode,
    host: callMode === 'listener' ? host || options.adapter : host,
    port,
    streamId: options.streamid,
    passphrase: options.passphrase,
    latencyMs: getLatencyMs(options),
    pbKeyLen: options.pbkeylen && options.pbkeylen !== '0' ? options.pbkeylen : DEFAULT_KEY_LENGTH,
  });
  if (errorCodes) {
    const [[field, code]] = Object.entries(errorCodes);
    throw new SrtUrlError(field, code);
  }
  return value;
}
