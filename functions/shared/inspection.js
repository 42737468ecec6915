import { getClassroomPrefix } from './fileKeys.js';

export const PHOTO_CONTENT_TYPE = 'image/jpeg';
export const PHOTO_MAX_DIMENSION_PX = 640;
export const PHOTO_JPEG_QUALITY = 0.6;
// A 640 x 640 JPEG of pure noise at quality 0.6 takes about 300 kB.
export const MAX_PHOTO_BYTES = 512 * 1024;

export const PHOTO_URL_LIFETIME_SEC = 60;
export const PHOTO_UPLOAD_TIMEOUT_MS = 30_000;

export function getLessonPhotoPrefix({ roomId, lessonId }) {
  return `${getClassroomPrefix(roomId)}photos/${lessonId}/`;
}

/** One key for each lesson and student, so a new photo replaces the previous one. */
export function getPhotoKey({ roomId, lessonId, participantId }) {
  return `${getLessonPhotoPrefix({ roomId, lessonId })}${participantId}.jpg`;
}
