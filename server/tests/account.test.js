const {generateEmail} = require('./support/builders');
const {callApi} = require('./support/callApi');
const {connectSocket} = require('./support/connectSocket');
const {dumpDatabase} = require('./support/dumpDatabase');
const {
  connectHostAndGuest,
  connectParticipant,
  createAccount,
  createGuest,
  hostSession,
  joinSession,
  requestCode,
  requestJoin,
  sendCommand,
  signIn,
} = require('./support/flows');
const {buildRefusal} = require('./support/refusals');

test('POST /auth/guest creates an anonymous user', async () => {
  const {body} = await callApi(await createGuest(), 'GET /me');

  expect(body).toMatchObject({email: null, isAnonymous: true});
});

test('a token is not stored in clear', async () => {
  const {token} = await createGuest();

  expect(await dumpDatabase()).not.toContain(token);
});

describe('PATCH /me', () => {
  test('stores the trimmed display name', async () => {
    const account = await createAccount();

    await callApi(account, 'PATCH /me', {displayName: " Zoë O'Neil $1 "});

    expect((await callApi(account, 'GET /me')).body.displayName).toBe("Zoë O'Neil $1");
  });

  test("shows guests the host's new name", async () => {
    const {host, guest} = await connectHostAndGuest();

    await callApi(host, 'PATCH /me', {displayName: 'Studio B'});

    await guest.socket.flushEvents();
    expect(guest.socket.listEvents('participants').at(-1).session.hostName).toBe('Studio B');
  });
});

describe.each(['POST /auth/logout', 'DELETE /me'])('%s', route => {
  test('revokes the token', async () => {
    const account = await createAccount();

    await callApi(account, route);

    expect(await callApi(account, 'GET /me')).toMatchObject(buildRefusal(401, 'UNAUTHORIZED'));
  });

  test("disconnects the token's sockets", async () => {
    const account = await createAccount();
    const socket = await connectSocket(account);
    await socket.flushEvents();

    await callApi(account, route);

    expect(await socket.waitForEvent('disconnect')).toBe('io server disconnect');
  });
});

test('an anonymous guest who logs out, and so cannot return, frees their slot', async () => {
  const {host, guest} = await connectHostAndGuest();

  await callApi(guest, 'POST /auth/logout');

  await host.socket.flushEvents();
  expect(host.socket.listEvents('participants').at(-1).session.guestCount).toBe(0);
});

describe('with two devices', () => {
  let firstDevice;
  let secondSocket;

  beforeEach(async () => {
    const email = generateEmail();
    firstDevice = await signIn(email);
    secondSocket = await connectSocket(await signIn(email));
    await secondSocket.flushEvents();
  });

  test('logging out keeps the other connected', async () => {
    await callApi(firstDevice, 'POST /auth/logout');

    await secondSocket.flushEvents();
    expect(secondSocket.client.connected).toBe(true);
  });

  test('deleting the account disconnects the other', async () => {
    await callApi(firstDevice, 'DELETE /me');

    expect(await secondSocket.waitForEvent('disconnect')).toBe('io server disconnect');
  });
});

describe('deleting an account', () => {
  test('leaves no row that refers to it', async () => {
    const email = generateEmail();
    const account = await signIn(email);
    const host = await connectParticipant(await hostSession({account}));
    const sentCommand = await sendCommand(host, await joinSession(host));
    const otherHost = await connectParticipant(await hostSession());
    const receivedCommand = await sendCommand(otherHost, await joinSession(otherHost, account));
    await requestCode(email);

    await callApi(account, 'DELETE /me');

    const references = [
      email,
      account.userId,
      host.sessionId,
      host.session.profileId,
      sentCommand.id,
      receivedCommand.id,
    ];
    const dump = await dumpDatabase();
    expect(references.filter(reference => dump.includes(reference))).toEqual([]);
  });

  test('deletes its rate-limit counters', async () => {
    const account = await signIn();
    await hostSession({account});
    await requestJoin(account, 'AAAAAA');

    await callApi(account, 'DELETE /me');

    expect(await dumpDatabase()).not.toMatch(/per (user|recipient)/);
  });

  test('ends its sessions for their guests', async () => {
    const {host, guest} = await connectHostAndGuest();

    await callApi(host, 'DELETE /me');

    expect(await guest.socket.waitForEvent('session:ended')).toEqual({
      sessionId: host.sessionId,
      reason: 'closed',
    });
  });

  test("removes a guest from the operator's list", async () => {
    const {host, guest} = await connectHostAndGuest();
    host.socket.clearEvents();

    await callApi(guest, 'DELETE /me');

    const {participants} = await host.socket.waitForEvent('participants');
    expect(participants).toMatchObject([{role: 'operator'}]);
  });
});
