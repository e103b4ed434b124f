import {useIsFocused} from '@react-navigation/native';
import {useServices} from './useServices';
import {useStore} from './useStore';

/** False under another tab or screen and in the background, where a screen stays mounted. */
export function useIsScreenVisible() {
  const isFocused = useIsFocused();
  const {isForeground} = useStore(useServices().appState);
  return isFocused && isForeground;
}
