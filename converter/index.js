import { createS3FileStore } from '@chalkbell/functions/src/files/s3FileStore';
import { parseS3Settings } from '@chalkbell/functions/src/files/settings';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { runWorkerProcess } from './src/worker/runWorkerProcess.js';

const FIREBASE_SETTING_NAMES = ['GCLOUD_PROJECT', 'GOOGLE_APPLICATION_CREDENTIALS'];

const missingNames = FIREBASE_SETTING_NAMES.filter(name => !process.env[name]);
if (missingNames.length > 0) {
  throw new Error(`Missing settings: ${missingNames.join(', ')}. See converter/.env.example.`);
}

await runWorkerProcess({
  fileStore: createS3FileStore(parseS3Settings(process.env)),
  firestore: getFirestore(initializeApp({ projectId: process.env.GCLOUD_PROJECT })),
});
