import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { test } from 'node:test';

import {
  createDeck,
  createOpenDocument,
  createPdf,
  createTextDocument,
  createWithFfmpeg,
  getPageColor,
  saveAs,
  writeFixture,
} from '../support/coursewareFixtures.js';
import { assertColor, convertFixture, countHorizontalStrokes, createDirectory } from './support.js';

const WHITE = [255, 255, 255];

async function assertPageColors(result, pageCount) {
  assert.equal(result.pageCount, pageCount);
  for (let index = 0; index < pageCount; index += 1) {
    await assertColor(result.getPath(`page-${index + 1}.jpg`), getPageColor(index));
  }
}

test('the pages of a PDF keep their order across parallel ranges', async t => {
  const result = await convertFixture(await createPdf(await createDirectory(t), { pageCount: 11 }));
  await assertPageColors(result, 11);
});

test('an A4 page is 1920 pixels high', async t => {
  const { kind, width, height } = await convertFixture(await createPdf(await createDirectory(t)));
  assert.deepEqual({ kind, width, height }, { kind: 'pdf', width: 1357, height: 1920 });
});

test('a PDF shows Chinese text whose font is not embedded', async t => {
  const inputPath = await createPdf(await createDirectory(t), { pageCount: 1, text: '三' });
  const result = await convertFixture(inputPath);
  assert.equal(await countHorizontalStrokes(result.getPath('page-1.jpg')), 3);
});

for (const extension of ['pptx', 'ppt', 'odp']) {
  test(`each slide of a deck in ${extension} format becomes a page`, async t => {
    const result = await convertFixture(await createDeck(await createDirectory(t), extension));
    assert.equal(result.kind, 'slides');
    await assertPageColors(result, 3);
  });
}

for (const extension of ['docx', 'doc', 'odt', 'rtf']) {
  test(`a document in ${extension} format shows its Chinese text on each page`, async t => {
    const inputPath = await createTextDocument(await createDirectory(t), extension, ['二', '三']);
    const { kind, pageCount, getPath } = await convertFixture(inputPath);
    assert.deepEqual({ kind, pageCount }, { kind: 'doc', pageCount: 2 });
    assert.equal(await countHorizontalStrokes(getPath('page-1.jpg')), 2);
    assert.equal(await countHorizontalStrokes(getPath('page-2.jpg')), 3);
  });
}

test("a deck's embedded picture is drawn", async t => {
  const directory = await createDirectory(t);
  const picture = await readFile(
    await createWithFfmpeg(directory, 'a.png', ['color=0xDC2828:d=0.04'])
  );
  const body = `<draw:page><draw:frame svg:x="0cm" svg:y="0cm" svg:width="28cm" svg:height="21cm">
    <draw:image><office:binary-data>${picture.toString('base64')}</office:binary-data></draw:image>
  </draw:frame></draw:page>`;
  const deckPath = await createOpenDocument(directory, 'a.odp', { type: 'presentation', body });
  await assertPageColors(await convertFixture(await saveAs(deckPath, 'pptx')), 1);
});

test('a full page of text takes less than 200 kB', async t => {
  const paragraph = `${'Water rises as vapor, cools into clouds and falls as rain. '.repeat(6)}\\par\\par `;
  const content = `{\\rtf1\\fs24 ${paragraph.repeat(5)}}`;
  const result = await convertFixture(
    await writeFixture(await createDirectory(t), 'a.rtf', content)
  );
  assert.ok((await stat(result.getPath('page-1.jpg'))).size < 200_000);
});

test('the content decides the format when the extension names another document type', async t => {
  const result = await convertFixture(await createPdf(await createDirectory(t)), 'lesson.docx');
  assert.equal(result.kind, 'pdf');
});

test('a name in any script, with an upper-case extension, makes no difference', async t => {
  const name = '-水の循環 درس %d "1".PDF';
  await assertPageColors(
    await convertFixture(await createPdf(await createDirectory(t), { name })),
    3
  );
});

test('a large photo is reduced to one page', async t => {
  const source = 'color=0xDC2828:size=3000x1500';
  const inputPath = await createWithFfmpeg(
    await createDirectory(t),
    'a.jpg',
    [source],
    ['-frames:v', '1']
  );
  const result = await convertFixture(inputPath);
  assert.deepEqual([result.width, result.height], [1920, 960]);
  await assertPageColors(result, 1);
});

test('a photo is turned upright as its EXIF orientation says', async t => {
  const directory = await createDirectory(t);
  const source = 'color=white:size=200x100,drawbox=w=100:h=100:color=0xDC2828:t=fill';
  const jpeg = await readFile(
    await createWithFfmpeg(directory, 'a.jpg', [source], ['-frames:v', '1'])
  );
  // An APP1 segment with one tag: Orientation 6, which turns the left edge to the top.
  const exif = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex'
  );
  const content = Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)]);
  const result = await convertFixture(await writeFixture(directory, 'turned.jpg', content));
  assert.deepEqual([result.width, result.height], [100, 200]);
  await assertColor(result.getPath('page-1.jpg'), getPageColor(0), { x: 0.8, y: 0.2 });
});

test('the transparent part of a picture becomes white', async t => {
  const source = 'color=black@0:size=102x76,format=rgba';
  const inputPath = await createWithFfmpeg(
    await createDirectory(t),
    'a.png',
    [source],
    ['-frames:v', '1']
  );
  await assertColor((await convertFixture(inputPath)).getPath('page-1.jpg'), WHITE);
});
