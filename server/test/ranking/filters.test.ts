import {describe, expect, it} from 'vitest';

import {createSearchFilter, createTitleFilter} from '../../src/ranking/filters.js';
import {createCatalog} from '../support/factories.js';

async function filterValues(field, values, filters, createFilter = createTitleFilter) {
  const catalog = await createCatalog(values.map(value => ({[field]: value})));
  const isAllowed = createFilter(catalog, filters);
  return values.filter((_value, titleIndex) => isAllowed(titleIndex));
}

describe('createTitleFilter', () => {
  it('keeps titles on any of the services', async () => {
    const services = [['netflix'], ['hulu', 'starz'], ['disney'], []];
    expect(await filterValues('services', services, {services: ['netflix', 'starz']})).toEqual([
      ['netflix'],
      ['hulu', 'starz'],
    ]);
  });

  it('treats an empty service list as no filter', async () => {
    expect(await filterValues('services', [['hulu'], []], {services: []})).toEqual([['hulu'], []]);
  });

  it('keeps one kind', async () => {
    expect(await filterValues('kind', ['movie', 'series'], {kind: 'series'})).toEqual(['series']);
  });

  it('drops longer and unknown runtimes', async () => {
    expect(
      await filterValues('runtimeMinutes', [89, 90, 91, null], {maxRuntimeMinutes: 90}),
    ).toEqual([89, 90]);
  });

  it.each([
    ['G', ['G', 'TV-Y']],
    ['PG', ['G', 'TV-Y', 'TV-Y7', 'PG', 'TV-PG']],
    ['PG-13', ['G', 'TV-Y', 'TV-Y7', 'PG', 'TV-PG', 'PG-13', 'TV-14']],
    ['R', ['G', 'TV-Y', 'TV-Y7', 'PG', 'TV-PG', 'PG-13', 'TV-14', 'R', 'TV-MA']],
  ])(
    'drops higher-rated and unrated titles under the limit %s',
    async (maxContentRating, expected) => {
      const advisories = [
        'G',
        'TV-Y',
        'TV-Y7',
        'PG',
        'TV-PG',
        'PG-13',
        'TV-14',
        'R',
        'TV-MA',
        'NC-17',
        'NR',
        null,
      ];
      expect(await filterValues('advisory', advisories, {maxContentRating})).toEqual(expected);
    },
  );

  it('drops a title with any excluded genre', async () => {
    const genres = [['Comedy'], ['Comedy', 'Animation'], []];
    expect(await filterValues('genres', genres, {excludedGenres: ['Animation']})).toEqual([
      ['Comedy'],
      [],
    ]);
  });

  it('drops excluded ids and ignores unknown ones', async () => {
    expect(await filterValues('id', ['a', 'b'], {excludedTitleIds: ['a', 'unknown']})).toEqual([
      'b',
    ]);
  });

  it('drops a title whose release date is in the future', async () => {
    expect(await filterValues('releaseDate', ['2010-05-01', '2999-01-01'], {})).toEqual([
      '2010-05-01',
    ]);
  });

  it('drops a title of a future year', async () => {
    expect(await filterValues('year', [2010, 2999], {})).toEqual([2010]);
  });
});

describe('createSearchFilter', () => {
  it('keeps unreleased titles', async () => {
    expect(await filterValues('year', [2999], {}, createSearchFilter)).toEqual([2999]);
  });
});
