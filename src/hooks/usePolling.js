import {useEffect, useEffectEvent} from 'react';
import {useIsScreenVisible} from './useIsScreenVisible';

/** Calls `onPoll` when the screen becomes visible, and every `intervalMs` while it stays so. */
export function usePolling(onPoll, intervalMs) {
  const isScreenVisible = useIsScreenVisible();
  const handlePoll = useEffectEvent(onPoll);

  useEffect(() => {
    if (!isScreenVisible) {
      return undefined;
    }
    handlePoll();
    const timer = setInterval(() => handlePoll(), intervalMs);
    return () => clearInterval(timer);
  }, [isScreenVisible, intervalMs]);
}
