import {runCommand, waitForStopSignal} from './cli/runCommand.js';
import {parseServerConfig} from './config.js';
import {listen} from './http/listen.js';
import {createLogger} from './logger.js';
import {startService} from './service.js';

await runCommand(async () => {
  const config = parseServerConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const service = await startService(config, logger);
  const listener = await listen(service.app.fetch, config.PORT);
  const stopSignal = waitForStopSignal();
  logger.info({port: listener.port}, 'Server listening');

  logger.info({signal: await stopSignal}, 'Draining requests');
  await listener.close();
  await service.close();
  logger.info('Server stopped');
});
