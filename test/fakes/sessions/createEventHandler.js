import {ApiError} from '../../../src/api/ApiError';

const COMMAND_TIMEOUT_MS = 10000;
const HELLO_ERROR_CODES = {
  closed: 'SESSION_CLOSED',
  expired: 'SESSION_EXPIRED',
  removed: 'PARTICIPANT_REMOVED',
};

const getTimestamp = (offsetMs = 0) => new Date(Date.now() + offsetMs).toISOString();

/** Returns `handleEvent(connection, eventName, payload)`, which returns the acknowledgement. */
export function createEventHandler(state, nextErrorCodesByEvent) {
  const pendingCommands = new Map();

  function finishCommand(record, {id, status, reason = null}) {
    const pending = pendingCommands.get(id);
    if (!pending) {
      throw new ApiError({code: 'COMMAND_NOT_PENDING'});
    }
    pendingCommands.delete(id);
    clearTimeout(pending.timer);
    const command = {...pending.command, status, reason};
    state.sendToUser(record, record.session.hostId, 'command:update', command);
  }

  function handleHello(connection, {sessionId}) {
    const userId = connection.user.id;
    const record = state.getRecord(sessionId);
    const reason = record.removedUserIds.has(userId) ? 'removed' : record.session.endReason;
    if (reason) {
      connection.send('session:ended', {sessionId, reason});
      throw new ApiError({code: HELLO_ERROR_CODES[reason]});
    }
    const participant = state.findParticipant(record, userId);
    if (!participant) {
      throw new ApiError({code: 'SESSION_NOT_FOUND'});
    }
    connection.sessionIds.add(sessionId);
    if (participant.role === 'guest') {
      connection.guestSessionId = sessionId;
    }
    state.updateParticipant(record, userId, {isOnline: true});
    if (record.boxesByUserId.has(userId)) {
      connection.send('passphrases:update', {...record.boxesByUserId.get(userId), sessionId});
    }
    return {serverTime: getTimestamp(), participant};
  }

  function handleCommand(connection, request) {
    const {id, sessionId, targetUserId, field, value} = request;
    const record = state.getRecord(sessionId);
    const command = {...request, sentAt: getTimestamp(), status: 'pending', reason: null};
    if (state.findParticipant(record, targetUserId).isControlTakenBack) {
      Object.assign(command, {status: 'rejected', reason: 'CONTROL_TAKEN_BACK'});
    } else {
      const expireCommand = () => finishCommand(record, {id, status: 'expired'});
      pendingCommands.set(id, {command, timer: setTimeout(expireCommand, COMMAND_TIMEOUT_MS)});
      const expiresAt = getTimestamp(COMMAND_TIMEOUT_MS);
      state.sendToUser(record, targetUserId, 'command', {id, field, value, expiresAt});
    }
    connection.send('command:update', command);
    return {command};
  }

  function createGuestHandler(handle) {
    return ({guestSessionId, user}, payload) => {
      const record = state.getRecord(guestSessionId);
      if (!state.findParticipant(record, user.id)) {
        throw new ApiError({code: 'NOT_IN_SESSION'});
      }
      handle(record, user.id, payload);
    };
  }

  const handlers = {
    hello: handleHello,
    heartbeat: () => ({serverTime: getTimestamp()}),
    'command:send': handleCommand,
    'command:result': createGuestHandler((record, _userId, result) =>
      finishCommand(record, result),
    ),
    telemetry: createGuestHandler((record, userId, telemetry) => {
      const event = {...telemetry, userId, at: getTimestamp()};
      state.sendToUser(record, record.session.hostId, 'telemetry', event);
    }),
    'participant:state': createGuestHandler((record, userId, participantState) =>
      state.updateParticipant(record, userId, {state: participantState}),
    ),
    takeback: createGuestHandler((record, userId) =>
      state.updateParticipant(record, userId, {isControlTakenBack: true}),
    ),
    'control:grant': createGuestHandler((record, userId) =>
      state.updateParticipant(record, userId, {isControlTakenBack: false}),
    ),
  };

  return function handleEvent(connection, eventName, payload) {
    const errorCode = nextErrorCodesByEvent.get(eventName);
    if (errorCode) {
      nextErrorCodesByEvent.delete(eventName);
      return {ok: false, error: {code: errorCode, message: errorCode}};
    }
    try {
      return {ok: true, ...handlers[eventName](connection, payload)};
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      return {ok: false, error: {code: error.code, message: error.message}};
    }
  };
}
