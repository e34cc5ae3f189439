import fc from 'fast-check';
import {expect, test} from 'vitest';

import type {FieldValues} from '../../src/catalog/import/fieldNames.js';
import {OPTIONAL_FIELD_NAMES} from '../../src/catalog/import/optionalFields.js';
import {parseTitleRow} from '../../src/catalog/import/titleRow.js';
import type {Service} from '../../src/catalog/vocabulary.js';

const REQUIRED_VALUES = {name: 'Up', kind: 'movie', year: 2009};

function parseRow(values: FieldValues, service?: Service) {
  const warnings: string[] = [];
  const row = parseTitleRow({...REQUIRED_VALUES, ...values}, service, cause =>
    warnings.push(cause),
  );
  return {row, warnings};
}

test.each([
  [{kind: 'TV Show'}, {kind: 'series'}],
  [{kind: 'SHOW'}, {kind: 'series'}],
  [{name: 1917}, {name: '1917'}],
  [{name: 'None'}, {name: 'None'}],
  [{name: '\u200bU\0p\ud800 '}, {name: 'Up'}],
  [{year: '2008–2013'}, {year: 2008}],
  [
    {year: '', releaseDate: 'November 26, 2021'},
    {year: 2021, releaseDate: '2021-11-26'},
  ],
  [{genres: "['scifi', 'documentation']"}, {genres: ['Science Fiction', 'Documentary']}],
  [{genres: 'Action-Adventure, Kids'}, {genres: ['Action', 'Adventure', 'Family']}],
  [
    {genres: 'Sci-Fi & Fantasy|Romantic Comedy'},
    {genres: ['Science Fiction', 'Fantasy', 'Romance', 'Comedy']},
  ],
  [{genres: 'TV Dramas, Coming of Age'}, {genres: ['Drama'], keywords: ['coming of age']}],
  [{cast: `["Lupita Nyong'o", 'Tom Hanks']`}, {cast: ["Lupita Nyong'o", 'Tom Hanks']}],
  [{cast: 'Robert Downey, Jr., Jude Law'}, {cast: ['Robert Downey, Jr.', 'Jude Law']}],
  [{countries: 'United Kingdom, South Korea, Germany, fr'}, {countries: ['GB', 'KR', 'DE', 'FR']}],
  [{services: 'Disney+, Prime Video'}, {services: ['disney', 'prime']}],
  [{duration: '90 min'}, {runtimeMinutes: 90}],
  [{duration: '1h 30m'}, {runtimeMinutes: 90}],
  [{duration: '2 Seasons'}, {seasonCount: 2}],
  [{runtimeMinutes: 0}, {runtimeMinutes: null}],
  [{rating: '89 min', duration: ''}, {runtimeMinutes: 89}],
  [{rating: 'tv-y7-fv'}, {advisory: 'TV-Y7'}],
  [{rating: 'NOT RATED'}, {advisory: null}],
  [{rating: '7.5'}, {averageRating: 7.5}],
  [{voteCount: '47910.0'}, {voteCount: 47_910}],
  [{voteCount: '1,047,910'}, {voteCount: 1_047_910}],
  [{voteCount: '47.910'}, {voteCount: 47_910}],
  [{averageRating: 'N/A'}, {averageRating: null}],
])('%j is read as %j', (values, expectedFields) => {
  expect(parseRow(values)).toEqual({row: {...REQUIRED_VALUES, ...expectedFields}, warnings: []});
});

test.each([
  ['posterUrl', 'data:text/html,hello'],
  ['posterUrl', 'http://images.example/up.jpg'],
  ['trailerUrl', 'https://user:secret@videos.example/up.mp4'],
  ['trailerUrl', 'up.mp4'],
  ['releaseDate', '01/02/2021'],
  ['releaseDate', '2021-02-30'],
  ['averageRating', 83],
  ['popularity', '1,234'],
  ['energy', 6],
  ['imdbId', 'nm123'],
])('%s %j is skipped with a warning that names the field', (field, value) => {
  expect(parseRow({[field]: value})).toEqual({
    row: REQUIRED_VALUES,
    warnings: [expect.stringContaining(field)],
  });
});

test('an invalid watch link does not discard a valid one', () => {
  const validLink = {service: 'hulu', url: 'https://hulu.example/up'};
  const {row} = parseRow({watchLinks: [{service: 'netflix', url: 'file:///up'}, validLink]});
  expect(row.watchLinks).toEqual([validLink]);
});

test('watch_url belongs to the service of the file', () => {
  const url = 'https://hulu.example/up';
  expect(parseRow({watchUrl: url}, 'hulu').row.watchLinks).toEqual([{service: 'hulu', url}]);
});

test.each([
  [{name: ' '}, 'name is missing'],
  [{name: 'x'.repeat(301)}, 'at most 300 characters'],
  [{kind: 'podcast'}, 'expected "movie" or "series"'],
  [{year: 20_009}, 'year 20009'],
])('an invalid required field rejects the row (%#)', (values, expectedMessage) => {
  expect(() => parseRow(values)).toThrow(expectedMessage);
});

test("a row that lists only other services is rejected from a service's file", () => {
  expect(() => parseRow({services: ['netflix']}, 'hulu')).toThrow('not --service hulu');
});

test('no value of an optional field rejects the row', () => {
  const field = fc.constantFrom(...OPTIONAL_FIELD_NAMES, 'rating', 'duration', 'watchUrl');
  fc.assert(
    fc.property(field, fc.jsonValue(), (name, value) => {
      expect(parseRow({[name]: value}).row).toMatchObject(REQUIRED_VALUES);
    }),
    {seed: 1, numRuns: 2000},
  );
});
