import { randomBytes, randomUUID } from 'node:crypto';

import * as callables from '@chalkbell/functions/src/callables';
import { handleCall } from '@chalkbell/functions/src/calls/handleCall';
import { getClassroomRefs } from '@chalkbell/functions/src/references';
import { handleTask } from '@chalkbell/functions/src/tasks/tasks';
import { deleteApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import { createDevFileStore } from '../../dev/fileStore/diskFileStore.js';
import { getAdminApp } from '../../dev/functions/adminApp.js';
import { createFakeMediaServer } from '../../dev/functions/fakeMediaServer.js';
import { createTestSchool } from '../support/testSchool.js';

export const AUTH_TIME = 1_700_000_000;

const CALLABLES_BY_NAME = new Map(Object.entries(callables));

const openApps = [];

afterEach(async () => {
  jest.useRealTimers();
  await Promise.all(openApps.splice(0).map(deleteApp));
});

/** Stops Date until jest.setSystemTime moves it, and returns the time. gRPC needs real timers. */
export function freezeClock() {
  jest.useFakeTimers({
    doNotFake: [
      'clearImmediate',
      'clearInterval',
      'clearTimeout',
      'hrtime',
      'nextTick',
      'performance',
      'queueMicrotask',
      'setImmediate',
      'setInterval',
      'setTimeout',
    ],
  });
  return Date.now();
}

export function createOffer(...kinds) {
  const sections = kinds.map(kind => `m=${kind} 9 UDP/TLS/RTP/SAVPF 96\r\na=sendonly\r\n`);
  return `v=0\r\no=- 0 0 IN IP4 127.0.0.1\r\ns=-\r\nt=0 0\r\n${sections.join('')}`;
}

export const getTimeAgo = durationMs => Timestamp.fromMillis(Date.now() - durationMs);

export function expectRefusal(promise, reason, details = {}) {
  return expect(promise).rejects.toMatchObject({ details: { reason, ...details } });
}

export async function readAll(query) {
  const snapshot = await query.get();
  return snapshot.docs.map(document => document.data());
}

/**
 * The handlers in this process, on an emulator project of their own, so that a sweep sees only this
 * test's data. Tasks collect in `tasks` and run only when the test runs them.
 */
export function createServer() {
  const app = getAdminApp(`demo-${randomBytes(6).toString('hex')}`);
  openApps.push(app);
  const firestore = getFirestore(app);
  const tasks = [];
  const services = {
    firestore,
    auth: getAuth(app),
    scheduler: { schedule: async task => tasks.push(task) },
    mediaServer: createFakeMediaServer(firestore),
    fileStore: createDevFileStore(),
  };

  return {
    firestore,
    services,
    tasks,
    school: createTestSchool({ firestore }),
    createOtherSchool: () => createTestSchool({ firestore }),
    runLatestTask: () => handleTask(services, tasks.at(-1)),
    readMediaServerSessions: () => readAll(firestore.collection('fakeMediaSessions')),

    /** Calls as `account`, which may set its token's `authTime`, or signed out if it is null. */
    call(name, account, data) {
      const auth = account && {
        uid: account.id,
        token: { auth_time: account.authTime ?? AUTH_TIME },
      };
      return handleCall(services, CALLABLES_BY_NAME.get(name), { auth, data });
    },
  };
}

/** A server with one scheduled classroom that `teacher` owns. A visit is an account that has joined. */
export async function createRoom(classroomFields) {
  const server = createServer();
  const teacher = await server.school.addTeacher({ displayName: 'Ms. Nadia' });
  const { roomId, lessonId } = await server.school.addClassroom(classroomFields);
  const refs = getClassroomRefs(server.firestore, roomId);
  const readData = async reference => (await reference.get()).data();

  const call = (name, account, data) =>
    server.call(name, account, { roomId, sessionId: account?.sessionId, ...data });

  async function join(account, classRole, options) {
    const visit = { ...account, sessionId: randomUUID() };
    return { ...visit, ...(await call('joinClassroom', visit, { classRole, ...options })) };
  }

  return {
    ...server,
    teacher,
    roomId,
    lessonId,
    refs,
    call,
    join,
    joinStudent: async fields => join(await server.school.addStudent(fields), 'student'),
    joinTeacher: async (...parameters) => join(await server.school.addTeacher(), ...parameters),
    rejoin: visit => call('joinClassroom', visit, { resumeLessonId: visit.lessonId }),
    setStage: (caller, { id }, stage) =>
      call('setParticipantStage', caller, { participantId: id, stage }),
    publish: (visit, ...kinds) => call('publishFeed', visit, { offerSdp: createOffer(...kinds) }),
    finishLesson: visit => call('finishLesson', visit, { lessonId: visit.lessonId }),

    readClassroom: () => readData(refs.classroom),
    readParticipant: ({ id }) => readData(refs.participants.doc(id)),
    readFeed: ({ id }) => readData(refs.feeds.doc(id)),
    readAttendance: ({ id }) => readData(refs.getAttendance(lessonId).doc(id)),
    updateParticipant: ({ id }, fields) => refs.participants.doc(id).update(fields),
    raiseHand: ({ id }) =>
      refs.participants.doc(id).update({ handRaised: true, handRaisedAt: Timestamp.now() }),
    setLastSeenAt: ({ id }, lastSeenAt) => refs.heartbeats.doc(id).update({ lastSeenAt }),
  };
}

/** A room whose teacher has joined as `lead`, with one `student`. */
export async function createLiveRoom() {
  const room = await createRoom();
  const lead = await room.join(room.teacher, 'lead');
  return { ...room, lead, student: await room.joinStudent() };
}

/** Makes the visit's heartbeat stale, and runs the presence check. */
export async function disconnect(room, visit) {
  await room.setLastSeenAt(visit, getTimeAgo(60_000));
  await room.runLatestTask();
}

/** Makes the MediaServer's `memberName` reject until the returned function is called. */
export function breakMediaServer(room, memberName, error = new Error('connect ECONNREFUSED')) {
  const spy = jest.spyOn(room.services.mediaServer, memberName).mockRejectedValue(error);
  return () => spy.mockRestore();
}

/** Runs `action` once, inside the next call of the MediaServer's `memberName`, after its work. */
export function interleaveMediaServer(room, memberName, action) {
  const { mediaServer } = room.services;
  const original = mediaServer[memberName];
  mediaServer[memberName] = async input => {
    mediaServer[memberName] = original;
    const result = await original(input);
    await action();
    return result;
  };
}
