const {Op, literal} = require('sequelize');
const {Participant, SignInCode, User} = require('../models');
const {DAY_MS, getPastDate} = require('../utils/time');
const {rateLimits} = require('./rateLimits');

const MAX_DISPLAY_NAME_LENGTH = 40;
const GUEST_DISPLAY_NAME = 'Guest';
const GUEST_RETENTION_MS = 7 * DAY_MS;

async function findOrCreateUser(email) {
  const [localPart] = email.split('@');
  const displayName = [...localPart].slice(0, MAX_DISPLAY_NAME_LENGTH).join('');
  const [user] = await User.findCreateFind({where: {email}, defaults: {displayName}});
  return user;
}

function createAnonymousUser() {
  return User.create({email: null, displayName: GUEST_DISPLAY_NAME});
}

/** Resolves to the ids of the sessions that show the name. */
async function renameUser(user, displayName) {
  await user.update({displayName});
  const [, participants] = await Participant.update(
    {displayName},
    {where: {userId: user.id}, returning: true},
  );
  return participants.map(participant => participant.sessionId);
}

/**
 * Resolves to the ids of the sessions that the user hosted or joined. Foreign keys cascade to
 * tokens, sessions, participants and commands. The user goes last, so a failure can be retried.
 */
async function deleteUser(user) {
  const participants = await Participant.findAll({where: {userId: user.id}});
  if (!user.isAnonymous) {
    await SignInCode.destroy({where: {email: user.email}});
    await rateLimits.codesByEmail.deleteCounter(user.email);
  }
  await rateLimits.failedJoinsByUser.deleteCounter(user.id);
  await rateLimits.sessionsByUser.deleteCounter(user.id);
  await user.destroy();
  return participants.map(participant => participant.sessionId);
}

/** Deletes the old anonymous users that no stored session refers to. */
function deleteAbandonedGuests() {
  return User.destroy({
    where: {
      email: null,
      createdAt: {[Op.lte]: getPastDate(GUEST_RETENTION_MS)},
      [Op.and]: literal('NOT EXISTS (SELECT FROM participants WHERE user_id = users.id)'),
    },
  });
}

module.exports = {
  findOrCreateUser,
  createAnonymousUser,
  renameUser,
  deleteUser,
  deleteAbandonedGuests,
};
