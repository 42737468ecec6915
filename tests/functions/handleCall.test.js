import * as callables from '@chalkbell/functions/src/callables';
import { MAX_CALLS_PER_MINUTE } from '@chalkbell/functions/src/calls/handleCall';
import { Timestamp } from 'firebase-admin/firestore';

import { AUTH_TIME, createRoom, expectRefusal } from './harness.js';

const CALLABLE_NAMES = Object.keys(callables);
const PRIVATE_NAMES = CALLABLE_NAMES.filter(
  name => !['schoolSignIn', 'getClassroomSummary'].includes(name)
);

let room;

beforeEach(async () => {
  room = await createRoom();
});

function revokeTokensBefore(account, seconds) {
  const tokensValidAfter = Timestamp.fromMillis(seconds * 1000);
  return room.firestore.doc(`accounts/${account.id}`).update({ tokensValidAfter });
}

test.each(PRIVATE_NAMES)('%s refuses a signed-out caller', async name => {
  await expectRefusal(room.call(name, null), 'sign-in-required');
});

test.each(CALLABLE_NAMES)('%s refuses a roomId that is a path', async name => {
  await expectRefusal(room.call(name, room.teacher, { roomId: '../accounts' }), 'invalid-input');
});

test('refuses a disabled account', async () => {
  await expectRefusal(room.joinStudent({ disabled: true }), 'account-disabled');
});

test('refuses a token whose account does not exist', async () => {
  await expectRefusal(room.join({ id: 'deleted' }, 'student'), 'account-deleted');
});

test('refuses a token from before tokensValidAfter', async () => {
  await revokeTokensBefore(room.teacher, AUTH_TIME + 1);
  await expectRefusal(room.join(room.teacher, 'lead'), 'sign-in-required');
});

test('accepts a token from the same second as tokensValidAfter', async () => {
  await revokeTokensBefore(room.teacher, AUTH_TIME + 0.5);
  await expect(room.join(room.teacher, 'lead')).resolves.toMatchObject({ classRole: 'lead' });
});

test('rate-limits one account without affecting another', async () => {
  const calls = Array.from({ length: MAX_CALLS_PER_MINUTE + 1 }, () =>
    room.call('leaveClassroom', room.teacher).catch(error => error.details.reason)
  );
  const reasons = await Promise.all(calls);

  expect(reasons.filter(reason => reason === 'rate-limited')).toHaveLength(1);
  await expect(room.joinStudent()).resolves.toMatchObject({ classRole: 'student' });
});
