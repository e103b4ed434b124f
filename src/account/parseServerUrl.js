import {PORT_RANGE} from '../profiles/profileOptions';
import {trimPastedText} from '../utils/trimPastedText';

const SERVER_URL_PATTERN =
  /^(?:(https?):\/\/)?([a-z0-9][a-z0-9.-]*|\[[0-9a-f:]+\])(?::(\d{1,5}))?((?:\/[\w.~-]+)*)\/*$/i;
const INVITE_PATH_PATTERN = /\/join\/[\w-]+\/?(\?.*)?$/i;
const DEFAULT_PORTS = {http: '80', https: '443'};

/**
 * Returns `{serverUrl}` in a canonical form that can be compared, or `{errorCode}`.
 * An address without a scheme is HTTPS, and an invite link gives its server.
 */
export function parseServerUrl(text, {isHttpAllowed}) {
  const match = SERVER_URL_PATTERN.exec(trimPastedText(text).replace(INVITE_PATH_PATTERN, ''));
  const [, typedScheme = 'https', host, port, path] = match ?? [];
  if (!match || Number(port) > PORT_RANGE.max) {
    return {errorCode: 'INVALID_SERVER_URL'};
  }
  const scheme = typedScheme.toLowerCase();
  if (scheme === 'http' && !isHttpAllowed) {
    return {errorCode: 'HTTPS_REQUIRED'};
  }
  const portSuffix = port && port !== DEFAULT_PORTS[scheme] ? `:${port}` : '';
  return {serverUrl: `${scheme}://${host.toLowerCase()}${portSuffix}${path}`};
}
