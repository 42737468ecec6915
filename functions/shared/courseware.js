import { getClassroomPrefix } from './fileKeys.js';

export const MAX_COURSEWARE_PER_CLASSROOM = 200;

export const CoursewareStatus = Object.freeze({
  QUEUED: 'queued',
  CONVERTING: 'converting',
  READY: 'ready',
  FAILED: 'failed',
});

export const AUDIO_FILE_NAME = 'audio.m4a';
export const VIDEO_FILE_NAME = 'video.mp4';

/** `pageNumber` starts at 1. */
export function getPageFileName(pageNumber) {
  return `page-${pageNumber}.jpg`;
}

/** True for the kinds that play, and false for pdf, slides and doc, which have pages. */
export function isMediaKind(kind) {
  return kind === 'audio' || kind === 'video';
}

/** A record's `fileKey`: the prefix of its converted files. */
export function getCoursewarePrefix({ roomId, coursewareId }) {
  return `${getClassroomPrefix(roomId)}courseware/${coursewareId}/`;
}

export function getPageKey({ fileKey }, pageNumber) {
  return fileKey + getPageFileName(pageNumber);
}

/** The file of audio courseware, and the audio-only rendition of a video. */
export function getAudioKey({ fileKey }) {
  return fileKey + AUDIO_FILE_NAME;
}

export function getMediaKey({ kind, fileKey }) {
  return fileKey + (kind === 'video' ? VIDEO_FILE_NAME : AUDIO_FILE_NAME);
}
