import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { adminFirestore, AUTH_TIME, createLiveClassroom, LESSON_ID } from './fixtures.js';

const ACTIVITY_ID = 'activity';

const QUIZ = {
  collectionName: 'quizzes',
  responsesPath: `quizzes/${ACTIVITY_ID}/answers`,
  idField: 'quizId',
  timeField: 'answeredAt',
  responseFields: { choiceIndex: 1 },
  getResponseId: uid => `${ACTIVITY_ID}_${uid}`,
};
const CHECK_IN = {
  collectionName: 'checkins',
  responsesPath: `checkins/${ACTIVITY_ID}/marks`,
  idField: 'checkInId',
  timeField: 'markedAt',
  responseFields: {},
  getResponseId: uid => uid,
};

let classroom;
let lead;
let student;

const updateClassroom = fields => adminFirestore.doc(`classrooms/${lead.roomId}`).update(fields);

beforeEach(async () => {
  classroom = await createLiveClassroom();
  lead = await classroom.addParticipant({ classRole: 'lead' });
  student = await classroom.addParticipant();
  await updateClassroom({ leadTeacherId: lead.uid });
});

function seedActivity(kind, overrides = {}) {
  return classroom.seedDocument(`${kind.collectionName}/${ACTIVITY_ID}`, {
    lessonId: LESSON_ID,
    state: 'open',
    closesAt: new Date(Date.now() + 600_000),
    options: ['Evaporation', 'Condensation'],
    ...overrides,
  });
}

function getResponseRef(kind, client, ownerId = client.uid) {
  return client.getRef(`${kind.responsesPath}/${kind.getResponseId(ownerId)}`);
}

function sendResponse(kind, client, overrides = {}, reference = getResponseRef(kind, client)) {
  return setDoc(reference, {
    ...kind.responseFields,
    [kind.idField]: ACTIVITY_ID,
    [kind.timeField]: serverTimestamp(),
    participantId: client.uid,
    displayName: client.participant.displayName,
    classRole: client.participant.classRole,
    ...overrides,
  });
}

describe.each([QUIZ, CHECK_IN])('$collectionName', kind => {
  const activityPath = `${kind.collectionName}/${ACTIVITY_ID}`;
  const queryLesson = (client, lessonId) =>
    getDocs(query(client.getCollection(kind.collectionName), where('lessonId', '==', lessonId)));
  const queryResponsesOf = (client, uid) =>
    getDocs(query(client.getCollection(kind.responsesPath), where('participantId', '==', uid)));

  beforeEach(() => seedActivity(kind));

  test('allows a participant to list the activities of their lesson', async () => {
    await assertSucceeds(queryLesson(student, LESSON_ID));
  });

  test('denies listing the activities of another lesson', async () => {
    await assertFails(queryLesson(student, 'earlier-lesson'));
  });

  test('denies reading an activity without having joined', async () => {
    await assertFails(getDoc(classroom.createClient('outsider').getRef(activityPath)));
  });

  test('denies the lead writing an activity', async () => {
    await assertFails(updateDoc(lead.getRef(activityPath), { state: 'closed' }));
  });

  test('allows only the lead to read the roster', async () => {
    await assertSucceeds(getDoc(lead.getRef(`${activityPath}/roster/final`)));
    await assertFails(getDoc(student.getRef(`${activityPath}/roster/final`)));
  });

  test.each([
    ['a student', {}],
    ['an observer', { classRole: 'observer' }],
    ['a student who is reconnecting', { connected: false }],
  ])('allows a response from %s', async (_description, fields) => {
    await assertSucceeds(sendResponse(kind, await classroom.addParticipant(fields)));
  });

  test.each([
    ['the lead', { classRole: 'lead' }],
    ['a student who has left', { authTime: null }],
    ['a sign-in that another device replaced', { authTime: AUTH_TIME + 1 }],
    ['a participant of another lesson', { lessonId: 'earlier-lesson' }],
  ])('denies a response from %s', async (_description, fields) => {
    await assertFails(sendResponse(kind, await classroom.addParticipant(fields)));
  });

  test('denies a response after the deadline while the closing task is late', async () => {
    await seedActivity(kind, { closesAt: new Date(Date.now() - 1) });
    await assertFails(sendResponse(kind, student));
  });

  test('denies a response after an early end', async () => {
    await seedActivity(kind, { state: 'closed' });
    await assertFails(sendResponse(kind, student));
  });

  test('denies a response after the lesson has finished, before its cleanup', async () => {
    await updateClassroom({ lessonId: 'next-lesson' });
    await assertFails(sendResponse(kind, student));
  });

  test('denies a second response', async () => {
    await sendResponse(kind, student);
    await assertFails(sendResponse(kind, student));
  });

  test('denies deleting a response', async () => {
    await sendResponse(kind, student);
    await assertFails(deleteDoc(getResponseRef(kind, student)));
  });

  test("denies a response under a classmate's id", async () => {
    const classmate = await classroom.addParticipant();
    const reference = getResponseRef(kind, student, classmate.uid);
    await assertFails(sendResponse(kind, student, {}, reference));
  });

  test.each([
    ['another participantId', { participantId: 'classmate' }],
    ['another displayName', { displayName: 'Mateo R.' }],
    ['another classRole', { classRole: 'observer' }],
    ["another activity's id", { [kind.idField]: 'other-activity' }],
    ["the device's time", { [kind.timeField]: new Date(0) }],
    ['an unknown field', { isCorrect: true }],
  ])('denies a response with %s', async (_description, overrides) => {
    await assertFails(sendResponse(kind, student, overrides));
  });

  test('allows a student to read their own response', async () => {
    await sendResponse(kind, student);
    await assertSucceeds(getDoc(getResponseRef(kind, student)));
    await assertSucceeds(queryResponsesOf(student, student.uid));
  });

  test('allows the lead to list every response', async () => {
    await assertSucceeds(getDocs(lead.getCollection(kind.responsesPath)));
  });

  test.each(['student', 'observer'])("denies the %s role others' responses", async classRole => {
    await sendResponse(kind, student);
    const reader = await classroom.addParticipant({ classRole });
    await assertFails(getDoc(getResponseRef(kind, reader, student.uid)));
    await assertFails(queryResponsesOf(reader, student.uid));
    await assertFails(getDocs(reader.getCollection(kind.responsesPath)));
  });
});

describe('a quiz', () => {
  const answerKeyPath = `quizzes/${ACTIVITY_ID}/answerKey/current`;

  beforeEach(async () => {
    await seedActivity(QUIZ);
    await classroom.seedDocument(answerKeyPath, { correctIndex: 1 });
  });

  test.each([-1, 2, 0.5, '1', null])('denies an answer with choiceIndex %p', async choiceIndex => {
    await assertFails(sendResponse(QUIZ, student, { choiceIndex }));
  });

  test('allows the lead to read the answer key', async () => {
    await assertSucceeds(getDoc(lead.getRef(answerKeyPath)));
  });

  test.each(['student', 'observer'])('denies the %s role the answer key', async classRole => {
    const reader = await classroom.addParticipant({ classRole });
    await assertFails(getDoc(reader.getRef(answerKeyPath)));
    await assertFails(getDocs(reader.getCollection(`quizzes/${ACTIVITY_ID}/answerKey`)));
  });
});
