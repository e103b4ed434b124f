import {compareNewestFirst} from '../utils/compareNewestFirst';
import {createStore} from '../utils/createStore';
import {createUuid} from '../utils/createUuid';
import {getOwnerKey} from '../utils/ownerKeys';
import {parseVersionedJson, stringifyVersionedJson} from '../utils/versionedJson';
import {MAX_NAME_LENGTH} from './profileOptions';
import {addPassphrases, getPassphrases, removePassphrases} from './profilePassphrases';
import {validateProfile} from './profileSchema';

const COPY_SUFFIX = ' copy';
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function getCopyName(name) {
  const prefix = name.slice(0, MAX_NAME_LENGTH - COPY_SUFFIX.length);
  return prefix.replace(TRAILING_HIGH_SURROGATE, '').trimEnd() + COPY_SUFFIX;
}

/** Returns the stored profile, or null when `text` is unreadable. */
function parseProfileRecord(text) {
  try {
    const profile = parseVersionedJson(text);
    return validateProfile(profile).errorCodes ? null : profile;
  } catch {
    return null;
  }
}

/**
 * Stores the profiles of the user `ownerId`. Each has its own storage record, so a save never
 * touches an unreadable one. Its passphrases are in `secretStore` under the same key.
 */
export function createProfileRepository({storage, secretStore, getRandomBytes}, ownerId) {
  const store = createStore({status: 'loading', profiles: [], unreadableCount: 0});
  const getKey = profileId => getOwnerKey(ownerId, `profiles/${profileId}`);
  const findProfile = profileId => store.getSnapshot().profiles.find(({id}) => id === profileId);

  async function load() {
    store.update({status: 'loading'});
    try {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(getKey('')));
      const records = Object.values(await storage.getMany(keys));
      const profiles = records.map(parseProfileRecord).filter(Boolean).sort(compareNewestFirst);
      store.update({status: 'ready', profiles, unreadableCount: keys.length - profiles.length});
    } catch {
      store.update({status: 'failed'});
    }
  }

  /** A passphrase that `secretStore` has lost is null while its endpoint's `hasPassphrase` stays true. */
  async function loadProfileWithPassphrases(profileId) {
    const profile = findProfile(profileId);
    if (!profile) {
      throw new Error(`No profile has id ${profileId}`);
    }
    const secret = await secretStore.getSecret(getKey(profileId));
    return addPassphrases(profile, parseVersionedJson(secret));
  }

  function writeSecret(key, text) {
    return text === null ? secretStore.deleteSecret(key) : secretStore.setSecret(key, text);
  }

  async function writeProfile(profile, passphrases) {
    const key = getKey(profile.id);
    const previousSecret = await secretStore.getSecret(key);
    await writeSecret(key, passphrases && stringifyVersionedJson(passphrases));
    try {
      await storage.setItem(key, stringifyVersionedJson(profile));
    } catch (error) {
      await writeSecret(key, previousSecret);
      throw error;
    }
  }

  /** Saves a valid profile with its passphrases. One without an `id` is new. */
  async function saveProfile({id = createUuid(getRandomBytes), ...fields}) {
    const updatedAt = new Date().toISOString();
    const createdAt = findProfile(id)?.createdAt ?? updatedAt;
    const profile = removePassphrases({...fields, id, ownerId, createdAt, updatedAt});
    await writeProfile(profile, getPassphrases(fields));

    const {profiles} = store.getSnapshot();
    store.update({
      profiles: findProfile(id)
        ? profiles.map(other => (other.id === id ? profile : other))
        : [profile, ...profiles],
    });
    return profile;
  }

  async function duplicateProfile(profileId) {
    const profile = await loadProfileWithPassphrases(profileId);
    return saveProfile({...profile, id: undefined, name: getCopyName(profile.name)});
  }

  async function deleteProfile(profileId) {
    await storage.removeItem(getKey(profileId));
    await secretStore.deleteSecret(getKey(profileId));
    store.update({profiles: store.getSnapshot().profiles.filter(({id}) => id !== profileId)});
  }

  return {store, load, loadProfileWithPassphrases, saveProfile, duplicateProfile, deleteProfile};
}
