import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';

import { getErrorMessage } from './getErrorMessage';

test('every reason has a complete message of its own', () => {
  const messages = Object.values(ErrorReason).map(reason => getErrorMessage({ reason }));
  expect(new Set(messages).size).toBe(messages.length);
  expect(messages.join()).not.toContain('undefined');
});

test('an error without a reason does not show its technical message', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe('Something went wrong. Try again.');
});

test.each([
  [1, 'Wait 1 second,'],
  [8, 'Wait 8 seconds,'],
])('a throttled sign-in states retryAfterSec = %d', (retryAfterSec, expectedText) => {
  const error = { reason: ErrorReason.SIGN_IN_THROTTLED, details: { retryAfterSec } };
  expect(getErrorMessage(error)).toContain(expectedText);
});
