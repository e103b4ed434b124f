const {randomUUID} = require('node:crypto');
const supertest = require('supertest');
const {
  buildCommandRequest,
  buildDiagnosticsRecord,
  buildJoinRequest,
  buildTelemetry,
} = require('./support/builders');
const {callApi, defaultServer} = require('./support/callApi');
const {connectParticipant, createAccount, hostSession, joinSession} = require('./support/flows');
const {buildErrorAck, buildRefusal} = require('./support/refusals');

describe('requests', () => {
  test.each([
    ['truncated JSON', 'POST /auth/code', '{"email":'],
    ['no body', 'POST /auth/code', undefined],
    ['an array', 'POST /auth/code', []],
    ['an object for a string', 'POST /auth/code', {email: {}}],
    ['an address without a domain', 'POST /auth/code', {email: 'dana'}],
    ['two addresses', 'POST /auth/code', {email: 'dana@example.com, sam@example.com'}],
    ['a line break in an address', 'POST /auth/code', {email: 'dana\r\n@example.com'}],
    ['a numeric code', 'POST /auth/verify', {email: 'dana@example.com', code: 123456}],
    ['a blank name', 'PATCH /me', {displayName: '   '}],
    ['a NUL in a name', 'PATCH /me', {displayName: 'Da\u0000na'}],
    ['an unknown property', 'PATCH /me', {displayName: 'Dana', email: 'sam@example.com'}],
    ['a short public key', 'POST /sessions/join', buildJoinRequest('AAAAAA', {publicKey: 'AAAA'})],
    ['an id that is not a UUID', 'GET /sessions/42', undefined],
    ['bad percent-encoding', 'GET /sessions/%E0%A4%A', undefined],
    ['no change', `PATCH /sessions/${randomUUID()}`, {}],
    ['an integer overflow', 'POST /diagnostics', buildDiagnosticsRecord({durationSec: 2 ** 31})],
  ])('%s gets 400', async (description, route, body) => {
    const response = await callApi(await createAccount(), route, body);

    expect(response).toMatchObject(buildRefusal(400, 'INVALID_REQUEST'));
  });

  test.each(['GET /', 'GET /unknown', 'POST /join/K7M2QX'])('%s gets 404', async route => {
    expect(await callApi({}, route)).toMatchObject(buildRefusal(404, 'NOT_FOUND'));
  });

  test('an unknown method gets 405', async () => {
    expect(await callApi({}, 'PUT /me')).toMatchObject(buildRefusal(405, 'METHOD_NOT_ALLOWED'));
  });

  test('a form body gets 415', async () => {
    const {status, body} = await supertest(defaultServer.url).post('/auth/code').send('email=a');

    expect({status, body}).toMatchObject(buildRefusal(415, 'UNSUPPORTED_MEDIA_TYPE'));
  });

  test('a body over 16 KiB gets 413', async () => {
    const response = await callApi({}, 'POST /auth/code', {email: 'a'.repeat(16 * 1024)});

    expect(response).toMatchObject(buildRefusal(413, 'PAYLOAD_TOO_LARGE'));
  });
});

describe('events', () => {
  const UNKNOWN_GUEST = {sessionId: randomUUID(), userId: randomUUID()};
  const NESTED_ARRAY = JSON.parse('['.repeat(1000) + ']'.repeat(1000));

  let socket;

  beforeEach(async () => {
    ({socket} = await connectParticipant(await joinSession(await hostSession())));
  });

  test.each(['hello', 'telemetry', 'participant:state', 'command:send', 'command:result'])(
    '%s refuses a payload that is not an object',
    async eventName => {
      const payloadLists = [[], [null], ['text'], [42], [[]], [Buffer.from('binary')]];

      const acks = await Promise.all(
        payloadLists.map(payloads => socket.sendEvent(eventName, ...payloads)),
      );

      expect(acks).toMatchObject(payloadLists.map(() => buildErrorAck('INVALID_REQUEST')));
    },
  );

  test.each([
    ['hello', 'sessionId', {sessionId: '42'}],
    ['telemetry', 'sendKbps', buildTelemetry({sendKbps: -1})],
    ['participant:state', 'batteryPct', {batteryPct: '80'}],
    ['participant:state', 'depth', {extra: NESTED_ARRAY}],
    ['command:send', 'field', buildCommandRequest(UNKNOWN_GUEST, {field: 'host'})],
    ['command:send', 'value', buildCommandRequest(UNKNOWN_GUEST, {value: undefined})],
    ['command:result', 'status', {id: randomUUID(), status: 'pending'}],
    ['constructor', 'Unknown event', {}],
  ])('the refusal of %s names "%s"', async (eventName, cause, payload) => {
    const {error} = await socket.sendEvent(eventName, payload);

    expect(error).toEqual({code: 'INVALID_REQUEST', message: expect.stringContaining(cause)});
  });

  test('a refusal without a callback arrives as event:error', async () => {
    socket.client.emit('telemetry', {});

    expect(await socket.waitForEvent('event:error')).toMatchObject({
      event: 'telemetry',
      code: 'INVALID_REQUEST',
    });
  });

  test('text that is not valid Unicode can be stored', async () => {
    const ack = await socket.sendEvent('participant:state', {cueText: '\u0000\ud83d'});

    expect(ack).toEqual({ok: true});
  });

  test('an event over 16 KiB closes the connection', async () => {
    socket.client.emit('participant:state', {extra: 'a'.repeat(16 * 1024)});

    expect(await socket.waitForEvent('disconnect')).toBe('transport close');
  });
});
