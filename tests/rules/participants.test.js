import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  deleteField,
  doc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';

import {
  adminFirestore,
  AUTH_TIME,
  connectAs,
  createLiveClassroom,
  createWriteDeadline,
} from './fixtures.js';

const DEVICE_FIELDS = ['isMuted', 'isCameraOff', 'hasMicrophoneAccess', 'hasCameraAccess'];
const RAISED_HAND = { handRaised: true, handRaisedAt: new Date() };
const LOWERED_HAND = { handRaised: false, handRaisedAt: null };

async function addParticipant(participantFields, classroomFields) {
  const classroom = await createLiveClassroom(classroomFields);
  return classroom.addParticipant(participantFields);
}

const updateSelf = (client, fields) =>
  updateDoc(client.getRef(`participants/${client.uid}`), fields);

const raiseHand = (client, overrides) =>
  updateSelf(client, {
    handRaised: true,
    handRaisedAt: serverTimestamp(),
    writeDeadline: createWriteDeadline(),
    ...overrides,
  });

describe('raising a hand', () => {
  test.each(['student', 'observer'])('is allowed for a connected %s', async classRole => {
    await assertSucceeds(raiseHand(await addParticipant({ classRole })));
  });

  test('is denied while handsAllowed is false', async () => {
    await assertFails(raiseHand(await addParticipant({}, { handsAllowed: false })));
  });

  test('is denied before the classroom is live', async () => {
    await assertFails(raiseHand(await addParticipant({}, { state: 'scheduled' })));
  });

  test.each([
    ['the lead', { classRole: 'lead' }],
    ['a disconnected participant', { connected: false }],
    ['a participant on stage', { stage: 'voice' }],
    ['a hand that is already up', RAISED_HAND],
    ['a participant of a finished lesson', { lessonId: 'earlier' }],
    ['a sign-in other than the one that joined', { authTime: AUTH_TIME + 1 }],
  ])('is denied for %s', async (_description, participantFields) => {
    await assertFails(raiseHand(await addParticipant(participantFields)));
  });

  test.each([
    ["a handRaisedAt other than the server's time", { handRaisedAt: Timestamp.fromMillis(0) }],
    ['a writeDeadline in the past', { writeDeadline: createWriteDeadline(-1) }],
    ['no writeDeadline', { writeDeadline: null }],
    ['a handRaised that is not a boolean', { handRaised: 'yes' }],
  ])('is denied with %s', async (_description, overrides) => {
    await assertFails(raiseHand(await addParticipant(), overrides));
  });
});

describe('lowering a hand', () => {
  test('is allowed while handsAllowed is false', async () => {
    const student = await addParticipant(RAISED_HAND, { handsAllowed: false });
    await assertSucceeds(updateSelf(student, LOWERED_HAND));
  });

  test('is allowed when the hand is already down', async () => {
    await assertSucceeds(updateSelf(await addParticipant(), LOWERED_HAND));
  });

  test('is denied if it keeps handRaisedAt', async () => {
    await assertFails(updateSelf(await addParticipant(RAISED_HAND), { handRaised: false }));
  });

  test('is denied if it stores a value in writeDeadline', async () => {
    const student = await addParticipant(RAISED_HAND);
    await assertFails(updateSelf(student, { ...LOWERED_HAND, writeDeadline: 'text' }));
  });

  test("is denied on another participant's document, even for the lead", async () => {
    const classroom = await createLiveClassroom();
    const student = await classroom.addParticipant(RAISED_HAND);
    const lead = await classroom.addParticipant({ classRole: 'lead' });
    await assertFails(updateDoc(lead.getRef(`participants/${student.uid}`), LOWERED_HAND));
  });
});

describe.each(DEVICE_FIELDS)('%s', field => {
  test('can be changed with the hand up', async () => {
    const student = await addParticipant(RAISED_HAND);
    await assertSucceeds(updateSelf(student, { [field]: !student.participant[field] }));
  });

  test('must be a boolean', async () => {
    await assertFails(updateSelf(await addParticipant(), { [field]: 'yes' }));
  });

  test('cannot be deleted', async () => {
    await assertFails(updateSelf(await addParticipant(), { [field]: deleteField() }));
  });
});

describe('server-written data', () => {
  test.each([
    { classRole: 'lead' },
    { stage: 'video' },
    { displayName: 'Ms. Nadia' },
    { connected: false },
    { lessonId: 'next' },
    { sessionId: 'other' },
    { authTime: 1 },
    { unknownField: true },
  ])('denies a participant writing %j', async fields => {
    await assertFails(updateSelf(await addParticipant(), fields));
  });

  test('denies creating your own participant document', async () => {
    const classroom = await createLiveClassroom();
    const { participant } = await classroom.addParticipant();
    await assertFails(
      setDoc(classroom.createClient('new').getRef('participants/new'), participant)
    );
  });

  test('denies deleting your own participant document', async () => {
    const student = await addParticipant();
    await assertFails(deleteDoc(student.getRef(`participants/${student.uid}`)));
  });

  test('denies the lead writing the classroom', async () => {
    const lead = await addParticipant({ classRole: 'lead' });
    await assertFails(updateDoc(lead.classroomRef, { chatAllowed: false }));
  });

  test('denies writing your own feed', async () => {
    const student = await addParticipant({ stage: 'video' });
    await assertFails(setDoc(student.getRef(`feeds/${student.uid}`), { feedId: 'forged' }));
  });

  test("denies changing your own account's role", async () => {
    await adminFirestore.doc('accounts/priya').set({ role: 'student' });
    await assertFails(updateDoc(doc(connectAs('priya'), 'accounts/priya'), { role: 'teacher' }));
  });
});
