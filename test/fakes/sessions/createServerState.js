import {ApiError} from '../../../src/api/ApiError';

/** The fake server's records and connections, shared by its routes and its socket events. */
export function createServerState() {
  const records = [];
  const connections = [];

  function findParticipant(record, userId) {
    return record.participants.find(participant => participant.userId === userId);
  }

  function getRecord(sessionId) {
    const record = records.find(({session}) => session.id === sessionId);
    if (!record) {
      throw new ApiError({code: 'SESSION_NOT_FOUND', status: 404});
    }
    return record;
  }

  function getSession(record) {
    return {...record.session, guestCount: record.participants.length - 1};
  }

  function getVisibleParticipants(record, userId) {
    const isHost = record.session.hostId === userId;
    return record.participants
      .filter(other => isHost || other.role === 'operator' || other.userId === userId)
      .map(participant => ({...participant}));
  }

  function sendToUser(record, userId, eventName, payload) {
    const sessionId = record.session.id;
    connections
      .filter(({user, sessionIds}) => user.id === userId && sessionIds.has(sessionId))
      .forEach(connection => connection.send(eventName, {...payload, sessionId}));
  }

  function sendParticipants(record) {
    record.participants.forEach(({userId}) =>
      sendToUser(record, userId, 'participants', {
        session: getSession(record),
        participants: getVisibleParticipants(record, userId),
      }),
    );
  }

  function updateParticipant(record, userId, changes) {
    Object.assign(findParticipant(record, userId), changes);
    sendParticipants(record);
  }

  function endSession(record, reason) {
    Object.assign(record.session, {status: 'closed', endReason: reason});
    record.participants.forEach(({userId}) =>
      sendToUser(record, userId, 'session:ended', {reason}),
    );
  }

  return {
    records,
    connections,
    isReachable: true,
    findParticipant,
    getRecord,
    getSession,
    getVisibleParticipants,
    sendToUser,
    sendParticipants,
    updateParticipant,
    endSession,
  };
}
