import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

/** Resolves to the result of `action(directory)`, and removes the directory however that ends. */
export async function runInTemporaryDirectory(action) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'chalkbell-converter-'));
  try {
    return await action(directory);
  } finally {
    // A tool that has just been killed may still create a file.
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
