import {trimPastedText} from '../utils/trimPastedText';

const EMAIL_PATTERN = /^[^\s@,;<>"]+@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/;
const NAMED_ADDRESS_PATTERN = /^[^<]*<([^<>]+)>$/;
const MAX_EMAIL_LENGTH = 254;

/** Returns the lower-case address in `text`, which may read `Name <address>`, or null. */
export function parseEmail(text) {
  const email = trimPastedText(text)
    .replace(NAMED_ADDRESS_PATTERN, '$1')
    .replace(/^mailto:/i, '')
    .toLowerCase();
  return email.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(email) ? email : null;
}
