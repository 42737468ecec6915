import { useEffect, useState } from 'react';
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../theme';

// With reduced motion the overlay still fades; its panel only stops moving.
const TIMING = {
  duration: durations.transition,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never,
};

/** `progress` runs from 0 (closed) to 1 (open). `isMounted` stays true until it has closed. */
export function useOverlayTransition(isVisible) {
  const progress = useSharedValue(0);
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (!isMounted) return undefined;
    progress.set(withTiming(isVisible ? 1 : 0, TIMING));
    if (isVisible) return undefined;
    const timer = setTimeout(() => setIsMounted(false), TIMING.duration);
    return () => clearTimeout(timer);
  }, [isMounted, isVisible, progress]);

  return { isMounted, progress };
}
