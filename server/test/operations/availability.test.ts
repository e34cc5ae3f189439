import {describe, expect, test} from 'vitest';

import {GENRES, MOODS} from '../../src/catalog/vocabulary.js';
import {createTestDatabase, queryRows} from '../support/database.js';
import {startDatabaseProxy} from '../support/databaseProxy.js';
import {POLL_OPTIONS, startTestServer} from '../support/server.js';
import {createTitles, importRows} from '../support/sources.js';

type Server = Awaited<ReturnType<typeof startTestServer>>;

const createRows = (titleCount: number) =>
  createTitles(titleCount, index => ({
    genres: [GENRES[index % 5]],
    moods: [MOODS[index % 3]],
    voteCount: 5000 * index,
  }));

async function createSeededDatabase() {
  const databaseUrl = await createTestDatabase();
  await importRows(databaseUrl, createRows(30));
  return databaseUrl;
}

function getAnswers(server: Server) {
  return Promise.all([
    server.postJson('/ai/picks', {
      energy: 3,
      mood: 'cozy',
      tasteProfile: {likedTitleIds: ['title-1']},
    }),
    server.postJson('/ai/chat', {message: 'something funny'}),
    server.getJson('/titles/search?q=title'),
    server.getJson('/titles/trending'),
    server.getJson('/titles/movie/title-1'),
    server.getJson('/titles/movie/title-1/similar'),
    server.getJson('/catalog'),
  ]);
}

function waitForHealth(server: Server, expectedFields: object) {
  return expect.poll(() => server.getJson('/health'), POLL_OPTIONS).toMatchObject(expectedFields);
}

describe('a new import', () => {
  test('is served without a restart or a failed request', async () => {
    const server = await startTestServer(await createSeededDatabase());
    const importing = importRows(server.databaseUrl, createRows(2000));
    const errors = [];
    while ((await server.getJson('/catalog')).titleCount !== 2000) {
      errors.push(...(await getAnswers(server)).filter(answer => answer.error));
    }
    await importing;
    expect(errors).toEqual([]);
  });

  test('leaves a title that it omits resolvable, on no service', async () => {
    const server = await startTestServer(await createSeededDatabase());
    await importRows(server.databaseUrl, createRows(30).slice(1));
    await expect
      .poll(() => server.getJson('/titles/movie/title-0'), POLL_OPTIONS)
      .toMatchObject({id: 'title-0', services: []});
  });
});

test('an instance that reloaded and one that started later give the same answers', async () => {
  const first = await startTestServer(await createSeededDatabase());
  await importRows(first.databaseUrl, createRows(60).reverse());
  await waitForHealth(first, {titleCount: 60});
  const second = await startTestServer(first.databaseUrl);
  expect(await getAnswers(second)).toEqual(await getAnswers(first));
});

describe.each(['resetting', 'unresponsive'] as const)('with PostgreSQL %s', mode => {
  async function startOutage() {
    const databaseUrl = await createSeededDatabase();
    const proxy = await startDatabaseProxy(databaseUrl);
    const server = await startTestServer(proxy.url);
    const answersBefore = await getAnswers(server);
    proxy.setMode(mode);
    await waitForHealth(server, {status: 'ok', database: 'down'});
    return {databaseUrl, proxy, server, answersBefore};
  }

  test('answers do not change', async () => {
    const {server, answersBefore} = await startOutage();
    expect(await getAnswers(server)).toEqual(answersBefore);
  });

  test('the server recovers by itself and loads an import that it missed', async () => {
    const {databaseUrl, proxy, server} = await startOutage();
    await importRows(databaseUrl, createRows(31));
    proxy.setMode('forwarding');
    await waitForHealth(server, {database: 'up', titleCount: 31});
  });

  test('events are accepted, and written after the recovery', async () => {
    const {databaseUrl, proxy, server} = await startOutage();
    await server.post('/events', {events: [{name: 'app_opened'}]});
    await expect.poll(() => server.logLines.join(), POLL_OPTIONS).toContain('write event counts');
    proxy.setMode('forwarding');
    await expect
      .poll(() => queryRows(databaseUrl, 'select count from daily_event_counts'), POLL_OPTIONS)
      .toEqual([{count: '1'}]);
  });
});
