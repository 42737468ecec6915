import { getApps, initializeApp } from 'firebase-admin/app';

import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment.js';

/** The process's Admin SDK app for `projectId` on the emulators. */
export function getAdminApp(projectId = PROJECT_ID) {
  // The Admin SDK takes these settings only from the environment. Without the last one and
  // serviceAccountId, it asks the cloud metadata address for credentials.
  process.env.FIRESTORE_EMULATOR_HOST ??= `${LOOPBACK_HOST}:${PORTS.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST ??= `${LOOPBACK_HOST}:${PORTS.auth}`;
  process.env.METADATA_SERVER_DETECTION = 'none';

  const options = {
    projectId,
    serviceAccountId: `emulator@${projectId}.iam.gserviceaccount.com`,
  };
  return getApps().find(app => app.name === projectId) ?? initializeApp(options, projectId);
}
