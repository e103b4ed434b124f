const QUOTE_PAIRS = ['""', "''", '``', '“”', '‘’', '„“', '«»', '<>'];

/** White space, and the zero-width and direction marks that chat and contacts apps add on copying. */
const PADDING = '[\\s\\u200B-\\u200F\\u202A-\\u202E\\u2060-\\u2069]+';
const OUTER_PADDING_PATTERN = new RegExp(`^${PADDING}|${PADDING}$`, 'g');

const trimPadding = text => text.replace(OUTER_PADDING_PATTERN, '');

/** Removes the invisible characters and the one pair of quotes that surround pasted text. */
export function trimPastedText(text) {
  const trimmedText = trimPadding(text);
  const outerCharacters = trimmedText.slice(0, 1) + trimmedText.slice(1).slice(-1);
  return QUOTE_PAIRS.includes(outerCharacters)
    ? trimPadding(trimmedText.slice(1, -1))
    : trimmedText;
}
