import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

// One of OWASP's equivalent minimums for scrypt, chosen for its 16 MiB a hash. Each hash stores its
// own cost, so raising this one keeps existing passwords valid.
const SCRYPT_COST = { N: 2 ** 14, r: 8, p: 5 };
const SALT_BYTE_COUNT = 16;
const KEY_BYTE_COUNT = 32;

const scryptAsync = promisify(scrypt);

const createSalt = () => randomBytes(SALT_BYTE_COUNT).toString('base64');

/** Matches no password, and takes as long to verify as a real hash. */
export const UNMATCHABLE_PASSWORD_HASH = {
  cost: SCRYPT_COST,
  salt: createSalt(),
  key: randomBytes(KEY_BYTE_COUNT).toString('base64'),
};

// NFKC, because keyboards encode the same accented or full-width character differently.
function deriveKey(password, { salt, cost }) {
  return scryptAsync(password.normalize('NFKC'), salt, KEY_BYTE_COUNT, cost);
}

export async function hashPassword(password) {
  const parameters = { cost: SCRYPT_COST, salt: createSalt() };
  const key = await deriveKey(password, parameters);
  return { ...parameters, key: key.toString('base64') };
}

export async function verifyPassword(password, passwordHash) {
  const key = await deriveKey(password, passwordHash);
  return timingSafeEqual(key, Buffer.from(passwordHash.key, 'base64'));
}

/** For a function that hashes many passwords a call: each concurrent call gets its own core. */
export const HASHING_FUNCTION_OPTIONS = { concurrency: 1 };

/**
 * For a function that hashes once or twice a call. An instance has one vCPU and a hash takes 0.22 s,
 * so the default of 80 concurrent calls would need 18 to 35 s, against the client's 20 s timeout.
 */
export const SIGN_IN_FUNCTION_OPTIONS = { concurrency: 8 };
