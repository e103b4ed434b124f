const getPort = require('get-port');
const {ControlCommand} = require('../../src/models');
const {MINUTE_MS, getPastDate} = require('../../src/utils/time');
const {buildEncryptedPassphrases, buildTelemetry} = require('../support/builders');
const {callApi} = require('../support/callApi');
const {
  connectParticipant,
  createAccount,
  createGuest,
  hostSession,
  joinSession,
  putPassphrases,
  removeParticipant,
  requestJoin,
  runConcurrently,
  sendCommand,
  waitForParticipant,
  waitForSettledCommand,
} = require('../support/flows');
const {killProcesses, spawnProcess, spawnServer} = require('../support/processes');
const {buildRefusal} = require('../support/refusals');
const {registerHooks} = require('../support/registerHooks');

let redisPort;
let redis;
let servers;
let host;
let guest;

function spawnRedis() {
  const redisArguments = ['--bind', '127.0.0.1', '--port', redisPort, '--save', ''];
  return spawnProcess('redis-server', redisArguments, {
    readyPattern: /Ready to accept connections/,
  });
}

function spawnClusterServer() {
  return spawnServer({REDIS_URL: `redis://127.0.0.1:${redisPort}`});
}

async function connectAcrossProcesses() {
  host = await connectParticipant({...host, serverUrl: servers[0].serverUrl});
  guest = await connectParticipant({...guest, serverUrl: servers[1].serverUrl});
}

registerHooks(async () => {
  redisPort = await getPort();
  redis = await spawnRedis();
  servers = await runConcurrently(2, spawnClusterServer);
  return killProcesses;
});

beforeEach(async () => {
  const {serverUrl} = servers[0];
  host = await hostSession({account: {...(await createAccount()), serverUrl}});
  guest = await joinSession(host, await createGuest({serverUrl}));
  await connectAcrossProcesses();
});

test('an operator on one process controls a guest on another', async () => {
  await sendCommand(host, guest, {field: 'fps', value: 25});

  const {id} = await guest.socket.waitForEvent('command');
  await guest.socket.sendEvent('command:result', {id, status: 'applied'});

  expect(await waitForSettledCommand(host)).toMatchObject({id, value: 25, status: 'applied'});
});

test('telemetry crosses processes', async () => {
  guest.socket.client.emit('telemetry', buildTelemetry());

  expect((await host.socket.waitForEvent('telemetry')).userId).toBe(guest.userId);
});

test('a take-back crosses processes', async () => {
  await guest.socket.sendEvent('takeback');

  await waitForParticipant(host, guest, ({isControlTakenBack}) => isControlTakenBack);
  expect((await sendCommand(host, guest)).reason).toBe('CONTROL_TAKEN_BACK');
});

test('passphrases cross processes', async () => {
  const passphrases = buildEncryptedPassphrases();

  await putPassphrases(host, guest, passphrases);

  expect(await guest.socket.waitForEvent('passphrases:update')).toMatchObject(passphrases);
});

test('a removal crosses processes', async () => {
  await removeParticipant(host, guest);

  expect((await guest.socket.waitForEvent('session:ended')).reason).toBe('removed');
});

test('a logout on one process disconnects a socket on another', async () => {
  await callApi({...host, serverUrl: guest.serverUrl}, 'POST /auth/logout');

  expect(await host.socket.waitForEvent('disconnect')).toBe('io server disconnect');
});

test('each command expires once', async () => {
  const commands = await runConcurrently(2, () => sendCommand(host, guest));
  host.socket.clearEvents();

  for (const {id} of commands) {
    await ControlCommand.update({sentAt: getPastDate(MINUTE_MS)}, {where: {id}});
    await host.socket.waitForEvent('command:update', update => update.id === id);
  }

  expect(host.socket.listEvents('command:update')).toMatchObject(
    commands.map(({id}) => ({id, status: 'expired'})),
  );
});

test('failed joins on both processes count against one limit', async () => {
  await runConcurrently(10, index => requestJoin({...guest, ...servers[index % 2]}, 'AAAAAA'));

  expect(await requestJoin(guest, 'AAAAAA')).toMatchObject(buildRefusal(429, 'RATE_LIMITED'));
});

test('a process exits with 0 on SIGTERM', async () => {
  const server = await spawnClusterServer();

  expect(await server.stopProcess()).toBe(0);
});

describe('when Redis stops', () => {
  async function restartRedis() {
    redis = await spawnRedis();
    await Promise.all([host, guest].map(({socket}) => socket.waitForEvent('disconnect')));
  }

  test('control returns after it restarts', async () => {
    await redis.stopProcess();
    await sendCommand(host, guest);
    await restartRedis();
    await connectAcrossProcesses();

    const {id} = await sendCommand(host, guest);

    expect(await guest.socket.waitForEvent('command')).toMatchObject({id});
  });

  test('a process still exits with 0 on SIGTERM', async () => {
    const server = await spawnClusterServer();
    await redis.stopProcess();

    expect(await server.stopProcess().finally(restartRedis)).toBe(0);
  });

  test('a new process refuses to start, and names the address', async () => {
    await redis.stopProcess();

    await expect(spawnClusterServer().finally(restartRedis)).rejects.toThrow(
      `Redis at 127.0.0.1:${redisPort}`,
    );
  });
});
