import fc from 'fast-check';

import {getTopGenres, recomputeGenreWeights} from '../../src/domain/genreWeights';
import {rateTitle, unmarkWatched} from '../../src/domain/library';
import {recordSwipe} from '../../src/domain/swipes';
import {createSwipesArbitrary} from '../support/arbitraries';
import {createSwipe, createTitle, createUserData} from '../support/factories';

const now = new Date(2027, 0, 8, 18);
const title = createTitle({genres: ['Family', 'Comedy']});

function createSwipes(count, overrides) {
  return Array.from({length: count}, (_, index) =>
    createSwipe({titleId: `title-${index}`, genres: ['Drama'], createdAt: index, ...overrides}),
  );
}

test.each([
  ['right', 1],
  ['left', -0.5],
])('a %s swipe adds %d to each genre of the title', (direction, weight) => {
  const data = recordSwipe(createUserData(), createSwipe({direction}));

  expect(data.tasteProfile.genreWeights).toEqual({Family: weight, Comedy: weight});
});

test.each([
  [1, -1],
  [2, -0.5],
  [3, 0],
  [4, 0.5],
  [5, 1],
])('a rating of %d stars adds %d to each genre of the title', (stars, weight) => {
  const data = rateTitle(createUserData(), title, stars, now);

  expect(data.tasteProfile.genreWeights).toEqual({Family: weight, Comedy: weight});
});

test('only the latest rating of a title counts', () => {
  const data = rateTitle(rateTitle(createUserData(), title, 5, now), title, 2, now);

  expect(data.tasteProfile.genreWeights).toEqual({Family: -0.5, Comedy: -0.5});
});

test('unmarking a watched title removes the weight of its rating', () => {
  const data = unmarkWatched(rateTitle(createUserData(), title, 5, now), title.id);

  expect(data.tasteProfile.genreWeights).toEqual({});
});

test.each([
  ['right', 20],
  ['left', -20],
])('%s swipes stop at a weight of %d', (direction, weight) => {
  const data = createSwipes(50, {direction}).reduce(recordSwipe, createUserData());

  expect(data.tasteProfile.genreWeights).toEqual({Drama: weight});
});

test('the cap applies at each step of the replay', () => {
  const swipes = [...createSwipes(25), createSwipe({direction: 'left', genres: ['Drama']})];

  expect(recomputeGenreWeights(createUserData({swipes})).tasteProfile.genreWeights).toEqual({
    Drama: 19.5,
  });
});

test('recording swipes one by one gives the same weights as a replay', () => {
  fc.assert(
    fc.property(createSwipesArbitrary(now), swipes => {
      const data = swipes.reduce(recordSwipe, createUserData());

      expect(data).toEqual(recomputeGenreWeights(data));
    }),
  );
});

test('top genres are those with a positive weight, strongest first', () => {
  expect(getTopGenres({Action: 1, Drama: 4, Horror: -2, War: 0})).toEqual(['Drama', 'Action']);
});
