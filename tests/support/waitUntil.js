// Imported from Node, so that a test's fake timers do not stop the polling.
import { performance } from 'node:perf_hooks';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;

/** Resolves to the first truthy result of `predicate`, which may be async. */
export async function waitUntil(predicate, { timeoutMs = 20_000 } = {}) {
  const deadlineMs = performance.now() + timeoutMs;
  while (performance.now() < deadlineMs) {
    const result = await predicate();
    if (result) return result;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`waitUntil timed out after ${timeoutMs} ms: ${predicate}`);
}
