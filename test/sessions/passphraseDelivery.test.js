import {buildEndpoint, buildProfile} from '../fakes/builders';
import {createHeadlessPhones, ENCRYPTED_PROFILE, openSession, PASSPHRASES} from './headlessPhones';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const openEncryptedSession = () => openSession({profile: ENCRYPTED_PROFILE});
const getPassphrases = ({guest}) => guest.store.getSnapshot().membership.passphrases;
const getStoredText = ({items}) => [...items.values()].join();

test('a guest receives both passphrases, which the server never holds', async () => {
  const {operator, phone, server} = await openEncryptedSession();
  const {boxesByUserId, ...record} = server.getRecord(operator.session.id);

  expect(getPassphrases(phone)).toEqual(PASSPHRASES);
  expect(JSON.stringify([record, ...boxesByUserId])).not.toContain('-passphrase');
});

test('the guest keeps passphrases in SecretStore only', async () => {
  const {secretStore, storage} = (await openEncryptedSession()).phone.services;

  expect(getStoredText(secretStore)).toContain(PASSPHRASES.outbound);
  expect(getStoredText(storage)).not.toMatch(/-passphrase|secretKey/);
});

test('a guest who joined while the host was away is served when the host reopens the app', async () => {
  const {openOperator, openGuestLive, openPhone} = createHeadlessPhones();
  const operator = await openOperator(ENCRYPTED_PROFILE);
  operator.release();
  const phone = await openGuestLive(operator.session);
  expect(phone.services.engine.connections).toEqual([]);

  await openPhone(operator);

  expect(phone.services.engine.connections[0].options.passphrase).toBe(PASSPHRASES.inbound);
});

test('a failed upload is repeated', async () => {
  const {server, openOperator, joinSession} = createHeadlessPhones();
  const operator = await openOperator(ENCRYPTED_PROFILE);
  const getSecret = jest.spyOn(operator.services.secretStore, 'getSecret');
  getSecret.mockRejectedValue(new Error('The keychain is locked'));
  const phone = await joinSession(operator.session);
  getSecret.mockRestore();
  server.failNextRequest('putEncryptedPassphrases', 'NETWORK_ERROR');

  await jest.advanceTimersByTimeAsync(10000);

  expect(getPassphrases(phone)).toEqual(PASSPHRASES);
});

test('a guest on a new phone receives the passphrases for their new key', async () => {
  const {operator, phone, joinSession} = await openEncryptedSession();
  phone.release();

  const newPhone = await joinSession(operator.session, {user: phone.user});

  expect(getPassphrases(newPhone)).toEqual(PASSPHRASES);
});

test('a profile whose passphrase is lost creates no session', async () => {
  const {host} = await createHeadlessPhones().openPhone();
  const profile = buildProfile({outbound: buildEndpoint({hasPassphrase: true})});

  await expect(host.createSession(profile)).rejects.toMatchObject({code: 'PASSPHRASE_MISSING'});
});

test.each([
  ['leaving', ({phone}) => phone.guest.leave()],
  ['being removed', ({operator}) => operator.host.removeGuest(operator.getGuests()[0])],
  ['a closed session', ({operator}) => operator.host.closeSession(operator.session.id)],
  ['an expired session', ({operator, server}) => server.expireSession(operator.session.id)],
])('%s deletes the secrets from the phone of the guest', async (_title, endMembership) => {
  const context = await openEncryptedSession();

  await context.runAction(() => endMembership(context));

  expect(context.phone.services.secretStore.items.size).toBe(0);
});

test('closing a session deletes the copy on the phone of the host', async () => {
  const {operator, runAction} = await openEncryptedSession();

  await runAction(() => operator.host.closeSession(operator.session.id));

  expect(operator.services.secretStore.items.size).toBe(0);
});

test('the copy of a session that expired while the app was closed is deleted at launch', async () => {
  const {operator, server, openPhone} = await openEncryptedSession();
  operator.release();
  server.expireSession(operator.session.id);

  await openPhone(operator);

  expect(operator.services.secretStore.items.size).toBe(0);
});
