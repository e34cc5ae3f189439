import {
  filterSuggestions,
  getDeckExcludedIds,
  getExcludedIds,
  getServiceNote,
} from '../../src/domain/exclusions';
import {hideTitle, markWatched, rateTitle} from '../../src/domain/library';
import {buildTasteProfile} from '../../src/domain/preferences';
import {createSwipe, createTitle, createUserData} from '../support/factories';

const now = new Date(2027, 0, 31, 18);

function createDataWithPass(date) {
  return createUserData({swipes: [createSwipe({direction: 'left', createdAt: date.getTime()})]});
}

function isSuggested(titleOverrides, settings) {
  return (
    filterSuggestions(
      [createTitle(titleOverrides)],
      new Set(),
      createUserData({}, settings).settings,
    ).length === 1
  );
}

test.each([
  ['watched', data => markWatched(data, 'title-1', now)],
  ['rated', data => rateTitle(data, createTitle(), 4, now)],
  ['hidden', data => hideTitle(data, 'title-1', now)],
])('a %s title is excluded from suggestions', (_, reduce) => {
  const data = reduce(createUserData());

  expect(filterSuggestions([createTitle()], getExcludedIds(data), data.settings)).toEqual([]);
});

test('a title passed 29 days ago is excluded from a deck', () => {
  expect([...getDeckExcludedIds(createDataWithPass(new Date(2027, 0, 2, 18)), now)]).toEqual([
    'title-1',
  ]);
});

test('a title passed 31 days ago can return to a deck', () => {
  expect([...getDeckExcludedIds(createDataWithPass(new Date(2026, 11, 31, 18)), now)]).toEqual([]);
});

test('a passed title stays in rails and chat', () => {
  expect([...getExcludedIds(createDataWithPass(now))]).toEqual([]);
});

test.each([
  [[], true],
  [['hulu', 'netflix'], true],
  [['hulu'], false],
])('with services %j, a Netflix title is suggested: %s', (services, expected) => {
  expect(isSuggested({services: ['netflix']}, {services})).toBe(expected);
});

test.each([
  ['G', true],
  ['TV-PG', true],
  ['PG-13', false],
  ['TV-MA', false],
  ['NR', false],
  [null, false],
])('with the age limit PG, a title rated %s is suggested: %s', (advisory, expected) => {
  expect(isSuggested({advisory}, {maxContentRating: 'PG'})).toBe(expected);
});

test('a title with an excluded genre is not suggested', () => {
  expect(isSuggested({genres: ['Comedy', 'Horror']}, {excludedGenres: ['Horror']})).toBe(false);
});

test.each([
  [3, ['hulu'], 'Only 3 on your services'],
  [5, ['hulu'], null],
  [3, [], null],
])('the note for %d results on services %j is %s', (resultCount, services, expected) => {
  expect(getServiceNote(resultCount, services)).toBe(expected);
});

test('a low rating overrides a right swipe in the taste profile', () => {
  const data = rateTitle(createUserData({swipes: [createSwipe()]}), createTitle(), 1, now);

  expect(buildTasteProfile(data)).toMatchObject({likedTitleIds: [], dislikedTitleIds: ['title-1']});
});

test('liked titles are listed most recent first', () => {
  const swipes = [
    createSwipe({titleId: 'older', createdAt: 1}),
    createSwipe({titleId: 'newer', createdAt: 2}),
  ];

  expect(buildTasteProfile(createUserData({swipes})).likedTitleIds).toEqual(['newer', 'older']);
});
