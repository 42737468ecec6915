import { browserSessionPersistence } from 'firebase/auth';

import { renderWebsite } from '../../website/src/renderWebsite.jsx';
import { createEmulatorBackend } from '../emulatorBackend.js';

renderWebsite({
  // The emulators run on the computer that serves the page.
  backend: createEmulatorBackend({
    host: window.location.hostname,
    authPersistence: browserSessionPersistence,
  }),
  installUrls: { ios: 'https://expo.dev/go?platform=ios', android: 'https://expo.dev/go' },
});
