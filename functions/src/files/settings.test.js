import { parseS3Settings } from './settings.js';

const VALUES = {
  S3_ENDPOINT: 'https://files.school.example',
  S3_BUCKET: 'chalkbell',
  S3_REGION: 'us-east-1',
  S3_ACCESS_KEY_ID: 'key-id',
  S3_SECRET_ACCESS_KEY: 'secret\n',
};

test('trims the newline that a secret file ends with', () => {
  expect(parseS3Settings(VALUES).secretAccessKey).toBe('secret');
});

test('names every missing setting', () => {
  expect(() => parseS3Settings({ ...VALUES, S3_REGION: '', S3_ACCESS_KEY_ID: undefined })).toThrow(
    'S3_REGION is missing; S3_ACCESS_KEY_ID is missing'
  );
});

test('rejects an endpoint that would carry photos unencrypted', () => {
  expect(() => parseS3Settings({ ...VALUES, S3_ENDPOINT: 'http://files.school.example' })).toThrow(
    'S3_ENDPOINT must be an https:// URL'
  );
});
