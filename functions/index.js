import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { onInit } from 'firebase-functions/core';
import { setGlobalOptions } from 'firebase-functions/options';
import { declaredParams, defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { onTaskDispatched } from 'firebase-functions/tasks';

import { getViewerLimit } from './src/broadcast/settings.js';
import { createFunctions } from './src/createFunctions.js';
import { createS3FileStoreFromSettings, S3_SECRETS } from './src/files/index.js';
import { createJanusMediaServerFromSettings, JANUS_SECRETS } from './src/janus/index.js';
import { requireSettings } from './src/settings.js';
import { runSweep } from './src/tasks/sweep.js';
import { createTaskQueueScheduler } from './src/tasks/taskQueueScheduler.js';
import { handleTask } from './src/tasks/tasks.js';

const region = defineString('FUNCTIONS_REGION', {
  description: 'Region of every function. Choose the one nearest to the Firestore database.',
});

// 512 MiB leaves room for concurrent scrypt hashes of 16 MiB each.
setGlobalOptions({ region, secrets: [...JANUS_SECRETS, ...S3_SECRETS], memory: '512MiB' });

// Params have no values while the CLI loads this module to deploy it, only in a running instance.
onInit(() => requireSettings(declaredParams));

const app = initializeApp();
const services = {
  firestore: getFirestore(app),
  auth: getAuth(app),
  scheduler: createTaskQueueScheduler(() =>
    getFunctions(app).taskQueue(`locations/${region.value()}/functions/runTask`)
  ),
  mediaServer: createJanusMediaServerFromSettings(),
  fileStore: createS3FileStoreFromSettings(),
  getViewerLimit,
};

export const {
  changePassword,
  closeCheckIn,
  closeQuiz,
  confirmPasswordsSaved,
  copyCourseware,
  createAccounts,
  createClassroom,
  createDownloadUrls,
  createUploadUrl,
  deleteAccounts,
  deleteClassroom,
  deleteCourseware,
  duplicateClassroom,
  endClassroom,
  finishLesson,
  getClassroomSummary,
  getViewerCount,
  joinClassroom,
  leaveClassroom,
  mediaToken,
  publishFeed,
  queueCourseware,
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
  updateClassroom,
  updateClassroomSettings,
  watchBroadcast,
} = createFunctions(services);

export const runTask = onTaskDispatched(
  { retryConfig: { maxAttempts: 10, minBackoffSeconds: 1, maxBackoffSeconds: 30 } },
  request => handleTask(services, request.data)
);

export const sweep = onSchedule('every 1 minutes', () => runSweep(services));
