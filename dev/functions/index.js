import { createFunctions } from '@chalkbell/functions/src/createFunctions';

import { createDevServices } from './services.js';

export const {
  endClassroom,
  finishLesson,
  getClassroomSummary,
  joinClassroom,
  leaveClassroom,
  mediaToken,
  publishFeed,
  schoolSignIn,
  setParticipantStage,
  unpublishFeed,
  updateClassroomSettings,
} = createFunctions(createDevServices());
