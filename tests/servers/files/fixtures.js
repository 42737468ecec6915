import { randomUUID } from 'node:crypto';

import { test as baseTest } from '@playwright/test';

import { startFileServer } from '../../../dev/fileStore/fileServer.js';
import { startSeaweedFs } from './seaweedFs.js';

export const test = baseTest.extend({
  storeName: ['disk', { option: true, scope: 'worker' }],

  fileStore: [
    async ({ storeName }, provide) => {
      const server = await (storeName === 's3' ? startSeaweedFs() : startFileServer());
      await provide(server.fileStore);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** A prefix that no other test uses. */
  // eslint-disable-next-line no-empty-pattern
  prefix: ({}, provide) => provide(`classrooms/${randomUUID()}/`),
  key: ({ prefix }, provide) => provide(`${prefix}photos/amara.jpg`),

  writeText: ({ fileStore }, provide) =>
    provide((key, text) =>
      fileStore.write({
        key,
        body: Buffer.from(text),
        contentType: 'text/plain',
        size: text.length,
      })
    ),
});
