import {readFileSync} from 'node:fs';
import {createServer, type IncomingMessage, type Server, type ServerResponse} from 'node:http';
import {join} from 'node:path';
import {text} from 'node:stream/consumers';
import {setTimeout} from 'node:timers/promises';

import {createErrorResponse, createStubResponse} from './responses';
import {createStubTitles} from './titles';

const ARTWORK_PATH = join(
  __dirname,
  '../../ios/Duskreel/Images.xcassets/AppIcon.appiconset/icon.png',
);
const MALFORMED_BODY = '{"picks": [{"titleId": ';

export interface StubSwitches {
  delayMs: number;
  fault?: '500' | 'malformed';
}

async function respond(
  request: IncomingMessage,
  response: ServerResponse,
  {delayMs, fault}: StubSwitches,
): Promise<void> {
  const url = new URL(request.url ?? '/', `http://${request.headers.host}`);
  response.setHeader('access-control-allow-origin', '*');
  response.setHeader('access-control-allow-headers', '*');
  if (request.method === 'OPTIONS') {
    response.end();
    return;
  }
  if (url.pathname === '/artwork.png') {
    response.writeHead(200, {'content-type': 'image/png'}).end(readFileSync(ARTWORK_PATH));
    return;
  }

  const stubRequest = {
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    body: JSON.parse((await text(request)) || '{}'),
  };
  const {status, body} =
    fault === '500'
      ? createErrorResponse(500, 'internal_error')
      : createStubResponse(createStubTitles(url.origin), stubRequest);
  await setTimeout(delayMs);
  response
    .writeHead(status, {'content-type': 'application/json'})
    .end(fault === 'malformed' ? MALFORMED_BODY : JSON.stringify(body));
}

export function createStubServer(switches: StubSwitches): Server {
  return createServer((request, response) => {
    respond(request, response, switches).catch(() => response.writeHead(400).end());
  });
}
