import { formatGroups } from './groups.js';

export const PASSWORD_CSV_HEADER = ['Name', 'Account ID', 'Password', 'Role', 'Class'];

export function getPasswordCsvRow({ displayName, loginId, password, role, groups }) {
  return [displayName, loginId, password, role, formatGroups(groups)];
}

export function formatPasswordMessage({ displayName, loginId, password }, schoolName) {
  return [
    `${displayName}’s Chalkbell account${schoolName ? ` at ${schoolName}` : ''}`,
    `Account ID: ${loginId}`,
    `Password: ${password}`,
    'Open the class invitation from the teacher, then sign in. Please keep the password private.',
  ].join('\n');
}
