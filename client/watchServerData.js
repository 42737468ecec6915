import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import { onSnapshot } from 'firebase/firestore';

import { ClientError, convertError } from './errors.js';

/**
 * Listens to a document or a query, and returns a function that stops. It passes on only snapshots
 * that the server has confirmed: offline, the SDK answers from its empty cache, which would look like
 * having no data. That is reported as `network-unavailable`, and the data follows on reconnection.
 */
export function watchServerData(reference, onServerSnapshot, onError) {
  let hasServerData = false;
  return onSnapshot(
    reference,
    { includeMetadataChanges: true },
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        hasServerData = true;
        onServerSnapshot(snapshot);
      } else if (!hasServerData && (snapshot.empty ?? !snapshot.exists())) {
        onError(new ClientError(ErrorReason.NETWORK_UNAVAILABLE, 'Firestore is unreachable.'));
      }
    },
    error => onError(convertError(error))
  );
}
