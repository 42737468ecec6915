import assert from 'node:assert/strict';
import { readdir, symlink } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { execa } from 'execa';
import which from 'which';

import { ROOT_DIRECTORY } from '../../dev/launcher/paths.js';
import { createDeck, createPdf, createVideo, writeFixture } from '../support/coursewareFixtures.js';
import { createDirectory } from './support.js';

const PROGRAMS = ['bwrap', 'fc-list', 'ffmpeg', 'ffprobe', 'pdfinfo', 'pdftoppm', 'soffice'];

function runConvert(directory, inputPath) {
  const args = ['run', '--silent', '--prefix', ROOT_DIRECTORY, 'convert'];
  return execa('npm', [...args, '--', path.basename(inputPath), 'output'], {
    cwd: directory,
    reject: false,
  });
}

function runScript(name, args, env) {
  const scriptPath = path.join(ROOT_DIRECTORY, 'converter', name);
  return execa(process.execPath, [scriptPath, ...args], { env, extendEnv: false, reject: false });
}

test('npm run convert writes the pages, and prints the kind and the page count', async t => {
  const directory = await createDirectory(t);
  const { stdout } = await runConvert(directory, await createPdf(directory, { pageCount: 2 }));
  assert.deepEqual(JSON.parse(stdout), { kind: 'pdf', pageCount: 2 });
  assert.deepEqual(await readdir(path.join(directory, 'output')), ['page-1.jpg', 'page-2.jpg']);
});

test('npm run convert exits with 1 and the reason when a file fails', async t => {
  const directory = await createDirectory(t);
  const { exitCode, stderr } = await runConvert(
    directory,
    await writeFixture(directory, 'a.pdf', '')
  );
  assert.deepEqual({ exitCode, stderr }, { exitCode: 1, stderr: 'This file is empty.' });
});

for (const [missingProgram, expectedName, createFile] of [
  ['soffice', 'LibreOffice', directory => createDeck(directory, 'odp')],
  ['pdftoppm', 'Poppler', createPdf],
  ['ffmpeg', 'FFmpeg', createVideo],
  ['bwrap', 'bubblewrap', createPdf],
]) {
  test(`without ${missingProgram}, the reason names ${expectedName}`, async t => {
    const directory = await createDirectory(t);
    for (const program of PROGRAMS.filter(name => name !== missingProgram)) {
      await symlink(await which(program), path.join(directory, program));
    }
    const args = [await createFile(directory), path.join(directory, 'output')];
    const { stderr } = await runScript('convert.js', args, { PATH: directory });
    assert.match(stderr, new RegExp(`^The server is missing .*${expectedName}`));
  });
}

test('the production entry names its missing settings', async () => {
  const { stderr } = await runScript('index.js', [], {});
  assert.match(stderr, /Missing settings: GCLOUD_PROJECT, GOOGLE_APPLICATION_CREDENTIALS/);
});
