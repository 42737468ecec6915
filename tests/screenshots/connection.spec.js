import { RECONNECT_TIMEOUT_MS } from '@chalkbell/functions/shared/limits';

import { getDialog, getRemoteVideo } from '../e2e/support/locators.js';
import { expect, test } from './support/fixtures.js';

test('connection lost', async ({ teacher, student, joinInBrowser, joinInNode, capture }) => {
  await joinInNode(teacher);
  const { page, context } = await joinInBrowser(student);
  await expect(getRemoteVideo(page, teacher)).toBeVisible();

  await context.setOffline(true);
  await expect(getDialog(page, 'Reconnecting…')).toBeVisible();
  await capture(page, 'reconnecting');

  await expect(getDialog(page, 'Couldn’t reconnect')).toBeVisible({
    timeout: 2 * RECONNECT_TIMEOUT_MS,
  });
  await capture(page, 'reconnect-failed');
});
