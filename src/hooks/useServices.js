import {useContext} from 'react';
import {ServicesContext} from '../context/ServicesContext';

/** Returns the object described in docs/services.md. */
export function useServices() {
  return useContext(ServicesContext);
}
