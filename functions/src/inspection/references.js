import { getClassroomRefs } from '../references.js';

export function getPhotoRecords(firestore, roomId) {
  return getClassroomRefs(firestore, roomId).classroom.collection('inspectionPhotos');
}

/** One document for each lesson that has had inspection on, until its photos are certainly gone. */
export function getPhotoCleanups(firestore) {
  return firestore.collection('photoCleanups');
}
