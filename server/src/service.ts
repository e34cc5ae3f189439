import type {Logger} from 'pino';

import {createAssistant} from './ai/assistant.js';
import type {LanguageModelClient} from './ai/model/client.js';
import {createApp} from './app.js';
import {createTitleLoader, openCatalogStore, type TitleLoader} from './catalog/catalogStore.js';
import type {ServerConfig} from './config.js';
import {openPool} from './db/connection.js';
import {reserveModelCall} from './db/usage.js';
import {createEventCounter} from './eventCounter.js';
import {describeError} from './logger.js';
import {startPeriodicTask} from './periodicTask.js';
import type {App} from './routes/dependencies.js';

export interface Service {
  app: App;
  close(): Promise<void>;
}

/** Imports the client only when a model is configured, since its SDK costs start-up time and memory. */
async function loadLanguageModel(
  {AI_BASE_URL: baseUrl, AI_API_KEY: apiKey, AI_MODEL: model}: ServerConfig,
  logger: Logger,
  reserveCall: () => Promise<boolean>,
): Promise<LanguageModelClient | null> {
  if (!baseUrl || !apiKey || !model) {
    return null;
  }
  const {createLanguageModelClient} = await import('./ai/model/client.js');
  return createLanguageModelClient({baseUrl, apiKey, model, logger, reserveCall});
}

/** Connects the app to PostgreSQL and the language model. Resolves once the catalog is in memory. */
export async function startService(
  config: ServerConfig,
  logger: Logger,
  loadTitles: TitleLoader = createTitleLoader(config.DATABASE_URL),
): Promise<Service> {
  const pool = openPool(config.DATABASE_URL);
  const catalogStore = await openCatalogStore(pool.database, async () => {
    const loaded = await loadTitles();
    logger.info({titleCount: loaded.titles.length, importedAt: loaded.importedAt}, 'Catalog read');
    return loaded;
  });
  const eventCounter = createEventCounter(pool.database);
  const refreshTask = startPeriodicTask('refresh catalog', catalogStore.refresh, logger);
  const flushTask = startPeriodicTask('write event counts', eventCounter.flush, logger);

  /** Without the database the spending cannot be counted, so the ranker answers. */
  async function reserveCall(): Promise<boolean> {
    return (
      !refreshTask.isFailing() &&
      reserveModelCall(pool.database, new Date(), config.AI_DAILY_CALL_LIMIT)
    );
  }

  const languageModel = await loadLanguageModel(config, logger, reserveCall);
  logger.info(
    {model: config.AI_MODEL},
    languageModel ? 'Language model active' : 'No language model; the ranker answers',
  );
  if (catalogStore.getSnapshot().catalog.titles.length === 0) {
    logger.warn('The catalog is empty. Run: npm --prefix server run catalog:import -- FILE');
  }

  return {
    app: createApp({
      config,
      logger,
      assistant: createAssistant(languageModel),
      getSnapshot: catalogStore.getSnapshot,
      countEvent: eventCounter.count,
      isDatabaseAvailable: () => !refreshTask.isFailing(),
    }),
    async close() {
      await flushTask.stop();
      await eventCounter.flush().catch((error: unknown) => {
        logger.warn(describeError(error), 'Pending event counts were not written');
      });
      await refreshTask.stop();
      await pool.close();
    },
  };
}
