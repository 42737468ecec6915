import assert from 'node:assert/strict';
import { mkdtemp, rm, symlink } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';

import which from 'which';

import { PORTS } from '../../dev/environment.js';
import { occupyPort, runScript } from './support.js';

const START_DEV = 'dev/launcher/startDev.js';
const RUN_STUDENTS = 'dev/students/runStudents.js';
const RUN_WITH_EMULATORS = 'dev/launcher/runWithEmulators.js';

/** Resolves to a PATH that has only `command`. */
async function createPathWith(context, command) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'chalkbell-path-'));
  context.after(() => rm(directory, { recursive: true }));
  await symlink(await which(command), path.join(directory, command));
  return directory;
}

function assertOneErrorLine({ exitCode, stderr }, expectedPattern) {
  assert.match(stderr, expectedPattern);
  assert.equal(stderr.split('\n').length, 1, stderr);
  assert.equal(exitCode, 1);
}

test('dev reports missing Java in one line', async context => {
  const PATH = await createPathWith(context, 'firebase');

  assertOneErrorLine(await runScript(START_DEV, ['--localhost'], { PATH }), /^Java was not found/);
});

test('dev reports a missing Firebase CLI in one line', async context => {
  const PATH = await createPathWith(context, 'java');

  assertOneErrorLine(await runScript(START_DEV, ['--localhost'], { PATH }), /^The Firebase CLI/);
});

test('dev --media=janus reports missing Janus in one line', async context => {
  const PATH = await createPathWith(context, 'java');

  const result = await runScript(START_DEV, ['--localhost', '--media=janus'], { PATH });

  assertOneErrorLine(result, /Janus/);
});

for (const [name, port] of Object.entries(PORTS)) {
  test(`dev reports a busy ${name} port in one line`, async context => {
    context.after(await occupyPort(port));

    const result = await runScript(START_DEV, ['--localhost']);

    assertOneErrorLine(result, new RegExp(`^Port ${port} \\(${name}\\) is in use`));
  });
}

test('dev reports an unknown option in one line', async () => {
  assertOneErrorLine(await runScript(START_DEV, ['--local']), /Unknown option '--local'/);
});

test('dev:students rejects a count that is not a number', async () => {
  assertOneErrorLine(await runScript(RUN_STUDENTS, ['many']), /^Usage/);
});

test('dev:students reports that the emulators are not running', async () => {
  assertOneErrorLine(await runScript(RUN_STUDENTS, ['1']), /npm run dev$/);
});

test('runWithEmulators exits with the code of its command', async () => {
  const command = ['node', '--eval', 'process.exit(7)'];

  const { exitCode } = await runScript(RUN_WITH_EMULATORS, ['--only=auth', ...command]);

  assert.equal(exitCode, 7);
});

test('runWithEmulators fails when its metadata listener receives a request', async () => {
  const command = ['node', '--eval', 'fetch(`http://${process.env.GCE_METADATA_HOST}/example`)'];

  const { exitCode, stderr } = await runScript(RUN_WITH_EMULATORS, ['--only=auth', ...command]);

  assert.match(stderr, /metadata server: \/example/);
  assert.equal(exitCode, 1);
});
