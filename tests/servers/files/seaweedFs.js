import { randomBytes } from 'node:crypto';
import { mkdtemp, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { createS3FileStore } from '@chalkbell/functions/src/files/s3FileStore';
import { AwsClient } from 'aws4fetch';
import which from 'which';

import { LOOPBACK_HOST } from '../../../dev/environment.js';
import { startServerProcess } from '../../../dev/janus/serverProcess.js';

const S3_PORT = 8333;

/** Starts SeaweedFS with one private bucket, and resolves to `{fileStore, stop}`. */
export async function startSeaweedFs() {
  if (!(await which('weed', { nothrow: true }))) {
    throw new Error('weed was not found. These tests need SeaweedFS on PATH.');
  }
  const settings = {
    endpoint: `http://${LOOPBACK_HOST}:${S3_PORT}`,
    bucket: 'chalkbell',
    region: 'us-east-1',
    accessKeyId: 'chalkbell',
    secretAccessKey: randomBytes(24).toString('hex'),
  };
  const identity = {
    name: 'chalkbell',
    credentials: [{ accessKey: settings.accessKeyId, secretKey: settings.secretAccessKey }],
    actions: ['Admin', 'List', 'Read', 'Write'],
  };
  const configDirectory = await mkdtemp(path.join(os.tmpdir(), 'chalkbell-seaweedfs-'));
  const configPath = path.join(configDirectory, 's3.json');
  await writeFile(configPath, JSON.stringify({ identities: [identity] }));

  const server = await startServerProcess({
    command: 'weed',
    args: [
      `-logdir=${configDirectory}`,
      'server',
      `-dir=${configDirectory}`,
      `-ip=${LOOPBACK_HOST}`,
      `-ip.bind=${LOOPBACK_HOST}`,
      '-master.telemetry=false',
      '-master.volumeSizeLimitMB=256',
      '-filer',
      '-s3',
      `-s3.port=${S3_PORT}`,
      '-s3.port.iceberg=0',
      `-s3.config=${configPath}`,
      '-volume.preStopSeconds=0',
    ],
    addresses: [{ host: LOOPBACK_HOST, port: S3_PORT }],
    configDirectory,
  });
  const stop = () => server.stop('SIGKILL');

  const client = new AwsClient({ ...settings, service: 's3' });
  const response = await client.fetch(`${settings.endpoint}/${settings.bucket}`, { method: 'PUT' });
  if (!response.ok) {
    await stop();
    throw new Error(`Creating the bucket returned status ${response.status}.`);
  }
  return { fileStore: createS3FileStore(settings), stop };
}
