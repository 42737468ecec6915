const FORMAT_CODE_PATTERN = /<(?:\w+:)?numFmt\b[^>]*?formatCode=(["'])(.*?)\1/g;

// One token of a format code: "text", \x, [Red], the spacing _x or *x, or any other character.
const TOKEN_PATTERN = /"[^"]*"|\[[^\]]*\]|[\\_*].|./g;
const LITERAL_TOKEN_PATTERN = /^["\\/-]/;
const INVISIBLE_TOKEN_PATTERN = /^[[_* ]/;

/** Returns the custom number formats in the text of a workbook's styles.xml. */
export function readFormatCodes(stylesXml) {
  return [...stylesXml.matchAll(FORMAT_CODE_PATTERN)].map(match =>
    match[2].replace(/&(quot|#34|#x22);/g, '"')
  );
}

/**
 * True if `formatCode` shows a positive integer with leading zeros, or with letters, digits or hyphens
 * added. False for the formats of amounts and dates, which other columns may have.
 */
export function isIdFormat(formatCode) {
  const allTokens = formatCode.match(TOKEN_PATTERN) ?? [];
  const tokens = allTokens
    .slice(0, [...allTokens, ';'].indexOf(';'))
    .filter(token => !INVISIBLE_TOKEN_PATTERN.test(token));
  const literals = tokens.filter(token => LITERAL_TOKEN_PATTERN.test(token)).join('');
  const placeholders = tokens.filter(token => !LITERAL_TOKEN_PATTERN.test(token)).join('');

  const hasLeadingZeros = /^[^.E]*0,?0/.test(placeholders);
  const isInteger = /^([#0?]+|General)$/i.test(placeholders);
  return hasLeadingZeros || (isInteger && /[\p{L}\p{N}/-]/u.test(literals));
}
