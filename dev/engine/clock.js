import {setTimeout as sleep} from 'node:timers/promises';

/** Reads CLOCK_MONOTONIC, on which the hosts also stamp `arrivalUs`. */
export function getMonotonicUs() {
  return Number(process.hrtime.bigint() / 1000n);
}

export async function sleepUntil(monotonicUs) {
  const delayMs = (monotonicUs - getMonotonicUs()) / 1000;
  if (delayMs > 0) {
    await sleep(delayMs);
  }
}
