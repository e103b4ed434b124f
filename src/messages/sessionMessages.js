import {millisecondsInMinute} from 'date-fns/constants';
import {formatDistanceStrict} from 'date-fns/formatDistanceStrict';

import {isAwaitingPassphrases} from '../sessions/sessionPassphrases';
import {MAX_RETRY_COUNT} from '../streaming/retryPolicy';
import {formatAddress, formatBitrate} from '../utils/format';
import {getAccountErrorText} from './accountMessages';
import {getStreamErrorText} from './streamMessages';

const ERROR_TEXTS = {
  CODE_INCOMPLETE: 'Enter all 6 characters of the code',
  CODE_AMBIGUOUS: 'Session not found',
  SESSION_NOT_FOUND: 'Session not found',
  SESSION_FULL: 'Session full',
  SESSION_LOCKED: 'Session locked',
  PARTICIPANT_REMOVED: 'You were removed from this session',
  ALREADY_HOST: 'This is your own session',
  NOT_AN_INVITE: 'That isn’t a Cueline invite',
  INVALID_INVITE: 'That invite link is incomplete',
  INSECURE_INVITE: 'That invite’s server isn’t secure',
  SERVER_UNKNOWN: 'Cueline doesn’t know your studio yet',
  PASSPHRASE_MISSING:
    'This profile’s passphrase isn’t on this phone. Edit the profile to enter it.',
  SESSION_CLOSED: 'This session is closed.',
  SESSION_EXPIRED: 'This session has expired.',
};

const CODE_ERROR_ADVICE = {
  CODE_INCOMPLETE: 'You can also paste the invite link.',
  CODE_AMBIGUOUS: 'Codes never contain O, 0, I or 1. Check those characters.',
  SESSION_NOT_FOUND: 'Check the code with your producer.',
  SESSION_FULL: 'Ask your producer to make room for you.',
  SESSION_LOCKED: 'Ask your producer to unlock it, then try again.',
  PARTICIPANT_REMOVED: 'Ask your producer for a new invite.',
  ALREADY_HOST: 'Enter its code on the guest’s phone.',
  NOT_AN_INVITE: 'Use the link, QR code or 6-character code from your producer.',
  INVALID_INVITE: 'Ask your producer to send it again, or type the code.',
  INSECURE_INVITE: 'Ask your producer for a link that starts with https://',
  SERVER_UNKNOWN: 'Open or paste the invite link, or scan the QR code.',
};

const GUEST_LIMIT_ADVICE = {
  FIXED_STREAM_ID: 'To fit more, put {slot} in the profile’s stream ID and create a new session.',
  ENDPOINT_COLLISION:
    'To fit more, move the profile’s send and return ports further apart and create a new session.',
  PORT_RANGE: 'To fit more, give the profile a lower port and create a new session.',
};

/** Returns the text for a failed join or a failed change to a session. */
export function getSessionErrorText(error) {
  return ERROR_TEXTS[error.code] ?? getAccountErrorText(error);
}

/** Returns the next step after an error that concerns the code, and undefined for any other. */
export function getCodeErrorAdvice(error) {
  return CODE_ERROR_ADVICE[error?.code];
}

export function getCapacityText({maxGuestCount, guestLimitReason}) {
  const capacity = `Room for ${maxGuestCount} ${maxGuestCount === 1 ? 'guest' : 'guests'}.`;
  return [capacity, GUEST_LIMIT_ADVICE[guestLimitReason]].filter(Boolean).join(' ');
}

export function getEndpointText(endpoint) {
  if (endpoint.callMode === 'listener') {
    return `Guest’s phone listens on port ${endpoint.port}`;
  }
  return [formatAddress(endpoint), endpoint.streamId].filter(Boolean).join(' · ');
}

export function getEndTitle({endReason}) {
  return endReason === 'expired' ? 'Session expired' : 'Session closed';
}

export function getExpiryText({expiresAt}, nowMs) {
  const remainingMs = Date.parse(expiresAt) - nowMs;
  return remainingMs < millisecondsInMinute
    ? 'Expires in under a minute'
    : `Expires in ${formatDistanceStrict(remainingMs, 0, {roundingMethod: 'floor'})}`;
}

export function getLastSeenText({lastSeenAt}, nowMs) {
  const elapsedMs = nowMs - Date.parse(lastSeenAt);
  return elapsedMs < millisecondsInMinute
    ? 'Last seen just now'
    : `Last seen ${formatDistanceStrict(elapsedMs, 0, {roundingMethod: 'floor'})} ago`;
}

function getIdleText(guest) {
  const {isLiveScreenActive, isCameraReady, batteryPct} = guest.state;
  if (!isLiveScreenActive) {
    return 'Away from the Live screen';
  }
  if (isAwaitingPassphrases(guest)) {
    return 'Waiting for the passphrase';
  }
  if (isCameraReady === false) {
    return 'Camera not ready';
  }
  return typeof batteryPct === 'number' ? `Ready · battery ${Math.round(batteryPct)}%` : 'Ready';
}

/** Returns one line on an online guest. `telemetry` is their latest record, or null. */
export function getGuestStatusText(guest, telemetry) {
  const {runState, attemptCount, lastError} = guest.state ?? {};
  switch (runState) {
    case 'idle':
      return getIdleText(guest);
    case 'connecting':
      return 'Starting the stream';
    case 'live':
      return telemetry?.linkHealth
        ? `${formatBitrate(telemetry.sendKbps)} · ${Math.round(telemetry.rttMs)} ms · ${telemetry.lossPct.toFixed(1)}% loss`
        : 'Waiting for figures';
    case 'reconnecting':
      return attemptCount ? `Attempt ${attemptCount} of ${MAX_RETRY_COUNT}` : 'Connection lost';
    case 'error':
      return getStreamErrorText(lastError, {endpoint: guest.endpoints.outbound}).title;
    default:
      return 'Joining';
  }
}
