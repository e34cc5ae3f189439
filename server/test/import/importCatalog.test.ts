import {gzipSync} from 'node:zlib';

import {sql} from 'drizzle-orm';
import {describe, expect, test} from 'vitest';

import {importCatalog} from '../../src/catalog/import/importCatalog.js';
import {openFeedSource} from '../../src/catalog/import/source.js';
import {withConnection} from '../../src/db/connection.js';
import {createTestDatabase, loadTitles, queryRows} from '../support/database.js';
import {createTitle} from '../support/factories.js';
import {startHttpServer} from '../support/httpServer.js';
import {spawnEntryPoint} from '../support/processes.js';
import {POLL_OPTIONS} from '../support/server.js';
import {createTitles, formatJsonLines, importRows, writeTemporaryFile} from '../support/sources.js';

async function createSeededDatabase(titleCount: number) {
  const databaseUrl = await createTestDatabase();
  await importRows(databaseUrl, createTitles(titleCount));
  return {databaseUrl, titlesBefore: await loadTitles(databaseUrl)};
}

function spawnImport(databaseUrl: string, args: string[], environment = {}) {
  return spawnEntryPoint(['src/cli/importCatalog.ts', ...args], {
    DATABASE_URL: databaseUrl,
    ...environment,
  });
}

test('every field is loaded as it was imported', async () => {
  const databaseUrl = await createTestDatabase();
  const title = createTitle({
    name: `"Quotes", {braces} \\ and 千尋'); --`,
    releaseDate: '2010-03-04',
    posterUrl: 'https://images.example/a.jpg',
    trailerUrl: 'https://videos.example/a.mp4',
    watchLinks: [{service: 'netflix', url: 'https://netflix.example/a'}],
    seasonCount: 2,
    popularity: 1.25,
    imdbId: 'tt0000001',
    cast: ['NULL', 'A "B", C'],
    directors: ['D'],
    keywords: ['heist'],
    moods: ['mind-bending'],
    energy: 4,
  });
  await importRows(databaseUrl, [title]);
  expect(await loadTitles(databaseUrl)).toEqual([title]);
});

test('a catalog of several batches is loaded whole', async () => {
  expect((await createSeededDatabase(2001)).titlesBefore).toHaveLength(2001);
});

test('the summary counts each kind of change', async () => {
  const {databaseUrl} = await createSeededDatabase(3);
  const [unchanged, changed] = createTitles(2);
  const rows = [
    unchanged,
    {...changed, averageRating: 9},
    createTitle({id: 'new'}),
    {name: 'No kind'},
  ];
  expect(await importRows(databaseUrl, rows)).toMatchObject({
    addedCount: 1,
    updatedCount: 1,
    unchangedCount: 1,
    withdrawnCount: 1,
    rejectedRows: [{lineNumber: 4, cause: 'kind is missing'}],
  });
});

test('concurrent imports of one title merge it', async () => {
  const databaseUrl = await createTestDatabase();
  const rows = [{name: 'Up', kind: 'movie', year: 2009}];
  await Promise.all([
    importRows(databaseUrl, rows, {service: 'hulu'}),
    importRows(databaseUrl, rows, {service: 'hbo'}),
  ]);
  expect((await loadTitles(databaseUrl)).map(title => title.services.toSorted())).toEqual([
    ['hbo', 'hulu'],
  ]);
});

