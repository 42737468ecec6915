import { hashPassword } from '@chalkbell/functions/src/accounts/passwords';
import { createSchool } from '@chalkbell/functions/src/schools/createSchool';

import { addAdmin, createRequest } from './adminSupport.js';
import { expectRefusal, readAll } from './harness.js';

let server;

beforeEach(async () => {
  server = await addAdmin();
});

async function createOne(fields, batchId = 'first') {
  const accounts = [createRequest(fields)];
  const [result] = await server.callAsAdmin('createAccounts', { batchId, accounts });
  return result;
}

test("a created account signs in to the admin's school", async () => {
  await createOne({ schoolId: 'another-school' });
  const { account } = await server.signIn(createRequest());
  expect(account.schoolId).toBe(server.admin.schoolId);
});

test('a second import resets no password', async () => {
  await createOne();
  const result = await createOne({ loginId: 'AMARA.K', password: 'second-password' }, 'second');
  expect(result.status).toBe('exists');
  await expect(server.signIn(createRequest())).resolves.toBeDefined();
});

test('a second import adds the classes of the same person', async () => {
  const account = await createOne({ groups: ['7B'] });
  await createOne({ groups: ['Choir'] }, 'second');
  expect((await server.readAccount(account)).groups).toEqual(['7B', 'Choir']);
});

test('a second import with another name changes nothing and names the holder', async () => {
  const account = await createOne();
  const result = await createOne({ displayName: 'Amir K.', groups: ['8C'] }, 'second');
  expect(result.existingAccount.displayName).toBe('Amara K.');
  expect(await server.readAccount(account)).toMatchObject({ displayName: 'Amara K.', groups: [] });
});

test('a call that is repeated after a lost response reports the same result', async () => {
  const firstResult = await createOne();
  expect(await createOne()).toEqual(firstResult);
});

test('two concurrent imports create an account once', async () => {
  const results = await Promise.all([createOne({}, 'first'), createOne({}, 'second')]);
  expect(results.map(({ status }) => status).toSorted()).toEqual(['created', 'exists']);
});

test("another school's id is refused, and reveals nothing of its account", async () => {
  const other = await server.createOtherSchool().addStudent({ loginId: 'amara.k' });
  expect(await createOne()).toEqual({ status: 'other-school' });
  await expect(server.signIn(other)).resolves.toMatchObject({ account: { id: other.id } });
});

test('a student cannot be an admin', async () => {
  await expectRefusal(createOne({ isSchoolAdmin: true }), 'invalid-input');
});

describe('a generated password', () => {
  let account;
  const readBatchId = async () => (await server.readAccount(account)).unsavedPasswordBatchId;
  const confirmSaved = (caller, batchId) =>
    server.call('confirmPasswordsSaved', caller, { batchId, accountIds: [account.id] });

  beforeEach(async () => {
    account = await createOne();
  });

  test('is unsaved until the admin confirms it', async () => {
    expect(await readBatchId()).toBe('first');
    await confirmSaved(server.admin, 'first');
    expect(await readBatchId()).toBeNull();
  });

  test('stays unsaved when another batch is confirmed', async () => {
    await confirmSaved(server.admin, 'earlier');
    expect(await readBatchId()).toBe('first');
  });

  test("stays unsaved when another school's admin confirms it", async () => {
    await confirmSaved(
      await server.createOtherSchool().addTeacher({ isSchoolAdmin: true }),
      'first'
    );
    expect(await readBatchId()).toBe('first');
  });

  test('counts as saved once the account signs in', async () => {
    await server.signIn(createRequest());
    expect(await readBatchId()).toBeNull();
  });
});

test('a school is not created when its admin cannot be', async () => {
  const passwordHash = await hashPassword('first-password');
  const adminFields = { loginId: server.admin.loginId, displayName: 'Ms. Nadia', passwordHash };
  const creation = createSchool(server.services, { name: 'Alder' }, adminFields);
  await expectRefusal(creation, 'login-id-taken');
  expect(
    await readAll(server.firestore.collection('schools').where('name', '==', 'Alder'))
  ).toEqual([]);
});
