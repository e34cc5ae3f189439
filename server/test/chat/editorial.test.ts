import {describe, expect, it} from 'vitest';

import {COLLECTIONS} from '../../src/ai/chat/lexicon/collections.js';
import {COLLECTION_TABLE} from '../../src/ai/chat/lexicon/collectionTable.js';
import {TOPICS} from '../../src/ai/chat/lexicon/topicLookup.js';
import type {CatalogTitle} from '../../src/catalog/catalogTitle.js';
import {createCatalog} from '../support/factories.js';
import {sendMessage} from './chatFixtures.js';

/** Returns the card names for `message`, in a catalog of equally rated movies with editorial labels. */
async function getCardNames(
  message: string,
  movies: [name: string, year: number][],
  overrides: Partial<CatalogTitle> = {},
): Promise<string[]> {
  const catalog = await createCatalog(
    movies.map(([name, year]) => ({name, year, voteCount: 300_000, ...overrides})),
  );
  return sendMessage(catalog, message).cards.map(({name}) => name);
}

describe('the collection table', () => {
  it('names only topics of the lexicon', () => {
    const topicNames = TOPICS.map(({name}) => name);
    expect([...COLLECTIONS.keys()].filter(name => !topicNames.includes(name))).toEqual([]);
  });

  it('lists only movies with an editorial label, once a row', () => {
    const rows = [...COLLECTIONS].map(
      ([topicName, movies]) =>
        `${topicName} | ${[...movies.keys()].map(({name, year}) => `${name} (${year})`).join('; ')}`,
    );
    expect(rows).toEqual(COLLECTION_TABLE.trim().split('\n'));
  });
});

describe('a collection', () => {
  const movies: [string, number][] = [
    ['Reservoir Dogs', 1992],
    ['Collateral', 2004],
    ['Fargo', 1996],
  ];

  it('answers a plot device that no tag describes', async () => {
    const names = await getCardNames('movies that take place over a single night', movies);
    expect(names[0]).toBe('Collateral');
  });

  it('cannot lift a filter', async () => {
    const names = await getCardNames('90s movies that take place over a single night', movies);
    expect(names.toSorted()).toEqual(['Fargo', 'Reservoir Dogs']);
  });
});

describe("an editorial label outweighs a feed's genre", () => {
  it('for documentaries', async () => {
    const movies: [string, number][] = [
      ['Black Swan', 2010],
      ['Blackfish', 2013],
    ];
    expect(await getCardNames('documentaries', movies, {genres: ['Documentary']})).toEqual([
      'Blackfish',
    ]);
  });

  it('for romcoms', async () => {
    const movies: [string, number][] = [
      ['Forrest Gump', 1994],
      ['Pretty Woman', 1990],
    ];
    expect(await getCardNames('90s romcom', movies, {genres: ['Romance', 'Comedy']})).toEqual([
      'Pretty Woman',
    ]);
  });
});

describe('the audience', () => {
  it('of a young child gets the gentler of two family films first', async () => {
    const movies: [string, number][] = [
      ['Spirited Away', 2001],
      ['Toy Story', 1995],
    ];
    const names = await getCardNames('movie for my 6 year old', movies, {
      genres: ['Animation', 'Family'],
      advisory: 'PG',
    });
    expect(names[0]).toBe('Toy Story');
  });

  it('that rules out sex scenes gets no raunchy comedy', async () => {
    const movies: [string, number][] = [
      ['American Pie', 1999],
      ['Groundhog Day', 1993],
    ];
    expect(await getCardNames('comedy, no sex scenes', movies, {genres: ['Comedy']})).toEqual([
      'Groundhog Day',
    ]);
  });
});
