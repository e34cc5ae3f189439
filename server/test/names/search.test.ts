import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {searchTitles} from '../../src/catalog/names/search.js';
import {createCatalog} from '../support/factories.js';
import {catalog, formatTitle} from './namedTitles.js';

function searchNames(query, isAllowed = () => true) {
  return searchTitles(catalog, query, isAllowed, 20).map(formatTitle);
}

const SUNNY = "It's Always Sunny in Philadelphia (2005)";

describe.each([
  [
    'without accents',
    [
      ['amelie', 'Amélie (2001)'],
      ['pokemon', 'Pokémon (1997)'],
    ],
  ],
  [
    'with any apostrophe or none',
    [
      ["It's Always Sunny", SUNNY],
      ['It’s Always Sunny', SUNNY],
      ['Its Always Sunny', SUNNY],
    ],
  ],
  [
    'that is a short name',
    [
      ['It', 'It (2017)'],
      ['Up', 'Up (2009)'],
      ['Her', 'Her (2013)'],
      ['21', '21 (2008)'],
    ],
  ],
  [
    'with a number',
    [
      ['Dune 1984', 'Dune (1984)'],
      ['Dune (2021)', 'Dune (2021)'],
      ['Blade Runner 2049', 'Blade Runner 2049 (2017)'],
      ['godfather 2', 'The Godfather: Part II (1974)'],
    ],
  ],
  [
    'that is joined, split or misspelled',
    [
      ['spiderman', 'Spider-Man (2002)'],
      ['wall e', 'WALL·E (2008)'],
      ['incepton', 'Inception (2010)'],
      ['matirx', 'The Matrix (1999)'],
      ['ratatoulie', 'Ratatouille (2007)'],
      ['hary poter azkaban', 'Harry Potter and the Prisoner of Azkaban (2004)'],
    ],
  ],
  [
    'that is part of a name',
    [
      ['interst', 'Interstellar (2014)'],
      ['matrix', 'The Matrix (1999)'],
      ['two towers', 'The Lord of the Rings: The Two Towers (2002)'],
      ['azkaban potter', 'Harry Potter and the Prisoner of Azkaban (2004)'],
      ['lotr', 'The Lord of the Rings: The Fellowship of the Ring (2001)'],
    ],
  ],
])('a query %s', (_, cases) => {
  it.each(cases)('%j finds %s first', (query, expected) => {
    expect(searchNames(query)[0]).toBe(expected);
  });
});

describe('searchTitles', () => {
  it.each(['Tom Hanks', 'hanks', 'tom han', 'tom hnaks'])(
    "finds a person's titles for %j",
    query => {
      expect(searchNames(query)).toEqual(['Forrest Gump (1994)', 'Cast Away (2000)']);
    },
  );

  it('returns only allowed titles', () => {
    const isSeries = titleIndex => catalog.titles[titleIndex].kind === 'series';
    expect(searchNames('it', isSeries)).toEqual(['It (1990)', SUNNY]);
  });

  it.each(['', '  ', '?!', 'zzzzqqqq'])('finds nothing for %j', query => {
    expect(searchNames(query)).toEqual([]);
  });

  it('finds an allowed title behind hundreds of better-known ones that are filtered out', async () => {
    const crowded = await createCatalog(
      Array.from({length: 500}, (_, index) => ({name: `Star ${index}`, voteCount: 1000 - index})),
    );
    expect(searchTitles(crowded, 'star', titleIndex => titleIndex === 499, 20)).toEqual([499]);
  });

  it('cuts every limit from one order of distinct titles', () => {
    const queries = fc.oneof(fc.string({unit: 'binary'}), fc.constantFrom('the', 'i', 'matrix'));
    fc.assert(
      fc.property(queries, fc.nat(5), (query, limit) => {
        const all = searchTitles(catalog, query, () => true, 100);
        expect(searchTitles(catalog, query, () => true, limit)).toEqual(
          [...new Set(all)].slice(0, limit),
        );
      }),
      {seed: 1},
    );
  });

  it('finds every title first by its name and year', () => {
    const queries = catalog.titles.map((_, titleIndex) => formatTitle(titleIndex));
    expect(queries.map(query => searchNames(query)[0])).toEqual(queries);
  });
});
