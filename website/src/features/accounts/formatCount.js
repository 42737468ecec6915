export const formatNumber = number => number.toLocaleString('en-US');

/** Returns "1 account" or "1,200 accounts". */
export function formatCount(count, noun) {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Returns the name of a single account, or the number of several. */
export function describeAccounts(accounts) {
  return accounts.length === 1 ? accounts[0].displayName : formatCount(accounts.length, 'account');
}
