import { endClassroom } from '@chalkbell/client/callables';

import { PORTS } from '../../dev/environment.js';
import { createTestSchool, readDocument, waitUntil } from '../support/index.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import {
  bringOnStage,
  closeSessionsAfterEach,
  joinSession,
  NO_CAPTURE,
  startLesson,
} from './support.js';

closeSessionsAfterEach();

const waitForConnection = (session, connectionState) =>
  session.waitForState(state => state.connectionState === connectionState);

describe('the end of a visit', () => {
  test('leaving closes both devices at once', async () => {
    const { lead } = await startLesson();
    await lead.waitForState(state => state.localVideo);
    const leaving = lead.leave();
    expect(lead.media.getCapture()).toEqual(NO_CAPTURE);
    await leaving;
  });

  test('leaving disconnects the participant on the server', async () => {
    const { classroom, joinStudent } = await startLesson();
    const student = await joinStudent();
    await student.leave();
    const path = `classrooms/${classroom.roomId}/participants/${student.id}`;
    expect(await readDocument(path)).toMatchObject({ connected: false });
  });

  test('finishing the lesson dismisses a student with lesson-finished', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await lead.finishLesson();
    await waitForConnection(student, 'closed');
    expect(student.getState().closeReason).toBe('lesson-finished');
  });

  test('ending the classroom dismisses a student with classroom-ended', async () => {
    const { classroom, lead, joinStudent } = await startLesson();
    const student = await joinStudent();
    await endClassroom(lead.backend, { roomId: classroom.roomId });
    await waitForConnection(student, 'closed');
    expect(student.getState().closeReason).toBe('classroom-ended');
  });

  test('a second device dismisses the first with session-replaced', async () => {
    const { classroom, teacher, lead } = await startLesson();
    const secondDevice = await joinSession(teacher, classroom);
    await waitForConnection(lead, 'closed');
    expect(lead.getState().closeReason).toBe('session-replaced');
    expect(secondDevice.getState().connectionState).toBe('connected');
  });
});

test('a waiting student receives the lead once the lesson starts', async () => {
  const school = createTestSchool();
  const teacher = await school.addTeacher();
  const classroom = await school.addClassroom();
  const student = await joinSession(await school.addStudent(), classroom);
  expect(student.getState().classroom.state).toBe('scheduled');
  await joinSession(teacher, classroom);
  await student.waitForState(state => state.remoteVideos[teacher.id]);
});

test.each([10, -10])(
  'the server time is measured again after the clock moves %i minutes',
  async minuteCount => {
    const { lead } = await startLesson();
    const getTrueTimeMs = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getTrueTimeMs() + minuteCount * 60_000);
    await lead.waitForState(state => Math.abs(state.clockOffsetMs) > 60_000);
    expect(Math.round(lead.getState().clockOffsetMs / 60_000)).toBe(-minuteCount);
  }
);

test('a lost media link is restored with the mute kept', async () => {
  const { lead } = await startLesson();
  const { feedId } = await lead.waitForState(state => state.feeds[0]);
  lead.setMuted(true);
  lead.media.dropLink();
  await lead.waitForState(state => state.feeds[0] && state.feeds[0].feedId !== feedId);
  await waitForConnection(lead, 'connected');
  expect(lead.media.getCapture()).toEqual({ audio: false, video: 'front' });
});

describe('silent loss of the Firestore connection', () => {
  let proxy;
  let backendOptions;

  beforeEach(async () => {
    proxy = await startTcpProxy(PORTS.firestore);
    backendOptions = { ports: { ...PORTS, firestore: proxy.port } };
  });

  afterEach(() => proxy.close());

  test('is noticed, and a message missed meanwhile arrives afterwards', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent({ backendOptions });
    proxy.setStalled(true);
    await lead.sendChatMessage('Sent during the outage');
    await waitForConnection(student, 'reconnecting');
    proxy.setStalled(false);
    await waitForConnection(student, 'connected');
    const message = await student.waitForState(state => state.messages[0]);
    expect(message.text).toBe('Sent during the outage');
  });

  test('for over 15 s frees the stage, and the student rejoins off stage', async () => {
    const { lead, joinStudent } = await startLesson();
    const student = await joinStudent({ backendOptions });
    await bringOnStage(lead, student, 'video');
    proxy.setStalled(true);
    await lead.waitForState(state => state.speakers.length === 1, { timeoutMs: 30_000 });
    proxy.setStalled(false);
    await waitForConnection(student, 'connected');
    await student.waitForState(state => state.self.connected && state.self.stage === 'none');
    await waitUntil(() => student.getState().localVideo === null);
    expect(student.media.getCapture()).toEqual(NO_CAPTURE);
  });

  test('for over 15 s ends with the lead publishing again', async () => {
    const school = createTestSchool();
    const teacher = await school.addTeacher();
    const classroom = await school.addClassroom();
    const lead = await joinSession(teacher, classroom, { backendOptions });
    const student = await joinSession(await school.addStudent(), classroom);
    await student.waitForState(state => state.remoteVideos[lead.id]);
    proxy.setStalled(true);
    await student.waitForState(state => !state.remoteVideos[lead.id], { timeoutMs: 30_000 });
    proxy.setStalled(false);
    await student.waitForState(state => state.remoteVideos[lead.id]);
    expect(lead.getState().self.classRole).toBe('lead');
  });
});
