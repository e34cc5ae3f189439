import type {IncomingMessage} from 'node:http';
import {isIP} from 'node:net';

import type {MiddlewareHandler} from 'hono';
import {rateLimiter} from 'hono-rate-limiter';
import {bodyLimit} from 'hono/body-limit';
import ipaddr from 'ipaddr.js';
import proxyAddress from 'proxy-addr';

import type {ServerConfig} from '../config.js';
import type {AppEnv} from '../routes/dependencies.js';
import {respondWithError} from './errors.js';

/** Holds three lists of 50,000 ids, or 50,000 watch-history entries. */
const MAX_BODY_BYTES = 8 * 1024 * 1024;

interface RateGroup {
  pathPrefix: string;
  /** Multiplies RATE_LIMIT_PER_MINUTE. */
  factor: number;
}

const DEFAULT_RATE_GROUP: RateGroup = {pathPrefix: '/', factor: 1};
const RATE_GROUPS: RateGroup[] = [
  {pathPrefix: '/posters/', factor: 5},
  {pathPrefix: '/ai/', factor: 0.2},
  {pathPrefix: '/titles/match', factor: 0.1},
  {pathPrefix: '/events', factor: 0.1},
];

function getRateGroup(path: string): RateGroup {
  return RATE_GROUPS.find(group => path.startsWith(group.pathPrefix)) ?? DEFAULT_RATE_GROUP;
}

/** One IPv6 subscriber controls a whole /64, so its addresses count as one client. */
function getClientKey(
  request: IncomingMessage,
  isTrusted: (address: string, hop: number) => boolean,
): string {
  const forwardedAddress = proxyAddress(request, isTrusted);
  const address = isIP(forwardedAddress) ? forwardedAddress : (request.socket.remoteAddress ?? '');
  return address.includes('.') || !ipaddr.IPv6.isValid(address)
    ? address.replace('::ffff:', '')
    : ipaddr.IPv6.parse(address).parts.slice(0, 4).join(':');
}

/** Counts in this instance's memory, so that no address is ever stored. */
export function createRateLimit(config: ServerConfig): MiddlewareHandler<AppEnv> {
  const isTrusted = proxyAddress.compile(config.TRUSTED_PROXIES);
  return rateLimiter<AppEnv>({
    windowMs: 60_000,
    limit: context =>
      Math.ceil(config.RATE_LIMIT_PER_MINUTE * getRateGroup(context.req.path).factor),
    keyGenerator: context =>
      `${getRateGroup(context.req.path).pathPrefix} ${getClientKey(context.env.incoming, isTrusted)}`,
    handler: context => respondWithError(context, 429, 'Too many requests. Retry within a minute.'),
  });
}

export function createBodyLimit(): MiddlewareHandler<AppEnv> {
  const limitBody = bodyLimit({
    maxSize: MAX_BODY_BYTES,
    onError: context => respondWithError(context, 413, `The body exceeds ${MAX_BODY_BYTES} bytes.`),
  });
  // Node enforces a declared length. bodyLimit would wrap each such body in a costly web stream.
  return (context, next) =>
    Number(context.req.header('Content-Length')) <= MAX_BODY_BYTES
      ? next()
      : limitBody(context, next);
}
