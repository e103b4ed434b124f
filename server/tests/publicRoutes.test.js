const {randomUUID} = require('node:crypto');
const supertest = require('supertest');
const {DiagnosticsRecord, RateLimit} = require('../src/models');
const {buildDiagnosticsRecord} = require('./support/builders');
const {callApi, defaultServer} = require('./support/callApi');
const {hostSession} = require('./support/flows');

test('GET /health answers ok', async () => {
  expect((await callApi({}, 'GET /health')).body).toEqual({status: 'ok'});
});

test.each(['/health', '/join/K7M2QX'])('HEAD %s answers 200', async path => {
  expect((await supertest(defaultServer.url).head(path)).status).toBe(200);
});

test('responses carry security headers and are not cached', async () => {
  expect((await callApi({}, 'GET /health')).headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
  });
});

test.each([
  ['https://console.example', 'https://console.example'],
  ['https://other.example', undefined],
])('for a page at %s, the allowed CORS origin is %s', async (origin, expectedOrigin) => {
  const {headers} = await supertest(defaultServer.url).options('/me').set('Origin', origin);

  expect(headers['access-control-allow-origin']).toBe(expectedOrigin);
});

describe('GET /join/:code', () => {
  test('links to the app with the code and the server', async () => {
    const {text} = await callApi({}, 'GET /join/k7m-2qx?utm_source=chat');

    expect(text).toContain('href="cueline://join/K7M2QX?server=https%3A%2F%2Fcueline.example"');
  });

  test('does not reveal whether the session exists', async () => {
    const {session} = await hostSession();

    const knownPage = await callApi({}, `GET /join/${session.code}`);
    const unknownPage = await callApi({}, 'GET /join/AAAAAA');

    expect(unknownPage.text.replaceAll('AAAAAA', session.code)).toBe(knownPage.text);
  });

  test('answers a malformed code with a page that does not repeat it', async () => {
    const {status, text} = await callApi({}, `GET /join/${encodeURIComponent('<b>unsafe')}`);

    expect(status).toBe(404);
    expect(text).toContain('This invite link doesn’t look right');
    expect(text).not.toContain('unsafe');
  });
});

describe('POST /diagnostics', () => {
  test('stores the record and the day, and nothing about the sender', async () => {
    const record = buildDiagnosticsRecord();

    await callApi({address: '203.0.113.7'}, 'POST /diagnostics', record);

    expect(await DiagnosticsRecord.findAll({raw: true})).toEqual([
      {...record, id: expect.any(String), receivedOn: expect.stringMatching(/^[\d-]{10}$/)},
    ]);
    expect(await RateLimit.count()).toBe(0);
  });

  test('refuses an identifier', async () => {
    const record = buildDiagnosticsRecord({userId: randomUUID()});

    expect((await callApi({}, 'POST /diagnostics', record)).status).toBe(400);
  });
});
