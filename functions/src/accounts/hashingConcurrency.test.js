import { MAX_PASSWORDS_PER_CALL } from '../../shared/accounts.js';
import { createAccounts } from '../schools/createAccounts.js';
import { resetPasswords } from '../schools/resetPasswords.js';
import { changePassword } from './changePassword.js';
import { schoolSignIn } from './schoolSignIn.js';

const HASH_DURATION_SEC = 0.22;
// A quarter of the client's timeout, which leaves time for a cold start and a slow network.
const MAX_HASHING_SEC = 5;

test.each([
  ['schoolSignIn', schoolSignIn, 1],
  ['changePassword', changePassword, 2],
  ['createAccounts', createAccounts, MAX_PASSWORDS_PER_CALL],
  ['resetPasswords', resetPasswords, MAX_PASSWORDS_PER_CALL],
])('a full instance of %s finishes its hashes in time', (_name, { options }, hashCount) => {
  expect(options.concurrency * hashCount * HASH_DURATION_SEC).toBeLessThan(MAX_HASHING_SEC);
});
