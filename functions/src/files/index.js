import { defineSecret, defineString } from 'firebase-functions/params';

import { createLazyFileStore } from './lazyFileStore.js';
import { createS3FileStore } from './s3FileStore.js';
import { parseS3Settings } from './settings.js';

const S3_PARAMETERS = [
  defineString('S3_ENDPOINT', { description: 'HTTPS address of the S3-compatible server' }),
  defineString('S3_BUCKET', { description: 'Private bucket for courseware and photos' }),
  defineString('S3_REGION', { description: 'Region that requests to the bucket are signed for' }),
];

/** Every function that uses the FileStore must list these in its `secrets` option. */
export const S3_SECRETS = [defineSecret('S3_ACCESS_KEY_ID'), defineSecret('S3_SECRET_ACCESS_KEY')];

export function createS3FileStoreFromSettings() {
  return createLazyFileStore(() => {
    const entries = [...S3_PARAMETERS, ...S3_SECRETS].map(param => [param.name, param.value()]);
    return createS3FileStore(parseS3Settings(Object.fromEntries(entries)));
  });
}
