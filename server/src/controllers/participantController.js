const {
  leaveSession,
  removeGuest,
  storeEncryptedPassphrases,
} = require('../services/participantService');

async function removeParticipant({app, params, user}, response) {
  const {id: sessionId, userId} = params;
  if (userId === user.id) {
    await leaveSession(sessionId, userId);
  } else {
    await removeGuest({sessionId, hostId: user.id, userId});
  }
  await app.locals.notifier.publishSession(sessionId);
  response.status(204).end();
}

async function putEncryptedPassphrases({app, params, user, body}, response) {
  const {id: sessionId, userId} = params;
  await storeEncryptedPassphrases({sessionId, hostId: user.id, userId, encryptedPassphrases: body});
  app.locals.notifier.sendPassphrases({sessionId, userId, encryptedPassphrases: body});
  await app.locals.notifier.publishSession(sessionId);
  response.status(204).end();
}

module.exports = {removeParticipant, putEncryptedPassphrases};
