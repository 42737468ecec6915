import { AccountStatus, MAX_PASSWORDS_PER_CALL } from '@chalkbell/functions/shared/accounts';

import { generatePassword } from './generatePassword.js';
import { sendInChunks } from './sendInChunks.js';

// A browser opens 6 HTTP/1.1 connections to a host. A seventh call would spend its timeout waiting.
const CONCURRENT_CALL_COUNT = 6;
const PASSWORD_SET_STATUSES = [AccountStatus.CREATED, AccountStatus.RESET];

// randomUUID is missing on a page that is served without HTTPS.
const createBatchId = () => crypto.getRandomValues(new Uint32Array(4)).join('-');

/**
 * One import or password reset of `accounts`. Missing passwords are generated here, before any
 * call, so a lost response loses none and a repeated call sets the same ones.
 * `sendEntries(batchId, entries)` resolves to a `{status}` for each entry.
 */
export function createPasswordBatch(accounts, sendEntries) {
  const batchId = createBatchId();
  const entries = accounts.map(account => ({
    ...account,
    password: account.password ?? generatePassword(),
    isPasswordGenerated: !account.password,
  }));
  const resultByEntry = new Map();

  /** Sends each entry that has no result yet, `chunkSize` a call. `onResults(results)` follows each response. */
  function run({ signal, onResults, chunkSize = MAX_PASSWORDS_PER_CALL } = {}) {
    async function sendChunk(chunk) {
      const responses = await sendEntries(batchId, chunk);
      const results = chunk.map((entry, index) => ({ ...entry, ...responses[index] }));
      chunk.forEach((entry, index) => resultByEntry.set(entry, results[index]));
      await onResults?.(results);
    }
    const pendingEntries = entries.filter(entry => !resultByEntry.has(entry));
    return sendInChunks(pendingEntries, sendChunk, {
      chunkSize,
      concurrency: CONCURRENT_CALL_COUNT,
      signal,
    });
  }

  return {
    batchId,
    totalCount: entries.length,
    run,
    /** The answered entries in their original order, each with its `status`. */
    getResults: () => entries.map(entry => resultByEntry.get(entry)).filter(Boolean),
  };
}

/** Returns the results whose generated password the server has set. */
export function selectNewPasswords(results) {
  return results.filter(
    ({ status, isPasswordGenerated }) =>
      isPasswordGenerated && PASSWORD_SET_STATUSES.includes(status)
  );
}
