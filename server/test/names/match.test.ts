import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {matchEntry} from '../../src/catalog/names/match.js';
import {catalog, formatTitle} from './namedTitles.js';

describe('matchEntry', () => {
  it.each([
    ['another spelling', {name: 'AMELIE', year: 2001}, 'Amélie (2001)'],
    ['a namesake by year', {name: 'Dune', year: 1984}, 'Dune (1984)'],
    ['a year that is one off', {name: 'Dune', year: 1985}, 'Dune (1984)'],
    ['a namesake by kind', {name: 'It', kind: 'series'}, 'It (1990)'],
    ['a unique name without a year', {name: 'Coco'}, 'Coco (2017)'],
    ['the far better known namesake', {name: 'The Office'}, 'The Office (2005)'],
    ['a country after the name', {name: 'The Office (U.K.)'}, 'The Office (2001)'],
    ['a year after the name', {name: 'Dune (1984)'}, 'Dune (1984)'],
    ['a name without its brand', {name: 'Daredevil', kind: 'series'}, "Marvel's Daredevil (2015)"],
    [
      'a missing article in the exact year',
      {name: 'Godfather', year: 1972},
      'The Godfather (1972)',
    ],
    [
      'a longer name with the same IMDb id',
      {name: 'Star Wars: Episode IV - A New Hope', year: 1977, imdbId: 'tt0076759'},
      'Star Wars (1977)',
    ],
    [
      'the name over a wrong IMDb id',
      {name: 'Coco', year: 2017, imdbId: 'tt0133093'},
      'Coco (2017)',
    ],
  ])('matches %s', (_, entry, expected) => {
    expect(formatTitle(matchEntry(catalog, entry))).toBe(expected);
  });

  it.each([
    ['a year that is two off', {name: 'Coco', year: 2019}],
    ['another kind', {name: 'Coco', kind: 'series'}],
    ['namesakes of similar renown', {name: 'Dune'}],
    ['a typo', {name: 'Incepton', year: 2010}],
    ['the main title of a franchise', {name: 'The Lord of the Rings', year: 2001}],
    ['a subtitle that the catalog lacks', {name: 'Frozen: The Making Of', year: 2013}],
    ['an IMDb id under another name', {name: 'Fight Club', year: 1999, imdbId: 'tt0133093'}],
    ['an empty name', {name: ' '}],
  ])('returns null for %s', (_, entry) => {
    expect(matchEntry(catalog, entry)).toBeNull();
  });

  it('never returns a title whose year or kind disagrees', () => {
    const entries = fc.record({
      name: fc.constantFrom(...catalog.titles.map(title => title.name)),
      year: fc.integer({min: 1995, max: 2022}),
      kind: fc.constantFrom('movie', 'series'),
    });
    fc.assert(
      fc.property(entries, entry => {
        const title = catalog.titles[matchEntry(catalog, entry)];
        return !title || (title.kind === entry.kind && Math.abs(title.year - entry.year) <= 1);
      }),
      {seed: 1, numRuns: 1000},
    );
  });
});
