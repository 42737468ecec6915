import { GrpcStatus } from 'firebase-admin/firestore';

import { runImport } from '../../scripts/runImport.js';
import { addAdmin } from './adminSupport.js';

const ACCOUNTS = ['amara.k', 'mateo.r', 'priya.s'].map(loginId => ({
  loginId,
  displayName: loginId,
  role: 'student',
  groups: [],
  password: null,
}));

let server;

beforeEach(async () => {
  server = await addAdmin();
});

/** The first account's write is committed, and then rejects with the gRPC status `code`. */
function failFirstCommit(code) {
  const writeBatch = server.firestore.batch();
  const commit = writeBatch.commit.bind(writeBatch);
  writeBatch.commit = async () => {
    await commit();
    throw Object.assign(new Error('Commit failed'), { code });
  };
  jest.spyOn(server.firestore, 'batch').mockReturnValueOnce(writeBatch);
}

async function importAccounts() {
  const savedAccounts = [];
  const outcome = await runImport(server.services, server.admin.schoolId, {
    accounts: ACCOUNTS,
    savePasswords: results => savedAccounts.push(...results),
  });
  return { ...outcome, savedAccounts };
}

test('a transient error is retried, and every saved password works', async () => {
  failFirstCommit(GrpcStatus.UNAVAILABLE);
  const { savedAccounts } = await importAccounts();
  const signIns = await Promise.all(savedAccounts.map(account => server.signIn(account)));
  expect(signIns).toHaveLength(ACCOUNTS.length);
});

test("a final failure names its account, and saves the other accounts' passwords", async () => {
  failFirstCommit(GrpcStatus.PERMISSION_DENIED);
  const { error, unsavedLoginIds, savedAccounts } = await importAccounts();
  expect(error.message).toBe('Commit failed');
  expect(unsavedLoginIds).toHaveLength(1);
  expect([...unsavedLoginIds, ...savedAccounts.map(({ loginId }) => loginId)].toSorted()).toEqual(
    ACCOUNTS.map(({ loginId }) => loginId)
  );
});
