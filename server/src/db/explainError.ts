import {DrizzleQueryError} from 'drizzle-orm';
import pg from 'pg';

const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'ENOTFOUND',
  'EAI_AGAIN',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'EPIPE',
];
const CONNECTION_FAILURE_PATTERN = /timeout|Connection terminated|not queryable/;

export function getErrorCode(error: unknown): string | undefined {
  const origin = error instanceof DrizzleQueryError ? error.cause : error;
  return (origin as NodeJS.ErrnoException | undefined)?.code;
}

/** Returns the cause and fix of a database failure, or null for another kind of error. */
export function explainDatabaseError(error: unknown, databaseUrl: string): string | null {
  const origin = error instanceof DrizzleQueryError ? error.cause : error;
  if (!(origin instanceof Error)) {
    return null;
  }
  const code = getErrorCode(error) ?? '';
  const fix = 'correct DATABASE_URL in the environment or in server/.env';
  if (code === 'ERR_INVALID_URL') {
    return `DATABASE_URL is not a URL. Percent-encode special characters of the password, or ${fix}.`;
  }
  const address = URL.canParse(databaseUrl) ? new URL(databaseUrl).host : 'the configured address';
  if (NETWORK_ERROR_CODES.includes(code) || CONNECTION_FAILURE_PATTERN.test(origin.message)) {
    return `Cannot reach PostgreSQL at ${address}. Start it, or ${fix}.`;
  }
  if (code.startsWith('28') || origin.message.startsWith('SASL')) {
    return `PostgreSQL at ${address} refused the user or password. To log in, ${fix}.`;
  }
  if (code === '3D000') {
    return `PostgreSQL at ${address}: ${origin.message}. Create it with createdb, or ${fix}.`;
  }
  if (code === '42P01' || code === '42703') {
    return 'The database schema is missing or out of date. Run: npm --prefix server run db:migrate';
  }
  return origin instanceof pg.DatabaseError ? `PostgreSQL at ${address}: ${origin.message}.` : null;
}
