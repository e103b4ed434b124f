const {logger} = require('../config/logger');

/**
 * Runs `runJob` now, and again `intervalMs` after each run ends, whether or not it failed. Returns
 * a function that stops the job and resolves when the current run has ended.
 */
function startJob(name, intervalMs, runJob) {
  let timer;
  let currentRun;

  async function runAndReschedule() {
    try {
      await runJob();
    } catch (error) {
      logger.warn({err: error, job: name}, 'Job failed');
    }
    timer = setTimeout(startRun, intervalMs);
  }

  function startRun() {
    currentRun = runAndReschedule();
  }

  startRun();
  return async function stopJob() {
    await currentRun;
    clearTimeout(timer);
  };
}

module.exports = {startJob};
