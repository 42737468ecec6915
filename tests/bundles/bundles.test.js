import assert from 'node:assert/strict';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { runExpo } from '../../dev/launcher/expo.js';
import { DEV_DIRECTORY, ROOT_DIRECTORY } from '../../dev/launcher/paths.js';

const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|tests)\/|\/@chalkbell\/dev|\.test\.js$/;
const SERVER_SOURCE_PATTERN = /^\/functions\/src\/|\/node_modules\/(zod|firebase-admin)\//;

let outputDirectory;

async function exportBundles(entryName, projectDirectory, options) {
  const platformOptions = PLATFORMS.flatMap(platform => ['--platform', platform]);
  const entryDirectory = path.join(outputDirectory, entryName);
  await runExpo(
    ['export', ...platformOptions, '--source-maps', '--output-dir', entryDirectory, ...options],
    { cwd: projectDirectory }
  );
}

/** Returns the paths of a bundle's modules, relative to the repository and starting with "/". */
async function readSources(entryName, platform) {
  const bundleDirectory = path.join(outputDirectory, entryName, '_expo/static/js', platform);
  const mapName = (await readdir(bundleDirectory)).find(name => name.endsWith('.map'));
  return JSON.parse(await readFile(path.join(bundleDirectory, mapName), 'utf8')).sources;
}

function filterSources(sources, pattern) {
  return sources.filter(source => pattern.test(source));
}

before(async () => {
  outputDirectory = await mkdtemp(path.join(os.tmpdir(), 'chalkbell-bundles-'));
  // Hermes' compiler has no build for Linux on Arm.
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch === 'arm64');
  await exportBundles('production', ROOT_DIRECTORY, hasHermesCompiler ? [] : ['--no-bytecode']);
  await exportBundles('development', DEV_DIRECTORY, ['--no-bytecode', '--no-minify']);
});

after(() => rm(outputDirectory, { recursive: true, force: true }));

for (const platform of PLATFORMS) {
  test(`the production ${platform} bundle contains nothing from dev/ or tests/`, async () => {
    const sources = await readSources('production', platform);

    assert.ok(sources.includes('/App.js'), 'sources must use the path format of the pattern');
    assert.deepEqual(filterSources(sources, DEVELOPMENT_SOURCE_PATTERN), []);
  });

  test(`the production ${platform} bundle contains no server code`, async () => {
    const sources = await readSources('production', platform);

    assert.deepEqual(filterSources(sources, SERVER_SOURCE_PATTERN), []);
  });

  test(`the development ${platform} bundle imports no module that Expo Go lacks`, async () => {
    const sources = await readSources('development', platform);

    assert.ok(sources.includes('/dev/index.js'));
    assert.deepEqual(filterSources(sources, /\/react-native-(webrtc|incall-manager)\//), []);
  });
}
