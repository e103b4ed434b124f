import {useCallback} from 'react';
import {Dimensions} from 'react-native';
import {isLandscapeSize} from './useIsLandscape';
import {useToast} from './useToast';

const PORTRAIT_BOTTOM_OFFSET = 200;
const LANDSCAPE_BOTTOM_OFFSET = 160;

function getBottomOffset() {
  return isLandscapeSize(Dimensions.get('window'))
    ? LANDSCAPE_BOTTOM_OFFSET
    : PORTRAIT_BOTTOM_OFFSET;
}

/** Returns a stable `showToast` whose toasts clear the controls and statistics of Live. */
export function useLiveToast() {
  const showToast = useToast();
  return useCallback(toast => showToast({...toast, bottomOffset: getBottomOffset()}), [showToast]);
}
