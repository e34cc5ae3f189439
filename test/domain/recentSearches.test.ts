import {addRecentSearch} from '../../src/domain/recentSearches';
import {createUserData} from '../support/factories';

function addSearches(queries) {
  return queries.reduce(addRecentSearch, createUserData()).recentSearches;
}

test('a repeated query moves to the front, whatever its letter case', () => {
  expect(addSearches(['dune', 'chef', ' Dune '])).toEqual(['Dune', 'chef']);
});

test('keeps the newest eight queries', () => {
  expect(addSearches([...'abcdefghij'])).toEqual([...'jihgfedc']);
});

test('ignores a blank query', () => {
  expect(addSearches(['  '])).toEqual([]);
});
