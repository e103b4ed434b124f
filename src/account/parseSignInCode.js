export const SIGN_IN_CODE_LENGTH = 6;

const EMBEDDED_CODE_PATTERN = /\b\d{3}[ -]?\d{3}\b/;

/**
 * Returns the digits of the code field's `text` after an edit, which may be a partial code. A pasted
 * code replaces `previousCode`, although the field reports it as appended.
 */
export function parseSignInCode(text, previousCode) {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const [codeText] = EMBEDDED_CODE_PATTERN.exec(insertedText) ?? [text];
  return codeText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}
