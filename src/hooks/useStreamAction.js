import {useStore} from './useStore';

/** Describes Live's main button, which is Go Live in Idle and Stop in every other state. */
export function useStreamAction({broadcast, actions, isStartBlocked}) {
  const isIdle = useStore(broadcast.outbound.runStore, run => run.state === 'idle');
  const isReady = useStore(broadcast.store, state => state.isReady);
  if (!isIdle) {
    return {isStart: false, label: 'Stop', icon: 'stop', disabled: false, onPress: broadcast.stop};
  }
  return {
    isStart: true,
    label: 'Go Live',
    icon: 'access-point',
    disabled: !isReady || isStartBlocked,
    onPress: actions.goLive,
  };
}
