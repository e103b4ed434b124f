const {expireCommands} = require('../services/commandService');
const {flushHeartbeats, markParticipantsOffline} = require('../services/presenceService');
const {expireSessions} = require('../services/sessionService');

/**
 * Reports what stored timestamps say has timed out. Safe to run in several processes at once. It does
 * not wait for snapshots, because a backlog of them would delay heartbeats and so cause more.
 */
async function applyTimeouts(notifier) {
  // Heartbeats go first, so that a queued one prevents its participant from going offline.
  notifier.publishSessions(await flushHeartbeats());
  notifier.publishSessions(await markParticipantsOffline());
  notifier.publishSessions(await expireSessions());
  (await expireCommands()).forEach(notifier.sendCommandUpdate);
  notifier.retryFailedSyncs();
}

module.exports = {applyTimeouts};
