import {createContext, useEffect, useState} from 'react';

import {useAuth} from '../hooks/useAuth';
import {useServices} from '../hooks/useServices';
import {createSessionManager} from '../sessions/createSessionManager';

export const SessionsContext = createContext(null);

export const SessionsProvider = ({children}) => {
  const services = useServices();
  const {account} = useAuth();
  const [manager, setManager] = useState(null);

  useEffect(() => {
    const createdManager = createSessionManager({services, account});
    setManager(createdManager);
    return createdManager.release;
  }, [services, account]);

  return <SessionsContext value={manager}>{manager && children}</SessionsContext>;
};
