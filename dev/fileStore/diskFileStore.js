import { randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { open, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createLazyFileStore } from '@chalkbell/functions/src/files/lazyFileStore';

import { signUrl } from './signedUrls.js';

/** Resolves to null when `promise` rejects because a file does not exist. */
function ignoreMissingFile(promise) {
  return promise.catch(error => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

/**
 * The fake of the server's FileStore. Processes that are given one `directory` share its files, and
 * the file server at `baseUrl` accepts the URLs that are signed with its `secret`.
 */
export function createDiskFileStore({ directory, baseUrl, secret }) {
  const [dataDirectory, typeDirectory, partialDirectory] = ['data', 'types', 'partial'].map(name =>
    path.join(directory, name)
  );
  for (const subdirectory of [dataDirectory, typeDirectory, partialDirectory]) {
    mkdirSync(subdirectory, { recursive: true });
  }
  // As in S3, the keys are flat: a slash is part of the name.
  const getDataPath = key => path.join(dataDirectory, encodeURIComponent(key));
  const getTypePath = key => path.join(typeDirectory, encodeURIComponent(key));

  /** As in S3, a file appears only when it is complete. */
  async function write({ key, body, contentType, size }) {
    const partialPath = path.join(partialDirectory, randomUUID());
    try {
      await writeFile(partialPath, body);
      const { size: writtenSize } = await stat(partialPath);
      if (writtenSize !== size) throw new Error(`${key} has ${writtenSize} bytes, not ${size}.`);
      await writeFile(`${partialPath}.type`, contentType);
      await rename(`${partialPath}.type`, getTypePath(key));
      await rename(partialPath, getDataPath(key));
    } finally {
      await rm(partialPath, { force: true });
    }
  }

  async function read(key) {
    const file = await open(getDataPath(key));
    return file.createReadStream();
  }

  /** Resolves to `{filePath, contentType, size}`, or to null for a missing file. */
  function findFile(key) {
    const filePath = getDataPath(key);
    return ignoreMissingFile(
      Promise.all([stat(filePath), readFile(getTypePath(key), 'utf8')]).then(
        ([{ size }, contentType]) => ({ filePath, contentType, size })
      )
    );
  }

  async function list(prefix) {
    const allKeys = (await readdir(dataDirectory)).map(decodeURIComponent).sort();
    const keys = allKeys.filter(key => key.startsWith(prefix));
    const stats = await Promise.all(keys.map(key => ignoreMissingFile(stat(getDataPath(key)))));
    return keys.flatMap((key, index) => (stats[index] ? { key, size: stats[index].size } : []));
  }

  async function copy({ sourceKey, destinationKey }) {
    const source = await findFile(sourceKey);
    if (!source) throw new Error(`sourceKey ${sourceKey} does not exist.`);
    await write({ ...source, key: destinationKey, body: await read(sourceKey) });
  }

  async function remove(key) {
    await rm(getDataPath(key), { force: true });
    await rm(getTypePath(key), { force: true });
  }

  return {
    signUploadUrl: async upload => signUrl({ baseUrl, secret }, { ...upload, method: 'PUT' }),
    signDownloadUrl: async download => signUrl({ baseUrl, secret }, { ...download, method: 'GET' }),
    write,
    read,
    list,
    copy,
    remove,
    findFile,
  };
}

/** The store of the file server that the launcher has started, in a process that it has started. */
export function createDevFileStore() {
  return createLazyFileStore(() => {
    const settings = process.env.CHALKBELL_FILE_STORE;
    if (!settings) throw new Error('CHALKBELL_FILE_STORE is not set. The launcher sets it.');
    return createDiskFileStore(JSON.parse(settings));
  });
}
