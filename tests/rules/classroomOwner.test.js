import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { adminFirestore, AUTH_TIME, createLiveClassroom } from './fixtures.js';

const SCHOOL_ID = 'riverside';

async function storeTeacher(fields) {
  const uid = randomUUID();
  await adminFirestore.doc(`accounts/${uid}`).set({
    schoolId: SCHOOL_ID,
    role: 'teacher',
    disabled: false,
    isSchoolAdmin: false,
    tokensValidAfter: new Date(0),
    ...fields,
  });
  return uid;
}

/** Stores a classroom whose owner's account has `accountFields`. */
async function createOwnedClassroom(accountFields) {
  const ownerId = await storeTeacher(accountFields);
  const classroom = await createLiveClassroom({ ownerTeacherId: ownerId, schoolId: SCHOOL_ID });
  await classroom.addParticipant();
  return { ...classroom, ownerId, owner: classroom.createClient(ownerId) };
}

const listClassrooms = (client, ...constraints) =>
  getDocs(query(collection(client.firestore, 'classrooms'), ...constraints));

const OWNER_READS = {
  "the owner's classrooms": (client, ownerId) =>
    listClassrooms(client, where('ownerTeacherId', '==', ownerId)),
  'the number of connected participants': client =>
    getCountFromServer(query(client.getCollection('participants'), where('connected', '==', true))),
};

describe.each(Object.entries(OWNER_READS))('reading %s', (_description, read) => {
  test('is allowed for the owner', async () => {
    const { owner, ownerId } = await createOwnedClassroom();
    await assertSucceeds(read(owner, ownerId));
  });

  test.each([
    ['is disabled', { disabled: true }],
    ['has a revoked token', { tokensValidAfter: new Date((AUTH_TIME + 1) * 1000) }],
    ['has become a student', { role: 'student' }],
  ])('is denied for an owner who %s', async (_case, accountFields) => {
    const { owner, ownerId } = await createOwnedClassroom(accountFields);
    await assertFails(read(owner, ownerId));
  });

  test.each([
    ['another teacher of the school', {}],
    ['a student of the school', { role: 'student' }],
    ["another school's admin", { schoolId: 'other', isSchoolAdmin: true }],
  ])('is denied for %s', async (_case, accountFields) => {
    const { createClient, ownerId } = await createOwnedClassroom();
    await assertFails(read(createClient(await storeTeacher(accountFields)), ownerId));
  });

  test('is denied when signed out', async () => {
    const { createClient, ownerId } = await createOwnedClassroom();
    await assertFails(read(createClient(null), ownerId));
  });
});

test("denies a teacher a list of the school's classrooms", async () => {
  const { owner } = await createOwnedClassroom();
  await assertFails(listClassrooms(owner, where('schoolId', '==', SCHOOL_ID)));
});

test.each([
  ['updating', owner => updateDoc(owner.classroomRef, { title: 'Changed' })],
  ['deleting', owner => deleteDoc(owner.classroomRef)],
  [
    'creating',
    owner => setDoc(doc(owner.firestore, 'classrooms/NEW'), { ownerTeacherId: owner.uid }),
  ],
])('denies the owner %s a classroom without a callable', async (_case, write) => {
  const { owner } = await createOwnedClassroom();
  await assertFails(write(owner));
});

test("denies the owner a classroom's deletion record", async () => {
  const { owner } = await createOwnedClassroom();
  await assertFails(getDoc(doc(owner.firestore, 'classroomDeletions', owner.roomId)));
});
