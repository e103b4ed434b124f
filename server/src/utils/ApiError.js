const STATUS_BY_CODE = {
  INVALID_REQUEST: 400,
  UNAUTHORIZED: 401,
  INVALID_CODE: 401,
  FORBIDDEN: 403,
  SESSION_LOCKED: 403,
  PARTICIPANT_REMOVED: 403,
  NOT_FOUND: 404,
  SESSION_NOT_FOUND: 404,
  PARTICIPANT_NOT_FOUND: 404,
  COMMAND_NOT_FOUND: 404,
  METHOD_NOT_ALLOWED: 405,
  ALREADY_HOST: 409,
  COMMAND_NOT_PENDING: 409,
  ID_CONFLICT: 409,
  NOT_IN_SESSION: 409,
  PUBLIC_KEY_CHANGED: 409,
  SESSION_CLOSED: 409,
  SESSION_EXPIRED: 409,
  SESSION_FULL: 409,
  PAYLOAD_TOO_LARGE: 413,
  UNSUPPORTED_MEDIA_TYPE: 415,
  RATE_LIMITED: 429,
  INTERNAL_ERROR: 500,
  MAIL_FAILED: 502,
  SERVICE_UNAVAILABLE: 503,
};

/** An error that is safe to send to a client, over HTTP or in an acknowledgement. */
class ApiError extends Error {
  constructor(code, message, {retryAfterSec} = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
    this.retryAfterSec = retryAfterSec;
  }

  toJSON() {
    return {code: this.code, message: this.message, retryAfterSec: this.retryAfterSec};
  }
}

module.exports = {ApiError};
