import { randomUUID } from 'node:crypto';

import { createClassroomSession } from '@chalkbell/client/classroom/createClassroomSession';

import { createFakeLiveMedia } from '../../dev/liveMedia/createFakeLiveMedia.js';
import { signIn } from './backends.js';
import { waitUntil } from './waitUntil.js';

const FULL_ACCESS = { hasMicrophoneAccess: true, hasCameraAccess: true };

const openSessions = [];

/**
 * Joins `account` to `classroom` through client/, on a device of its own, and resolves once the
 * classroom has loaded. The result is the session, plus `id`, `backend`, `media` (the fake
 * LiveMedia), `getState()` and `waitForState(predicate)`. A teacher leads unless `classRole` is given.
 */
export async function joinSession(account, classroom, options = {}) {
  const {
    classRole = account.role === 'teacher' ? 'lead' : 'student',
    shouldReplaceLead,
    permissions = FULL_ACCESS,
    onCaptureError,
    backendOptions,
  } = options;
  const backend = await signIn(account, backendOptions);
  let media;
  const session = createClassroomSession({
    backend,
    createLiveMedia: feedCallables => (media = createFakeLiveMedia(feedCallables)),
    roomId: classroom.roomId,
    sessionId: randomUUID(),
    onCaptureError,
  });
  openSessions.push(session);
  session.setPermissions(permissions);
  await session.join({ classRole, shouldReplaceLead });

  const { getState } = session.store;
  const waitForState = (predicate, waitOptions) =>
    waitUntil(() => predicate(getState()), waitOptions);
  await waitForState(state => state.classroom && state.self && state.messages);
  return { ...session, id: account.id, backend, media, getState, waitForState };
}

/** Leaves every session from joinSession. Call it before closeBackends. */
export async function leaveSessions() {
  await Promise.all(openSessions.splice(0).map(session => session.leave()));
}
