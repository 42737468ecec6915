import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { getSourceKey } from '@chalkbell/functions/shared/coursewareUploads';
import {
  completeJob,
  failJob,
  LEASE_DURATION_MS,
  releaseJob,
  renewLease,
  retryJob,
} from '@chalkbell/functions/src/courseware/conversionQueue';
import { storeOutputs } from '@chalkbell/functions/src/courseware/storeOutputs';
import { warn } from 'firebase-functions/logger';

import { ConversionError } from '../conversion/conversionError.js';
import { convertFile } from '../conversion/convertFile.js';
import { runInTemporaryDirectory } from '../conversion/temporaryDirectory.js';

// Above the longest limit of a tool. It ends a job whose transfer hangs while its lease is renewed.
const JOB_TIMEOUT_MS = 6 * 60 * 60_000;

function convertSource({ fileStore }, { address, record }, signal) {
  return runInTemporaryDirectory(async directory => {
    const inputPath = path.join(directory, 'source');
    const outputDirectory = path.join(directory, 'output');
    const source = await fileStore.read(getSourceKey(address));
    await pipeline(source, createWriteStream(inputPath), { signal });
    const result = await convertFile({ inputPath, name: record.name, outputDirectory, signal });
    await storeOutputs(fileStore, outputDirectory, record.fileKey);
    return result;
  });
}

/** Converts the job's source under a renewed lease. Aborting `shutdownSignal` returns the job. */
export async function runJob(services, job, shutdownSignal) {
  const controller = new AbortController();
  const abort = () => controller.abort();
  shutdownSignal.addEventListener('abort', abort);
  const timeoutTimer = setTimeout(abort, JOB_TIMEOUT_MS);
  const renewalTimer = setInterval(async () => {
    try {
      // The teacher has deleted the record, or another converter has taken the job over.
      if (!(await renewLease(job))) abort();
    } catch (error) {
      warn(`Failed to renew the lease of ${job.ref.path}.`, error);
    }
  }, LEASE_DURATION_MS / 3);

  try {
    shutdownSignal.throwIfAborted();
    await completeJob(job, await convertSource(services, job, controller.signal));
  } catch (error) {
    if (shutdownSignal.aborted) {
      await releaseJob(job);
    } else {
      warn(`Attempt ${job.record.attemptCount} at ${job.ref.path} failed: ${error.message}`);
      await (error instanceof ConversionError ? failJob(job, error.reason) : retryJob(job));
    }
  } finally {
    clearInterval(renewalTimer);
    clearTimeout(timeoutTimer);
    shutdownSignal.removeEventListener('abort', abort);
  }
}
