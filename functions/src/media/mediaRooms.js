import { runForEach } from '../concurrency.js';
import { createIfAbsent, readDocuments } from '../documents.js';
import { getClassroomRefs } from '../references.js';
import { callMediaServer } from './mediaAccess.js';
import { destroyMediaSession } from './mediaSessions.js';

/** Resolves to the lesson's MediaServer `room`. Concurrent first callers all get the same one. */
export async function ensureMediaRoom(services, { roomId, lessonId }) {
  const mediaRoomRef = getClassroomRefs(services.firestore, roomId).mediaRooms.doc(lessonId);
  const [mediaRoom] = await readDocuments(services.firestore, mediaRoomRef);
  if (mediaRoom) return mediaRoom.room;

  const room = await callMediaServer(() => services.mediaServer.allocateRoom());
  const isCreated = await createIfAbsent(mediaRoomRef, { room });
  return isCreated ? room : ensureMediaRoom(services, { roomId, lessonId });
}

/** Destroys a finished lesson's media sessions and its room. */
export async function destroyLessonMedia(services, { roomId, lessonId }) {
  const refs = getClassroomRefs(services.firestore, roomId);
  const [sessions, mediaRoom] = await Promise.all([
    refs.mediaSessions.where('lessonId', '==', lessonId).get(),
    refs.mediaRooms.doc(lessonId).get(),
  ]);
  await runForEach(sessions.docs, snapshot =>
    destroyMediaSession(services, snapshot.ref, snapshot.get('session'))
  );
  if (mediaRoom.exists) {
    await services.mediaServer.destroyRoom(mediaRoom.get('room'));
    await mediaRoom.ref.delete();
  }
}
