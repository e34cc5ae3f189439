import {parseArgs} from 'node:util';

import {createTitleLoader} from '../src/catalog/catalogStore.js';
import {runCommand, waitForStopSignal} from '../src/cli/runCommand.js';
import {parseServerConfig, type ServerConfig} from '../src/config.js';
import {listen} from '../src/http/listen.js';
import {createLogger} from '../src/logger.js';
import {startService} from '../src/service.js';
import {createTemporaryDatabase, prepareDatabase} from './databases.js';
import {addSampleTrailers, createDevApp, SAMPLE_CATALOG_PATH} from './devApp.js';
import {loadLocalEnvironment} from './environment.js';
import {seedDatabase} from './seed.js';

async function serveUntil(stopSignal: Promise<unknown>, config: ServerConfig): Promise<void> {
  console.log(await seedDatabase(config.DATABASE_URL, SAMPLE_CATALOG_PATH));
  const loadTitles = addSampleTrailers(
    createTitleLoader(config.DATABASE_URL),
    config.PUBLIC_BASE_URL,
  );
  const service = await startService(config, createLogger(config.LOG_LEVEL), loadTitles);
  const listener = await listen(createDevApp(service.app).fetch, config.PORT);
  console.log(`Server: ${config.PUBLIC_BASE_URL} (language model: ${config.AI_MODEL ?? 'none'})`);

  await stopSignal;
  await listener.close();
  await service.close();
}

await runCommand(async () => {
  const {values} = parseArgs({options: {'temporary-database': {type: 'boolean'}}});
  loadLocalEnvironment();
  const config = parseServerConfig(process.env);
  const stopSignal = waitForStopSignal();

  if (values['temporary-database']) {
    const database = await createTemporaryDatabase(config.DATABASE_URL);
    await serveUntil(stopSignal, {...config, DATABASE_URL: database.url}).finally(database.drop);
  } else {
    await prepareDatabase(config.DATABASE_URL);
    await serveUntil(stopSignal, config);
  }
});
