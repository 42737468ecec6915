import { setAccountsDisabled } from '@chalkbell/client/admin/adminActions';
import { endClassroom } from '@chalkbell/client/callables';

import { startBroadcast, storeViewers } from '../support/broadcasts.js';
import { createTestSchool, signIn } from '../support/index.js';
import {
  BROADCAST_FIXTURES,
  expectPlayback,
  expectViewerMessage,
  goLive,
} from './support/broadcast.js';
import { expectScanScreen } from './support/joining.js';
import { getButton, getDialog } from './support/locators.js';
import {
  expect,
  expectAccessiblePage,
  submitSignIn,
  test as websiteTest,
} from './support/website.js';

const test = websiteTest.extend(BROADCAST_FIXTURES);

test('acceptance check 10: the front camera turns the flash off and disables its button', async ({
  teacher,
  scanInBrowser,
}) => {
  const { page } = await scanInBrowser(teacher);
  await goLive(page);
  await getButton(page, 'Switch camera').tap();
  await getButton(page, 'Flash off').tap();
  await expect(getButton(page, 'Flash on')).toBeEnabled();

  await getButton(page, 'Switch camera').tap();

  await expect(getButton(page, 'Flash on')).toBeHidden();
  await expect(getButton(page, 'No flash')).toBeDisabled();
});

test('a student follows the invitation and watches from "Go live" to End', async ({
  teacher,
  student,
  classroom,
  scanInBrowser,
  openWebsite,
}) => {
  const { page: viewer } = await openWebsite({ path: `/join/${classroom.roomId}` });
  await viewer.getByRole('link', { name: 'Watch the broadcast' }).click();
  await submitSignIn(viewer, student);
  await expectViewerMessage(viewer, 'Waiting for the teacher');
  await expectAccessiblePage(viewer);

  const { page } = await scanInBrowser(teacher);
  await goLive(page);
  await expectPlayback(viewer);
  await expect(page.getByText('1 watching')).toBeVisible();
  await expectAccessiblePage(viewer);

  await getButton(page, 'End').tap();
  await getButton(getDialog(page, 'End the broadcast?'), 'End').tap();
  await expectScanScreen(page);
  await expectViewerMessage(viewer, 'The broadcast has ended');
});

test.describe('a viewer of a live broadcast', () => {
  let broadcaster, page, context;

  test.beforeEach(async ({ teacher, student, classroom, openViewer }) => {
    broadcaster = await startBroadcast(teacher, classroom);
    ({ page, context } = await openViewer(student));
    await expectPlayback(page);
  });

  test('starts muted, and a tap unmutes', async () => {
    await expect(page.locator('video')).toHaveJSProperty('muted', true);
    await getButton(page, 'Tap to unmute').click();
    await expect(page.locator('video')).toHaveJSProperty('muted', false);
  });

  test('enters and leaves full screen', async () => {
    await getButton(page, 'Full screen').click();
    await expect(page.locator('section:fullscreen')).toBeVisible();
    await getButton(page, 'Exit full screen').click();
    await expect(page.locator('section:fullscreen')).toBeHidden();
  });

  test('sees a pause while the teacher is in the background', async () => {
    broadcaster.setInBackground(true);
    await expectViewerMessage(page, 'The broadcast is paused');
    broadcaster.setInBackground(false);
    await expectPlayback(page);
  });

  test('reconnects after a network drop', async () => {
    await context.setOffline(true);
    await expectViewerMessage(page, 'Reconnecting…');
    await context.setOffline(false);
    await expectPlayback(page, { timeout: 60_000 });
  });

  test('gets the next broadcast without reloading', async ({ teacher, classroom }) => {
    await broadcaster.leave();
    await expectViewerMessage(page, 'The broadcast has ended');
    await startBroadcast(teacher, classroom);
    await expectPlayback(page);
  });

  test('is told when the classroom ends for good', async ({ teacher, classroom }) => {
    await endClassroom(await signIn(teacher), { roomId: classroom.roomId });
    await expectViewerMessage(page, 'This class has ended');
  });

  test('is signed out when their account is disabled', async ({ school, student }) => {
    const admin = await signIn(await school.addTeacher({ isSchoolAdmin: true }));
    await setAccountsDisabled(admin, [student], true);
    await expect(page.getByText('Account disabled')).toBeVisible();
    await expect(page.locator('video')).toHaveCount(0);
  });
});

test('a viewer of a full broadcast gets in once a lease expires', async ({
  teacher,
  student,
  classroom,
  openViewer,
}) => {
  await startBroadcast(teacher, classroom);
  const expireOneLease = await storeViewers(classroom);
  const { page } = await openViewer(student);
  await expectViewerMessage(page, 'This broadcast is full');
  await expectAccessiblePage(page);

  await expireOneLease();
  await expectPlayback(page, { timeout: 60_000 });
});

test('an account of another school cannot watch', async ({ teacher, classroom, openViewer }) => {
  await startBroadcast(teacher, classroom);
  const { page } = await openViewer(await createTestSchool().addStudent());
  await expectViewerMessage(page, 'You can’t watch this broadcast');
});
