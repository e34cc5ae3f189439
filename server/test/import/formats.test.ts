import {Readable} from 'node:stream';
import {gzipSync} from 'node:zlib';

import fc from 'fast-check';
import {describe, expect, test} from 'vitest';

import {readRows} from '../../src/catalog/import/readRows.js';
import {OperatorError} from '../../src/operatorError.js';
import {createSource, createTitles, formatJsonLines} from '../support/sources.js';

const CSV = 'title,type,year,score,description\nAmélie,Movie,2001,8.3,"Shy, but bold"\n';
const EXPECTED_ROW = {
  name: 'Amélie',
  kind: 'movie',
  year: 2001,
  averageRating: 8.3,
  synopsis: 'Shy, but bold',
};

const readContent = (content: string | Buffer, name?: string) =>
  readRows(createSource(content, name));

describe('a file as people save it', () => {
  test.each([
    ['plain CSV', CSV],
    ['a byte order mark', `\ufeff${CSV}`],
    ['CRLF line breaks', CSV.replaceAll('\n', '\r\n')],
    ['CR line breaks', CSV.replaceAll('\n', '\r')],
    ['no final line break', CSV.trimEnd()],
    ['a heading above the header', `Our catalog,,\n\n${CSV}`],
    ['empty rows', `${CSV}\n,,,,\n`],
    ['tabs', 'title\ttype\tyear\tscore\tdescription\nAmélie\tMovie\t2001\t8.3\tShy, but bold\n'],
    [
      'semicolons and decimal commas',
      'Title;Type;Year;Score;Plot\nAmélie;Film;2001;8,300;Shy, but bold\n',
    ],
    ['a multi-line cell', CSV.replace('Shy, but', 'Shy,\nbut')],
    ['JSON Lines', formatJsonLines([EXPECTED_ROW])],
  ])('%s gives the same row', async (_, content) => {
    expect(await readContent(content)).toEqual({
      rows: [EXPECTED_ROW],
      rejectedRows: [],
      warnings: [],
    });
  });

  test('gzip gives the same row', async () => {
    expect((await readContent(gzipSync(CSV), 'catalog.csv.gz')).rows).toEqual([EXPECTED_ROW]);
  });

  test('the chunk size changes neither rows nor line numbers', async () => {
    const bytes = Buffer.from(`${CSV}Broken,Movie,soon,,\n`.replaceAll('\n', '\r\n'));
    const source = {
      ...createSource(''),
      bytes: Readable.from([...bytes].map(byte => Buffer.of(byte))),
    };
    expect(await readRows(source)).toMatchObject({
      rows: [EXPECTED_ROW],
      rejectedRows: [{lineNumber: 3}],
    });
  });
});

describe('an unusable file fails with its cause', () => {
  test.each([
    ['empty', '\n\n', /is empty/],
    ['only a header', 'title,type,year\n', /no valid row/],
    ['no year column', 'title,type\nUp,Movie\n', /no "year"/],
    ['no type column', 'title,year\nUp,2009\n', /no "kind" or "type"/],
    ['a JSON array', '[{"name":"Up"}]', /JSON array/],
    ['Latin-1', Buffer.from(CSV, 'latin1'), /not UTF-8/],
    ['UTF-16', Buffer.from(`\ufeff${CSV}`, 'utf16le'), /not UTF-8/],
    [
      'cut inside a JSON object',
      `${formatJsonLines([EXPECTED_ROW])}{"name":"U`,
      /truncated.*line 2/,
    ],
    ['cut inside a CSV row', `${CSV}Up,Movie,20`, /truncated.*line 3/],
    ['cut inside a quoted cell', `${CSV}Up,Movie,2009,8,"An old`, /line 3 has an unclosed quote/],
    [
      'an unclosed quote before later rows',
      `${CSV}Up,Movie,2009,8,"An old\nHer,Movie,2013,8,"A voice"\n`,
      /line 3 has an unclosed quote/,
    ],
    ['an endless line', 'x'.repeat(1_000_001), /Line 1 exceeds/],
  ])('%s', async (_, content, expectedMessage) => {
    await expect(readContent(content)).rejects.toThrow(expectedMessage);
  });

  test('a cut gzip stream', async () => {
    const content = gzipSync(formatJsonLines(createTitles(50))).subarray(0, -20);
    await expect(readContent(content, 'catalog.jsonl.gz')).rejects.toThrow(/truncated/);
  });
});

describe('one bad row among good ones', () => {
  test('a CSV row is reported at its first line, counting multi-line cells', async () => {
    const content = `${CSV}Up,Movie,2009,8,"Two\nlines"\n\nHer,Podcast,2013,8,"Two\nlines"\n`;
    expect((await readContent(content)).rejectedRows).toMatchObject([
      {lineNumber: 6, cause: 'kind "Podcast": expected "movie" or "series"'},
    ]);
  });

  test('a CSV row with an unquoted comma is rejected instead of misread', async () => {
    expect((await readContent(`${CSV}Up,Movie,2009,8,Old, but bold\n`)).rejectedRows).toMatchObject(
      [{lineNumber: 3, cause: 'the row has 6 columns and the header has 5'}],
    );
  });

  test('a malformed JSON line does not stop later lines', async () => {
    expect(await readContent(`{broken\n${formatJsonLines([EXPECTED_ROW])}`)).toMatchObject({
      rows: [EXPECTED_ROW],
      rejectedRows: [{lineNumber: 1}],
    });
  });
});

test('a quote inside an unquoted CSV cell is text', async () => {
  expect((await readContent('title,type,year\nThe 12" Single,Movie,2001\n')).rows[0].name).toBe(
    'The 12" Single',
  );
});

test('any text after a header is read or refused with an OperatorError', async () => {
  const text = fc.string({unit: fc.constantFrom(...'a1,;"\n\r{}[] \0é'), maxLength: 60});
  await fc.assert(
    fc.asyncProperty(text, async tail => {
      const outcome = await readContent(CSV + tail).then(
        ({rows}) => rows[0].name === 'Amélie',
        error => error instanceof OperatorError,
      );
      expect(outcome).toBe(true);
    }),
    {seed: 1, numRuns: 300},
  );
});
