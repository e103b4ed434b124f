import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';

const ERROR_TEXTS = {
  NETWORK_ERROR: 'No network. Check your connection and try again.',
  INVALID_EMAIL: 'Enter an e-mail address such as name@example.com',
  NAME_REQUIRED: 'Enter your name',
  INVALID_CODE: 'That code is wrong or has expired. Check it or send a new one.',
  INVALID_REQUEST: 'The server didn’t accept that. Check it and try again.',
  MAIL_FAILED: 'We couldn’t send the e-mail. Check the address and try again.',
  UNAUTHORIZED: 'You were signed out. Sign in and try again.',
  UNEXPECTED_RESPONSE:
    'No Cueline server answered at this address. Check the address and your network.',
  SERVICE_UNAVAILABLE: 'The server is unavailable. Try again in a moment.',
  INVALID_SERVER_URL: 'Enter an address such as live.example.com',
  HTTPS_REQUIRED: 'The address must start with https://',
};

/** Returns the text for a failed request or for invalid sign-in input. */
export function getAccountErrorText({code, retryAfterSec}) {
  if (code === 'RATE_LIMITED') {
    const delay = retryAfterSec
      ? formatDistanceStrict(retryAfterSec * 1000, 0, {roundingMethod: 'ceil'})
      : 'a moment';
    return `Too many attempts. Try again in ${delay}.`;
  }
  return ERROR_TEXTS[code] ?? 'Something went wrong. Try again.';
}
