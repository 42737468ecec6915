import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import pMap from 'p-map';
import pRetry from 'p-retry';

const RETRY_COUNT = 2;
const TRANSIENT_REASONS = [ErrorReason.NETWORK_UNAVAILABLE, ErrorReason.RATE_LIMITED];

function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}

/**
 * Calls `sendChunk(chunk)`, which must be safe to repeat, for each `chunkSize` of `items`. After a
 * failure or an abort of `signal` it starts no further chunk, but awaits those in flight, so that
 * no response is dropped. Then it rejects with that failure, if there was one.
 */
export async function sendInChunks(items, sendChunk, { chunkSize, concurrency, signal }) {
  const errors = [];

  async function sendUnlessStopped(chunk) {
    if (errors.length > 0 || signal?.aborted) return;
    await pRetry(() => sendChunk(chunk), {
      retries: RETRY_COUNT,
      shouldRetry: error => TRANSIENT_REASONS.includes(error.reason),
    }).catch(error => errors.push(error));
  }

  await pMap(splitIntoChunks(items, chunkSize), sendUnlessStopped, { concurrency });
  if (errors.length > 0) throw errors[0];
}
