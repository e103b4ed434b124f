import {readAccount} from '../src/account/accountStorage';
import {createProfileRepository} from '../src/profiles/createProfileRepository';
import {createMembershipStorage} from '../src/sessions/guest/createMembershipStorage';
import {createSlotRequests} from '../src/sessions/guest/createSlotRequests';
import {createPassphraseSender} from '../src/sessions/host/createPassphraseSender';
import {createKeyPair, decryptPassphrases} from '../src/sessions/passphraseBox';
import {createDeviceSettings, createUserSettings} from '../src/settings/settingsRecords';
import {createFakeServices} from './fakes/createFakeServices';
// Phones hold data in this form. Never edit the fixture: add a migration and a new fixture.
import storedData from './fixtures/storage-format-1.json';

const HOSTED_SESSION_ID = '77777777-7777-4777-8777-777777777777';

const [account, deviceSettings, userSettings, profile, membership, leftSessionIds] = Object.values(
  storedData.storage,
).map(({data}) => data);

const services = createFakeServices();

beforeAll(() => {
  Object.entries(storedData.storage).forEach(([key, record]) =>
    services.storage.items.set(key, JSON.stringify(record)),
  );
  Object.entries(storedData.secretStore).forEach(([key, text]) =>
    services.secretStore.items.set(key, text),
  );
});

test('opens a format 1 account', async () => {
  expect(await readAccount(services)).toEqual({...account, token: 'example-token'});
});

test('opens a format 1 profile with its passphrase', async () => {
  const repository = createProfileRepository(services, account.user.id);
  await repository.load();

  expect(await repository.loadProfileWithPassphrases(profile.id)).toMatchObject({
    ...profile,
    outbound: {...profile.outbound, passphrase: 'example-pass-01'},
  });
});

test.each([
  ['device', createDeviceSettings(services.storage), deviceSettings],
  ['user', createUserSettings(services, account.user.id), userSettings],
])('opens format 1 %s settings', async (scope, settings, expected) => {
  await settings.load();

  expect(settings.store.getSnapshot().values).toEqual(expected);
});

test('opens a format 1 membership with its key pair and passphrases', async () => {
  expect(await createMembershipStorage(services, account.user.id).readMembership()).toEqual({
    ...membership,
    keyPair: {publicKey: expect.any(String), secretKey: expect.any(String)},
    passphrases: {outbound: 'example-pass-02', inbound: 'example-pass-03'},
  });
});

test('sends the format 1 passphrases of a hosted session to a guest', async () => {
  const {publicKey, secretKey} = createKeyPair(services.getRandomBytes);
  const guest = {sessionId: HOSTED_SESSION_ID, publicKey, endpoints: profile};

  const box = await new Promise(resolve => {
    const api = {putEncryptedPassphrases: (_sessionId, _userId, body) => resolve(body)};
    const sender = createPassphraseSender({services, userId: account.user.id, api});
    sender.sendPassphrases(HOSTED_SESSION_ID, [guest]);
  });

  expect(decryptPassphrases(box, secretKey)).toEqual({outbound: 'example-pass-01', inbound: null});
});

test('sends a format 1 pending leave', async () => {
  const api = {removeParticipant: jest.fn(async () => {})};

  await createSlotRequests({services, userId: account.user.id, api}).resumeLeaves();

  expect(api.removeParticipant).toHaveBeenCalledWith(leftSessionIds[0], account.user.id);
});
