import {describe, expect, onTestFinished, test, vi} from 'vitest';

import {createTitleLoader, openCatalogStore} from '../../src/catalog/catalogStore.js';
import {openPool} from '../../src/db/connection.js';
import {addEventCounts, getTrendingCounts, reserveModelCall} from '../../src/db/usage.js';
import {describeError} from '../../src/logger.js';
import {getUtcWeekStart} from '../../src/utcDay.js';
import {createTestDatabase, queryRows} from '../support/database.js';
import {startHttpServer} from '../support/httpServer.js';
import {startTestServer} from '../support/server.js';
import {createTitles, importRows} from '../support/sources.js';

const MONDAY = new Date('2026-03-09T00:00:00Z');

async function createSeededDatabase() {
  const databaseUrl = await createTestDatabase();
  await importRows(
    databaseUrl,
    createTitles(30, () => ({moods: ['cozy']})),
  );
  const {database, close} = openPool(databaseUrl);
  onTestFinished(close);
  return {databaseUrl, database};
}

const createCount = (day: string, count: number, name = 'title_saved') => ({
  day,
  name,
  titleId: 'title-9',
  count,
});

describe('usage events', () => {
  const COUNTS_QUERY = 'select name, title_id, count::int from daily_event_counts';

  test('from two instances add up to one daily count', async () => {
    const {databaseUrl} = await createSeededDatabase();
    const event = {name: 'title_saved', titleId: 'title-1'};
    for (const server of [await startTestServer(databaseUrl), await startTestServer(databaseUrl)]) {
      await server.post('/events', {events: [event, event]});
      await server.close();
    }
    expect(await queryRows(databaseUrl, COUNTS_QUERY)).toEqual([
      {name: 'title_saved', title_id: 'title-1', count: 4},
    ]);
  });

  test('store no text from outside the catalog', async () => {
    const {databaseUrl} = await createSeededDatabase();
    const server = await startTestServer(databaseUrl);
    await server.post('/events', {
      events: [{name: 'title_opened', titleId: 'me@mail.example', deviceId: 'a'}],
    });
    await server.close();
    expect(await queryRows(databaseUrl, COUNTS_QUERY)).toEqual([
      {name: 'title_opened', title_id: '', count: 1},
    ]);
  });
});

describe('trending', () => {
  test.each(['2026-03-09T00:00:00Z', '2026-03-15T23:59:59Z'])(
    'the week of %s starts on Monday',
    time => {
      expect(getUtcWeekStart(new Date(time))).toEqual(MONDAY);
    },
  );

  test("counts only the previous week's positive events", async () => {
    const {database} = await createSeededDatabase();
    await addEventCounts(database, [
      createCount('2026-03-01', 100),
      createCount('2026-03-02', 1),
      createCount('2026-03-08', 2),
      createCount('2026-03-08', 100, 'title_passed'),
      createCount('2026-03-09', 100),
    ]);
    expect(await getTrendingCounts(database, MONDAY)).toEqual(new Map([['title-9', 3]]));
  });

  test('counts that arrive late do not change a week that has begun', async () => {
    const {database} = await createSeededDatabase();
    await getTrendingCounts(database, MONDAY);
    await addEventCounts(database, [createCount('2026-03-08', 5)]);
    expect(await getTrendingCounts(database, MONDAY)).toEqual(new Map());
  });

  test('a running server ranks a much-saved title higher from the next Monday', async () => {
    const {databaseUrl, database} = await createSeededDatabase();
    vi.useFakeTimers({toFake: ['Date'], now: new Date('2026-03-08T12:00:00Z')});
    onTestFinished(() => void vi.useRealTimers());
    const store = await openCatalogStore(database, createTitleLoader(databaseUrl));
    const getRank = () => {
      const {catalog, trendingTitleIndexes} = store.getSnapshot();
      return trendingTitleIndexes.findIndex(
        titleIndex => catalog.titles[titleIndex].id === 'title-9',
      );
    };
    const rankBefore = getRank();

    await addEventCounts(database, [createCount('2026-03-08', 500)]);
    vi.setSystemTime(MONDAY);
    await store.refresh();

    expect(getRank()).toBeLessThan(rankBefore);
  });
});

describe('the daily model-call budget', () => {
  test('grants exactly the limit to concurrent callers', async () => {
    const {database} = await createSeededDatabase();
    const grants = await Promise.all(
      Array.from({length: 20}, () => reserveModelCall(database, MONDAY, 7)),
    );
    expect(grants.filter(Boolean)).toHaveLength(7);
  });

  test('starts again on the next UTC day', async () => {
    const {database} = await createSeededDatabase();
    await reserveModelCall(database, new Date('2026-03-08T23:59:59Z'), 1);
    expect(await reserveModelCall(database, MONDAY, 1)).toBe(true);
  });

  test('of 0 grants nothing', async () => {
    const {database} = await createSeededDatabase();
    expect(await reserveModelCall(database, MONDAY, 0)).toBe(false);
  });

  test('is shared by instances, and past it the ranker answers', async () => {
    const {databaseUrl} = await createSeededDatabase();
    let callCount = 0;
    const modelUrl = await startHttpServer((_, response) => {
      callCount++;
      response.writeHead(400).end();
    });
    const environment = {
      AI_BASE_URL: modelUrl,
      AI_API_KEY: 'key',
      AI_MODEL: 'model',
      AI_DAILY_CALL_LIMIT: '1',
    };
    const [first, second] = [
      await startTestServer(databaseUrl, environment),
      await startTestServer(databaseUrl, environment),
    ];

    await first.post('/ai/picks', {energy: 3, mood: 'cozy'});
    const {picks} = await second.postJson('/ai/picks', {energy: 3, mood: 'cozy'});

    expect([callCount, picks.length]).toEqual([1, 5]);
  });
});

describe('logs', () => {
  test('hold the route pattern', async () => {
    const server = await startTestServer((await createSeededDatabase()).databaseUrl);
    await server.request('/titles/movie/title-1');
    expect(JSON.parse(server.logLines.at(-1) ?? '')).toMatchObject({
      route: '/titles/:kind/:id',
      status: 200,
    });
  });

  test('hold no path, query, body, header or address', async () => {
    const server = await startTestServer((await createSeededDatabase()).databaseUrl);
    await server.request('/titles/search?q=private', {
      headers: {'X-Request-Id': 'private', 'X-Forwarded-For': '192.0.2.1'},
    });
    await server.request('/titles/movie/private');
    await server.request('/private');
    await server.post('/ai/chat', {message: 'private', tasteProfile: {likedTitleIds: ['private']}});
    await server.post('/ai/ask', {titleId: 'title-1', question: {private: true}});
    expect(server.logLines.join()).not.toMatch(/private|192\.0\.2\.1|127\.0\.0\.1/);
  });

  test("hold no part of an error's message", () => {
    const error = new Error('Failed query\n    at private', {cause: new Error('private')});
    expect(JSON.stringify(describeError(error))).not.toContain('private');
  });
});
