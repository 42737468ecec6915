import { warn } from 'firebase-functions/logger';
import pMap from 'p-map';

const MAX_CONCURRENCY = 16;

/** Runs `action` for every item even if some fail, then rejects with an AggregateError if any did. */
export async function runForEach(items, action) {
  try {
    await pMap(items, action, { concurrency: MAX_CONCURRENCY, stopOnError: false });
  } catch ({ errors }) {
    // The logger prints an AggregateError's message but not its errors, and p-map's message is empty.
    throw new AggregateError(errors, [...new Set(errors.map(error => error.message))].join('\n'));
  }
}

/** Awaits `work` that follows a commit. The sweep retries it, so a failure must not fail the call. */
export async function runBestEffort(description, work) {
  try {
    await work();
  } catch (error) {
    warn(`Failed to ${description}; the sweep will retry.`, error);
  }
}
