const MAX_BACKLOG_MS = 400;

/**
 * Calls `onFrame(timestampUs)` every `intervalMs` on the page's clock. A late timer catches up, so
 * the average rate is exact. Returns the stop function.
 */
export function startFrameClock(intervalMs, onFrame) {
  let deadlineMs = performance.now();

  const timer = setInterval(() => {
    const nowMs = performance.now();
    deadlineMs = Math.max(deadlineMs, nowMs - MAX_BACKLOG_MS);
    for (; deadlineMs <= nowMs; deadlineMs += intervalMs) {
      onFrame(Math.round(deadlineMs * 1000));
    }
  }, intervalMs / 2);

  return () => clearInterval(timer);
}
