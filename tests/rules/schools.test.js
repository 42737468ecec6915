import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, doc, getDoc, getDocs, query, updateDoc, where } from 'firebase/firestore';

import { adminFirestore, AUTH_TIME, connectAs } from './fixtures.js';

const SCHOOL_ID = 'alder';
const ADMIN = { role: 'teacher', isSchoolAdmin: true };
const REVOKED = { tokensValidAfter: new Date((AUTH_TIME + 1) * 1000) };

async function connectAccount(fields) {
  const uid = randomUUID();
  await adminFirestore.doc(`accounts/${uid}`).set({
    schoolId: SCHOOL_ID,
    role: 'student',
    disabled: false,
    isSchoolAdmin: false,
    tokensValidAfter: new Date(0),
    ...fields,
  });
  return { uid, firestore: connectAs(uid) };
}

const readSchool = ({ firestore }) => getDoc(doc(firestore, 'schools', SCHOOL_ID));
const listAccounts = ({ firestore }) =>
  getDocs(query(collection(firestore, 'accounts'), where('schoolId', '==', SCHOOL_ID)));

test('allows a student to read their school', async () => {
  await assertSucceeds(readSchool(await connectAccount()));
});

test("allows an admin to list the school's accounts", async () => {
  await assertSucceeds(listAccounts(await connectAccount(ADMIN)));
});

test.each(['student', 'teacher'])('denies a %s the list of accounts', async role => {
  await assertFails(listAccounts(await connectAccount({ role })));
});

test('denies an admin a list that is not limited to their school', async () => {
  const { firestore } = await connectAccount(ADMIN);
  await assertFails(getDocs(collection(firestore, 'accounts')));
});

describe.each([
  ['the school', readSchool],
  ['its accounts', listAccounts],
])('reading %s', (_description, read) => {
  test.each([
    ["another school's admin", { schoolId: 'birch' }],
    ['a disabled admin', { disabled: true }],
    ['an admin with a revoked token', REVOKED],
  ])('is denied to %s', async (_caller, fields) => {
    await assertFails(read(await connectAccount({ ...ADMIN, ...fields })));
  });

  test('is denied when signed out', async () => {
    await assertFails(read({ firestore: connectAs(null) }));
  });
});

test('allows a revoked account to read itself', async () => {
  const { uid, firestore } = await connectAccount({ ...REVOKED, disabled: true });
  await assertSucceeds(getDoc(doc(firestore, 'accounts', uid)));
});

test.each([
  ['a student', {}],
  ['an admin', ADMIN],
])('denies %s a write to their own account', async (_caller, fields) => {
  const { uid, firestore } = await connectAccount(fields);
  await assertFails(updateDoc(doc(firestore, 'accounts', uid), { isSchoolAdmin: true }));
});

test('denies an admin a write to the school', async () => {
  await adminFirestore.doc(`schools/${SCHOOL_ID}`).set({ name: 'Alder School' });
  const { firestore } = await connectAccount(ADMIN);
  await assertFails(updateDoc(doc(firestore, 'schools', SCHOOL_ID), { name: 'Birch School' }));
});
