import { randomInt, randomUUID } from 'node:crypto';

import { createClassroomSession } from '@chalkbell/client/classroom/createClassroomSession';

import { readSamplePhoto, SAMPLE_PHOTO_COUNT } from '../inspection/samplePhotos.js';
import { createFakeLiveMedia } from '../liveMedia/createFakeLiveMedia.js';

/**
 * Joins a classroom as the student who is signed in to `backend`, with the app's own session and
 * the fake LiveMedia. It publishes whenever it is brought on stage, and its camera shows a drawing.
 */
export async function joinSimulatedSession(backend, roomId) {
  const session = createClassroomSession({
    backend,
    createLiveMedia: createFakeLiveMedia,
    roomId,
    sessionId: randomUUID(),
  });
  session.setPermissions({ hasMicrophoneAccess: true, hasCameraAccess: true });
  const sampleIndex = randomInt(SAMPLE_PHOTO_COUNT);
  session.attachPhotoCamera(() => readSamplePhoto(sampleIndex));
  await session.join({ classRole: 'student' });
  return session;
}
