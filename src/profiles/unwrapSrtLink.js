import {parseQuery, parseQueryEntries} from '../utils/parseQuery';

const GROVE_PATTERN = /^larix:\/\/set\/v1\/?\?/i;
const GROVE_KEY_PATTERN = /^conn\[\d*\]\[(\w+)\]$/;
const GROVE_CALL_MODES = {c: 'caller', l: 'listener', r: 'rendezvous'};
const PLAY_PRO_PATTERN = /^https:\/\/[^/?]+\/(play|stream)\/?\?/i;

const isSrtUrl = url => /^srt:\/\//i.test(url);

/** A Grove link lists its connections in order, so a repeated field starts the next one. */
function parseGroveConnections(link) {
  const connections = [{}];
  for (const [key, value] of parseQueryEntries(link)) {
    const field = GROVE_KEY_PATTERN.exec(key)?.[1];
    if (field) {
      if (field in connections.at(-1)) {
        connections.push({});
      }
      connections.at(-1)[field] = value;
    }
  }
  return connections;
}

function unwrapGroveLink(link) {
  const connection = parseGroveConnections(link).find(({url}) => isSrtUrl(url));
  if (!connection) {
    return null;
  }
  const groveOptions = Object.entries({
    mode: GROVE_CALL_MODES[connection.srtmode?.toLowerCase()],
    latency: connection.srtlatency,
    passphrase: connection.srtpass,
    pbkeylen: connection.srtpbkl,
    streamid: connection.srtstreamid,
  }).filter(([, value]) => value);
  return {
    url: connection.url,
    options: {...parseQuery(connection.url), ...Object.fromEntries(groveOptions)},
  };
}

/** Returns `{url, options}` from an SRT, Larix Grove or Haivision Play Pro link, otherwise null. */
export function unwrapSrtLink(link) {
  if (GROVE_PATTERN.test(link)) {
    return unwrapGroveLink(link);
  }
  const url = PLAY_PRO_PATTERN.test(link) ? parseQuery(link).url : link;
  return isSrtUrl(url) ? {url, options: parseQuery(url)} : null;
}
