import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { deleteDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { createLiveClassroom, createWriteDeadline } from './fixtures.js';

const HEARTBEAT = { sessionId: 'current-session', lastSeenAt: serverTimestamp() };

let classroom;
let student;
let heartbeatRef;

beforeEach(async () => {
  classroom = await createLiveClassroom();
  student = await classroom.addParticipant();
  heartbeatRef = student.getRef(`heartbeats/${student.uid}`);
  await classroom.seedDocument(`heartbeats/${student.uid}`, {
    sessionId: HEARTBEAT.sessionId,
    lastSeenAt: new Date(0),
  });
});

test('allows a heartbeat with the current sessionId', async () => {
  await assertSucceeds(updateDoc(heartbeatRef, HEARTBEAT));
});

test.each([
  ['a replaced sessionId', { sessionId: 'replaced-session' }],
  ['a lastSeenAt in the future', { lastSeenAt: createWriteDeadline(60_000) }],
  ['an unknown field', { unknownField: true }],
])('denies a heartbeat with %s', async (_description, overrides) => {
  await assertFails(updateDoc(heartbeatRef, { ...HEARTBEAT, ...overrides }));
});

test('denies a heartbeat for another participant', async () => {
  const classmate = await classroom.addParticipant();
  await assertFails(updateDoc(classmate.getRef(`heartbeats/${student.uid}`), HEARTBEAT));
});

test('denies creating a heartbeat that the server has deleted', async () => {
  const classmate = await classroom.addParticipant({ connected: false });
  await assertFails(setDoc(classmate.getRef(`heartbeats/${classmate.uid}`), HEARTBEAT));
});

test('denies deleting a heartbeat', async () => {
  await assertFails(deleteDoc(heartbeatRef));
});
