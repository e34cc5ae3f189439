import {fileURLToPath} from 'node:url';

import {sql} from 'drizzle-orm';
import {migrate} from 'drizzle-orm/node-postgres/migrator';

import {withConnection} from './connection.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** The session lock lets several instances run this at once during a deployment. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await withConnection(databaseUrl, async database => {
    await database.execute(sql`select pg_advisory_lock(hashtext('duskreel migration'))`);
    await migrate(database, {migrationsFolder: MIGRATIONS_DIRECTORY});
  });
}
