import {useEffect, useEffectEvent, useState} from 'react';
import {Dimensions} from 'react-native';

import {createBroadcast} from '../live/createBroadcast';
import {isLandscapeSize} from './useIsLandscape';
import {useServices} from './useServices';

function getOrientation() {
  return isLandscapeSize(Dimensions.get('window')) ? 'landscape' : 'portrait';
}

/**
 * Returns the broadcast of one Live screen, or null until it exists. A new `profile` object with
 * the same id keeps the running broadcast: pass changed endpoints to `broadcast.setEndpoints`.
 */
export function useBroadcast(profile, {initialPosition} = {}) {
  const services = useServices();
  const [broadcast, setBroadcast] = useState(null);
  const profileId = profile?.id;

  const openBroadcast = useEffectEvent(() =>
    createBroadcast({services, profile, getOrientation, initialPosition}),
  );

  useEffect(() => {
    if (!profileId) {
      return undefined;
    }
    const openedBroadcast = openBroadcast();
    setBroadcast(openedBroadcast);
    return () => {
      openedBroadcast.release();
      setBroadcast(null);
    };
  }, [profileId]);

  return broadcast;
}
