const {findSchemaViolation, openApiDocument} = require('../config/openApi');
const {ApiError} = require('../utils/ApiError');

/** Payloads are stored and relayed, and Socket.IO's encoder overflows the stack on deep nesting. */
const MAX_PAYLOAD_DEPTH = 8;

const eventDefinitions = new Map(Object.entries(openApiDocument['x-socket-events'].client));

function isShallowJson(value, remainingDepth) {
  if (value === null || typeof value !== 'object') {
    return true;
  }
  return (
    remainingDepth > 0 &&
    !Buffer.isBuffer(value) &&
    Object.values(value).every(child => isShallowJson(child, remainingDepth - 1))
  );
}

function validateEvent(eventName, payload) {
  const definition = eventDefinitions.get(eventName);
  if (!definition) {
    throw new ApiError('INVALID_REQUEST', `Unknown event ${eventName}`);
  }
  if (!isShallowJson(payload, MAX_PAYLOAD_DEPTH)) {
    throw new ApiError(
      'INVALID_REQUEST',
      `payload must be JSON of depth ${MAX_PAYLOAD_DEPTH} or less`,
    );
  }
  const violation = definition.payload && findSchemaViolation(definition.payload, payload);
  if (violation) {
    throw new ApiError('INVALID_REQUEST', violation);
  }
}

module.exports = {validateEvent};
