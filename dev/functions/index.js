import { createFunctions } from '@chalkbell/functions/src/createFunctions';

import { createDevServices } from './services.js';

export const {
  changePassword,
  closeCheckIn,
  closeQuiz,
  confirmPasswordsSaved,
  createAccounts,
  createDownloadUrls,
  createUploadUrl,
  deleteAccounts,
  endClassroom,
  finishLesson,
  getClassroomSummary,
  joinClassroom,
  leaveClassroom,
  mediaToken,
  publishFeed,
  removeFile,
  resetPasswords,
  schoolSignIn,
  setAccountsDisabled,
  setInspection,
  setParticipantStage,
  startCheckIn,
  startQuiz,
  unpublishFeed,
  updateAccount,
  updateClassroomSettings,
} = createFunctions(createDevServices());
