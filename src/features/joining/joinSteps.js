import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';

import { getErrorMessage } from '../../utils/getErrorMessage';

const TRANSIENT_REASONS = [
  ErrorReason.NETWORK_UNAVAILABLE,
  ErrorReason.RATE_LIMITED,
  ErrorReason.UNKNOWN,
];

/**
 * A notice is `{message, tone, isFinal}`. `isFinal` means that trying the code again cannot help. With
 * `watchRoomId`, Scan offers to open that broadcast in the browser.
 */
export const INVALID_CODE_NOTICE = {
  message: 'Not a classroom code',
  tone: 'error',
  isFinal: true,
};

export function createErrorNotice(error) {
  return {
    message: getErrorMessage(error),
    tone: 'error',
    isFinal: !TRANSIENT_REASONS.includes(error.reason),
    reason: error.reason,
  };
}

/** Returns `{route}` for the next screen on the way into a classroom, or `{notice}` if there is none. */
export function getJoinStep({ summary, account }) {
  if (summary.state === 'ended') {
    return { notice: createErrorNotice({ reason: ErrorReason.CLASSROOM_ENDED }) };
  }
  if (!account) return { route: { name: 'SignIn', params: { summary } } };

  const isTeacher = account.role === 'teacher';
  if (summary.mode === 'broadcast') {
    if (isTeacher) return { route: { name: 'Broadcast', params: { summary } } };
    const notice = createErrorNotice({ reason: ErrorReason.BROADCAST_CLASSROOM });
    return { notice: { ...notice, watchRoomId: summary.roomId } };
  }
  if (isTeacher) return { route: { name: 'RoleChoice', params: { summary } } };

  const params = { summary, classRole: 'student', shouldReplaceLead: false };
  return { route: { name: 'Classroom', params } };
}

/** Puts the step's route directly above Scan, or returns to Scan with the step's notice. */
export function openJoinStep(navigation, { route, notice }) {
  if (notice) {
    navigation.popTo('Scan', { notice });
    return;
  }
  // Passing Scan's existing route, with its key, keeps that screen mounted.
  const [scanRoute] = navigation.getState().routes;
  navigation.reset({ index: 1, routes: [scanRoute, route] });
}
