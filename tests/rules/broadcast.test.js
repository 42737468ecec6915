import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { adminFirestore, AUTH_TIME, createLiveClassroom, LESSON_ID } from './fixtures.js';

const SCHOOL_ID = 'riverside';

/** Resolves to the client of an account with `accountFields`, which is not a participant. */
async function createViewer(accountFields, mode = 'broadcast') {
  const uid = randomUUID();
  await adminFirestore.doc(`accounts/${uid}`).set({
    schoolId: SCHOOL_ID,
    role: 'student',
    disabled: false,
    tokensValidAfter: new Date(0),
    ...accountFields,
  });
  const classroom = await createLiveClassroom({ mode, schoolId: SCHOOL_ID });
  await classroom.seedDocument('feeds/broadcaster', { feedId: 'feed' });
  await classroom.seedDocument(`lessons/${LESSON_ID}/viewerLeases/${uid}`, { isGranted: true });
  return { ...classroom.createClient(uid), signedOutClient: classroom.createClient(null) };
}

const getOwnLease = viewer => viewer.getRef(`lessons/${LESSON_ID}/viewerLeases/${viewer.uid}`);

describe.each([
  ['the classroom', client => getDoc(client.classroomRef)],
  ['the feeds', client => getDocs(client.getCollection('feeds'))],
])('reading %s without joining', (_description, read) => {
  test("is allowed for an account of a broadcast's school", async () => {
    await assertSucceeds(read(await createViewer()));
  });

  test.each([
    ['of another school', { schoolId: 'other' }],
    ['that is disabled', { disabled: true }],
    ['with a revoked token', { tokensValidAfter: new Date((AUTH_TIME + 1) * 1000) }],
  ])('is denied for an account %s', async (_case, accountFields) => {
    await assertFails(read(await createViewer(accountFields)));
  });

  test('is denied when signed out', async () => {
    await assertFails(read((await createViewer()).signedOutClient));
  });

  test('is denied in an interactive classroom', async () => {
    await assertFails(read(await createViewer({}, 'interactive')));
  });
});

test.each([
  ['listing the participants', viewer => getDocs(viewer.getCollection('participants'))],
  [
    'listing the viewers',
    viewer => getDocs(viewer.getCollection(`lessons/${LESSON_ID}/viewerLeases`)),
  ],
  ['extending their lease', viewer => updateDoc(getOwnLease(viewer), { expiresAt: new Date() })],
  ['releasing their lease', viewer => deleteDoc(getOwnLease(viewer))],
  ['writing a feed', viewer => setDoc(viewer.getRef(`feeds/${viewer.uid}`), { feedId: 'own' })],
  ['ending the broadcast', viewer => updateDoc(viewer.classroomRef, { state: 'scheduled' })],
])('denies a viewer %s', async (_case, action) => {
  await assertFails(action(await createViewer()));
});
