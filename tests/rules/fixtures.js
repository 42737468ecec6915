import { randomUUID } from 'node:crypto';

import { WRITE_LIFETIME_MS } from '@chalkbell/functions/shared/limits';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { getFirestore } from 'firebase-admin/firestore';
import { collection, doc, setLogLevel, Timestamp } from 'firebase/firestore';

import { getAdminApp } from '../../dev/functions/adminApp.js';
import { RULES_PROJECT_ID } from './project.js';

export const LESSON_ID = 'current-lesson';
export const AUTH_TIME = 1_700_000_000;

export const adminFirestore = getFirestore(getAdminApp(RULES_PROJECT_ID));

let testEnvironment;

beforeAll(async () => {
  // The SDK logs each denied write as an error.
  setLogLevel('silent');
  // No `rules` option: the emulator has loaded them, and loading them again resets their coverage.
  testEnvironment = await initializeTestEnvironment({ projectId: RULES_PROJECT_ID });
});

afterAll(() => Promise.all([testEnvironment.cleanup(), adminFirestore.terminate()]));

/** A client's Firestore, signed in as `uid` at `authTime`, or signed out if `uid` is null. */
export function connectAs(uid, authTime = AUTH_TIME) {
  const context =
    uid === null
      ? testEnvironment.unauthenticatedContext()
      : testEnvironment.authenticatedContext(uid, { auth_time: authTime });
  return context.firestore();
}

export function createWriteDeadline(offsetMs = WRITE_LIFETIME_MS) {
  return Timestamp.fromMillis(Date.now() + offsetMs);
}

/** Stores a live classroom. Paths that its members take are relative to the classroom. */
export async function createLiveClassroom(overrides = {}) {
  const roomId = randomUUID();
  const classroomPath = `classrooms/${roomId}`;
  const seedDocument = (path, data) => adminFirestore.doc(`${classroomPath}/${path}`).set(data);

  await adminFirestore.doc(classroomPath).set({
    state: 'live',
    lessonId: LESSON_ID,
    handsAllowed: true,
    chatAllowed: true,
    ...overrides,
  });

  function createClient(uid, authTime) {
    const firestore = connectAs(uid, authTime);
    return {
      uid,
      roomId,
      firestore,
      classroomRef: doc(firestore, classroomPath),
      getRef: path => doc(firestore, classroomPath, path),
      getCollection: name => collection(firestore, classroomPath, name),
    };
  }

  /** Stores a connected student with `fields`, and resolves to their client. */
  async function addParticipant(fields = {}) {
    const uid = randomUUID();
    const participant = {
      accountId: uid,
      displayName: 'Amara K.',
      lessonId: LESSON_ID,
      classRole: 'student',
      connected: true,
      sessionId: 'current-session',
      authTime: AUTH_TIME,
      stage: 'none',
      handRaised: false,
      handRaisedAt: null,
      writeDeadline: null,
      isMuted: false,
      isCameraOff: false,
      hasMicrophoneAccess: true,
      hasCameraAccess: true,
      ...fields,
    };
    await seedDocument(`participants/${uid}`, participant);
    return { ...createClient(uid), participant };
  }

  return { seedDocument, createClient, addParticipant };
}
