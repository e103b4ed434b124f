const {Op, UniqueConstraintError} = require('sequelize');
const {sequelize} = require('../config/database');
const {Participant, Session} = require('../models');
const {ApiError} = require('../utils/ApiError');
const {DAY_MS, getPastDate} = require('../utils/time');
const {rateLimits} = require('./rateLimits');
const {
  assertSessionIsOpen,
  createSessionNotFoundError,
  getHostedSession,
} = require('./sessionAccess');
const {generateSessionCode} = require('./sessionCodes');
const {parseSessionProfile} = require('./sessionProfile');

const SESSION_LIFETIME_MS = DAY_MS;
const SESSION_RETENTION_MS = 7 * DAY_MS;

function findSessionWithParticipants(sessionId) {
  return Session.findByPk(sessionId, {include: Participant});
}

function insertSession(host, id, profile) {
  const createdAt = new Date();
  const expiresAt = new Date(createdAt.getTime() + SESSION_LIFETIME_MS);
  const participants = [{userId: host.id, displayName: host.displayName, role: 'operator'}];
  const code = generateSessionCode();
  return sequelize.transaction(transaction =>
    Session.create(
      {id, code, hostId: host.id, profile, createdAt, expiresAt, participants},
      {include: Participant, transaction},
    ),
  );
}

async function findOrInsertSession(host, id, profile) {
  const existingSession = await findSessionWithParticipants(id);
  if (existingSession) {
    return existingSession;
  }
  await rateLimits.sessionsByUser.consumePoint(host.id);
  try {
    return await insertSession(host, id, profile);
  } catch (error) {
    // Either a concurrent retry inserted this id, or the random code is in use.
    if (error instanceof UniqueConstraintError) {
      return findOrInsertSession(host, id, profile);
    }
    throw error;
  }
}

async function createSession(host, {id, profile}) {
  if (host.isAnonymous) {
    throw new ApiError('FORBIDDEN', 'An anonymous user cannot host a session');
  }
  const session = await findOrInsertSession(host, id, parseSessionProfile(profile));
  if (session.hostId !== host.id) {
    throw new ApiError('ID_CONFLICT', `Session id ${id} is already in use`);
  }
  return session;
}

async function listSessions(userId) {
  const memberships = await Participant.findAll({
    attributes: ['sessionId'],
    where: {userId, status: 'active'},
  });
  return Session.findAll({
    where: {id: memberships.map(membership => membership.sessionId)},
    include: {model: Participant, attributes: ['role', 'status', 'displayName']},
    order: [['createdAt', 'DESC']],
  });
}

/** Resolves to the session with its participants, and the user's own row as `viewer`. */
async function getSessionForUser(sessionId, userId) {
  const session = await findSessionWithParticipants(sessionId);
  const viewer = session?.participants.find(participant => participant.userId === userId);
  if (viewer?.status !== 'active') {
    throw createSessionNotFoundError();
  }
  return {session, viewer};
}

async function updateSession(sessionId, userId, {status, isLocked}) {
  const session = await getHostedSession(sessionId, userId);
  if (isLocked !== undefined) {
    assertSessionIsOpen(session);
    session.isLocked = isLocked;
  }
  if (status === 'closed') {
    session.endReason ??= 'closed';
  }
  await session.save();
}

/** Resolves to the ids of the sessions that this call ended. */
async function expireSessions() {
  const [, sessions] = await Session.update(
    {endReason: 'expired'},
    {where: {endReason: null, expiresAt: {[Op.lte]: new Date()}}, returning: true},
  );
  return sessions.map(session => session.id);
}

function deleteOldSessions() {
  return Session.destroy({where: {expiresAt: {[Op.lte]: getPastDate(SESSION_RETENTION_MS)}}});
}

module.exports = {
  findSessionWithParticipants,
  createSession,
  listSessions,
  getSessionForUser,
  updateSession,
  expireSessions,
  deleteOldSessions,
};
