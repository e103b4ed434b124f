import {removePassphrases} from '../../profiles/profilePassphrases';
import {compareNewestFirst} from '../../utils/compareNewestFirst';
import {createStore} from '../../utils/createStore';
import {createUuid} from '../../utils/createUuid';
import {createPassphraseSender} from './createPassphraseSender';
import {createRemoteGuests} from './createRemoteGuests';

const LOAD_RETRY_DELAY_MS = 10000;

/**
 * The operator's side: the user's sessions, and the guests of each open one that they host.
 * `store.status` is loading, ready or failed.
 */
export function createHost({services, userId, api, socket, presence}) {
  const store = createStore({status: 'loading', sessions: [], guestsBySessionId: {}});
  const passphraseSender = createPassphraseSender({services, userId, api});
  const remoteGuests = createRemoteGuests({services, socket});
  let retryTimer = null;
  let isReleased = false;

  const findSession = sessionId => store.getSnapshot().sessions.find(({id}) => id === sessionId);

  function syncPresence(session) {
    const {id, hostId, status} = session;
    if (hostId !== userId) {
      return;
    }
    if (status === 'open' && !presence.hasSession(id)) {
      const onEnd = endReason =>
        saveSession({...(findSession(id) ?? session), status: 'closed', endReason});
      presence.addSession(id, {onEnd});
    } else if (status === 'closed' && presence.hasSession(id)) {
      presence.removeSession(id);
      passphraseSender.deletePassphrases(id);
    }
  }

  function saveSession(session) {
    const otherSessions = store.getSnapshot().sessions.filter(({id}) => id !== session.id);
    store.update({sessions: [session, ...otherSessions].sort(compareNewestFirst)});
    syncPresence(session);
  }

  function applySessionList(listedSessions, sessionsBeforeRequest) {
    // A session that changed during the request is newer than its copy in the response.
    const changedSessions = store
      .getSnapshot()
      .sessions.filter(session => !sessionsBeforeRequest.has(session));
    const sessionsById = new Map(
      [...listedSessions, ...changedSessions].map(session => [session.id, session]),
    );
    const sessions = [...sessionsById.values()].sort(compareNewestFirst);
    store.update({status: 'ready', sessions});
    sessions.forEach(syncPresence);
    passphraseSender.deleteUnusedPassphrases(id => sessionsById.get(id)?.status === 'open');
  }

  /** Retries by itself, because guests wait for passphrases until this phone knows its sessions. */
  async function loadSessions() {
    const sessionsBeforeRequest = new Set(store.getSnapshot().sessions);
    const response = await api.listSessions().catch(() => null);
    clearTimeout(retryTimer);
    if (isReleased) {
      return;
    }
    if (response) {
      applySessionList(response.sessions, sessionsBeforeRequest);
    } else {
      store.update({status: 'failed'});
      retryTimer = setTimeout(loadSessions, LOAD_RETRY_DELAY_MS);
    }
  }

  /** `profile` includes its passphrases, which stay on this phone. Resolves to the session. */
  async function createSession(profile) {
    const sessionId = createUuid(services.getRandomBytes);
    await passphraseSender.savePassphrases(sessionId, profile);
    const {id, name, mode, outbound, inbound, video, audio} = removePassphrases(profile);
    const session = await api.createSession({
      id: sessionId,
      profile: {id, name, mode, outbound, inbound, video, audio},
    });
    saveSession(session);
    return session;
  }

  async function updateSession(sessionId, changes) {
    saveSession(await api.updateSession(sessionId, changes));
  }

  function setGuests(sessionId, guests) {
    const {guestsBySessionId} = store.getSnapshot();
    store.update({guestsBySessionId: {...guestsBySessionId, [sessionId]: guests}});
  }

  socket.addListener('participants', ({session, participants}) => {
    if (session.hostId === userId && presence.hasSession(session.id)) {
      const guests = participants.filter(({role}) => role === 'guest');
      saveSession(session);
      setGuests(session.id, guests);
      passphraseSender.sendPassphrases(session.id, guests);
    }
  });

  function release() {
    isReleased = true;
    clearTimeout(retryTimer);
    passphraseSender.release();
    remoteGuests.release();
  }

  return {
    store,
    passphraseStore: passphraseSender.store,
    loadSessions,
    createSession,
    setLocked: (sessionId, isLocked) => updateSession(sessionId, {isLocked}),
    closeSession: sessionId => updateSession(sessionId, {status: 'closed'}),
    removeGuest: guest => api.removeParticipant(guest.sessionId, guest.userId),
    getRemoteGuest: remoteGuests.getRemoteGuest,
    release,
  };
}
