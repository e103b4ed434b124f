import {useContext} from 'react';
import {AuthContext} from '../context/AuthContext';
import {useStore} from './useStore';

/** Returns `{user, token, serverUrl, api, isTokenRevoked, account}`. `user` is null when signed out. */
export function useAuth() {
  const account = useContext(AuthContext);
  return {...useStore(account.store), account};
}
