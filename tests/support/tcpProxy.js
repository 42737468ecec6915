import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { LOOPBACK_HOST } from '../../dev/environment.js';

/** Forwards a free loopback port to `targetPort`, and can hold all data back like a dead network. */
export async function startTcpProxy(targetPort) {
  const sockets = new Set();
  let isStalled = false;

  function forward(source, destination) {
    sockets.add(source);
    source.on('data', chunk => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
    if (isStalled) source.pause();
  }

  const server = createServer(client => {
    const target = connect(targetPort, LOOPBACK_HOST);
    forward(client, target);
    forward(target, client);
  }).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    port: server.address().port,
    setStalled(shouldStall) {
      isStalled = shouldStall;
      sockets.forEach(socket => (isStalled ? socket.pause() : socket.resume()));
    },
    close() {
      server.close();
      sockets.forEach(socket => socket.destroy());
    },
  };
}
