import {useContext} from 'react';

import {SessionsContext} from '../context/SessionsContext';
import {useStore} from './useStore';

/** Returns the current user's `{host, guest, connectionStore}`, or null when signed out. */
export function useSessionClient() {
  return useStore(useContext(SessionsContext).store, ({client}) => client);
}
