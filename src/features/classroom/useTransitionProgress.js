import { Easing, useDerivedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../../theme';

const TIMING = { duration: durations.transition, easing: Easing.out(Easing.cubic) };

/** Returns a shared value that moves to 1 while `isActive`, and to 0 otherwise. */
export function useTransitionProgress(isActive) {
  return useDerivedValue(() => withTiming(isActive ? 1 : 0, TIMING), [isActive]);
}
