import { z } from 'zod';

import { MAX_FILE_KEY_LENGTH, MAX_KEYS_PER_BATCH, parseFileKey } from '../../shared/fileKeys.js';
import { FILE_KINDS } from './fileKinds.js';

const keySchema = z
  .string()
  .max(MAX_FILE_KEY_LENGTH)
  .refine(key => FILE_KINDS.has(parseFileKey(key)?.kind), 'key names no known kind of file.');

function hasOneClassroomAndKind(keys) {
  return new Set(keys.map(key => JSON.stringify(parseFileKey(key)))).size === 1;
}

function resolveKey(key) {
  const { roomId, kind } = parseFileKey(key);
  return { roomId, policy: FILE_KINDS.get(kind) };
}

export const createUploadUrl = {
  schema: z.object({
    key: keySchema,
    contentType: z.string().regex(/^[\w.+-]{1,64}\/[\w.+-]{1,128}$/),
    size: z.int().positive(),
  }),

  async handle(services, upload, caller) {
    const { roomId, policy } = resolveKey(upload.key);
    await policy.authorizeUpload(services, { roomId, ...upload }, caller);
    const lifetimeSec = policy.uploadLifetimeSec;
    return { url: await services.fileStore.signUploadUrl({ ...upload, lifetimeSec }) };
  },
};

export const createDownloadUrls = {
  schema: z.object({
    keys: z
      .array(keySchema)
      .min(1)
      .max(MAX_KEYS_PER_BATCH)
      .refine(hasOneClassroomAndKind, 'keys must share one classroom and one kind.'),
  }),

  async handle(services, { keys }, caller) {
    const { roomId, policy } = resolveKey(keys[0]);
    await policy.authorizeDownload(services, { roomId, keys }, caller);
    const { downloadLifetimeSec: lifetimeSec, cacheControl } = policy;
    const urls = await Promise.all(
      keys.map(key => services.fileStore.signDownloadUrl({ key, lifetimeSec, cacheControl }))
    );
    return { urls, lifetimeMs: lifetimeSec * 1000 };
  },
};

export const removeFile = {
  schema: z.object({ key: keySchema }),

  async handle(services, { key }, caller) {
    const { roomId, policy } = resolveKey(key);
    await policy.remove(services, { roomId, key }, caller);
  },
};
