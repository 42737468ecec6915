import { ConnectionState } from './connection/connectionMachine.js';

const STAGES_BY_RANK = ['none', 'voice', 'video'];

export function getLowerStage(firstStage, secondStage) {
  return STAGES_BY_RANK.find(stage => stage === firstStage || stage === secondStage);
}

export function selectIsLead(state) {
  return state.self?.classRole === 'lead';
}

export function selectIsLive(state) {
  return state.classroom?.state === 'live';
}

export function selectLead(state) {
  return state.speakers.find(speaker => speaker.classRole === 'lead') ?? null;
}

export function selectCanChat(state) {
  const isTeacher = state.self?.classRole !== 'student';
  return selectIsLive(state) && (isTeacher || state.classroom.chatAllowed);
}

export function selectCanRaiseHand(state) {
  return selectIsLive(state) && state.classroom.handsAllowed;
}

export function selectIsCapturePaused(state) {
  return state.isInBackground || state.isInterrupted;
}

/** What the user may send: the server's grant, capped by what the user has agreed to. */
export function selectOwnStage(state) {
  if (!selectIsLive(state) || !state.self?.connected) return 'none';
  return selectIsLead(state) ? 'video' : getLowerStage(state.self.stage, state.acceptedStage);
}

export function selectIsStudentOnStage(state) {
  return !selectIsLead(state) && selectOwnStage(state) !== 'none';
}

/** The options for `LiveMedia.publish`, or null when nothing may be captured. */
export function selectPublication(state) {
  const stage = selectOwnStage(state);
  if (stage === 'none' || !state.permissions || selectIsCapturePaused(state)) return null;

  const audio = state.permissions.hasMicrophoneAccess;
  const video = state.permissions.hasCameraAccess && stage === 'video';
  if (!audio && !video) return null;

  // The media link can outlast an outage, while the overlay says that the connection has dropped.
  const isWithheld = !selectIsLead(state) && state.connectionState !== ConnectionState.CONNECTED;
  return {
    audio,
    video,
    facing: state.facing,
    isMuted: state.isMuted || isWithheld,
    isCameraOff: state.isCameraOff || isWithheld,
  };
}
