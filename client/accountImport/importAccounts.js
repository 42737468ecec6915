import { AccountStatus } from '@chalkbell/functions/shared/accounts';

import { createPasswordBatch } from '../admin/passwordBatch.js';

/**
 * The password batch that creates `accounts` from readAccountFile. `createAccounts({batchId,
 * accounts})` is the callable of that name, or its handler.
 */
export function createAccountImport(accounts, createAccounts) {
  return createPasswordBatch(accounts, (batchId, entries) =>
    createAccounts({ batchId, accounts: entries.map(({ rowNumber, ...request }) => request) })
  );
}

function getRefusalReason({ loginId, displayName, role, status, existingAccount }) {
  if (status === AccountStatus.OTHER_SCHOOL) {
    return `The account ID “${loginId}” belongs to another school. Choose a different one.`;
  }
  if (status === AccountStatus.CREATED) return null;
  if (existingAccount.displayName === displayName && existingAccount.role === role) return null;
  return (
    `The account ID “${loginId}” already belongs to ${existingAccount.displayName} ` +
    `(${existingAccount.role}), whose account was not changed.`
  );
}

/** Combines a batch's `results` with the `skippedRows` of its file. */
export function summarizeImport(results, skippedRows) {
  const refusedRows = results
    .map(result => ({ rowNumber: result.rowNumber, reason: getRefusalReason(result) }))
    .filter(({ reason }) => reason !== null);
  const createdCount = results.filter(({ status }) => status === AccountStatus.CREATED).length;
  return {
    createdCount,
    existingCount: results.length - createdCount - refusedRows.length,
    skippedRows: [...skippedRows, ...refusedRows].sort((a, b) => a.rowNumber - b.rowNumber),
  };
}
