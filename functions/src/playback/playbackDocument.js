import { FieldValue } from 'firebase-admin/firestore';

import { STOPPED_PLAYBACK } from '../../shared/playback.js';
import { readDocuments } from '../documents.js';

/** `refs` is the result of getClassroomRefs. docs/courseware.md describes the document. */
export function getPlaybackRef(refs) {
  return refs.classroom.collection('playback').doc('current');
}

/** Leaves every other field, `updatedAt` included, so that a new lead inherits the position. */
export function assignPlaybackOwner(transaction, refs, ownerId) {
  const fields = { classroomId: refs.classroom.id, ownerId };
  transaction.set(getPlaybackRef(refs), fields, { merge: true });
}

/** Reads and then writes, so it belongs between the reads and the writes of `transaction`. */
export async function stopPlaybackOf(transaction, refs, coursewareId) {
  const playbackRef = getPlaybackRef(refs);
  const [playback] = await readDocuments(transaction, playbackRef);
  if (playback?.coursewareId !== coursewareId) return;
  transaction.update(playbackRef, { ...STOPPED_PLAYBACK, updatedAt: FieldValue.serverTimestamp() });
}