describe('the catalog stays as it was', () => {
  test('after a file that was cut at a line break', async () => {
    const {databaseUrl, titlesBefore} = await createSeededDatabase(100);
    await expect(importRows(databaseUrl, createTitles(80))).rejects.toThrow(/omits 20 of the 100/);
    expect(await loadTitles(databaseUrl)).toEqual(titlesBefore);
  });

  test('after a file of mostly invalid rows', async () => {
    const {databaseUrl, titlesBefore} = await createSeededDatabase(3);
    const rows = createTitles(20, index => ({year: index === 0 ? 2011 : 11}));
    await expect(importRows(databaseUrl, rows)).rejects.toThrow(/19 of 20 rows are invalid/);
    expect(await loadTitles(databaseUrl)).toEqual(titlesBefore);
  });

  test('after the process is killed between two batches', async () => {
    const {databaseUrl, titlesBefore} = await createSeededDatabase(1);
    const rows = createTitles(1500, () => ({averageRating: 9}));
    const path = await writeTemporaryFile('catalog.jsonl', formatJsonLines(rows));
    await withConnection(databaseUrl, async database => {
      // The update of title-0 is in the last batch, and waits for this row lock.
      await database.execute(sql`begin`);
      await database.execute(sql`select from titles for update`);
      const {child, result} = spawnImport(databaseUrl, [path]);
      const waitingQuery = `select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
      await expect.poll(() => queryRows(databaseUrl, waitingQuery), POLL_OPTIONS).toHaveLength(1);
      child.kill('SIGKILL');
      await result;
    });
    expect(await loadTitles(databaseUrl)).toEqual(titlesBefore);
  });

  test('after a download that breaks off', async () => {
    const {databaseUrl, titlesBefore} = await createSeededDatabase(3);
    const feedUrl = await startHttpServer((_, response) => {
      response.write(formatJsonLines(createTitles(1)), () => response.destroy());
    });
    const importing = openFeedSource(feedUrl).then(source => importCatalog(databaseUrl, source));
    await expect(importing).rejects.toThrow(/Cannot read/);
    expect(await loadTitles(databaseUrl)).toEqual(titlesBefore);
  });
});

test('--force accepts a file that omits many titles', async () => {
  const {databaseUrl} = await createSeededDatabase(100);
  expect(await importRows(databaseUrl, createTitles(80), {isForced: true})).toMatchObject({
    withdrawnCount: 20,
  });
});

describe('a feed', () => {
  function startFeed(headers = {}) {
    return startHttpServer((request, response) => {
      response.writeHead(request.headers.authorization === 'Bearer secret' ? 200 : 401, headers);
      response.end(gzipSync(formatJsonLines(createTitles(2))));
    });
  }

  test.each([
    ['/catalog.jsonl.gz', {}],
    ['/catalog.jsonl.gz', {'Content-Encoding': 'gzip'}],
    ['/latest', {'Content-Type': 'application/gzip'}],
  ])('at %s with %j is imported', async (path, headers) => {
    const source = await openFeedSource((await startFeed(headers)) + path, 'secret');
    expect(await importCatalog(await createTestDatabase(), source)).toMatchObject({addedCount: 2});
  });

  test('that refuses the key names the variable and hides the query', async () => {
    const feedUrl = await startFeed();
    await expect(openFeedSource(`${feedUrl}/a?token=1`, 'wrong')).rejects.toThrow(
      `${feedUrl}/a responded with HTTP 401. Check CATALOG_FEED_KEY.`,
    );
  });

  test('is read by the command when no file is given', async () => {
    const environment = {CATALOG_FEED_URL: `${await startFeed()}/a.gz`, CATALOG_FEED_KEY: 'secret'};
    const {output} = await spawnImport(await createTestDatabase(), [], environment).result;
    expect(output).toContain('Added: 2');
  });
});

describe('the command', () => {
  test('prints the summary with line numbers and causes', async () => {
    const path = await writeTemporaryFile(
      'hulu.csv',
      'title,type,year\nUp,Movie,2009\nHer,Movie,\n',
    );
    expect(
      await spawnImport(await createTestDatabase(), [path, '--service', 'hulu']).result,
    ).toEqual({
      exitCode: 0,
      output: expect.stringMatching(/Added: 1\n.*Rejected: 1\n {2}line 3: year is missing/s),
    });
  });

  test.each([
    [['missing.csv'], /Cannot read missing.csv/],
    [['a.csv', '--service', 'flix'], /Unknown service "flix"/],
    [[], /Pass FILE or set CATALOG_FEED_URL/],
  ])('with %j fails with a message and no stack', async (args, expectedMessage) => {
    const {exitCode, output} = await spawnImport(await createTestDatabase(), args).result;
    expect(exitCode).toBe(1);
    expect(output).toMatch(expectedMessage);
    expect(output).not.toContain('    at ');
  });
});
