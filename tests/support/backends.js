import { randomUUID } from 'node:crypto';

import { closeBackend } from '@chalkbell/client/backend';
import { onLog } from 'firebase/app';
import { signInWithCustomToken } from 'firebase/auth';
import { disableNetwork, enableNetwork } from 'firebase/firestore';

import { createEmulatorBackend } from '../../dev/emulatorBackend.js';

const openBackends = [];

// Under load the emulator can corrupt a gRPC Listen stream (firebase-tools issue 8654). The SDK then
// backs off for 60 s, and its log does not say which client is affected. Phones do not use gRPC.
onLog(
  ({ message }) => {
    if (!message.includes('Received message larger than max')) return;
    for (const { firestore } of openBackends) {
      disableNetwork(firestore);
      enableNetwork(firestore);
    }
  },
  { level: 'error' }
);

/** A signed-out client backend, as on a new device. `options` go to createEmulatorBackend. */
export function openBackend(options = {}) {
  const backend = createEmulatorBackend({ appName: randomUUID(), ...options });
  openBackends.push(backend);
  return backend;
}

/** A client backend that is signed in as `account`, without the cost of schoolSignIn's scrypt. */
export async function signIn(account, options) {
  const backend = openBackend(options);
  // The Auth emulator accepts plain JSON as a custom token.
  await signInWithCustomToken(backend.auth, JSON.stringify({ uid: account.id }));
  return backend;
}

/** Closes every backend from openBackend and signIn. Call it after each test. */
export async function closeBackends() {
  await Promise.all(openBackends.splice(0).map(closeBackend));
}
