import {describe, expect, it} from 'vitest';

import {selectPicks} from '../../src/ai/picks.js';
import {createCatalog} from '../support/factories.js';
import {pickIds, pickTitles, repeatTitle} from './fixtures.js';

const cozy = {moods: ['cozy'], energy: 3};
const aboutDragons = {...cozy, keywords: ['dragons', 'magic']};
const aboutBoxing = {...cozy, keywords: ['boxing', 'underdog']};

function countGenre(titles, genre) {
  return titles.filter(title => title.genres.includes(genre)).length;
}

describe('genre weights', () => {
  const createGenreCatalog = () =>
    createCatalog([
      ...repeatTitle(100, {...cozy, genres: ['Comedy'], averageRating: 8}),
      ...repeatTitle(8, {...cozy, genres: ['Fantasy']}),
      ...repeatTitle(8, {moods: ['scary'], genres: ['Horror'], averageRating: 8.5}),
    ]);

  it('fill four picks from a strong genre and one from outside it', async () => {
    const titles = pickTitles(await createGenreCatalog(), {
      tasteProfile: {genreWeights: {Fantasy: 12}},
    });
    expect([countGenre(titles, 'Fantasy'), countGenre(titles, 'Comedy')]).toEqual([4, 1]);
  });

  it('push a disliked genre out', async () => {
    const titles = pickTitles(await createGenreCatalog(), {
      tasteProfile: {genreWeights: {Comedy: -10}},
    });
    expect(countGenre(titles, 'Comedy')).toBe(0);
  });

  it('never override the mood', async () => {
    const titles = pickTitles(await createGenreCatalog(), {
      tasteProfile: {genreWeights: {Horror: 20}},
    });
    expect(countGenre(titles, 'Horror')).toBe(0);
  });

  it('do not spend the exploration pick on another mood', async () => {
    const titles = pickTitles(await createGenreCatalog(), {
      tasteProfile: {genreWeights: {Comedy: 12, Fantasy: 12}},
    });
    expect(countGenre(titles, 'Horror')).toBe(0);
  });

  it('ignore unknown genres and clamp huge weights', async () => {
    const catalog = await createGenreCatalog();
    expect(pickIds(catalog, {tasteProfile: {genreWeights: {Fantasy: 1e308, Polka: 9}}})).toEqual(
      pickIds(catalog, {tasteProfile: {genreWeights: {Fantasy: 20}}}),
    );
  });
});

describe('liked and passed titles', () => {
  const createThemeCatalog = () =>
    createCatalog([
      {...aboutBoxing, id: 'boxing'},
      {...aboutDragons, id: 'dragons'},
      {...aboutDragons, id: 'seen'},
    ]);

  it('leaves a liked title out', async () => {
    expect(
      pickIds(await createThemeCatalog(), {tasteProfile: {likedTitleIds: ['seen']}}),
    ).not.toContain('seen');
  });

  it('lifts titles like a liked one', async () => {
    expect(pickIds(await createThemeCatalog(), {tasteProfile: {likedTitleIds: ['seen']}})[0]).toBe(
      'dragons',
    );
  });

  it('lowers titles like a passed one, by less than a save lifts them', async () => {
    const catalog = await createThemeCatalog();
    const getFit = tasteProfile =>
      selectPicks(catalog, {mood: 'cozy', energy: 3, tasteProfile}).find(
        pick => pick.titleIndex === 1,
      ).fit;
    const loss = getFit({}) - getFit({dislikedTitleIds: ['seen']});
    expect(loss).toBeGreaterThan(0);
    expect(loss).toBeLessThan(getFit({likedTitleIds: ['seen']}) - getFit({}));
  });
});

describe('recent titles', () => {
  const createNamedCatalog = () =>
    createCatalog([
      {...cozy, id: 'dune-1984', name: 'Dune', year: 1984, voteCount: 170_000},
      {...cozy, id: 'dune-2021', name: 'Dune', year: 2021, voteCount: 900_000},
      {...cozy, id: 'manchester', name: 'Manchester by the Sea', year: 2016, voteCount: 300_000},
    ]);

  it('leaves out the best-known title of each name', async () => {
    expect(
      pickIds(await createNamedCatalog(), {recentText: 'Dune, manchester by the sea (2016)'}),
    ).toEqual(['dune-1984']);
  });

  it('uses a title that is listed without an opinion as taste', async () => {
    const catalog = await createCatalog([
      aboutBoxing,
      {...aboutDragons, id: 'dragons'},
      {...aboutDragons, name: 'Emberfall Keep'},
    ]);
    expect(pickIds(catalog, {recentText: 'emberfall keep'})[0]).toBe('dragons');
  });

  it('counts a hated title against and a loved one for', async () => {
    const catalog = await createCatalog([
      {...aboutDragons, name: 'Frozen', year: 1990, voteCount: 600_000},
      {...aboutBoxing, name: 'Coco', year: 1990, voteCount: 500_000},
      {...aboutDragons, id: 'like-frozen'},
      {...cozy, id: 'unrelated'},
      {...aboutBoxing, id: 'like-coco'},
    ]);
    expect(pickIds(catalog, {recentText: 'hated Frozen, loved Coco'})).toEqual([
      'like-coco',
      'unrelated',
      'like-frozen',
    ]);
  });

  it('ignores text that names no title', async () => {
    const catalog = await createNamedCatalog();
    expect(pickIds(catalog, {recentText: 'qwrtzp'})).toEqual(pickIds(catalog));
  });
});
