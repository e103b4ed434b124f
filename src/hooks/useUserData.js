import {useEffect, useMemo} from 'react';
import {useAuth} from './useAuth';
import {useServices} from './useServices';

/** Returns `createRepository(services, userId)` for the current user, and loads it. */
export function useUserData(createRepository) {
  const services = useServices();
  const userId = useAuth().user?.id;
  const repository = useMemo(
    () => createRepository(services, userId),
    [createRepository, services, userId],
  );

  useEffect(() => {
    if (userId) {
      repository.load();
    }
  }, [repository, userId]);

  return repository;
}
