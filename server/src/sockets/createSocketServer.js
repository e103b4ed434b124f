const {Server} = require('socket.io');
const {config} = require('../config/config');
const {authenticateSocket} = require('./authenticateSocket');
const {createNotifier} = require('./createNotifier');
const {handleConnection} = require('./handleConnection');

const MAX_EVENT_BYTES = 16 * 1024;

/** Each side detects a dead connection within the sum of these. */
const PING_INTERVAL_MS = 10000;
const PING_TIMEOUT_MS = 10000;

function createSocketServer() {
  const io = new Server({
    serveClient: false,
    cors: {origin: config.corsOrigins},
    maxHttpBufferSize: MAX_EVENT_BYTES,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_TIMEOUT_MS,
  });
  const notifier = createNotifier(io);
  io.use(authenticateSocket);
  io.on('connection', socket => handleConnection(socket, notifier));
  return {io, notifier};
}

module.exports = {createSocketServer};
