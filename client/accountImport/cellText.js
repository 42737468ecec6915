// Zero-width spaces, soft hyphens and direction marks. Joiners stay: Persian and Indic names need them.
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

// How exports keep a spreadsheet from evaluating a cell: ="007", '007 and '=name.
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;
const TEXT_PREFIX_PATTERN = /^'(?=[=+\-@]|\d+$)/;
// A CSV parser leaves the quotes of a field that follows a delimiter and a space.
const PADDED_QUOTES_PATTERN = /^\s+"(.*)"\s*$/;

const MISSING_VALUE_PATTERN = /^(NULL|null|\\N|N\/A|n\/a|NaN|-+)$/;
const SPREADSHEET_ERROR_PATTERN =
  /^#(N\/A|NAME\?|GETTING_DATA|(BLOCKED|BUSY|CALC|CONNECT|DIV\/0|ERROR|FIELD|NULL|NUM|REF|SPILL|UNKNOWN|VALUE)!)$/;

export const isSpreadsheetError = text => SPREADSHEET_ERROR_PATTERN.test(text);

export function isEmptyCell(cell) {
  return String(cell ?? '').trim() === '';
}

/** Returns what a person sees in `cell`, without padding. Spaces inside it are kept. */
export function getCellText(cell) {
  const text = String(cell ?? '')
    .replace(PADDED_QUOTES_PATTERN, '$1')
    .replace(INVISIBLE_PATTERN, '')
    .trim()
    .replace(TEXT_FORMULA_PATTERN, '$1')
    .replace(TEXT_PREFIX_PATTERN, '');
  return MISSING_VALUE_PATTERN.test(text) || isSpreadsheetError(text) ? '' : text;
}

/**
 * Returns `cell` with only the file's own syntax removed: ="007", and the padding after a delimiter
 * if `isPaddedRow`.
 */
export function getVerbatimText(cell, isPaddedRow) {
  const text = String(cell ?? '');
  const unpaddedText = isPaddedRow ? text.replace(PADDED_QUOTES_PATTERN, '$1').trimStart() : text;
  return unpaddedText.replace(TEXT_FORMULA_PATTERN, '$1');
}

export function hasHiddenCharacters(text) {
  return text !== text.replace(INVISIBLE_PATTERN, '').trim();
}

/** Like getCellText, on one line, with single spaces and composed accents. */
export function getCellWords(cell) {
  return getCellText(cell).replace(/\s+/g, ' ').normalize('NFC');
}

/** Reduces a title or a label to its letters and digits, in lower case, without a note in brackets. */
export function getCellKeyword(cell) {
  return getCellText(cell)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/\(.*\)/, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}
