export { firestore, readDocument } from './admin.js';
export { closeBackends, openBackend, signIn } from './backends.js';
export { createTestSchool } from './testSchool.js';
export { waitUntil } from './waitUntil.js';
