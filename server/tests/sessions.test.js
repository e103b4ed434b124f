const {randomUUID} = require('node:crypto');
const {HOUR_MS} = require('../src/utils/time');
const {buildProfile} = require('./support/builders');
const {callApi} = require('./support/callApi');
const {
  closeSession,
  createAccount,
  createGuest,
  expireSession,
  hostSession,
  joinSession,
  leaveSession,
  removeParticipant,
  runConcurrently,
  updateSession,
} = require('./support/flows');
const {buildRefusal} = require('./support/refusals');

describe('POST /sessions', () => {
  test('returns a six-character code and its invite link', async () => {
    const {session} = await hostSession();

    expect(session.code).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    expect(session.inviteUrl).toBe(`https://cueline.example/join/${session.code}`);
  });

  test('sets the expiry to 24 h after creation', async () => {
    const {session} = await hostSession();

    expect(Date.parse(session.expiresAt) - Date.parse(session.createdAt)).toBe(24 * HOUR_MS);
  });

  test('makes the host the operator', async () => {
    const host = await hostSession();

    const {body} = await callApi(host, `GET /sessions/${host.sessionId}`);

    expect(body.participants).toMatchObject([{userId: host.userId, role: 'operator'}]);
  });

  test('creates one session for concurrent retries', async () => {
    const account = await createAccount();
    const request = {id: randomUUID(), profile: buildProfile()};

    const responses = await runConcurrently(5, () => callApi(account, 'POST /sessions', request));

    expect(responses).toMatchObject(Array(5).fill({status: 201, body: responses[0].body}));
  });

  test("refuses the id of another host's session", async () => {
    const request = {id: (await hostSession()).sessionId, profile: buildProfile()};

    const response = await callApi(await createAccount(), 'POST /sessions', request);

    expect(response).toMatchObject(buildRefusal(409, 'ID_CONFLICT'));
  });

  test('refuses an anonymous user', async () => {
    const request = {id: randomUUID(), profile: buildProfile()};

    const response = await callApi(await createGuest(), 'POST /sessions', request);

    expect(response).toMatchObject(buildRefusal(403, 'FORBIDDEN'));
  });

  test.each([
    ['passphrase', buildProfile({outbound: {passphrase: 'correct horse'}})],
    ['port', buildProfile({outbound: {port: 70000}})],
    ['latencyMs', buildProfile({outbound: {latencyMs: 19}})],
    ['host', buildProfile({outbound: {host: ''}})],
    ['streamId', buildProfile({outbound: {streamId: 'é'.repeat(257)}})],
    ['name', {...buildProfile(), name: 'n'.repeat(41)}],
    ['mode', {...buildProfile(), mode: 'player'}],
    ['inbound', {...buildProfile(), mode: 'duplex'}],
    ['bitrateKbps', {...buildProfile(), video: {...buildProfile().video, bitrateKbps: 299}}],
  ])('refuses a profile with a bad %s, and names it', async (fieldName, profile) => {
    const request = {id: randomUUID(), profile};

    const response = await callApi(await createAccount(), 'POST /sessions', request);

    expect(response).toMatchObject(buildRefusal(400, 'INVALID_REQUEST'));
    expect(response.body.message).toContain(fieldName);
  });
});

describe('GET /sessions', () => {
  test('lists hosted and joined sessions, newest first', async () => {
    const host = await hostSession();
    const otherHost = await hostSession();
    await joinSession(otherHost, host);
    await hostSession();

    const {body} = await callApi(host, 'GET /sessions');

    expect(body.sessions).toMatchObject([
      {id: otherHost.sessionId, guestCount: 1},
      {id: host.sessionId, guestCount: 0},
    ]);
  });

  test('omits a session from which the user was removed', async () => {
    const host = await hostSession();
    const guest = await joinSession(host);
    await removeParticipant(host, guest);

    expect((await callApi(guest, 'GET /sessions')).body.sessions).toEqual([]);
  });
});

describe('GET /sessions/:id', () => {
  test('returns the profile to the host as uploaded', async () => {
    const profile = buildProfile({outbound: {streamId: ' #!::r=live/{slot},m=publish '}});
    const host = await hostSession({profile});

    expect((await callApi(host, `GET /sessions/${host.sessionId}`)).body.profile).toEqual(profile);
  });

  test('hides other guests from a guest', async () => {
    const host = await hostSession();
    await joinSession(host);
    const guest = await joinSession(host);

    const {body} = await callApi(guest, `GET /sessions/${host.sessionId}`);

    expect(body.participants.map(({userId}) => userId)).toEqual([host.userId, guest.userId]);
  });

  test('shows an expired session as closed', async () => {
    const host = await hostSession();
    await expireSession(host);

    const {body} = await callApi(host, `GET /sessions/${host.sessionId}`);

    expect(body.session).toMatchObject({status: 'closed', endReason: 'expired'});
  });
});

describe('PATCH /sessions/:id', () => {
  test('accepts a repeated close', async () => {
    const host = await hostSession();
    await closeSession(host);

    expect((await closeSession(host)).body).toMatchObject({status: 'closed', endReason: 'closed'});
  });

  test('cannot reopen a session', async () => {
    const host = await hostSession();
    await closeSession(host);

    expect((await updateSession(host, {status: 'open'})).status).toBe(400);
  });
});

describe('DELETE /sessions/:id/participants/:userId', () => {
  test('accepts a repeated removal', async () => {
    const host = await hostSession();
    const guest = await joinSession(host);
    await removeParticipant(host, guest);

    expect((await removeParticipant(host, guest)).status).toBe(204);
  });

  test('accepts a repeated leave', async () => {
    const guest = await joinSession(await hostSession());
    await leaveSession(guest);

    expect((await leaveSession(guest)).status).toBe(204);
  });

  test('does not let the host leave', async () => {
    expect(await leaveSession(await hostSession())).toMatchObject(buildRefusal(403, 'FORBIDDEN'));
  });
});
