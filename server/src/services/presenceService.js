const {Op} = require('sequelize');
const {Participant} = require('../models');
const {SECOND_MS, getPastDate} = require('../utils/time');

const OFFLINE_TIMEOUT_MS = 15 * SECOND_MS;

const queuedParticipantIds = new Set();

function isOnline(participant) {
  return participant.lastSeenAt > getPastDate(OFFLINE_TIMEOUT_MS);
}

/** Resolves to the session ids of the matching participants whose flag this call changed. */
async function setReportedOnline(isReportedOnline, where) {
  const [, participants] = await Participant.update(
    {isReportedOnline},
    {where: {...where, isReportedOnline: !isReportedOnline}, returning: true},
  );
  return participants.map(participant => participant.sessionId);
}

/** Stores a heartbeat at once. Resolves to the current row, unless it was deleted. */
async function storeHeartbeat(participantId) {
  const [, [participant]] = await Participant.update(
    {lastSeenAt: new Date(), isReportedOnline: true},
    {where: {id: participantId}, returning: true},
  );
  return participant;
}

/** Defers a heartbeat to `flushHeartbeats`, which stores all of them in one statement. */
function queueHeartbeat(participantId) {
  queuedParticipantIds.add(participantId);
}

/** Resolves to the ids of the sessions in which a participant came back online. */
async function flushHeartbeats() {
  const participantIds = [...queuedParticipantIds];
  queuedParticipantIds.clear();
  if (participantIds.length === 0) {
    return [];
  }
  await Participant.update({lastSeenAt: new Date()}, {where: {id: participantIds}});
  return setReportedOnline(true, {id: participantIds});
}

/** Resolves to the ids of the sessions in which a participant went offline. */
function markParticipantsOffline() {
  return setReportedOnline(false, {lastSeenAt: {[Op.lte]: getPastDate(OFFLINE_TIMEOUT_MS)}});
}

module.exports = {
  isOnline,
  storeHeartbeat,
  queueHeartbeat,
  flushHeartbeats,
  markParticipantsOffline,
};
