import { getServerTimeMs } from '../classroomStore.js';
import { ConnectionState } from '../connection/connectionMachine.js';
import { selectIsCapturePaused } from '../selectors.js';
import { watchStore } from '../watchStore.js';
import { createPlayerCorrector } from './playerCorrector.js';
import { getMediaState } from './position.js';

const CORRECTION_INTERVAL_MS = 250;

/** Offline, the lead may have paused unnoticed. In the background or a call, the class is silent. */
function selectIsSuspended(state) {
  return state.connectionState !== ConnectionState.CONNECTED || selectIsCapturePaused(state);
}

function selectInputs(state) {
  return { playback: state.playback, isSuspended: selectIsSuspended(state) };
}

/** Keeps the loaded `player` of `coursewareId` at the class's position. Returns a stop function. */
export function followPlayback(store, coursewareId, player) {
  const correctPlayer = createPlayerCorrector(player);

  function updatePlayer() {
    const state = store.getState();
    const { playback, isSuspended } = selectInputs(state);
    if (isSuspended || playback?.coursewareId !== coursewareId) {
      correctPlayer({ positionSec: player.currentTime, isPlaying: false, commandId: null });
      return;
    }
    // Unlike updatedAtMs, the deadline is the same before and after the server confirms a command.
    const commandId = playback.writeDeadlineMs;
    correctPlayer({ ...getMediaState(playback, getServerTimeMs(state)), commandId });
  }

  const timer = setInterval(updatePlayer, CORRECTION_INTERVAL_MS);
  const stopWatching = watchStore(store, selectInputs, updatePlayer);
  updatePlayer();
  return () => {
    clearInterval(timer);
    stopWatching();
  };
}
