import {createContext, useEffect, useState} from 'react';
import {createAccount} from '../account/createAccount';
import {useIsStreamActive} from '../hooks/useIsStreamActive';
import {useServices} from '../hooks/useServices';
import {useStore} from '../hooks/useStore';
import {useToast} from '../hooks/useToast';

export const AuthContext = createContext(null);

export const AuthProvider = ({children}) => {
  const services = useServices();
  const [account] = useState(() => createAccount(services));
  const {isLoaded, isTokenRevoked} = useStore(account.store);
  const isStreamActive = useIsStreamActive();
  const showToast = useToast();

  useEffect(() => {
    account.load();
  }, [account]);

  // Signing out closes every screen, so a revoked token waits for the stream to end.
  useEffect(() => {
    if (isTokenRevoked && !isStreamActive) {
      account
        .signOut()
        .catch(() =>
          showToast({tone: 'error', message: 'Your sign-in has ended. Sign out in Settings.'}),
        );
    }
  }, [account, isTokenRevoked, isStreamActive, showToast]);

  return <AuthContext value={account}>{isLoaded && children}</AuthContext>;
};
