import {describe, expect, onTestFinished, test} from 'vitest';

import {prepareDatabase} from '../../dev/databases.js';
import {addSampleTrailers, createDevApp, SAMPLE_CATALOG_PATH} from '../../dev/devApp.js';
import {seedDatabase} from '../../dev/seed.js';
import {createTitleLoader} from '../../src/catalog/catalogStore.js';
import {parseServerConfig} from '../../src/config.js';
import {listen} from '../../src/http/listen.js';
import {createLogger} from '../../src/logger.js';
import {startService} from '../../src/service.js';
import {createDatabase, createTestDatabase, loadTitles} from '../support/database.js';
import {createTitle} from '../support/factories.js';
import {createClient, PUBLIC_BASE_URL} from '../support/server.js';
import {createTitles, formatJsonLines, importRows, writeTemporaryFile} from '../support/sources.js';

async function seedSample(databaseUrl: string, titleCount: number) {
  return seedDatabase(
    databaseUrl,
    await writeTemporaryFile('sample.jsonl', formatJsonLines(createTitles(titleCount))),
  );
}

test('a missing database is created and migrated', async () => {
  const database = await createDatabase();
  await database.drop();
  onTestFinished(database.drop);
  await prepareDatabase(database.url);
  expect(await loadTitles(database.url)).toEqual([]);
});

describe('seeding', () => {
  test('imports the sample catalog with no rejected row or ignored value', async () => {
    expect(await seedDatabase(await createTestDatabase(), SAMPLE_CATALOG_PATH)).toMatch(
      /^Imported \d+ sample titles\.$/,
    );
  });

  test('skips an unchanged sample', async () => {
    const databaseUrl = await createTestDatabase();
    await seedSample(databaseUrl, 3);
    expect(await seedSample(databaseUrl, 3)).toBe('The sample catalog is up to date.');
  });

  test('replaces an earlier sample', async () => {
    const databaseUrl = await createTestDatabase();
    await seedSample(databaseUrl, 3);
    await seedSample(databaseUrl, 2);
    expect(await loadTitles(databaseUrl)).toHaveLength(2);
  });

  test("never overwrites a person's import", async () => {
    const databaseUrl = await createTestDatabase();
    await seedSample(databaseUrl, 3);
    await importRows(databaseUrl, [createTitle({id: 'mine'})]);
    const titlesBefore = await loadTitles(databaseUrl);
    await seedSample(databaseUrl, 2);
    expect(await loadTitles(databaseUrl)).toEqual(titlesBefore);
  });
});

test('only sample titles get the sample trailer', async () => {
  const databaseUrl = await createTestDatabase();
  await seedDatabase(databaseUrl, SAMPLE_CATALOG_PATH);
  await importRows(databaseUrl, [createTitle({id: 'mine'})], {isPartial: true});
  const {titles} = await addSampleTrailers(createTitleLoader(databaseUrl), PUBLIC_BASE_URL)();
  expect(titles.filter(title => title.trailerUrl === null)).toMatchObject([{id: 'mine'}]);
});

describe('the dev app', () => {
  async function startDevApp() {
    const config = parseServerConfig({DATABASE_URL: await createTestDatabase(), PUBLIC_BASE_URL});
    const service = await startService(config, createLogger('silent'));
    const listener = await listen(createDevApp(service.app).fetch, 0);
    onTestFinished(() => listener.close().then(service.close));
    return createClient(listener.port);
  }

  test('serves a range of the sample trailer', async () => {
    const response = await (
      await startDevApp()
    ).request('/dev/sample-trailer.mp4', {headers: {Range: 'bytes=4-7'}});
    expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
  });

  test.each([
    ['http://localhost:5173', 'http://localhost:5173'],
    ['https://other.example', null],
  ])('answers the origin %s with %s', async (origin, expectedHeader) => {
    const response = await (await startDevApp()).request('/catalog', {headers: {Origin: origin}});
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
  });
});
