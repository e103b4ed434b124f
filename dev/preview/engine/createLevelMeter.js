const SILENCE_DB = -60;
const DECAY_DB_PER_MS = 0.06;

/** Holds the peak level of two channels, and lets it decay. */
export function createLevelMeter() {
  let peaksDb = [SILENCE_DB, SILENCE_DB];
  let updatedAtMs = 0;

  function getDecayedPeaksDb() {
    const decayDb = (performance.now() - updatedAtMs) * DECAY_DB_PER_MS;
    return peaksDb.map(peakDb => Math.max(SILENCE_DB, peakDb - decayDb));
  }

  return {
    addSamples(leftSamples, rightSamples = leftSamples) {
      const levelsDb = [leftSamples, rightSamples].map(getPeakDb);
      peaksDb = getDecayedPeaksDb().map((peakDb, index) => Math.max(peakDb, levelsDb[index]));
      updatedAtMs = performance.now();
    },

    getLevels() {
      const [leftDb, rightDb] = getDecayedPeaksDb();
      return {leftDb, rightDb};
    },
  };
}

function getPeakDb(samples) {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)), 0);
  return Math.min(0, 20 * Math.log10(peak));
}
