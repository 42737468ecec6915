import os from 'node:os';

import { execa } from 'execa';

// Janus ignores loopback interfaces, so media flows on one end of an unconnected veth pair.
export const MEDIA_ADDRESS = '192.0.2.1';
// Stands for another machine of the school's private network. It exists only in the namespace.
export const PRIVATE_ADDRESS = '10.0.0.1';

const TABLE_NAME = 'chalkbell_test';

/** A user namespace gives an ordinary user the right to configure the new network namespace. */
export function getUnshareArguments() {
  return process.getuid() === 0 ? ['--net'] : ['--user', '--map-root-user', '--net'];
}

export async function configureNetwork() {
  // A new namespace has no address at all.
  if (Object.keys(os.networkInterfaces()).length > 0) {
    throw new Error('configureNetwork must run in a new network namespace.');
  }
  const commands = [
    'link set lo up',
    `address add ${PRIVATE_ADDRESS}/32 dev lo`,
    'link add media0 type veth peer name media1',
    `address add ${MEDIA_ADDRESS}/24 dev media0`,
    'link set media0 up',
    'link set media1 up',
  ];
  await execa('ip', ['-batch', '-'], { input: commands.join('\n') });
}

/** Drops the UDP packets that match the nftables `expression`, until `clearPacketFilter`. */
export async function dropUdpPackets(expression) {
  if (!os.networkInterfaces().media0) throw new Error('Run these tests with npm run test:servers.');
  const chain = `chain input { type filter hook input priority 0; udp ${expression} drop; }`;
  await execa('nft', ['--file', '-'], { input: `table inet ${TABLE_NAME} { ${chain}; }` });
}

export async function clearPacketFilter() {
  // Adding first makes the deletion succeed when there is no such table.
  const input = `add table inet ${TABLE_NAME}\ndelete table inet ${TABLE_NAME}`;
  await execa('nft', ['--file', '-'], { input });
}
