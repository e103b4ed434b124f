import {useState} from 'react';
import {usePolling} from './usePolling';

/** Each is well under its unit, so that timer jitter never skips a digit. */
const POLL_INTERVALS_MS = {second: 250, minute: 15000};

/** Returns the time in milliseconds, fresh enough for text that counts in `unit`. */
export function useNow(unit = 'minute') {
  const [nowMs, setNowMs] = useState(Date.now);
  usePolling(() => setNowMs(Date.now()), POLL_INTERVALS_MS[unit]);
  return nowMs;
}
