import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';

import serveDirectory from 'serve-handler';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { exportWebBuild } from '../../../dev/launcher/expo.js';
import { warmFunctions } from '../../../dev/launcher/warmFunctions.js';

async function serveSinglePageApp(directory) {
  const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = http.createServer((request, response) =>
    serveDirectory(request, response, options)
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return server;
}

/** Serves the export in CHALKBELL_WEB_BUILD, or a new one, and names it in CHALKBELL_APP_URL. */
export default async function setUpApp() {
  const existingDirectory = process.env.CHALKBELL_WEB_BUILD;
  const buildDirectory =
    existingDirectory ?? (await mkdtemp(path.join(os.tmpdir(), 'chalkbell-web-')));
  if (!existingDirectory) {
    await exportWebBuild(buildDirectory, { media: process.env.EXPO_PUBLIC_MEDIA });
  }

  const server = await serveSinglePageApp(buildDirectory);
  process.env.CHALKBELL_APP_URL = `http://${LOOPBACK_HOST}:${server.address().port}`;
  await warmFunctions();

  return async () => {
    server.close();
    if (!existingDirectory) await rm(buildDirectory, { recursive: true });
  };
}
