import { getCellKeyword, getCellText } from './cellText.js';
import { ImportFileError } from './importFileError.js';

// The titles of each field, as getTitleKeyword leaves them. When a file has several, the first wins:
// a School Data Sync file has a Username, a SIS ID and a Student Number.
const TITLES_BY_FIELD = {
  loginId: [
    'accountid',
    'loginid',
    'username',
    'login',
    'userid',
    'studentid',
    'id',
    'studentnumber',
    'sisid',
    'sourcedid',
    'email',
    'emailaddress',
  ],
  displayName: ['displayname', 'fullname', 'studentname', 'name'],
  givenName: ['givenname', 'firstname', 'forename', 'studentfirstname'],
  familyName: ['familyname', 'lastname', 'surname', 'studentlastname'],
  role: ['role'],
  password: ['password'],
  groups: ['class', 'classes', 'classname', 'group', 'groups', 'homeroom', 'section', 'form'],
  status: ['status'],
  isEnabled: ['enableduser'],
};

// In a list of students, these columns describe each child's teacher.
const TEACHER_ID_TITLES = ['teacherid', 'teachernumber'];
const TEACHER_NAME_TITLES = ['teachername'];

// As in "Name (Parent)" and "ID (Teacher)".
const RELATIVE_NOTE_PATTERN = /\(.*(parent|guardian|carer|mother|father|emergency|contact).*\)/i;
const TEACHER_NOTE_PATTERN = /\(\s*teacher\s*\)/i;

const MAX_ROWS_ABOVE_HEADER = 100;

function getTitleKeyword(cell) {
  const text = getCellText(cell);
  if (RELATIVE_NOTE_PATTERN.test(text)) return '';
  return (TEACHER_NOTE_PATTERN.test(text) ? 'teacher' : '') + getCellKeyword(text);
}

function findIndexes(titles, titlesByField) {
  const indexByField = {};
  for (const [field, knownTitles] of Object.entries(titlesByField)) {
    const title = knownTitles.find(knownTitle => titles.includes(knownTitle));
    if (title) indexByField[field] = titles.indexOf(title);
  }
  return indexByField;
}

/** Teacher titles give only the fields that `indexByField` lacks, and none in a list of students. */
function addTeacherColumns(titles, indexByField) {
  if (Object.values(indexByField).some(index => titles[index].startsWith('student'))) {
    return indexByField;
  }
  const hasNamePart = 'givenName' in indexByField || 'familyName' in indexByField;
  const teacherIndexes = findIndexes(titles, {
    loginId: TEACHER_ID_TITLES,
    displayName: hasNamePart ? [] : TEACHER_NAME_TITLES,
  });
  return { ...teacherIndexes, ...indexByField };
}

function findColumnIndexes(titles) {
  const indexByField = addTeacherColumns(titles, findIndexes(titles, TITLES_BY_FIELD));

  // Beside "Surname" or "First name" alone, "Name" is either the other part or the full name.
  const { displayName, ...otherIndexes } = indexByField;
  const hasGivenName = 'givenName' in indexByField;
  const hasFamilyName = 'familyName' in indexByField;
  if (hasGivenName === hasFamilyName || titles[displayName] !== 'name') return indexByField;
  return { ...otherIndexes, [hasGivenName ? 'familyOrFullName' : 'givenOrFullName']: displayName };
}

export function isHeaderRow(cells) {
  const indexByField = findColumnIndexes(cells.map(getTitleKeyword));
  const hasName = ['displayName', 'givenName', 'givenOrFullName'].some(
    field => field in indexByField
  );
  return hasName && 'loginId' in indexByField;
}

/** Returns a predicate for rows that have the titles of `headerCells` in the same columns. */
export function createHeaderMatcher(headerCells) {
  const titles = headerCells.map(getTitleKeyword);
  return cells => titles.every((title, index) => getTitleKeyword(cells[index]) === title);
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
  const titles = headerCells.map(getTitleKeyword);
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
