import {describe, expect, it} from 'vitest';

import {rankTrending} from '../../src/ranking/trending.js';
import {createCatalog} from '../support/factories.js';
import {getTitles, repeatTitle} from './fixtures.js';

const WEEK_START = new Date('2024-03-04');

async function rankTitles(titles, eventCounts = {}) {
  return rankTrending(
    await createCatalog(titles),
    new Map(Object.entries(eventCounts)),
    WEEK_START,
  );
}

describe('rankTrending', () => {
  it('ranks by popularity where the feed has it', async () => {
    expect(await rankTitles([{popularity: 5, voteCount: 90_000}, {popularity: 900}])).toEqual([
      1, 0,
    ]);
  });

  it('ranks by votes without popularity', async () => {
    expect(await rankTitles([{voteCount: 2000}, {voteCount: 900_000}])).toEqual([1, 0]);
  });

  it('prefers recent titles', async () => {
    expect(await rankTitles([{year: 2005}, {year: 2023}])).toEqual([1, 0]);
  });

  it('lifts a title with events', async () => {
    expect(await rankTitles([{}, {}], {'title-1': 50})).toEqual([1, 0]);
  });

  it('does not let a flood of events put an obscure title first', async () => {
    const titles = [{voteCount: 900_000, averageRating: 8}, {voteCount: 500}];
    expect(await rankTitles(titles, {'title-1': 1e9})).toEqual([0, 1]);
  });

  it('leaves out unreleased titles', async () => {
    expect(await rankTitles([{}, {releaseDate: '2999-01-01', popularity: 900}])).toEqual([0]);
  });

  it('ranks a title on no service lower', async () => {
    expect(await rankTitles([{services: []}, {}])).toEqual([1, 0]);
  });

  it('puts a series after at most two movies', async () => {
    const catalog = await createCatalog([
      ...repeatTitle(5, {popularity: 900}),
      ...repeatTitle(2, {kind: 'series', popularity: 2}),
    ]);
    const kinds = getTitles(catalog, rankTrending(catalog, new Map(), WEEK_START)).map(
      title => title.kind,
    );
    expect(kinds).toEqual(['movie', 'movie', 'series', 'movie', 'movie', 'series', 'movie']);
  });

  it('reorders near ties in another week', async () => {
    const catalog = await createCatalog(repeatTitle(10, {}));
    expect(rankTrending(catalog, new Map(), new Date('2024-03-11'))).not.toEqual(
      rankTrending(catalog, new Map(), WEEK_START),
    );
  });
});
