import { runWorkerProcess } from '@chalkbell/converter/src/worker/runWorkerProcess';
import { getFirestore } from 'firebase-admin/firestore';

import { createDevFileStore } from '../fileStore/diskFileStore.js';
import { getAdminApp } from '../functions/adminApp.js';

await runWorkerProcess({
  firestore: getFirestore(getAdminApp(process.env.GCLOUD_PROJECT)),
  fileStore: createDevFileStore(),
});
