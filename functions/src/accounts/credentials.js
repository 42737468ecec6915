import { z } from 'zod';

import { LOGIN_ID_LENGTH } from '../../shared/limits.js';
import { hashKey } from '../hashKey.js';
import { getCollections } from '../references.js';

export const loginIdSchema = z.string().trim().min(LOGIN_ID_LENGTH.min).max(LOGIN_ID_LENGTH.max);

/** The id is a hash, because a `loginId` may contain characters that a document id cannot. */
export function getCredentialRef(firestore, loginId) {
  const normalizedLoginId = loginId.normalize('NFKC').trim().toLowerCase();
  return getCollections(firestore).credentials.doc(hashKey(normalizedLoginId));
}
