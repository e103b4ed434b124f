import {useEffect, useState} from 'react';
import {useProfiles} from './useProfiles';

/** Returns `{profile, error}`. Both are null while loading, and when `profileId` is undefined. */
export function useProfileWithPassphrases(profileId) {
  const {repository} = useProfiles();
  const [result, setResult] = useState({});

  useEffect(() => {
    if (profileId) {
      repository.loadProfileWithPassphrases(profileId).then(
        profile => setResult({profileId, profile}),
        error => setResult({profileId, error}),
      );
    }
  }, [repository, profileId]);

  const {profile = null, error = null} = result.profileId === profileId ? result : {};
  return {profile, error};
}
