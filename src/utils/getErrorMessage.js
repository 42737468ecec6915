import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';

function getThrottledMessage({ retryAfterSec }) {
  const unit = retryAfterSec === 1 ? 'second' : 'seconds';
  return `Too many tries. Wait ${retryAfterSec ?? 'a few'} ${unit}, then try again.`;
}

function getCaptureMessage({ kind }) {
  const device = kind === 'audio' ? 'microphone' : 'camera';
  return `Your ${device} didn’t start. Another app may be using it.`;
}

/** Each value is the user's text, or a function from the error's `details` to that text. */
const MESSAGE_BY_REASON = {
  [ErrorReason.ACCOUNT_DELETED]: 'Your school removed this account.',
  [ErrorReason.ACCOUNT_DISABLED]: 'Account disabled. Ask your school for help.',
  [ErrorReason.ACCOUNT_NOT_FOUND]: 'That account no longer exists.',
  [ErrorReason.ADMIN_REQUIRED]: 'Only a school admin can do that.',
  [ErrorReason.ACTIVITY_OPEN]: 'One is already running. End it first.',
  [ErrorReason.BROADCAST_CLASSROOM]: 'Broadcast is watched on the web',
  [ErrorReason.BROADCAST_TAKEN_OVER]: 'Another teacher took over the broadcast',
  [ErrorReason.CAMERA_UNAVAILABLE]: 'Their camera access is off. Try voice instead.',
  [ErrorReason.CAPTURE_FAILED]: getCaptureMessage,
  [ErrorReason.CLASSROOM_ENDED]: 'This class has ended',
  [ErrorReason.CLASSROOM_FULL]: 'This class is full',
  [ErrorReason.CLASSROOM_LIVE]: 'The type can’t change while the class is live.',
  [ErrorReason.CLASSROOM_NOT_FOUND]: 'No class has this code',
  [ErrorReason.COURSEWARE_FULL]: 'That classroom has no room for more files. Delete some first.',
  [ErrorReason.COURSEWARE_NOT_FOUND]: 'That file is no longer here.',
  [ErrorReason.FILE_ACCESS_DENIED]: 'You don’t have access to that file.',
  [ErrorReason.FILE_UNAVAILABLE]: 'That file isn’t available right now.',
  [ErrorReason.INSPECTION_OFF]: 'Photo inspection is off.',
  [ErrorReason.INTERACTIVE_CLASSROOM]: 'This class is no longer a broadcast',
  [ErrorReason.INVALID_INPUT]: 'That didn’t look right. Check it and try again.',
  [ErrorReason.INVALID_OFFER]: 'Your sound and video didn’t start. Try again.',
  [ErrorReason.LEAD_REQUIRED]: 'Only the lead teacher can do that.',
  [ErrorReason.LEAD_TAKEN]: ({ leadName }) => `${leadName ?? 'Another teacher'} is leading now.`,
  [ErrorReason.LESSON_FINISHED]: 'The lesson has finished',
  [ErrorReason.LESSON_NOT_LIVE]: 'The lesson hasn’t started yet.',
  [ErrorReason.LOGIN_ID_TAKEN]: 'That account ID is already in use.',
  [ErrorReason.MEDIA_UNAVAILABLE]: 'Sound and video aren’t working right now.',
  [ErrorReason.MICROPHONE_UNAVAILABLE]: 'Their microphone access is off.',
  [ErrorReason.NETWORK_UNAVAILABLE]: 'Couldn’t connect. Check your Wi-Fi and try again.',
  [ErrorReason.NOT_CONNECTED]: 'You aren’t connected to the class.',
  [ErrorReason.NOT_ON_STAGE]: 'You aren’t on stage anymore.',
  [ErrorReason.OTHER_SCHOOL]: 'This class belongs to another school',
  [ErrorReason.OWNER_REQUIRED]: 'Only the teacher who made this class can do that.',
  [ErrorReason.OWN_ACCOUNT]: 'You can’t do that to your own account. Ask another admin.',
  [ErrorReason.PARTICIPANT_UNAVAILABLE]: 'They aren’t in the class right now.',
  [ErrorReason.PASSWORD_CHANGED]: 'Your password was changed. Sign in with the new one.',
  [ErrorReason.RATE_LIMITED]: 'That was too fast. Wait a moment and try again.',
  [ErrorReason.ROLE_CHANGED]: 'Your school changed your role. Please sign in again.',
  [ErrorReason.SESSION_REPLACED]: 'You joined this class on another device',
  [ErrorReason.SIGN_IN_REQUIRED]: 'Please sign in again.',
  [ErrorReason.SIGN_IN_THROTTLED]: getThrottledMessage,
  [ErrorReason.TEACHER_REQUIRED]: 'Only a teacher can do that.',
  [ErrorReason.TRANSFER_CANCELLED]: 'Cancelled',
  [ErrorReason.UNKNOWN]: 'Something went wrong. Try again.',
  [ErrorReason.WRITE_REFUSED]: 'That isn’t allowed right now.',
  [ErrorReason.WRONG_CREDENTIALS]: 'That ID or password isn’t right.',
};

/** Returns the user's text for anything with a `reason`, and a general text for any other error. */
export function getErrorMessage(error) {
  const message = MESSAGE_BY_REASON[error?.reason] ?? MESSAGE_BY_REASON[ErrorReason.UNKNOWN];
  return typeof message === 'function' ? message(error.details ?? {}) : message;
}
