const QUOTE_PAIRS = ['""', "''", '``', '“”', '‘’', '„“', '«»', '<>'];

/** Removes the white space and the one pair of quotes that surround pasted text. */
export function trimPastedText(text) {
  const trimmedText = text.trim();
  const outerCharacters = trimmedText.slice(0, 1) + trimmedText.slice(1).slice(-1);
  return QUOTE_PAIRS.includes(outerCharacters) ? trimmedText.slice(1, -1).trim() : trimmedText;
}
