import {createProfileRepository} from '../../src/profiles/createProfileRepository';
import {getOwnerKey} from '../../src/utils/ownerKeys';
import {buildEndpoint, buildProfile, buildUser} from '../fakes/builders';
import {createFakeServices} from '../fakes/createFakeServices';

const OWNER_ID = buildUser().id;
const PASSPHRASE = 'example-pass-01';
const profile = buildProfile({outbound: buildEndpoint({passphrase: PASSPHRASE})});

let services;
let repository;

async function openRepository(ownerId = OWNER_ID) {
  repository = createProfileRepository(services, ownerId);
  await repository.load();
  return repository.store.getSnapshot();
}

const loadOutbound = async profileId =>
  (await repository.loadProfileWithPassphrases(profileId)).outbound;

beforeEach(async () => {
  services = createFakeServices();
  await openRepository();
  await repository.saveProfile(profile);
});

test('restores a profile and its passphrase after a restart', async () => {
  await openRepository();

  expect(await loadOutbound(profile.id)).toEqual(profile.outbound);
});

test('keeps the passphrase out of storage', () => {
  expect([...services.storage.items.values()]).toEqual([expect.not.stringContaining(PASSPHRASE)]);
});

test('hides the profiles of another user', async () => {
  expect((await openRepository('another-user')).profiles).toEqual([]);
});

test('replaces a profile that is saved again', async () => {
  await repository.saveProfile({...profile, name: 'Late news'});

  expect(repository.store.getSnapshot().profiles).toMatchObject([{name: 'Late news'}]);
});

test('copies the passphrase to a duplicate', async () => {
  const copy = await repository.duplicateProfile(profile.id);
  await repository.deleteProfile(profile.id);

  expect((await loadOutbound(copy.id)).passphrase).toBe(PASSPHRASE);
});

test('keeps the name of a duplicate within 40 characters', async () => {
  await repository.saveProfile({...profile, name: `${'x'.repeat(34)}🎥🎥🎥`});

  expect((await repository.duplicateProfile(profile.id)).name).toBe(`${'x'.repeat(34)} copy`);
});

test('deletes the passphrase with the profile', async () => {
  await repository.deleteProfile(profile.id);

  expect(await services.secretStore.listKeys()).toEqual([]);
});

test('deletes a passphrase that was cleared', async () => {
  await repository.saveProfile({...profile, outbound: buildEndpoint()});

  expect(await services.secretStore.listKeys()).toEqual([]);
});

test('still requires a passphrase that the secret store lost', async () => {
  services.secretStore.items.clear();

  const copy = await repository.duplicateProfile(profile.id);

  expect(await loadOutbound(copy.id)).toMatchObject({hasPassphrase: true, passphrase: null});
});

test('keeps the previous passphrase when a save fails', async () => {
  jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));
  const editedProfile = {...profile, outbound: buildEndpoint({passphrase: 'example-pass-02'})};

  await expect(repository.saveProfile(editedProfile)).rejects.toThrow('disk full');

  expect((await loadOutbound(profile.id)).passphrase).toBe(PASSPHRASE);
});

describe.each([
  ['truncated JSON', '{"formatVersion":1,"da'],
  ['a later format', JSON.stringify({formatVersion: 2, data: profile})],
  ['missing fields', JSON.stringify({formatVersion: 1, data: {name: 'News'}})],
])('a record with %s', (description, text) => {
  const key = getOwnerKey(OWNER_ID, 'profiles/unreadable');

  beforeEach(() => services.storage.setItem(key, text));

  test('is counted beside the readable profiles', async () => {
    expect(await openRepository()).toMatchObject({
      profiles: [{id: profile.id}],
      unreadableCount: 1,
    });
  });

  test('survives a later save', async () => {
    await openRepository();
    await repository.duplicateProfile(profile.id);

    expect(await services.storage.getItem(key)).toBe(text);
  });
});
