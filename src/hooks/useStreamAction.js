import {useEffect, useState} from 'react';
import {useStore} from './useStore';

export const DOUBLE_TAP_TIMEOUT_MS = 500;

/** True for DOUBLE_TAP_TIMEOUT_MS after `value` changes. */
function useHasRecentChange(value) {
  const [delayedValue, setDelayedValue] = useState(value);

  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return delayedValue !== value;
}

/**
 * Describes Live's main button, which is Go Live in Idle and Stop in every other state. While
 * `isDebouncing`, a press would be the second half of a double tap and undo the first.
 */
export function useStreamAction({broadcast, actions, isStartBlocked}) {
  const isIdle = useStore(broadcast.outbound.runStore, run => run.state === 'idle');
  const isReady = useStore(broadcast.store, state => state.isReady);
  const isDebouncing = useHasRecentChange(isIdle);
  if (!isIdle) {
    return {
      isStart: false,
      isDebouncing,
      label: 'Stop',
      icon: 'stop',
      disabled: false,
      onPress: broadcast.stop,
    };
  }
  return {
    isStart: true,
    isDebouncing,
    label: 'Go Live',
    icon: 'access-point',
    disabled: !isReady || isStartBlocked,
    onPress: actions.goLive,
  };
}
