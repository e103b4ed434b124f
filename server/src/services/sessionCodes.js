const {randomInt} = require('node:crypto');

/** Omits O, 0, I and 1, which readers confuse. */
const CODE_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const CODE_LENGTH = 6;
const CODE_PATTERN = new RegExp(`^[${CODE_ALPHABET}]{${CODE_LENGTH}}$`);

function generateSessionCode() {
  const pickCharacter = () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)];
  return Array.from({length: CODE_LENGTH}, pickCharacter).join('');
}

/** Ignores case, spaces and dashes. Returns null when `text` cannot be a session code. */
function parseSessionCode(text) {
  const code = text.replace(/[\s\p{Dash}]/gu, '').toUpperCase();
  return CODE_PATTERN.test(code) ? code : null;
}

module.exports = {generateSessionCode, parseSessionCode};
