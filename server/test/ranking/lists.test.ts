import {describe, expect, it} from 'vitest';

import {createTitleFilter} from '../../src/ranking/filters.js';
import {listGenreTitles, listMoodPicks} from '../../src/ranking/lists.js';
import {findSimilarTitles} from '../../src/ranking/similar.js';
import {createCatalog} from '../support/factories.js';
import {allowAll, getIds, getTitles, repeatTitle} from './fixtures.js';

describe('listGenreTitles', () => {
  it('lists only the genre, best first', async () => {
    const catalog = await createCatalog([
      {genres: ['War']},
      {genres: ['Comedy']},
      {genres: ['War'], averageRating: 8},
    ]);
    expect(listGenreTitles(catalog, 'War', allowAll, 10)).toEqual([2, 0]);
  });

  it('lists every genre when none is given', async () => {
    const catalog = await createCatalog([{genres: ['War']}, {genres: []}]);
    expect(listGenreTitles(catalog, undefined, allowAll, 10)).toHaveLength(2);
  });

  it('puts typical titles before a better one that merely has the genre', async () => {
    const battle = {genres: ['War'], keywords: ['military']};
    const catalog = await createCatalog([
      {...battle, id: 'epic', genres: ['War', 'Romance'], averageRating: 8},
      ...repeatTitle(5, battle),
      ...repeatTitle(3, {genres: ['Romance'], keywords: ['wedding']}),
    ]);
    expect(getIds(catalog, listGenreTitles(catalog, 'Romance', allowAll, 10)).at(-1)).toBe('epic');
  });

  it("moves a franchise's further titles to the end", async () => {
    const catalog = await createCatalog([
      {name: 'Southside', averageRating: 9},
      {name: 'Southside II', year: 2012, averageRating: 9},
      {averageRating: 6},
    ]);
    expect(listGenreTitles(catalog, 'Drama', allowAll, 10)).toEqual([0, 2, 1]);
  });
});

describe('listMoodPicks', () => {
  it('leaves out titles without the mood', async () => {
    const catalog = await createCatalog([{moods: ['scary']}, {moods: ['cozy']}]);
    expect(listMoodPicks(catalog, 'cozy', allowAll, 10).map(pick => pick.titleIndex)).toEqual([1]);
  });
});

describe('findSimilarTitles', () => {
  it('prefers shared themes to a shared genre', async () => {
    const heist = {genres: ['Crime'], synopsis: 'Safecrackers plan a casino heist.'};
    const catalog = await createCatalog([
      heist,
      {genres: ['Crime'], synopsis: 'A nun hides a witness.'},
      heist,
    ]);
    expect(findSimilarTitles(catalog, 0, allowAll, 10)).toEqual([2, 1]);
  });

  it('prefers the same kind', async () => {
    const catalog = await createCatalog([{kind: 'series'}, {kind: 'movie'}, {kind: 'series'}]);
    expect(findSimilarTitles(catalog, 0, allowAll, 1)).toEqual([2]);
  });

  it('ranks a title on no service last', async () => {
    const catalog = await createCatalog([{}, {services: []}, {}]);
    expect(findSimilarTitles(catalog, 0, allowAll, 10)).toEqual([2, 1]);
  });

  it('fills the list of a title with no text or genre', async () => {
    const catalog = await createCatalog([{name: 'Q', genres: []}, ...repeatTitle(30, {})]);
    expect(findSimilarTitles(catalog, 0, allowAll, 20)).toHaveLength(20);
  });

  it('holds no adult horror for a family film', async () => {
    const haunted = {
      synopsis: 'Siblings meet the ghosts of a haunted house.',
      keywords: ['ghosts'],
    };
    const catalog = await createCatalog([
      {...haunted, genres: ['Family', 'Fantasy'], advisory: 'PG'},
      ...['R', 'PG-13', null].map(advisory => ({
        ...haunted,
        genres: ['Horror', 'Fantasy'],
        advisory,
      })),
      {id: 'gentle', genres: ['Family'], advisory: 'G'},
    ]);
    expect(getIds(catalog, findSimilarTitles(catalog, 0, allowAll, 10))).toEqual(['gentle']);
  });
});

describe.each([
  ['genre list', (catalog, isAllowed) => listGenreTitles(catalog, 'Drama', isAllowed, 10)],
  [
    'mood list',
    (catalog, isAllowed) =>
      listMoodPicks(catalog, 'cozy', isAllowed, 10).map(pick => pick.titleIndex),
  ],
  ['similar list', (catalog, isAllowed) => findSimilarTitles(catalog, 0, isAllowed, 10)],
])('%s', (_name, listTitles) => {
  it('holds no higher-rated or unrated title under the age limit PG', async () => {
    const catalog = await createCatalog(
      ['R', 'PG-13', null, 'PG'].map(advisory => ({moods: ['cozy'], advisory})),
    );
    const titles = getTitles(
      catalog,
      listTitles(catalog, createTitleFilter(catalog, {maxContentRating: 'PG'})),
    );
    expect(titles.map(title => title.advisory)).toEqual(['PG']);
  });

  it('finds the one title of a service behind many better ones', async () => {
    const catalog = await createCatalog([
      ...repeatTitle(300, {moods: ['cozy'], averageRating: 8}),
      {id: 'only', moods: ['cozy'], services: ['starz']},
    ]);
    expect(
      getIds(catalog, listTitles(catalog, createTitleFilter(catalog, {services: ['starz']}))),
    ).toEqual(['only']);
  });
});
