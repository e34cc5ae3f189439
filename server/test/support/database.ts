import {sql} from 'drizzle-orm';
import {onTestFinished} from 'vitest';

import {createTemporaryDatabase} from '../../dev/databases.js';
import {loadLocalEnvironment} from '../../dev/environment.js';
import {createTitleLoader} from '../../src/catalog/catalogStore.js';
import {parseDatabaseUrl} from '../../src/config.js';
import {withConnection} from '../../src/db/connection.js';

export function createDatabase() {
  loadLocalEnvironment();
  return createTemporaryDatabase(parseDatabaseUrl(process.env));
}

/** Returns the URL of a migrated database that is dropped when the current test ends. */
export async function createTestDatabase() {
  const database = await createDatabase();
  onTestFinished(database.drop);
  return database.url;
}

export async function queryRows(databaseUrl: string, statement: string) {
  const result = await withConnection(databaseUrl, database =>
    database.execute(sql.raw(statement)),
  );
  return result.rows;
}

export async function loadTitles(databaseUrl: string) {
  return (await createTitleLoader(databaseUrl)()).titles;
}
