export const LOWERED_HAND = { handRaised: false, handRaisedAt: null };

export const OFF_STAGE = { stage: 'none', stageStartedAt: null, needsStageNotice: false };

export const INITIAL_DEVICE_FIELDS = {
  isMuted: false,
  isCameraOff: false,
  hasMicrophoneAccess: true,
  hasCameraAccess: true,
};
