const getUserRoom = userId => `user:${userId}`;
const getTokenRoom = tokenHash => `token:${tokenHash}`;
const getSessionRoom = sessionId => `session:${sessionId}`;
const getParticipantRoom = (sessionId, userId) => `participant:${sessionId}:${userId}`;

module.exports = {getUserRoom, getTokenRoom, getSessionRoom, getParticipantRoom};
