import {addHours} from 'date-fns/addHours';

import {createHeadlessPhones, ENCRYPTED_PROFILE, openSession, PASSPHRASES} from './headlessPhones';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('reopening the app without a server restores the session and its passphrases', async () => {
  const {operator, phone, server, openPhone} = await openSession({profile: ENCRYPTED_PROFILE});
  phone.release();
  server.setReachable(false);

  const {guest} = await openPhone(phone);

  expect(guest.store.getSnapshot().membership).toMatchObject({
    session: {id: operator.session.id},
    passphrases: PASSPHRASES,
  });
});

test('reopening the app after the expiry deletes the session', async () => {
  const {phone, openPhone} = await openSession();
  phone.release();
  jest.setSystemTime(addHours(Date.now(), 25));

  const {guest} = await openPhone(phone);

  expect(guest.store.getSnapshot().membership).toBeNull();
  expect(phone.services.secretStore.items.size).toBe(0);
});

test('joining another session frees the slot in the first', async () => {
  const {operator, phone, openOperator, runAction} = await openSession();
  const {session} = await openOperator();

  await runAction(() => phone.guest.join({code: session.code, displayName: 'Mara'}));

  expect(operator.getGuests()).toEqual([]);
  expect(phone.guest.store.getSnapshot()).toMatchObject({isPresent: true, endReason: null});
});

test('a failed join keeps the current session', async () => {
  const {phone} = await openSession();

  await expect(phone.guest.join({code: 'ZZZZZZ', displayName: 'Mara'})).rejects.toThrow();

  expect(phone.guest.store.getSnapshot().isPresent).toBe(true);
});

test('a join that is answered after sign-out stores nothing', async () => {
  const {server, openOperator, openPhone} = createHeadlessPhones();
  const {session} = await openOperator();
  const {guest, services, release} = await openPhone();
  const unblockRequests = server.blockRequests('joinSession');
  const pendingJoin = guest.join({code: session.code, displayName: 'Mara'});

  release();
  unblockRequests();

  await expect(pendingJoin).rejects.toMatchObject({code: 'ACCOUNT_CHANGED'});
  expect([...services.storage.items, ...services.secretStore.items]).toEqual([]);
});

describe('leaving without a server', () => {
  async function leaveOffline() {
    const context = await openSession();
    context.server.setReachable(false);
    await context.runAction(context.phone.guest.leave);
    return context;
  }

  test('removes the session from the phone', async () => {
    const {phone} = await leaveOffline();

    expect(phone.guest.store.getSnapshot().membership).toBeNull();
  });

  test('frees the slot when the server returns', async () => {
    const {operator, server} = await leaveOffline();

    server.setReachable(true);
    await jest.advanceTimersByTimeAsync(10000);

    expect(operator.getGuests()).toEqual([]);
  });

  test('frees the slot when the app is reopened', async () => {
    const {operator, phone, server, openPhone} = await leaveOffline();
    phone.release();
    server.setReachable(true);

    await openPhone(phone);

    expect(operator.getGuests()).toEqual([]);
  });

  test('does not end a later rejoin', async () => {
    const {operator, phone, server} = await leaveOffline();
    server.setReachable(true);

    await phone.guest.join({code: operator.session.code, displayName: 'Mara'});
    await jest.advanceTimersByTimeAsync(10000);

    expect(phone.guest.store.getSnapshot().isPresent).toBe(true);
  });
});

test.each([
  ['closing the session', ({operator}) => operator.host.closeSession(operator.session.id)],
  ['its expiry', ({operator, server}) => server.expireSession(operator.session.id)],
  ['losing the server', ({server}) => server.setReachable(false)],
])('%s does not stop the stream', async (_title, interrupt) => {
  const context = await openSession();
  await context.phone.goLive();

  await interrupt(context);
  await jest.advanceTimersByTimeAsync(20000);

  expect(context.phone.guest.store.getSnapshot().isPresent).toBe(false);
  expect(context.phone.getRunState()).toBe('live');
});

test('removal stops the stream and the return feed', async () => {
  const {operator, phone, runAction} = await openSession({profile: ENCRYPTED_PROFILE});
  await phone.goLive();

  await runAction(() => operator.host.removeGuest(operator.getGuests()[0]));

  expect(phone.getRunState()).toBe('idle');
  expect(phone.broadcast.inbound.runStore.getSnapshot().state).toBe('idle');
});

test('a guest removed during a half-open connection stops after the automatic reconnect', async () => {
  const {operator, phone, server} = await openSession();
  await phone.goLive();
  server.stallSocket(phone.user.id);
  await operator.host.removeGuest(operator.getGuests()[0]);

  await jest.advanceTimersByTimeAsync(15000);

  expect(phone.guest.store.getSnapshot().endReason).toBe('removed');
  expect(phone.getRunState()).toBe('idle');
});

test('a revoked token is reported, and the socket stays closed', async () => {
  const {phone, server} = await openSession();

  server.revokeSocket(phone.user.id);
  await jest.advanceTimersByTimeAsync(10000);

  expect(phone.onUnauthorized).toHaveBeenCalledTimes(1);
  expect(phone.connectionStore.getSnapshot().status).toBe('disconnected');
});

test('a phone in a session sends a heartbeat every 5 s', async () => {
  const {server, openOperator} = createHeadlessPhones();
  const createSocket = jest.spyOn(server, 'createSocketForUser');
  await openOperator();
  const emit = jest.spyOn(createSocket.mock.results[0].value, 'emit');

  await jest.advanceTimersByTimeAsync(15000);

  expect(emit.mock.calls.map(([eventName]) => eventName)).toEqual(Array(3).fill('heartbeat'));
});
