import {parseDatabaseUrl} from '../config.js';
import {migrateDatabase} from '../db/migrate.js';
import {runCommand} from './runCommand.js';

await runCommand(async () => {
  await migrateDatabase(parseDatabaseUrl(process.env));
  console.log('The database schema is up to date.');
});
