const {hash} = require('node:crypto');
const {serializeParticipants, serializeSession} = require('../services/serializers');
const {getEndReason} = require('../services/sessionAccess');
const {findSessionWithParticipants} = require('../services/sessionService');
const {getSessionRoom} = require('./rooms');
const {endSubscription} = require('./subscriptions');

/** Skips a snapshot that differs only in heartbeats, so guests get none for each other's changes. */
function sendChangedSnapshot(socket, snapshot) {
  const subscription = socket.data.subscriptions.get(snapshot.sessionId);
  const participants = snapshot.participants.map(participant => ({
    ...participant,
    lastSeenAt: null,
  }));
  const snapshotHash = hash('sha256', JSON.stringify({...snapshot, participants}));
  if (subscription && subscription.snapshotHash !== snapshotHash) {
    subscription.snapshotHash = snapshotHash;
    socket.emit('participants', snapshot);
  }
}

/** Sends the stored state of a session, or its end, to its subscribers in this process. */
async function syncSession(io, sessionId) {
  // Listed before the query, so that no subscriber is newer than the rows that judge it.
  const sockets = await io.local.in(getSessionRoom(sessionId)).fetchSockets();
  if (sockets.length === 0) {
    return;
  }

  const session = await findSessionWithParticipants(sessionId);
  if (!session) {
    sockets.forEach(socket => endSubscription(socket, sessionId, 'closed'));
    return;
  }

  const serializedSession = serializeSession(session);
  for (const socket of sockets) {
    const viewer = session.participants.find(({userId}) => userId === socket.data.userId);
    const endReason = viewer ? getEndReason(session, viewer) : 'left';
    if (endReason) {
      endSubscription(socket, sessionId, endReason);
    } else {
      const participants = serializeParticipants(session, viewer);
      sendChangedSnapshot(socket, {sessionId, session: serializedSession, participants});
    }
  }
}

module.exports = {syncSession};
