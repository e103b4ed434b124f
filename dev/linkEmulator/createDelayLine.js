/** Runs callbacks in insertion order, each no earlier than its time. Separate timers could reorder. */
export function createDelayLine() {
  const entries = [];
  let timer = null;

  function runDueEntries() {
    while (entries.length > 0 && entries[0].timeMs <= performance.now()) {
      entries.shift().callback();
    }
    timer =
      entries.length > 0 ? setTimeout(runDueEntries, entries[0].timeMs - performance.now()) : null;
  }

  return {
    /** `timeMs` is on the clock of `performance.now()`. */
    schedule(timeMs, callback) {
      entries.push({timeMs, callback});
      if (timer === null) {
        runDueEntries();
      }
    },

    close: () => clearTimeout(timer),
  };
}
