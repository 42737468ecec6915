import { getMediaState } from '@chalkbell/client/classroom/playback/position';

import { PORTS } from '../../dev/environment.js';
import { addCourseware } from '../support/courseware.js';
import { createTestSchool, readDocument } from '../support/index.js';
import { startTcpProxy } from '../support/tcpProxy.js';
import { closeSessionsAfterEach, joinSession, startLesson } from './support.js';

closeSessionsAfterEach();

const readPlayback = ({ roomId }) => readDocument(`classrooms/${roomId}/playback/current`);
const waitForPlayback = session => session.waitForState(state => state.playback);

async function startPlaying(sampleName, overrides) {
  const lesson = await startLesson();
  const record = await addCourseware(lesson.classroom, sampleName, overrides);
  await lesson.lead.playCourseware(record);
  await waitForPlayback(lesson.lead);
  return { ...lesson, record };
}

test('a late joiner gets the paused position', async () => {
  const { lead, joinStudent } = await startPlaying('video');
  await lead.pauseMedia();
  await lead.waitForState(state => !state.playback.playing);
  await lead.seekMedia(42);
  const playback = await waitForPlayback(await joinStudent());
  expect(getMediaState(playback, Date.now())).toMatchObject({ positionSec: 42, isPlaying: false });
});

test('a student who waited for the lesson gets its playback', async () => {
  const school = createTestSchool();
  const teacher = await school.addTeacher();
  const classroom = await school.addClassroom();
  const student = await joinSession(await school.addStudent(), classroom);
  const lead = await joinSession(teacher, classroom);
  await lead.playCourseware(await addCourseware(classroom, 'slides'));
  expect(await waitForPlayback(student)).toMatchObject({ name: 'The water cycle.pptx', page: 1 });
});

test('a page beyond the last one turns to the last', async () => {
  const { classroom, lead } = await startPlaying('slides');
  await lead.goToPage(99);
  expect(await readPlayback(classroom)).toMatchObject({ page: 5 });
});

test('a document opens again on the page where it was left', async () => {
  const { classroom, lead, record } = await startPlaying('slides');
  await lead.goToPage(3);
  await lead.waitForState(state => state.playback.page === 3);
  await lead.playCourseware(await addCourseware(classroom, 'audio'));
  await lead.playCourseware(record);
  expect(await readPlayback(classroom)).toMatchObject({ coursewareId: record.id, page: 3 });
});

test('playing at the end starts the media again', async () => {
  const { classroom, lead } = await startPlaying('video');
  await lead.seekMedia(60);
  await lead.waitForState(state => state.playback.positionSec === 60);
  await lead.resumeMedia();
  expect(await readPlayback(classroom)).toMatchObject({ positionSec: 0, playing: true });
});

test('a new lead controls the playback that they inherit', async () => {
  const { school, classroom } = await startPlaying('slides');
  const teacher = await school.addTeacher();
  const newLead = await joinSession(teacher, classroom, { shouldReplaceLead: true });
  await waitForPlayback(newLead);
  await newLead.goToPage(2);
  expect(await readPlayback(classroom)).toMatchObject({ ownerId: teacher.id, page: 2 });
});

test('a student’s page turn is refused, and their page returns', async () => {
  const student = await (await startPlaying('slides')).joinStudent();
  await waitForPlayback(student);
  await expect(student.goToPage(2)).rejects.toMatchObject({ reason: 'write-refused' });
  await student.waitForState(state => state.playback.page === 1);
});

test('a command while reconnecting is refused, not queued', async () => {
  const { lead } = await startPlaying('slides');
  lead.setOnline(false);
  await expect(lead.goToPage(2)).rejects.toMatchObject({ reason: 'not-connected' });
});

test('a page turn during a silent outage never applies', async () => {
  const proxy = await startTcpProxy(PORTS.firestore);
  const school = createTestSchool();
  const teacher = await school.addTeacher();
  const classroom = await school.addClassroom();
  const backendOptions = { ports: { ...PORTS, firestore: proxy.port } };
  const lead = await joinSession(teacher, classroom, { backendOptions });
  try {
    await lead.playCourseware(await addCourseware(classroom, 'slides'));
    await waitForPlayback(lead);
    proxy.setStalled(true);
    const turnError = lead.goToPage(2).catch(error => error);
    await lead.waitForState(({ playback, clockOffsetMs }) => {
      return playback.page === 2 && Date.now() + clockOffsetMs > playback.writeDeadlineMs;
    });
    proxy.setStalled(false);

    expect(await turnError).toMatchObject({ reason: 'network-unavailable' });
    expect(await readPlayback(classroom)).toMatchObject({ page: 1 });
    await lead.waitForState(state => state.playback.page === 1);
  } finally {
    proxy.close();
  }
});

test('one call signs the URLs of twenty pages', async () => {
  const { joinStudent } = await startPlaying('slides', { pageCount: 30 });
  const student = await joinStudent();
  const playback = await waitForPlayback(student);
  await student.getPageUrl(playback);
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  expect(await student.getPageUrl({ ...playback, page: 20 })).toContain('/page-20.jpg?');
  expect(fetchSpy).not.toHaveBeenCalledWith(
    expect.stringContaining('createDownloadUrls'),
    expect.anything()
  );
});
