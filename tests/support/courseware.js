import { createDevFileStore } from '../../dev/fileStore/diskFileStore.js';
import { addSampleCourseware } from '../../dev/seed/seedCourseware.js';
import { firestore } from './admin.js';

/**
 * Adds ready courseware without the converter, and resolves to its record with its `id`.
 * `sampleName` is "slides", "document", "audio" or "video". `overrides` are stored as they are.
 */
export function addCourseware({ roomId }, sampleName, overrides) {
  const services = { firestore, fileStore: createDevFileStore() };
  return addSampleCourseware(services, roomId, sampleName, overrides);
}
