import { FUNCTIONS_REGION, LOOPBACK_HOST, PORTS, PROJECT_ID } from '../environment.js';

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
const JOIN_CALLABLES = [
  'getClassroomSummary',
  'schoolSignIn',
  'joinClassroom',
  'mediaToken',
  'publishFeed',
];

/**
 * The emulator starts a function's process on its first call, which takes about 2 s. An empty call
 * starts it and is refused.
 */
export async function warmFunctions() {
  await Promise.all(
    JOIN_CALLABLES.map(name =>
      fetch(`${FUNCTIONS_URL}/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: {} }),
      })
    )
  );
}
