import fc from 'fast-check';
import {describe, expect, it} from 'vitest';

import {ARCHETYPES} from '../../src/ai/persona/archetypes.js';
import {createPersona} from '../../src/ai/persona/persona.js';
import {GENRES, MOODS} from '../../src/catalog/vocabulary.js';

function getPersona(genreWeights, swipeStats = {}) {
  return createPersona({genreWeights, swipeStats});
}

describe('createPersona', () => {
  it('has at least 12 archetypes with distinct last words', () => {
    const lastWords = new Set(ARCHETYPES.map(({name}) => name.split(' ').at(-1)));
    expect(lastWords.size).toBe(ARCHETYPES.length);
    expect(lastWords.size).toBeGreaterThanOrEqual(12);
  });

  it.each(ARCHETYPES)('assigns $name to its own genre weights', ({name, genreWeights}) => {
    expect(getPersona(genreWeights)).toMatchObject({archetype: name, similarity: 100});
  });

  it('gives a mixed taste a lower similarity than a focused one', () => {
    const focused = getPersona({Horror: 8, Thriller: 4});
    const mixed = getPersona({Horror: 8, Thriller: 4, Romance: 4, Music: 3});
    expect(mixed.archetype).toBe(focused.archetype);
    expect(mixed.similarity).toBeLessThan(focused.similarity);
  });

  it('claims no similarity without a taste', () => {
    expect(getPersona({'Not a genre': 5}).similarity).toBe(0);
  });

  it('names the favorite genres and an avoided one', () => {
    expect(getPersona({Crime: 6, Mystery: 5, Romance: -4}).persona).toContain(
      'mostly crime and mysteries, rarely romance',
    );
  });

  it.each([
    [{passRate: 85}, /get a pass/],
    [{conviction: 98}, /within seconds/],
    [{mostActiveHour: 1}, /late at night/],
    [{topMood: 'cozy'}, /something cozy/],
  ])('describes the habit in %j', (swipeStats, expected) => {
    expect(getPersona({Comedy: 5}, swipeStats).persona).toMatch(expected);
  });

  it('rewrites the persona after ten more swipes', () => {
    const [before, after] = [10, 20].map(
      swipeCount => getPersona({Comedy: 5}, {swipeCount}).persona,
    );
    expect(after).not.toBe(before);
  });

  it('stays within 160 characters and a similarity of 0 to 100 for any request', () => {
    const percentage = fc.integer({min: 0, max: 100});
    const weights = fc.dictionary(
      fc.constantFrom(...GENRES),
      fc.double({noNaN: true, noDefaultInfinity: true}),
    );
    const stats = fc.record(
      {
        swipeCount: fc.nat(),
        passRate: percentage,
        conviction: percentage,
        topMood: fc.constantFrom(...MOODS),
      },
      {requiredKeys: []},
    );
    fc.assert(
      fc.property(weights, stats, (genreWeights, swipeStats) => {
        const {persona, similarity} = getPersona(genreWeights, swipeStats);
        return persona.length <= 160 && similarity >= 0 && similarity <= 100;
      }),
      {seed: 1, numRuns: 1000},
    );
  });
});
