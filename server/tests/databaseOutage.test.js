const {Client} = require('pg');
const {io} = require('socket.io-client');
const {ControlCommand} = require('../src/models');
const {MINUTE_MS, getPastDate} = require('../src/utils/time');
const {buildCommandRequest, buildTelemetry} = require('./support/builders');
const {callApi, defaultServer} = require('./support/callApi');
const {dropConnections, setConnectionsAllowed} = require('./support/databases');
const {connectHostAndGuest, sendCommand, waitForSettledCommand} = require('./support/flows');
const {buildErrorAck, buildRefusal} = require('./support/refusals');
const {waitUntil} = require('./support/waitUntil');

const {DATABASE_URL} = process.env;

async function startOutage() {
  await setConnectionsAllowed(DATABASE_URL, false);
  await dropConnections(DATABASE_URL);
}

function endOutage() {
  return setConnectionsAllowed(DATABASE_URL, true);
}

let host;
let guest;

beforeEach(async () => {
  ({host, guest} = await connectHostAndGuest());
});

afterEach(endOutage);

test('a request whose connection is dropped in mid-query gets 503', async () => {
  const lockHolder = new Client(DATABASE_URL);
  await lockHolder.connect();
  await lockHolder.query('BEGIN; LOCK TABLE rate_limits');
  const response = callApi({}, 'POST /auth/guest');

  await waitUntil(async () => {
    const {rowCount} = await lockHolder.query(`
      SELECT pg_terminate_backend(pid) FROM pg_locks
      WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))`);
    return rowCount > 0;
  });

  expect(await response.finally(() => lockHolder.end())).toMatchObject(
    buildRefusal(503, 'SERVICE_UNAVAILABLE'),
  );
});

describe('while the database is unreachable', () => {
  beforeEach(startOutage);

  test('the health check gets 503', async () => {
    expect(await callApi({}, 'GET /health')).toMatchObject(
      buildRefusal(503, 'SERVICE_UNAVAILABLE'),
    );
  });

  test('a valid token gets 503, not 401', async () => {
    expect(await callApi(host, 'GET /me')).toMatchObject(buildRefusal(503, 'SERVICE_UNAVAILABLE'));
  });

  test('a command is refused', async () => {
    const ack = await host.socket.sendEvent('command:send', buildCommandRequest(guest));

    expect(ack).toMatchObject(buildErrorAck('SERVICE_UNAVAILABLE'));
  });

  test('telemetry is still relayed', async () => {
    guest.socket.client.emit('telemetry', buildTelemetry());

    expect((await host.socket.waitForEvent('telemetry')).userId).toBe(guest.userId);
  });
});

describe('when the database returns', () => {
  beforeEach(startOutage);

  test('requests succeed', async () => {
    await endOutage();

    expect((await callApi(host, 'GET /me')).status).toBe(200);
  });

  test('commands are sent and expired again, on the same sockets', async () => {
    await endOutage();

    const {id} = await sendCommand(host, guest);
    await ControlCommand.update({sentAt: getPastDate(MINUTE_MS)}, {where: {id}});

    expect((await waitForSettledCommand(host)).status).toBe('expired');
  });

  test('a client whose handshake failed connects unaided', async () => {
    const client = io(defaultServer.url, {
      auth: {token: guest.token},
      reconnectionDelay: 10,
      forceNew: true,
    });
    await new Promise(resolve => client.io.once('reconnect_attempt', resolve));

    await endOutage();

    const connection = waitUntil(() => client.connected).finally(() => client.disconnect());
    await expect(connection).resolves.toBe(true);
  });
});
