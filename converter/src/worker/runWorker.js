import { addAbortListener } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import {
  claimJob,
  queryNextQueued,
  recordConverterHeartbeat,
  recoverExpiredLeases,
} from '@chalkbell/functions/src/courseware/conversionQueue';
import { warn } from 'firebase-functions/logger';

import { runJob } from './runJob.js';

const DOCUMENT_KINDS = ['pdf', 'slides', 'doc'];
const MEDIA_KINDS = ['audio', 'video'];
// One job at a time for each entry, so a deck never waits for an hour of video.
const KINDS_BY_CONSUMER = [DOCUMENT_KINDS, DOCUMENT_KINDS, MEDIA_KINDS];

const HEARTBEAT_INTERVAL_MS = 30_000;
const ERROR_DELAY_MS = 5_000;
// Long enough for a file store to restart before the attempts are used up.
const RETRY_DELAY_MS = 5_000;

const sleepUntilAborted = (delayMs, signal) => sleep(delayMs, null, { signal }).catch(() => {});

/** Resolves to the first document that `query` finds, now or later, or to null on abort. */
async function waitForDocument(query, signal) {
  let unsubscribe;
  let abortListener;
  try {
    return await new Promise((resolve, reject) => {
      abortListener = addAbortListener(signal, () => resolve(null));
      unsubscribe = query.onSnapshot(({ docs }) => docs.length > 0 && resolve(docs[0]), reject);
    });
  } finally {
    abortListener[Symbol.dispose]();
    unsubscribe?.();
  }
}

/** Runs `step` until `signal` is aborted. An outage of Firestore only delays it. */
async function repeatUntilAborted(signal, step) {
  while (!signal.aborted) {
    try {
      await step();
    } catch (error) {
      warn(`The converter will try again in ${ERROR_DELAY_MS} ms.`, error);
      await sleepUntilAborted(ERROR_DELAY_MS, signal);
    }
  }
}

/** Converts queued courseware until `signal` is aborted. `services` is `{firestore, fileStore}`. */
export async function runWorker(services, signal) {
  const { firestore } = services;

  async function runNextJob(kinds) {
    const snapshot = await waitForDocument(queryNextQueued(firestore, kinds), signal);
    const job = snapshot && (await claimJob(snapshot));
    if (!job) return;
    await sleepUntilAborted((job.record.attemptCount - 1) * RETRY_DELAY_MS, signal);
    await runJob(services, job, signal);
  }

  async function maintainQueue() {
    await Promise.all([recordConverterHeartbeat(firestore), recoverExpiredLeases(services)]);
    await sleepUntilAborted(HEARTBEAT_INTERVAL_MS, signal);
  }

  await Promise.all([
    repeatUntilAborted(signal, maintainQueue),
    ...KINDS_BY_CONSUMER.map(kinds => repeatUntilAborted(signal, () => runNextJob(kinds))),
  ]);
}
