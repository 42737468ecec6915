import { z } from 'zod';

import { CoursewareStatus } from '../../shared/courseware.js';
import {
  findUploadFailure,
  getKindFromName,
  getUploadPrefix,
  MAX_FILE_NAME_LENGTH,
} from '../../shared/coursewareUploads.js';
import { ErrorReason } from '../../shared/errorReasons.js';
import { Refusal } from '../calls/refusals.js';
import { createIfAbsent } from '../documents.js';
import { createRecord, getCoursewareRef, readAsOwner, requireCapacity } from './records.js';
import { addressSchema } from './schemas.js';

const nameSchema = z
  .string()
  .max(MAX_FILE_NAME_LENGTH)
  .refine(getKindFromName, 'name has no supported extension.');

/** Creates the record of a completed upload. An abandoned upload therefore never has one. */
export const queueCourseware = {
  schema: addressSchema.extend({ name: nameSchema }),

  async handle({ firestore, fileStore }, { name, ...address }, caller) {
    const { classroom, record } = await readAsOwner(firestore, firestore, address, caller);
    if (record) return;

    const [[source]] = await Promise.all([
      fileStore.list(getUploadPrefix(address)),
      requireCapacity(firestore, address.roomId, classroom),
    ]);
    if (!source) throw new Refusal(ErrorReason.COURSEWARE_NOT_FOUND, 'No source was uploaded.');

    const failureReason = findUploadFailure({ name, size: source.size });
    const status = failureReason ? CoursewareStatus.FAILED : CoursewareStatus.QUEUED;
    await createIfAbsent(
      getCoursewareRef(firestore, address),
      createRecord(address, { name, kind: getKindFromName(name), status, failureReason })
    );
  },
};
