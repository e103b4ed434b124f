import {useCallback} from 'react';
import {useIsLandscape} from './useIsLandscape';
import {useToast} from './useToast';

const PORTRAIT_BOTTOM_OFFSET = 200;
const LANDSCAPE_BOTTOM_OFFSET = 160;

/** Returns a `showToast` whose toasts clear the controls and statistics of Live. */
export function useLiveToast() {
  const showToast = useToast();
  const bottomOffset = useIsLandscape() ? LANDSCAPE_BOTTOM_OFFSET : PORTRAIT_BOTTOM_OFFSET;
  return useCallback(toast => showToast({...toast, bottomOffset}), [showToast, bottomOffset]);
}
