import {randomBytes} from 'node:crypto';

import {withSampleProfiles} from '../../dev/preview/seedAccount';
import {SAMPLE_PASSPHRASE, TEST_LOGIN_EMAIL, buildSampleProfiles} from '../../dev/testLogin';
import {createProfileRepository} from '../../src/profiles/createProfileRepository';
import {buildUser} from '../fakes/builders';
import {createFakeSecretStore, createFakeStorage} from '../fakes/createFakeStorage';

const FAKE_SRT = {host: '127.0.0.1', port: 9000, passphrase: SAMPLE_PASSPHRASE};

let services;

beforeEach(() => {
  services = withSampleProfiles(
    {
      storage: createFakeStorage(),
      secretStore: createFakeSecretStore(),
      getRandomBytes: randomBytes,
      createApiClient: () => ({verifyCode: async email => ({user: buildUser({email})})}),
    },
    {testLoginEmail: TEST_LOGIN_EMAIL, profiles: Object.values(buildSampleProfiles(FAKE_SRT))},
  );
});

const signIn = email => services.createApiClient().verifyCode(email, '123456');

async function readStoredModes() {
  const repository = createProfileRepository(services, buildUser().id);
  await repository.load();
  const {profiles} = repository.store.getSnapshot();
  return profiles.map(({mode}) => mode);
}

test('the test login gets a valid profile for each mode, Streamer first', async () => {
  await signIn(TEST_LOGIN_EMAIL);

  expect(await readStoredModes()).toEqual(['streamer', 'duplex', 'player']);
});

test('a second sign-in adds no profiles', async () => {
  await signIn(TEST_LOGIN_EMAIL);
  await signIn(TEST_LOGIN_EMAIL);

  expect(await readStoredModes()).toHaveLength(3);
});

test('any other address starts empty', async () => {
  await signIn('dana@example.com');

  expect(await readStoredModes()).toEqual([]);
});
