import {once} from 'node:events';
import {request} from 'node:http';
import {json} from 'node:stream/consumers';

import {describe, expect, test} from 'vitest';

import {migrateDatabase} from '../../src/db/migrate.js';
import {createTestDatabase, queryRows} from '../support/database.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {spawnEntryPoint} from '../support/processes.js';
import {createClient, POLL_OPTIONS, PUBLIC_BASE_URL} from '../support/server.js';
import {createTitles, importRows} from '../support/sources.js';

function spawnServer(databaseUrl: string) {
  return spawnEntryPoint(['src/main.ts'], {
    DATABASE_URL: databaseUrl,
    PUBLIC_BASE_URL,
    PORT: '0',
    LOG_LEVEL: 'info',
  });
}

async function startServerProcess() {
  const databaseUrl = await createTestDatabase();
  await importRows(
    databaseUrl,
    createTitles(10, () => ({moods: ['cozy']})),
  );
  const server = spawnServer(databaseUrl);
  await expect.poll(server.getOutput, POLL_OPTIONS).toContain('Server listening');
  return {
    ...server,
    ...createClient(Number(/"port":(\d+)/.exec(server.getOutput())?.[1])),
    databaseUrl,
  };
}

describe('SIGTERM', () => {
  test('lets a request in progress finish, and then exits with 0', async () => {
    const server = await startServerProcess();
    const pending = request(`http://127.0.0.1:${server.port}/ai/picks`, {
      method: 'POST',
      headers: {'Content-Type': 'application/json', Expect: '100-continue'},
    });
    await once(pending, 'continue');

    server.child.kill('SIGTERM');
    await expect.poll(server.getOutput, POLL_OPTIONS).toContain('Draining requests');
    const [response] = await once(pending.end('{"energy":3,"mood":"cozy"}'), 'response');

    expect(await json(response)).toMatchObject({picks: {length: 5}});
    expect((await server.result).exitCode).toBe(0);
  });

  test('writes the pending event counts', async () => {
    const server = await startServerProcess();
    await server.post('/events', {events: [{name: 'app_opened'}]});
    server.child.kill('SIGTERM');
    await server.result;
    expect(await queryRows(server.databaseUrl, 'select name from daily_event_counts')).toEqual([
      {name: 'app_opened'},
    ]);
  });
});

describe('a failed start prints one line with the fix', () => {
  async function expectFailure(databaseUrl: string, expectedLine: RegExp) {
    const {exitCode, output} = await spawnServer(databaseUrl).result;
    expect([exitCode, ...output.trim().split('\n')]).toEqual([
      1,
      expect.stringMatching(expectedLine),
    ]);
  }

  test('when PostgreSQL is unreachable', async () => {
    const proxy = await startDatabaseProxy(await createTestDatabase());
    proxy.setMode('resetting');
    await expectFailure(proxy.url, /^Cannot reach PostgreSQL at 127\.0\.0\.1:\d+\. Start it/);
  });

  test('when the login is refused', async () => {
    const url = new URL(await createTestDatabase());
    url.username = 'duskreel_unknown_user';
    await expectFailure(url.href, /refused the user or password.*DATABASE_URL/);
  });

  test('when the schema is missing', async () => {
    const databaseUrl = await createTestDatabase();
    await queryRows(databaseUrl, 'drop table catalog_imports');
    await expectFailure(databaseUrl, /run db:migrate/);
  });
});

test('two instances can migrate one database at once', async () => {
  const databaseUrl = await createTestDatabase();
  await queryRows(databaseUrl, 'drop schema public, drizzle cascade; create schema public');
  await Promise.all([migrateDatabase(databaseUrl), migrateDatabase(databaseUrl)]);
  expect(await queryRows(databaseUrl, 'select from titles')).toEqual([]);
});
