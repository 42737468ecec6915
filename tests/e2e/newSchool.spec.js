import { randomBytes } from 'node:crypto';
import { fileURLToPath } from 'node:url';

import { execa } from 'execa';

import { enterClassroom } from './support/joining.js';
import { getButton } from './support/locators.js';
import { expect, expectPageHeading, test } from './support/website.js';
import {
  chooseFile,
  createRoster,
  downloadPasswords,
  readDownload,
} from './support/websiteAccounts.js';
import { scanImage } from './support/websiteClassrooms.js';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

async function createSchool(loginId) {
  const options = ['--name', 'Alder School', '--admin-id', loginId, '--admin-name', 'Ms. Nadia'];
  const { stdout } = await execa('npm', ['run', 'school:create', '--', ...options], {
    cwd: ROOT_DIRECTORY,
  });
  return { loginId, password: stdout.match(/^Password: +(\S+)$/m)[1] };
}

test('a new school goes from an empty backend to a class', async ({ openWebsite, openDevice }) => {
  test.slow();
  const idSuffix = randomBytes(4).toString('hex');
  const admin = await createSchool(`admin.${idSuffix}`);

  const { page } = await openWebsite({ account: admin });
  await page.getByRole('link', { name: 'Accounts' }).click();
  await page.getByRole('link', { name: 'Import a spreadsheet' }).click();
  await chooseFile(page, createRoster(idSuffix, ['Zoë Müller', '李伟']));
  await getButton(page, 'Import 2 accounts').click();
  const [student] = await downloadPasswords(page);
  await getButton(page, 'Done').click();
  await expectPageHeading(page, 'Accounts');

  await page.getByRole('link', { name: 'Classrooms' }).click();
  await getButton(page, 'New classroom').click();
  await page.getByLabel('Title').fill('Science 7B');
  await getButton(page, 'Create classroom').click();
  const qrImage = await readDownload(page, 'Download QR');

  const device = await openDevice();
  await scanImage(device, qrImage);
  await enterClassroom(device.page, student);

  await expect(device.page.getByText('Science 7B').filter({ visible: true }).first()).toBeVisible();
});
