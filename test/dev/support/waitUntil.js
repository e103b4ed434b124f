import {setTimeout} from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;
const TIMEOUT_MS = 10000;

export async function waitUntil(predicate) {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (!predicate()) {
    if (Date.now() > deadlineMs) {
      throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${predicate}`);
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
}
