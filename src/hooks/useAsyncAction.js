import {useRef, useState} from 'react';

/**
 * Tracks an asynchronous user action. `run` never rejects, and does nothing while an earlier
 * call is pending, so a double tap acts once.
 */
export function useAsyncAction(action) {
  const isPendingRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState(null);

  const run = async (...args) => {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    setError(null);
    try {
      await action(...args);
    } catch (actionError) {
      setError(actionError);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  };

  return {run, isPending, error, clearError: () => setError(null)};
}
