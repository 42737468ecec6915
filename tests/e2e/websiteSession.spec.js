import { firestore } from '../support/index.js';
import { getButton } from './support/locators.js';
import {
  expect,
  expectAccessiblePage,
  expectPageHeading,
  submitSignIn,
  test,
  WEBSITE_VIEWPORTS,
} from './support/website.js';
import { getTopDialog } from './support/websiteClassrooms.js';

const MINUTE_MS = 60_000;

async function submitPasswordChange(page, currentPassword, newPassword, repeated = newPassword) {
  await page.getByLabel('Current password').fill(currentPassword);
  await page.getByLabel('New password', { exact: true }).fill(newPassword);
  await page.getByLabel('New password again').fill(repeated);
  await getButton(page, 'Change password').click();
}

test('a wrong password is refused beside the field', async ({ openWebsite, teacher }) => {
  const { page } = await openWebsite();

  await submitSignIn(page, { ...teacher, password: 'not-the-password' });

  await expect(page.getByLabel('Password', { exact: true })).toHaveAccessibleDescription(
    'That ID or password isn’t right.'
  );
  await expectAccessiblePage(page);
});

test('signing in returns to the requested page', async ({ openWebsite, teacher, classroom }) => {
  const { page } = await openWebsite({ account: teacher, path: `/classrooms/${classroom.roomId}` });

  await expectPageHeading(page, 'Science 7B');
});

test('a session survives a reload but not its tab', async ({ openWebsite, teacher }) => {
  const { page, context } = await openWebsite({ account: teacher });
  await page.reload();
  await expectPageHeading(page, 'Classrooms');

  const nextPage = await context.newPage();
  await page.close();
  await nextPage.goto('/classrooms');

  await expectPageHeading(nextPage, 'Sign in');
});

test('signing out leaves nothing of the account', async ({ openWebsite, teacher, classroom }) => {
  const { page } = await openWebsite({ account: teacher, path: `/classrooms/${classroom.roomId}` });

  await getButton(page, 'Sign out').click();

  await expectPageHeading(page, 'Sign in');
  const readStorage = () => page.evaluate('JSON.stringify([sessionStorage, localStorage])');
  await expect.poll(readStorage).not.toContain(teacher.id);
});

test('the next account starts at its own home', async ({ openWebsite, teacher, student }) => {
  const { page } = await openWebsite({ account: teacher });
  await getButton(page, 'Sign out').click();

  await submitSignIn(page, student);

  await expectPageHeading(page, 'Join your class');
});

test('a click after 30 idle minutes signs out and says why', async ({ openWebsite, teacher }) => {
  const { page } = await openWebsite({ account: teacher });

  await page.clock.setSystemTime(Date.now() + 31 * MINUTE_MS);
  await page.mouse.click(1, 1);

  await expect(page.getByText('signed out after 30 minutes without activity')).toBeVisible();
});

test('a tab that is reopened after 30 minutes is signed out', async ({ openWebsite, teacher }) => {
  const { page } = await openWebsite({ account: teacher });
  await page.goto('about:blank');

  await page.clock.setSystemTime(Date.now() + 31 * MINUTE_MS);
  await page.goBack();

  await expect(page.getByText('without activity')).toBeVisible();
});

test('activity keeps the session', async ({ openWebsite, teacher }) => {
  const { page } = await openWebsite({ account: teacher });

  for (const elapsedMinutes of [20, 40]) {
    await page.clock.setSystemTime(Date.now() + elapsedMinutes * MINUTE_MS);
    await page.mouse.click(1, 1);
  }
  await page.reload();

  await expectPageHeading(page, 'Classrooms');
});

test('disabling an account signs its open page out', async ({ openWebsite, teacher }) => {
  const { page } = await openWebsite({ account: teacher });

  await firestore.doc(`accounts/${teacher.id}`).update({ disabled: true });

  await expect(page.getByText('Account disabled.')).toBeVisible();
  await expectPageHeading(page, 'Sign in');
});

test('a student can open no teacher page', async ({ openWebsite, student, classroom }) => {
  const { page } = await openWebsite({ account: student });

  for (const path of ['/classrooms', `/classrooms/${classroom.roomId}`]) {
    await page.goto(path);
    await expect(page.getByText('This page is for teachers')).toBeVisible();
  }

  await expect(page.getByRole('link', { name: 'Classrooms' })).toBeHidden();
  await expectAccessiblePage(page);
});

test.describe('changing the password', () => {
  test('keeps this tab signed in with its data', async ({ openWebsite, teacher, classroom }) => {
    const { page } = await openWebsite({ account: teacher, path: '/password' });

    await submitPasswordChange(page, teacher.password, 'a new password');

    await expect(page.getByText('Password changed')).toBeVisible();
    await page.getByRole('link', { name: 'Classrooms' }).click();
    await expect(page.getByRole('link', { name: `Open ${classroom.title}` })).toBeVisible();
  });

  test('makes another computer sign in with the new one', async ({ openWebsite, teacher }) => {
    const { page: otherPage } = await openWebsite({ account: teacher });
    const { page } = await openWebsite({ account: teacher, path: '/password' });

    await submitPasswordChange(page, teacher.password, 'a new password');

    await expectPageHeading(otherPage, 'Sign in');
    await submitSignIn(otherPage, { ...teacher, password: 'a new password' });
    await expectPageHeading(otherPage, 'Classrooms');
  });

  test('needs the current one', async ({ openWebsite, student }) => {
    const { page } = await openWebsite({ account: student, path: '/password' });

    await submitPasswordChange(page, 'not-the-password', 'a new password');

    await expect(page.getByText('That isn’t your current password.')).toBeVisible();
    await expectAccessiblePage(page);
  });

  test('needs the new one twice', async ({ openWebsite, student }) => {
    const { page } = await openWebsite({ account: student, path: '/password' });

    await submitPasswordChange(page, student.password, 'a new password', 'a new pasword');

    await expect(page.getByText('The two new passwords don’t match.')).toBeVisible();
  });
});

test('the first Tab reaches a link that skips the sidebar', async ({ openWebsite, teacher }) => {
  const { page } = await openWebsite({ account: teacher });
  await page.goto('/');
  await expectPageHeading(page, 'Classrooms');

  await page.keyboard.press('Tab');
  await expect(page.getByRole('link', { name: 'Skip to content' })).toBeInViewport();
  await page.keyboard.press('Enter');
  await page.keyboard.press('Tab');

  await expect(getButton(page, 'New classroom')).toBeFocused();
});

test('on a phone, the menu opens a page and focuses it', async ({ openWebsite, teacher }) => {
  const { page } = await openWebsite({ account: teacher, viewport: WEBSITE_VIEWPORTS.phone });
  await getButton(page, 'Menu').click();
  await expectAccessiblePage(page);

  await getTopDialog(page).getByRole('link', { name: 'Change password' }).click();

  await expectPageHeading(page, 'Change password');
  await expect(page.getByRole('main')).toBeFocused();
});

test('an unknown address offers the way home', async ({ openWebsite }) => {
  const { page } = await openWebsite({ path: '/unknown' });
  await expectPageHeading(page, 'Page not found');
  await expectAccessiblePage(page);

  await page.getByRole('link', { name: 'Go to your home page' }).click();

  await expectPageHeading(page, 'Sign in');
});
