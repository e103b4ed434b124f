const pinoHttp = require('pino-http');
const {logger} = require('../config/logger');

function describeExchange(request, response, {responseTime}) {
  return {route: request.route?.path, status: response.statusCode, responseTime};
}

/** Logs the route pattern only: URLs hold session codes, and headers hold tokens and addresses. */
const logRequest = pinoHttp({
  logger,
  autoLogging: {ignore: request => ['/health', '/diagnostics'].includes(request.path)},
  serializers: {req: ({method}) => ({method})},
  customSuccessObject: describeExchange,
  customErrorObject: (request, response, error, fields) =>
    describeExchange(request, response, fields),
});

module.exports = {logRequest};
