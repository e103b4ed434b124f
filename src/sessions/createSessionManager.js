import {createStore} from '../utils/createStore';
import {bindValue} from '../utils/storeBindings';
import {createSessionClient} from './createSessionClient';

/** Holds the session client of the account's current user in `store.client`, null when signed out. */
export function createSessionManager({services, account}) {
  const store = createStore({client: null, isJoining: false});

  function replaceClient() {
    store.getSnapshot().client?.release();
    const snapshot = account.store.getSnapshot();
    const onUnauthorized = account.reportUnauthorized;
    store.update({
      client: snapshot.user && createSessionClient({services, ...snapshot, onUnauthorized}),
    });
  }

  /** Changes to `serverUrl` if it differs, and creates an anonymous user if there is no user. */
  async function signInAndJoin({code, displayName, serverUrl}) {
    if (serverUrl !== account.store.getSnapshot().serverUrl) {
      await account.changeServer(serverUrl);
    }
    if (!account.store.getSnapshot().user) {
      await account.signInAsGuest();
    }
    await store.getSnapshot().client.guest.join({code, displayName});
  }

  function joinSession(request) {
    store.update({isJoining: true});
    return signInAndJoin(request).finally(() => store.update({isJoining: false}));
  }

  const unbind = bindValue([account.store], () => account.store.getSnapshot().api, replaceClient);

  function release() {
    unbind();
    store.getSnapshot().client?.release();
  }

  return {store, joinSession, release};
}
