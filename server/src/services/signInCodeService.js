const {randomInt} = require('node:crypto');
const {Op} = require('sequelize');
const {sequelize} = require('../config/database');
const {SignInCode} = require('../models');
const {hashWithSecret} = require('../utils/hashWithSecret');
const {MINUTE_MS, SECOND_MS, getPastDate} = require('../utils/time');
const {sendSignInMail} = require('./mailService');
const {rateLimits} = require('./rateLimits');

const CODE_DIGIT_COUNT = 6;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RESEND_INTERVAL_MS = 30 * SECOND_MS;
const MAX_FAILED_ATTEMPT_COUNT = 5;

function generateCode() {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(CODE_DIGIT_COUNT, '0');
}

function hashCode(email, code) {
  return hashWithSecret(`${email} ${code}`);
}

/** Returns false, and stores nothing, while the previous code is within the resend interval. */
async function replaceCode(email, codeHash) {
  await SignInCode.destroy({where: {email, sentAt: {[Op.lte]: getPastDate(RESEND_INTERVAL_MS)}}});
  const [, isCreated] = await SignInCode.findCreateFind({where: {email}, defaults: {codeHash}});
  return isCreated;
}

/** Allows an immediate resend. A code that was guessed at still counts against the limit. */
async function withdrawUnsentCode(email, codeHash) {
  const storedCode = await SignInCode.findOne({where: {email, codeHash}});
  await storedCode?.destroy();
  if (storedCode?.failedAttemptCount === 0) {
    await rateLimits.codesByEmail.refundPoint(email);
  }
}

async function sendCode(email) {
  // Checked first, because a new code allows more guesses and voids the one already mailed.
  await rateLimits.codesByEmail.assertPointsRemain(email);

  const code = generateCode();
  const codeHash = hashCode(email, code);
  if (!(await replaceCode(email, codeHash))) {
    return;
  }

  await rateLimits.codesByEmail.consumePoint(email);
  try {
    await sendSignInMail({email, code, lifetimeMinutes: CODE_LIFETIME_MS / MINUTE_MS});
  } catch (error) {
    await withdrawUnsentCode(email, codeHash);
    throw error;
  }
}

/** Returns whether `code` was valid. The row lock makes concurrent attempts count one by one. */
function consumeCode(email, code) {
  return sequelize.transaction(async transaction => {
    const storedCode = await SignInCode.findOne({
      where: {
        email,
        sentAt: {[Op.gt]: getPastDate(CODE_LIFETIME_MS)},
        failedAttemptCount: {[Op.lt]: MAX_FAILED_ATTEMPT_COUNT},
      },
      lock: true,
      transaction,
    });
    if (storedCode?.codeHash !== hashCode(email, code)) {
      await storedCode?.increment('failedAttemptCount', {transaction});
      return false;
    }
    await storedCode.destroy({transaction});
    return true;
  });
}

function deleteExpiredCodes() {
  return SignInCode.destroy({where: {sentAt: {[Op.lte]: getPastDate(CODE_LIFETIME_MS)}}});
}

module.exports = {sendCode, consumeCode, deleteExpiredCodes};
