import { createAccountImport } from '@chalkbell/client/accountImport/importAccounts';
import { selectNewPasswords } from '@chalkbell/client/admin/passwordBatch';
import { ClientError } from '@chalkbell/client/errors';
import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { markPasswordsSaved } from '@chalkbell/functions/src/schools/confirmPasswordsSaved';
import { createSchoolAccounts } from '@chalkbell/functions/src/schools/createAccounts';
import { GrpcStatus } from 'firebase-admin/firestore';

const TRANSIENT_STATUSES = [
  GrpcStatus.ABORTED,
  GrpcStatus.DEADLINE_EXCEEDED,
  GrpcStatus.INTERNAL,
  GrpcStatus.RESOURCE_EXHAUSTED,
  GrpcStatus.UNAVAILABLE,
];

/**
 * Creates `accounts`, and calls `savePasswords(results)` with those whose generated password is set.
 * Resolves to `{results, unsavedLoginIds, error}`: after an `error`, the accounts of
 * `unsavedLoginIds` may exist with a password that was not saved.
 */
export async function runImport(
  services,
  schoolId,
  { accounts, savePasswords, onProgress, signal }
) {
  const unsavedLoginIds = new Set();
  let doneCount = 0;

  const batch = createAccountImport(accounts, async input => {
    for (const { loginId, isPasswordGenerated } of input.accounts) {
      if (isPasswordGenerated) unsavedLoginIds.add(loginId);
    }
    try {
      return await createSchoolAccounts(services, schoolId, input);
    } catch (error) {
      if (!TRANSIENT_STATUSES.includes(error.code)) throw error;
      // For this reason, the batch repeats the call with the same batchId and passwords.
      throw new ClientError(ErrorReason.NETWORK_UNAVAILABLE, error.message);
    }
  });

  async function handleResults(results) {
    const newPasswords = selectNewPasswords(results);
    if (newPasswords.length > 0) savePasswords(newPasswords);
    results.forEach(({ loginId }) => unsavedLoginIds.delete(loginId));
    doneCount += results.length;
    onProgress?.(doneCount);

    if (newPasswords.length === 0) return;
    const accountIds = newPasswords.map(({ id }) => id);
    await markPasswordsSaved(services, schoolId, { batchId: batch.batchId, accountIds });
  }

  // With one account a call, a failed write cannot discard another account's result.
  const error = await batch
    .run({ signal, onResults: handleResults, chunkSize: 1 })
    .catch(runError => runError);
  return { results: batch.getResults(), unsavedLoginIds: [...unsavedLoginIds], error };
}
