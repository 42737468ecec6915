import { expect, test } from './support/fixtures.js';
import {
  expectClassroomScreen,
  expectSignInScreen,
  leaveClassroom,
  scanClassroom,
  submitCredentials,
} from './support/joining.js';
import { getButton, getDialog, getHeading } from './support/locators.js';
import { VIEWPORTS } from './support/viewports.js';

test.use({ viewport: VIEWPORTS.phone });

test.describe('after scanning a classroom code', () => {
  let page;

  test.beforeEach(async ({ openDevice, classroom }) => {
    const device = await openDevice();
    await scanClassroom(device, classroom);
    page = device.page;
  });

  test('acceptance check 2: a teacher who signs in gets both role options', async ({ teacher }) => {
    await submitCredentials(page, teacher);

    await expect(page.getByRole('radio', { name: 'Lead teacher' })).toBeVisible();
    await expect(page.getByRole('radio', { name: 'Observing teacher' })).toBeVisible();
  });

  test('a wrong password shows an error and keeps the account ID', async ({ student }) => {
    await submitCredentials(page, { ...student, password: 'wrong-password' });

    await expect(page.getByText('That ID or password isn’t right.')).toBeVisible();
    await expect(page.getByLabel('School account ID')).toHaveValue(student.loginId);
  });

  test('a disabled account is refused', async ({ school }) => {
    await submitCredentials(page, await school.addStudent({ disabled: true }));

    await expect(page.getByText('Account disabled')).toBeVisible();
  });

  test('a short account ID and a short password each show their limit', async () => {
    await submitCredentials(page, { loginId: 'ab', password: '12345' });

    await expect(page.getByText('Use at least 3 characters.')).toBeVisible();
    await expect(page.getByText('Use at least 6 characters.')).toBeVisible();
  });

  test('Sign in is disabled while offline', async () => {
    await page.context().setOffline(true);

    await expect(page.getByRole('alert')).toContainText('No connection');
    await expect(getButton(page, 'Sign in')).toBeDisabled();

    await page.context().setOffline(false);

    await expect(getButton(page, 'Sign in')).toBeEnabled();
  });

  test('"Not you?" on Role choice returns to Sign-in', async ({ teacher }) => {
    await submitCredentials(page, teacher);

    await getButton(page, 'Not you?').tap();

    await expectSignInScreen(page);
  });
});

test('the session survives a restart', async ({ joinInBrowser, student, classroom }) => {
  const device = await joinInBrowser(student);
  await device.page.reload();

  await scanClassroom(device, classroom);

  await expectClassroomScreen(device.page);
});

test('signing out removes the session and the recent classes', async ({
  joinInBrowser,
  student,
  classroom,
}) => {
  const device = await joinInBrowser(student);
  const { page } = device;
  await leaveClassroom(page);
  await expect(getHeading(page, 'Recent classes')).toBeVisible();

  await getButton(page, 'Signed in as Amara K.. Not you?').tap();
  await getButton(getDialog(page, 'Sign out?'), 'Sign out').tap();

  await expect(getHeading(page, 'Recent classes')).toBeHidden();
  await page.reload();
  await scanClassroom(device, classroom);
  await expectSignInScreen(page);
});
