import {
  getGroupsProblem,
  getLoginIdProblem,
  getNameProblem,
  getPasswordProblem,
} from '@chalkbell/functions/shared/accounts';
import { PASSWORD_LENGTH } from '@chalkbell/functions/shared/limits';

import { parseGroups } from '../admin/groups.js';
import {
  getCellKeyword,
  getCellText,
  getCellWords,
  getVerbatimText,
  hasHiddenCharacters,
  isSpreadsheetError,
} from './cellText.js';
import { isGarbled } from './garbledText.js';
import { NAME_FIELDS, parseName } from './parseName.js';

// A teacher can see inspection photos, so "staff", "aide" and "administrator" are not assumed to be one.
const NAMES_BY_ROLE = {
  student: ['student', 'students', 'pupil', 'learner'],
  teacher: ['teacher', 'teachers', 'faculty', 'instructor', 'lecturer', 'professor', 'substitute'],
};

const INACTIVE_STATUSES = [
  'deleted',
  'disabled',
  'graduated',
  'inactive',
  'tobedeleted',
  'transferred',
  'withdrawn',
];
const FALSE_VALUES = ['false', 'no', 'n', '0'];

// A spreadsheet shows a long number as 1.23457E+11, and saves it so.
const ROUNDED_NUMBER_PATTERN = /^\d([.,]\d+)?E\+\d+$/i;
const MAX_EXACT_NUMBER = 1e15;

function parseRole(roleName, defaultRole) {
  if (roleName === '') return defaultRole;
  const roles = Object.keys(NAMES_BY_ROLE);
  return roles.find(role => NAMES_BY_ROLE[role].includes(getCellKeyword(roleName)));
}

function getRoleProblem(roleName, role) {
  if (role) return undefined;
  return roleName === ''
    ? 'The role is missing. Enter student or teacher.'
    : `The role “${roleName}” is not student or teacher.`;
}

function getStatusProblem(record) {
  const status = getCellText(record.status);
  if (INACTIVE_STATUSES.includes(getCellKeyword(status))) return `The status is “${status}”.`;
  const isDisabled = FALSE_VALUES.includes(getCellKeyword(record.isEnabled));
  return isDisabled ? 'The file marks this user as not enabled.' : undefined;
}

function getConversionProblem(label, cell) {
  const fix = 'Format the column as text and enter it again.';
  if (cell instanceof Date) return `The spreadsheet turned the ${label} into a date. ${fix}`;
  const isRounded =
    typeof cell === 'number'
      ? cell >= MAX_EXACT_NUMBER
      : ROUNDED_NUMBER_PATTERN.test(getCellText(cell));
  return isRounded ? `The spreadsheet rounded the ${label} as a number. ${fix}` : undefined;
}

function getPlausibilityProblem(record, displayName) {
  if (getCellKeyword(record.loginId) === 'total') return 'This row is a total, not a person.';
  if (/[\n\t]/.test(getCellText(record.loginId)))
    return 'The account ID has a line break or a tab.';
  return /\p{L}/u.test(displayName) ? undefined : `The name “${displayName}” has no letters.`;
}

function getGarbledProblem(record) {
  const field = [...NAME_FIELDS, 'loginId', 'groups'].find(name => isGarbled(record[name]));
  return (
    field &&
    `“${getCellWords(record[field])}” has garbled letters. Export the file again as “CSV UTF-8” or .xlsx.`
  );
}

/** Returns null for an empty cell, and for a placeholder such as N/A that is too short to be a password. */
function parsePassword({ password: cell, ...otherCells }) {
  const isPaddedRow = Object.values(otherCells).some(otherCell => /^ +\S/.test(otherCell));
  const password = getVerbatimText(cell, isPaddedRow);
  const isPlaceholder = getCellText(cell) === '' && password.trim().length < PASSWORD_LENGTH.min;
  return isPlaceholder && !isSpreadsheetError(password) ? null : password;
}

function getPasswordCellProblem(password) {
  if (password === null) return undefined;
  if (isSpreadsheetError(password)) return `The password is the spreadsheet error ${password}.`;
  if (hasHiddenCharacters(password)) {
    return 'The password starts or ends with a space, or has an invisible character. Enter it again.';
  }
  return getPasswordProblem(password);
}

/**
 * `record` has one row's cell for each field of columns.js. Returns `{account}`, whose `password`
 * is null when the row has none, or `{reason}` with the user's text.
 */
export function parseAccountRow(record, defaultRole) {
  const roleName = getCellWords(record.role);
  const account = {
    loginId: getCellWords(record.loginId),
    displayName: parseName(record),
    role: parseRole(roleName, defaultRole),
    groups: parseGroups(getCellWords(record.groups)),
    password: parsePassword(record),
  };
  const { loginId, displayName, role, groups, password } = account;

  const reason =
    getStatusProblem(record) ??
    getConversionProblem('account ID', record.loginId) ??
    getConversionProblem('class', record.groups) ??
    getConversionProblem('password', record.password) ??
    getLoginIdProblem(loginId) ??
    getNameProblem(displayName) ??
    getGarbledProblem(record) ??
    getPlausibilityProblem(record, displayName) ??
    getRoleProblem(roleName, role) ??
    getGroupsProblem(groups) ??
    getPasswordCellProblem(password);
  return reason ? { reason } : { account };
}
