import { setTimeout as delay } from 'node:timers/promises';

import { PRESENCE_TIMEOUT_MS } from '@chalkbell/functions/shared/limits';

import { expect, test } from './support/fixtures.js';
import { enterClassroom, scanClassroom } from './support/joining.js';
import { getButton, getDialog, getRemoteVideo } from './support/locators.js';

test('acceptance check 12: 70 s offline shows the overlay, then Retry and Leave', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
}) => {
  test.slow();
  await joinInNode(teacher);
  const { page, context } = await joinInBrowser(student);
  const reconnectOverlay = getDialog(page, 'Reconnecting…');
  const retryDialog = getDialog(page, 'Couldn’t reconnect');
  await expect(getRemoteVideo(page, teacher)).toBeVisible();

  await context.setOffline(true);
  const [fiftySeconds, seventySeconds] = [delay(50_000), delay(70_000)];

  await expect(reconnectOverlay).toBeVisible();
  await fiftySeconds;
  await expect(reconnectOverlay).toBeVisible();
  await seventySeconds;
  await expect(getButton(retryDialog, 'Retry')).toBeVisible();
  await expect(getButton(retryDialog, 'Leave')).toBeVisible();

  await context.setOffline(false);
  await getButton(retryDialog, 'Retry').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getRemoteVideo(page, teacher)).toBeVisible();
});

test('a short outage recovers by itself and delivers the missed chat', async ({
  joinInBrowser,
  joinInNode,
  teacher,
  student,
}) => {
  const leadSession = await joinInNode(teacher);
  const { page, context } = await joinInBrowser(student);
  await context.setOffline(true);
  await expect(getDialog(page, 'Reconnecting…')).toBeVisible();
  await leadSession.sendChatMessage('Turn to page 12.');

  await context.setOffline(false);

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Turn to page 12.')).toBeVisible();
});

test('a speaker without a signal loses the stage', async ({ joinInBrowser, teacher, student }) => {
  const lead = await joinInBrowser(teacher);
  const { context } = await joinInBrowser(student);
  await getButton(lead.page, `Video: ${student.displayName}`).tap();
  await expect(getRemoteVideo(lead.page, student)).toBeVisible();

  await context.setOffline(true);

  await expect(lead.page.getByTestId('small-video')).toBeHidden({
    timeout: 2 * PRESENCE_TIMEOUT_MS,
  });
  await expect(lead.page.getByTestId(`roster-row-${student.id}`)).toBeHidden();
});

test('the overlay shows until the media link gets its token', async ({
  openDevice,
  joinInNode,
  classroom,
  teacher,
  student,
}) => {
  await joinInNode(teacher);
  const device = await openDevice();
  const { page } = device;
  await page.route('**/mediaToken', route => route.abort());
  await scanClassroom(device, classroom);

  await enterClassroom(page, student);
  await expect(getDialog(page, 'Reconnecting…')).toBeVisible();
  await expect(getRemoteVideo(page, teacher)).toBeHidden();

  await page.unroute('**/mediaToken');
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getRemoteVideo(page, teacher)).toBeVisible();
});
