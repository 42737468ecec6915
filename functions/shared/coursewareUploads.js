import { isMediaKind } from './courseware.js';
import { getClassroomPrefix } from './fileKeys.js';

export const MAX_DOCUMENT_BYTES = 100 * 1024 ** 2;
export const MAX_MEDIA_BYTES = 1024 ** 3;
export const MAX_PAGE_COUNT = 500;
export const MAX_FILE_NAME_LENGTH = 255;

// The browser's guess at a file's type is not trusted, so it is not stored.
export const SOURCE_CONTENT_TYPE = 'application/octet-stream';

export const KIND_BY_EXTENSION = new Map([
  ['pdf', 'pdf'],
  ...['pptx', 'ppt', 'odp', 'png', 'jpg', 'jpeg'].map(extension => [extension, 'slides']),
  ...['docx', 'doc', 'odt', 'rtf'].map(extension => [extension, 'doc']),
  ...['mp3', 'm4a', 'wav', 'ogg'].map(extension => [extension, 'audio']),
  ...['mp4', 'mov', 'webm'].map(extension => [extension, 'video']),
]);

/** Values of a record's `failureReason`. */
export const FailureReason = Object.freeze({
  CONVERSION_FAILED: 'conversion-failed',
  CONVERTER_UNAVAILABLE: 'converter-unavailable',
  DAMAGED: 'damaged',
  DOCUMENT_TOO_LARGE: 'document-too-large',
  EMPTY: 'empty',
  MEDIA_TOO_LARGE: 'media-too-large',
  MISSING_FFMPEG: 'missing-ffmpeg',
  MISSING_FONTS: 'missing-fonts',
  MISSING_LIBREOFFICE: 'missing-libreoffice',
  MISSING_POPPLER: 'missing-poppler',
  MISSING_POPPLER_DATA: 'missing-poppler-data',
  MISSING_SANDBOX: 'missing-sandbox',
  PASSWORD_PROTECTED: 'password-protected',
  TIMED_OUT: 'timed-out',
  TOO_MANY_PAGES: 'too-many-pages',
  UNSUPPORTED_TYPE: 'unsupported-type',
});

const describeMissing = name =>
  `The server is missing ${name}. Ask your school’s IT team to install it.`;

const MESSAGE_BY_FAILURE_REASON = {
  [FailureReason.CONVERSION_FAILED]: 'Couldn’t convert this file. Upload it again.',
  [FailureReason.CONVERTER_UNAVAILABLE]:
    'The file converter isn’t running. Tell your school’s IT team, then upload it again.',
  [FailureReason.DAMAGED]:
    'This file is damaged, or isn’t the type that its name says. Save a new copy and upload that.',
  [FailureReason.DOCUMENT_TOO_LARGE]: 'This file is too large. Documents can be up to 100 MB.',
  [FailureReason.EMPTY]: 'This file is empty.',
  [FailureReason.MEDIA_TOO_LARGE]: 'This file is too large. Audio and video can be up to 1 GB.',
  [FailureReason.MISSING_FFMPEG]: describeMissing('FFmpeg'),
  [FailureReason.MISSING_FONTS]: describeMissing('the Noto CJK font package'),
  [FailureReason.MISSING_LIBREOFFICE]: describeMissing('LibreOffice'),
  [FailureReason.MISSING_POPPLER]: describeMissing('Poppler'),
  [FailureReason.MISSING_POPPLER_DATA]: describeMissing('Poppler’s language data'),
  [FailureReason.MISSING_SANDBOX]: describeMissing('a working bubblewrap sandbox'),
  [FailureReason.PASSWORD_PROTECTED]:
    'This file is password-protected. Save a copy without the password and upload that.',
  [FailureReason.TIMED_OUT]: 'This file took too long to convert. Split it into smaller files.',
  [FailureReason.TOO_MANY_PAGES]: `This file has more than ${MAX_PAGE_COUNT} pages. Split it into smaller files.`,
  [FailureReason.UNSUPPORTED_TYPE]:
    'This type of file isn’t supported. Use slides, a PDF, a document, a picture, audio or video.',
};

/** The teacher's text, which the website and `npm run convert` both show. */
export function getFailureMessage(failureReason) {
  return (
    MESSAGE_BY_FAILURE_REASON[failureReason] ??
    MESSAGE_BY_FAILURE_REASON[FailureReason.CONVERSION_FAILED]
  );
}

/** The kind that the extension of `name` claims, or undefined. The content decides in the end. */
export function getKindFromName(name) {
  return KIND_BY_EXTENSION.get(/\.([^.]+)$/.exec(name)?.[1].toLowerCase());
}

/** The FailureReason that `name` and `size` alone reveal, or null. */
export function findUploadFailure({ name, size }) {
  const kind = getKindFromName(name);
  if (!kind) return FailureReason.UNSUPPORTED_TYPE;
  if (size === 0) return FailureReason.EMPTY;
  if (isMediaKind(kind)) return size > MAX_MEDIA_BYTES ? FailureReason.MEDIA_TOO_LARGE : null;
  return size > MAX_DOCUMENT_BYTES ? FailureReason.DOCUMENT_TOO_LARGE : null;
}

/** Apart from the converted files, because an original can hold speaker notes and hidden slides. */
export function getUploadPrefix({ roomId, coursewareId }) {
  return `${getClassroomPrefix(roomId)}uploads/${coursewareId}/`;
}

export function getSourceKey(address) {
  return `${getUploadPrefix(address)}source`;
}
