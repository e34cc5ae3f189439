import {OpenAPIHono} from '@hono/zod-openapi';
import {requestId} from 'hono/request-id';

import {createErrorHandler, handleNotFound, throwValidationError} from './http/errors.js';
import {createBodyLimit, createRateLimit} from './http/limits.js';
import {createRequestLog} from './http/requestLog.js';
import {createPosterRoutes} from './posters/posterRoutes.js';
import {addAiRoutes} from './routes/ai.js';
import {addAppLinkRoutes} from './routes/appLinks.js';
import type {App, AppDependencies, AppEnv} from './routes/dependencies.js';
import {addEventRoutes} from './routes/events.js';
import {addHealthRoute} from './routes/health.js';
import {addLandingRoutes} from './routes/landing/landing.js';
import {addTitleRoutes} from './routes/titles.js';

export function createApp(dependencies: AppDependencies): App {
  const {config, logger, getSnapshot} = dependencies;
  const app = new OpenAPIHono<AppEnv>({defaultHook: throwValidationError});

  // An empty headerName stops a client from choosing the id, which is logged.
  app.use(requestId({headerName: ''}));
  // Registered before the middleware below, so that probes are neither logged nor limited.
  addHealthRoute(app, dependencies);
  app.use(createRequestLog(logger));
  app.use(createRateLimit(config));
  app.post('*', createBodyLimit());

  addAiRoutes(app, dependencies);
  addTitleRoutes(app, dependencies);
  addEventRoutes(app, dependencies);
  addLandingRoutes(app, dependencies);
  addAppLinkRoutes(app, dependencies);
  app.route(
    '/',
    createPosterRoutes(() => getSnapshot().catalog),
  );

  app.notFound(handleNotFound);
  app.onError(createErrorHandler(logger));
  return app;
}
