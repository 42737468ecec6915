import { createFunctions } from '@chalkbell/functions/src/createFunctions';

import { createDevServices } from './services.js';

export const {
  changePassword,
  confirmPasswordsSaved,
  createAccounts,
  deleteAccounts,
  endClassroom,
  finishLesson,
  getClassroomSummary,
  joinClassroom,
  leaveClassroom,
  mediaToken,
  publishFeed,
  resetPasswords,
  schoolSignIn,
  setAccountsDisabled,
  setParticipantStage,
  unpublishFeed,
  updateAccount,
  updateClassroomSettings,
} = createFunctions(createDevServices());
