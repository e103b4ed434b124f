import {bindValue, combineCleanups} from '../utils/storeBindings';
import {isRunActive} from './runState';

/**
 * Keeps the screen awake and the app running in the background while a stream is active.
 * Returns the unbind function, which also releases both.
 */
export function bindRunResources({services, runStore, usesMicrophone}) {
  const {backgroundTask, keepAwake} = services;
  let release = null;

  function setHeld(isHeld) {
    release?.();
    release = isHeld
      ? combineCleanups([keepAwake.acquire(), backgroundTask.acquire({usesMicrophone})])
      : null;
  }

  return combineCleanups([
    bindValue([runStore], () => isRunActive(runStore.getSnapshot()), setHeld),
    () => setHeld(false),
  ]);
}
