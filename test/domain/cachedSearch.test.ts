import fc from 'fast-check';

import {buildSearchEntries, searchCachedTitles} from '../../src/domain/cachedSearch';
import {createTitle} from '../support/factories';

const NAMES = [
  'Amélie',
  'Pokémon',
  "It's Always Sunny in Philadelphia",
  'Spider-Man',
  'WALL·E',
  'Law & Order',
  'Another Round',
  'The Ring',
  'All About Her',
  'Hercules',
  'Her',
  '기생충',
];

function searchNames(query, names = NAMES) {
  const entries = buildSearchEntries(names.map(name => createTitle({id: name, name})));
  return searchCachedTitles(entries, query).map(title => title.name);
}

test.each([
  ['amelie', 'Amélie'],
  ['POKEMON', 'Pokémon'],
  ['It’s Always Sunny', "It's Always Sunny in Philadelphia"],
  ['its always sunny', "It's Always Sunny in Philadelphia"],
  ['spiderman', 'Spider-Man'],
  ['wall e', 'WALL·E'],
  ['law and order', 'Law & Order'],
  ['생충', '기생충'],
])('%s finds %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});

test('ranks the whole name, its start, a later word, then the inside of a word', () => {
  expect(searchNames('her')).toEqual(['Her', 'Hercules', 'All About Her', 'Another Round']);
});

test('a query of punctuation alone matches nothing', () => {
  expect(searchNames('.*')).toEqual([]);
});

test('any part of a name that has a letter finds it', () => {
  fc.assert(
    fc.property(fc.constantFrom(...NAMES), fc.nat(10), fc.nat(20), (name, start, length) => {
      const query = name.slice(start, start + length);
      fc.pre(/\p{L}/u.test(query));
      expect(searchNames(query)).toContain(name);
    }),
  );
});
