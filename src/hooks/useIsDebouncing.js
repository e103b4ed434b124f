import {useEffect, useState} from 'react';

export const DOUBLE_TAP_TIMEOUT_MS = 500;

/**
 * True for DOUBLE_TAP_TIMEOUT_MS after `value` changes. When `value` decides which control is under
 * the finger, a press in that interval is the second half of a double tap.
 */
export function useIsDebouncing(value) {
  const [delayedValue, setDelayedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return delayedValue !== value;
}
