// The "demo-" prefix makes the Firebase CLI and SDKs refuse to reach a real project.
export const PROJECT_ID = 'demo-chalkbell';
export const FUNCTIONS_REGION = 'us-central1';

export const LOOPBACK_HOST = '127.0.0.1';

// firebase.dev.json repeats the emulators' ports.
export const PORTS = {
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  files: 9198,
  expo: 8081,
  website: 5173,
};
