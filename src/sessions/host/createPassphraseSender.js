import {getPassphrases} from '../../profiles/profilePassphrases';
import {CodedError} from '../../utils/CodedError';
import {createStore} from '../../utils/createStore';
import {ignoreFailure} from '../../utils/ignoreFailure';
import {getOwnerKey} from '../../utils/ownerKeys';
import {parseVersionedJson, stringifyVersionedJson} from '../../utils/versionedJson';
import {encryptPassphrases} from '../passphraseBox';
import {hasMissingPassphrase, isAwaitingPassphrases} from '../sessionPassphrases';

const RETRY_DELAY_MS = 5000;

/**
 * Keeps a copy of each hosted session's passphrases, and encrypts it for guests who await it.
 * `store` maps a session id to true when a guest awaits passphrases that this phone does not have.
 */
export function createPassphraseSender({services, userId, api}) {
  const {secretStore, getRandomBytes} = services;
  const store = createStore({});
  const keyPrefix = getOwnerKey(userId, 'hostedSessions/');
  const savedSessionIds = new Set();
  const pendingPublicKeys = new Set();
  const waitingGuestsBySessionId = new Map();
  let retryTimer = null;

  async function savePassphrases(sessionId, profile) {
    if (hasMissingPassphrase(profile)) {
      throw new CodedError('PASSPHRASE_MISSING', `Profile ${profile.id} lacks a passphrase`);
    }
    const passphrases = getPassphrases(profile);
    if (passphrases) {
      savedSessionIds.add(sessionId);
      await secretStore.setSecret(keyPrefix + sessionId, stringifyVersionedJson(passphrases));
    }
  }

  function deletePassphrases(sessionId) {
    savedSessionIds.delete(sessionId);
    waitingGuestsBySessionId.delete(sessionId);
    // The next `deleteUnusedPassphrases` repeats a failed deletion.
    secretStore.deleteSecret(keyPrefix + sessionId).catch(ignoreFailure);
  }

  /** Keeps what was saved since launch, because the server may not list those sessions yet. */
  async function deleteUnusedPassphrases(isSessionOpen) {
    const keys = await secretStore.listKeys().catch(() => []);
    keys
      .filter(key => key.startsWith(keyPrefix))
      .map(key => key.slice(keyPrefix.length))
      .filter(sessionId => !isSessionOpen(sessionId) && !savedSessionIds.has(sessionId))
      .forEach(deletePassphrases);
  }

  async function uploadPassphrases({sessionId, userId: guestId, publicKey}) {
    const passphrases = parseVersionedJson(await secretStore.getSecret(keyPrefix + sessionId));
    store.update({[sessionId]: passphrases === null});
    if (passphrases) {
      const box = encryptPassphrases(passphrases, publicKey, getRandomBytes);
      await api.putEncryptedPassphrases(sessionId, guestId, box);
    }
  }

  async function sendToGuest(guest) {
    if (pendingPublicKeys.has(guest.publicKey)) {
      return;
    }
    pendingPublicKeys.add(guest.publicKey);
    try {
      await uploadPassphrases(guest);
    } catch {
      retryTimer ??= setTimeout(retryWaitingGuests, RETRY_DELAY_MS);
    } finally {
      pendingPublicKeys.delete(guest.publicKey);
    }
  }

  function retryWaitingGuests() {
    retryTimer = null;
    waitingGuestsBySessionId.forEach(waitingGuests => waitingGuests.forEach(sendToGuest));
  }

  function sendPassphrases(sessionId, guests) {
    const waitingGuests = guests.filter(isAwaitingPassphrases);
    waitingGuestsBySessionId.set(sessionId, waitingGuests);
    waitingGuests.forEach(sendToGuest);
    if (waitingGuests.length === 0) {
      store.update({[sessionId]: false});
    }
  }

  function release() {
    clearTimeout(retryTimer);
    waitingGuestsBySessionId.clear();
  }

  return {
    store,
    savePassphrases,
    sendPassphrases,
    deletePassphrases,
    deleteUnusedPassphrases,
    release,
  };
}
