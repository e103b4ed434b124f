/** Splits `text` at the first `separator`. The second part is empty when there is none. */
function splitOnce(text, separator) {
  const index = text.indexOf(separator);
  return index === -1 ? [text, ''] : [text.slice(0, index), text.slice(index + separator.length)];
}

/** Decodes once. `+`, a stray `%` and escapes that are not UTF-8 stay literal. */
function decodePercentEscapes(text) {
  return text.replace(/(%[0-9a-f]{2})+/gi, escapes => {
    try {
      return decodeURIComponent(escapes);
    } catch {
      return escapes;
    }
  });
}

/** Returns the `[key, value]` pairs after the first `?` of `url`, with lower-case keys. */
export function parseQueryEntries(url) {
  const [, query] = splitOnce(url, '?');
  return query
    .split('&')
    .filter(Boolean)
    .map(pair => splitOnce(pair, '=').map(decodePercentEscapes))
    .map(([key, value]) => [key.toLowerCase(), value]);
}

export function parseQuery(url) {
  return Object.fromEntries(parseQueryEntries(url));
}
