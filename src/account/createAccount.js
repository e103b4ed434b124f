import {CodedError} from '../utils/CodedError';
import {createStore} from '../utils/createStore';
import {createTaskQueue} from '../utils/createTaskQueue';
import {ignoreFailure} from '../utils/ignoreFailure';
import {
  clearPendingDeletion,
  deleteToken,
  deleteUserData,
  isDeletionPending,
  markDeletionPending,
  readAccount,
  writeAccount,
} from './accountStorage';

const SIGNED_OUT = {user: null, token: null};

/**
 * Holds the server address, the signed-in user and the API client for that pair. Each pair has its
 * own client, so a response from any other client is late. Changes to storage run one at a time.
 */
export function createAccount(services) {
  const store = createStore({
    isLoaded: false,
    serverUrl: null,
    ...SIGNED_OUT,
    api: null,
    isTokenRevoked: false,
  });
  const enqueue = createTaskQueue();
  const isCurrentApi = api => api === store.getSnapshot().api;

  function reportUnauthorized() {
    if (store.getSnapshot().user) {
      store.update({isTokenRevoked: true});
    }
  }

  function activateAccount({serverUrl, user, token, isTokenRevoked = false}) {
    const api = services.createApiClient({
      serverUrl,
      token,
      onUnauthorized: () => isCurrentApi(api) && reportUnauthorized(),
    });
    store.update({isLoaded: true, serverUrl, user, token, api, isTokenRevoked});
  }

  async function replaceAccount(account) {
    await writeAccount(services, account);
    activateAccount(account);
  }

  async function updateUser(requestUser) {
    const {api, serverUrl, token} = store.getSnapshot();
    const user = await requestUser(api);
    await enqueue(async () => {
      if (isCurrentApi(api)) {
        store.update({user});
        await writeAccount(services, {serverUrl, user, token});
        await clearPendingDeletion(services, user);
      }
    });
  }

  async function load() {
    // Signing in again restores an unreadable account, and its profiles are stored separately.
    const account = await readAccount(services).catch(() => null);
    activateAccount(account ?? {serverUrl: services.config.defaultServerUrl, ...SIGNED_OUT});
    if (account?.user) {
      // The stored user serves while offline.
      updateUser(api => api.getMe()).catch(ignoreFailure);
    }
  }

  /** Resolves to the new snapshot, so the caller can continue with its `user` and `api`. */
  async function signIn(requestCredentials) {
    const {api, serverUrl} = store.getSnapshot();
    const {user, token} = await requestCredentials(api);
    return enqueue(async () => {
      if (!isCurrentApi(api)) {
        throw new CodedError('ACCOUNT_CHANGED', 'The user or the server changed during sign-in');
      }
      await replaceAccount({serverUrl, user, token});
      return store.getSnapshot();
    });
  }

  async function signOut() {
    const {api, serverUrl, user, isTokenRevoked} = store.getSnapshot();
    if (!user) {
      return;
    }
    const isDeleted = isTokenRevoked && (await isDeletionPending(services, user));
    // An anonymous or deleted user cannot sign in again, so nothing of theirs is kept.
    await (user.isAnonymous || isDeleted
      ? deleteUserData(services, user)
      : deleteToken(services, user));
    await replaceAccount({serverUrl, ...SIGNED_OUT, isTokenRevoked});
    // Signing out works offline, because the only copy of the token is already deleted.
    api.logOut().catch(ignoreFailure);
  }

  async function changeServer(serverUrl) {
    await signOut();
    await replaceAccount({serverUrl, ...SIGNED_OUT});
  }

  /** The server closes the socket before it responds, so the user may be signed out by now. */
  async function removeDeletedUser(deletedUser) {
    await deleteUserData(services, deletedUser);
    const {serverUrl, user} = store.getSnapshot();
    if (!user || user.id === deletedUser.id) {
      await replaceAccount({serverUrl, ...SIGNED_OUT});
    }
  }

  async function deleteAccount() {
    const {api, user} = store.getSnapshot();
    // The mark covers a lost response. A full disk must not prevent the deletion.
    await markDeletionPending(services, user).catch(ignoreFailure);
    await api.deleteMe();
    await enqueue(() => removeDeletedUser(user));
  }

  return {
    store,
    load,
    signInWithCode: (email, code) => signIn(api => api.verifyCode(email, code)),
    signInAsGuest: () => signIn(api => api.createGuest()),
    setDisplayName: displayName => updateUser(api => api.updateMe({displayName})),
    reportUnauthorized,
    signOut: () => enqueue(signOut),
    changeServer: serverUrl => enqueue(() => changeServer(serverUrl)),
    deleteAccount,
  };
}
