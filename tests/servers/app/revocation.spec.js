import { setAccountsDisabled } from '@chalkbell/client/admin/adminActions';
import { expect } from '@playwright/test';

import { signIn } from '../../support/index.js';
import { expectDecodedFrames, expectNoPackets } from '../support/mediaStatistics.js';
import { test } from './fixtures.js';

async function disableAccount(school, account) {
  const backend = await signIn(await school.addTeacher({ isSchoolAdmin: true }));
  await setAccountsDisabled(backend, [account], true);
}

test('disabling an account moves the rest of the class to a new media room', async ({
  school,
  janus,
  joinInBrowser,
  teacher,
  student,
  otherStudent,
}) => {
  const [, removedPage, remainingPage] = await Promise.all(
    [teacher, student, otherStudent].map(joinInBrowser)
  );
  await expectDecodedFrames(removedPage);
  const [oldRoomId] = await janus.listRoomIds();

  await disableAccount(school, student);

  expect(await janus.listRoomIds()).not.toContain(oldRoomId);
  await expect(removedPage.getByText('Account disabled')).toBeVisible();
  await expectNoPackets(removedPage, 'video');
  await expect.poll(() => janus.listFeedIds()).toHaveLength(1);
  await expectDecodedFrames(remainingPage);
});
