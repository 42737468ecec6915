import {
  addAdmin,
  createRequest,
  createReset,
  createUpdate,
  REVOKING_CALLS,
} from './adminSupport.js';
import { expectRefusal } from './harness.js';

const ADMIN_CALLS = [
  ...REVOKING_CALLS.map(([name, , createInput]) => [name, createInput]),
  ['createAccounts', () => ({ batchId: 'import', accounts: [createRequest()] })],
  ['confirmPasswordsSaved', ({ id }) => ({ batchId: 'import', accountIds: [id] })],
];

let server;
let student;

beforeEach(async () => {
  server = await addAdmin();
  student = await server.school.addStudent();
});

describe.each(ADMIN_CALLS)('%s', (name, createInput) => {
  test.each(['addStudent', 'addTeacher'])('refuses an account from %s', async addAccount => {
    const caller = await server.school[addAccount]();
    await expectRefusal(server.call(name, caller, createInput(student)), 'admin-required');
  });
});

describe.each(REVOKING_CALLS)('%s', (name, _reason, createInput) => {
  test("refuses another school's account and leaves it unchanged", async () => {
    const other = await server.createOtherSchool().addStudent();
    const expectedAccount = await server.readAccount(other);
    await expectRefusal(server.callAsAdmin(name, createInput(other)), 'other-school');
    expect(await server.readAccount(other)).toEqual(expectedAccount);
  });

  test("refuses the admin's own account", async () => {
    await expectRefusal(server.callAsAdmin(name, createInput(server.admin)), 'own-account');
  });

  test('can be repeated', async () => {
    await server.callAsAdmin(name, createInput(student));
    await expect(server.callAsAdmin(name, createInput(student))).resolves.not.toThrow();
  });
});

test('two admins who disable each other at once leave one enabled', async () => {
  const admins = [server.admin, await server.school.addTeacher({ isSchoolAdmin: true })];
  const disable = (caller, { id }) =>
    server.call('setAccountsDisabled', caller, { accountIds: [id], disabled: true });
  await Promise.allSettled([disable(admins[0], admins[1]), disable(admins[1], admins[0])]);
  const accounts = await Promise.all(admins.map(server.readAccount));
  expect(accounts.filter(account => !account.disabled)).toHaveLength(1);
});

test('an enabled account signs in with the password that it had', async () => {
  await server.callAsAdmin('setAccountsDisabled', { accountIds: [student.id], disabled: true });
  await server.callAsAdmin('setAccountsDisabled', { accountIds: [student.id], disabled: false });
  await expect(server.signIn(student)).resolves.toBeDefined();
});

test('a reset replaces the password', async () => {
  await server.callAsAdmin('resetPasswords', createReset(student, 'new-password'));
  await expectRefusal(server.signIn(student), 'wrong-credentials');
  await expect(server.signIn({ ...student, password: 'new-password' })).resolves.toBeDefined();
});

test("a deleted account's id can be used again", async () => {
  await server.callAsAdmin('deleteAccounts', { accountIds: [student.id] });
  await expect(server.school.addStudent({ loginId: student.loginId })).resolves.toBeDefined();
});

test('a changed account id keeps the password and frees the old id', async () => {
  await server.callAsAdmin('updateAccount', createUpdate(student, { loginId: 'renamed' }));
  await expect(server.signIn({ ...student, loginId: 'renamed' })).resolves.toBeDefined();
  await expectRefusal(server.signIn(student), 'wrong-credentials');
});

test("an account id cannot be changed to another account's", async () => {
  const { loginId } = await server.createOtherSchool().addStudent();
  const update = createUpdate(student, { loginId });
  await expectRefusal(server.callAsAdmin('updateAccount', update), 'login-id-taken');
});

describe("a teacher's classrooms", () => {
  let teacher;
  let readClassroom;

  beforeEach(async () => {
    teacher = await server.school.addTeacher();
    const { roomId } = await server.school.addClassroom({ owner: teacher });
    readClassroom = async () => (await server.firestore.doc(`classrooms/${roomId}`).get()).data();
  });

  const deleteTeacher = newOwner =>
    server.callAsAdmin('deleteAccounts', { accountIds: [teacher.id], newOwnerId: newOwner?.id });

  test('go to the admin when the teacher is deleted', async () => {
    expect(await deleteTeacher()).toEqual({ transferredClassroomCount: 1 });
    expect(await readClassroom()).toMatchObject({
      ownerTeacherId: server.admin.id,
      ownerName: 'Mr. Anton',
    });
  });

  test('go to the chosen teacher when the teacher becomes a student', async () => {
    const { id: newOwnerId } = await server.school.addTeacher();
    await server.callAsAdmin(
      'updateAccount',
      createUpdate(teacher, { role: 'student', newOwnerId })
    );
    expect((await readClassroom()).ownerTeacherId).toBe(newOwnerId);
  });

  test.each([
    ['a student', () => student],
    ['the deleted teacher', () => teacher],
    ["another school's teacher", () => server.createOtherSchool().addTeacher()],
  ])('cannot go to %s', async (_description, getNewOwner) => {
    await expectRefusal(deleteTeacher(await getNewOwner()), 'invalid-input');
  });

  test("show the teacher's new name", async () => {
    await server.callAsAdmin('updateAccount', createUpdate(teacher, { displayName: 'Ms. Omar' }));
    expect((await readClassroom()).ownerName).toBe('Ms. Omar');
  });
});
