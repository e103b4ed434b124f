import {createStore} from '../utils/createStore';
import {deleteToken, deleteUserData, readAccount, writeAccount} from './accountStorage';

const SIGNED_OUT = {user: null, token: null};

/** For requests that the app can do without, as it must while offline. */
const ignoreFailure = () => {};

/** Holds the server address, the signed-in user and the API client for that pair. */
export function createAccount(services) {
  const store = createStore({
    isLoaded: false,
    serverUrl: null,
    ...SIGNED_OUT,
    api: null,
    isTokenRevoked: false,
  });
  const getApi = () => store.getSnapshot().api;

  function reportUnauthorized() {
    if (store.getSnapshot().user) {
      store.update({isTokenRevoked: true});
    }
  }

  function activateAccount({serverUrl, user, token, isTokenRevoked = false}) {
    const api = services.createApiClient({
      serverUrl,
      token,
      onUnauthorized: () => api === getApi() && reportUnauthorized(),
    });
    store.update({isLoaded: true, serverUrl, user, token, api, isTokenRevoked});
  }

  /** Stores the user that `requestUser` returns, unless the account changed meanwhile. */
  async function updateUser(requestUser) {
    const {api, serverUrl, token} = store.getSnapshot();
    const user = await requestUser(api);
    if (api === getApi()) {
      store.update({user});
      await writeAccount(services, {serverUrl, user, token});
    }
  }

  async function load() {
    // Signing in again restores an unreadable account, and its profiles are stored separately.
    const account = await readAccount(services).catch(() => null);
    activateAccount(account ?? {serverUrl: services.config.defaultServerUrl, ...SIGNED_OUT});
    if (account?.user) {
      updateUser(api => api.getMe()).catch(ignoreFailure);
    }
  }

  /** Resolves to the new snapshot, so the caller can continue with its `user` and `api`. */
  async function signIn(requestCredentials) {
    const {api, serverUrl} = store.getSnapshot();
    const {user, token} = await requestCredentials(api);
    await writeAccount(services, {serverUrl, user, token});
    activateAccount({serverUrl, user, token});
    return store.getSnapshot();
  }

  async function signOut() {
    const {api, serverUrl, user, isTokenRevoked} = store.getSnapshot();
    if (!user) {
      return;
    }
    // An anonymous user cannot sign in again, so nothing of theirs is kept.
    await (user.isAnonymous ? deleteUserData(services, user) : deleteToken(services, user));
    await writeAccount(services, {serverUrl, ...SIGNED_OUT});
    activateAccount({serverUrl, ...SIGNED_OUT, isTokenRevoked});
    api.logOut().catch(ignoreFailure);
  }

  async function changeServer(serverUrl) {
    await signOut();
    await writeAccount(services, {serverUrl, ...SIGNED_OUT});
    activateAccount({serverUrl, ...SIGNED_OUT});
  }

  async function deleteAccount() {
    const {api, serverUrl, user} = store.getSnapshot();
    await api.deleteMe();
    await deleteUserData(services, user);
    await writeAccount(services, {serverUrl, ...SIGNED_OUT});
    activateAccount({serverUrl, ...SIGNED_OUT});
  }

  return {
    store,
    load,
    signInWithCode: (email, code) => signIn(api => api.verifyCode(email, code)),
    signInAsGuest: () => signIn(api => api.createGuest()),
    setDisplayName: displayName => updateUser(api => api.updateMe({displayName})),
    reportUnauthorized,
    signOut,
    changeServer,
    deleteAccount,
  };
}
