import type {HttpBindings} from '@hono/node-server';
import type {OpenAPIHono} from '@hono/zod-openapi';
import type {RequestIdVariables} from 'hono/request-id';
import type {Logger} from 'pino';

import type {Assistant} from '../ai/assistant.js';
import type {CatalogSnapshot} from '../catalog/catalogStore.js';
import type {ServerConfig} from '../config.js';
import type {UsageEvent} from './events.contract.js';

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: RequestIdVariables;
}

export type App = OpenAPIHono<AppEnv>;

export interface AppDependencies {
  config: ServerConfig;
  logger: Logger;
  assistant: Assistant;
  getSnapshot: () => CatalogSnapshot;
  countEvent: (event: UsageEvent) => void;
  isDatabaseAvailable: () => boolean;
}
