import path from 'node:path';

import { build, createServer } from 'vite';

import { PORTS } from '../environment.js';
import { DEV_DIRECTORY } from '../launcher/paths.js';

const VITE_OPTIONS = {
  root: path.join(DEV_DIRECTORY, 'website'),
  logLevel: 'warn',
};

const defineMedia = media => ({ 'import.meta.env.MEDIA': JSON.stringify(media) });

/** Serves the website's dev entry on `host`, with hot reload. */
export async function startWebsite({ addCleanup }, { host, media }) {
  const server = await createServer({
    ...VITE_OPTIONS,
    define: defineMedia(media),
    clearScreen: false,
    server: { host, port: PORTS.website, strictPort: true },
  });
  addCleanup(() => server.close());
  await server.listen();
}

/** Writes a static build of the website's dev entry, with the same media as the app's export. */
export async function buildWebsite(outputDirectory) {
  await build({
    ...VITE_OPTIONS,
    define: defineMedia(process.env.EXPO_PUBLIC_MEDIA ?? 'fake'),
    build: { outDir: outputDirectory, emptyOutDir: false },
  });
}
