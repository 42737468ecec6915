import { createStore } from 'zustand/vanilla';

import { ConnectionState } from './connection/connectionMachine.js';

/** The state of one visit to a classroom. Times ending in `AtMs` are on the server's clock. */
export function createClassroomStore({ accountId }) {
  return createStore(() => ({
    accountId,
    lessonId: null,
    clockOffsetMs: 0,

    connectionState: ConnectionState.IDLE,
    // On the device's clock. Set while reconnecting.
    reconnectDeadlineMs: null,
    // The ErrorReason that closed the session, or null when the user left.
    closeReason: null,

    // Copies of server documents.
    classroom: null,
    self: null,
    speakers: [],
    feeds: [],
    raisedHands: [],
    // Null until the first page has loaded.
    rosterPage: null,
    messages: null,
    // Null unless the user is the lead and inspection is on.
    inspectionPhotos: null,
    // The lesson's latest activity of each kind. docs/activities.md lists their fields.
    quiz: null,
    checkIn: null,
    // Null while no courseware plays. docs/courseware.md lists its fields.
    playback: null,

    isRosterVisible: false,
    rosterPageCount: 1,
    hasMoreParticipants: false,
    hasOlderMessages: false,
    outbox: [],

    // The highest stage that the user has agreed to, and the grant that awaits their agreement.
    acceptedStage: 'none',
    stageNotice: null,

    // Each reason to stop capture is separate, so that ending one never undoes another.
    isMuted: false,
    isCameraOff: false,
    isInBackground: false,
    isInterrupted: false,
    facing: 'front',
    // `{hasMicrophoneAccess, hasCameraAccess}`, or null until the system has answered.
    permissions: null,

    largeVideoParticipantId: null,
    localVideo: null,
    remoteVideos: {},
    speakingIds: [],
    mediaQuality: 'good',
    closedLinkCount: 0,
  }));
}

export function getServerTimeMs(state) {
  return Date.now() + state.clockOffsetMs;
}
