const {randomUUID} = require('node:crypto');
const {buildEncryptedPassphrases} = require('./support/builders');
const {callApi} = require('./support/callApi');
const {
  closeSession,
  expireSession,
  hostSession,
  joinSession,
  leaveSession,
  putPassphrases,
  removeParticipant,
  updateSession,
} = require('./support/flows');
const {buildRefusal} = require('./support/refusals');

const SESSION_NOT_FOUND = buildRefusal(404, 'SESSION_NOT_FOUND');

const AUTHENTICATED_ROUTES = [
  'POST /auth/logout',
  'GET /me',
  'GET /ME',
  'GET /me/',
  'PATCH /me',
  'DELETE /me',
  'POST /sessions',
  'GET /sessions',
  'POST /sessions/join',
  'GET /sessions/:id',
  'PATCH /sessions/:id',
  'DELETE /sessions/:id/participants/:id',
  'PUT /sessions/:id/participants/:id/encrypted-passphrases',
];

const OPERATOR_REQUESTS = [
  ['locking', (caller, {sessionId}) => updateSession({...caller, sessionId}, {isLocked: true})],
  ['removing a guest', removeParticipant],
  [
    'storing passphrases',
    (caller, guest) => putPassphrases(caller, guest, buildEncryptedPassphrases()),
  ],
];
const CLOSE_REQUEST = ['closing', (caller, {sessionId}) => closeSession({...caller, sessionId})];
const PARTICIPANT_REQUESTS = [
  ['reading', (caller, {sessionId}) => callApi(caller, `GET /sessions/${sessionId}`)],
  ['leaving', (caller, {sessionId}) => leaveSession({...caller, sessionId})],
];

describe.each(AUTHENTICATED_ROUTES)('%s', routePattern => {
  test.each([
    ['a missing', undefined],
    ['an unknown', 'unknown-token'],
  ])('refuses %s token', async (description, token) => {
    const response = await callApi({token}, routePattern.replaceAll(':id', randomUUID()));

    expect(response).toMatchObject(buildRefusal(401, 'UNAUTHORIZED'));
  });
});

describe('in a session', () => {
  let host;
  let guest;

  beforeEach(async () => {
    host = await hostSession();
    guest = await joinSession(host);
  });

  describe.each([...OPERATOR_REQUESTS, CLOSE_REQUEST, ...PARTICIPANT_REQUESTS])(
    '%s',
    (description, sendRequest) => {
      test('refuses the host of another session', async () => {
        expect(await sendRequest(await hostSession(), guest)).toMatchObject(SESSION_NOT_FOUND);
      });

      test('refuses a removed guest', async () => {
        const removedGuest = await joinSession(host);
        await removeParticipant(host, removedGuest);

        expect(await sendRequest(removedGuest, guest)).toMatchObject(SESSION_NOT_FOUND);
      });
    },
  );

  test.each([...OPERATOR_REQUESTS, CLOSE_REQUEST])(
    '%s refuses a guest',
    async (description, sendRequest) => {
      const response = await sendRequest(await joinSession(host), guest);

      expect(response).toMatchObject(buildRefusal(403, 'FORBIDDEN'));
    },
  );

  describe.each(OPERATOR_REQUESTS)('%s', (description, sendRequest) => {
    test('refuses a closed session', async () => {
      await closeSession(host);

      expect(await sendRequest(host, guest)).toMatchObject(buildRefusal(409, 'SESSION_CLOSED'));
    });

    test('refuses an expired session', async () => {
      await expireSession(host);

      expect(await sendRequest(host, guest)).toMatchObject(buildRefusal(409, 'SESSION_EXPIRED'));
    });
  });

  test('passphrases for a removed guest are refused', async () => {
    await removeParticipant(host, guest);

    const response = await putPassphrases(host, guest, buildEncryptedPassphrases());

    expect(response).toMatchObject(buildRefusal(404, 'PARTICIPANT_NOT_FOUND'));
  });
});
