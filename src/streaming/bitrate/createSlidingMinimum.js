/** Returns `addValue(value, timeMs)`, which returns the minimum of the last `durationMs`. */
export function createSlidingMinimum(durationMs) {
  /** Ascending in time and in value. A value with a newer, smaller one can never be the minimum. */
  const candidates = [];

  return function addValue(value, timeMs) {
    while (candidates.length > 0 && candidates[candidates.length - 1].value >= value) {
      candidates.pop();
    }
    candidates.push({value, timeMs});
    while (timeMs - candidates[0].timeMs > durationMs) {
      candidates.shift();
    }
    return candidates[0].value;
  };
}
