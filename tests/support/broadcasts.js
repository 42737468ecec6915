import { randomUUID } from 'node:crypto';

import { createBroadcastSession } from '@chalkbell/client/broadcast/createBroadcastSession';
import { DEFAULT_VIEWER_LIMIT } from '@chalkbell/functions/shared/broadcast';

import { createFakeCapture } from '../../dev/broadcast/createFakeCapture.js';
import { firestore } from './admin.js';
import { signIn } from './backends.js';
import { waitUntil } from './waitUntil.js';

const openSessions = [];

/** Resolves to `account`'s broadcast session in its preview, with `waitForState(predicate)`. */
export async function openPreview(account, { roomId }, options = {}) {
  const { capture = createFakeCapture(), hasCameraAccess = true } = options;
  const backend = await signIn(account);
  const session = createBroadcastSession({ backend, capture, roomId, sessionId: randomUUID() });
  openSessions.push(session);
  session.setPermissions({ hasCameraAccess, hasMicrophoneAccess: true });
  const waitForState = predicate => waitUntil(() => predicate(session.store.getState()));
  await waitForState(state => state.captureStatus.microphone === 'on');
  return { ...session, waitForState };
}

/** Like openPreview, but resolves once the feed is published. It takes over if it has to. */
export async function startBroadcast(account, classroom, options) {
  const session = await openPreview(account, classroom, options);
  await session.goLive({ shouldReplaceLead: true });
  await session.waitForState(state => state.feeds.some(feed => feed.id === account.id));
  return session;
}

export async function endBroadcasts() {
  await Promise.all(openSessions.splice(0).map(session => session.leave()));
}

/** Stores the leases of other viewers, and resolves to a function that makes one of them expire. */
export async function storeViewers({ roomId, lessonId }, viewerCount = DEFAULT_VIEWER_LIMIT) {
  const leases = firestore.collection(`classrooms/${roomId}/lessons/${lessonId}/viewerLeases`);
  const lease = { isGranted: true, expiresAt: new Date(Date.now() + 3_600_000) };
  const batch = firestore.batch();
  for (let index = 0; index < viewerCount; index++) batch.set(leases.doc(`viewer${index}`), lease);
  await batch.commit();
  return () => leases.doc('viewer0').update({ expiresAt: new Date(0) });
}
