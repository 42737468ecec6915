import assert from 'node:assert/strict';
import { copyFile, readFile, truncate } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { MAX_DOCUMENT_BYTES, MAX_MEDIA_BYTES } from '@chalkbell/functions/shared/coursewareUploads';
import { strToU8, zipSync } from 'fflate';

import {
  createDeck,
  createOpenDocument,
  createPdf,
  createTextDocument,
  createWithFfmpeg,
  writeFixture,
} from '../support/coursewareFixtures.js';
import { convertFixture, createDirectory } from './support.js';

/** The file is sparse, so it takes no disk space. */
async function createLargeFile(directory, name, size) {
  const filePath = await writeFixture(directory, name, '');
  await truncate(filePath, size);
  return filePath;
}

async function truncateToHalf(filePath) {
  await truncate(filePath, Math.floor((await readFile(filePath)).length / 2));
  return filePath;
}

async function copyProtectedFile(directory, extension) {
  const filePath = path.join(directory, `protected.${extension}`);
  await copyFile(new URL(`./fixtures/protected.${extension}`, import.meta.url), filePath);
  return filePath;
}

const PDF_WITH_CORRUPT_PAGE = `%PDF-1.4
1 0 obj <</Type/Catalog/Pages 2 0 R>> endobj
2 0 obj <</Type/Pages/Kids[3 0 R]/Count 1>> endobj
3 0 obj <</Type/Page/Parent 2 0 R/MediaBox[0 0 200 100]/Contents 4 0 R>> endobj
4 0 obj <</Length 14/Filter/FlateDecode>> stream
not compressed
endstream endobj
trailer <</Root 1 0 R>>`;

const CASES_BY_REASON = {
  empty: {
    'an empty PDF': directory => writeFixture(directory, 'a.pdf', ''),
    'an empty video': directory => writeFixture(directory, 'a.mp4', ''),
  },
  'document-too-large': {
    'a document over 100 MB': directory =>
      createLargeFile(directory, 'a.pptx', MAX_DOCUMENT_BYTES + 1),
  },
  'media-too-large': {
    'a video over 1 GB': directory => createLargeFile(directory, 'a.mov', MAX_MEDIA_BYTES + 1),
  },
  'too-many-pages': {
    'a PDF of 501 pages': directory => createPdf(directory, { pageCount: 501 }),
    'a document of 600 pages': directory =>
      createTextDocument(directory, 'odt', Array(600).fill('A')),
  },
  'unsupported-type': {
    'a PDF with another extension': directory => createPdf(directory, { name: 'a.exe' }),
    'a file without an extension': directory => createPdf(directory, { name: 'pdf' }),
    'a spreadsheet named as a document': directory =>
      createOpenDocument(directory, 'a.odt', { type: 'spreadsheet', body: '' }),
    'a picture named as a video': directory =>
      createWithFfmpeg(directory, 'a.mp4', ['color=d=0.04'], ['-f', 'gif']),
  },
  damaged: {
    'text named as a document': directory => writeFixture(directory, 'a.doc', 'Homework'),
    'text named as audio': directory => writeFixture(directory, 'a.mp3', 'Homework'),
    'a PDF with only a header': directory => writeFixture(directory, 'a.pdf', '%PDF-1.7\n'),
    'a PDF whose page cannot be decompressed': directory =>
      writeFixture(directory, 'a.pdf', PDF_WITH_CORRUPT_PAGE),
    'half of an MP3': async directory =>
      truncateToHalf(await createWithFfmpeg(directory, 'a.mp3', ['sine=d=6'])),
    'half of a deck': async directory => truncateToHalf(await createDeck(directory, 'odp')),
    'half of a picture': async directory =>
      truncateToHalf(await createWithFfmpeg(directory, 'a.png', ['testsrc=d=0.04'])),
    'half of a photo': async directory =>
      truncateToHalf(await createWithFfmpeg(directory, 'a.jpg', ['testsrc=d=0.04'])),
    'half of a video': async directory =>
      truncateToHalf(
        await createWithFfmpeg(
          directory,
          'a.mp4',
          ['testsrc2=d=6:size=160x90'],
          ['-movflags', '+faststart']
        )
      ),
    'a docx with malformed XML': directory =>
      writeFixture(directory, 'a.docx', zipSync({ 'word/document.xml': strToU8('<w:docu') })),
  },
  'password-protected': Object.fromEntries(
    ['pdf', 'docx', 'doc', 'odt'].map(extension => [
      `a protected ${extension}`,
      directory => copyProtectedFile(directory, extension),
    ])
  ),
};

for (const [reason, cases] of Object.entries(CASES_BY_REASON)) {
  for (const [description, createFile] of Object.entries(cases)) {
    test(`${description} fails as ${reason}`, async t => {
      await assert.rejects(convertFixture(await createFile(await createDirectory(t))), { reason });
    });
  }
}
