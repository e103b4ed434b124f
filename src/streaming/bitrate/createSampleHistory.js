/** Keeps the samples of the last `durationMs`. Each has a `timeMs`, and they arrive in order. */
export function createSampleHistory(durationMs) {
  const samples = [];

  return {
    addSample(sample) {
      samples.push(sample);
      while (sample.timeMs - samples[0].timeMs > durationMs) {
        samples.shift();
      }
    },

    /** Returns the newest sample taken at or before `timeMs`, or else the oldest. */
    getSampleAt: timeMs => samples.findLast(sample => sample.timeMs <= timeMs) ?? samples[0],

    getMinimum: getValue =>
      samples.reduce((minimum, sample) => Math.min(minimum, getValue(sample)), Infinity),
  };
}
