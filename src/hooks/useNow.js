import {usePolledValue} from './usePolledValue';

const REFRESH_INTERVAL_MS = 15000;

/** Returns the time in milliseconds, fresh enough for text that counts minutes. */
export function useNow() {
  return usePolledValue(Date.now, REFRESH_INTERVAL_MS);
}
