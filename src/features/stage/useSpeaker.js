import { useClassroom } from '../classroom/ClassroomContext';

/** What the stage shows of one speaker. The user's own tile follows the device, not the server. */
export function useSpeaker(participantId) {
  return useClassroom(state => {
    const speaker = state.speakers.find(({ id }) => id === participantId);
    const feed = state.feeds.find(({ id }) => id === participantId);
    const isSelf = participantId === state.accountId;
    const { isMuted, isCameraOff } = isSelf ? state : (speaker ?? {});
    const isSilent = Boolean(isMuted || !speaker?.hasMicrophoneAccess);
    // While the stage notice runs, the camera belongs to its preview.
    const localVideo = state.stageNotice ? null : state.localVideo;

    return {
      name: speaker?.displayName ?? '',
      isSelf,
      isLead: speaker?.classRole === 'lead',
      isSilent,
      isSpeaking: !isSilent && state.speakingIds.includes(participantId),
      isCameraOff: Boolean(isCameraOff || !speaker?.hasCameraAccess),
      hasFeed: Boolean(feed),
      isLinkWeak: !isSelf && state.mediaQuality === 'weak',
      source: isSelf ? localVideo : state.remoteVideos[participantId],
      isMirrored: isSelf && state.facing === 'front',
    };
  });
}
