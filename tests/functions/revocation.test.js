import { REVOCATION_LIFETIME_MS } from '@chalkbell/functions/src/accounts/revocations';
import { UNTHROTTLED_ATTEMPT_COUNT } from '@chalkbell/functions/src/accounts/signInThrottle';
import * as callables from '@chalkbell/functions/src/callables';
import { handleCall } from '@chalkbell/functions/src/calls/handleCall';
import { runSweep } from '@chalkbell/functions/src/tasks/sweep';

import { addAdmin, createReset, DEVICE_ID, REVOKING_CALLS } from './adminSupport.js';
import {
  AUTH_TIME,
  breakMediaServer,
  createLiveRoom,
  expectRefusal,
  freezeClock,
  readAll,
} from './harness.js';

let room;

beforeEach(async () => {
  room = await addAdmin(await createLiveRoom());
});

const disable = ({ id }) =>
  room.callAsAdmin('setAccountsDisabled', { accountIds: [id], disabled: true });

async function isMediaRoomDestroyed({ mediaRoomId }) {
  return (await room.firestore.doc(`fakeMediaRooms/${mediaRoomId}`).get()).get('isDestroyed');
}

/** Joins with the ID token that `customToken` is exchanged for in the current second. */
function joinWithToken({ customToken }) {
  const { uid, claims } = JSON.parse(Buffer.from(customToken.split('.')[1], 'base64url'));
  return handleCall(room.services, callables.joinClassroom, {
    auth: { uid, token: { ...claims, auth_time: Math.floor(Date.now() / 1000) } },
    data: { roomId: room.roomId, sessionId: 'new-session', classRole: 'student' },
  });
}

describe.each(REVOKING_CALLS)('%s in a running class', (name, reason, createInput) => {
  test("ends a speaker's data access, stage and feed", async () => {
    await room.setStage(room.lead, room.student, 'video');
    await room.publish(room.student, 'audio', 'video');
    await room.callAsAdmin(name, createInput(room.student));
    expect(await room.readParticipant(room.student)).toMatchObject({
      authTime: null,
      connected: false,
      stage: 'none',
    });
    expect(await room.readMediaServerSessions()).toEqual([]);
  });

  test(`refuses the rejoin with ${reason}`, async () => {
    await room.callAsAdmin(name, createInput(room.student));
    await expectRefusal(room.rejoin(room.student), reason);
  });
});

test('removing the lead frees the lead', async () => {
  await disable(room.lead);
  expect((await room.readClassroom()).leadTeacherId).toBeNull();
});

test("the class moves to a media room that the removed account's token does not open", async () => {
  const oldToken = await room.call('mediaToken', room.student);
  await disable(room.student);
  expect(await isMediaRoomDestroyed(oldToken)).toBe(true);
  expect((await room.call('mediaToken', room.lead)).mediaRoomId).not.toBe(oldToken.mediaRoomId);
});

test('revoking an account that has left the lesson replaces the media room', async () => {
  const oldToken = await room.call('mediaToken', room.student);
  await room.call('leaveClassroom', room.student);
  await disable(room.student);
  expect(await isMediaRoomDestroyed(oldToken)).toBe(true);
});

test('the sweep does not replace the media room a second time', async () => {
  await room.call('mediaToken', room.student);
  await disable(room.student);
  await room.call('mediaToken', room.lead);
  await runSweep(room.services);
  expect((await room.readClassroom()).mediaRoomVersion).toBe(1);
});

test('revoking an account that is not in the class leaves its media alone', async () => {
  await room.publish(room.lead, 'audio');
  await disable(await room.school.addStudent());
  expect(await room.readFeed(room.lead)).toBeDefined();
});

test('the sweep destroys the old media room if the media server was down', async () => {
  const oldToken = await room.call('mediaToken', room.student);
  const repairMediaServer = breakMediaServer(room, 'destroyRoom');
  await disable(room.student);
  repairMediaServer();
  await runSweep(room.services);
  expect(await isMediaRoomDestroyed(oldToken)).toBe(true);
});

test('the sweep removes an account whose join committed after the revocation', async () => {
  await disable(room.student);
  await room.updateParticipant(room.student, { authTime: AUTH_TIME });
  await runSweep(room.services);
  expect((await room.readParticipant(room.student)).authTime).toBeNull();
});

test('the sweep keeps an account that has signed in again', async () => {
  const nowMs = freezeClock();
  await room.callAsAdmin('resetPasswords', createReset(room.student));
  jest.setSystemTime(nowMs + 2000);
  await joinWithToken(await room.signIn({ ...room.student, password: 'new-password' }));
  await runSweep(room.services);
  expect((await room.readParticipant(room.student)).authTime).not.toBeNull();
});

test('the sweep deletes an expired revocation', async () => {
  const nowMs = freezeClock();
  await disable(room.student);
  jest.setSystemTime(nowMs + REVOCATION_LIFETIME_MS);
  await runSweep(room.services);
  expect(await readAll(room.firestore.collection('accountRevocations'))).toEqual([]);
});

test('within one second, a sign-in before a reset is revoked and one after it is valid', async () => {
  freezeClock();
  const earlierSignIn = await room.signIn(room.student);
  await room.callAsAdmin('resetPasswords', createReset(room.student));
  const laterSignIn = await room.signIn({ ...room.student, password: 'new-password' });
  await expectRefusal(joinWithToken(earlierSignIn), 'password-changed');
  await expect(joinWithToken(laterSignIn)).resolves.toBeDefined();
});

describe('changePassword', () => {
  const changePassword = (currentPassword = room.student.password) =>
    room.call('changePassword', room.student, {
      currentPassword,
      newPassword: 'new-password',
      deviceId: DEVICE_ID,
    });

  test('replaces the password', async () => {
    await changePassword();
    await expectRefusal(room.signIn(room.student), 'wrong-credentials');
    await expect(room.signIn({ ...room.student, password: 'new-password' })).resolves.toBeDefined();
  });

  test('returns a token that keeps this device signed in', async () => {
    await expect(joinWithToken(await changePassword())).resolves.toBeDefined();
  });

  test("removes the account's other device from its class", async () => {
    await changePassword();
    expect((await room.readParticipant(room.student)).authTime).toBeNull();
    await expectRefusal(room.rejoin(room.student), 'password-changed');
  });

  test("a student's change keeps the class's media room", async () => {
    await room.call('mediaToken', room.student);
    await changePassword();
    await runSweep(room.services);
    expect((await room.readClassroom()).mediaRoomVersion).toBeUndefined();
  });

  test("an admin's reset after a student's change replaces the media room", async () => {
    const oldToken = await room.call('mediaToken', room.student);
    await changePassword();
    await room.callAsAdmin('resetPasswords', createReset(room.student));
    expect(await isMediaRoomDestroyed(oldToken)).toBe(true);
  });

  test('throttles wrong current passwords', async () => {
    freezeClock();
    for (let count = 0; count < UNTHROTTLED_ATTEMPT_COUNT; count += 1) {
      await expectRefusal(changePassword('wrong-password'), 'wrong-credentials');
    }
    await expectRefusal(changePassword(), 'sign-in-throttled');
  });
});
