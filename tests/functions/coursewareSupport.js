import { randomUUID } from 'node:crypto';

import { getClassroomPrefix } from '@chalkbell/functions/shared/fileKeys';
import { getSourceKey, SOURCE_CONTENT_TYPE } from '@chalkbell/functions/shared/coursewareUploads';
import {
  getCoursewareRecords,
  getCoursewareRef,
} from '@chalkbell/functions/src/courseware/records';
import { runSweep } from '@chalkbell/functions/src/tasks/sweep';

import { addSampleCourseware } from '../../dev/seed/seedCourseware.js';
import { createRoom, readAll } from './harness.js';

/** A room of the harness whose members act as its owner. */
export async function createCoursewareRoom(classroomFields) {
  const room = await createRoom(classroomFields);
  const { firestore, fileStore } = room.services;

  function requestUploadUrl(coursewareId, { account = room.teacher, ...fields } = {}) {
    const key = getSourceKey({ roomId: room.roomId, coursewareId });
    const upload = { key, contentType: SOURCE_CONTENT_TYPE, size: 1, ...fields };
    return room.call('createUploadUrl', account, upload);
  }

  /** Resolves to the coursewareId. */
  async function uploadSource(body = 'source') {
    const coursewareId = randomUUID();
    const { url } = await requestUploadUrl(coursewareId, { size: body.length });
    await fetch(url, { method: 'PUT', body, headers: { 'content-type': SOURCE_CONTENT_TYPE } });
    return coursewareId;
  }

  const getRef = coursewareId => getCoursewareRef(firestore, { roomId: room.roomId, coursewareId });

  async function queueFile(name = 'Lesson.pdf') {
    const coursewareId = await uploadSource();
    await room.call('queueCourseware', room.teacher, { coursewareId, name });
    return coursewareId;
  }

  return {
    ...room,
    requestUploadUrl,
    uploadSource,
    queueFile,
    getRef,
    addSample: (sampleName, overrides) =>
      addSampleCourseware(room.services, room.roomId, sampleName, overrides),
    readRecord: async coursewareId => (await getRef(coursewareId).get()).data(),
    readRecords: (roomId = room.roomId) =>
      readAll(getCoursewareRecords(firestore, roomId).orderBy('createdAt')),

    /** Resolves to the keys of the classroom's files, without the classroom's prefix. */
    async listFiles(roomId = room.roomId) {
      const prefix = getClassroomPrefix(roomId);
      return (await fileStore.list(prefix)).map(({ key }) => key.slice(prefix.length));
    },

    /** Needs freezeClock. */
    sweepAfter(durationMs) {
      jest.setSystemTime(Date.now() + durationMs);
      return runSweep(room.services);
    },
  };
}
