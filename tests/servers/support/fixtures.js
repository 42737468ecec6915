import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { test as baseTest, expect } from '@playwright/test';
import { build } from 'esbuild';
import serveDirectory from 'serve-handler';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { CHROMIUM_ARGUMENTS, findChromium } from '../../e2e/support/device.js';
import { startTestJanus } from './janus.js';
import { clearPacketFilter } from './network.js';
import { createPeer } from './peer.js';
import { writeSpeechFile } from './speechFile.js';

const PEER_SCRIPT_PATH = fileURLToPath(new URL('./peerPage.js', import.meta.url));

/** A Janus for each test, and pages that hold a LiveMedia without the app. */
export const serverTest = baseTest.extend({
  janusOptions: [{}, { option: true }],

  workerDirectory: [
    // Playwright reads a fixture's dependencies from the pattern of its first parameter.
    // eslint-disable-next-line no-empty-pattern
    async ({}, provide) => {
      const directory = await mkdtemp(path.join(os.tmpdir(), 'chalkbell-media-'));
      await provide(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  speechArgument: [
    async ({ workerDirectory }, provide) => {
      const speechPath = path.join(workerDirectory, 'speech.wav');
      await writeSpeechFile(speechPath);
      await provide(`--use-file-for-fake-audio-capture=${speechPath}`);
    },
    { scope: 'worker' },
  ],

  launchOptions: [
    ({ speechArgument }, provide) =>
      provide({ executablePath: findChromium(), args: [...CHROMIUM_ARGUMENTS, speechArgument] }),
    { scope: 'worker' },
  ],

  pageUrl: [
    async ({ workerDirectory }, provide) => {
      const directory = path.join(workerDirectory, 'public');
      await build({ entryPoints: [PEER_SCRIPT_PATH], bundle: true, outdir: directory });
      await writeFile(path.join(directory, 'index.html'), '<script src="peerPage.js"></script>');
      const server = http.createServer((request, response) =>
        serveDirectory(request, response, { public: directory })
      );
      await once(server.listen(0, LOOPBACK_HOST), 'listening');
      await provide(`http://${LOOPBACK_HOST}:${server.address().port}`);
      server.close();
    },
    { scope: 'worker' },
  ],

  janus: async ({ janusOptions }, provide) => {
    const janus = await startTestJanus(janusOptions);
    await provide(janus);
    await janus.kill();
    await clearPacketFilter();
  },

  /** `openPeerPage(options)` takes the options of createPeer. An uncaught error fails the test. */
  openPeerPage: async ({ context, pageUrl }, provide) => {
    const pageErrors = [];
    context.on('weberror', webError => pageErrors.push(webError.error().stack));
    await context.grantPermissions(['camera', 'microphone']);
    await provide(async options => createPeer(await context.newPage(), pageUrl, options));
    expect(pageErrors).toEqual([]);
  },
});
