import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';
import {ApiError} from '../../src/api/ApiError';
import {createApiClient} from '../../src/api/createApiClient';

const BEARER = 'Bearer token-1';
const BODY = {key: 'value'};

const answerJson = (status, body) => response =>
  response.writeHead(status, {'Content-Type': 'application/json'}).end(JSON.stringify(body));
const answerError = (status, code) => answerJson(status, {code, message: code});
const answerHtml = status => response => response.writeHead(status).end('<html></html>');
const dropConnection = response => response.destroy();

let server;
let requests;
let responders;
let onUnauthorized;
let api;

beforeEach(async () => {
  requests = [];
  responders = [];
  server = createServer(async (request, response) => {
    const text = await readText(request);
    requests.push({
      route: `${request.method} ${request.url}`,
      authorization: request.headers.authorization,
      body: text ? JSON.parse(text) : undefined,
    });
    const respond = responders.shift() ?? answerJson(200, BODY);
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  onUnauthorized = jest.fn();
  const serverUrl = `http://127.0.0.1:${server.address().port}`;
  api = createApiClient({serverUrl, token: 'token-1', onUnauthorized});
});

afterEach(() => {
  jest.useRealTimers();
  server.close();
  server.closeAllConnections();
});

test.each([
  ['requestCode', ['a@b.c'], 'POST /auth/code', {email: 'a@b.c'}],
  ['verifyCode', ['a@b.c', '123456'], 'POST /auth/verify', {email: 'a@b.c', code: '123456'}],
  ['createGuest', [], 'POST /auth/guest', undefined],
  ['getHealth', [], 'GET /health', undefined],
  ['sendDiagnostics', [BODY], 'POST /diagnostics', BODY],
])('%s sends its request without the token', async (methodName, parameters, route, body) => {
  await api[methodName](...parameters);

  expect(requests).toEqual([{route, body, authorization: undefined}]);
});

test.each([
  ['logOut', [], 'POST /auth/logout', undefined],
  ['getMe', [], 'GET /me', undefined],
  ['updateMe', [BODY], 'PATCH /me', BODY],
  ['deleteMe', [], 'DELETE /me', undefined],
  ['createSession', [BODY], 'POST /sessions', BODY],
  ['joinSession', [BODY], 'POST /sessions/join', BODY],
  ['listSessions', [], 'GET /sessions', undefined],
  ['getSession', ['s'], 'GET /sessions/s', undefined],
  ['updateSession', ['s', BODY], 'PATCH /sessions/s', BODY],
  ['removeParticipant', ['s', 'u'], 'DELETE /sessions/s/participants/u', undefined],
  [
    'putEncryptedPassphrases',
    ['s', 'u', BODY],
    'PUT /sessions/s/participants/u/encrypted-passphrases',
    BODY,
  ],
])('%s sends its request with the token', async (methodName, parameters, route, body) => {
  await api[methodName](...parameters);

  expect(requests).toEqual([{route, body, authorization: BEARER}]);
});

describe('errors', () => {
  test("carry the server's code, status and retry delay", async () => {
    const body = {code: 'RATE_LIMITED', message: 'Too many requests', retryAfterSec: 42};
    responders = [answerJson(429, body)];

    const error = await api.createGuest().catch(reason => reason);

    expect(error).toBeInstanceOf(ApiError);
    expect(error).toMatchObject({...body, status: 429});
  });

  test.each([200, 404])('an HTML page with status %i is UNEXPECTED_RESPONSE', async status => {
    responders = [answerHtml(status)];

    await expect(api.getHealth()).rejects.toMatchObject({code: 'UNEXPECTED_RESPONSE', status});
  });
});

describe('retries', () => {
  test.each([
    ['a dropped connection', dropConnection],
    ['a 503', answerError(503, 'SERVICE_UNAVAILABLE')],
  ])('succeed after %s', async (description, respond) => {
    responders = [respond];

    await expect(api.createSession(BODY)).resolves.toEqual(BODY);
    expect(requests[1]).toEqual(requests[0]);
  });

  test('stop after the second failure', async () => {
    responders = [dropConnection, dropConnection];

    await expect(api.getMe()).rejects.toMatchObject({code: 'NETWORK_ERROR'});
  });

  test.each([400, 401, 404, 429])('never follow a %i', async status => {
    responders = [answerError(status, 'INVALID_REQUEST')];

    await expect(api.getMe()).rejects.toMatchObject({status});
    expect(requests).toHaveLength(1);
  });

  test.each([
    {delayMs: 9999, requestCount: 1},
    {delayMs: 10000, requestCount: 2},
  ])(
    'an answer after $delayMs ms takes $requestCount requests',
    async ({delayMs, requestCount}) => {
      jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
      responders = [
        response => {
          jest.advanceTimersByTime(delayMs);
          jest.useRealTimers();
          answerJson(200, BODY)(response);
        },
      ];

      await api.getMe();

      expect(requests).toHaveLength(requestCount);
    },
  );
});

describe('onUnauthorized', () => {
  test('is called when the server refuses the token', async () => {
    responders = [answerError(401, 'UNAUTHORIZED')];

    await expect(api.getMe()).rejects.toMatchObject({code: 'UNAUTHORIZED'});
    expect(onUnauthorized).toHaveBeenCalledTimes(1);
  });

  test('is not called for a wrong sign-in code', async () => {
    responders = [answerError(401, 'INVALID_CODE')];

    await expect(api.verifyCode('a@b.c', '000000')).rejects.toMatchObject({code: 'INVALID_CODE'});
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  test("is not called for a proxy's 401 page", async () => {
    responders = [answerHtml(401)];

    await expect(api.getMe()).rejects.toMatchObject({status: 401});
    expect(onUnauthorized).not.toHaveBeenCalled();
  });
});

describe('deleteMe', () => {
  test('counts a 401 on the retry as deleted', async () => {
    responders = [dropConnection, answerError(401, 'UNAUTHORIZED')];

    await expect(api.deleteMe()).resolves.toBeUndefined();
    expect(onUnauthorized).not.toHaveBeenCalled();
  });

  test('fails on a 401 to the first attempt', async () => {
    responders = [answerError(401, 'UNAUTHORIZED')];

    await expect(api.deleteMe()).rejects.toMatchObject({code: 'UNAUTHORIZED'});
  });
});
