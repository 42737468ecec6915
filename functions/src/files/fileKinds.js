import { coursewareFiles } from '../courseware/coursewareFiles.js';
import { uploadFiles } from '../courseware/uploadFiles.js';
import { photoFiles } from '../inspection/photoFiles.js';

/** The policy for each `kind` segment of a key. docs/files.md describes a policy's members. */
export const FILE_KINDS = new Map([
  ['courseware', coursewareFiles],
  ['photos', photoFiles],
  ['uploads', uploadFiles],
]);
