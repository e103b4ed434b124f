const {answerCommand, createCommand} = require('../services/commandService');
const {setControlTakenBack, storeState} = require('../services/participantService');
const {queueHeartbeat, storeHeartbeat} = require('../services/presenceService');
const {serializeCommand, serializeParticipant} = require('../services/serializers');
const {
  createEndError,
  createSessionNotFoundError,
  getEndReason,
  getMembership,
} = require('../services/sessionAccess');
const {ApiError} = require('../utils/ApiError');
const {addSubscription, endSubscription, getGuestSubscription} = require('./subscriptions');

async function handleHello({socket, notifier}, {sessionId}) {
  const membership = await getMembership(sessionId, socket.data.userId);
  const {session} = membership;
  const endReason = getEndReason(session, membership);
  if (endReason) {
    endSubscription(socket, session.id, endReason);
    throw createEndError(endReason);
  }

  // Subscribing before reading again means that no concurrent change is missed.
  addSubscription(socket, membership);
  const participant = await storeHeartbeat(membership.id).finally(() => {
    notifier.publishSession(session.id);
  });
  if (!participant) {
    throw createSessionNotFoundError();
  }
  if (participant.encryptedPassphrases) {
    notifier.sendPassphrases(participant);
  }
  return {serverTime: new Date(), participant: serializeParticipant(session, participant)};
}

function handleHeartbeat({socket}) {
  if (socket.data.subscriptions.size === 0) {
    throw new ApiError('NOT_IN_SESSION', 'The event needs a hello for an open session');
  }
  socket.data.subscriptions.forEach(({participantId}) => queueHeartbeat(participantId));
  return {serverTime: new Date()};
}

function handleTelemetry({socket, notifier}, telemetry) {
  notifier.sendTelemetry(getGuestSubscription(socket), telemetry);
}

async function handleState({socket, notifier}, state) {
  const {participantId, sessionId} = getGuestSubscription(socket);
  await storeState(participantId, state);
  notifier.publishSession(sessionId);
}

async function handleControlChange({socket, notifier}, {isControlTakenBack}) {
  const {participantId, sessionId} = getGuestSubscription(socket);
  await setControlTakenBack(participantId, isControlTakenBack);
  notifier.publishSession(sessionId);
}

async function handleCommandRequest({socket, notifier}, request) {
  const {command, isRepeat} = await createCommand(socket.data.userId, request);
  if (!isRepeat) {
    notifier.sendCommandUpdate(command);
    if (command.status === 'pending') {
      notifier.sendCommand(command);
    }
  }
  return {command: serializeCommand(command)};
}

async function handleCommandResult({socket, notifier}, result) {
  notifier.sendCommandUpdate(await answerCommand(getGuestSubscription(socket), result));
}

/** A handler takes `({socket, notifier}, payload)` and returns the fields of its acknowledgement. */
const eventHandlers = new Map([
  ['hello', handleHello],
  ['heartbeat', handleHeartbeat],
  ['telemetry', handleTelemetry],
  ['participant:state', handleState],
  ['command:send', handleCommandRequest],
  ['command:result', handleCommandResult],
  ['takeback', context => handleControlChange(context, {isControlTakenBack: true})],
  ['control:grant', context => handleControlChange(context, {isControlTakenBack: false})],
]);

module.exports = {eventHandlers};
