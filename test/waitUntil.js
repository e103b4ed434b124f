import {setInterval} from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Longer than a 20 s outage and the retry delay that follows it. */
const TIMEOUT_MS = 60000;

export async function waitUntil(predicate) {
  for await (const startedAtMs of setInterval(POLL_INTERVAL_MS, performance.now())) {
    if (predicate()) {
      return;
    }
    if (performance.now() - startedAtMs > TIMEOUT_MS) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${predicate}`);
    }
  }
}
