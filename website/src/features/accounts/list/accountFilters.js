import { matchesSearch } from '../../../utils/matchesSearch.js';

export const INITIAL_CRITERIA = { filter: 'all', group: '', searchText: '' };

export const FILTER_OPTIONS = [
  { value: 'all', label: 'All', isMatch: () => true },
  { value: 'students', label: 'Students', isMatch: ({ role }) => role === 'student' },
  { value: 'teachers', label: 'Teachers', isMatch: ({ role }) => role === 'teacher' },
  {
    value: 'neverSignedIn',
    label: 'Never signed in',
    isMatch: ({ lastSignInAtMs }) => lastSignInAtMs === null,
  },
  { value: 'disabled', label: 'Disabled', isMatch: ({ disabled }) => disabled },
];

export function filterAccounts(accounts, { filter, group, searchText }) {
  const { isMatch } = FILTER_OPTIONS.find(option => option.value === filter);
  return accounts.filter(
    account =>
      isMatch(account) &&
      (!group || account.groups.includes(group)) &&
      (!searchText ||
        matchesSearch([account.displayName, account.loginId, ...account.groups], searchText))
  );
}
