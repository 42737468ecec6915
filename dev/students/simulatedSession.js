import { randomUUID } from 'node:crypto';

import { createClassroomSession } from '@chalkbell/client/classroom/createClassroomSession';

import { createFakeLiveMedia } from '../liveMedia/createFakeLiveMedia.js';

/**
 * Joins a classroom as the student who is signed in to `backend`, with the app's own session and
 * the fake LiveMedia. It publishes whenever it is brought on stage.
 */
export async function joinSimulatedSession(backend, roomId) {
  const session = createClassroomSession({
    backend,
    createLiveMedia: createFakeLiveMedia,
    roomId,
    sessionId: randomUUID(),
  });
  session.setPermissions({ hasMicrophoneAccess: true, hasCameraAccess: true });
  await session.join({ classRole: 'student' });
  return session;
}
