import { useEffect, useState } from 'react';

/**
 * Runs `subscribe(onData, onError)`, which returns a function that stops it, or nothing for a single
 * read. `subscribe` must be memoized. `data` is undefined while loading and after an error.
 */
export function useSubscription(subscribe) {
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isActive = true;
    function publishResult(fields) {
      if (isActive) setResult({ subscribe, attemptCount, ...fields });
    }
    const unsubscribe = subscribe(
      data => publishResult({ data }),
      error => publishResult({ error })
    );
    return () => {
      isActive = false;
      unsubscribe?.();
    };
  }, [subscribe, attemptCount]);

  const isCurrent = result?.subscribe === subscribe && result.attemptCount === attemptCount;
  return {
    isLoading: !isCurrent,
    data: isCurrent ? result.data : undefined,
    error: isCurrent ? result.error : undefined,
    retry: () => setAttemptCount(count => count + 1),
  };
}
