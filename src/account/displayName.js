export const MAX_DISPLAY_NAME_LENGTH = 40;

/** Returns the name with single spaces. It is empty when `text` is only white space. */
export function normalizeDisplayName(text) {
  return text.trim().replace(/\s+/g, ' ');
}
