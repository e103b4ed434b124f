const {connectSocket} = require('./support/connectSocket');
const {
  connectHostAndGuest,
  connectParticipant,
  joinSession,
  sendCommand,
  waitForParticipant,
} = require('./support/flows');

const TAKEN_BACK = {status: 'rejected', reason: 'CONTROL_TAKEN_BACK'};

let host;
let guest;

beforeEach(async () => {
  ({host, guest} = await connectHostAndGuest());
  host.socket.clearEvents();
  await guest.socket.sendEvent('takeback');
});

test('acceptance check 10: a bitrate command is rejected', async () => {
  await sendCommand(host, guest, {field: 'bitrateKbps', value: 2000});

  expect(host.socket.listEvents('command:update')).toMatchObject([TAKEN_BACK]);
});

test('the guest receives no command', async () => {
  await sendCommand(host, guest);

  await guest.socket.flushEvents();
  expect(guest.socket.listEvents('command')).toEqual([]);
});

test('the operator is told', async () => {
  expect((await waitForParticipant(host, guest)).isControlTakenBack).toBe(true);
});

test('other guests stay under control', async () => {
  expect((await sendCommand(host, await joinSession(host))).status).toBe('pending');
});

test('the guest reads it from hello after a reconnect', async () => {
  const socket = await connectSocket(guest);

  const ack = await socket.sendEvent('hello', {sessionId: guest.sessionId});

  expect(ack.participant.isControlTakenBack).toBe(true);
});

test('the operator reads it from participants after a reconnect', async () => {
  const row = await waitForParticipant(await connectParticipant(host), guest);

  expect(row.isControlTakenBack).toBe(true);
});

test('it survives a rejoin', async () => {
  await connectParticipant(await joinSession(host, guest));

  expect(await sendCommand(host, guest)).toMatchObject(TAKEN_BACK);
});

test('control:grant from the guest undoes it', async () => {
  await guest.socket.sendEvent('control:grant');

  expect((await sendCommand(host, guest)).status).toBe('pending');
});

test('control:grant from the operator does not', async () => {
  await host.socket.sendEvent('control:grant', {userId: guest.userId});

  expect(await sendCommand(host, guest)).toMatchObject(TAKEN_BACK);
});
