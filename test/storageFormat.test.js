import {readAccount} from '../src/account/accountStorage';
import {createProfileRepository} from '../src/profiles/createProfileRepository';
import {createDeviceSettings, createUserSettings} from '../src/settings/settingsRecords';
import {createFakeServices} from './fakes/createFakeServices';
// Phones hold data in this form. Never edit the fixture: add a migration and a new fixture.
import storedData from './fixtures/storage-format-1.json';

const [account, deviceSettings, userSettings, profile] = Object.values(storedData.storage).map(
  ({data}) => data,
);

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
