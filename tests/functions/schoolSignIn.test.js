import { UNTHROTTLED_ATTEMPT_COUNT } from '@chalkbell/functions/src/accounts/signInThrottle';

import { createServer, expectRefusal, freezeClock, getTimeAgo, readAll } from './harness.js';

const OWN_DEVICE_ID = 'own-device-0123456789';
const OTHER_DEVICE_ID = 'other-device-0123456789';

let server;
let account;

beforeEach(async () => {
  // The first delay is 1 s, which a slow machine could outlast.
  freezeClock();
  server = createServer();
  account = await server.school.addStudent({ loginId: 'Amara.K', displayName: 'Amara K.' });
});

function signIn(overrides) {
  const { loginId, password } = account;
  return server.call('schoolSignIn', null, {
    loginId,
    password,
    deviceId: OWN_DEVICE_ID,
    ...overrides,
  });
}

/** Resolves to the `details` of each wrong guess's refusal. */
async function guessPasswords(guessCount, overrides) {
  const refusals = [];
  for (let index = 0; index < guessCount; index += 1) {
    const guess = { password: 'wrong-password', deviceId: OTHER_DEVICE_ID, ...overrides };
    refusals.push(await signIn(guess).catch(error => error.details));
  }
  return refusals;
}

async function updateThrottle(fields) {
  const throttles = await server.firestore.collection('signInThrottles').get();
  await throttles.docs[0].ref.update(fields);
}

describe('credentials', () => {
  test('returns a custom token and the public fields of the account', async () => {
    expect(await signIn()).toEqual({
      customToken: expect.any(String),
      account: {
        id: account.id,
        schoolId: account.schoolId,
        loginId: 'Amara.K',
        displayName: 'Amara K.',
        role: 'student',
      },
    });
  });

  test('ignores case and surrounding spaces in loginId', async () => {
    await expect(signIn({ loginId: '  aMARA.k ' })).resolves.toMatchObject({
      account: { id: account.id },
    });
  });

  test.each(['7b/../李小龍', '__name__', 'نادية.ر'])('accepts the loginId %s', async loginId => {
    const { id } = await server.school.addStudent({ loginId });
    await expect(signIn({ loginId })).resolves.toMatchObject({ account: { id } });
  });

  test('accepts a password whose accents are encoded differently', async () => {
    const { id, loginId } = await server.school.addStudent({ password: 'caf\u00e9-crème' });
    await expect(signIn({ loginId, password: 'cafe\u0301-crème' })).resolves.toMatchObject({
      account: { id },
    });
  });

  test('refuses a wrong password', async () => {
    await expectRefusal(signIn({ password: account.password.toUpperCase() }), 'wrong-credentials');
  });

  test.each([
    { loginId: ' ab ' },
    { loginId: 'a'.repeat(65) },
    { password: '12345' },
    { deviceId: 'short' },
  ])('refuses the input %j', async overrides => {
    await expectRefusal(signIn(overrides), 'invalid-input');
  });

  test('refuses a disabled account that gives the right password', async () => {
    const { loginId } = await server.school.addStudent({ disabled: true });
    await expectRefusal(signIn({ loginId }), 'account-disabled');
  });

  test('does not reveal a disabled account to a wrong password', async () => {
    const { loginId } = await server.school.addStudent({ disabled: true });
    await expectRefusal(signIn({ loginId, password: 'wrong-password' }), 'wrong-credentials');
  });

  test('stores neither the password nor the deviceId', async () => {
    await signIn();
    const credentials = JSON.stringify(await readAll(server.firestore.collection('credentials')));
    expect(credentials).not.toMatch(new RegExp(`${account.password}|${OWN_DEVICE_ID}`));
  });

  test('createAccount refuses a loginId that differs from another only in case', async () => {
    await expectRefusal(
      server.createOtherSchool().addStudent({ loginId: 'amara.k' }),
      'login-id-taken'
    );
  });
});

describe('throttling', () => {
  test('refuses even the right password on a new device after repeated failures', async () => {
    await guessPasswords(UNTHROTTLED_ATTEMPT_COUNT);
    await expectRefusal(signIn(), 'sign-in-throttled', { retryAfterSec: 1 });
  });

  test('accepts the right password once the delay has passed', async () => {
    await guessPasswords(UNTHROTTLED_ATTEMPT_COUNT);
    jest.setSystemTime(Date.now() + 1_000);
    await expect(signIn()).resolves.toHaveProperty('customToken');
  });

  test('caps the delay at 60 s', async () => {
    await guessPasswords(1);
    await updateThrottle({ failureCount: 2_000 });
    await guessPasswords(1);
    await expectRefusal(signIn(), 'sign-in-throttled', { retryAfterSec: 60 });
  });

  test('forgets failures whose counter has expired', async () => {
    await guessPasswords(1);
    await updateThrottle({ failureCount: 2_000, expiresAt: getTimeAgo(1) });
    await guessPasswords(1);
    await expect(signIn()).resolves.toHaveProperty('customToken');
  });

  test('does not count successful sign-ins', async () => {
    await guessPasswords(UNTHROTTLED_ATTEMPT_COUNT - 1);
    await signIn();
    await expect(signIn({ deviceId: OTHER_DEVICE_ID })).resolves.toHaveProperty('customToken');
  });

  test('does not let other devices lock out a device that has signed in before', async () => {
    await signIn();
    await guessPasswords(UNTHROTTLED_ATTEMPT_COUNT);
    await expect(signIn()).resolves.toHaveProperty('customToken');
  });

  test('throttles a device that has signed in before on its own failures', async () => {
    await signIn();
    await guessPasswords(UNTHROTTLED_ATTEMPT_COUNT, { deviceId: OWN_DEVICE_ID });
    await expectRefusal(signIn(), 'sign-in-throttled');
  });

  test('answers an unknown loginId exactly like a wrong password', async () => {
    const guessCount = UNTHROTTLED_ATTEMPT_COUNT + 1;
    expect(await guessPasswords(guessCount, { loginId: 'nobody' })).toEqual(
      await guessPasswords(guessCount)
    );
  });

  test('checks no more concurrent guesses than the throttle allows', async () => {
    await guessPasswords(UNTHROTTLED_ATTEMPT_COUNT - 2);
    const guesses = Array.from({ length: 6 }, (_, index) =>
      guessPasswords(1, { deviceId: `${OTHER_DEVICE_ID}-${index}` })
    );
    const reasons = (await Promise.all(guesses)).map(([refusal]) => refusal.reason);

    expect(reasons.filter(reason => reason === 'wrong-credentials')).toHaveLength(2);
    expect(reasons.filter(reason => reason === 'sign-in-throttled')).toHaveLength(4);
  });
});
