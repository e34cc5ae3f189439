import fc from 'fast-check';
import Papa from 'papaparse';

import {FileError} from '../../src/domain/fileError';
import {rateTitle} from '../../src/domain/library';
import {applyWatchHistory} from '../../src/domain/watchHistory/applyHistory';
import {parseWatchHistory} from '../../src/domain/watchHistory/parseHistory';
import {createTitle, createUserData} from '../support/factories';

const LETTERBOXD_HEADER = 'Date,Name,Year,Letterboxd URI,Rating';
const LETTERBOXD_FILE = `${LETTERBOXD_HEADER}\n2024-01-02,Amélie,2001,uri,3.5\n2024-01-03,"I, Tonya",2017,uri,\n`;
const now = new Date(2027, 0, 8);

function parseRows(...lines) {
  return parseWatchHistory('history.csv', lines.join('\n')).rows.map(({entry, stars}) => ({
    ...entry,
    stars,
  }));
}

test('a Letterboxd file gives movies with half stars rounded up', () => {
  expect(parseRows(LETTERBOXD_FILE)).toEqual([
    {name: 'Amélie', year: 2001, kind: 'movie', stars: 4},
    {name: 'I, Tonya', year: 2017, kind: 'movie', stars: null},
  ]);
});

test('an empty Letterboxd year is left out', () => {
  expect(parseRows(LETTERBOXD_HEADER, '2024-01-02,Heat,,uri,')).toEqual([
    {name: 'Heat', kind: 'movie', stars: null},
  ]);
});

test('rewatches merge into one row with the latest rating', () => {
  const rows = parseRows(
    LETTERBOXD_HEADER,
    '2024-05-01,Heat,1995,uri,5',
    '2020-01-01,Heat,1995,uri,2',
    '2025-01-01,Heat,1995,uri,',
  );

  expect(rows).toMatchObject([{stars: 5}]);
});

test('an IMDb rating is halved and rounded up', () => {
  const rows = parseRows(
    'Const,Your Rating,Date Rated,Title,Original Title,URL,Title Type,IMDb Rating,Runtime (mins),Year',
    'tt0113277,7,2024-01-02,Heat,Heat,url,Movie,8.3,170,1995',
  );

  expect(rows).toEqual([{name: 'Heat', year: 1995, kind: 'movie', imdbId: 'tt0113277', stars: 4}]);
});

test('an older IMDb file gives its series and skips episodes', () => {
  const text =
    'Const,Your Rating,Title,Title Type,Year\ntt1,10,Dark,tvSeries,2017\ntt2,9,Dark: Secrets,tvEpisode,2017';

  expect(parseWatchHistory('ratings.csv', text)).toMatchObject({
    rows: [{entry: {name: 'Dark', kind: 'series'}}],
    skippedRowCount: 1,
  });
});

test.each([
  ['Dark: Season 2: Beginnings and Endings', 'Dark', 'series'],
  ["The Queen's Gambit: Limited Series: Openings", "The Queen's Gambit", 'series'],
  ['Lupin: Part 1: Chapter 1', 'Lupin', 'series'],
  ['Love, Death & Robots: Volume 3: Jibaro', 'Love, Death & Robots', 'series'],
  ['Avatar: The Last Airbender: Book 1: The Storm', 'Avatar: The Last Airbender', 'series'],
  [
    'Stranger Things: Stranger Things 4: Chapter One: The Hellfire Club',
    'Stranger Things',
    'series',
  ],
  ['Bodyguard: Episode 3', 'Bodyguard', 'series'],
  ['Dune: Part Two', 'Dune: Part Two', 'movie'],
  ['John Wick: Chapter 2', 'John Wick: Chapter 2', 'movie'],
  ['Glass Onion: A Knives Out Mystery', 'Glass Onion: A Knives Out Mystery', 'movie'],
])('the Netflix row "%s" is "%s", a %s', (title, name, kind) => {
  expect(parseRows('Title,Date', `"${title}",1/2/24`)).toEqual([{name, kind, stars: null}]);
});

