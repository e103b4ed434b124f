const {expireCommands} = require('../services/commandService');
const {flushHeartbeats, markParticipantsOffline} = require('../services/presenceService');
const {expireSessions} = require('../services/sessionService');

/** Reports what stored timestamps say has timed out. Safe to run in several processes at once. */
async function applyTimeouts(notifier) {
  // Heartbeats go first, so that a queued one prevents its participant from going offline.
  await notifier.publishSessions(await flushHeartbeats());
  await notifier.publishSessions(await markParticipantsOffline());
  await notifier.publishSessions(await expireSessions());
  (await expireCommands()).forEach(notifier.sendCommandUpdate);
  await notifier.retryFailedSyncs();
}

module.exports = {applyTimeouts};
