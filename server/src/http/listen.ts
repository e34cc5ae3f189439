import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {createServer, STATUS_CODES} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Duplex} from 'node:stream';

import {getRequestListener} from '@hono/node-server';

import {OperatorError} from '../operatorError.js';
import {createErrorBody} from './errors.js';

/** Longer than the 60 s idle timeout of common proxies, so that the proxy closes first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 60_000;
/** Longer than the app's 15 s request timeout. */
const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 50;

const STATUS_BY_PARSER_ERROR: Record<string, number | undefined> = {
  HPE_HEADER_OVERFLOW: 431,
  ERR_HTTP_REQUEST_TIMEOUT: 408,
};

export interface Listener {
  port: number;
  /** Stops accepting connections and resolves when the requests in progress have ended. */
  close(): Promise<void>;
}

/** Node refuses these requests before the app sees them, and by default sends no body. */
function handleClientError(error: NodeJS.ErrnoException, socket: Duplex): void {
  if (!socket.writable) {
    socket.destroy();
    return;
  }
  const status = STATUS_BY_PARSER_ERROR[error.code ?? ''] ?? 400;
  const body = JSON.stringify(
    createErrorBody(status, 'The HTTP request is malformed, too large or too slow.', randomUUID()),
  );
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
    'Connection: close',
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
}

export async function listen(
  fetch: Parameters<typeof getRequestListener>[0],
  port: number,
): Promise<Listener> {
  const handleRequest = getRequestListener(fetch, {
    errorHandler: () =>
      Response.json(createErrorBody(400, 'The Host header or URL is invalid.', randomUUID()), {
        status: 400,
      }),
  });
  const server = createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
      requireHostHeader: false,
    },
    (request, response) => {
      if (!server.listening) {
        response.shouldKeepAlive = false;
      }
      return handleRequest(request, response);
    },
  );
  server.on('clientError', handleClientError);
  await once(server.listen(port), 'listening').catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      `Cannot listen on port ${port} (${error.code}). Stop the process that uses it, or set PORT.`,
    );
  });

  return {
    port: (server.address() as AddressInfo).port,
    async close() {
      const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
      const deadline = setTimeout(() => server.closeAllConnections(), DRAIN_TIMEOUT_MS);
      await once(server.close(), 'close');
      clearInterval(idleCheck);
      clearTimeout(deadline);
    },
  };
}
