const {logger} = require('../config/logger');
const {deleteExpiredCounters} = require('../services/rateLimits');
const {deleteOldSessions} = require('../services/sessionService');
const {deleteExpiredCodes} = require('../services/signInCodeService');
const {deleteAbandonedGuests} = require('../services/userService');

async function deleteOldData() {
  const codeCount = await deleteExpiredCodes();
  const sessionCount = await deleteOldSessions();
  const guestCount = await deleteAbandonedGuests();
  const counterCount = await deleteExpiredCounters();
  logger.info({codeCount, sessionCount, guestCount, counterCount}, 'Old data deleted');
}

module.exports = {deleteOldData};
