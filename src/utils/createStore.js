/**
 * Returns an observable, immutable snapshot. Components read it with `useStore`.
 * `update` merges `changes` and notifies only when a value differs.
 */
export function createStore(initialSnapshot) {
  const listeners = new Set();
  let snapshot = initialSnapshot;

  return {
    getSnapshot: () => snapshot,

    /** Calls `listener(snapshot, previousSnapshot)` on each change. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },

    update(changes) {
      if (Object.keys(changes).every(key => Object.is(changes[key], snapshot[key]))) {
        return;
      }
      const previousSnapshot = snapshot;
      const nextSnapshot = {...snapshot, ...changes};
      snapshot = nextSnapshot;
      [...listeners].forEach(listener => listener(nextSnapshot, previousSnapshot));
    },
  };
}
