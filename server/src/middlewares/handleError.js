const {ApiError} = require('../utils/ApiError');
const {toApiError} = require('../utils/toApiError');

/** Express, its body parser and the OpenAPI validator mark their refusals with `status`. */
const CODE_BY_STATUS = {
  400: 'INVALID_REQUEST',
  401: 'UNAUTHORIZED',
  404: 'NOT_FOUND',
  405: 'METHOD_NOT_ALLOWED',
  413: 'PAYLOAD_TOO_LARGE',
  415: 'UNSUPPORTED_MEDIA_TYPE',
};

function convertError(error) {
  const code = CODE_BY_STATUS[error.status];
  if (error instanceof ApiError || !code) {
    return toApiError(error);
  }
  // Unlike the validator's summary, `path` names an unexpected property.
  const details = error.errors?.map(({path, message}) => `${path}: ${message}`).join('; ');
  return new ApiError(code, details ?? error.message);
}

function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const apiError = convertError(error);
  if (apiError.retryAfterSec) {
    response.set('Retry-After', apiError.retryAfterSec);
  }
  response.status(apiError.status).json(apiError);
}

module.exports = {handleError};
