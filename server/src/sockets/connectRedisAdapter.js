const {createAdapter} = require('@socket.io/redis-adapter');
const {Redis} = require('ioredis');
const {logger} = require('../config/logger');

/** The adapter ignores the promise of `publish`, so a rejection would end the process. */
class Publisher extends Redis {
  publish(channel, message) {
    return super.publish(channel, message).catch(error => {
      logger.debug({err: error}, 'Event not published to Redis');
    });
  }
}

/** Carries events between processes. Resolves to a function that closes the Redis connections. */
async function connectRedisAdapter(io, redisUrl) {
  // Without a queue, an outage neither grows memory nor replays stale commands afterwards.
  const publisher = new Publisher(redisUrl, {lazyConnect: true, enableOfflineQueue: false});
  const subscriber = new Redis(redisUrl, {lazyConnect: true, maxRetriesPerRequest: null});
  const clients = [publisher, subscriber];
  const disconnectClients = () => clients.forEach(client => client.disconnect());

  clients.forEach(client => client.on('error', error => logger.warn({err: error}, 'Redis error')));
  try {
    await Promise.all(clients.map(client => client.connect()));
  } catch (error) {
    disconnectClients();
    const {host, port} = publisher.options;
    throw new Error(`Cannot connect to Redis at ${host}:${port}. Check REDIS_URL.`, {cause: error});
  }
  io.adapter(createAdapter(publisher, subscriber));

  // Removals and revocations may have been missed during an outage. Closing the transports makes
  // each client authenticate and send hello again.
  subscriber.on('ready', () => io.of('/').sockets.forEach(socket => socket.conn.close()));

  return async function closeRedis() {
    if (subscriber.status === 'ready') {
      // Waits for the replies to the adapter's unsubscribe commands.
      await subscriber.quit();
    }
    disconnectClients();
  };
}

module.exports = {connectRedisAdapter};
