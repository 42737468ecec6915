import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';

/** An error with a `reason` from ErrorReason, which the interface maps to user text. */
export class ClientError extends Error {
  constructor(reason, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'ClientError';
    this.reason = reason;
    this.details = details;
  }
}

const REASON_BY_FIREBASE_CODE = {
  'auth/network-request-failed': ErrorReason.NETWORK_UNAVAILABLE,
  'auth/user-disabled': ErrorReason.ACCOUNT_DISABLED,
  'auth/user-token-expired': ErrorReason.SIGN_IN_REQUIRED,
  'functions/deadline-exceeded': ErrorReason.NETWORK_UNAVAILABLE,
  // The Functions SDK reports a failed fetch as "internal".
  'functions/internal': ErrorReason.NETWORK_UNAVAILABLE,
  'functions/unauthenticated': ErrorReason.SIGN_IN_REQUIRED,
  'functions/unavailable': ErrorReason.NETWORK_UNAVAILABLE,
  'permission-denied': ErrorReason.WRITE_REFUSED,
  unavailable: ErrorReason.NETWORK_UNAVAILABLE,
};

/** Converts any error of the Firebase SDK to a ClientError. */
export function convertError(error) {
  if (error instanceof ClientError) return error;
  const reason =
    error.details?.reason ?? REASON_BY_FIREBASE_CODE[error.code] ?? ErrorReason.UNKNOWN;
  return new ClientError(reason, error.message, { details: error.details, cause: error });
}
