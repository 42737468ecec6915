import { readFile } from 'node:fs/promises';

import { formatRoomCode } from '@chalkbell/functions/shared/roomCode';

import { enterClassroom, expectScanScreen, expectSignInScreen } from './support/joining.js';
import { getButton } from './support/locators.js';
import { expect, expectAccessiblePage, expectPageHeading, test } from './support/website.js';
import { getTopDialog, scanImage } from './support/websiteClassrooms.js';
import { failRequests, getCallableUrl, restoreRequests } from './support/websiteNetwork.js';

const getPagePath = ({ roomId }) => `/classrooms/${roomId}`;
const getJoinPath = ({ roomId }) => `/join/${formatRoomCode(roomId)}`;
const readClipboard = page => page.evaluate(() => navigator.clipboard.readText());

async function copyInvitation(page) {
  await getButton(page, 'Share invitation').click();
  await getButton(page, 'Copy message').click();
  await expect(getButton(page, 'Copied')).toBeVisible();
  return readClipboard(page);
}

test('a student joins a new classroom by scanning its downloaded QR image', async ({
  openWebsite,
  openDevice,
  teacher,
  student,
}) => {
  const { page } = await openWebsite({ account: teacher });
  await getButton(page, 'New classroom').click();
  await page.getByLabel('Title').fill('Biology 8C');
  await getButton(page, 'Create classroom').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Download QR').click(),
  ]);

  const device = await openDevice();
  await scanImage(device, await readFile(await download.path()));
  await enterClassroom(device.page, student);

  await expect(device.page.getByText('Biology 8C').filter({ visible: true }).first()).toBeVisible();
  expect(download.suggestedFilename()).toMatch(/^Biology 8C \w{4}-\w{4}\.png$/);
});

test('the app reads the QR code on the page', async ({
  openWebsite,
  openDevice,
  teacher,
  classroom,
}) => {
  const { page } = await openWebsite({ account: teacher, path: getPagePath(classroom) });
  const image = await page.getByRole('img', { name: 'QR code of Science 7B' }).screenshot();

  const device = await openDevice();
  await scanImage(device, image);

  await expectSignInScreen(device.page);
});

test('printing gives one sheet with the poster only', async ({ openWebsite, school, teacher }) => {
  const classroom = await school.addClassroom({ title: 'Science '.repeat(25) });
  const { page } = await openWebsite({ account: teacher, path: getPagePath(classroom) });
  await expect(getButton(page, 'Print')).toBeVisible();

  await page.emulateMedia({ media: 'print' });

  await expect(page.getByRole('img', { name: 'QR code of Science' })).toBeVisible();
  await expect(page.getByRole('main')).toBeHidden();
  const pdf = await page.pdf({ format: 'Letter' });
  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test("the invitation's link opens the class without an account", async ({
  openWebsite,
  teacher,
  classroom,
}) => {
  const { page } = await openWebsite({ account: teacher, path: getPagePath(classroom) });
  const [link] = (await copyInvitation(page)).match(/http\S+/);
  await expectAccessiblePage(page);

  const { page: familyPage } = await openWebsite({ path: link });

  await expectPageHeading(familyPage, 'Science 7B');
  await expect(familyPage.getByRole('link', { name: 'Open in Chalkbell' })).toHaveAttribute(
    'href',
    `chalkbell://join/${classroom.roomId}`
  );
  await expect(familyPage.getByRole('link', { name: 'Install for' })).toHaveCount(2);
  await expectAccessiblePage(familyPage);
});

test('the app reads a pasted invitation whose title looks like a code', async ({
  openWebsite,
  openDevice,
  school,
  teacher,
}) => {
  const classroom = await school.addClassroom({ title: 'MATH-2027' });
  const { page } = await openWebsite({ account: teacher, path: getPagePath(classroom) });
  const invitation = await copyInvitation(page);
  const { page: appPage } = await openDevice();
  await expectScanScreen(appPage);

  await getButton(appPage, 'Type a room code').tap();
  await appPage.getByRole('textbox', { name: 'Room code' }).fill(invitation);
  await getButton(appPage, 'Continue').tap();

  await expectSignInScreen(appPage);
});

test('the email link carries the whole invitation', async ({ openWebsite, school, teacher }) => {
  const classroom = await school.addClassroom({ title: 'Q&A #1 + more?' });
  const { page } = await openWebsite({ account: teacher, path: getPagePath(classroom) });
  const invitation = await copyInvitation(page);

  const href = await getTopDialog(page).getByRole('link', { name: 'Email' }).getAttribute('href');

  expect(new URL(href).searchParams.get('body')).toBe(invitation.replaceAll('\n', '\r\n'));
});

test('the link of an ended class says so', async ({ openWebsite, school }) => {
  const classroom = await school.addClassroom({ state: 'ended' });

  const { page } = await openWebsite({ path: getJoinPath(classroom) });

  await expectPageHeading(page, 'This class has ended');
  await expect(page.getByRole('link', { name: 'Open in Chalkbell' })).toBeHidden();
  await expectAccessiblePage(page);
});

for (const code of ['0000-0000', 'not-a-code']) {
  test(`the link with the code ${code} names no class`, async ({ openWebsite }) => {
    const { page } = await openWebsite({ path: `/join/${code}` });

    await expectPageHeading(page, 'No class has this code');
    await expectAccessiblePage(page);
  });
}

test('a failed lookup can be retried', async ({ openWebsite, classroom }) => {
  const { page } = await openWebsite();
  await failRequests(page, getCallableUrl('getClassroomSummary'));
  await page.goto(getJoinPath(classroom));
  await expectPageHeading(page, 'Couldn’t open the invitation');

  await restoreRequests(page);
  await getButton(page, 'Try again').click();

  await expectPageHeading(page, 'Science 7B');
});

test('a student finds a class by its code', async ({ openWebsite, student, classroom }) => {
  const { page } = await openWebsite({ account: student });
  await expectPageHeading(page, 'Join your class');
  await expectAccessiblePage(page);

  await page.getByLabel('Room code').fill(classroom.roomId.toLowerCase());
  await page.keyboard.press('Enter');

  await expectPageHeading(page, 'Science 7B');
});
