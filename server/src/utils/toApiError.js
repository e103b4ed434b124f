const {ForeignKeyConstraintError} = require('sequelize');
const {isTransientDatabaseError} = require('../config/database');
const {logger} = require('../config/logger');
const {ApiError} = require('./ApiError');

/** Logs an unexpected error, and replaces it by one that reveals no internals. */
function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof ForeignKeyConstraintError) {
    return new ApiError('NOT_FOUND', 'The user or session was deleted during the request');
  }
  if (isTransientDatabaseError(error)) {
    logger.warn({err: error}, 'Database unavailable');
    return new ApiError('SERVICE_UNAVAILABLE', 'The database is unavailable');
  }
  logger.error({err: error}, 'Unexpected error');
  return new ApiError('INTERNAL_ERROR', 'The server failed to handle the request');
}

module.exports = {toApiError};
