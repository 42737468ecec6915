import { randomUUID } from 'node:crypto';

import { closeBackend } from '@chalkbell/client/backend';
import { signInWithCustomToken } from 'firebase/auth';

import { createEmulatorBackend } from '../../dev/emulatorBackend.js';

const openBackends = [];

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
