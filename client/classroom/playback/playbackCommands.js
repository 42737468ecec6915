import { serverTimestamp, Timestamp, updateDoc } from 'firebase/firestore';

import { isMediaKind } from '@chalkbell/functions/shared/courseware';
import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { getFileFields, STOPPED_PLAYBACK } from '@chalkbell/functions/shared/playback';

import { ClientError, convertError } from '../../errors.js';
import { getServerTimeMs } from '../classroomStore.js';
import { ConnectionState } from '../connection/connectionMachine.js';
import { COMMAND_LIFETIME_MS, getPlaybackReference } from './playbackListener.js';
import { getMediaState } from './position.js';

function clamp(value, min, max) {
  return Math.min(Math.max(value, min), max);
}

/**
 * The lead's commands. Each shows on the lead's device at once. When the server refuses one, it
 * rejects with a ClientError and the store returns to the server's state.
 */
export function createPlaybackCommands(context) {
  const { store } = context;
  const lastPageByCoursewareId = new Map();

  async function sendCommand(fields) {
    if (store.getState().connectionState !== ConnectionState.CONNECTED) {
      throw new ClientError(ErrorReason.NOT_CONNECTED, 'Playback commands are never queued.');
    }
    const deadlineMs = getServerTimeMs(store.getState()) + COMMAND_LIFETIME_MS;
    try {
      await updateDoc(getPlaybackReference(context), {
        ...fields,
        updatedAt: serverTimestamp(),
        writeDeadline: Timestamp.fromMillis(deadlineMs),
      });
    } catch (error) {
      if (getServerTimeMs(store.getState()) <= deadlineMs) throw convertError(error);
      const message = `The playback command took over ${COMMAND_LIFETIME_MS} ms.`;
      throw new ClientError(ErrorReason.NETWORK_UNAVAILABLE, message, { cause: error });
    }
  }

  /** Sends `getFields(playback, mediaState)`, unless the file has stopped since the user's tap. */
  async function changePlayback(getFields) {
    const state = store.getState();
    if (!state.playback) return;
    const mediaState = getMediaState(state.playback, getServerTimeMs(state));
    await sendCommand(getFields(state.playback, mediaState));
  }

  function replaceFile(fields) {
    const { playback } = store.getState();
    if (playback) lastPageByCoursewareId.set(playback.coursewareId, playback.page);
    return sendCommand(fields);
  }

  return {
    /** Media starts from its beginning, and a document on the page where this visit left it. */
    playCourseware: record =>
      replaceFile({
        ...getFileFields(record),
        page: lastPageByCoursewareId.get(record.id) ?? 1,
        positionSec: 0,
        playing: isMediaKind(record.kind),
      }),
    stopCourseware: () => replaceFile(STOPPED_PLAYBACK),
    goToPage: page => changePlayback(({ pageCount }) => ({ page: clamp(page, 1, pageCount) })),
    pauseMedia: () =>
      changePlayback((_playback, { positionSec }) => ({ positionSec, playing: false })),
    /** At the end of the media, starts it again. */
    resumeMedia: () =>
      changePlayback((_playback, { positionSec, hasEnded }) => ({
        positionSec: hasEnded ? 0 : positionSec,
        playing: true,
      })),
    seekMedia: positionSec =>
      changePlayback(({ durationSec }, { isPlaying }) => ({
        positionSec: clamp(positionSec, 0, durationSec),
        playing: isPlaying,
      })),
  };
}
