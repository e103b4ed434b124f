/**
 * Runs Android's `foregroundService` while any holder remains. It is null on iOS, where the
 * engine's active audio session keeps the app running.
 */
export function createBackgroundTask({foregroundService, appState}) {
  const holders = new Set();
  const releaseListeners = [];
  let startedService = null;

  // Android refuses to start the service, or to give it the microphone, from the background.
  function startServiceIfNeeded() {
    const usesMicrophone = [...holders].some(holder => holder.usesMicrophone);
    const isSufficient = startedService && (startedService.usesMicrophone || !usesMicrophone);
    if (holders.size > 0 && !isSufficient && appState.getSnapshot().isForeground) {
      foregroundService?.start(usesMicrophone);
      startedService = {usesMicrophone};
    }
  }

  function stopService() {
    foregroundService?.stop();
    startedService = null;
    releaseListeners.splice(0).forEach(listener => listener());
  }

  appState.subscribe(startServiceIfNeeded);

  return {
    acquire({usesMicrophone}) {
      const holder = {usesMicrophone};
      holders.add(holder);
      startServiceIfNeeded();

      return () => {
        if (holders.delete(holder) && holders.size === 0) {
          stopService();
        }
      };
    },

    /** The body of Android's headless task: resolves once no holder remains. */
    async waitUntilReleased() {
      if (holders.size > 0) {
        await new Promise(resolve => releaseListeners.push(resolve));
      }
    },
  };
}
