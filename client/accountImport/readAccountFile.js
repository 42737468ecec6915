import { getGroupsProblem, normalizeLoginId } from '@chalkbell/functions/shared/accounts';

import { isEmptyCell } from './cellText.js';
import { createHeaderMatcher, findHeaderIndex, isHeaderRow, mapColumns } from './columns.js';
import { ImportFileError, MissingRoleError } from './importFileError.js';
import { parseAccountRow } from './parseAccountRow.js';
import { readCsvTable } from './readCsvTable.js';
import { readXlsxTable } from './readXlsxTable.js';

export const MAX_FILE_MEGABYTE_COUNT = 10;
export const MAX_ROW_COUNT = 20_000;

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
// An .xls workbook, and also an .xlsx workbook that has a password.
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

const formatCount = count => count.toLocaleString('en-US');

async function readTable(file) {
  if (file.size > MAX_FILE_MEGABYTE_COUNT * 2 ** 20) {
    throw new ImportFileError(
      `This file is over the limit of ${MAX_FILE_MEGABYTE_COUNT} MB. Split it into smaller files.`
    );
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  const hasSignature = signature => signature.every((byte, index) => bytes[index] === byte);
  if (hasSignature(COMPOUND_FILE_SIGNATURE)) {
    throw new ImportFileError(
      'This is an old .xls workbook, or it has a password. Save it as .xlsx without a password.'
    );
  }
  return hasSignature(ZIP_SIGNATURE) ? readXlsxTable(bytes) : readCsvTable(bytes);
}

function requireRowCount(rowCount) {
  if (rowCount === 0) throw new ImportFileError('This file has column titles but no accounts.');
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportFileError(
      `This file has ${formatCount(rowCount)} rows, over the limit of ` +
        `${formatCount(MAX_ROW_COUNT)}. Split it into smaller files.`
    );
  }
}

function requireSingleTable(rows) {
  const secondHeader = rows.find(({ cells }) => isHeaderRow(cells));
  if (!secondHeader) return;
  throw new ImportFileError(
    `Row ${secondHeader.rowNumber} starts a second table with different column titles. Save each ` +
      'table as its own file and import them one at a time.'
  );
}

/** A workbook can show the number 123 as 00123 or S00123, and only the number can be read. */
function requireTextIds(rows, { loginId, password }) {
  const hasNumber = ({ cells }) => [loginId, password].some(i => typeof cells[i] === 'number');
  const numericRow = rows.find(hasNumber);
  if (!numericRow) return;
  throw new ImportFileError(
    `Row ${numericRow.rowNumber} stores its ID or password as a number, and this workbook shows ` +
      'numbers with added zeros or letters that would be lost. Save it as “CSV UTF-8”, which keeps them.'
  );
}

/** An unquoted comma in a name shifts the cells after it. A delimiter after every row does not. */
function createShiftDetector(headerCells, rows) {
  const columnCount = headerCells.length;
  const isEveryRowLonger = rows.every(({ cells }) => cells.length > columnCount);
  return cells =>
    cells.length > columnCount &&
    !(isEveryRowLonger && cells.slice(columnCount).every(isEmptyCell));
}

/** Keeps the classes of a person who is listed once per class. Returns the skipped row's reason. */
function mergeDuplicate(firstAccount, account) {
  const reason = `The account ID “${account.loginId}” is already in row ${firstAccount.rowNumber}.`;
  const groups = [...new Set([...firstAccount.groups, ...account.groups])];
  const hasNewGroup = groups.length > firstAccount.groups.length && !getGroupsProblem(groups);
  if (firstAccount.displayName !== account.displayName || !hasNewGroup) return reason;
  firstAccount.groups = groups;
  return `${reason} Its class was added there.`;
}

function parseRows(rows, { headerCells, indexByField, defaultRole }) {
  const isShifted = createShiftDetector(headerCells, rows);
  const accountByLoginId = new Map();
  const skippedRows = [];

  /** Returns the reason for skipping the row, or undefined after adding its account. */
  function addRow({ rowNumber, cells }) {
    if (isShifted(cells)) {
      return 'This row has more cells than there are columns. Put quotes around text with a comma.';
    }
    const entries = Object.entries(indexByField).map(([field, index]) => [field, cells[index]]);
    const { account, reason } = parseAccountRow(Object.fromEntries(entries), defaultRole);
    if (reason) return reason;

    const key = normalizeLoginId(account.loginId);
    if (accountByLoginId.has(key)) return mergeDuplicate(accountByLoginId.get(key), account);
    accountByLoginId.set(key, { rowNumber, ...account });
    return undefined;
  }

  for (const row of rows) {
    const reason = addRow(row);
    if (reason) skippedRows.push({ rowNumber: row.rowNumber, reason });
  }
  return { accounts: [...accountByLoginId.values()], skippedRows };
}

/**
 * Reads the CSV or .xlsx Blob `file`, or rejects with an ImportFileError. `defaultRole` is for rows
 * without a role. Resolves to `{accounts, skippedRows, loginIdTitle}`: an account is `{rowNumber,
 * loginId, displayName, role, groups, password}` and a skipped row `{rowNumber, reason}`.
 */
export async function readAccountFile(file, { defaultRole } = {}) {
  const table = await readTable(file);
  const headerIndex = findHeaderIndex(table.rows);
  const headerCells = table.rows[headerIndex];
  const indexByField = mapColumns(headerCells);
  const loginIdTitle = headerCells[indexByField.loginId];

  // A printed report repeats its header on each page.
  const isRepeatedHeader = createHeaderMatcher(headerCells);
  const rows = table.rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => !cells.every(isEmptyCell) && !isRepeatedHeader(cells));

  requireRowCount(rows.length);
  requireSingleTable(rows);
  if (table.hasIdFormat) requireTextIds(rows, indexByField);
  if (!('role' in indexByField) && !defaultRole) throw new MissingRoleError();
  return {
    ...parseRows(rows, { headerCells, indexByField, defaultRole }),
    loginIdTitle: loginIdTitle.trim(),
  };
}
