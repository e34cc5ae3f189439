import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {CONTENT_RATINGS, GENRES, KINDS, MOODS, SERVICES} from '../../src/catalog/vocabulary.js';
import {createTestDatabase} from '../support/database.js';
import {startSharedServer, startTestServer} from '../support/server.js';
import {createTitles} from '../support/sources.js';

const RUN_OPTIONS = {seed: 6, numRuns: 200};

const titles = createTitles(40, index => ({
  kind: KINDS[index % 2],
  genres: index % 7 === 0 ? [] : [GENRES[index % GENRES.length]],
  synopsis: index % 3 === 0 ? '' : 'A spy and a dog plan a heist in Paris.',
  cast: index % 2 === 0 ? [] : ['Tom Hanks'],
  ...(index % 5 === 0 && {
    runtimeMinutes: null,
    averageRating: null,
    voteCount: null,
    advisory: null,
    services: [],
  }),
}));
const server = await startSharedServer(titles);

const word = fc.constantFrom(
  ...MOODS,
  ...'like no not under 90 minutes after 1990s with shorter series how long is it who ( ) * \\ % " \0'.split(
    ' ',
  ),
  ...['Title 3', 'Tom Hanks', 'constructor', '__proto__', 'toString', '千尋', '🎬', '\ud800'],
);
const freeText = fc.oneof(
  fc.array(word, {maxLength: 12}).map(words => words.join(' ')),
  fc.string({unit: 'binary', maxLength: 40}),
);
const titleId = fc.oneof(
  {weight: 4, arbitrary: fc.constantFrom(...titles.map(title => title.id))},
  word,
);
const titleIds = fc.array(titleId, {maxLength: 40});
const kind = fc.constantFrom(...KINDS);
const mood = fc.constantFrom(...MOODS);
const genre = fc.constantFrom(...GENRES);
const genreWeights = fc.dictionary(
  fc.oneof(genre, word),
  fc.double({noNaN: true, noDefaultInfinity: true}),
);
const vibe = {energy: fc.integer({min: 1, max: 5}), mood};
const tasteProfile = fc.record(
  {genreWeights, likedTitleIds: titleIds, dislikedTitleIds: titleIds},
  {requiredKeys: []},
);
const filters = {
  services: fc.subarray([...SERVICES]),
  kind,
  maxContentRating: fc.constantFrom(...CONTENT_RATINGS),
  excludedGenres: fc.subarray([...GENRES]),
};
const preferences = {
  ...filters,
  excludedTitleIds: titleIds,
  maxRuntimeMinutes: fc.integer({min: 1}),
  tasteProfile,
};
const turn = fc.record(
  {
    role: fc.constantFrom('user', 'ai'),
    text: freeText,
    titleIds: fc.array(titleId, {maxLength: 5}),
    removedConstraintId: freeText,
  },
  {requiredKeys: ['role', 'text']},
);

type Fields = Record<string, fc.Arbitrary<unknown>>;

/** Mostly well-formed objects, and some with one field replaced by any JSON value. */
function generateObject(required: Fields, optional: Fields = {}) {
  const fields = {...required, ...optional};
  const wellFormed = fc.record(fields, {requiredKeys: Object.keys(required)});
  const corrupted = fc
    .tuple(wellFormed, fc.constantFrom(...Object.keys(fields)), fc.jsonValue({maxDepth: 2}))
    .map(([object, key, value]) => ({...object, [key]: value}));
  return fc.oneof({weight: 3, arbitrary: wellFormed}, corrupted);
}

const BODIES_BY_PATH = {
  '/ai/picks': generateObject(vibe, {recentText: freeText, guest: fc.record(vibe), ...preferences}),
  '/ai/chat': generateObject(
    {message: freeText},
    {previousMessages: fc.array(turn), removedConstraintId: freeText, ...preferences},
  ),
  '/ai/ask': generateObject({titleId, question: freeText}, {tasteProfile}),
  '/ai/persona': generateObject({
    genreWeights,
    swipeStats: fc.record(
      {swipeCount: fc.nat(), passRate: fc.nat(100), mostActiveHour: fc.nat(23), topMood: mood},
      {requiredKeys: []},
    ),
  }),
  '/titles/match': generateObject({
    entries: fc.array(
      fc.record({name: freeText, year: fc.integer(), kind, imdbId: word}, {requiredKeys: ['name']}),
    ),
  }),
  '/events': generateObject({
    events: fc.array(fc.record({name: fc.constant('title_saved'), titleId})),
  }),
};

const GET_PATHS = [
  '/titles',
  '/titles/trending',
  '/titles/search',
  '/titles/{kind}/{id}',
  '/titles/{kind}/{id}/similar',
  '/title/{kind}/{id}',
  '/posters/poster/{id}.jpg',
  '/.well-known/{id}',
  '/catalog',
  '/health',
];

const query = generateObject(
  {q: freeText},
  {...filters, genre, mood, page: fc.nat(3), width: fc.nat(200)},
).map(
  values =>
    new URLSearchParams(Object.entries(values).map(([key, value]) => [key, [value].flat().join()])),
);
const pathSegment = fc.oneof(
  {weight: 4, arbitrary: titleId},
  fc.constantFrom('%', '%E0%A4%A', '%00', '%2F'),
);

describe('no generated request gets a 5xx', () => {
  test.each(Object.entries(BODIES_BY_PATH))('POST %s', async (path, bodies) => {
    await fc.assert(
      fc.asyncProperty(bodies, async body => {
        expect((await server.post(path, body)).status).toBeLessThan(500);
      }),
      RUN_OPTIONS,
    );
  });

  test.each(GET_PATHS)('GET %s', async pattern => {
    await fc.assert(
      fc.asyncProperty(kind, pathSegment, query, async (kindValue, id, parameters) => {
        const path = pattern.replace('{kind}', kindValue).replace('{id}', id);
        expect((await server.request(`${path}?${parameters}`)).status).toBeLessThan(500);
      }),
      RUN_OPTIONS,
    );
  });

  test('from a server whose catalog is empty', async () => {
    const emptyServer = await startTestServer(await createTestDatabase());
    const responses = await Promise.all([
      ...GET_PATHS.map(path => emptyServer.request(`${path}?q=up&mood=cozy`)),
      ...Object.entries(BODIES_BY_PATH).flatMap(([path, bodies]) =>
        fc.sample(bodies, {seed: 6, numRuns: 10}).map(body => emptyServer.post(path, body)),
      ),
    ]);
    expect(responses.filter(response => response.status >= 500)).toEqual([]);
  });
});
