const {Participant, Session} = require('../models');
const {ApiError} = require('../utils/ApiError');

/** Also answers non-participants, so that they cannot learn which sessions exist. */
function createSessionNotFoundError() {
  return new ApiError('SESSION_NOT_FOUND', 'Session not found');
}

function createEndError(endReason) {
  switch (endReason) {
    case 'closed':
      return new ApiError('SESSION_CLOSED', 'The host closed the session');
    case 'expired':
      return new ApiError('SESSION_EXPIRED', 'The session has expired');
    case 'removed':
      return new ApiError('PARTICIPANT_REMOVED', 'The host removed this user from the session');
    default:
      return createSessionNotFoundError();
  }
}

/** Returns 'left', 'removed', 'closed' or 'expired', or null while the participant is active. */
function getEndReason(session, participant) {
  return participant.status === 'active' ? session.endReason : participant.status;
}

function assertSessionIsOpen(session) {
  if (session.endReason) {
    throw createEndError(session.endReason);
  }
}

/** Resolves to the user's row with its `session`, also after the user left or was removed. */
async function getMembership(sessionId, userId) {
  const participant = await Participant.findOne({where: {sessionId, userId}, include: Session});
  if (!participant) {
    throw createSessionNotFoundError();
  }
  return participant;
}

async function getHostedSession(sessionId, userId) {
  const {status, role, session} = await getMembership(sessionId, userId);
  if (status !== 'active') {
    throw createSessionNotFoundError();
  }
  if (role !== 'operator') {
    throw new ApiError('FORBIDDEN', 'Only the operator of the session may do this');
  }
  return session;
}

async function getGuest(sessionId, userId, statuses = ['active']) {
  const guest = await Participant.findOne({
    where: {sessionId, userId, role: 'guest', status: statuses},
  });
  if (!guest) {
    throw new ApiError('PARTICIPANT_NOT_FOUND', `User ${userId} is not a guest in the session`);
  }
  return guest;
}

module.exports = {
  createSessionNotFoundError,
  createEndError,
  getEndReason,
  assertSessionIsOpen,
  getMembership,
  getHostedSession,
  getGuest,
};
