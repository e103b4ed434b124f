const ACTIVE_STATES = ['connecting', 'live', 'reconnecting'];

/** True from start until Stop or Error. `run` is a snapshot of a stream's `runStore`. */
export function isRunActive(run) {
  return ACTIVE_STATES.includes(run.state);
}
