const pino = require('pino');
const {config} = require('./config');

/** Drops other properties, because Sequelize errors carry the statement and its parameters. */
function serializeError({name, code, message, stack}) {
  return {name, code, message, stack};
}

const logger = pino({level: config.logLevel, serializers: {err: serializeError}});

module.exports = {logger};
