import { getCellKeyword } from './cellText.js';
import { ImportFileError } from './importFileError.js';

// The titles of each field, as getCellKeyword leaves them. When a file has several, the first wins:
// a School Data Sync file has a Username, a SIS ID and a Student Number.
const TITLES_BY_FIELD = {
  loginId: [
    'accountid',
    'loginid',
    'username',
    'login',
    'userid',
    'studentid',
    'teacherid',
    'id',
    'studentnumber',
    'teachernumber',
    'sisid',
    'sourcedid',
    'email',
    'emailaddress',
  ],
  displayName: ['displayname', 'fullname', 'studentname', 'teachername', 'name'],
  givenName: ['givenname', 'firstname', 'forename'],
  familyName: ['familyname', 'lastname', 'surname'],
  role: ['role'],
  password: ['password'],
  groups: ['class', 'classes', 'classname', 'group', 'groups', 'homeroom', 'section', 'form'],
  status: ['status'],
  isEnabled: ['enableduser'],
};

const MAX_ROWS_ABOVE_HEADER = 100;

function findColumnIndexes(titles) {
  const indexByField = {};
  for (const [field, knownTitles] of Object.entries(TITLES_BY_FIELD)) {
    const title = knownTitles.find(knownTitle => titles.includes(knownTitle));
    if (title) indexByField[field] = titles.indexOf(title);
  }

  // Beside "Surname" alone, "Name" is the given name, and beside "First name" alone the family name.
  const missingParts = ['givenName', 'familyName'].filter(part => !(part in indexByField));
  if (missingParts.length !== 1 || titles[indexByField.displayName] !== 'name') return indexByField;
  const { displayName, ...otherIndexes } = indexByField;
  return { ...otherIndexes, [missingParts[0]]: displayName };
}

export function isHeaderRow(cells) {
  const indexByField = findColumnIndexes(cells.map(getCellKeyword));
  const hasName = 'displayName' in indexByField || 'givenName' in indexByField;
  return hasName && 'loginId' in indexByField;
}

/** Returns the index of the first row that names an ID column and a name column, or -1. */
export function findHeaderIndex(rows) {
  return rows.slice(0, MAX_ROWS_ABOVE_HEADER).findIndex(isHeaderRow);
}

export function createMissingHeaderError() {
  return new ImportFileError(
    'No row of column titles was found. The file needs an “Account ID” (or “Username”) column ' +
      'and a “Name” (or “First name” and “Last name”) column, as in the template.'
  );
}

/** Returns the column index of each field that `headerCells` has. */
export function mapColumns(headerCells) {
  const titles = headerCells.map(getCellKeyword);
  const indexByField = findColumnIndexes(titles);
  for (const index of Object.values(indexByField)) {
    const lastIndex = titles.lastIndexOf(titles[index]);
    if (lastIndex !== index) {
      throw new ImportFileError(
        `Columns ${index + 1} and ${lastIndex + 1} are both titled ` +
          `“${headerCells[index].trim()}”. Remove or rename one of them.`
      );
    }
  }
  return indexByField;
}
