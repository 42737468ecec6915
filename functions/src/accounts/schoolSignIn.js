import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { ErrorReason } from '../../shared/errorReasons.js';
import { createTokenClaims } from '../../shared/revocation.js';
import { Refusal } from '../calls/refusals.js';
import { commitVerification, verifyCredentials } from './credentials.js';
import { SIGN_IN_FUNCTION_OPTIONS } from './passwords.js';
import { deviceIdSchema, loginIdSchema, passwordSchema } from './schemas.js';

function recordSignIn(transaction, account) {
  if (!account.disabled) {
    transaction.update(account.ref, {
      lastSignInAt: FieldValue.serverTimestamp(),
      unsavedPasswordBatchId: null,
    });
  }
  return account;
}

export const schoolSignIn = {
  isPublic: true,
  options: SIGN_IN_FUNCTION_OPTIONS,
  schema: z.object({ loginId: loginIdSchema, password: passwordSchema, deviceId: deviceIdSchema }),

  async handle({ firestore, auth }, input) {
    const verification = await verifyCredentials(firestore, input);
    const account = await commitVerification(firestore, verification, recordSignIn);
    if (account.disabled) {
      throw new Refusal(ErrorReason.ACCOUNT_DISABLED, 'The account is disabled.');
    }

    const { id, schoolId, loginId, displayName, role } = account;
    return {
      customToken: await auth.createCustomToken(id, createTokenClaims(account)),
      account: { id, schoolId, loginId, displayName, role },
    };
  },
};
