import { LOGIN_ID_LENGTH, PASSWORD_LENGTH } from './limits.js';

export const ACCOUNT_ROLES = ['student', 'teacher'];
export const MAX_NAME_LENGTH = 100;
export const MAX_GROUP_COUNT = 50;

// A hash takes about 0.2 s of one core, and a call times out after 60 s.
export const MAX_PASSWORDS_PER_CALL = 20;
export const MAX_ACCOUNTS_PER_CALL = 100;

/** The outcome for one account of `createAccounts` or `resetPasswords`. */
export const AccountStatus = Object.freeze({
  CREATED: 'created',
  EXISTS: 'exists',
  NOT_FOUND: 'not-found',
  OTHER_SCHOOL: 'other-school',
  RESET: 'reset',
});

/** Two ids with the same result are the same id. */
export function normalizeLoginId(loginId) {
  return loginId.normalize('NFKC').trim().toLowerCase();
}

function getLengthProblem(label, { length }, { min, max }) {
  if (length === 0) return `The ${label} is missing.`;
  if (length < min) return `The ${label} needs at least ${min} characters.`;
  if (length > max) return `The ${label} has more than ${max} characters.`;
  return undefined;
}

// Each of these returns the user's text for an invalid value, and undefined for a valid one.

export function getLoginIdProblem(loginId) {
  return getLengthProblem('account ID', loginId.trim(), LOGIN_ID_LENGTH);
}

export function getNameProblem(name) {
  return getLengthProblem('name', name.trim(), { min: 1, max: MAX_NAME_LENGTH });
}

export function getPasswordProblem(password) {
  return getLengthProblem('password', password, PASSWORD_LENGTH);
}

export function getGroupsProblem(groups) {
  if (groups.length > MAX_GROUP_COUNT) return `There are more than ${MAX_GROUP_COUNT} classes.`;
  if (groups.some(group => group.length > MAX_NAME_LENGTH)) {
    return `A class name has more than ${MAX_NAME_LENGTH} characters.`;
  }
  return undefined;
}
