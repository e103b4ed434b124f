const {sequelize} = require('../config/database');
const {Participant} = require('../models');
const {ApiError} = require('../utils/ApiError');
const {
  assertSessionIsOpen,
  createSessionNotFoundError,
  getGuest,
  getHostedSession,
  getMembership,
} = require('./sessionAccess');

const CLEARED_GUEST_DATA = {publicKey: null, encryptedPassphrases: null, state: null};

/** Resolves to whether an active participant matched `where`. */
async function updateActiveParticipant(where, changes) {
  const [rowCount] = await Participant.update(changes, {where: {...where, status: 'active'}});
  return rowCount > 0;
}

async function leaveSession(sessionId, userId) {
  const participant = await getMembership(sessionId, userId);
  if (participant.status === 'removed') {
    throw createSessionNotFoundError();
  }
  if (participant.role === 'operator') {
    throw new ApiError('FORBIDDEN', 'The host cannot leave the session, only close it');
  }
  await updateActiveParticipant({id: participant.id}, {status: 'left', ...CLEARED_GUEST_DATA});
}

async function removeGuest({sessionId, hostId, userId}) {
  const session = await getHostedSession(sessionId, hostId);
  assertSessionIsOpen(session);
  // A guest who left a moment earlier is still barred, and a retry still succeeds.
  const guest = await getGuest(sessionId, userId, ['active', 'left', 'removed']);
  await sequelize.transaction(async transaction => {
    await session.update({isLocked: true}, {transaction});
    await guest.update({status: 'removed', ...CLEARED_GUEST_DATA}, {transaction});
  });
}

async function storeEncryptedPassphrases({sessionId, hostId, userId, encryptedPassphrases}) {
  assertSessionIsOpen(await getHostedSession(sessionId, hostId));
  const guest = await getGuest(sessionId, userId);
  const publicKey = encryptedPassphrases.recipientPublicKey ?? guest.publicKey;
  if (!(await updateActiveParticipant({id: guest.id, publicKey}, {encryptedPassphrases}))) {
    throw new ApiError('PUBLIC_KEY_CHANGED', "recipientPublicKey is not the guest's current key");
  }
}

function storeState(participantId, state) {
  return updateActiveParticipant({id: participantId}, {state});
}

function setControlTakenBack(participantId, isControlTakenBack) {
  return updateActiveParticipant({id: participantId}, {isControlTakenBack});
}

module.exports = {
  leaveSession,
  removeGuest,
  storeEncryptedPassphrases,
  storeState,
  setControlTakenBack,
};
