import { getFirestore } from 'firebase-admin/firestore';

import { getAdminApp } from '../../dev/functions/adminApp.js';

/** The Admin SDK's Firestore on the emulator. It bypasses the rules. */
export const firestore = getFirestore(getAdminApp());

/** Resolves to the data of the document at `path`, or to undefined. */
export async function readDocument(path) {
  const snapshot = await firestore.doc(path).get();
  return snapshot.data();
}
