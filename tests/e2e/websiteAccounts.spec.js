import { expectScanScreen, expectSignInScreen, submitRoomCode } from './support/joining.js';
import { getButton } from './support/locators.js';
import {
  expect,
  expectAccessiblePage,
  expectPageHeading,
  test as websiteTest,
} from './support/website.js';
import { downloadPasswords, getTableRows, selectAccountAction } from './support/websiteAccounts.js';
import { getTopDialog } from './support/websiteClassrooms.js';

const test = websiteTest.extend({
  async adminPage(
    { school, openWebsite, teacher: _teacher, student: _student, otherStudent: _other },
    provide
  ) {
    const account = await school.addTeacher({ displayName: 'Mr. Anton', isSchoolAdmin: true });
    const { page } = await openWebsite({ account, path: '/accounts' });
    await expect(getTableRows(page, 'Accounts')).toHaveCount(4);
    await provide(page);
  },
});

const getRows = page => getTableRows(page, 'Accounts');

for (const role of ['Student', 'Teacher']) {
  test(`a plain ${role.toLowerCase()} can open no admin page`, async ({ school, openWebsite }) => {
    const { page } = await openWebsite({ account: await school[`add${role}`]() });

    for (const path of ['/accounts', '/accounts/import']) {
      await page.goto(path);
      await expectPageHeading(page, 'No access');
    }
  });
}

test('the list is searched by name', async ({ adminPage: page }) => {
  await page.getByRole('searchbox').fill('MATEO');

  await expect(getRows(page)).toHaveText([/Mateo R\./]);
  await expectAccessiblePage(page);
});

test('"Never signed in" leaves out those who have', async ({ adminPage: page }) => {
  await page.getByRole('radio', { name: 'Never signed in' }).check();

  await expect(getRows(page)).toHaveText([/Amara K\./, /Mateo R\./, /Ms\. Nadia/]);
});

test('an account is added by keyboard, and its message copied', async ({
  adminPage: page,
  school,
}) => {
  await getButton(page, 'Add account').press('Enter');
  await expectAccessiblePage(page);
  await page.keyboard.type('Priya S.');
  await page.keyboard.press('Tab');
  await page.keyboard.type(`priya.${school.schoolId}`);
  await page.keyboard.press('Enter');
  await getButton(page, 'Copy message').press('Enter');

  await expect(getButton(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /Account ID: priya\.\w+\nPassword: \w{10}\n/
  );
  await getButton(page, 'Done').press('Enter');
  await expect(getRows(page)).toHaveCount(5);
});

test('an account ID in use is an error beside its field', async ({
  adminPage: page,
  student,
  otherStudent,
}) => {
  await selectAccountAction(page, student, 'Edit');
  await page.getByLabel('Account ID').fill(otherStudent.loginId);
  await getButton(page, 'Save').click();

  await expect(page.getByLabel('Account ID')).toHaveAccessibleDescription(/already in use/);
});

test('selected accounts are disabled together by keyboard', async ({ adminPage: page }) => {
  await page.getByRole('radio', { name: 'All' }).press('ArrowRight');
  await page.getByRole('checkbox', { name: 'Select all 2 accounts' }).press('Space');
  await expectAccessiblePage(page);
  await getButton(page, 'Disable').press('Enter');
  await getButton(getTopDialog(page), 'Disable').press('Enter');

  await expect(getRows(page)).toHaveText([/Amara K\..*Disabled/, /Mateo R\..*Disabled/]);
});

test("a deleted teacher's classroom is in the admin's list", async ({
  classroom,
  teacher,
  adminPage: page,
}) => {
  await selectAccountAction(page, teacher, 'Delete');
  await expectAccessiblePage(page);
  await getButton(getTopDialog(page), 'Delete').click();
  await expect(page.getByText('1 classroom has a new teacher')).toBeVisible();

  await page.getByRole('link', { name: 'Classrooms' }).click();
  await expect(page.getByRole('heading', { name: 'Classrooms', level: 1 })).toBeVisible();
  await expect(page.locator('tbody tr')).toContainText(classroom.title);
});

test('a reset signs a student out of a running class, and the app says why', async ({
  adminPage: page,
  classroom,
  student,
  teacher,
  joinInBrowser,
  joinInNode,
}) => {
  await joinInNode(teacher);
  const device = await joinInBrowser(student);

  await selectAccountAction(page, student, 'Reset password');
  await getButton(getTopDialog(page), 'Reset').click();

  await expect(device.page.getByText('Your password was changed')).toBeVisible();
  await expectScanScreen(device.page);
  await submitRoomCode(device.page, classroom.roomId);
  await expectSignInScreen(device.page);
  expect(await downloadPasswords(page)).toMatchObject([{ loginId: student.loginId }]);
});
