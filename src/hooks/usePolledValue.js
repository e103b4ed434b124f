import {useEffect, useState} from 'react';

/** Returns `getValue()`, read again every `intervalMs`. `getValue` must be a stable function. */
export function usePolledValue(getValue, intervalMs) {
  const [value, setValue] = useState(getValue);

  useEffect(() => {
    const timer = setInterval(() => setValue(getValue()), intervalMs);
    return () => clearInterval(timer);
  }, [getValue, intervalMs]);

  return value;
}
