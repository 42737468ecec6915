import { warn } from 'firebase-functions/logger';
import pMap from 'p-map';

const MAX_CONCURRENCY = 16;

/** Runs `action` for every item even if some fail, then rejects with an AggregateError if any did. */
export async function runForEach(items, action) {
  await pMap(items, action, { concurrency: MAX_CONCURRENCY, stopOnError: false });
}

/** Awaits `work` that follows a commit. The sweep retries it, so a failure must not fail the call. */
export async function runBestEffort(description, work) {
  try {
    await work();
  } catch (error) {
    warn(`Failed to ${description}; the sweep will retry.`, error);
  }
}
