import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore, terminate } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

/**
 * Connects to one Firebase project. `appName` separates several accounts in one process.
 * `authPersistence` is where the Auth SDK keeps the session.
 */
export function createBackend({ firebaseConfig, functionsRegion, authPersistence, appName }) {
  const app = initializeApp(firebaseConfig, appName);
  return {
    app,
    auth: initializeAuth(app, { persistence: authPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsRegion),
  };
}

export async function closeBackend(backend) {
  await terminate(backend.firestore);
  await deleteApp(backend.app);
}
