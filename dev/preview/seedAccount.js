import {writeAccount} from '../../src/account/accountStorage';
import {createProfileRepository} from '../../src/profiles/createProfileRepository';

/** Gives each profile its own `createdAt`, which orders the list. */
const SAVE_INTERVAL_MS = 2;

/** Saves `profiles` for `user`, unless that user already has some. */
async function seedProfiles(services, user, profiles) {
  const repository = createProfileRepository(services, user.id);
  await repository.load();
  if (repository.store.getSnapshot().profiles.length > 0) {
    return;
  }
  for (const profile of profiles) {
    await repository.saveProfile(profile);
    await new Promise(resolve => setTimeout(resolve, SAVE_INTERVAL_MS));
  }
}

/** Stores `account` as a completed sign-in does, so that the app opens on Profiles. */
export async function seedAccount(services, {account, profiles, serverUrl}) {
  await writeAccount(services, {...account, serverUrl});
  await seedProfiles(services, account.user, profiles);
}

/** Returns `services` whose API client adds `profiles` when `testLoginEmail` signs in. */
export function withSampleProfiles(services, {testLoginEmail, profiles}) {
  function createApiClient(options) {
    const api = services.createApiClient(options);

    async function verifyCode(email, code) {
      const credentials = await api.verifyCode(email, code);
      if (credentials.user.email === testLoginEmail) {
        await seedProfiles(services, credentials.user, profiles);
      }
      return credentials;
    }
    return {...api, verifyCode};
  }
  return {...services, createApiClient};
}
