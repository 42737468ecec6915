import { copyFile, mkdir, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { isMediaKind } from '@chalkbell/functions/shared/courseware';
import {
  findUploadFailure,
  getKindFromName,
  KIND_BY_EXTENSION,
} from '@chalkbell/functions/shared/coursewareUploads';
import pMap from 'p-map';

import { ConversionError } from './conversionError.js';
import { detectDocumentFormat } from './detectFormat.js';
import { convertImage } from './image.js';
import { convertMedia } from './media.js';
import { convertOfficeToPdf } from './office.js';
import { renderPdf } from './pdf.js';
import { runInTemporaryDirectory } from './temporaryDirectory.js';

const COPY_CONCURRENCY = 8;

async function renderPages(context, format) {
  if (format === 'pdf') return renderPdf(context);
  if (format === 'png' || format === 'jpg') return convertImage(context, format);
  return renderPdf({ ...context, inputPath: await convertOfficeToPdf(context, format) });
}

async function convertDocument(context, claimedKind) {
  const format = detectDocumentFormat(await readFile(context.inputPath), claimedKind);
  return { ...(await renderPages(context, format)), kind: KIND_BY_EXTENSION.get(format) };
}

/**
 * Writes the pages or media of the file at `inputPath` to `outputDirectory`, and nothing if it fails.
 * The extension of `name` selects documents or media, and the content selects the format.
 * Resolves to `{kind, pageCount, width, height, durationSec}`.
 */
export async function convertFile({ inputPath, name, outputDirectory, signal }) {
  const stats = await stat(inputPath);
  if (!stats.isFile()) throw new Error(`inputPath ${inputPath} is not a file.`);
  const failureReason = findUploadFailure({ name, size: stats.size });
  if (failureReason) throw new ConversionError(failureReason);

  return runInTemporaryDirectory(async workDirectory => {
    // When one of several parallel tools fails, this stops the others.
    const controller = new AbortController();
    const signals = signal ? [signal, controller.signal] : [controller.signal];
    const context = { inputPath, workDirectory, signal: AbortSignal.any(signals) };

    const claimedKind = getKindFromName(name);
    const conversion = isMediaKind(claimedKind)
      ? convertMedia(context)
      : convertDocument(context, claimedKind);
    const { pathByFileName, ...result } = await conversion.finally(() => controller.abort());

    await mkdir(outputDirectory, { recursive: true });
    await pMap(
      pathByFileName,
      ([fileName, filePath]) => copyFile(filePath, path.join(outputDirectory, fileName)),
      { concurrency: COPY_CONCURRENCY }
    );
    return result;
  });
}
