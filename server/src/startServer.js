const {once} = require('node:events');
const http = require('node:http');
const {config} = require('./config/config');
const {assertDatabaseIsReady, sequelize} = require('./config/database');
const {createApp} = require('./createApp');
const {applyTimeouts} = require('./jobs/applyTimeouts');
const {deleteOldData} = require('./jobs/deleteOldData');
const {startJob} = require('./jobs/startJob');
const {connectRedisAdapter} = require('./sockets/connectRedisAdapter');
const {createSocketServer} = require('./sockets/createSocketServer');
const {MINUTE_MS} = require('./utils/time');

const TIMEOUT_CHECK_INTERVAL_MS = 250;
const CLEANUP_INTERVAL_MS = 10 * MINUTE_MS;
const SHUTDOWN_GRACE_MS = 5000;

async function startServer() {
  await assertDatabaseIsReady();

  const {io, notifier} = createSocketServer();
  const httpServer = http.createServer(createApp(notifier));
  io.attach(httpServer);
  const closeRedis = config.redisUrl ? await connectRedisAdapter(io, config.redisUrl) : null;
  await once(httpServer.listen(config.port, config.host), 'listening');

  const stopTimeoutJob = startJob('timeouts', TIMEOUT_CHECK_INTERVAL_MS, () =>
    applyTimeouts(notifier),
  );
  const stopCleanupJob = startJob('cleanup', CLEANUP_INTERVAL_MS, deleteOldData);

  /** Lets requests in progress finish. Clients see a closed transport, and reconnect. */
  async function stopServer() {
    await Promise.all([stopTimeoutJob(), stopCleanupJob()]);
    const graceTimer = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_GRACE_MS);
    await io.close();
    clearTimeout(graceTimer);
    await closeRedis?.();
    await sequelize.close();
  }

  return {port: httpServer.address().port, stopServer};
}

module.exports = {startServer};
