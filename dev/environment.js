// The "demo-" prefix makes the Firebase CLI and SDKs refuse to reach a real project.
export const PROJECT_ID = 'demo-chalkbell';
export const FUNCTIONS_REGION = 'us-central1';

// firebase.dev.json repeats the emulators' ports.
export const PORTS = { auth: 9099, firestore: 8080, functions: 5001, expo: 8081 };
