/**
 * Wraps `applySetting` for sliders and pinches, which report values faster than a camera applies
 * them. While a field is being applied, only its latest value waits; the first call reports errors.
 */
export function coalesceSettings(applySetting) {
  const latestValues = new Map();

  return async (field, value) => {
    const isApplying = latestValues.has(field);
    latestValues.set(field, value);
    if (isApplying) {
      return;
    }
    try {
      let appliedValue;
      do {
        appliedValue = latestValues.get(field);
        await applySetting(field, appliedValue);
      } while (latestValues.get(field) !== appliedValue);
    } finally {
      latestValues.delete(field);
    }
  };
}
