import { runWorker } from './runWorker.js';

// Firestore may be unreachable. A job that is not returned in time loses its lease anyway.
const SHUTDOWN_TIMEOUT_MS = 5_000;

/** Runs the worker until the process gets SIGINT or SIGTERM. */
export async function runWorkerProcess(services) {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM']) {
    process.on(signalName, () => {
      controller.abort();
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
    });
  }
  await runWorker(services, controller.signal);
  process.exit();
}
