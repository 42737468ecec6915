import { MESSAGE_PAGE_SIZE, ROSTER_PAGE_SIZE } from '@chalkbell/functions/shared/limits';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  doc,
  getDoc,
  getDocs,
  limit,
  or,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import {
  adminFirestore,
  AUTH_TIME,
  connectAs,
  createLiveClassroom,
  LESSON_ID,
} from './fixtures.js';

const runQuery = (client, name, ...constraints) =>
  getDocs(query(client.getCollection(name), ...constraints));

const readMessages = (client, lessonId) =>
  runQuery(
    client,
    'messages',
    where('lessonId', '==', lessonId),
    orderBy('sentAt', 'desc'),
    limit(MESSAGE_PAGE_SIZE)
  );

// Every read that docs/data-model.md lists for a participant.
const PARTICIPANT_READS = {
  'the classroom': client => getDoc(client.classroomRef),
  'another participant': client => getDoc(client.getRef('participants/other')),
  'the connected participants': client =>
    runQuery(client, 'participants', where('connected', '==', true)),
  'the speakers': client =>
    runQuery(
      client,
      'participants',
      or(where('classRole', '==', 'lead'), where('stage', 'in', ['voice', 'video']))
    ),
  'the raised hands': client =>
    runQuery(
      client,
      'participants',
      where('handRaised', '==', true),
      orderBy('handRaisedAt'),
      limit(ROSTER_PAGE_SIZE)
    ),
  'a roster page': client =>
    runQuery(
      client,
      'participants',
      where('connected', '==', true),
      orderBy('displayName'),
      limit(ROSTER_PAGE_SIZE)
    ),
  'the feeds': client => runQuery(client, 'feeds'),
  "the lesson's messages": client => readMessages(client, LESSON_ID),
  'one message': client => getDoc(client.getRef('messages/current')),
  'a message that does not exist': client => getDoc(client.getRef('messages/missing')),
};

let classroom;

beforeAll(async () => {
  classroom = await createLiveClassroom();
  await classroom.seedDocument('participants/other', { connected: true });
  await classroom.seedDocument('messages/current', { lessonId: LESSON_ID, sentAt: new Date() });
  await classroom.seedDocument('messages/earlier', { lessonId: 'earlier', sentAt: new Date() });
});

describe.each(Object.entries(PARTICIPANT_READS))('reading %s', (_description, read) => {
  test('is allowed for a participant', async () => {
    await assertSucceeds(read(await classroom.addParticipant()));
  });

  test('is allowed for a disconnected participant', async () => {
    await assertSucceeds(read(await classroom.addParticipant({ connected: false })));
  });

  test('is denied after leaving', async () => {
    await assertFails(read(await classroom.addParticipant({ authTime: null })));
  });

  test('is denied for a sign-in other than the one that joined', async () => {
    await assertFails(read(await classroom.addParticipant({ authTime: AUTH_TIME + 1 })));
  });

  test('is denied for an account that has not joined', async () => {
    await assertFails(read(classroom.createClient('outsider')));
  });

  test('is denied when signed out', async () => {
    await assertFails(read(classroom.createClient(null)));
  });
});

test('allows reading your own participant document after another device has joined', async () => {
  const student = await classroom.addParticipant({ authTime: AUTH_TIME + 1 });
  await assertSucceeds(getDoc(student.getRef(`participants/${student.uid}`)));
});

test('allows reading your own participant document after it is deleted', async () => {
  await assertSucceeds(
    getDoc(classroom.createClient('dismissed').getRef('participants/dismissed'))
  );
});

describe('messages of other lessons', () => {
  test("denies a query for an earlier lesson's messages", async () => {
    await assertFails(readMessages(await classroom.addParticipant(), 'earlier'));
  });

  test('denies a query without a lessonId', async () => {
    await assertFails(runQuery(await classroom.addParticipant(), 'messages'));
  });

  test("denies reading an earlier lesson's message by id", async () => {
    const student = await classroom.addParticipant();
    await assertFails(getDoc(student.getRef('messages/earlier')));
  });

  test("denies the current lesson's messages to a participant of a finished lesson", async () => {
    await assertFails(
      readMessages(await classroom.addParticipant({ lessonId: 'earlier' }), LESSON_ID)
    );
  });
});

describe('accounts', () => {
  beforeAll(() => adminFirestore.doc('accounts/amara').set({ role: 'student' }));

  test('allows reading your own account', async () => {
    await assertSucceeds(getDoc(doc(connectAs('amara'), 'accounts/amara')));
  });

  test.each(['mateo', null])('denies reading an account as %s', async uid => {
    await assertFails(getDoc(doc(connectAs(uid), 'accounts/amara')));
  });
});

describe('server-only data', () => {
  test.each([
    'accounts',
    'classrooms',
    'credentials',
    'signInThrottles',
    'presenceChecks',
    'lessonCleanups',
  ])('denies listing %s', async name => {
    const lead = await classroom.addParticipant({ classRole: 'lead' });
    await assertFails(getDocs(collection(lead.firestore, name)));
  });

  test.each([
    'heartbeats',
    'chatLimits',
    'mediaSessions',
    'mediaRooms',
    'lessons',
    `lessons/${LESSON_ID}/attendance`,
  ])('denies the lead a document of %s', async name => {
    const lead = await classroom.addParticipant({ classRole: 'lead' });
    await assertFails(getDoc(lead.getRef(`${name}/${lead.uid}`)));
  });

  test('denies a query across classrooms', async () => {
    const student = await classroom.addParticipant();
    await assertFails(getDocs(collectionGroup(student.firestore, 'participants')));
  });
});
