import { getPhotoKey } from '@chalkbell/functions/shared/inspection';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';

import {
  adminFirestore,
  AUTH_TIME,
  createLiveClassroom,
  createWriteDeadline,
  LESSON_ID,
} from './fixtures.js';

let classroom;
let student;

function updateClassroom(fields) {
  return adminFirestore.doc(`classrooms/${student.roomId}`).update(fields);
}

function writePhoto(writer, { owner = writer, ...overrides } = {}) {
  const { roomId, uid: participantId } = owner;
  return setDoc(writer.getRef(`inspectionPhotos/${participantId}`), {
    classroomId: roomId,
    lessonId: LESSON_ID,
    participantId,
    fileKey: getPhotoKey({ roomId, lessonId: LESSON_ID, participantId }),
    takenAt: serverTimestamp(),
    writeDeadline: createWriteDeadline(),
    ...overrides,
  });
}

beforeEach(async () => {
  classroom = await createLiveClassroom({ inspectionOn: true, leadTeacherId: null });
  student = await classroom.addParticipant();
});

describe('writing', () => {
  test('allows a student to create their record', async () => {
    await assertSucceeds(writePhoto(student));
  });

  test('allows a student to replace their record', async () => {
    await writePhoto(student);
    await assertSucceeds(writePhoto(student));
  });

  test("denies a classmate's record", async () => {
    await assertFails(writePhoto(await classroom.addParticipant(), { owner: student }));
  });

  test("denies a fileKey of a classmate's photo", async () => {
    const fileKey = getPhotoKey({ ...student, lessonId: LESSON_ID, participantId: 'classmate' });
    await assertFails(writePhoto(student, { fileKey }));
  });

  test.each([
    ['another classroomId', { classroomId: 'other' }],
    ['another lessonId', { lessonId: 'previous-lesson' }],
    ['another participantId', { participantId: 'classmate' }],
    ["the device's time", { takenAt: new Date() }],
    ['a past writeDeadline', { writeDeadline: createWriteDeadline(-1_000) }],
    ['an unknown field', { location: 'home' }],
  ])('denies a record with %s', async (_description, overrides) => {
    await assertFails(writePhoto(student, overrides));
  });

  test.each([
    ['an observer', { classRole: 'observer' }],
    ['the lead', { classRole: 'lead' }],
    ['a disconnected student', { connected: false }],
    ['a student who has left', { authTime: null }],
  ])('denies a record of %s', async (_description, fields) => {
    await assertFails(writePhoto(await classroom.addParticipant(fields)));
  });

  test.each([
    ['inspection is off', { inspectionOn: false }],
    ['the lesson has finished', { lessonId: 'next-lesson' }],
  ])('denies a record once %s', async (_description, fields) => {
    await updateClassroom(fields);
    await assertFails(writePhoto(student));
  });

  test('denies deleting a record', async () => {
    await writePhoto(student);
    await assertFails(deleteDoc(student.getRef(`inspectionPhotos/${student.uid}`)));
  });
});

describe('reading', () => {
  let lead;

  const getPhoto = reader => getDoc(reader.getRef(`inspectionPhotos/${student.uid}`));
  const listPhotos = (reader, lessonId = LESSON_ID) =>
    getDocs(query(reader.getCollection('inspectionPhotos'), where('lessonId', '==', lessonId)));

  beforeEach(async () => {
    lead = await classroom.addParticipant({ classRole: 'lead' });
    await updateClassroom({ leadTeacherId: lead.uid });
    await writePhoto(student);
  });

  test("allows the lead to list the lesson's records", async () => {
    await assertSucceeds(listPhotos(lead));
  });

  test("denies the lead another lesson's records", async () => {
    await assertFails(listPhotos(lead, 'previous-lesson'));
  });

  test('denies a former lead', async () => {
    await updateClassroom({ leadTeacherId: 'new-lead' });
    await assertFails(getPhoto(lead));
  });

  test("denies the lead's account on a sign-in that has not joined", async () => {
    await assertFails(getPhoto(classroom.createClient(lead.uid, AUTH_TIME + 1)));
  });

  test.each(['observer', 'student'])('denies a participant whose role is %s', async classRole => {
    await assertFails(listPhotos(await classroom.addParticipant({ classRole })));
  });

  test('denies a student their own record', async () => {
    await assertFails(getPhoto(student));
  });

  test('denies a signed-out caller', async () => {
    await assertFails(getPhoto(classroom.createClient(null)));
  });
});
