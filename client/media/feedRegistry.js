import { ErrorReason } from '@chalkbell/functions/shared/errorReasons';
import pLimit from 'p-limit';

import { logError } from '../logger.js';

/** Creates and cuts this participant's feed on the server. */
export function createFeedRegistry({ publishFeed, unpublishFeed }) {
  // publishFeed replaces the previous feed, so a slow call must not commit after a newer one.
  const serialize = pLimit(1);
  const uncutFeedIds = new Set();
  let lastCut = null;

  async function requestCut(feedId) {
    uncutFeedIds.delete(feedId);
    try {
      await unpublishFeed(feedId);
    } catch (error) {
      uncutFeedIds.add(feedId);
      if (error.reason !== ErrorReason.NETWORK_UNAVAILABLE) logError('unpublishFeed', error);
    }
  }

  /** Never rejects: a failed cut is kept for `retryFailedCuts`. */
  function cutFeed(feedId) {
    lastCut = requestCut(feedId);
    return lastCut;
  }

  /** Resolves to `{feedId, answerSdp}`, or to null when `isCancelled()` before the request is sent. */
  function createFeed(offerSdp, isCancelled) {
    return serialize(async () => {
      // Both calls lock the feed's document, and overlapping transactions delay each other.
      await lastCut;
      return isCancelled() ? null : publishFeed(offerSdp);
    });
  }

  function retryFailedCuts() {
    for (const feedId of [...uncutFeedIds]) cutFeed(feedId);
  }

  return { createFeed, cutFeed, retryFailedCuts };
}
