import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';

import { FailureReason, MAX_PAGE_COUNT } from '@chalkbell/functions/shared/coursewareUploads';
import pMap from 'p-map';

import { ConversionError } from './conversionError.js';
import { createPagesResult, PAGE_DIMENSION_PX } from './pages.js';
import { createSandbox, requireSuccess, SANDBOX_INPUT_PATH } from './sandbox.js';

const POPPLER_DATA_DIRECTORY = '/usr/share/poppler/cMap';
const INSPECTION_TIMEOUT_MS = 30_000;
const RENDER_TIMEOUT = { baseMs: 60_000, perPageMs: 3_000 };
const MAX_PROCESS_COUNT = 8;
// Pages differ in cost, so equal shares would leave processors idle. Each range costs a process start.
const RANGES_PER_PROCESS = 2;
const MIN_RANGE_PAGE_COUNT = 3;

// pdftoppm exits with 0 and leaves the content out. Healthy files cause other syntax messages too.
const UNREADABLE_STREAM_PATTERN = /(Bad [\w ]+|Unknown compression method) in flate stream/;

export const RENDER_ARGUMENTS = [
  ...['-cropbox', '-scale-to', String(PAGE_DIMENSION_PX)],
  ...['-jpeg', '-jpegopt', 'quality=65,optimize=y'],
];

/** Without either, pdftoppm succeeds and leaves Chinese, Japanese and Korean text out. */
async function requireLanguageSupport(sandbox) {
  if (!existsSync(POPPLER_DATA_DIRECTORY)) {
    throw new ConversionError(FailureReason.MISSING_POPPLER_DATA);
  }
  const { failed } = await sandbox.run('fc-list', ['--quiet', ':lang=zh-cn'], {
    timeoutMs: INSPECTION_TIMEOUT_MS,
  });
  if (failed) throw new ConversionError(FailureReason.MISSING_FONTS);
}

async function readPageCount(sandbox) {
  const result = await sandbox.run('pdfinfo', [SANDBOX_INPUT_PATH], {
    timeoutMs: INSPECTION_TIMEOUT_MS,
  });
  if (result.failed && result.stderr.includes('Incorrect password')) {
    throw new ConversionError(FailureReason.PASSWORD_PROTECTED);
  }
  requireSuccess(result);
  // The document's title comes first, and can contain such a line too.
  const pageCount = Number([...result.stdout.matchAll(/^Pages: +(\d+)$/gm)].at(-1)?.[1]);
  if (!pageCount) throw new ConversionError(FailureReason.EMPTY);
  if (pageCount > MAX_PAGE_COUNT) throw new ConversionError(FailureReason.TOO_MANY_PAGES);
  return pageCount;
}

function splitIntoRanges(pageCount, rangeCount) {
  const rangeSize = Math.max(MIN_RANGE_PAGE_COUNT, Math.ceil(pageCount / rangeCount));
  return Array.from({ length: Math.ceil(pageCount / rangeSize) }, (_, index) => ({
    firstPage: index * rangeSize + 1,
    lastPage: Math.min(pageCount, (index + 1) * rangeSize),
  }));
}

/** Renders each page as a JPEG file, on all processors. */
export async function renderPdf(context) {
  const sandbox = await createSandbox(context);
  const [pageCount] = await Promise.all([readPageCount(sandbox), requireLanguageSupport(sandbox)]);

  const deadlineMs = Date.now() + RENDER_TIMEOUT.baseMs + pageCount * RENDER_TIMEOUT.perPageMs;
  async function renderRange({ firstPage, lastPage }) {
    const rangeArguments = ['-f', String(firstPage), '-l', String(lastPage)];
    const args = [...RENDER_ARGUMENTS, ...rangeArguments, SANDBOX_INPUT_PATH, 'page'];
    const timeoutMs = Math.max(1, deadlineMs - Date.now());
    const result = await sandbox.run('pdftoppm', args, { timeoutMs });
    requireSuccess(result);
    const [streamError] = result.stderr.match(UNREADABLE_STREAM_PATTERN) ?? [];
    if (streamError) throw new ConversionError(FailureReason.DAMAGED, streamError);
  }
  const concurrency = Math.min(MAX_PROCESS_COUNT, availableParallelism());
  const ranges = splitIntoRanges(pageCount, concurrency * RANGES_PER_PROCESS);
  await pMap(ranges, renderRange, { concurrency });

  // pdftoppm pads each page number to the length of the last one.
  const digitCount = String(pageCount).length;
  const pagePaths = await Promise.all(
    Array.from({ length: pageCount }, (_, index) =>
      sandbox.getOutputPath(`page-${String(index + 1).padStart(digitCount, '0')}.jpg`)
    )
  );
  return createPagesResult(pagePaths);
}
