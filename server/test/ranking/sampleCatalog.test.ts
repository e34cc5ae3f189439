import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {selectPicks} from '../../src/ai/picks.js';
import {CONTENT_RATINGS, GENRES, KINDS, MOODS, SERVICES} from '../../src/catalog/vocabulary.js';
import {createTitleFilter} from '../../src/ranking/filters.js';
import {listGenreTitles, listMoodPicks} from '../../src/ranking/lists.js';
import {findSimilarTitles} from '../../src/ranking/similar.js';
import {getHook} from '../../src/ranking/titleTraits.js';
import {allowAll, loadSampleCatalog, pickIds, pickTitles} from './fixtures.js';

const catalog = await loadSampleCatalog();

describe('decks of the sample catalog', () => {
  it.each([1, 2, 3, 4, 5])(
    'hold 50 or more distinct titles over the 12 moods at energy %i',
    energy => {
      expect(
        new Set(MOODS.flatMap(mood => pickIds(catalog, {mood, energy}))).size,
      ).toBeGreaterThanOrEqual(50);
    },
  );

  it.each(MOODS)('share at most two %s picks between energy 1 and 5', mood => {
    const calmIds = pickIds(catalog, {mood, energy: 1});
    expect(
      pickIds(catalog, {mood, energy: 5}).filter(id => calmIds.includes(id)).length,
    ).toBeLessThanOrEqual(2);
  });

  it.each([
    ['thrilling', 'Science Fiction'],
    ['funny', 'Animation'],
    ['inspiring', 'Documentary'],
    ['dark', 'War'],
  ])('show a strong weight in at least three %s picks: %s', (mood, genre) => {
    const titles = pickTitles(catalog, {mood, tasteProfile: {genreWeights: {[genre]: 10}}});
    expect(titles.filter(title => title.genres.includes(genre)).length).toBeGreaterThanOrEqual(3);
  });
});

describe('any request', () => {
  const vibe = {mood: fc.constantFrom(...MOODS), energy: fc.integer({min: 1, max: 5})};
  const titleIds = fc.array(fc.constantFrom(...catalog.titles.map(title => title.id)), {
    maxLength: 30,
  });
  const requests = fc.record(
    {
      ...vibe,
      guest: fc.record(vibe),
      excludedTitleIds: titleIds,
      services: fc.subarray([...SERVICES], {maxLength: 2}),
      kind: fc.constantFrom(...KINDS),
      maxRuntimeMinutes: fc.integer({min: 20, max: 150}),
      maxContentRating: fc.constantFrom(...CONTENT_RATINGS),
      excludedGenres: fc.subarray([...GENRES], {maxLength: 3}),
      tasteProfile: fc.record({
        genreWeights: fc.dictionary(fc.constantFrom(...GENRES), fc.integer({min: -20, max: 20})),
        likedTitleIds: titleIds,
        dislikedTitleIds: titleIds,
      }),
    },
    {requiredKeys: ['mood', 'energy']},
  );
  const checkDecks = check =>
    fc.assert(
      fc.property(requests, request => check(selectPicks(catalog, request), request)),
      {seed: 1, numRuns: 500},
    );

  it('gets as many distinct allowed titles as there are, up to five', () => {
    checkDecks((picks, request) => {
      const isAllowed = createTitleFilter(catalog, request);
      const allowedIndexes = [...catalog.titles.keys()].filter(
        index =>
          isAllowed(index) &&
          !request.tasteProfile?.likedTitleIds.includes(catalog.titles[index].id),
      );
      const pickedIndexes = new Set(picks.map(pick => pick.titleIndex));
      expect(allowedIndexes).toEqual(expect.arrayContaining([...pickedIndexes]));
      expect([picks.length, pickedIndexes.size]).toEqual(
        Array(2).fill(Math.min(5, allowedIndexes.length)),
      );
    });
  });

  it('gets whole fits from 0 to 100, in descending order', () => {
    checkDecks(picks => {
      const fits = picks.map(pick => pick.fit);
      expect(
        fits
          .filter(fit => Number.isInteger(fit) && fit >= 0 && fit <= 100)
          .sort((left, right) => right - left),
      ).toEqual(fits);
    });
  });

  it('gets reasons of at most 110 characters', () => {
    checkDecks(picks => {
      expect(picks.filter(pick => pick.reason.length > 110)).toEqual([]);
    });
  });

  it('gets reasons that differ apart from their hooks', () => {
    checkDecks(picks => {
      const frames = picks.map(({titleIndex, reason}) =>
        reason.replace(getHook(catalog, titleIndex), ''),
      );
      expect(new Set(frames).size).toBe(picks.length);
      expect(frames).not.toContain('.');
    });
  });
});

describe.each([
  ['genre list', limit => listGenreTitles(catalog, 'Action', allowAll, limit)],
  ['mood list', limit => listMoodPicks(catalog, 'adventurous', allowAll, limit)],
  ['similar list', limit => findSimilarTitles(catalog, 0, allowAll, limit)],
])('%s', (_name, listTitles) => {
  it('extends a shorter list, so that pages do not overlap', () => {
    expect(listTitles(400).slice(0, 20)).toEqual(listTitles(20));
  });
});
