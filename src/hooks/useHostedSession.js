import {useSessionClient} from './useSessionClient';
import {useStore} from './useStore';

/** `guests` is undefined until the server has sent them, and `session` once it has deleted it. */
export function useHostedSession(sessionId) {
  const {host, connectionStore} = useSessionClient();
  return {
    host,
    session: useStore(host.store, ({sessions}) => sessions.find(({id}) => id === sessionId)),
    guests: useStore(host.store, ({guestsBySessionId}) => guestsBySessionId[sessionId]),
    isDisconnected: useStore(connectionStore, ({status}) => status === 'disconnected'),
    isPassphraseMissing: useStore(host.passphraseStore, snapshot => snapshot[sessionId]),
  };
}
