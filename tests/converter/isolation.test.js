import assert from 'node:assert/strict';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import path from 'node:path';
import { test } from 'node:test';

import { createSandbox } from '@chalkbell/converter/src/conversion/sandbox';

import {
  createOpenDocument,
  createVideo,
  createWithFfmpeg,
  writeFixture,
} from '../support/coursewareFixtures.js';
import { assertColor, convertFixture, countHorizontalStrokes, createDirectory } from './support.js';

const WHITE = [255, 255, 255];
const OPTIONS = { timeoutMs: 30_000 };

/** A loopback listener that counts its connections. */
async function startListener(context) {
  const listener = { connectionCount: 0 };
  const server = createServer(socket => {
    listener.connectionCount += 1;
    socket.destroy();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  context.after(() => server.close());
  listener.url = `http://127.0.0.1:${server.address().port}`;
  return listener;
}

function createDeckWithLink(directory, url) {
  const body = `<draw:page><draw:frame svg:x="0cm" svg:y="0cm" svg:width="28cm" svg:height="21cm">
    <draw:image xlink:href="${url}" xlink:type="simple" xlink:show="embed" xlink:actuate="onLoad"/>
  </draw:frame></draw:page>`;
  return createOpenDocument(directory, 'linked.odp', { type: 'presentation', body });
}

/** When the document opens, its macro replaces 一 with 三. */
function createDocumentWithMacro(directory) {
  const library = 'xmlns:library="http://openoffice.org/2000/library" library:name="Standard"';
  return createOpenDocument(directory, 'macro.odt', {
    type: 'text',
    body: '<text:p text:style-name="large">一</text:p>',
    scripts: `<office:scripts><office:event-listeners>
      <script:event-listener script:language="ooo:script" script:event-name="dom:load"
        xlink:href="vnd.sun.star.script:Standard.Main.Run?language=Basic&amp;location=document"/>
    </office:event-listeners></office:scripts>`,
    files: {
      'Basic/script-lc.xml': `<library:libraries xmlns:library="http://openoffice.org/2000/library">
        <library:library library:name="Standard" library:link="false"/></library:libraries>`,
      'Basic/Standard/script-lb.xml': `<library:library ${library}><library:element library:name="Main"/></library:library>`,
      'Basic/Standard/Main.xml': `<script:module xmlns:script="http://openoffice.org/2000/script"
        script:name="Main" script:language="StarBasic">Sub Run
        ThisComponent.Text.String = "三"
      End Sub</script:module>`,
    },
  });
}

async function createTestSandbox(context) {
  const workDirectory = await createDirectory(context);
  const inputPath = await writeFixture(workDirectory, 'input', 'upload');
  return { ...(await createSandbox({ inputPath, workDirectory })), workDirectory };
}

test('a linked local image is not drawn', async t => {
  const directory = await createDirectory(t);
  const imagePath = await createWithFfmpeg(directory, 'private.png', ['color=red:d=0.04']);
  const result = await convertFixture(await createDeckWithLink(directory, `file://${imagePath}`));
  await assertColor(result.getPath('page-1.jpg'), WHITE);
});

test('a linked local text file is not included', async t => {
  const directory = await createDirectory(t);
  // The sandbox has this file, so only LibreOffice's settings keep it out.
  const body = `<text:section text:name="Linked">
    <text:section-source xlink:href="file:///proc/meminfo" text:filter-name="Text"/>
    <text:p text:style-name="large">一</text:p>
  </text:section>`;
  const result = await convertFixture(
    await createOpenDocument(directory, 'a.odt', { type: 'text', body })
  );
  assert.equal(await countHorizontalStrokes(result.getPath('page-1.jpg')), 1);
});

test('a linked URL is not requested', async t => {
  const listener = await startListener(t);
  await convertFixture(await createDeckWithLink(await createDirectory(t), `${listener.url}/a.png`));
  assert.equal(listener.connectionCount, 0);
});

test("a document's macro does not run", async t => {
  const result = await convertFixture(await createDocumentWithMacro(await createDirectory(t)));
  assert.equal(await countHorizontalStrokes(result.getPath('page-1.jpg')), 1);
});

test('a playlist of a URL, named as a video, is refused without a request', async t => {
  const listener = await startListener(t);
  const playlist = `#EXTM3U\n#EXT-X-TARGETDURATION:1\n#EXTINF:1,\n${listener.url}/a.ts\n#EXT-X-ENDLIST\n`;
  const inputPath = await writeFixture(await createDirectory(t), 'playlist.mp4', playlist);
  await assert.rejects(convertFixture(inputPath), { reason: /^(unsupported-type|damaged)$/ });
  assert.equal(listener.connectionCount, 0);
});

test('a playlist of a local file, named as a video, is refused', async t => {
  const directory = await createDirectory(t);
  await createVideo(directory, { name: 'private.mp4' });
  const playlist = 'ffconcat version 1.0\nfile private.mp4\n';
  const inputPath = await writeFixture(directory, 'playlist.mp4', playlist);
  await assert.rejects(convertFixture(inputPath), { reason: 'unsupported-type' });
});

test("a tool gets none of the converter's environment", async t => {
  const sandbox = await createTestSandbox(t);
  const { stdout } = await sandbox.run('env', [], OPTIONS);
  const names = stdout.split('\n').map(line => line.split('=')[0]);
  assert.deepEqual(names.sort(), ['HOME', 'LANG', 'MALLOC_ARENA_MAX', 'PATH', 'PWD']);
});

test('a tool cannot read the file beside its input', async t => {
  const sandbox = await createTestSandbox(t);
  const privatePath = await writeFixture(sandbox.workDirectory, 'private', 'secret');
  assert.equal((await sandbox.run('cat', ['/input', privatePath], OPTIONS)).stdout, 'upload');
});

test('a tool has a memory limit', async t => {
  const sandbox = await createTestSandbox(t);
  const { stdout } = await sandbox.run('cat', ['/proc/self/limits'], OPTIONS);
  assert.match(stdout, /Max address space +3221225472 +3221225472/);
});

test('a tool that exceeds its time limit is killed', async t => {
  const sandbox = await createTestSandbox(t);
  await assert.rejects(sandbox.run('sleep', ['3600'], { timeoutMs: 200 }), { reason: 'timed-out' });
});

test('an output that is a symbolic link is refused', async t => {
  const sandbox = await createTestSandbox(t);
  const privatePath = await writeFixture(sandbox.workDirectory, 'private', 'secret');
  await sandbox.run('ln', ['-s', privatePath, 'page.jpg'], OPTIONS);
  assert.ok(existsSync(path.join(sandbox.directory, 'page.jpg')));
  await assert.rejects(sandbox.getOutputPath('page.jpg'), { reason: 'damaged' });
});
