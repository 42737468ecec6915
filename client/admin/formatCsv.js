import Papa from 'papaparse';

// Without it, Excel reads a CSV file in the computer's legacy encoding.
const BYTE_ORDER_MARK = '\uFEFF';

// Excel drops a number's leading zeros, and shows 12 digits or more as 1.23457E+11.
const LOSSY_NUMBER_PATTERN = /^(0\d+|\d{12,})$/;
const FORMULA_PATTERN = /^(?!="\d+"$)[=+\-@\t\r]/;

function protectDigits(cell) {
  return LOSSY_NUMBER_PATTERN.test(cell) ? `="${cell}"` : cell;
}

/** Formats `rows` to append to a file from formatCsv. A spreadsheet shows each cell as text. */
export function formatCsvRows(rows) {
  const protectedRows = rows.map(cells => cells.map(protectDigits));
  const text = Papa.unparse(protectedRows, { escapeFormulae: FORMULA_PATTERN, newline: '\r\n' });
  return rows.length > 0 ? `${text}\r\n` : '';
}

export function formatCsv(rows) {
  return BYTE_ORDER_MARK + formatCsvRows(rows);
}
