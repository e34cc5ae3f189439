import {describe, expect, test} from 'vitest';

import {titleSchema, type Title} from '../../src/routes/schemas.js';
import {createTitle} from '../support/factories.js';
import {PUBLIC_BASE_URL, startSharedServer} from '../support/server.js';
import {createTitles} from '../support/sources.js';

const server = await startSharedServer([
  ...createTitles(60, index => ({
    kind: index % 3 === 0 ? 'series' : 'movie',
    genres: index % 4 === 0 ? ['Comedy', 'Family'] : ['Comedy'],
    services: index % 2 === 0 ? ['netflix'] : ['hulu'],
    advisory: index % 5 === 0 ? 'PG' : 'R',
    moods: ['funny'],
    voteCount: 100_000 + index * 1000,
  })),
  createTitle({id: 'amelie', name: 'Amélie', year: 2001, genres: ['Comedy'], moods: ['quirky']}),
  createTitle({
    id: 'future',
    name: 'Title Future',
    year: 2150,
    genres: ['Comedy'],
    moods: ['funny'],
  }),
]);

const listIds = (titles: Title[]) => titles.map(title => title.id);

async function listAllPages(path: string) {
  const titles: Title[] = [];
  for (let page = 1; page;) {
    const body = await server.getJson(`${path}&page=${page}`);
    titles.push(...body.titles);
    page = body.nextPage;
  }
  return titles;
}

const SUGGESTION_PATHS = [
  '/titles/trending?',
  '/titles?genre=Comedy',
  '/titles?mood=funny',
  '/titles/movie/title-1/similar?',
];

describe.each([...SUGGESTION_PATHS, '/titles/search?q=title'])('%s', path => {
  test('the first page has 24 titles', async () => {
    expect(await server.getJson(path)).toMatchObject({titles: {length: 24}, nextPage: 2});
  });

  test('pages repeat no title', async () => {
    const ids = listIds(await listAllPages(path));
    expect(ids).toEqual([...new Set(ids)]);
  });

  test.each<[string, (title: Title) => boolean]>([
    ['services=hulu,starz', title => title.services.includes('hulu')],
    ['kind=series', title => title.kind === 'series'],
    ['maxContentRating=PG', title => title.advisory === 'PG'],
    ['excludedGenres=Family,Science%20Fiction', title => !title.genres.includes('Family')],
  ])('obeys %s', async (filter, isExpected) => {
    const titles = await listAllPages(`${path}&${filter}`);
    expect(titles).not.toEqual([]);
    expect(titles.filter(isExpected)).toEqual(titles);
  });
});

test.each(SUGGESTION_PATHS)('%s omits an unreleased title', async path => {
  expect(listIds(await listAllPages(path))).not.toContain('future');
});

test('search finds an unreleased title', async () => {
  expect((await server.getJson('/titles/search?q=title+future')).titles[0].id).toBe('future');
});

test('an empty services parameter is no filter', async () => {
  expect(await server.getJson('/titles?services=')).toEqual(await server.getJson('/titles'));
});

test('a mood list has one pick for each title', async () => {
  const {titles, picks} = await server.getJson('/titles?mood=funny');
  expect(picks).toMatchObject(listIds(titles).map(titleId => ({titleId})));
});

test('a mood list can be narrowed to a genre', async () => {
  expect((await server.getJson('/titles?mood=funny&genre=Family')).titles).toHaveLength(15);
});

test('a title has exactly the fields of the contract', async () => {
  const title = await server.getJson('/titles/movie/amelie');
  expect(titleSchema.parse(title)).toEqual(title);
});

test('the poster URL of a title without artwork serves an image', async () => {
  const {posterUrl} = await server.getJson('/titles/movie/amelie');
  const response = await server.request(posterUrl.replace(PUBLIC_BASE_URL, ''));
  expect(response.headers.get('Content-Type')).toMatch(/^image\//);
});

test.each(['/titles/movie/unknown', '/titles/series/amelie', '/titles/movie/unknown/similar'])(
  '%s is a 404',
  async path => {
    expect((await server.request(path)).status).toBe(404);
  },
);

test('match returns an id or null for each entry, and each title once', async () => {
  const entries = [{name: 'Amelie', year: 2001}, {name: 'No such film'}, {name: 'Amélie'}];
  expect(await server.postJson('/titles/match', {entries})).toMatchObject({
    titleIds: ['amelie', null, 'amelie'],
    titles: [{id: 'amelie'}],
  });
});

test('/catalog gives the size and date of the import', async () => {
  expect(await server.getJson('/catalog')).toEqual({
    titleCount: 62,
    importedAt: expect.stringMatching(/^\d{4}-.*Z$/),
  });
});

test('picks come with their five titles, in order', async () => {
  const {picks, titles} = await server.postJson('/ai/picks', {energy: 3, mood: 'funny'});
  expect(picks).toHaveLength(5);
  expect(picks).toMatchObject(listIds(titles).map(titleId => ({titleId})));
});

test('a chat reply comes with its titles, in order', async () => {
  const {titleIds, titles} = await server.postJson('/ai/chat', {message: 'something funny'});
  expect(titleIds).not.toEqual([]);
  expect(listIds(titles)).toEqual(titleIds);
});

test('ask answers about the requested title', async () => {
  const {answer} = await server.postJson('/ai/ask', {
    titleId: 'amelie',
    question: 'When did it come out?',
  });
  expect(answer).toContain('2001');
});
