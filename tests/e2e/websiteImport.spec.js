import writeXlsxFile from 'write-excel-file/node';

import { createTestSchool } from '../support/index.js';
import { getButton } from './support/locators.js';
import {
  expect,
  expectAccessiblePage,
  submitSignIn,
  test as websiteTest,
} from './support/website.js';
import {
  chooseFile,
  createRoster,
  downloadPasswords,
  getTableRows,
  readDownload,
} from './support/websiteAccounts.js';
import { getTopDialog } from './support/websiteClassrooms.js';
import { getCallableUrl, restoreRequests } from './support/websiteNetwork.js';

const test = websiteTest.extend({
  async importPage({ school, openWebsite }, provide) {
    const account = await school.addTeacher({ isSchoolAdmin: true });
    await provide((await openWebsite({ account, path: '/accounts/import' })).page);
  },
});

async function startImport(page, school) {
  await chooseFile(page, createRoster(school.schoolId, ['Zoë Müller', '李伟']));
  await getButton(page, 'Import 2 accounts').press('Enter');
}

test('the template can be imported', async ({ importPage: page }) => {
  await chooseFile(page, await readDownload(page, 'Download template'));

  await expect(getTableRows(page, 'Accounts to import')).toHaveCount(2);
});

test('a workbook without a role column asks for the role', async ({ importPage: page }) => {
  const rows = [
    ['Username', 'First Name', 'Last Name'],
    ['00123', 'Nadia', 'Omar'],
    ['x', 'Mei', 'Lin'],
  ];
  await chooseFile(page, await writeXlsxFile(rows).toBuffer(), 'teachers.xlsx');
  await getButton(page, 'Teachers').press('Enter');

  await expect(getTableRows(page, 'Accounts to import')).toHaveText([/Nadia Omar00123.*Teacher/]);
  await expect(getTableRows(page, 'Skipped rows')).toHaveText([/^3The account ID needs/]);
  await expectAccessiblePage(page);
});

test('a file in a legacy encoding is refused with the fix', async ({ importPage: page }) => {
  await chooseFile(page, Buffer.from(createRoster('latin', ['Zoë Müller']), 'latin1'));

  await expect(page.getByRole('alert')).toContainText('save the file as “CSV UTF-8”');
  await expectAccessiblePage(page);
});

test("another school's ID is reported by its row", async ({ importPage: page, school }) => {
  await createTestSchool().addStudent({ loginId: `s1.${school.schoolId}` });

  await startImport(page, school);

  await expect(getTableRows(page, 'Skipped rows')).toHaveText([/^3.*belongs to another school/]);
  await expectAccessiblePage(page);
});

test('an import whose responses were lost continues with working passwords', async ({
  importPage: page,
  school,
  openWebsite,
}) => {
  await page.route(getCallableUrl('createAccounts'), async route => {
    await route.fetch();
    await route.abort();
  });
  await startImport(page, school);
  await expect(getButton(page, 'Continue')).toBeVisible({ timeout: 60_000 });
  await expectAccessiblePage(page);
  await restoreRequests(page);

  await getButton(page, 'Continue').click();
  const [student] = await downloadPasswords(page);

  const { page: studentPage } = await openWebsite();
  await submitSignIn(studentPage, student);
  await expect(studentPage.getByText('Zoë Müller').first()).toBeVisible();
});

test('leaving asks first, and the list then names the unsaved passwords', async ({
  importPage: page,
  school,
}) => {
  await startImport(page, school);
  await expect(getButton(page, 'Download CSV')).toBeVisible();

  await page.getByRole('link', { name: 'Accounts' }).click();
  await getButton(getTopDialog(page), 'Leave').click();

  await expect(page.getByText('Nobody has the passwords of 2 accounts')).toBeVisible();
  await expectAccessiblePage(page);
});

test('printing gives a slip for each new password and nothing else', async ({
  importPage: page,
  school,
}) => {
  await startImport(page, school);

  await getButton(page, 'Print slips').click();
  await getButton(page, 'Yes, they printed').click();
  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('heading')).toHaveText(['Zoë Müller', '李伟']);
});

test('slips that did not print leave the passwords unsaved', async ({
  importPage: page,
  school,
}) => {
  await startImport(page, school);
  await getButton(page, 'Print slips').click();
  await getButton(page, 'Not yet').click();

  await getButton(page, 'Done').click();

  await expect(getTopDialog(page)).toContainText('printed or copied 2 passwords');
});

test('slips that printed count as saved', async ({ importPage: page, school }) => {
  await startImport(page, school);
  await getButton(page, 'Print slips').click();
  await getButton(page, 'Yes, they printed').click();

  await getButton(page, 'Done').click();

  await expect(page).toHaveURL(/\/accounts$/);
});

test('the idle sign-out is announced, and then counts the unsaved passwords', async ({
  importPage: page,
  school,
}) => {
  await startImport(page, school);
  await expect(page.getByText('After 30 minutes without activity')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 31 * 60_000);
  await page.mouse.click(1, 1);

  await expect(page.getByText('2 new passwords hadn’t been saved')).toBeVisible();
});
