import fc from 'fast-check';

import {demoteShownTitles, listHomeRails} from '../../src/domain/homeRails';
import {GENRES} from '../../src/domain/vocabulary';
import {createTitle} from '../support/factories';

function listGenres(weights, excludedGenres = []) {
  return listHomeRails([], weights, excludedGenres).map(rail => rail.genre);
}

test('has one rail for each genre that is not excluded', () => {
  fc.assert(
    fc.property(fc.subarray(GENRES), excludedGenres => {
      expect([...listGenres({}, excludedGenres), ...excludedGenres].sort()).toEqual(GENRES);
    }),
  );
});

test('orders the genres by descending weight', () => {
  const genres = listGenres({Western: 3, War: 1, Comedy: -2});

  expect([genres[0], genres[1], genres.at(-1)]).toEqual(['Western', 'War', 'Comedy']);
});

test('has rails for the three most recently liked titles only', () => {
  const likedRails = listHomeRails(['a', 'b', 'c', 'd'], {}, []).filter(
    rail => rail.type === 'liked',
  );

  expect(likedRails.map(rail => rail.titleId)).toEqual(['a', 'b', 'c']);
});

test('moves the titles already shown to the end of a rail', () => {
  const titles = ['a', 'b', 'c', 'd'].map(id => createTitle({id}));

  expect(demoteShownTitles(titles, ['c', 'a']).map(title => title.id)).toEqual([
    'b',
    'd',
    'a',
    'c',
  ]);
});
