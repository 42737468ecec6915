import { readFile } from 'node:fs/promises';

import { getPageFileName } from '@chalkbell/functions/shared/courseware';

/** The long side of a page: sharp on a tablet, at about 130 kB for a page of text. */
export const PAGE_DIMENSION_PX = 1920;

// Baseline start of frame: marker, segment length for three components, and 8-bit precision.
const JPEG_FRAME_HEADER = Buffer.from('ffc0001108', 'hex');

/** Describes the JPEG files at `pagePaths`, which a tool of this converter wrote, as a result. */
export async function createPagesResult(pagePaths) {
  const firstPage = await readFile(pagePaths[0]);
  const offset = firstPage.indexOf(JPEG_FRAME_HEADER) + JPEG_FRAME_HEADER.length;
  return {
    pageCount: pagePaths.length,
    height: firstPage.readUInt16BE(offset),
    width: firstPage.readUInt16BE(offset + 2),
    durationSec: null,
    pathByFileName: new Map(pagePaths.map((path, index) => [getPageFileName(index + 1), path])),
  };
}
