import {useWindowDimensions} from 'react-native';

const SHORT_WINDOW_HEIGHT = 640;

/** True on small phones and in landscape, where illustrations must leave room for controls. */
export function useIsShortWindow() {
  return useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
}
