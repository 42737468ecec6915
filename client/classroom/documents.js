import { collection, doc, Timestamp } from 'firebase/firestore';

import { WRITE_LIFETIME_MS } from '@chalkbell/functions/shared/limits';

import { getServerTimeMs } from './classroomStore.js';

export function getClassroomReference({ backend, roomId }) {
  return doc(backend.firestore, 'classrooms', roomId);
}

export function getCollectionReference(context, collectionName) {
  return collection(getClassroomReference(context), collectionName);
}

/** The document of `collectionName` whose id is the signed-in account's. */
export function getOwnReference(context, collectionName) {
  return doc(getCollectionReference(context, collectionName), context.accountId);
}

export function createWriteDeadline(store) {
  return Timestamp.fromMillis(getServerTimeMs(store.getState()) + WRITE_LIFETIME_MS);
}

/** Returns the fields with `id`. A timestamp such as `sentAt` becomes the number `sentAtMs`. */
export function readDocument(snapshot) {
  const fields = Object.entries(snapshot.data({ serverTimestamps: 'estimate' })).map(
    ([name, value]) =>
      value instanceof Timestamp ? [`${name}Ms`, value.toMillis()] : [name, value]
  );
  return { ...Object.fromEntries(fields), id: snapshot.id };
}
