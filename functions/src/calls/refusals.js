import { HttpsError } from 'firebase-functions/https';

import { ErrorReason } from '../../shared/errorReasons.js';

const DEFAULT_CODE = 'failed-precondition';

const CODE_BY_REASON = {
  [ErrorReason.ACCOUNT_DELETED]: 'unauthenticated',
  [ErrorReason.ACCOUNT_DISABLED]: 'permission-denied',
  [ErrorReason.ACCOUNT_NOT_FOUND]: 'not-found',
  [ErrorReason.ADMIN_REQUIRED]: 'permission-denied',
  [ErrorReason.CLASSROOM_FULL]: 'resource-exhausted',
  [ErrorReason.CLASSROOM_NOT_FOUND]: 'not-found',
  [ErrorReason.COURSEWARE_FULL]: 'resource-exhausted',
  [ErrorReason.COURSEWARE_NOT_FOUND]: 'not-found',
  [ErrorReason.FILE_ACCESS_DENIED]: 'permission-denied',
  [ErrorReason.INVALID_INPUT]: 'invalid-argument',
  [ErrorReason.INVALID_OFFER]: 'invalid-argument',
  [ErrorReason.LEAD_REQUIRED]: 'permission-denied',
  [ErrorReason.LOGIN_ID_TAKEN]: 'already-exists',
  [ErrorReason.MEDIA_UNAVAILABLE]: 'unavailable',
  [ErrorReason.NOT_ON_STAGE]: 'permission-denied',
  [ErrorReason.OTHER_SCHOOL]: 'permission-denied',
  [ErrorReason.OWNER_REQUIRED]: 'permission-denied',
  [ErrorReason.PASSWORD_CHANGED]: 'unauthenticated',
  [ErrorReason.RATE_LIMITED]: 'resource-exhausted',
  [ErrorReason.ROLE_CHANGED]: 'unauthenticated',
  [ErrorReason.SIGN_IN_REQUIRED]: 'unauthenticated',
  [ErrorReason.SIGN_IN_THROTTLED]: 'resource-exhausted',
  [ErrorReason.TEACHER_REQUIRED]: 'permission-denied',
  [ErrorReason.WRONG_CREDENTIALS]: 'unauthenticated',
};

/** An expected failure of a call. The client receives `reason` and `details` as `error.details`. */
export class Refusal extends HttpsError {
  constructor(reason, message, details = {}) {
    super(CODE_BY_REASON[reason] ?? DEFAULT_CODE, message, { reason, ...details });
  }
}
