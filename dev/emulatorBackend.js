import { createBackend } from '@chalkbell/client/backend';
import { connectAuthEmulator, inMemoryPersistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';

import { FUNCTIONS_REGION, LOOPBACK_HOST, PORTS, PROJECT_ID } from './environment.js';

export function createEmulatorBackend({
  host = LOOPBACK_HOST,
  ports = PORTS,
  authPersistence = inMemoryPersistence,
  appName,
} = {}) {
  const backend = createBackend({
    firebaseConfig: { projectId: PROJECT_ID, apiKey: 'emulator' },
    functionsRegion: FUNCTIONS_REGION,
    authPersistence,
    appName,
  });
  connectAuthEmulator(backend.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(backend.firestore, host, ports.firestore);
  connectFunctionsEmulator(backend.functions, host, ports.functions);
  return backend;
}
