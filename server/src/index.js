const {logger} = require('./config/logger');
const {startServer} = require('./startServer');

const SHUTDOWN_TIMEOUT_MS = 10000;

function exitWithError(error) {
  logger.fatal({err: error}, error.message);
  process.exit(1);
}

/** The listeners stay, because npm forwards a signal that the terminal has already delivered. */
function waitForStopSignal() {
  return new Promise(resolve => {
    process.on('SIGINT', resolve);
    process.on('SIGTERM', resolve);
  });
}

async function runServer() {
  const {port, stopServer} = await startServer();
  const stopSignal = waitForStopSignal();
  logger.info({port}, 'Server listening');

  logger.info({signal: await stopSignal}, 'Server stopping');
  const timeoutError = new Error(`Shutdown took more than ${SHUTDOWN_TIMEOUT_MS} ms`);
  setTimeout(exitWithError, SHUTDOWN_TIMEOUT_MS, timeoutError).unref();
  await stopServer();
}

// Node's own report would print a Sequelize error's statement and parameters.
process.on('uncaughtException', exitWithError);
runServer().catch(exitWithError);
