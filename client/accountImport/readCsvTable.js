import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import Papa from 'papaparse';

import { createMissingHeaderError, findHeaderIndex } from './columns.js';
import { ImportFileError } from './importFileError.js';

const DELIMITERS = [',', ';', '\t', '|'];
const PREVIEW_ROW_COUNT = 200;

function decodeText(bytes) {
  const text = legacyHookDecode(bytes, 'utf-8').replace(/\r\n?/g, '\n');
  const invalidIndex = text.search(/[\0\uFFFD]/);
  if (invalidIndex === -1) return text;

  const lineNumber = text.slice(0, invalidIndex).split('\n').length;
  throw new ImportFileError(
    `Line ${lineNumber} is not valid UTF-8 text, so names could come out garbled. ` +
      'In your spreadsheet program, save the file as “CSV UTF-8” or as .xlsx.'
  );
}

/** Returns `{rows}`, where each row is an array of strings. Empty rows keep their position. */
export function readCsvTable(bytes) {
  const text = decodeText(bytes);
  if (text.trim() === '') throw new ImportFileError('This file is empty.');
  const parseText = options => Papa.parse(text, { newline: '\n', ...options });

  // Papa's own guess counts fields, which a title row or commas in names mislead.
  const delimiter = DELIMITERS.find(candidate => {
    const preview = parseText({ delimiter: candidate, preview: PREVIEW_ROW_COUNT });
    return findHeaderIndex(preview.data) !== -1;
  });
  if (!delimiter) throw createMissingHeaderError();

  const { data, errors } = parseText({ delimiter });
  if (errors.length > 0) {
    throw new ImportFileError(
      `Row ${errors[0].row + 1} has a quotation mark (") without its partner, so the rows after ` +
        'it cannot be told apart. Remove it, or save the file again from your spreadsheet program.'
    );
  }
  return { rows: data };
}
