const {randomUUID} = require('node:crypto');
const {RateLimit} = require('../src/models');
const {rateLimits} = require('../src/services/rateLimits');
const {
  buildDiagnosticsRecord,
  buildJoinRequest,
  buildProfile,
  buildTelemetry,
  generateEmail,
} = require('./support/builders');
const {callApi} = require('./support/callApi');
const {dumpDatabase} = require('./support/dumpDatabase');
const {
  connectParticipant,
  createAccount,
  createGuest,
  hostSession,
  joinSession,
  requestJoin,
  runConcurrently,
  signIn,
} = require('./support/flows');
const {buildErrorAck, buildRefusal} = require('./support/refusals');

const RATE_LIMITED = buildRefusal(429, 'RATE_LIMITED');
const ADDRESS = '203.0.113.7';

function consumePoints(limitName, subject, pointCount) {
  return runConcurrently(pointCount, () => rateLimits[limitName].consumePoint(subject));
}

test.each([
  ['POST /auth/code', 100, 'codeRequestsByAddress', {email: generateEmail()}],
  ['POST /auth/verify', 100, 'codeAttemptsByAddress', {email: generateEmail(), code: '123456'}],
  ['POST /auth/guest', 100, 'guestsByAddress', {}],
  ['POST /sessions/join', 100, 'failedJoinsByAddress', buildJoinRequest('AAAAAA')],
  ['POST /diagnostics', 60, 'diagnosticsByAddress', buildDiagnosticsRecord()],
])('%s allows an address %i requests', async (route, requestCount, limitName, body) => {
  const caller = {...(await createAccount()), address: ADDRESS};
  await consumePoints(limitName, ADDRESS, requestCount - 1);

  expect((await callApi(caller, route, body)).status).toBeLessThan(429);
  expect(await callApi(caller, route, body)).toMatchObject(RATE_LIMITED);
});

describe('past the limit of an address', () => {
  const requestGuest = address => callApi({address}, 'POST /auth/guest');

  beforeEach(() => consumePoints('guestsByAddress', ADDRESS, 100));

  test('the answer says when to retry', async () => {
    const {headers, body} = await requestGuest(ADDRESS);

    expect(body.retryAfterSec).toBeGreaterThan(500);
    expect(headers['retry-after']).toBe(String(body.retryAfterSec));
  });

  test('another address is served', async () => {
    expect((await requestGuest('203.0.113.8')).status).toBe(201);
  });

  test('only the hop that the trusted proxy added counts', async () => {
    expect(await requestGuest(`203.0.113.8, ${ADDRESS}`)).toMatchObject(RATE_LIMITED);
  });

  test('the address is served again in the next window', async () => {
    await RateLimit.update({expire: Date.now()}, {where: {}});

    expect((await requestGuest(ADDRESS)).status).toBe(201);
  });

  test('the address is not stored in clear', async () => {
    expect(await dumpDatabase()).not.toContain(ADDRESS);
  });
});

test('IPv6 addresses in one /64 share a counter', async () => {
  await createGuest({address: '2001:db8::1'});
  await createGuest({address: '2001:db8::2'});

  expect(await RateLimit.findAll({raw: true})).toMatchObject([{points: 2}]);
});

test('a recipient gets 10 codes an hour', async () => {
  const email = generateEmail();
  await consumePoints('codesByEmail', email, 9);
  await signIn(email);

  expect(await callApi({address: ADDRESS}, 'POST /auth/code', {email})).toMatchObject(RATE_LIMITED);
});

test('after 10 failed joins, a user is refused even the right code', async () => {
  const {session} = await hostSession();
  const guest = await createGuest();
  await runConcurrently(10, () => requestJoin(guest, 'AAAAAA'));

  expect(await requestJoin(guest, session.code)).toMatchObject(RATE_LIMITED);
});

test('sixteen guests behind one address can join, each after three typos', async () => {
  const {session} = await hostSession();

  const responses = await runConcurrently(16, async () => {
    const guest = await createGuest({address: ADDRESS});
    await runConcurrently(3, () => requestJoin(guest, 'AAAAAA'));
    return requestJoin(guest, session.code);
  });

  expect(responses.map(({status}) => status)).toEqual(Array(16).fill(200));
});

test('a user creates 100 sessions a day', async () => {
  const account = await createAccount();
  await consumePoints('sessionsByUser', account.userId, 100);
  const request = {id: randomUUID(), profile: buildProfile()};

  expect(await callApi(account, 'POST /sessions', request)).toMatchObject(RATE_LIMITED);
});

test('a user makes 600 requests a minute', async () => {
  const account = await createAccount();
  await consumePoints('requestsByUser', account.userId, 600);

  expect(await callApi(account, 'GET /me')).toMatchObject(RATE_LIMITED);
});

describe('a burst of 151 telemetry events', () => {
  let socket;
  let acks;

  beforeEach(async () => {
    ({socket} = await connectParticipant(await joinSession(await hostSession())));
    acks = await runConcurrently(151, () => socket.sendEvent('telemetry', buildTelemetry()));
  });

  test('has its last event refused', () => {
    expect(acks.slice(-2)).toMatchObject([{ok: true}, buildErrorAck('RATE_LIMITED')]);
  });

  test('does not block a take-back', async () => {
    expect(await socket.sendEvent('takeback')).toEqual({ok: true});
  });
});
