/** Vibrates once when a live stream loses its connection. Returns the unbind function. */
export function bindConnectionAlert({haptics, runStore}) {
  return runStore.subscribe((run, previousRun) => {
    // Stop, and the reconnect of a codec or latency change, leave Live without a fault.
    const hasFault = run.lastError !== null || run.isOffline;
    if (previousRun.state === 'live' && hasFault) {
      haptics.vibrate();
    }
  });
}
