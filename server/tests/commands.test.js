const {ControlCommand} = require('../src/models');
const {SECOND_MS, getPastDate} = require('../src/utils/time');
const {buildCommandRequest} = require('./support/builders');
const {connectSocket} = require('./support/connectSocket');
const {
  connectHostAndGuest,
  connectParticipant,
  joinSession,
  runConcurrently,
  sendCommand,
  waitForParticipant,
  waitForSettledCommand,
} = require('./support/flows');
const {buildErrorAck} = require('./support/refusals');

let host;
let guest;

beforeEach(async () => {
  ({host, guest} = await connectHostAndGuest());
});

function answerCommand({id}, result = {status: 'applied'}) {
  return guest.socket.sendEvent('command:result', {id, ...result});
}

function setCommandAge({id}, ageMs) {
  return ControlCommand.update({sentAt: getPastDate(ageMs)}, {where: {id}});
}

async function listDeliveredCommands() {
  await guest.socket.flushEvents();
  return guest.socket.listEvents('command');
}

async function listReportedStatuses() {
  await host.socket.flushEvents();
  return host.socket.listEvents('command:update').map(({status}) => status);
}

describe('command:send', () => {
  const VALUES = [
    {field: 'resolution', supported: '1080p', unsupported: '4k'},
    {field: 'fps', supported: 25, unsupported: 24},
    {field: 'bitrateKbps', supported: 300, unsupported: 20001},
    {field: 'latencyMs', supported: 8000, unsupported: 19},
    {field: 'codec', supported: 'hevc', unsupported: 'av1'},
    {field: 'position', supported: 'front', unsupported: null},
    {field: 'exposureBias', supported: -1.5, unsupported: 2.1},
    {field: 'focusMode', supported: 'locked', unsupported: 'manual'},
    {field: 'focusPoint', supported: {x: 0, y: 1}, unsupported: {x: 2, y: 0}},
    {field: 'focusPoint', supported: null, unsupported: []},
    {field: 'wbMode', supported: 'manual', unsupported: '\u0000'},
    {field: 'wbKelvin', supported: 5600, unsupported: 2499},
    {field: 'micMuted', supported: false, unsupported: 'false'},
    {field: 'zoomFactor', supported: 2.5, unsupported: 0},
    {field: 'isTorchEnabled', supported: true, unsupported: 1},
    {field: 'isStreaming', supported: true, unsupported: 'start'},
    {field: 'isTallyEnabled', supported: true, unsupported: {}},
    {field: 'cueText', supported: '', unsupported: 'c'.repeat(81)},
    {field: 'cueText', supported: '30', unsupported: 30},
  ];

  const sendAll = changes => Promise.all(changes.map(change => sendCommand(host, guest, change)));

  test('reports the command as pending', async () => {
    const command = await sendCommand(host, guest);

    expect(command).toMatchObject({targetUserId: guest.userId, status: 'pending', reason: null});
    expect(host.socket.listEvents('command:update')).toEqual([command]);
  });

  test('delivers a supported value of every field, in order', async () => {
    const changes = VALUES.map(({field, supported}) => ({field, value: supported}));

    await sendAll(changes);

    expect(await listDeliveredCommands()).toMatchObject(changes);
  });

  test('rejects an unsupported value of every field without delivering it', async () => {
    const changes = VALUES.map(({field, unsupported}) => ({field, value: unsupported}));

    const commands = await sendAll(changes);

    expect(commands).toMatchObject(
      changes.map(change => ({...change, status: 'rejected', reason: 'UNSUPPORTED_VALUE'})),
    );
    expect(await listDeliveredCommands()).toEqual([]);
  });

  test('delivers a repeated id once', async () => {
    const command = await sendCommand(host, guest);

    expect(await sendCommand(host, guest, {id: command.id})).toEqual(command);
    expect(await listDeliveredCommands()).toHaveLength(1);
  });

  test("refuses the id of another session's command", async () => {
    const other = await connectHostAndGuest();
    const {id} = await sendCommand(other.host, other.guest);

    const ack = await host.socket.sendEvent('command:send', buildCommandRequest(guest, {id}));

    expect(ack).toMatchObject(buildErrorAck('ID_CONFLICT'));
  });

  test('queues nothing for a disconnected guest', async () => {
    guest.socket.client.disconnect();
    await sendCommand(host, guest);

    guest = await connectParticipant(guest);

    expect(await listDeliveredCommands()).toEqual([]);
  });
});

