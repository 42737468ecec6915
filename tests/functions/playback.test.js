import { getAudioKey, getPageKey } from '@chalkbell/functions/shared/courseware';
import { getFileFields, STOPPED_PLAYBACK } from '@chalkbell/functions/shared/playback';
import { getPlaybackRef } from '@chalkbell/functions/src/playback/playbackDocument';
import { Timestamp } from 'firebase-admin/firestore';

import { addSampleCourseware } from '../../dev/seed/seedCourseware.js';
import { AUTH_TIME, createLiveRoom, expectRefusal } from './harness.js';

let room;
let slides;

const addSample = name => addSampleCourseware(room.services, room.roomId, name);
const readPlayback = async () => (await getPlaybackRef(room.refs).get()).data();
const requestUrls = (account, ...keys) => room.call('createDownloadUrls', account, { keys });
const deleteFile = ({ id }) => room.call('deleteCourseware', room.teacher, { coursewareId: id });

function playFile(record) {
  const fields = { ...STOPPED_PLAYBACK, ...getFileFields(record), updatedAt: Timestamp.now() };
  return getPlaybackRef(room.refs).update(fields);
}

beforeEach(async () => {
  room = await createLiveRoom();
  slides = await addSample('slides');
  await playFile(slides);
});

describe('playback/current', () => {
  test('belongs to the lead', async () => {
    expect(await readPlayback()).toMatchObject({ ownerId: room.lead.id });
  });

  test('passes to a new lead with nothing else changed', async () => {
    const playback = await readPlayback();
    const newLead = await room.joinTeacher('lead', { shouldReplaceLead: true });
    expect(await readPlayback()).toEqual({ ...playback, ownerId: newLead.id });
  });

  test('stays with the lead when an observer joins', async () => {
    await room.joinTeacher('observer');
    expect(await readPlayback()).toMatchObject({ ownerId: room.lead.id });
  });

  test('is deleted when the lesson finishes', async () => {
    await room.finishLesson(room.lead);
    expect(await readPlayback()).toBeUndefined();
  });

  test('stops when its file is deleted', async () => {
    await deleteFile(slides);
    expect(await readPlayback()).toMatchObject({ ...STOPPED_PLAYBACK, ownerId: room.lead.id });
  });

  test('goes on when another file is deleted', async () => {
    await deleteFile(await addSample('audio'));
    expect(await readPlayback()).toMatchObject({ coursewareId: slides.id });
  });
});

describe('courseware URLs', () => {
  const expectDenial = promise => expectRefusal(promise, 'file-access-denied');

  test('are given to a student for the playing file', async () => {
    const { urls } = await requestUrls(room.student, getPageKey(slides, 5));
    expect((await fetch(urls[0])).headers.get('content-type')).toBe('image/jpeg');
  });

  test('are refused to a student for a batch that includes another file', async () => {
    const audio = await addSample('audio');
    await expectDenial(requestUrls(room.student, getPageKey(slides, 1), getAudioKey(audio)));
  });

  test('are refused to a student once the file has stopped', async () => {
    await getPlaybackRef(room.refs).update({ ...STOPPED_PLAYBACK });
    await expectDenial(requestUrls(room.student, getPageKey(slides, 1)));
  });

  test('are refused to a student who has not joined', async () => {
    await expectDenial(requestUrls(await room.school.addStudent(), getPageKey(slides, 1)));
  });

  test('are refused to a student who has left', async () => {
    await room.call('leaveClassroom', room.student);
    await expectDenial(requestUrls(room.student, getPageKey(slides, 1)));
  });

  test('are refused to a student’s other sign-in', async () => {
    const otherSignIn = { ...room.student, authTime: AUTH_TIME + 1 };
    await expectDenial(requestUrls(otherSignIn, getPageKey(slides, 1)));
  });

  test('are given to a lead who is not the owner for a file that is not playing', async () => {
    const newLead = await room.joinTeacher('lead', { shouldReplaceLead: true });
    const { urls } = await requestUrls(newLead, getAudioKey(await addSample('audio')));
    expect(urls).toHaveLength(1);
  });
});
