import { once } from 'node:events';
import http from 'node:http';

import { UsageError } from './runCommandLine.js';

/**
 * Google's libraries request credentials from GCE_METADATA_HOST, whose default is a cloud address.
 * This loopback listener takes its place and refuses. `stop` rejects if it received any request.
 */
export async function startMetadataGuard() {
  const requestedPaths = new Set();
  const server = http.createServer((request, response) => {
    requestedPaths.add(request.url);
    response.writeHead(403).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    environment: {
      GCE_METADATA_HOST: `127.0.0.1:${server.address().port}`,
      METADATA_SERVER_DETECTION: 'none',
    },
    stop() {
      server.close();
      server.closeAllConnections();
      if (requestedPaths.size > 0) {
        throw new UsageError(
          `Code under the emulators requested the cloud metadata server: ${[...requestedPaths].join(', ')}`
        );
      }
    },
  };
}
