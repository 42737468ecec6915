import assert from 'node:assert/strict';
import path from 'node:path';
import { before, test } from 'node:test';

import { build } from 'vite';

import { ROOT_DIRECTORY } from '../../dev/launcher/paths.js';

const SETTINGS = {
  VITE_FIREBASE_API_KEY: 'api-key',
  VITE_FIREBASE_PROJECT_ID: 'demo-website',
  VITE_FIREBASE_APP_ID: 'app-id',
  VITE_FUNCTIONS_REGION: 'us-central1',
};

/** Builds the production entry in memory, and resolves to its files. `settings` override website/.env. */
async function buildProduction(settings) {
  Object.assign(process.env, settings);
  const { output } = await build({
    root: path.join(ROOT_DIRECTORY, 'website'),
    logLevel: 'silent',
    build: { write: false },
  });
  return output;
}

let outputFiles;

function findModules(pattern) {
  return outputFiles
    .flatMap(file => file.moduleIds ?? [])
    .map(moduleId => path.relative(ROOT_DIRECTORY, moduleId.replace('\0', '')))
    .filter(modulePath => pattern.test(modulePath));
}

before(async () => {
  outputFiles = await buildProduction(SETTINGS);
});

test('the production website contains nothing from dev/ or tests/', () => {
  assert.deepEqual(findModules(/^website\/main\.js$/), ['website/main.js']);
  assert.deepEqual(findModules(/^(dev|tests)\/|\.test\.js$/), []);
});

test('the production website contains no server code and no React Native', () => {
  const pattern = /^functions\/src\/|node_modules\/(zod|firebase-admin|react-native|expo)/;

  assert.deepEqual(findModules(pattern), []);
});

test('the capture page loads neither Firebase nor React', () => {
  const { source } = outputFiles.find(file => file.fileName === 'capture.html');
  const moduleIds = outputFiles
    .filter(file => source.includes(file.fileName))
    .flatMap(file => file.moduleIds ?? []);

  assert.ok(moduleIds.some(moduleId => moduleId.endsWith('startCapture.js')));
  assert.deepEqual(
    moduleIds.filter(moduleId => /node_modules\/@?(firebase|react)/.test(moduleId)),
    []
  );
});

test('the production website bundles its font', () => {
  assert.ok(outputFiles.some(file => /inter-latin-.*\.woff2$/.test(file.fileName)));
});

test('the build fails with the name of every missing setting', async () => {
  const settings = { ...SETTINGS, VITE_FIREBASE_APP_ID: ' ', VITE_FUNCTIONS_REGION: ' ' };

  await assert.rejects(
    buildProduction(settings),
    /Missing settings: VITE_FIREBASE_APP_ID, VITE_FUNCTIONS_REGION\./
  );
});

test('the build refuses an install link that is not HTTPS', async () => {
  const settings = { ...SETTINGS, VITE_IOS_INSTALL_URL: 'apps.example/chalkbell' };

  await assert.rejects(buildProduction(settings), /VITE_IOS_INSTALL_URL must start with https/);
});
