import { MAX_ACCOUNTS_PER_CALL } from '@chalkbell/functions/shared/accounts';

import { defineCallable } from '../callables.js';
import { createPasswordBatch } from './passwordBatch.js';
import { sendInChunks } from './sendInChunks.js';

// Longer than a function's 60 s timeout, so that a retry never overlaps the call that it repeats.
const BULK_CALL_OPTIONS = { timeoutMs: 70_000 };

function defineBulkCallable(name) {
  const call = defineCallable(name);
  return (backend, input) => call(backend, input, BULK_CALL_OPTIONS);
}

export const createAccounts = defineBulkCallable('createAccounts');
export const updateAccount = defineCallable('updateAccount');
const requestConfirmation = defineBulkCallable('confirmPasswordsSaved');
const requestDeletion = defineBulkCallable('deleteAccounts');
const requestDisabling = defineBulkCallable('setAccountsDisabled');
const requestPasswordReset = defineBulkCallable('resetPasswords');

function sendAccountIds(accounts, sendChunk) {
  const accountIds = accounts.map(account => account.id);
  return sendInChunks(accountIds, sendChunk, { chunkSize: MAX_ACCOUNTS_PER_CALL, concurrency: 3 });
}

/** Tells the server that the admin has the passwords that `batchId` generated for `accounts`. */
export function confirmPasswordsSaved(backend, batchId, accounts) {
  return sendAccountIds(accounts, accountIds =>
    requestConfirmation(backend, { batchId, accountIds })
  );
}

export function setAccountsDisabled(backend, accounts, disabled) {
  return sendAccountIds(accounts, accountIds =>
    requestDisabling(backend, { accountIds, disabled })
  );
}

/** Their classrooms go to the teacher `newOwnerId`. Resolves to the number of those classrooms. */
export async function deleteAccounts(backend, accounts, newOwnerId) {
  let classroomCount = 0;
  await sendAccountIds(accounts, async accountIds => {
    const response = await requestDeletion(backend, { accountIds, newOwnerId });
    classroomCount += response.transferredClassroomCount;
  });
  return classroomCount;
}

/** The password batch that gives each of `accounts` a generated password. */
export function createPasswordReset(backend, accounts) {
  return createPasswordBatch(accounts, (batchId, entries) =>
    requestPasswordReset(backend, {
      batchId,
      accounts: entries.map(({ id, password }) => ({ id, password })),
    })
  );
}
