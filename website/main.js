import { createBackend } from '@chalkbell/client/backend';
import { createBrowserLiveMedia } from '@chalkbell/client/media/janus/browserWebRtc';
import { browserSessionPersistence } from 'firebase/auth';

import { readSettings } from './src/config/settings.js';
import { renderWebsite } from './src/renderWebsite.jsx';

const { firebaseConfig, functionsRegion, installUrls } = readSettings(import.meta.env);

renderWebsite({
  // School computers are shared, so a session ends with its tab.
  backend: createBackend({
    firebaseConfig,
    functionsRegion,
    authPersistence: browserSessionPersistence,
  }),
  installUrls,
  createLiveMedia: createBrowserLiveMedia,
});
