import { onCall } from 'firebase-functions/https';

import * as callables from './callables.js';
import { handleCall } from './calls/handleCall.js';

/**
 * Returns one Cloud Function per export of callables.js, by name.
 * `services` is `{firestore, auth, scheduler, mediaServer, fileStore, getViewerLimit}`.
 */
export function createFunctions(services) {
  return Object.fromEntries(
    Object.entries(callables).map(([name, callable]) => [
      name,
      onCall(callable.options ?? {}, request => handleCall(services, callable, request)),
    ])
  );
}
