import { useEffect, useState } from 'react';

/** Returns the device's time in ms, renewed every `intervalMs`. */
export function useCurrentTime(intervalMs) {
  const [currentTimeMs, setCurrentTimeMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTimeMs(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return currentTimeMs;
}
