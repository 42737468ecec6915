import { createServer } from './harness.js';

export const DEVICE_ID = 'device-0123456789';

export function createRequest(fields) {
  const request = { loginId: 'amara.k', displayName: 'Amara K.', role: 'student' };
  return { ...request, password: 'first-password', isPasswordGenerated: true, ...fields };
}

/** Adds an `admin` to the school of `server`, which can also be a room. */
export async function addAdmin(server = createServer()) {
  const admin = await server.school.addTeacher({ displayName: 'Mr. Anton', isSchoolAdmin: true });
  return {
    ...server,
    admin,
    callAsAdmin: (name, input) => server.call(name, admin, input),
    signIn: ({ loginId, password }) =>
      server.call('schoolSignIn', null, { loginId, password, deviceId: DEVICE_ID }),
    readAccount: async ({ id }) => (await server.firestore.doc(`accounts/${id}`).get()).data(),
  };
}

const getProfile = ({ loginId, displayName, role }) => ({ loginId, displayName, role });

export const createUpdate = (account, fields) => ({
  accountId: account.id,
  ...getProfile(account),
  ...fields,
});

export const createReset = ({ id }, password = 'new-password') => ({
  batchId: 'reset',
  accounts: [{ id, password }],
});

/** `[callableName, reason, createInput(account)]` for each call that ends an account's access. */
export const REVOKING_CALLS = [
  ['setAccountsDisabled', 'account-disabled', ({ id }) => ({ accountIds: [id], disabled: true })],
  ['deleteAccounts', 'account-deleted', ({ id }) => ({ accountIds: [id] })],
  ['resetPasswords', 'password-changed', account => createReset(account)],
  [
    'updateAccount',
    'role-changed',
    account => createUpdate(account, { role: account.role === 'student' ? 'teacher' : 'student' }),
  ],
];
