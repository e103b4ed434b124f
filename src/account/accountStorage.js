import {getOwnerKey} from '../utils/ownerKeys';
import {readRecord} from '../utils/storedRecords';
import {stringifyVersionedJson} from '../utils/versionedJson';

const ACCOUNT_KEY = 'account';

const getTokenKey = user => getOwnerKey(user.id, 'token');
const getDeletionKey = user => getOwnerKey(user.id, 'pendingDeletion');

/** Returns `{serverUrl, user, token}`, or null on a new installation. */
export async function readAccount({storage, secretStore}) {
  const account = await readRecord(storage, ACCOUNT_KEY);
  if (!account) {
    return null;
  }
  const {serverUrl, user} = account;
  // Without a readable token the user signs in again, on the same server.
  const token = user && (await secretStore.getSecret(getTokenKey(user)).catch(() => null));
  return {serverUrl, user: token ? user : null, token};
}

/** The user and the server share one record, so a token is never paired with another server. */
export async function writeAccount({storage, secretStore}, {serverUrl, user, token}) {
  if (user) {
    await secretStore.setSecret(getTokenKey(user), token);
  }
  await storage.setItem(ACCOUNT_KEY, stringifyVersionedJson({serverUrl, user}));
}

export function deleteToken({secretStore}, user) {
  return secretStore.deleteSecret(getTokenKey(user));
}

/** A deletion is pending from its request until the phone learns the result. */
export function markDeletionPending({storage}, user) {
  return storage.setItem(getDeletionKey(user), stringifyVersionedJson(true));
}

export function clearPendingDeletion({storage}, user) {
  return storage.removeItem(getDeletionKey(user));
}

export async function isDeletionPending({storage}, user) {
  return (await storage.getItem(getDeletionKey(user))) !== null;
}

/** Removes the user's profiles, settings, session data and secrets from the phone. */
export async function deleteUserData({storage, secretStore}, user) {
  const isUserKey = key => key.startsWith(getOwnerKey(user.id, ''));
  const secretKeys = (await secretStore.listKeys()).filter(isUserKey);
  await Promise.all(secretKeys.map(key => secretStore.deleteSecret(key)));
  await storage.removeMany((await storage.getAllKeys()).filter(isUserKey));
}
