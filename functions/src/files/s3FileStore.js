import { Readable } from 'node:stream';

import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';

// The default of 10 retries would back off for longer than a function may run.
const RETRY_COUNT = 3;
const REQUEST_URL_LIFETIME_SEC = 60;

const xmlParser = new XMLParser({ parseTagValue: false, isArray: name => name === 'Contents' });

async function requireSuccess(response, description) {
  if (response.ok) return response;
  const code = xmlParser.parse(await response.text()).Error?.Code ?? 'no error code';
  throw new Error(`S3 failed to ${description}: status ${response.status}, ${code}.`);
}

/**
 * The server's FileStore on any S3-compatible server. docs/files.md describes its members.
 * Requests use path-style addresses: `<endpoint>/<bucket>/<key>`.
 */
export function createS3FileStore({ endpoint, bucket, region, accessKeyId, secretAccessKey }) {
  const client = new AwsClient({
    accessKeyId,
    secretAccessKey,
    region,
    service: 's3',
    retries: RETRY_COUNT,
  });
  const bucketUrl = `${endpoint.replace(/\/$/, '')}/${bucket}`;
  const getObjectUrl = key => `${bucketUrl}/${key}`;

  // With allHeaders, the signature covers content-type and content-length.
  async function signUrl({ method, key, lifetimeSec, headers, parameters }) {
    const query = new URLSearchParams({ ...parameters, 'X-Amz-Expires': lifetimeSec });
    const request = await client.sign(`${getObjectUrl(key)}?${query}`, {
      method,
      headers,
      aws: { signQuery: true, allHeaders: true },
    });
    return request.url;
  }

  function signUploadUrl({ key, contentType, size, lifetimeSec }) {
    const headers = { 'content-type': contentType, 'content-length': String(size) };
    return signUrl({ method: 'PUT', key, lifetimeSec, headers });
  }

  function signDownloadUrl({ key, lifetimeSec, cacheControl }) {
    const parameters = cacheControl && { 'response-cache-control': cacheControl };
    return signUrl({ method: 'GET', key, lifetimeSec, parameters });
  }

  async function write({ key, body, contentType, size }) {
    const lifetimeSec = REQUEST_URL_LIFETIME_SEC;
    // A stream cannot be sent twice, so this bypasses the client's retries. Unless redirects are
    // errors, fetch keeps a copy of the whole body in memory.
    const response = await fetch(await signUploadUrl({ key, contentType, size, lifetimeSec }), {
      method: 'PUT',
      headers: { 'content-type': contentType, 'content-length': String(size) },
      body,
      duplex: 'half',
      redirect: 'error',
    });
    await requireSuccess(response, `write ${key}`);
  }

  async function read(key) {
    const response = await requireSuccess(await client.fetch(getObjectUrl(key)), `read ${key}`);
    return Readable.fromWeb(response.body);
  }

  async function list(prefix) {
    const files = [];
    const query = new URLSearchParams({ 'list-type': 2, prefix });
    for (;;) {
      const response = await client.fetch(`${bucketUrl}?${query}`);
      await requireSuccess(response, `list ${prefix}`);
      const page = xmlParser.parse(await response.text()).ListBucketResult;
      files.push(
        ...(page.Contents ?? []).map(({ Key, Size }) => ({ key: Key, size: Number(Size) }))
      );
      if (page.IsTruncated !== 'true') return files;
      query.set('continuation-token', page.NextContinuationToken);
    }
  }

  async function copy({ sourceKey, destinationKey }) {
    const description = `copy ${sourceKey} to ${destinationKey}`;
    const response = await client.fetch(getObjectUrl(destinationKey), {
      method: 'PUT',
      headers: { 'x-amz-copy-source': `/${bucket}/${sourceKey}` },
    });
    await requireSuccess(response, description);
    // A copy that fails after it has begun has status 200 and an error in its body.
    const { Error: failure } = xmlParser.parse(await response.text());
    if (failure) throw new Error(`S3 failed to ${description}: ${failure.Code}.`);
  }

  async function remove(key) {
    const response = await client.fetch(getObjectUrl(key), { method: 'DELETE' });
    await requireSuccess(response, `remove ${key}`);
  }

  return { signUploadUrl, signDownloadUrl, write, read, list, copy, remove };
}
