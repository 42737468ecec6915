import { orderBy, query } from 'firebase/firestore';

import { getCollectionReference, readDocument } from '../classroom/documents.js';
import { watchServerData } from '../watchServerData.js';

/** For the owner and the lead. Calls `onData` with the records, newest first, until it is stopped. */
export function watchCourseware(backend, roomId, { onData, onError }) {
  const records = getCollectionReference({ backend, roomId }, 'courseware');
  return watchServerData(
    query(records, orderBy('createdAt', 'desc')),
    snapshot => onData(snapshot.docs.map(readDocument)),
    onError
  );
}
