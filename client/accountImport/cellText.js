// Zero-width spaces, soft hyphens and direction marks. Joiners stay: Persian and Indic names need them.
const INVISIBLE_PATTERN = /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;

// How exports keep a spreadsheet from evaluating a cell: ="007", '007 and '=name.
const TEXT_FORMULA_PATTERN = /^="(.*)"$/;
const TEXT_PREFIX_PATTERN = /^'(?=[=+\-@]|\d+$)/;
// A CSV parser leaves the quotes of a field that follows a delimiter and a space.
const PADDED_QUOTES_PATTERN = /^\s+"(.*)"\s*$/;

const MISSING_VALUE_PATTERN = /^(NULL|null|\\N|N\/A|n\/a|NaN|-+|#[A-Z/0]+[!?]?)$/;

// UTF-8 that was once read as Windows-1252: a lead byte, then its continuation bytes.
const CONTINUATION = '[\\u0080-\\u00BF€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]';
const MOJIBAKE_PATTERN = new RegExp(`[ÂÃÄÅÎÐÑ×ØÙ]${CONTINUATION}|[à-ï]${CONTINUATION}{2}`);
const LOST_CHARACTER_PATTERN = /[?\uFFFD\p{Cc}]/u;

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
  return MISSING_VALUE_PATTERN.test(text) ? '' : text;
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

/** True for text that an earlier save in the wrong encoding has damaged. */
export function isGarbled(text) {
  return LOST_CHARACTER_PATTERN.test(text) || MOJIBAKE_PATTERN.test(text);
}
