import { createFunctions } from '@chalkbell/functions/src/createFunctions';

import { createDevServices } from './services.js';

export const {
  changePassword,
  confirmPasswordsSaved,
  createAccounts,
  deleteAccounts,
  createDownloadUrls,
  createUploadUrl,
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
  removeFile,
  schoolSignIn,
  setInspection,
  setParticipantStage,
  unpublishFeed,
  updateAccount,
  updateClassroomSettings,
} = createFunctions(createDevServices());
