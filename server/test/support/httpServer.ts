import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import type {AddressInfo} from 'node:net';

import {onTestFinished} from 'vitest';

/** Serves `handleRequest` until the current test ends, and returns the base URL. */
export async function startHttpServer(handleRequest: RequestListener) {
  const server = createServer(handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
