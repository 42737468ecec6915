import { getStudentName } from '../../dev/students/names.js';
import { getButton } from '../e2e/support/locators.js';
import { chooseFile, createRoster, selectAccountAction } from '../e2e/support/websiteAccounts.js';
import { getTopDialog } from '../e2e/support/websiteClassrooms.js';
import {
  failRequests,
  FIRESTORE_URL,
  getCallableUrl,
  restoreRequests,
  stallRequests,
} from '../e2e/support/websiteNetwork.js';
import { firestore } from '../support/index.js';
import { expect, test } from './support/website.js';

const createNames = count => Array.from({ length: count }, (_, index) => getStudentName(index));

async function openAsAdmin({ school, openWebsite, capturePage }, path) {
  await firestore.doc(`schools/${school.schoolId}`).set({ name: 'Alder School' });
  const account = await school.addTeacher({ displayName: 'Mr. Anton', isSchoolAdmin: true });
  const { page } = await openWebsite({ account, path });

  /** Captures the page once `text` is on it. */
  async function capture(name, text) {
    await expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
    await capturePage(page, name);
  }
  return { page, capture };
}

test('account list', async ({ school, openWebsite, capturePage }) => {
  const { page, capture } = await openAsAdmin({ school, openWebsite, capturePage }, '/accounts');
  await capture('list-empty', 'Add your students and teachers');

  const teacher = await school.addTeacher({ displayName: 'Ms. Nadia', groups: ['7A', '7B'] });
  await Promise.all(
    createNames(7).map((displayName, index) =>
      school.addStudent({ displayName, groups: [index % 2 ? '7A' : '7B'], disabled: index === 2 })
    )
  );
  await capture('list', '9 accounts');
  await page.getByRole('checkbox', { name: 'Select all' }).check();
  await capture('list-selected', '8 selected');
  await page.getByRole('searchbox').fill('Quentin');
  await capture('list-no-match', 'No accounts match');
  await getButton(page, 'Show all accounts').click();

  await getButton(page, 'Add account').click();
  await getButton(getTopDialog(page), 'Add account').click();
  await capture('add-invalid', 'The name is missing');
  await page.keyboard.press('Escape');
  await selectAccountAction(page, teacher, 'Edit');
  await capture('edit', 'Edit account');
  await page.keyboard.press('Escape');
  await selectAccountAction(page, teacher, 'Delete');
  await capture('delete', 'Give their classrooms to');
  await page.keyboard.press('Escape');

  await selectAccountAction(page, teacher, 'Reset password');
  await capture('reset', 'The old password stops working');
  await getButton(getTopDialog(page), 'Reset').click();
  await capture('reset-done', 'Save 1 new password');
  await getButton(page, 'Done').click();
  await capture('leave', 'Leave without the passwords?');
  await getButton(getTopDialog(page), 'Leave').click();
  await capture('list-unsaved', 'Nobody has the password');
});

test('account list without a connection', async ({ school, openWebsite, capturePage }) => {
  const { page, capture } = await openAsAdmin({ school, openWebsite, capturePage }, '/password');
  const accountsLink = page.getByRole('link', { name: 'Accounts' });
  await expect(accountsLink).toBeVisible();
  await stallRequests(page, FIRESTORE_URL);
  await accountsLink.click();
  await expect(page.getByRole('status', { name: 'Loading accounts' })).toBeVisible();
  await capturePage(page, 'list-loading');

  await page.goBack();
  await failRequests(page, '**/*:runAggregationQuery*');
  await accountsLink.click();
  await capture('list-failed', 'Couldn’t load the accounts');
});

test('account import', async ({ school, openWebsite, capturePage }) => {
  const path = '/accounts/import';
  const { page, capture } = await openAsAdmin({ school, openWebsite, capturePage }, path);
  await capture('import', 'Drop a spreadsheet here');
  await chooseFile(page, Buffer.from(createRoster('latin', ['Zoë O.']), 'latin1'));
  await capture('import-refused', 'Couldn’t import roster.csv');
  await chooseFile(page, 'Username,Name\namara.k,Amara K.');
  await capture('import-role', 'Who is in this file?');
  await getButton(page, 'Choose another file').click();
  await chooseFile(page, createRoster(school.schoolId, ['JosÃ© R.', '', ...createNames(6)]));
  await capture('import-preview', 'Check the accounts');

  await failRequests(page, getCallableUrl('createAccounts'));
  await getButton(page, 'Import 6 accounts').click();
  await capture('import-failed', 'Couldn’t connect');
  await restoreRequests(page);
  const requestPromise = new Promise(resolve => {
    page.route(getCallableUrl('createAccounts'), resolve);
  });
  await getButton(page, 'Continue').click();
  await capture('import-running', 'Keep this tab open');
  await (await requestPromise).continue();
  await capture('import-done', 'Save 6 new passwords');

  await getButton(page, 'Print slips').click();
  await capture('slips-question', 'Did the slips print?');
  await getButton(page, 'Yes, they printed').click();
  await page.emulateMedia({ media: 'print' });
  await capture('slips', 'Keep this slip private');
});
