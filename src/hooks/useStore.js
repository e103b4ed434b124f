import {useSyncExternalStore} from 'react';

/**
 * Returns the store's snapshot, or the part that `select` picks, and re-renders when it changes.
 * `select` must return a primitive or a value held in the snapshot, never a new object.
 */
export function useStore(store, select = snapshot => snapshot) {
  return useSyncExternalStore(store.subscribe, () => select(store.getSnapshot()));
}
