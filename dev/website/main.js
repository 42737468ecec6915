import { createBrowserLiveMedia } from '@chalkbell/client/media/janus/browserWebRtc';
import { browserSessionPersistence } from 'firebase/auth';

import { renderWebsite } from '../../website/src/renderWebsite.jsx';
import { createFakeViewerMedia } from '../broadcast/createFakeViewerMedia.js';
import { createEmulatorBackend } from '../emulatorBackend.js';

renderWebsite({
  // The emulators run on the computer that serves the page.
  backend: createEmulatorBackend({
    host: window.location.hostname,
    authPersistence: browserSessionPersistence,
  }),
  createLiveMedia:
    import.meta.env.MEDIA === 'janus' ? createBrowserLiveMedia : createFakeViewerMedia,
  installUrls: { ios: 'https://expo.dev/go?platform=ios', android: 'https://expo.dev/go' },
});
