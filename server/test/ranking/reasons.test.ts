import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {selectPicks} from '../../src/ai/picks.js';
import {MOODS} from '../../src/catalog/vocabulary.js';
import {describePremise} from '../../src/ranking/reasons/premise.js';
import {extractOpeningClause} from '../../src/ranking/reasons/synopsisClause.js';
import {getHook} from '../../src/ranking/titleTraits.js';
import {createCatalog} from '../support/factories.js';
import {repeatTitle} from './fixtures.js';

function getReasons(catalog, request = {}) {
  return selectPicks(catalog, {mood: 'cozy', energy: 3, ...request}).map(pick => pick.reason);
}

describe('reasons', () => {
  it.each(MOODS)(
    'give five identical titles five patterns, with or without the mood %s',
    async mood => {
      const longName = 'Maximiliana Featherstonehaugh-Cholmondeley Jr';
      const catalog = await createCatalog(
        repeatTitle(5, {moods: ['cozy', 'thoughtful'], cast: [longName], runtimeMinutes: 130}),
      );
      const reasons = getReasons(catalog, {mood});
      expect(new Set(reasons).size).toBe(5);
      expect(reasons).not.toContain(`${describePremise(catalog, 0)}.`);
    },
  );

  it('belong to the right one of two titles that share a name', async () => {
    const catalog = await createCatalog([
      {name: 'Dune', year: 2021},
      {name: 'Dune', year: 1950, cast: ['Ida Marsh']},
    ]);
    const picks = selectPicks(catalog, {mood: 'adventurous', energy: 3});
    expect(picks.map(({titleIndex, reason}) => [titleIndex, reason])).toEqual([
      [0, expect.stringContaining(getHook(catalog, 0))],
      [1, expect.stringContaining('Ida Marsh')],
    ]);
  });

  it('admit a weak match', async () => {
    expect(getReasons(await createCatalog([{moods: ['scary']}]))[0]).toContain('not very cozy');
  });

  it('name a liked title that the pick resembles', async () => {
    const title = {moods: ['cozy'], keywords: ['dragons', 'magic']};
    const catalog = await createCatalog([title, {...title, id: 'liked', name: 'Emberfall Keep'}]);
    expect(getReasons(catalog, {tasteProfile: {likedTitleIds: ['liked']}})[0]).toContain(
      'Emberfall Keep',
    );
  });

  it('do not name a liked title that the pick does not resemble', async () => {
    const catalog = await createCatalog([
      {moods: ['cozy'], keywords: ['boxing']},
      {id: 'liked', name: 'Emberfall Keep', keywords: ['dragons']},
    ]);
    expect(getReasons(catalog, {tasteProfile: {likedTitleIds: ['liked']}})[0]).not.toContain(
      'Emberfall Keep',
    );
  });

  it("name both viewers' moods", async () => {
    const catalog = await createCatalog([{moods: ['cozy', 'scary']}]);
    expect(getReasons(catalog, {guest: {mood: 'scary', energy: 3}})[0]).toContain(
      'cozy for you, scary for them',
    );
  });
});

describe('describePremise', () => {
  it.each([
    [
      {genres: ['Thriller'], countries: ['KR'], keywords: ['revenge'], cast: ['Han Seo-jin']},
      'A Korean thriller about revenge, starring Han Seo-jin',
    ],
    [
      {genres: ['Animation', 'Horror'], countries: ['JP'], synopsis: 'Mio hunts vampires.'},
      'A horror anime with vampires',
    ],
    [{genres: ['Documentary'], cast: ['Lee Park Jr.']}, 'A documentary featuring Lee Park Jr'],
    [{synopsis: 'Tom faces his demons.', directors: ['Ida Marsh']}, 'A drama by Ida Marsh'],
    [{genres: [], kind: 'series'}, 'A series from 2010'],
  ])('states only catalog facts: %j', async (title, expected) => {
    expect(describePremise(await createCatalog([title]), 0)).toBe(expected);
  });
});

describe('extractOpeningClause', () => {
  it.each([
    [
      'A retired postman opens a night school for sailors. It goes badly.',
      'A retired postman opens a night school for sailors',
    ],
    [
      'After the flood, two sisters rebuild the family vineyard, but one wants to sell.',
      'Two sisters rebuild the family vineyard',
    ],
    [
      'A shy chemist (Ida Marsh) is hired by Dr. Quill to brew luck.',
      'A shy chemist is hired by Dr. Quill to brew luck',
    ],
    [
      'Marta returns to the island where she grew up. It has changed.',
      'Marta returns to the island where she grew up',
    ],
    ['Marta returns to the island where she grew up, but nobody there remembers her.', undefined],
    ['A tall, nervous and very polite burglar robs the wrong house on the wrong night.', undefined],
  ])('%s', (synopsis, expected) => {
    expect(extractOpeningClause(synopsis, 62)).toBe(expected);
  });

  it('never exceeds maxLength', () => {
    fc.assert(
      fc.property(
        fc.lorem({maxCount: 30, mode: 'sentences'}),
        fc.integer({min: 0, max: 90}),
        (text, maxLength) => {
          expect((extractOpeningClause(`A ${text}`, maxLength) ?? '').length).toBeLessThanOrEqual(
            maxLength,
          );
        },
      ),
      {seed: 1},
    );
  });
});
