import path from 'node:path';

import { CoursewareStatus } from '@chalkbell/functions/shared/courseware';
import { createRecord, getCoursewareRecords } from '@chalkbell/functions/src/courseware/records';
import { storeOutputs } from '@chalkbell/functions/src/courseware/storeOutputs';

import SAMPLES_DIRECTORY from './courseware/directory.cjs';

// Each key names a directory of converted files, so seeding needs none of the converter's tools.
const SAMPLES = {
  audio: { name: 'Sounds of a storm.mp3', kind: 'audio', durationSec: 30 },
  video: { name: 'Cloud in a jar.mp4', kind: 'video', durationSec: 60, width: 640, height: 360 },
  document: { name: 'Rain gauge guide.pdf', kind: 'pdf', pageCount: 2, width: 1358, height: 1920 },
  slides: { name: 'The water cycle.pptx', kind: 'slides', pageCount: 5, width: 1920, height: 1080 },
};

/** Stores the sample `sampleName` as ready courseware, and resolves to its record with its `id`. */
export async function addSampleCourseware({ firestore, fileStore }, roomId, sampleName, overrides) {
  const recordRef = getCoursewareRecords(firestore, roomId).doc();
  const record = createRecord(
    { roomId, coursewareId: recordRef.id },
    { ...SAMPLES[sampleName], status: CoursewareStatus.READY, ...overrides }
  );
  await storeOutputs(fileStore, path.join(SAMPLES_DIRECTORY, sampleName), record.fileKey);
  await recordRef.create(record);
  return { ...record, id: recordRef.id };
}

/** One after another, so that the list has the same order on every run. */
export async function seedCourseware(services, roomId) {
  for (const sampleName of Object.keys(SAMPLES)) {
    await addSampleCourseware(services, roomId, sampleName);
  }
}
