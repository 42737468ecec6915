import path from 'node:path';

import { execa } from 'execa';

import { renderDeployTemplates } from '../../../dev/janus/deployTemplates.js';
import { startServerProcess } from '../../../dev/janus/serverProcess.js';
import { MEDIA_ADDRESS, PRIVATE_ADDRESS } from './network.js';

const TURN_PORT = 3478;
const TURN_TLS_PORT = 5349;

export const TURN_URLS = {
  udp: `turn:${MEDIA_ADDRESS}:${TURN_PORT}?transport=udp`,
  tcp: `turn:${MEDIA_ADDRESS}:${TURN_PORT}?transport=tcp`,
};

/** Starts coturn with the configuration in deploy/ and a self-signed certificate in `directory`. */
export async function startCoturn({ turnSecret, directory }) {
  const certificatePath = path.join(directory, 'certificate.pem');
  const privateKeyPath = path.join(directory, 'key.pem');
  await execa`openssl req -x509 -newkey rsa:2048 -nodes -subj /CN=media.test
    -out ${certificatePath} -keyout ${privateKeyPath}`;
  const configDirectory = await renderDeployTemplates('coturn', {
    MEDIA_HOST_NAME: 'media.test',
    MEDIA_LOCAL_IP: MEDIA_ADDRESS,
    TURN_SECRET: turnSecret,
    TURN_CERTIFICATE_PATH: certificatePath,
    TURN_PRIVATE_KEY_PATH: privateKeyPath,
  });
  const inConfigDirectory = fileName => path.join(configDirectory, fileName);
  const { stop } = await startServerProcess({
    command: 'turnserver',
    args: [
      ...['-c', inConfigDirectory('turnserver.conf')],
      ...['--pidfile', inConfigDirectory('turnserver.pid')],
      ...['--userdb', inConfigDirectory('turndb')],
    ],
    addresses: [TURN_PORT, TURN_TLS_PORT].map(port => ({ host: MEDIA_ADDRESS, port })),
    configDirectory,
  });
  return () => stop('SIGKILL');
}

/** Asks coturn for a relay to PRIVATE_ADDRESS, and resolves to its client's output. */
export async function requestPrivateRelay({ username, credential }) {
  const { all } = await execa({ all: true, reject: false, timeout: 15_000 })`turnutils_uclient
    -n 1 -c -u ${username} -w ${credential} -e ${PRIVATE_ADDRESS} ${MEDIA_ADDRESS}`;
  return all;
}
