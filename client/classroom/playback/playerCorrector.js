// While playing, a seek is audible, so a smaller drift is removed by changing the rate.
const MAX_PLAYING_DRIFT_SEC = 1;
// After a command the user expects a jump.
const MAX_COMMAND_DRIFT_SEC = 0.3;
const MAX_PAUSED_DRIFT_SEC = 0.1;
// The two thresholds differ so that the rate does not flutter around one of them.
const RATE_CHANGE_DRIFT_SEC = 0.15;
const RATE_RESET_DRIFT_SEC = 0.04;
const RATE_STEP = 0.1;
// On a slow network every seek ends up behind again. This lets the device play in between.
const MIN_SEEK_INTERVAL_MS = 3_000;
// Bounds how far a seek aims ahead after one that stalled.
const MAX_SEEK_LATENCY_SEC = 5;
// A player that is ahead has ended this early, and play() would start it from the beginning.
const END_MARGIN_SEC = 0.5;

function getPlaybackRate(driftSec, currentRate) {
  if (Math.abs(driftSec) > RATE_CHANGE_DRIFT_SEC) return 1 + Math.sign(driftSec) * RATE_STEP;
  const isStillConverging = driftSec * Math.sign(currentRate - 1) > RATE_RESET_DRIFT_SEC;
  return isStillConverging ? currentRate : 1;
}

/**
 * Returns `correctPlayer({positionSec, isPlaying, commandId})`, which moves a loaded `player`, with
 * the members of expo-video's, towards that state. Call it several times a second. It only ever
 * changes this device, so one device's buffering cannot stall another.
 */
export function createPlayerCorrector(player) {
  let isPlayRequested = false;
  let playbackRate = 1;
  let lastCommandId = null;
  let nextSeekAtMs = 0;
  // The seek that the player has not finished: `{startedAtMs, hasBuffered}`.
  let pendingSeek = null;
  let seekLatencySec = 0;

  // `player.playing` is false while it buffers, although it would resume by itself.
  function pausePlayer() {
    if (isPlayRequested || player.playing) player.pause();
    isPlayRequested = false;
  }

  function startPlayer() {
    if (!player.playing) player.play();
    isPlayRequested = true;
  }

  // Only while playing: on iOS, setting the rate starts a paused player.
  function correctRate(driftSec) {
    const nextRate = getPlaybackRate(driftSec, playbackRate);
    if (nextRate !== playbackRate) player.playbackRate = nextRate;
    playbackRate = nextRate;
  }

  function finishSeek() {
    const latencySec = pendingSeek.hasBuffered ? (Date.now() - pendingSeek.startedAtMs) / 1000 : 0;
    seekLatencySec = Math.min(latencySec, MAX_SEEK_LATENCY_SEC);
    nextSeekAtMs += latencySec * 1000;
    pendingSeek = null;
  }

  return function correctPlayer({ positionSec, isPlaying, commandId }) {
    if (!isPlaying) pausePlayer();
    if (player.status === 'loading' && pendingSeek) pendingSeek.hasBuffered = true;
    if (player.status === 'loading' || player.status === 'error') return;
    if (pendingSeek) finishSeek();

    const durationSec = player.duration || Infinity;
    if (isPlaying && positionSec > durationSec - END_MARGIN_SEC && !player.playing) return;
    if (isPlaying) startPlayer();

    const isNewCommand = commandId !== lastCommandId;
    lastCommandId = commandId;
    const targetSec = Math.min(positionSec, durationSec);
    const driftSec = targetSec - player.currentTime;
    const maxPlayingDriftSec = isNewCommand ? MAX_COMMAND_DRIFT_SEC : MAX_PLAYING_DRIFT_SEC;
    const isTooFar = Math.abs(driftSec) > (isPlaying ? maxPlayingDriftSec : MAX_PAUSED_DRIFT_SEC);
    const shouldSeek = isTooFar && (isNewCommand || Date.now() >= nextSeekAtMs);

    if (shouldSeek) {
      // The class moves on while this device buffers, so a correction aims ahead by that long.
      const isCorrection = isPlaying && !isNewCommand;
      player.currentTime = Math.min(targetSec + (isCorrection ? seekLatencySec : 0), durationSec);
      pendingSeek = { startedAtMs: Date.now(), hasBuffered: false };
      nextSeekAtMs = Date.now() + MIN_SEEK_INTERVAL_MS;
    }
    if (isPlaying) correctRate(shouldSeek ? 0 : driftSec);
  };
}
