import { randomBytes } from 'node:crypto';
import os from 'node:os';

import which from 'which';

import { LOOPBACK_HOST } from '../environment.js';
import { checkPortsAvailable } from '../launcher/checks.js';
import { findLanAddress } from '../launcher/lanAddress.js';
import { UsageError } from '../launcher/runCommandLine.js';
import { renderDeployTemplates } from './deployTemplates.js';
import { startServerProcess } from './serverProcess.js';

const DEFAULT_PORTS = { api: 8088, admin: 7088, socket: 8188 };

export async function checkJanusInstalled() {
  if (!(await which('janus', { nothrow: true }))) {
    throw new UsageError('Janus was not found. On Debian or Ubuntu, run: sudo apt install janus');
  }
}

export function createDevSecrets() {
  const createSecret = () => randomBytes(32).toString('hex');
  return { tokenSecret: createSecret(), adminSecret: createSecret(), turnSecret: createSecret() };
}

/** Janus ignores loopback interfaces for media, so it needs another one even with --localhost. */
function findMediaAddress(host) {
  if (host !== LOOPBACK_HOST && host !== '0.0.0.0') return host;
  try {
    return findLanAddress(os.networkInterfaces());
  } catch {
    throw new UsageError('Janus needs a network interface other than loopback. Join a network.');
  }
}

/** `settings` is the input of createJanusMediaServer, and `environment` carries it to the functions. */
export function describeJanus({ host, ports = DEFAULT_PORTS, secrets }) {
  const janusHost = {
    name: `${LOOPBACK_HOST}:${ports.api}`,
    apiUrl: `http://${LOOPBACK_HOST}:${ports.api}/janus`,
    adminUrl: `http://${LOOPBACK_HOST}:${ports.admin}/admin`,
    socketUrl: `ws://${host}:${ports.socket}`,
    turnUrls: [],
  };
  const settings = { hosts: [janusHost], secrets };
  return { settings, environment: { CHALKBELL_JANUS_SETTINGS: JSON.stringify(settings) } };
}

/** Starts the installed Janus with the configuration in deploy/. Browsers reach it at `host`. */
export async function startJanus({ host, ports = DEFAULT_PORTS, secrets = createDevSecrets() }) {
  const mediaAddress = findMediaAddress(host);
  const socketHost = host === LOOPBACK_HOST ? host : mediaAddress;
  await checkPortsAvailable({ 'Janus API': ports.api, 'Janus admin': ports.admin }, LOOPBACK_HOST);
  await checkPortsAvailable({ 'Janus socket': ports.socket }, socketHost);

  const configDirectory = await renderDeployTemplates('janus', {
    JANUS_TOKEN_SECRET: secrets.tokenSecret,
    JANUS_ADMIN_SECRET: secrets.adminSecret,
    JANUS_API_PORT: ports.api,
    JANUS_ADMIN_PORT: ports.admin,
    JANUS_SOCKET_IP: socketHost,
    JANUS_SOCKET_PORT: ports.socket,
    MEDIA_LOCAL_IP: mediaAddress,
    MEDIA_PUBLIC_IP: mediaAddress,
  });
  const { stop } = await startServerProcess({
    command: 'janus',
    args: [`--configs-folder=${configDirectory}`],
    addresses: [
      { host: LOOPBACK_HOST, port: ports.api },
      { host: LOOPBACK_HOST, port: ports.admin },
      { host: socketHost, port: ports.socket },
    ],
    configDirectory,
  });

  return { stop, ...describeJanus({ host: socketHost, ports, secrets }) };
}
