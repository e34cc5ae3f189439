import {pino} from 'pino';
import {afterAll, onTestFinished} from 'vitest';

import {parseServerConfig} from '../../src/config.js';
import {listen} from '../../src/http/listen.js';
import {startService} from '../../src/service.js';
import {createDatabase} from './database.js';
import {importRows} from './sources.js';

export const PUBLIC_BASE_URL = 'https://duskreel.example';
export const POLL_OPTIONS = {timeout: 30_000, interval: 100};

export function createClient(port: number) {
  const baseUrl = `http://127.0.0.1:${port}`;
  const request = (path: string, init?: RequestInit) => fetch(baseUrl + path, init);
  const post = (path: string, body: unknown) =>
    request(path, {
      method: 'POST',
      headers: {'Content-Type': 'application/json'},
      body: JSON.stringify(body),
    });
  return {
    port,
    request,
    post,
    getJson: async (path: string) => JSON.parse(await (await request(path)).text()),
    postJson: async (path: string, body: unknown) =>
      JSON.parse(await (await post(path, body)).text()),
  };
}

async function startServer(databaseUrl: string, environment: NodeJS.ProcessEnv) {
  const logLines: string[] = [];
  const logger = pino({level: 'debug'}, {write: line => void logLines.push(line)});
  const config = parseServerConfig({
    DATABASE_URL: databaseUrl,
    PUBLIC_BASE_URL,
    RATE_LIMIT_PER_MINUTE: '1000000',
    ...environment,
  });
  const service = await startService(config, logger);
  const listener = await listen(service.app.fetch, 0);
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= listener.close().then(service.close));
  return {...createClient(listener.port), databaseUrl, logLines, close};
}

/** Starts the real app on a free port until the current test ends. */
export async function startTestServer(databaseUrl: string, environment: NodeJS.ProcessEnv = {}) {
  const server = await startServer(databaseUrl, environment);
  onTestFinished(server.close);
  return server;
}

/** Imports `rows` into a new database and serves it to every test of the calling file. */
export async function startSharedServer(rows: object[], environment: NodeJS.ProcessEnv = {}) {
  const database = await createDatabase();
  afterAll(database.drop);
  await importRows(database.url, rows);
  const server = await startServer(database.url, environment);
  afterAll(server.close);
  return server;
}
