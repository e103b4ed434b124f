const {randomUUID} = require('node:crypto');
const {ControlCommand} = require('../src/models');
const {buildCommandRequest, buildTelemetry} = require('./support/builders');
const {connectSocket} = require('./support/connectSocket');
const {
  closeSession,
  connectHostAndGuest,
  connectParticipant,
  createGuest,
  expireSession,
  hostSession,
  joinSession,
  removeParticipant,
  sendCommand,
} = require('./support/flows');
const {buildErrorAck} = require('./support/refusals');

const NOT_IN_SESSION = buildErrorAck('NOT_IN_SESSION');

const GUEST_EVENTS = [
  ['telemetry', buildTelemetry()],
  ['participant:state', {runState: 'live'}],
  ['command:result', {id: randomUUID(), status: 'applied'}],
  ['takeback', null],
  ['control:grant', null],
];

let host;
let guest;

beforeEach(async () => {
  ({host, guest} = await connectHostAndGuest());
});

test.each([undefined, 'unknown-token', {length: 1}])(
  'the handshake refuses the token %j',
  async token => {
    await expect(connectSocket({token})).rejects.toMatchObject({data: {code: 'UNAUTHORIZED'}});
  },
);

test('hello refuses a non-participant', async () => {
  const socket = await connectSocket(await createGuest());

  const ack = await socket.sendEvent('hello', {sessionId: host.sessionId});

  expect(ack).toMatchObject(buildErrorAck('SESSION_NOT_FOUND'));
});

describe.each([...GUEST_EVENTS, ['heartbeat', null]])('%s', (eventName, payload) => {
  test('refuses a non-participant', async () => {
    const socket = await connectSocket(await createGuest());
    await socket.sendEvent('hello', {sessionId: host.sessionId});

    expect(await socket.sendEvent(eventName, payload)).toMatchObject(NOT_IN_SESSION);
  });

  test('refuses a removed guest', async () => {
    await removeParticipant(host, guest);

    expect(await guest.socket.sendEvent(eventName, payload)).toMatchObject(NOT_IN_SESSION);
  });

  test('refuses a closed session', async () => {
    await closeSession(host);

    expect(await guest.socket.sendEvent(eventName, payload)).toMatchObject(NOT_IN_SESSION);
  });
});

test.each(GUEST_EVENTS)('%s refuses the operator', async (eventName, payload) => {
  expect(await host.socket.sendEvent(eventName, payload)).toMatchObject(NOT_IN_SESSION);
});

test("command:result refuses another guest's command", async () => {
  const {id} = await sendCommand(host, await joinSession(host));

  const ack = await guest.socket.sendEvent('command:result', {id, status: 'applied'});

  expect(ack).toMatchObject(buildErrorAck('COMMAND_NOT_FOUND'));
  expect((await ControlCommand.findByPk(id)).status).toBe('pending');
});

describe('command:send', () => {
  async function getRefusalCode(sender, target) {
    const ack = await sender.socket.sendEvent('command:send', buildCommandRequest(target));
    return ack.error?.code;
  }

  test('refuses the operator of another session', async () => {
    const otherHost = await connectParticipant(await hostSession());

    expect(await getRefusalCode(otherHost, guest)).toBe('SESSION_NOT_FOUND');
  });

  test('refuses a guest', async () => {
    expect(await getRefusalCode(guest, await joinSession(host))).toBe('FORBIDDEN');
  });

  test('refuses a removed guest', async () => {
    const otherGuest = await joinSession(host);
    await removeParticipant(host, guest);

    expect(await getRefusalCode(guest, otherGuest)).toBe('SESSION_NOT_FOUND');
  });

  test('refuses a closed session', async () => {
    await closeSession(host);

    expect(await getRefusalCode(host, guest)).toBe('SESSION_CLOSED');
  });

  test('refuses an expired session', async () => {
    await expireSession(host);

    expect(await getRefusalCode(host, guest)).toBe('SESSION_EXPIRED');
  });

  test('refuses a removed guest as the target', async () => {
    await removeParticipant(host, guest);

    expect(await getRefusalCode(host, guest)).toBe('PARTICIPANT_NOT_FOUND');
  });

  test("refuses another session's guest as the target", async () => {
    const {userId} = await joinSession(await hostSession());

    expect(await getRefusalCode(host, {...guest, userId})).toBe('PARTICIPANT_NOT_FOUND');
  });

  test('refuses the operator as the target', async () => {
    expect(await getRefusalCode(host, host)).toBe('PARTICIPANT_NOT_FOUND');
  });
});
