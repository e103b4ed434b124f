import {normalizeDisplayName} from '../account/displayName';
import {CodedError} from '../utils/CodedError';
import {isSessionCode, SESSION_CODE_LENGTH} from './parseInvite';

/** Returns `{code, displayName, serverUrl}` with a normalized name, or throws a CodedError. */
export function validateJoinRequest({code, name, serverUrl}) {
  if (code.length < SESSION_CODE_LENGTH) {
    const message = `code must have ${SESSION_CODE_LENGTH} characters, received ${code.length}`;
    throw new CodedError('CODE_INCOMPLETE', message);
  }
  if (!isSessionCode(code)) {
    throw new CodedError('CODE_AMBIGUOUS', `code must omit O, 0, I and 1, received ${code}`);
  }
  if (!serverUrl) {
    throw new CodedError('SERVER_UNKNOWN', 'serverUrl is required when the build has no default');
  }
  const displayName = normalizeDisplayName(name);
  if (!displayName) {
    throw new CodedError('NAME_REQUIRED', 'name must not be blank');
  }
  return {code, displayName, serverUrl};
}
