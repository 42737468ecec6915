import { z } from 'zod';

const textSchema = z.string('is missing').trim().min(1, 'is missing');

const settingsSchema = z.object({
  S3_ENDPOINT: textSchema.pipe(z.url({ protocol: /^https$/, error: 'must be an https:// URL' })),
  S3_BUCKET: textSchema.regex(/^[a-z0-9][a-z0-9.-]{2,62}$/, 'must be a bucket name'),
  S3_REGION: textSchema,
  S3_ACCESS_KEY_ID: textSchema,
  S3_SECRET_ACCESS_KEY: textSchema,
});

/** Converts the S3_* `values` to the options of createS3FileStore, or throws naming each bad one. */
export function parseS3Settings(values) {
  const { data, error } = settingsSchema.safeParse(values);
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${path[0]} ${message}`);
    throw new Error(`Invalid file store settings: ${problems.join('; ')}.`);
  }
  return {
    endpoint: data.S3_ENDPOINT,
    bucket: data.S3_BUCKET,
    region: data.S3_REGION,
    accessKeyId: data.S3_ACCESS_KEY_ID,
    secretAccessKey: data.S3_SECRET_ACCESS_KEY,
  };
}
