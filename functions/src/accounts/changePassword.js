import { z } from 'zod';

import { ErrorReason } from '../../shared/errorReasons.js';
import { createTokenClaims } from '../../shared/revocation.js';
import { commitVerification, verifyCredentials } from './credentials.js';
import { hashPassword, SIGN_IN_FUNCTION_OPTIONS } from './passwords.js';
import { getRevocationFields, runRevocation } from './revocations.js';
import { deviceIdSchema, passwordSchema } from './schemas.js';

export const changePassword = {
  options: SIGN_IN_FUNCTION_OPTIONS,
  schema: z.object({
    currentPassword: passwordSchema,
    newPassword: passwordSchema,
    deviceId: deviceIdSchema,
  }),

  async handle(services, { currentPassword, newPassword, deviceId }, { id, loginId }) {
    const { firestore, auth } = services;
    const credentials = { loginId, password: currentPassword, deviceId };
    const verification = await verifyCredentials(firestore, credentials);
    const passwordHash = await hashPassword(newPassword);

    const revocationFields = await runRevocation(services, recordRevocation =>
      commitVerification(firestore, verification, (transaction, account, credentialRef) => {
        const fields = getRevocationFields(account, ErrorReason.PASSWORD_CHANGED);
        transaction.update(credentialRef, { passwordHash, batchId: null });
        transaction.update(account.ref, fields);
        // Replacing the media room interrupts the whole class, which a student must not be able to do.
        recordRevocation(transaction, [account], {
          shouldReplaceMediaRooms: account.role !== 'student',
        });
        return fields;
      })
    );
    return { customToken: await auth.createCustomToken(id, createTokenClaims(revocationFields)) };
  },
};
