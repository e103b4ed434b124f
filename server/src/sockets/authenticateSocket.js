const {logger} = require('../config/logger');
const {rateLimits} = require('../services/rateLimits');
const {findAccessToken, isTokenRevoked} = require('../services/tokenService');

/** A client retries after a closed transport, but not after a refusal or a disconnect packet. */
function closeForRetry(socket, error) {
  logger.warn({err: error}, 'Socket authentication did not complete');
  socket.conn.close();
}

async function authenticateSocket(socket, next) {
  try {
    const {token} = socket.handshake.auth;
    const accessToken = typeof token === 'string' && (await findAccessToken(token));
    if (!accessToken) {
      const refusal = new Error('auth.token is missing, invalid or revoked');
      refusal.data = {code: 'UNAUTHORIZED', message: refusal.message};
      next(refusal);
      return;
    }
    await rateLimits.requestsByUser.consumePoint(accessToken.userId);
    socket.data.userId = accessToken.userId;
    socket.data.tokenHash = accessToken.tokenHash;
    next();
  } catch (error) {
    closeForRetry(socket, error);
  }
}

/** Catches a revocation that ran after the handshake's lookup but before the socket had rooms. */
async function disconnectIfRevoked(socket) {
  try {
    if (await isTokenRevoked(socket.data.tokenHash)) {
      socket.disconnect(true);
    }
  } catch (error) {
    closeForRetry(socket, error);
  }
}

module.exports = {authenticateSocket, disconnectIfRevoked};