describe('command:result', () => {
  test('acceptance check 9: the operator sees an fps command applied', async () => {
    await answerCommand(await sendCommand(host, guest, {field: 'fps', value: 25}));

    expect(await waitForSettledCommand(host)).toMatchObject({value: 25, status: 'applied'});
  });

  test("passes on the guest's reason for a rejection", async () => {
    const result = {status: 'rejected', reason: 'UNSUPPORTED_FPS'};

    await answerCommand(await sendCommand(host, guest), result);

    expect(await waitForSettledCommand(host)).toMatchObject(result);
  });

  test('accepts one of several concurrent answers', async () => {
    const {id} = await sendCommand(host, guest);
    const devices = await runConcurrently(5, () => connectParticipant(guest));

    const acks = await Promise.all(
      devices.map(({socket}) => socket.sendEvent('command:result', {id, status: 'applied'})),
    );

    expect(acks.filter(({ok}) => ok)).toHaveLength(1);
    expect(await listReportedStatuses()).toEqual(['pending', 'applied']);
  });
});

describe('expiry', () => {
  test('tells the guest that the command expires after 10 s', async () => {
    const {sentAt} = await sendCommand(host, guest);

    const {expiresAt} = await guest.socket.waitForEvent('command');

    expect(Date.parse(expiresAt) - Date.parse(sentAt)).toBe(10 * SECOND_MS);
  });

  test('accepts an answer within 10 s', async () => {
    const command = await sendCommand(host, guest);
    await setCommandAge(command, 7 * SECOND_MS);

    expect(await answerCommand(command)).toEqual({ok: true});
  });

  test('marks a command expired after 10 s without an answer', async () => {
    await setCommandAge(await sendCommand(host, guest), 10 * SECOND_MS);

    expect((await waitForSettledCommand(host)).status).toBe('expired');
  });

  test('a late answer does not change the outcome', async () => {
    const command = await sendCommand(host, guest);
    await setCommandAge(command, 10 * SECOND_MS);

    expect(await answerCommand(command)).toMatchObject(buildErrorAck('COMMAND_NOT_PENDING'));
    await waitForSettledCommand(host);
    expect(await listReportedStatuses()).toEqual(['pending', 'expired']);
  });

  test('does not expire an answered command', async () => {
    const command = await sendCommand(host, guest);
    await answerCommand(command);
    await setCommandAge(command, 10 * SECOND_MS);

    await setCommandAge(await sendCommand(host, guest), 10 * SECOND_MS);

    await host.socket.waitForEvent('command:update', ({status}) => status === 'expired');
    expect(await listReportedStatuses()).toEqual(['pending', 'applied', 'pending', 'expired']);
  });
});

describe('after takeback', () => {
  const TAKEN_BACK = {status: 'rejected', reason: 'CONTROL_TAKEN_BACK'};

  beforeEach(async () => {
    host.socket.clearEvents();
    await guest.socket.sendEvent('takeback');
  });

  test('acceptance check 10: a bitrate command is rejected', async () => {
    await sendCommand(host, guest, {field: 'bitrateKbps', value: 2000});

    expect(host.socket.listEvents('command:update')).toMatchObject([TAKEN_BACK]);
  });

  test('the guest receives no command', async () => {
    await sendCommand(host, guest);

    expect(await listDeliveredCommands()).toEqual([]);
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
});
