import { FieldValue } from 'firebase-admin/firestore';

import { CoursewareStatus, getCoursewarePrefix } from '../../shared/courseware.js';
import { getClassroomRefs } from '../references.js';

export function getCoursewareRecords(firestore, roomId) {
  return getClassroomRefs(firestore, roomId).classroom.collection('courseware');
}

export function getCoursewareRef(firestore, { roomId, coursewareId }) {
  return getCoursewareRecords(firestore, roomId).doc(coursewareId);
}

/** A queued record, unless `fields` says otherwise. docs/courseware-uploads.md describes it. */
export function createRecord({ roomId, coursewareId }, fields) {
  return {
    classroomId: roomId,
    fileKey: getCoursewarePrefix({ roomId, coursewareId }),
    status: CoursewareStatus.QUEUED,
    failureReason: null,
    pageCount: null,
    width: null,
    height: null,
    durationSec: null,
    attemptCount: 0,
    leaseId: null,
    leaseExpiresAtMs: null,
    createdAt: FieldValue.serverTimestamp(),
    ...fields,
  };
}
