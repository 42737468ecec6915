import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { DEV_DIRECTORY } from '../launcher/paths.js';

export const SAMPLE_PHOTO_COUNT = 12;

/** Resolves to the JPEG bytes of a drawn student, the same as the fake LiveMedia's frames. */
export function readSamplePhoto(index) {
  return readFile(path.join(DEV_DIRECTORY, 'inspection/samples', `${index}.jpg`));
}
