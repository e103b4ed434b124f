const {ApiError} = require('../utils/ApiError');
const {getParticipantRoom, getSessionRoom} = require('./rooms');

// A subscription caches what `hello` verified, so that telemetry and heartbeats need no query.
// `socket.data.subscriptions` maps session ids to them, and syncSession ends those that lapse.

function findGuestSubscription(socket) {
  return [...socket.data.subscriptions.values()].find(({role}) => role === 'guest');
}

function getGuestSubscription(socket) {
  const subscription = findGuestSubscription(socket);
  if (!subscription) {
    throw new ApiError('NOT_IN_SESSION', 'The event needs a hello as a guest of an open session');
  }
  return subscription;
}

function removeSubscription(socket, sessionId) {
  socket.data.subscriptions.delete(sessionId);
  socket.leave(getSessionRoom(sessionId));
  socket.leave(getParticipantRoom(sessionId, socket.data.userId));
}

function addSubscription(socket, {id: participantId, sessionId, userId, role, session}) {
  // Guest events carry no session id, so a socket is a guest in one session at a time.
  const guestSubscription = findGuestSubscription(socket);
  if (role === 'guest' && guestSubscription) {
    removeSubscription(socket, guestSubscription.sessionId);
  }
  const subscription = {participantId, sessionId, userId, role, hostId: session.hostId};
  socket.data.subscriptions.set(sessionId, subscription);
  socket.join([getSessionRoom(sessionId), getParticipantRoom(sessionId, userId)]);
}

function endSubscription(socket, sessionId, reason) {
  removeSubscription(socket, sessionId);
  socket.emit('session:ended', {sessionId, reason});
}

module.exports = {addSubscription, endSubscription, getGuestSubscription};
