import { getCellWords } from './cellText.js';

const FAMILY_NAME_FIRST_PATTERN = /^[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}]+$/u;

export const NAME_FIELDS = [
  'displayName',
  'givenName',
  'familyName',
  'givenOrFullName',
  'familyOrFullName',
];

function joinName(givenName, familyName) {
  if (FAMILY_NAME_FIRST_PATTERN.test(familyName + givenName)) return familyName + givenName;
  return `${givenName} ${familyName}`.trim();
}

function includesPart(name, part) {
  if (FAMILY_NAME_FIRST_PATTERN.test(name)) return name.includes(part);
  const delimitWords = text => ` ${text.toLowerCase().replace(/[\s,]+/g, ' ')} `;
  return delimitWords(name).includes(delimitWords(part));
}

/** Returns the display name from the NAME_FIELDS of `record`. */
export function parseName(record) {
  const [displayName, givenName, familyName, givenOrFullName, familyOrFullName] = NAME_FIELDS.map(
    field => getCellWords(record[field])
  );
  if (givenOrFullName) {
    const isFullName = includesPart(givenOrFullName, familyName);
    return isFullName ? givenOrFullName : joinName(givenOrFullName, familyName);
  }
  if (familyOrFullName) {
    const isFullName = includesPart(familyOrFullName, givenName);
    return isFullName ? familyOrFullName : joinName(givenName, familyOrFullName);
  }
  const hasBothParts = givenName && familyName;
  return hasBothParts || !displayName ? joinName(givenName, familyName) : displayName;
}
