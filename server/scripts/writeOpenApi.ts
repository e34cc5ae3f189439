import {writeFile} from 'node:fs/promises';

import {createAssistant} from '../src/ai/assistant.js';
import {createApp} from '../src/app.js';
import {buildCatalog} from '../src/catalog/catalog.js';
import {parseServerConfig} from '../src/config.js';
import {createLogger} from '../src/logger.js';

const catalog = await buildCatalog([], null);
// The app serves no request here, so neither address is ever used.
const app = createApp({
  config: parseServerConfig({DATABASE_URL: 'postgres://', PUBLIC_BASE_URL: 'http://localhost'}),
  logger: createLogger('silent'),
  assistant: createAssistant(null),
  getSnapshot: () => ({catalog, trendingTitleIndexes: []}),
  countEvent: () => {},
  isDatabaseAvailable: () => false,
});
const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: {title: 'Duskreel API', version: '1.0.0'},
});
await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
