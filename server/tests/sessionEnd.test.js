const {connectSocket} = require('./support/connectSocket');
const {
  closeSession,
  connectHostAndGuest,
  connectParticipant,
  expireSession,
  hostSession,
  joinSession,
  leaveSession,
  removeParticipant,
} = require('./support/flows');
const {buildErrorAck} = require('./support/refusals');

describe.each([
  {reason: 'closed', code: 'SESSION_CLOSED', endSession: ({host}) => closeSession(host)},
  {reason: 'expired', code: 'SESSION_EXPIRED', endSession: ({host}) => expireSession(host)},
  {
    reason: 'removed',
    code: 'PARTICIPANT_REMOVED',
    endSession: ({host, guest}) => removeParticipant(host, guest),
  },
  {reason: 'left', code: 'SESSION_NOT_FOUND', endSession: ({guest}) => leaveSession(guest)},
])('$reason', ({reason, code, endSession}) => {
  test('reaches a connected guest', async () => {
    const {host, guest} = await connectHostAndGuest();

    await endSession({host, guest});

    expect(await guest.socket.waitForEvent('session:ended')).toEqual({
      sessionId: host.sessionId,
      reason,
    });
  });

  test('reaches a disconnected guest with the next hello', async () => {
    const host = await hostSession();
    const guest = await joinSession(host);
    await endSession({host, guest});
    const socket = await connectSocket(guest);

    const ack = await socket.sendEvent('hello', {sessionId: host.sessionId});

    expect(ack).toMatchObject(buildErrorAck(code));
    expect(socket.listEvents('session:ended')).toEqual([{sessionId: host.sessionId, reason}]);
  });
});

test('the operator is told when the session expires', async () => {
  const host = await connectParticipant(await hostSession());

  await expireSession(host);

  expect((await host.socket.waitForEvent('session:ended')).reason).toBe('expired');
});

test('a removal is still reported as one after the session closes', async () => {
  const host = await hostSession();
  const guest = await joinSession(host);
  await removeParticipant(host, guest);
  await closeSession(host);
  const socket = await connectSocket(guest);

  const ack = await socket.sendEvent('hello', {sessionId: host.sessionId});

  expect(ack).toMatchObject(buildErrorAck('PARTICIPANT_REMOVED'));
});

test('a removal with upper-case ids reaches the guest', async () => {
  const {host, guest} = await connectHostAndGuest();

  await removeParticipant(host, {
    sessionId: guest.sessionId.toUpperCase(),
    userId: guest.userId.toUpperCase(),
  });

  expect((await guest.socket.waitForEvent('session:ended')).reason).toBe('removed');
});
