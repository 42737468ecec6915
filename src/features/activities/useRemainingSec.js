import { useServerTime } from '../classroom/useServerTime';

const TICK_INTERVAL_MS = 250;

export function getDurationSec({ openedAtMs, closesAtMs }) {
  return Math.round((closesAtMs - openedAtMs) / 1_000);
}

/** Counts down on the server's clock. Its caller renders on every tick, so keep that one small. */
export function useRemainingSec(activity) {
  const remainingSec = Math.ceil((activity.closesAtMs - useServerTime(TICK_INTERVAL_MS)) / 1_000);
  return Math.max(0, Math.min(remainingSec, getDurationSec(activity)));
}