test('Netflix rows without a name are skipped', () => {
  expect(
    parseWatchHistory('history.csv', 'Title,Date\n,1/2/24\n: Episode 1,1/2/24\nRoma,1/3/24')
      .skippedRowCount,
  ).toBe(2);
});

test.each([
  [
    'semicolons and decimal commas',
    'Date;Name;Year;Letterboxd URI;Rating\n02.01.2024;Amélie;2001;uri;3,5\n03.01.2024;I, Tonya;2017;uri;',
  ],
  ['a byte-order mark', `\uFEFF${LETTERBOXD_FILE}`],
  ['CRLF', LETTERBOXD_FILE.replaceAll('\n', '\r\n')],
  [
    'an upper-case header',
    LETTERBOXD_FILE.replace(LETTERBOXD_HEADER, LETTERBOXD_HEADER.toUpperCase()),
  ],
  ['empty rows', LETTERBOXD_FILE.replaceAll('\n', '\n\n,,,,\n')],
  ['a title above the header', `My films\n\n${LETTERBOXD_FILE}`],
])('a file with %s gives the same rows', (_, text) => {
  expect(parseRows(text)).toEqual(parseRows(LETTERBOXD_FILE));
});

test.each([
  ['unknown columns', 'a,b\n1,2', 'doesn’t have the column names'],
  ['no rows', LETTERBOXD_HEADER, 'lists no watched'],
  ['another encoding', LETTERBOXD_FILE.replace('é', '\uFFFD'), 'isn’t UTF-8'],
  ['an invalid rating', LETTERBOXD_FILE.replace('3.5', 'good'), 'In row 2, the rating “good”'],
  [
    'an open quotation',
    `${LETTERBOXD_FILE}2024-01-04,"Heat,1995,uri,`,
    'In row 4, a quotation mark',
  ],
  ['too many rows', `Title,Date${'\nRoma,1/3/24'.repeat(50_001)}`, 'more than 50,000 rows'],
])('a file with %s is refused with its cause', (_, text, cause) => {
  expect(() => parseRows(text)).toThrow(cause);
});

test('a watchlist is refused, although it has the columns of a watched file', () => {
  expect(() => parseWatchHistory('watchlist.csv', LETTERBOXD_FILE)).toThrow('This is a watchlist');
});

test('any name survives CSV quoting with any delimiter', () => {
  const nameArbitrary = fc.stringMatching(/^[A-Z][a-z,;"'|é]{0,12}$/);
  fc.assert(
    fc.property(nameArbitrary, fc.constantFrom(',', ';', '\t'), (name, delimiter) => {
      const text = Papa.unparse(
        [LETTERBOXD_HEADER.split(','), ['2024-01-02', name, '1999', 'uri', '']],
        {delimiter},
      );

      expect(parseRows(text)).toMatchObject([{name, year: 1999}]);
    }),
  );
});

test('any text after a valid file gives rows or a FileError', () => {
  fc.assert(
    fc.property(fc.string({unit: fc.constantFrom(...'a1,;"\n .')}), text => {
      try {
        expect(parseRows(LETTERBOXD_FILE + text).length).toBeGreaterThanOrEqual(2);
      } catch (error) {
        expect(error).toBeInstanceOf(FileError);
      }
    }),
  );
});

test('applying the same history twice changes nothing', () => {
  const matches = [{title: createTitle(), stars: 5}];
  const data = applyWatchHistory(createUserData(), matches, now);

  expect(applyWatchHistory(data, matches, new Date(2027, 5, 1))).toEqual(data);
});

test('an import keeps a rating given in the app', () => {
  const data = rateTitle(createUserData(), createTitle(), 2, now);

  expect(applyWatchHistory(data, [{title: createTitle(), stars: 5}], now).ratings).toEqual(
    data.ratings,
  );
});
