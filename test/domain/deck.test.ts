import fc from 'fast-check';

import {type CardOutcome, dealDeck, findFilterToRelax} from '../../src/domain/deck';
import type {Vibe} from '../../src/domain/records';
import {addVibeSession} from '../../src/domain/vibeSessions';
import {createTitle, createUserData} from '../support/factories';

const VIBE: Vibe = {mood: 'cozy', energy: 3, recentText: '', kind: null, maxRuntimeMinutes: null};

test('a deck holds five cards that are not seen, or all that there are', () => {
  const outcome = fc.constantFrom<CardOutcome | null>('right', 'left', 'seen', null);
  fc.assert(
    fc.property(fc.array(outcome, {maxLength: 15}), outcomes => {
      const picks = outcomes.map((_, index) => ({
        title: createTitle({id: String(index)}),
        fit: 90,
        reason: '',
      }));

      const deck = dealDeck(picks, 5, titleId => outcomes[Number(titleId)]);

      expect(deck.size).toBe(Math.min(5, outcomes.filter(value => value !== 'seen').length));
    }),
  );
});

test.each([
  [{maxRuntimeMinutes: 89, kind: 'movie'}, {services: ['starz']}, 'length'],
  [{kind: 'movie'}, {services: ['starz']}, 'kind'],
  [{}, {services: ['starz'], maxContentRating: 'G'}, 'services'],
  [{}, {maxContentRating: 'G', excludedGenres: ['Horror']}, 'ageLimit'],
  [{}, {excludedGenres: ['Horror']}, 'genres'],
  [{}, {}, undefined],
])('with vibe %j and settings %j, the filter to relax is %s', (vibe, settings, expected) => {
  expect(findFilterToRelax({...VIBE, ...vibe}, createUserData({}, settings).settings)).toBe(
    expected,
  );
});

test('the newest 30 vibe sessions are kept', () => {
  const sessions = Array.from({length: 32}, (_, index) => ({
    ...VIBE,
    id: String(index),
    picks: [],
    createdAt: index,
  }));

  expect(sessions.reduce(addVibeSession, createUserData()).vibeSessions).toEqual(sessions.slice(2));
});
