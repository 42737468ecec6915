import { FieldValue } from 'firebase-admin/firestore';

import {
  CoursewareStatus,
  getCoursewarePrefix,
  MAX_COURSEWARE_PER_CLASSROOM,
} from '../../shared/courseware.js';
import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { requireOwner } from '../classrooms/ownerAccess.js';
import { readDocuments } from '../documents.js';
import { getClassroomRefs } from '../references.js';

// In this directory, an `address` is the `{roomId, coursewareId}` of one record and its files.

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

/** Resolves to the classroom and the record, if any, through a Firestore or a Transaction. */
export async function readAsOwner(firestore, reader, address, caller) {
  const [classroom, record] = await readDocuments(
    reader,
    getClassroomRefs(firestore, address.roomId).classroom,
    getCoursewareRef(firestore, address)
  );
  requireOwner(classroom, caller);
  return { classroom, record };
}

/** The count is outside any transaction, so simultaneous uploads can exceed the limit by a few. */
export async function requireCapacity(firestore, roomId, classroom) {
  if (classroom.state === 'ended') {
    throw new Refusal(ErrorReason.CLASSROOM_ENDED, `Classroom ${roomId} has ended.`);
  }
  const snapshot = await getCoursewareRecords(firestore, roomId).count().get();
  if (snapshot.data().count >= MAX_COURSEWARE_PER_CLASSROOM) {
    const message = `Classroom ${roomId} has ${MAX_COURSEWARE_PER_CLASSROOM} courseware records.`;
    throw new Refusal(ErrorReason.COURSEWARE_FULL, message);
  }
}
