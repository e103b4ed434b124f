import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {createPlayback} from '../live/createPlayback';
import {LIVE_ROUTE_NAMES} from './liveRouteNames';
import {useRunReporting} from './useRunReporting';
import {useServices} from './useServices';

/**
 * Returns the Player tab's playback, or null until it exists. It continues under the other tabs, so
 * an operator hears a feed while controlling it, and stops before a Live screen's microphone can.
 */
export function usePlayback() {
  const services = useServices();
  const navigation = useNavigation();
  const [playback, setPlayback] = useState(null);
  useRunReporting({runStore: playback?.inbound.runStore, mode: 'player'});

  useEffect(() => {
    const createdPlayback = createPlayback(services);
    setPlayback(createdPlayback);
    return createdPlayback.release;
  }, [services]);

  useEffect(
    () =>
      navigation.getParent().addListener('state', ({data: {state}}) => {
        if (LIVE_ROUTE_NAMES.includes(state.routes[state.index].name)) {
          playback?.stop();
        }
      }),
    [navigation, playback],
  );

  return playback;
}
