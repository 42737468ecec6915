import { DEFAULT_VIEWER_LIMIT } from '@chalkbell/functions/shared/broadcast';
import { handleTask } from '@chalkbell/functions/src/tasks/tasks';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { createDevFileStore } from '../fileStore/diskFileStore.js';
import { getAdminApp } from './adminApp.js';
import { createFakeMediaServer } from './fakeMediaServer.js';
import { createTimerScheduler } from './timerScheduler.js';

// Each member awaits the import, because the Functions emulator cannot load a top-level await.
function createLazyJanusMediaServer(memberNames) {
  const janusPromise = import('../janus/mediaServer.js').then(janusModule =>
    janusModule.createDevJanusMediaServer()
  );
  return Object.fromEntries(
    memberNames.map(name => [name, async argument => (await janusPromise)[name](argument)])
  );
}

function createMediaServer(firestore) {
  const fakeMediaServer = createFakeMediaServer(firestore);
  return process.env.CHALKBELL_MEDIA === 'janus'
    ? createLazyJanusMediaServer(Object.keys(fakeMediaServer))
    : fakeMediaServer;
}

/** The functions' services on the emulators. CHALKBELL_MEDIA=janus selects the local Janus. */
export function createDevServices() {
  const app = getAdminApp();
  const firestore = getFirestore(app);
  const services = {
    firestore,
    auth: getAuth(app),
    scheduler: createTimerScheduler(task => handleTask(services, task)),
    mediaServer: createMediaServer(firestore),
    fileStore: createDevFileStore(),
    getViewerLimit: () => DEFAULT_VIEWER_LIMIT,
  };
  return services;
}
