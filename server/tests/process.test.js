const {Sequelize} = require('sequelize');
const {sequelize} = require('../src/config/database');
const {parseConfig} = require('../src/config/parseConfig');
const {ControlCommand} = require('../src/models');
const {MINUTE_MS, getPastDate} = require('../src/utils/time');
const {buildDiagnosticsRecord, buildProfile, generateEmail} = require('./support/builders');
const {callApi} = require('./support/callApi');
const {connectSocket} = require('./support/connectSocket');
const {
  createDatabase,
  dropDatabase,
  generateDatabaseUrl,
  runSequelizeCli,
} = require('./support/databases');
const {
  connectParticipant,
  createGuest,
  hostSession,
  joinSession,
  sendCommand,
  setHeartbeatAge,
  signIn,
  waitForParticipant,
  waitForSettledCommand,
} = require('./support/flows');
const {inbox} = require('./support/inbox');
const {killProcesses, spawnServer} = require('./support/processes');

afterEach(killProcesses);

describe('configuration', () => {
  const parseWith = overrides => parseConfig({...process.env, ...overrides});

  test('names every missing variable', () => {
    expect(() => parseConfig({})).toThrow(/DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PUBLIC_URL.*PORT/);
  });

  test.each([
    ['DATABASE_URL', 'mysql://localhost/cueline'],
    ['SMTP_URL', 'localhost:25'],
    ['MAIL_FROM', 'Cueline'],
    ['PUBLIC_URL', 'cueline.example'],
    ['PORT', '70000'],
    ['REDIS_URL', 'localhost'],
    ['HASH_SECRET', 'short'],
  ])('refuses %s=%s', (name, value) => {
    expect(() => parseWith({[name]: value})).toThrow(name);
  });

  test('drops a trailing slash from PUBLIC_URL', () => {
    expect(parseWith({PUBLIC_URL: 'https://a.example/'}).publicUrl).toBe('https://a.example');
  });

  test.each([
    ['', 0],
    ['2', 2],
    ['true', 1],
    ['false', false],
    ['10.0.0.0/8', '10.0.0.0/8'],
  ])('reads TRUST_PROXY="%s" as %j', (value, expected) => {
    expect(parseWith({TRUST_PROXY: value}).trustProxy).toBe(expected);
  });
});

describe('after undoing every migration', () => {
  const databaseUrl = generateDatabaseUrl();

  beforeAll(async () => {
    await createDatabase(databaseUrl, process.env.TEMPLATE_DATABASE_URL);
    await runSequelizeCli(databaseUrl, 'db:migrate:undo:all');
  });

  afterAll(() => dropDatabase(databaseUrl));

  test("only sequelize-cli's own table remains", async () => {
    const connection = new Sequelize(databaseUrl, {logging: false});

    const tableNames = await connection.getQueryInterface().showAllTables();

    await connection.close();
    expect(tableNames).toEqual(['SequelizeMeta']);
  });

  test('the server refuses to start, and names the remedy', async () => {
    await expect(spawnServer({DATABASE_URL: databaseUrl})).rejects.toThrow('npm run db:migrate');
  });
});

describe('start', () => {
  test('fails on invalid configuration', async () => {
    await expect(spawnServer({SMTP_URL: ''})).rejects.toThrow(/code 1: .*"SMTP_URL"/s);
  });

  test('fails on a missing database, and names it', async () => {
    await expect(spawnServer({DATABASE_URL: generateDatabaseUrl()})).rejects.toThrow(
      /Cannot connect to PostgreSQL at \S+cueline_test_.*Check DATABASE_URL/,
    );
  });
});

describe('SIGTERM', () => {
  test('shuts down gracefully during a request', async () => {
    const server = await spawnServer();
    const socket = await connectSocket(await createGuest(server));
    let exitCode;
    inbox.beforeAccept = () => {
      exitCode = server.stopProcess();
      return socket.waitForEvent('disconnect');
    };

    const response = await callApi(server, 'POST /auth/code', {email: generateEmail()});

    expect(response.status).toBe(204);
    expect(socket.listEvents('disconnect')).toEqual(['transport close']);
    expect(await exitCode).toBe(0);
  });
});

test('another process applies the timeouts of one that was killed', async () => {
  const {serverUrl, stopProcess} = await spawnServer();
  const host = await hostSession();
  const guest = await connectParticipant({...(await joinSession(host)), serverUrl});
  const {id} = await sendCommand(await connectParticipant({...host, serverUrl}), guest);
  await stopProcess('SIGKILL');
  const reconnectedHost = await connectParticipant(host);

  await ControlCommand.update({sentAt: getPastDate(MINUTE_MS)}, {where: {id}});
  await setHeartbeatAge(guest, MINUTE_MS);

  await waitForParticipant(reconnectedHost, guest, ({isOnline}) => !isOnline);
  expect(await waitForSettledCommand(reconnectedHost)).toMatchObject({id, status: 'expired'});
});

test('the log is JSON with no token, code, stream ID, e-mail or IP address', async () => {
  const server = await spawnServer({LOG_LEVEL: 'debug'});
  const caller = {serverUrl: server.serverUrl, address: '203.0.113.7'};
  const email = generateEmail();
  const streamId = 'publish:private-key';
  const account = await signIn(email, caller);
  const host = await hostSession({account, profile: buildProfile({outbound: {streamId}})});
  const guest = await connectParticipant(await joinSession(host, await createGuest(caller)));
  await callApi(caller, `GET /join/${host.session.code}`);
  await callApi(caller, 'POST /diagnostics', buildDiagnosticsRecord());
  await callApi(account, 'POST /sessions', `{"streamId": "${streamId}"`);
  inbox.beforeAccept = () => Promise.reject(new Error(`No mailbox for ${email}`));
  await callApi(caller, 'POST /auth/code', {email});
  await sequelize.query('ALTER TABLE sessions ADD CONSTRAINT failure CHECK (false) NOT VALID');
  await hostSession({account, profile: buildProfile({outbound: {streamId}})});
  await sequelize.query('ALTER TABLE sessions DROP CONSTRAINT failure');
  await server.stopProcess();

  const log = server.getOutput();

  const entries = log
    .trim()
    .split('\n')
    .map(line => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({route: '/join/:code', status: 200}));
  expect(entries).toContainEqual(expect.objectContaining({msg: 'Unexpected error'}));
  const secrets = [
    host.token,
    guest.token,
    host.session.code,
    streamId,
    email,
    caller.address,
    '127.0.0.1',
  ];
  expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  expect(log).not.toMatch(new RegExp(`\\b${inbox.mails[0].code}\\b`));
});
