const LOST_STATES = ['reconnecting', 'error'];

/** Vibrates once when a live stream loses its connection. Returns the unbind function. */
export function bindConnectionAlert({haptics, runStore}) {
  return runStore.subscribe((run, previousRun) => {
    if (previousRun.state === 'live' && LOST_STATES.includes(run.state)) {
      haptics.vibrate();
    }
  });
}
