import {useIsDebouncing} from './useIsDebouncing';
import {useStore} from './useStore';

/**
 * Describes Live's main button, which is Go Live in Idle and Stop in every other state. It debounces
 * when its meaning changes, and when the camera panel moves it under the finger.
 */
export function useStreamAction({broadcast, actions, isStartBlocked, isPanelOpen}) {
  const isIdle = useStore(broadcast.outbound.runStore, run => run.state === 'idle');
  const isReady = useStore(broadcast.store, state => state.isReady);
  const hasStateChanged = useIsDebouncing(isIdle);
  const hasButtonMoved = useIsDebouncing(isPanelOpen);
  const isDebouncing = hasStateChanged || hasButtonMoved;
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
