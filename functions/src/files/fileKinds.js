import { photoFiles } from '../inspection/photoFiles.js';

/** The policy for each `kind` segment of a key. docs/files.md describes a policy's members. */
export const FILE_KINDS = new Map([['photos', photoFiles]]);
