const joinService = require('../services/joinService');
const {
  serializeParticipant,
  serializeParticipants,
  serializeProfile,
  serializeSession,
} = require('../services/serializers');
const sessionService = require('../services/sessionService');
const {getClientAddress} = require('../utils/getClientAddress');

async function createSession(request, response) {
  const session = await sessionService.createSession(request.user, request.body);
  response.status(201).json(serializeSession(session));
}

async function listSessions(request, response) {
  const sessions = await sessionService.listSessions(request.user.id);
  response.json({sessions: sessions.map(serializeSession)});
}

async function joinSession(request, response) {
  const sessionId = await joinService.joinSession({
    userId: request.user.id,
    clientAddress: getClientAddress(request),
    code: request.body.code,
    displayName: request.body.displayName.trim(),
    publicKey: request.body.publicKey,
  });
  await request.app.locals.notifier.publishSession(sessionId);

  const {session, viewer} = await sessionService.getSessionForUser(sessionId, request.user.id);
  response.json({
    session: serializeSession(session),
    participant: serializeParticipant(session, viewer),
    profile: serializeProfile(session, viewer),
  });
}

async function getSession({params, user}, response) {
  const {session, viewer} = await sessionService.getSessionForUser(params.id, user.id);
  response.json({
    session: serializeSession(session),
    participants: serializeParticipants(session, viewer),
    profile: serializeProfile(session, viewer),
  });
}

async function updateSession({app, params, user, body}, response) {
  await sessionService.updateSession(params.id, user.id, body);
  await app.locals.notifier.publishSession(params.id);

  const {session} = await sessionService.getSessionForUser(params.id, user.id);
  response.json(serializeSession(session));
}

module.exports = {createSession, listSessions, joinSession, getSession, updateSession};
