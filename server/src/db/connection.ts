import {drizzle, type NodePgQueryResultHKT} from 'drizzle-orm/node-postgres';
import type {PgDatabase} from 'drizzle-orm/pg-core';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 3000;
const POOL_QUERY_TIMEOUT_MS = 3000;
const POOL_SIZE = 5;

/** A pool, a connection or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

/** A lost connection also fails the query that uses it. Without a listener it would end the process. */
function ignoreConnectionError(): void {}

/** For single statements only: Drizzle leaks a pooled connection when BEGIN fails. */
export function openPool(databaseUrl: string): {database: Database; close: () => Promise<void>} {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: POOL_QUERY_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  return {database: drizzle(pool), close: () => pool.end()};
}

/** Runs `action` on a connection of its own, as transactions and session locks require. */
export async function withConnection<Result>(
  databaseUrl: string,
  action: (database: Database) => Promise<Result>,
  queryTimeoutMs?: number,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: queryTimeoutMs,
    keepAlive: true,
  });
  client.on('error', ignoreConnectionError);
  try {
    await client.connect();
    return await action(drizzle(client));
  } finally {
    await client.end();
  }
}
