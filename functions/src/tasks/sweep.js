import { destroyRetiredMediaRooms } from '../accounts/removeFromClassrooms.js';
import { sweepRevocations } from '../accounts/revocations.js';
import { closeExpiredActivities } from '../activities/closeActivity.js';
import { resumeClassroomDeletions } from '../classrooms/classroomDeletion.js';
import { runForEach } from '../concurrency.js';
import { failUnservedConversions, recoverExpiredLeases } from '../courseware/conversionQueue.js';
import { resumeCoursewareCleanups } from '../courseware/fileCleanup.js';
import { resumePhotoCleanups } from '../inspection/photoCleanup.js';
import { resumeLessonCleanups } from '../lessons/lessonCleanup.js';
import { sweepMediaSessions } from '../media/mediaSessions.js';
import { restartPresenceChecks } from '../presence/presenceChecks.js';

const SWEEP_STEPS = [
  closeExpiredActivities,
  destroyRetiredMediaRooms,
  failUnservedConversions,
  recoverExpiredLeases,
  restartPresenceChecks,
  resumeClassroomDeletions,
  resumeCoursewareCleanups,
  resumeLessonCleanups,
  resumePhotoCleanups,
  sweepMediaSessions,
  sweepRevocations,
];

/** Runs once a minute, and completes whatever a lost task or a failed call left unfinished. */
export function runSweep(services) {
  return runForEach(SWEEP_STEPS, step => step(services));
}
