import {randomBytes} from 'node:crypto';

import {sql, type SQL} from 'drizzle-orm';

import {withConnection} from '../src/db/connection.js';
import {getErrorCode} from '../src/db/explainError.js';
import {migrateDatabase} from '../src/db/migrate.js';

const DATABASE_MISSING_CODE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

async function executeOnServer(databaseUrl: string, statement: SQL): Promise<void> {
  await withConnection(replaceDatabaseName(databaseUrl, 'postgres'), database =>
    database.execute(statement),
  );
}

/** Creates the database if it is missing, and migrates it. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  try {
    await migrateDatabase(databaseUrl);
  } catch (error) {
    if (getErrorCode(error) !== DATABASE_MISSING_CODE) {
      throw error;
    }
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await executeOnServer(
      databaseUrl,
      sql`create database ${sql.identifier(databaseName)} encoding 'UTF8' template template0`,
    );
    await migrateDatabase(databaseUrl);
  }
}

/** Creates a migrated database on the server of `serverUrl`, whose own database is not touched. */
export async function createTemporaryDatabase(serverUrl: string): Promise<TemporaryDatabase> {
  const databaseName = `duskreel_temporary_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(serverUrl, databaseName);
  await prepareDatabase(url);
  return {
    url,
    drop: () =>
      executeOnServer(
        url,
        sql`drop database if exists ${sql.identifier(databaseName)} with (force)`,
      ),
  };
}
