// The development entry over HTTP, with real ID tokens and the real rules. The other files of this
// directory run the handlers in process, where they control time and tasks.
import * as callables from '@chalkbell/client/callables';
import { signInWithCustomToken } from 'firebase/auth';
import { doc, getDoc } from 'firebase/firestore';

import {
  closeBackends,
  createTestSchool,
  firestore,
  openBackend,
  readDocument,
  signIn,
  waitUntil,
} from '../support/index.js';
import { createOffer, getTimeAgo } from './harness.js';

const sessionId = 'session';

let school;
let teacher;
let roomId;

beforeEach(async () => {
  school = createTestSchool();
  teacher = await school.addTeacher();
  ({ roomId } = await school.addClassroom());
});

afterEach(closeBackends);

async function join(account, classRole) {
  const backend = await signIn(account);
  const { lessonId } = await callables.joinClassroom(backend, { roomId, sessionId, classRole });
  return { backend, lessonId };
}

const readClassroomAs = backend => getDoc(doc(backend.firestore, 'classrooms', roomId));

test("schoolSignIn's custom token signs in as the account", async () => {
  const backend = openBackend();
  const { loginId, password } = teacher;
  const { customToken } = await callables.schoolSignIn(backend, {
    loginId,
    password,
    deviceId: 'device-0123456789',
  });
  const { user } = await signInWithCustomToken(backend.auth, customToken);
  expect(user.uid).toBe(teacher.id);
});

test('a refusal reaches the client with its reason and details', async () => {
  await join(teacher, 'lead');
  await expect(join(await school.addTeacher(), 'lead')).rejects.toMatchObject({
    reason: 'lead-taken',
    details: { leadName: teacher.displayName },
  });
});

test('joining grants read access and leaving ends it', async () => {
  const { backend } = await join(await school.addStudent(), 'student');
  expect((await readClassroomAs(backend)).get('title')).toBe('Science 7B');

  await callables.leaveClassroom(backend, { roomId, sessionId });
  await expect(readClassroomAs(backend)).rejects.toMatchObject({ code: 'permission-denied' });
});

test('the lead changes a setting and the stage', async () => {
  const student = await school.addStudent();
  const { backend } = await join(teacher, 'lead');
  await join(student, 'student');
  await callables.updateClassroomSettings(backend, {
    roomId,
    chatAllowed: false,
    handsAllowed: undefined,
  });
  await callables.setParticipantStage(backend, {
    roomId,
    participantId: student.id,
    stage: 'voice',
  });

  expect((await readClassroomAs(backend)).data()).toMatchObject({
    chatAllowed: false,
    handsAllowed: true,
  });
  expect(await readDocument(`classrooms/${roomId}/participants/${student.id}`)).toMatchObject({
    stage: 'voice',
  });
});

test('a feed exists from publishFeed to unpublishFeed', async () => {
  const feedPath = `classrooms/${roomId}/feeds/${teacher.id}`;
  const { backend } = await join(teacher, 'lead');
  await callables.requestMediaToken(backend, { roomId, sessionId });
  const { feedId } = await callables.publishFeed(backend, {
    roomId,
    sessionId,
    offerSdp: createOffer('audio'),
  });
  expect(await readDocument(feedPath)).toMatchObject({ feedId });

  await callables.unpublishFeed(backend, { roomId, sessionId, feedId });
  expect(await readDocument(feedPath)).toBeUndefined();
});

test('the summary follows the classroom from live to ended', async () => {
  const { backend, lessonId } = await join(teacher, 'lead');
  const readState = async () => (await callables.getClassroomSummary(backend, { roomId })).state;
  expect(await readState()).toBe('live');

  await callables.finishLesson(backend, { roomId, lessonId });
  expect(await readState()).toBe('scheduled');

  await callables.endClassroom(backend, { roomId });
  expect(await readState()).toBe('ended');
});

test('the timer Scheduler disconnects a participant whose heartbeat is stale', async () => {
  await join(teacher, 'lead');
  await firestore
    .doc(`classrooms/${roomId}/heartbeats/${teacher.id}`)
    .update({ lastSeenAt: getTimeAgo(60_000) });
  const readParticipant = () => readDocument(`classrooms/${roomId}/participants/${teacher.id}`);
  await waitUntil(async () => !(await readParticipant()).connected, { timeoutMs: 40_000 });

  expect(await readParticipant()).toMatchObject({ connected: false, classRole: 'lead' });
});
