import { getMediaState } from '@chalkbell/client/classroom/playback/position';

import { useServerTime } from '../classroom/useServerTime';

const REFRESH_INTERVAL_MS = 250;

/** Returns the class's `{positionSec, isPlaying, hasEnded}`, whatever this device has buffered. */
export function useMediaState(playback) {
  return getMediaState(playback, useServerTime(REFRESH_INTERVAL_MS));
}
