const {sequelize} = require('../config/database');
const {Participant, Session} = require('../models');
const {ApiError} = require('../utils/ApiError');
const {chooseSlotNumber, getGuestLimit} = require('./guestSlots');
const {rateLimits} = require('./rateLimits');
const {createEndError, createSessionNotFoundError} = require('./sessionAccess');
const {parseSessionCode} = require('./sessionCodes');

/** Past a limit, right and wrong codes get the same answer, so guessing reveals nothing. */
async function getSessionIdByCode(typedCode, userId, clientAddress) {
  const code = parseSessionCode(typedCode);
  const session = code && (await Session.findOne({where: {code}}));
  if (!session || session.endReason) {
    await rateLimits.failedJoinsByUser.consumePoint(userId);
    await rateLimits.failedJoinsByAddress.consumePoint(clientAddress);
    throw createSessionNotFoundError();
  }
  await rateLimits.failedJoinsByUser.assertPointsRemain(userId);
  await rateLimits.failedJoinsByAddress.assertPointsRemain(clientAddress);
  return session.id;
}

/** Returns the guest's slot number, or throws the reason why they cannot join. */
function admitGuest(session, participants, previousRow) {
  if (previousRow?.role === 'operator') {
    throw new ApiError('ALREADY_HOST', 'The host cannot join their own session as a guest');
  }
  if (previousRow?.status === 'active') {
    return previousRow.slotNumber;
  }
  if (previousRow?.status === 'removed') {
    throw createEndError('removed');
  }
  if (session.isLocked) {
    throw new ApiError('SESSION_LOCKED', 'The session is locked');
  }

  const slotNumber = chooseSlotNumber({
    maxGuestCount: getGuestLimit(session.profile).maxGuestCount,
    usedSlotCount: session.usedSlotCount,
    occupiedSlotNumbers: participants
      .filter(participant => participant.status === 'active')
      .map(participant => participant.slotNumber),
    previousSlotNumber: previousRow?.slotNumber,
  });
  if (slotNumber === null) {
    throw new ApiError('SESSION_FULL', 'Session full');
  }
  return slotNumber;
}

/** Resolves to the id of the joined session. */
async function joinSession({userId, clientAddress, code, displayName, publicKey}) {
  const sessionId = await getSessionIdByCode(code, userId, clientAddress);

  await sequelize.transaction(async transaction => {
    // The row lock serializes joins with each other, and with locking, closing and removal.
    const session = await Session.findByPk(sessionId, {lock: true, transaction});
    if (!session || session.endReason) {
      throw createSessionNotFoundError();
    }
    const participants = await session.getParticipants({transaction});
    // Locked so that ciphertext for the previous key cannot be stored while the key changes.
    const previousRow = await Participant.findOne({
      where: {sessionId, userId},
      lock: true,
      transaction,
    });
    const slotNumber = admitGuest(session, participants, previousRow);

    const guest = previousRow ?? Participant.build({sessionId, userId, role: 'guest'});
    if (guest.publicKey !== publicKey) {
      guest.set({publicKey, encryptedPassphrases: null});
    }
    guest.set({
      status: 'active',
      slotNumber,
      displayName,
      lastSeenAt: new Date(),
      isReportedOnline: true,
    });
    await guest.save({transaction});

    session.usedSlotCount = Math.max(session.usedSlotCount, slotNumber);
    await session.save({transaction});
  });
  return sessionId;
}

module.exports = {joinSession};
