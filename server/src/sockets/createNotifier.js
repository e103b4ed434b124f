const {config} = require('../config/config');
const {logger} = require('../config/logger');
const {serializeCommand, serializeCommandForGuest} = require('../services/serializers');
const {coalesceByKey} = require('../utils/coalesceByKey');
const {getParticipantRoom, getTokenRoom, getUserRoom} = require('./rooms');
const {syncSession} = require('./syncSession');

const SESSION_CHANGED_EVENT = 'session:changed';

/** Returns the operations through which routes, events and jobs reach sockets in any process. */
function createNotifier(io) {
  const unsyncedSessionIds = new Set();

  // Each process reads a session for its own sockets, one read at a time, so that an older
  // snapshot can never overtake a newer one.
  const scheduleSync = coalesceByKey(async sessionId => {
    unsyncedSessionIds.delete(sessionId);
    try {
      await syncSession(io, sessionId);
    } catch (error) {
      unsyncedSessionIds.add(sessionId);
      logger.warn({err: error, sessionId}, 'Session sync failed');
    }
  });
  io.on(SESSION_CHANGED_EVENT, scheduleSync);

  /** Call after any change to a session or its participants. Never rejects. */
  function publishSession(sessionId) {
    if (config.redisUrl) {
      io.serverSideEmit(SESSION_CHANGED_EVENT, sessionId);
    }
    return scheduleSync(sessionId);
  }

  function disconnectRoom(room) {
    // The Redis adapter reaches even local sockets through Redis, which may be slow or down.
    io.local.in(room).disconnectSockets(true);
    io.in(room).disconnectSockets(true);
  }

  return {
    publishSession,
    publishSessions: sessionIds => Promise.all([...new Set(sessionIds)].map(publishSession)),
    retryFailedSyncs: () => Promise.all([...unsyncedSessionIds].map(scheduleSync)),
    disconnectToken: tokenHash => disconnectRoom(getTokenRoom(tokenHash)),
    disconnectUser: userId => disconnectRoom(getUserRoom(userId)),

    sendPassphrases({sessionId, userId, encryptedPassphrases}) {
      const room = getParticipantRoom(sessionId, userId);
      io.to(room).emit('passphrases:update', {sessionId, ...encryptedPassphrases});
    },
    sendTelemetry({sessionId, userId, hostId}, telemetry) {
      const room = getParticipantRoom(sessionId, hostId);
      // Extended in place: a spread copy doubles the cost of building the most frequent event.
      Object.assign(telemetry, {sessionId, userId, at: new Date().toISOString()});
      io.to(room).emit('telemetry', telemetry);
    },
    sendCommand(command) {
      const room = getParticipantRoom(command.sessionId, command.targetUserId);
      io.to(room).emit('command', serializeCommandForGuest(command));
    },
    sendCommandUpdate(command) {
      io.to(getUserRoom(command.senderId)).emit('command:update', serializeCommand(command));
    },
  };
}

module.exports = {createNotifier};
