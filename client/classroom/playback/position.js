/** Where the audio or video of `playback` is at `serverTimeMs`. It stops by itself at its end. */
export function getMediaState(playback, serverTimeMs) {
  const { durationSec, playing, updatedAtMs } = playback;
  const elapsedSec = playing ? Math.max(0, serverTimeMs - updatedAtMs) / 1000 : 0;
  const positionSec = Math.min(playback.positionSec + elapsedSec, durationSec);
  const hasEnded = positionSec === durationSec;
  return { positionSec, hasEnded, isPlaying: playing && !hasEnded };
}
