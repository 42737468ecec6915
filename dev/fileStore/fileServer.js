import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import os from 'node:os';
import path from 'node:path';

import cors from 'cors';
import express from 'express';

import { LOOPBACK_HOST } from '../environment.js';
import { createDiskFileStore } from './diskFileStore.js';
import { isUrlValid } from './signedUrls.js';

function createApp(fileStore, secret) {
  const app = express();
  app.use(cors({ exposedHeaders: ['Accept-Ranges', 'Content-Range'] }));

  app.put('/*segments', async (request, response) => {
    const upload = {
      key: request.params.segments.join('/'),
      contentType: request.get('content-type'),
      size: Number(request.get('content-length')),
    };
    if (!isUrlValid(secret, { ...upload, method: 'PUT' }, request.query)) {
      return response.sendStatus(403);
    }
    try {
      await fileStore.write({ ...upload, body: request });
    } catch (error) {
      // The client has cancelled the upload.
      if (error.code !== 'ECONNRESET') throw error;
    }
    return response.end();
  });

  app.get('/*segments', async (request, response) => {
    const key = request.params.segments.join('/');
    if (!isUrlValid(secret, { key, method: 'GET' }, request.query)) return response.sendStatus(403);
    const file = await fileStore.findFile(key);
    if (!file) return response.sendStatus(404);

    const { cacheControl } = request.query;
    const headers = {
      'Content-Type': file.contentType,
      ...(cacheControl && { 'Cache-Control': cacheControl }),
    };
    return response.sendFile(file.filePath, { headers, dotfiles: 'allow' });
  });

  return app;
}

/**
 * Serves a new, empty disk store through signed URLs. It binds `host`, and its URLs name `address`.
 * Resolves to the store, the variables that createDevFileStore needs, and `stop`, which deletes
 * every file.
 */
export async function startFileServer({ host = LOOPBACK_HOST, address = host, port = 0 } = {}) {
  // Node's default of 5 minutes would cut a slow upload of a large video.
  const server = createServer({ requestTimeout: 0 });
  await once(server.listen(port, host), 'listening');

  const settings = {
    directory: await mkdtemp(path.join(os.tmpdir(), 'chalkbell-files-')),
    baseUrl: `http://${address}:${server.address().port}`,
    secret: randomBytes(32).toString('hex'),
  };
  const fileStore = createDiskFileStore(settings);
  server.on('request', createApp(fileStore, settings.secret));

  return {
    fileStore,
    environment: { CHALKBELL_FILE_STORE: JSON.stringify(settings) },
    async stop() {
      server.close();
      server.closeAllConnections();
      await rm(settings.directory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
