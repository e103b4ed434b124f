/**
 * Wraps `runTask(key)`, which must not reject, so that runs with the same key never overlap. All
 * calls made during a run share one later run, and resolve when that run ends.
 */
function coalesceByKey(runTask) {
  const latestRunByKey = new Map();

  async function startAfter(previousRun, run, key) {
    await previousRun?.promise;
    run.hasStarted = true;
    await runTask(key);
    if (latestRunByKey.get(key) === run) {
      latestRunByKey.delete(key);
    }
  }

  return function scheduleRun(key) {
    const latestRun = latestRunByKey.get(key);
    if (latestRun && !latestRun.hasStarted) {
      return latestRun.promise;
    }
    const run = {hasStarted: false};
    run.promise = startAfter(latestRun, run, key);
    latestRunByKey.set(key, run);
    return run.promise;
  };
}

module.exports = {coalesceByKey};
