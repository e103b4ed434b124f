const {buildProfile} = require('./support/builders');
const {callApi} = require('./support/callApi');
const {
  closeSession,
  createGuest,
  expireSession,
  hostSession,
  joinSession,
  leaveSession,
  removeParticipant,
  requestJoin,
  runConcurrently,
  updateSession,
} = require('./support/flows');
const {buildRefusal} = require('./support/refusals');

const SESSION_NOT_FOUND = buildRefusal(404, 'SESSION_NOT_FOUND');
const SESSION_LOCKED = buildRefusal(403, 'SESSION_LOCKED');

let host;
let code;

beforeEach(async () => {
  host = await hostSession();
  code = host.session.code;
});

const joinAsNewGuest = async typedCode => requestJoin(await createGuest(), typedCode);

test('returns the session, the participant and the profile', async () => {
  expect((await joinAsNewGuest(code)).body).toMatchObject({
    session: {id: host.sessionId, status: 'open'},
    participant: {displayName: 'Sam', role: 'guest', slotNumber: 1, isOnline: true},
    profile: {id: host.session.profileId, outbound: {host: 'studio.example', port: 9000}},
  });
});

test('ignores case, spaces and dashes in the code', async () => {
  const typedCode = ` ${code.slice(0, 3)} - ${code.slice(3)} `.toLowerCase();

  expect((await joinAsNewGuest(typedCode)).status).toBe(200);
});

test.each(['AAAAAA', 'O0I1', ''])('answers 404 to the unknown code "%s"', async unknownCode => {
  expect(await joinAsNewGuest(unknownCode)).toMatchObject(SESSION_NOT_FOUND);
});

test('answers 404 to the code of an expired session', async () => {
  await expireSession(host);

  expect(await joinAsNewGuest(code)).toMatchObject(SESSION_NOT_FOUND);
});

test('answers 404 to the code of a closed session', async () => {
  await closeSession(host);

  expect(await joinAsNewGuest(code)).toMatchObject(SESSION_NOT_FOUND);
});

describe('slots', () => {
  test('twenty concurrent joins fill sixteen distinct slots, and the rest find the session full', async () => {
    const guests = await runConcurrently(20, () => createGuest());

    const responses = await runConcurrently(20, index => requestJoin(guests[index], code));

    const outcomes = responses.map(({body}) => body.participant?.slotNumber ?? body.code);
    const slotNumbers = Array.from({length: 16}, (_, index) => index + 1);
    expect(outcomes.sort()).toEqual([...slotNumbers, ...Array(4).fill('SESSION_FULL')].sort());
  });

  test('concurrent joins of one user share a slot', async () => {
    const account = await createGuest();

    const guests = await runConcurrently(12, () => joinSession(host, account));

    expect(guests.map(({slotNumber}) => slotNumber)).toEqual(Array(12).fill(1));
  });

  test('a guest who left gets the same slot back', async () => {
    const guest = await joinSession(host);
    await leaveSession(guest);
    await joinSession(host);

    expect((await joinSession(host, guest)).slotNumber).toBe(1);
  });

  test('a never-used slot comes before that of a deleted account', async () => {
    await callApi(await joinSession(host), 'DELETE /me');

    expect((await joinSession(host)).slotNumber).toBe(2);
  });

  describe('when every slot has been used', () => {
    let formerGuest;

    beforeEach(async () => {
      host = await hostSession({profile: buildProfile({outbound: {streamId: 'fixed'}})});
      formerGuest = await joinSession(host);
      await leaveSession(formerGuest);
    });

    test('a new guest gets a vacated one', async () => {
      expect((await joinSession(host)).slotNumber).toBe(1);
    });

    test('its former guest cannot displace the new one', async () => {
      await joinSession(host);

      const response = await requestJoin(formerGuest, host.session.code);

      expect(response).toMatchObject(buildRefusal(409, 'SESSION_FULL'));
    });
  });
});

describe('locking', () => {
  test('refuses a new guest', async () => {
    await updateSession(host, {isLocked: true});

    expect(await joinAsNewGuest(code)).toMatchObject(SESSION_LOCKED);
  });

  test('lets a current guest rejoin', async () => {
    const guest = await joinSession(host);
    await updateSession(host, {isLocked: true});

    expect((await requestJoin(guest, code)).status).toBe(200);
  });

  test('can be undone', async () => {
    await updateSession(host, {isLocked: true});
    await updateSession(host, {isLocked: false});

    expect((await joinAsNewGuest(code)).status).toBe(200);
  });

  test('follows a removal, so the guest cannot return under a new name', async () => {
    await removeParticipant(host, await joinSession(host));

    expect(await joinAsNewGuest(code)).toMatchObject(SESSION_LOCKED);
  });

  test('a removed guest stays out after an unlock', async () => {
    const guest = await joinSession(host);
    await removeParticipant(host, guest);
    await updateSession(host, {isLocked: false});

    expect(await requestJoin(guest, code)).toMatchObject(buildRefusal(403, 'PARTICIPANT_REMOVED'));
  });
});
