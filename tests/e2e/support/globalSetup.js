import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';

import serveDirectory from 'serve-handler';

import { startConverter } from '../../../dev/converter/startConverter.js';
import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { exportWebBuild } from '../../../dev/launcher/expo.js';
import { warmFunctions } from '../../../dev/launcher/warmFunctions.js';
import { buildWebsite } from '../../../dev/website/server.js';

async function serveSinglePageApp(directory) {
  const options = { public: directory, rewrites: [{ source: '**', destination: '/index.html' }] };
  const server = http.createServer((request, response) =>
    serveDirectory(request, response, options)
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return server;
}

/** Builds and serves the website's dev entry, and names it in CHALKBELL_WEBSITE_URL. */
async function setUpWebsite() {
  const buildDirectory = await mkdtemp(path.join(os.tmpdir(), 'chalkbell-website-'));
  await buildWebsite(buildDirectory);
  const server = await serveSinglePageApp(buildDirectory);
  process.env.CHALKBELL_WEBSITE_URL = `http://${LOOPBACK_HOST}:${server.address().port}`;

  return async () => {
    server.close();
    await rm(buildDirectory, { recursive: true });
  };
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
  const [tearDownWebsite] = await Promise.all([setUpWebsite(), warmFunctions()]);

  const stopConverter = startConverter();

  return async () => {
    await stopConverter();
    await tearDownWebsite();
    server.close();
    if (!existingDirectory) await rm(buildDirectory, { recursive: true });
  };
}
