import pMap from 'p-map';

import { CoursewareStatus, getCoursewarePrefix } from '../../shared/courseware.js';
import { getUploadPrefix } from '../../shared/coursewareUploads.js';
import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { roomIdSchema } from '../calls/schemas.js';
import { readDocuments } from '../documents.js';
import { copyPrefix } from '../files/prefixes.js';
import { getClassroomRefs } from '../references.js';
import { scheduleCleanup } from './fileCleanup.js';
import {
  createRecord,
  getCoursewareRecords,
  getCoursewareRef,
  readAsOwner,
  requireCapacity,
} from './records.js';
import { addressSchema } from './schemas.js';

// Each record copies up to 16 of its files at once.
const RECORD_CONCURRENCY = 4;

const isUsable = record => record !== undefined && record.status !== CoursewareStatus.FAILED;

/**
 * Gives `target` files of its own, then its record. A record that is still converting is copied as its
 * source, and converted again. The copy keeps the id, so a retry cannot make a second one.
 */
async function copyRecord({ firestore, fileStore }, { source, target, record, fields }) {
  const isReady = record.status === CoursewareStatus.READY;
  const getPrefix = isReady ? getCoursewarePrefix : getUploadPrefix;
  await scheduleCleanup(firestore, target);
  await copyPrefix(fileStore, getPrefix(source), getPrefix(target));

  const { name, kind, pageCount, width, height, durationSec } = record;
  const status = isReady ? CoursewareStatus.READY : CoursewareStatus.QUEUED;
  const targetRef = getCoursewareRef(firestore, target);
  return firestore.runTransaction(async transaction => {
    const sourceRef = getCoursewareRef(firestore, source);
    const sourceClassroomRef = getClassroomRefs(firestore, source.roomId).classroom;
    const [sourceClassroom, sourceRecord, targetRecord] = await readDocuments(
      transaction,
      sourceClassroomRef,
      sourceRef,
      targetRef
    );
    // Deleting a classroom removes its records and its files concurrently.
    if (!sourceClassroom || sourceClassroom.isDeleted) {
      throw new Refusal(
        ErrorReason.CLASSROOM_NOT_FOUND,
        'The source classroom was deleted during the copy.'
      );
    }
    // Deleting one file removes its record first, so while it exists, the listing above was complete.
    if (!sourceRecord) return false;
    if (!isUsable(targetRecord)) {
      const copiedFields = { name, kind, status, pageCount, width, height, durationSec, ...fields };
      transaction.set(targetRef, createRecord(target, copiedFields));
    }
    return true;
  });
}

/** Copies every record that `targetRoomId` lacks, in the same order. Safe to retry. */
export async function copyAllCourseware(services, sourceRoomId, targetRoomId) {
  const [sourceRecords, targetRecords] = await Promise.all(
    [sourceRoomId, targetRoomId].map(id => getCoursewareRecords(services.firestore, id).get())
  );
  const copiedIds = new Set(targetRecords.docs.map(({ id }) => id));
  const snapshots = sourceRecords.docs.filter(
    snapshot => isUsable(snapshot.data()) && !copiedIds.has(snapshot.id)
  );
  const copySnapshot = snapshot =>
    copyRecord(services, {
      source: { roomId: sourceRoomId, coursewareId: snapshot.id },
      target: { roomId: targetRoomId, coursewareId: snapshot.id },
      record: snapshot.data(),
      fields: { createdAt: snapshot.get('createdAt') },
    });
  await pMap(snapshots, copySnapshot, { concurrency: RECORD_CONCURRENCY });
}

export const copyCourseware = {
  schema: addressSchema.extend({ targetRoomId: roomIdSchema }),

  async handle(services, { targetRoomId, ...source }, caller) {
    const { firestore } = services;
    const target = { ...source, roomId: targetRoomId };
    const [{ record }, existing] = await Promise.all(
      [source, target].map(address => readAsOwner(firestore, firestore, address, caller))
    );
    if (isUsable(existing.record)) return;

    await requireCapacity(firestore, targetRoomId, existing.classroom);
    const isCopied = isUsable(record) && (await copyRecord(services, { source, target, record }));
    if (!isCopied) {
      throw new Refusal(ErrorReason.COURSEWARE_NOT_FOUND, 'The courseware is deleted or failed.');
    }
  },
};
