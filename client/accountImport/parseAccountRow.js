import {
  getGroupsProblem,
  getLoginIdProblem,
  getNameProblem,
  getPasswordProblem,
} from '@chalkbell/functions/shared/accounts';

import { parseGroups } from '../admin/groups.js';
import { getCellKeyword, getCellText, getCellWords, isGarbled } from './cellText.js';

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

const FAMILY_NAME_FIRST_PATTERN = /^[\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}]+$/u;

function joinName(givenName, familyName) {
  if (FAMILY_NAME_FIRST_PATTERN.test(familyName + givenName)) return familyName + givenName;
  return `${givenName} ${familyName}`.trim();
}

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

function getGarbledProblem(texts) {
  const garbledText = texts.find(isGarbled);
  return (
    garbledText &&
    `“${garbledText}” has garbled letters. Export the file again as “CSV UTF-8” or .xlsx.`
  );
}

/**
 * `record` has one row's cell for each field of columns.js. Returns `{account}`, whose `password`
 * is null when the row has none, or `{reason}` with the user's text.
 */
export function parseAccountRow(record, defaultRole) {
  const roleName = getCellWords(record.role);
  const account = {
    loginId: getCellWords(record.loginId),
    displayName:
      getCellWords(record.displayName) ||
      joinName(getCellWords(record.givenName), getCellWords(record.familyName)),
    role: parseRole(roleName, defaultRole),
    groups: parseGroups(getCellWords(record.groups)),
    password: getCellText(record.password) || null,
  };
  const { loginId, displayName, role, groups, password } = account;

  const reason =
    getStatusProblem(record) ??
    getConversionProblem('account ID', record.loginId) ??
    getConversionProblem('class', record.groups) ??
    getConversionProblem('password', record.password) ??
    getLoginIdProblem(loginId) ??
    getNameProblem(displayName) ??
    getGarbledProblem([displayName, loginId, ...groups]) ??
    getPlausibilityProblem(record, displayName) ??
    getRoleProblem(roleName, role) ??
    getGroupsProblem(groups) ??
    (password === null ? undefined : getPasswordProblem(password));
  return reason ? { reason } : { account };
}
