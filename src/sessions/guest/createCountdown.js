const COUNTDOWN_SEC = 3;
const TICK_INTERVAL_MS = 1000;

/** The delay before a remote start. `onChange` receives the remaining seconds, then null. */
export function createCountdown(onChange) {
  let timer = null;
  let result = null;
  let resolveResult = null;

  function endCountdown(isCompleted) {
    if (result) {
      clearInterval(timer);
      result = null;
      resolveResult(isCompleted);
      onChange(null);
    }
  }

  /** Resolves to false when cancelled. A call during the countdown shares its result. */
  function start() {
    if (!result) {
      let remainingSec = COUNTDOWN_SEC;
      result = new Promise(resolve => (resolveResult = resolve));
      timer = setInterval(() => {
        remainingSec -= 1;
        if (remainingSec > 0) {
          onChange(remainingSec);
        } else {
          endCountdown(true);
        }
      }, TICK_INTERVAL_MS);
      onChange(remainingSec);
    }
    return result;
  }

  return {start, finish: () => endCountdown(true), cancel: () => endCountdown(false)};
}
