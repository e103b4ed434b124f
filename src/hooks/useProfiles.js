import {useContext} from 'react';
import {ProfilesContext} from '../context/ProfilesContext';
import {useStore} from './useStore';

/** Returns `{status, profiles, unreadableCount, repository}`. `status` is loading, ready or failed. */
export function useProfiles() {
  const repository = useContext(ProfilesContext);
  return {...useStore(repository.store), repository};
}
