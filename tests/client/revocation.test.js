import { setAccountsDisabled } from '@chalkbell/client/admin/adminActions';

import { signIn } from '../support/index.js';
import { closeSessionsAfterEach, startLesson } from './support.js';

closeSessionsAfterEach();

async function disableAccount(school, account) {
  const backend = await signIn(await school.addTeacher({ isSchoolAdmin: true }));
  await setAccountsDisabled(backend, [account], true);
}

test("a disabled student's session closes with the reason", async () => {
  const { school, joinStudent } = await startLesson();
  const student = await joinStudent();
  await disableAccount(school, student);
  expect(await student.waitForState(state => state.closeReason)).toBe('account-disabled');
});

test('the lead publishes again after an account is removed from the class', async () => {
  const { school, joinStudent } = await startLesson();
  const [removed, remaining] = [await joinStudent(), await joinStudent()];
  const { feedId } = await remaining.waitForState(state => state.feeds[0]);
  await disableAccount(school, removed);
  const newFeed = await remaining.waitForState(state =>
    state.feeds.find(feed => feed.feedId !== feedId)
  );
  expect(newFeed).toMatchObject({ hasAudio: true, hasVideo: true });
});
