import {useWindowDimensions} from 'react-native';

export const isLandscapeSize = ({width, height}) => width > height;

export function useIsLandscape() {
  return isLandscapeSize(useWindowDimensions());
}
