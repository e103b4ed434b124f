import {createPresence} from './createPresence';
import {createServerSocket} from './createServerSocket';
import {createGuest} from './guest/createGuest';
import {createHost} from './host/createHost';

/** Returns one user's host and guest sides, which share a socket, and starts loading both. */
export function createSessionClient({services, user, token, serverUrl, api, onUnauthorized}) {
  const socket = createServerSocket({services, serverUrl, token, onUnauthorized});
  const presence = createPresence(socket);
  const dependencies = {services, userId: user.id, api, socket, presence};
  const host = createHost(dependencies);
  const guest = createGuest(dependencies);

  guest.load();
  if (!user.isAnonymous) {
    host.loadSessions();
  }

  function release() {
    host.release();
    guest.release();
    presence.release();
  }

  return {host, guest, connectionStore: socket.store, release};
}
