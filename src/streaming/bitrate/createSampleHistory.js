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
    getSampleAt(timeMs) {
      let lowIndex = 0;
      let highIndex = samples.length - 1;
      while (lowIndex < highIndex) {
        const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
        if (samples[middleIndex].timeMs <= timeMs) {
          lowIndex = middleIndex;
        } else {
          highIndex = middleIndex - 1;
        }
      }
      return samples[lowIndex];
    },
  };
}
