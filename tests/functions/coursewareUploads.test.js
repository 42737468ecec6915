import { MAX_COURSEWARE_PER_CLASSROOM } from '@chalkbell/functions/shared/courseware';
import {
  getSourceKey,
  MAX_DOCUMENT_BYTES,
  MAX_MEDIA_BYTES,
} from '@chalkbell/functions/shared/coursewareUploads';
import { CLEANUP_DELAY_MS } from '@chalkbell/functions/src/courseware/fileCleanup';

import { createCoursewareRoom } from './coursewareSupport.js';
import { expectRefusal, freezeClock } from './harness.js';

let room;

beforeEach(async () => {
  room = await createCoursewareRoom();
});

const callAsOwner = (name, data) => room.call(name, room.teacher, data);

describe('uploading', () => {
  test('a completed upload becomes a queued record with its name as typed', async () => {
    const name = '水循环 <b>1</b>.PPTX';
    const record = await room.readRecord(await room.queueFile(name));
    expect(record).toMatchObject({ name, kind: 'slides', status: 'queued' });
  });

  test('queueing again leaves the record as it is', async () => {
    const coursewareId = await room.queueFile();
    await room.getRef(coursewareId).update({ status: 'ready' });
    await callAsOwner('queueCourseware', { coursewareId, name: 'Other.mp3' });
    expect(await room.readRecord(coursewareId)).toMatchObject({ kind: 'pdf', status: 'ready' });
  });

  test('refuses to queue a file that was not uploaded', async () => {
    const call = callAsOwner('queueCourseware', { coursewareId: 'absent', name: 'a.pdf' });
    await expectRefusal(call, 'courseware-not-found');
  });

  test.each(['a.exe', 'pdf', `${'a'.repeat(252)}.pdf`, 7])('refuses the name %p', async name => {
    const coursewareId = await room.uploadSource();
    await expectRefusal(callAsOwner('queueCourseware', { coursewareId, name }), 'invalid-input');
  });

  test('a document over the size limit fails without being converted', async () => {
    const coursewareId = await room.uploadSource(Buffer.alloc(MAX_DOCUMENT_BYTES + 1));
    await callAsOwner('queueCourseware', { coursewareId, name: 'a.pdf' });
    expect(await room.readRecord(coursewareId)).toMatchObject({
      status: 'failed',
      failureReason: 'document-too-large',
    });
  });

  test.each([
    ['a size over 1 GB', { size: MAX_MEDIA_BYTES + 1 }],
    ['another content type', { contentType: 'text/html' }],
    ['another file name', { key: 'classrooms/K7M29QXD/uploads/id/page.html' }],
  ])('refuses an upload URL for %s', async (_case, fields) => {
    await expectRefusal(room.requestUploadUrl('id', fields), 'invalid-input');
  });

  test('refuses to replace the source of a record', async () => {
    await expectRefusal(room.requestUploadUrl(await room.queueFile()), 'file-access-denied');
  });

  test('refuses an upload over a converted page', async () => {
    const { id, fileKey } = await room.addSample('slides');
    const call = room.requestUploadUrl(id, { key: `${fileKey}page-1.jpg` });
    await expectRefusal(call, 'file-access-denied');
  });

  test('refuses an upload to an ended classroom', async () => {
    await room.refs.classroom.update({ state: 'ended' });
    await expectRefusal(room.requestUploadUrl('id'), 'classroom-ended');
  });

  test('refuses an upload to a classroom that has its maximum of files', async () => {
    const batch = room.firestore.batch();
    for (let index = 0; index < MAX_COURSEWARE_PER_CLASSROOM; index += 1) {
      batch.set(room.getRef(`record${index}`), {});
    }
    await batch.commit();
    await expectRefusal(room.requestUploadUrl('id'), 'courseware-full');
  });

  test('nobody can download a source', async () => {
    const key = getSourceKey({ roomId: room.roomId, coursewareId: await room.queueFile() });
    await expectRefusal(callAsOwner('createDownloadUrls', { keys: [key] }), 'file-access-denied');
  });
});

describe.each([
  ['a student', () => room.school.addStudent(), 'owner-required'],
  ['a lead who is not the owner', () => room.joinTeacher('lead'), 'owner-required'],
  ["another school's teacher", () => room.createOtherSchool().addTeacher(), 'other-school'],
  ['a signed-out caller', () => null, 'sign-in-required'],
])('%s', (_description, createAccount, reason) => {
  test('gets no upload URL', async () => {
    await expectRefusal(room.requestUploadUrl('id', { account: await createAccount() }), reason);
  });

  test.each(['queueCourseware', 'copyCourseware', 'deleteCourseware'])(
    'cannot call %s',
    async name => {
      const coursewareId = await room.queueFile();
      const input = { coursewareId, name: 'a.pdf', targetRoomId: room.roomId };
      await expectRefusal(room.call(name, await createAccount(), input), reason);
    }
  );
});

describe('deleting', () => {
  test('removes the record and its files, and no others', async () => {
    const [slides, audio] = [await room.addSample('slides'), await room.addSample('audio')];
    await callAsOwner('deleteCourseware', { coursewareId: slides.id });
    expect(await room.readRecord(slides.id)).toBeUndefined();
    expect(await room.listFiles()).toEqual([`courseware/${audio.id}/audio.m4a`]);
  });

  test('is safe to retry', async () => {
    const coursewareId = await room.queueFile();
    await callAsOwner('deleteCourseware', { coursewareId });
    await expect(callAsOwner('deleteCourseware', { coursewareId })).resolves.toBeUndefined();
  });

  test('the classroom removes its records and files', async () => {
    await Promise.all([room.addSample('slides'), room.queueFile()]);
    await callAsOwner('deleteClassroom');
    expect([await room.readRecords(), await room.listFiles()]).toEqual([[], []]);
  });
});

describe('the sweep', () => {
  beforeEach(() => {
    freezeClock();
  });

  test('keeps an upload that may still be queued', async () => {
    await room.uploadSource();
    await room.sweepAfter(CLEANUP_DELAY_MS - 1);
    expect(await room.listFiles()).toHaveLength(1);
  });

  test('removes an abandoned upload', async () => {
    await room.uploadSource();
    await room.sweepAfter(CLEANUP_DELAY_MS);
    expect(await room.listFiles()).toEqual([]);
  });

  test("removes a ready record's source, and keeps its pages", async () => {
    const coursewareId = await room.queueFile();
    const { fileKey } = await room.readRecord(coursewareId);
    await writePage(fileKey);
    await room.getRef(coursewareId).update({ status: 'ready' });
    await room.sweepAfter(CLEANUP_DELAY_MS);
    expect(await room.listFiles()).toEqual([`courseware/${coursewareId}/page-1.jpg`]);
  });

  test('keeps the source of a record that is converting', async () => {
    const coursewareId = await room.queueFile();
    await room.getRef(coursewareId).update({ status: 'converting' });
    await room.sweepAfter(CLEANUP_DELAY_MS);
    expect(await room.listFiles()).toHaveLength(1);
  });

  test('removes a page that a converter stored after the deletion', async () => {
    const { id, fileKey } = await room.addSample('audio');
    await callAsOwner('deleteCourseware', { coursewareId: id });
    await writePage(fileKey);
    await room.sweepAfter(CLEANUP_DELAY_MS);
    expect(await room.listFiles()).toEqual([]);
  });
});

function writePage(fileKey) {
  const page = { key: `${fileKey}page-1.jpg`, body: 'x', contentType: 'image/jpeg', size: 1 };
  return room.services.fileStore.write(page);
}
