import {millisecondsToSeconds} from 'date-fns/millisecondsToSeconds';
import {isRunActive} from '../live/runState';

/**
 * Calls `onStart()` and `onEnd({durationSec, reconnectCount, errorCode})` once for each run of
 * `runStore`. The returned function stops observing, which ends a run in progress.
 */
export function observeRuns(runStore, {onStart, onEnd}) {
  let activeRun = null;

  function endRun(errorCode) {
    if (!activeRun) {
      return;
    }
    const {startedAt, reconnectCount} = activeRun;
    activeRun = null;
    const durationSec = startedAt === null ? 0 : millisecondsToSeconds(Date.now() - startedAt);
    onEnd({durationSec, reconnectCount, errorCode});
  }

  function handleRunChange(run) {
    if (!isRunActive(run)) {
      endRun(run.state === 'error' ? run.lastError : null);
      return;
    }
    if (!activeRun) {
      onStart();
    }
    activeRun = run;
  }

  handleRunChange(runStore.getSnapshot());
  const unsubscribe = runStore.subscribe(handleRunChange);
  return () => {
    unsubscribe();
    endRun(null);
  };
}
