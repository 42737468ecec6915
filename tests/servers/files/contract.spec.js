import { createHash, randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

import { runForEach } from '@chalkbell/functions/src/concurrency';
import { copyPrefix, removePrefix } from '@chalkbell/functions/src/files/prefixes';
import { expect } from '@playwright/test';

import { test } from './fixtures.js';

const UPLOAD = { contentType: 'image/jpeg', size: 5, lifetimeSec: 60 };
const MEBIBYTE = 1024 * 1024;

async function getPutStatus(url, { body = 'photo', contentType = UPLOAD.contentType } = {}) {
  const headers = { 'content-type': contentType };
  const response = await fetch(url, { method: 'PUT', headers, body });
  return response.status;
}

async function getStatus(url) {
  const response = await fetch(url);
  return response.status;
}

async function listKeys(fileStore, prefix) {
  const files = await fileStore.list(prefix);
  return files.map(file => file.key.slice(prefix.length));
}

test.describe('an upload URL', () => {
  test('stores the body with its type', async ({ fileStore, key }) => {
    expect(await getPutStatus(await fileStore.signUploadUrl({ ...UPLOAD, key }))).toBe(200);

    const response = await fetch(await fileStore.signDownloadUrl({ key, lifetimeSec: 60 }));
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(await response.text()).toBe('photo');
  });

  test('refuses another size', async ({ fileStore, key }) => {
    const url = await fileStore.signUploadUrl({ ...UPLOAD, key });
    expect(await getPutStatus(url, { body: 'a longer photo' })).toBe(403);
  });

  test('refuses another type', async ({ fileStore, key }) => {
    const url = await fileStore.signUploadUrl({ ...UPLOAD, key });
    expect(await getPutStatus(url, { contentType: 'text/html' })).toBe(403);
  });

  test('refuses another key', async ({ fileStore, key }) => {
    const url = await fileStore.signUploadUrl({ ...UPLOAD, key });
    expect(await getPutStatus(url.replace('amara', 'mateo'))).toBe(403);
  });

  test('cannot download', async ({ fileStore, key, writeText }) => {
    await writeText(key, 'photo');
    expect(await getStatus(await fileStore.signUploadUrl({ ...UPLOAD, key }))).toBe(403);
  });

  test('expires', async ({ fileStore, key }) => {
    const url = await fileStore.signUploadUrl({ ...UPLOAD, key, lifetimeSec: 1 });
    await expect.poll(() => getPutStatus(url)).toBe(403);
  });

  test("passes a browser's CORS preflight", async ({ fileStore, key }) => {
    const origin = 'https://school.example';
    const { headers } = await fetch(await fileStore.signUploadUrl({ ...UPLOAD, key }), {
      method: 'OPTIONS',
      headers: {
        origin,
        'access-control-request-method': 'PUT',
        'access-control-request-headers': 'content-type',
      },
    });
    expect([origin, '*']).toContain(headers.get('access-control-allow-origin'));
    expect(headers.get('access-control-allow-methods')).toMatch(/PUT|\*/);
    expect(headers.get('access-control-allow-headers')).toMatch(/content-type|\*/i);
  });
});

test.describe('a download URL', () => {
  test.beforeEach(({ key, writeText }) => writeText(key, '0123456789'));

  test('serves a range', async ({ fileStore, key }) => {
    const url = await fileStore.signDownloadUrl({ key, lifetimeSec: 60 });
    const response = await fetch(url, { headers: { range: 'bytes=2-4' } });
    expect(response.status).toBe(206);
    expect(await response.text()).toBe('234');
  });

  test('sets cacheControl', async ({ fileStore, key }) => {
    const url = await fileStore.signDownloadUrl({ key, lifetimeSec: 60, cacheControl: 'no-store' });
    expect((await fetch(url)).headers.get('cache-control')).toBe('no-store');
  });

  test('refuses another key', async ({ fileStore, key, writeText }) => {
    await writeText(key.replace('amara', 'mateo'), 'photo');
    const url = await fileStore.signDownloadUrl({ key, lifetimeSec: 60 });
    expect(await getStatus(url.replace('amara', 'mateo'))).toBe(403);
  });

  test('is refused without its signature', async ({ fileStore, key }) => {
    const url = await fileStore.signDownloadUrl({ key, lifetimeSec: 60 });
    expect(await getStatus(url.split('?')[0])).toBe(403);
  });

  test('cannot upload', async ({ fileStore, key }) => {
    expect(await getPutStatus(await fileStore.signDownloadUrl({ key, lifetimeSec: 60 }))).toBe(403);
  });

  test('expires', async ({ fileStore, key }) => {
    const url = await fileStore.signDownloadUrl({ key, lifetimeSec: 1 });
    await expect.poll(() => getStatus(url)).toBe(403);
  });

  test('returns 404 once the file is removed', async ({ fileStore, key }) => {
    const url = await fileStore.signDownloadUrl({ key, lifetimeSec: 60 });
    await fileStore.remove(key);
    expect(await getStatus(url)).toBe(404);
  });
});

test('a large file streams in and out unchanged', async ({ fileStore, key }) => {
  const chunks = Array.from({ length: 32 }, () => randomBytes(MEBIBYTE));
  const getDigest = async stream => {
    const hash = createHash('sha256').setEncoding('hex');
    await pipeline(stream, hash);
    return hash.read();
  };
  const size = chunks.length * MEBIBYTE;
  await fileStore.write({ key, body: Readable.from(chunks), contentType: 'video/mp4', size });

  expect(await getDigest(await fileStore.read(key))).toBe(await getDigest(Readable.from(chunks)));
});

test('a write that ends early stores nothing', async ({ fileStore, key, prefix }) => {
  const body = Readable.from([Buffer.from('half')]);
  await expect(
    fileStore.write({ key, body, contentType: 'text/plain', size: 8 })
  ).rejects.toThrow();
  expect(await fileStore.list(prefix)).toEqual([]);
});

test('a second write replaces the file', async ({ fileStore, key, prefix, writeText }) => {
  await writeText(key, 'first');
  await writeText(key, 'second');
  expect(await fileStore.list(prefix)).toEqual([{ key, size: 6 }]);
});

test('read rejects for a missing file', async ({ fileStore, key }) => {
  await expect(fileStore.read(key)).rejects.toThrow();
});

test('copy rejects for a missing file', async ({ fileStore, key }) => {
  await expect(fileStore.copy({ sourceKey: key, destinationKey: `${key}.copy` })).rejects.toThrow();
});

test('remove succeeds for a missing file', async ({ fileStore, key }) => {
  await expect(fileStore.remove(key)).resolves.toBeUndefined();
});

test("list continues past S3's page of 1,000 keys", async ({ fileStore, prefix, writeText }) => {
  const keys = Array.from({ length: 1_005 }, (_, index) => `${prefix}${index}.txt`);
  await runForEach(keys, key => writeText(key, 'page'));
  expect(await fileStore.list(prefix)).toHaveLength(keys.length);
});

test('removePrefix removes only its own files', async ({ fileStore, prefix, writeText }) => {
  await runForEach(['1/a', '1/pages/b', '10/c'], name => writeText(prefix + name, 'page'));
  await removePrefix(fileStore, `${prefix}1/`);
  expect(await listKeys(fileStore, prefix)).toEqual(['10/c']);
});

test('removePrefix rejects a prefix without a final slash', async ({ fileStore }) => {
  await expect(removePrefix(fileStore, 'classrooms')).rejects.toThrow('must end with "/"');
});

test('a copied prefix outlives its source', async ({ fileStore, prefix, writeText }) => {
  await writeText(`${prefix}source/pages/1.txt`, 'page one');
  await copyPrefix(fileStore, `${prefix}source/`, `${prefix}copy/`);
  await removePrefix(fileStore, `${prefix}source/`);
  expect(await text(await fileStore.read(`${prefix}copy/pages/1.txt`))).toBe('page one');
});
