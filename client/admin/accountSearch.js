/** The predicate of each filter of the account list. */
export const ACCOUNT_FILTERS = {
  all: () => true,
  students: account => account.role === 'student',
  teachers: account => account.role === 'teacher',
  neverSignedIn: account => account.lastSignInAtMs === null,
  disabled: account => account.disabled,
  unsavedPassword: account => account.hasUnsavedPassword,
};

const foldText = text =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();

/** Computed once for each account, so that a keystroke costs only substring searches. */
export function createSearchText({ displayName, loginId, groups }) {
  return foldText([displayName, loginId, ...groups].join('\n'));
}

/** Keeps the accounts that pass `filter` and have every word of `searchText`, accents aside. */
export function searchAccounts(accounts, { filter, group, searchText }) {
  const words = foldText(searchText).split(/\s+/).filter(Boolean);
  return accounts.filter(
    account =>
      ACCOUNT_FILTERS[filter](account) &&
      (!group || account.groups.includes(group)) &&
      words.every(word => account.searchText.includes(word))
  );
}
