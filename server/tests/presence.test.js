const {randomUUID} = require('node:crypto');
const {SECOND_MS} = require('../src/utils/time');
const {buildTelemetry} = require('./support/builders');
const {callApi} = require('./support/callApi');
const {connectSocket} = require('./support/connectSocket');
const {dumpDatabase} = require('./support/dumpDatabase');
const {
  connectHostAndGuest,
  connectParticipant,
  hostSession,
  joinSession,
  leaveSession,
  runConcurrently,
  sendCommand,
  setHeartbeatAge,
  waitForParticipant,
} = require('./support/flows');

const STATE = {runState: 'live', batteryPct: 80, camera: {position: 'front', focusPoint: null}};

let host;
let guest;

beforeEach(async () => {
  ({host, guest} = await connectHostAndGuest());
});

describe('participants', () => {
  test("acceptance check 8: a guest who joins appears in the operator's list", async () => {
    const newGuest = await joinSession(host);

    expect(await waitForParticipant(host, newGuest)).toMatchObject({
      isOnline: true,
      endpoints: {outbound: {port: 9001}},
    });
  });

  test('a guest who leaves disappears from it', async () => {
    host.socket.clearEvents();

    await leaveSession(guest);

    const {participants} = await host.socket.waitForEvent('participants');
    expect(participants).toMatchObject([{role: 'operator'}]);
  });

  test('a host watches several sessions on one socket', async () => {
    const secondHost = await hostSession({account: host});
    await host.socket.sendEvent('hello', {sessionId: secondHost.sessionId});

    const newGuests = [await joinSession(host), await joinSession(secondHost)];

    const rows = await Promise.all(newGuests.map(newGuest => waitForParticipant(host, newGuest)));
    expect(rows.map(({sessionId}) => sessionId)).toEqual([host.sessionId, secondHost.sessionId]);
  });
});

describe('heartbeats', () => {
  test.each([
    {ageSec: 12, isOnline: true},
    {ageSec: 15, isOnline: false},
  ])('isOnline is $isOnline after $ageSec s without one', async ({ageSec, isOnline}) => {
    await setHeartbeatAge(guest, ageSec * SECOND_MS);

    const {body} = await callApi(host, `GET /sessions/${host.sessionId}`);

    expect(body.participants[1]).toMatchObject({isOnline});
  });

  test('the operator is told when a guest goes offline', async () => {
    host.socket.clearEvents();

    await setHeartbeatAge(guest, 15 * SECOND_MS);

    const {participants} = await host.socket.waitForEvent('participants');
    expect(participants[1].isOnline).toBe(false);
  });

  test('a heartbeat brings the guest back online', async () => {
    await setHeartbeatAge(guest, 15 * SECOND_MS);
    await waitForParticipant(host, guest, ({isOnline}) => !isOnline);
    host.socket.clearEvents();

    guest.socket.client.emit('heartbeat');

    const {participants} = await host.socket.waitForEvent('participants');
    expect(participants[1].isOnline).toBe(true);
  });
});

describe('participant:state', () => {
  const waitForState = viewer => waitForParticipant(viewer, guest, ({state}) => state !== null);

  test('reaches the operator', async () => {
    await guest.socket.sendEvent('participant:state', STATE);

    expect((await waitForState(host)).state).toEqual(STATE);
  });

  test('reaches an operator who connects later', async () => {
    await guest.socket.sendEvent('participant:state', STATE);

    expect((await waitForState(await connectParticipant(host))).state).toEqual(STATE);
  });

  test('keeps properties that this server does not know', async () => {
    await guest.socket.sendEvent('participant:state', {lens: {name: 'wide'}});

    expect((await waitForState(host)).state).toEqual({lens: {name: 'wide'}});
  });

  test('is never shown out of order during a burst', async () => {
    host.socket.clearEvents();

    await runConcurrently(30, batteryPct =>
      guest.socket.sendEvent('participant:state', {batteryPct}),
    );

    await waitForParticipant(host, guest, ({state}) => state.batteryPct === 29);
    const snapshots = host.socket.listEvents('participants');
    const values = snapshots.map(({participants}) => participants[1].state.batteryPct);
    expect(values).toEqual(values.toSorted((first, second) => first - second));
  });
});

describe('telemetry', () => {
  test("reaches the operator with the guest's userId", async () => {
    const telemetry = buildTelemetry({fps: 25, audioLevelDb: -18});

    guest.socket.client.emit('telemetry', telemetry);

    expect(await host.socket.waitForEvent('telemetry')).toMatchObject({
      ...telemetry,
      sessionId: host.sessionId,
      userId: guest.userId,
    });
  });

  test('cannot be sent in the name of another user', async () => {
    guest.socket.client.emit('telemetry', buildTelemetry({userId: randomUUID()}));

    expect((await host.socket.waitForEvent('telemetry')).userId).toBe(guest.userId);
  });

  test('may follow hello without waiting for its acknowledgement', async () => {
    const socket = await connectSocket(guest);

    socket.client.emit('hello', {sessionId: guest.sessionId});

    expect(await socket.sendEvent('telemetry', buildTelemetry())).toEqual({ok: true});
  });

  test("does not reach the operator of the guest's previous session", async () => {
    const {sessionId} = await joinSession(await hostSession(), guest);
    await guest.socket.sendEvent('hello', {sessionId});

    await guest.socket.sendEvent('telemetry', buildTelemetry());

    await host.socket.flushEvents();
    expect(host.socket.listEvents('telemetry')).toEqual([]);
  });

  test('is not stored', async () => {
    const telemetry = buildTelemetry();

    await guest.socket.sendEvent('telemetry', telemetry);

    expect(await dumpDatabase()).not.toContain(telemetry.runId);
  });
});

test('a guest receives nothing about another guest', async () => {
  const {socket} = await connectParticipant(await joinSession(host));

  await guest.socket.sendEvent('telemetry', buildTelemetry());
  await guest.socket.sendEvent('participant:state', STATE);
  await sendCommand(host, guest);
  await waitForParticipant(host, guest, ({state}) => state !== null);

  await socket.flushEvents();
  expect(['telemetry', 'command', 'command:update'].flatMap(socket.listEvents)).toEqual([]);
  expect(socket.listEvents('participants')).toMatchObject([
    {participants: [{role: 'operator'}, {slotNumber: 2}]},
  ]);
});
