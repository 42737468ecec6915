import {
  selectCanRaiseHand,
  selectIsLive,
  selectLead,
  selectPublication,
} from '@chalkbell/client/classroom/selectors';

import { colors } from '../../theme';

function describeAudience(publication) {
  const isHeard = publication?.audio && !publication.isMuted;
  const isSeen = publication?.video && !publication.isCameraOff;
  if (isSeen)
    return isHeard ? 'Everyone can see and hear you.' : 'Everyone can see you. You’re muted.';
  return isHeard ? 'Everyone can hear you.' : 'Nobody can see or hear you right now.';
}

function describeQueue(state) {
  const leadName = selectLead(state)?.displayName ?? 'Your teacher';
  const queueIndex = state.raisedHands.findIndex(({ id }) => id === state.accountId);
  if (queueIndex < 0) return `${leadName} can see it.`;
  return `${leadName} can see it. You’re ${queueIndex === 0 ? 'first' : `number ${queueIndex + 1}`} in line.`;
}

/** The icon and the two lines that tell a student or an observer where they stand. */
export function selectStudentStatus(state) {
  const { stage, handRaised } = state.self;
  if (stage !== 'none') {
    return {
      icon: stage === 'video' ? 'video' : 'mic',
      fill: colors.accentStage,
      title: 'You’re on stage',
      message: describeAudience(selectPublication(state)),
    };
  }
  if (handRaised) {
    return {
      icon: 'hand',
      fill: colors.accentBrand,
      title: 'Your hand is up',
      message: describeQueue(state),
    };
  }
  if (selectCanRaiseHand(state)) {
    return {
      icon: 'headphones',
      fill: colors.accentCoursewareTint,
      title: 'You’re listening',
      message: 'Raise your hand when you want to speak.',
    };
  }
  const isLive = selectIsLive(state);
  return {
    icon: isLive ? 'headphones' : 'clock',
    fill: colors.surfaceMuted,
    title: isLive ? 'You’re listening' : 'You’re early',
    message: isLive
      ? 'Your teacher has turned off hand raising.'
      : 'You can raise your hand when the class starts.',
  };
}
