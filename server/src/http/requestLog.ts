import type {MiddlewareHandler} from 'hono';
import {routePath} from 'hono/route';
import type {Logger} from 'pino';

import type {AppEnv} from '../routes/dependencies.js';

/** Logs the route's pattern: the path and query reveal what a person looked for. */
export function createRequestLog(logger: Logger): MiddlewareHandler<AppEnv> {
  return async (context, next) => {
    const startTime = performance.now();
    await next();
    logger.info(
      {
        requestId: context.get('requestId'),
        method: context.req.method,
        route: routePath(context, -1),
        status: context.res.status,
        durationMs: Math.round((performance.now() - startTime) * 10) / 10,
      },
      'Request handled',
    );
  };
}
