import type {App, AppDependencies} from './dependencies.js';

/** Stays 200 while the database is down: the instance still serves from memory. */
export function addHealthRoute(
  app: App,
  {config, getSnapshot, isDatabaseAvailable}: AppDependencies,
): void {
  app.get('/health', context => {
    const {titles, importedAt} = getSnapshot().catalog;
    return context.json({
      status: 'ok',
      titleCount: titles.length,
      importedAt,
      database: isDatabaseAvailable() ? 'up' : 'down',
      languageModel: config.AI_MODEL === undefined ? 'none' : 'active',
    });
  });
}
