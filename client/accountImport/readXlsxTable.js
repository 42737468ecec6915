import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { createMissingHeaderError, findHeaderIndex } from './columns.js';
import { ImportFileError } from './importFileError.js';
import { isIdFormat, readFormatCodes } from './numberFormats.js';

// 20,000 rows of 30 columns unpack to about 30 MB.
const MAX_UNPACKED_BYTE_COUNT = 150 * 2 ** 20;
const STYLES_PATH = 'xl/styles.xml';

/** read-excel-file does not report number formats, and unpacks an archive of any size. */
function inspectArchive(bytes) {
  let unpackedByteCount = 0;
  const files = unzipSync(bytes, {
    filter({ name, originalSize }) {
      unpackedByteCount += originalSize;
      if (unpackedByteCount > MAX_UNPACKED_BYTE_COUNT) {
        throw new ImportFileError('This workbook is too large. Save the sheet as “CSV UTF-8”.');
      }
      return name === STYLES_PATH;
    },
  });
  const styles = files[STYLES_PATH] ? strFromU8(files[STYLES_PATH]) : '';
  return { hasIdFormat: readFormatCodes(styles).some(isIdFormat) };
}

async function readWorkbook(bytes) {
  try {
    const archive = inspectArchive(bytes);
    return { ...archive, sheets: await readXlsxFile(new Uint8Array(bytes).buffer) };
  } catch (error) {
    if (error instanceof ImportFileError) throw error;
    throw new ImportFileError(
      'This file is damaged, or is not an .xlsx workbook. Save it again as .xlsx or “CSV UTF-8”.',
      { cause: error }
    );
  }
}

/** Resolves to `{rows, hasIdFormat}`. A cell is a string, number, boolean, Date or null. */
export async function readXlsxTable(bytes) {
  const { sheets, hasIdFormat } = await readWorkbook(bytes);
  const accountSheets = sheets.filter(({ data }) => findHeaderIndex(data) !== -1);
  if (accountSheets.length === 0) throw createMissingHeaderError();
  if (accountSheets.length > 1) {
    const names = accountSheets.map(({ sheet }) => `“${sheet}”`).join(', ');
    throw new ImportFileError(
      `Several sheets list accounts (${names}). Save each one as its own file and import them ` +
        'one at a time.'
    );
  }
  return { rows: accountSheets[0].data, hasIdFormat };
}
