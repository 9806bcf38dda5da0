import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Running } from '../stack/program';

export interface HttpServer extends Running {
  url: string;
}

/** Serves on loopback. Port 0, for tests, takes any free one. */
export async function listen(handler: RequestListener, port = 0): Promise<HttpServer> {
  const server = createServer(handler).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
