import {pipeline, Readable} from 'node:stream';

import {CsvError, parse} from 'csv-parse';

import {OperatorError} from '../../operatorError.js';
import {mapColumns, selectFields, type FieldName, type FieldValues} from './fieldNames.js';
import {readLines, type CatalogSource, type SourceLine} from './source.js';

const CSV_DELIMITERS = [',', ';', '\t', '|'];
const MAX_PREAMBLE_LINES = 20;
const MAX_CSV_RECORD_SIZE = 1_000_000;

export interface SourceRecord {
  lineNumber: number;
  values: FieldValues;
  /** Set when the row is malformed. `values` then holds what could be read, if anything. */
  syntaxError?: string;
}

interface CsvHeader {
  delimiter: string;
  columnCount: number;
  columnByField: Map<FieldName, number>;
}

function createTruncationError(lineNumber: number): OperatorError {
  return new OperatorError(`The file is truncated: it ends inside the row at line ${lineNumber}.`);
}

function parseJsonObject(text: string): object | null {
  try {
    const value: unknown = JSON.parse(text);
    return typeof value === 'object' && !Array.isArray(value) ? value : null;
  } catch {
    return null;
  }
}

async function* readJsonRecords(lines: AsyncIterable<SourceLine>): AsyncGenerator<SourceRecord> {
  let previousKeys = '';
  let columnByField = new Map<FieldName, number>();
  for await (const {lineNumber, text, isTerminated} of lines) {
    if (text.trim() === '') {
      continue;
    }
    const object = parseJsonObject(text);
    if (!object) {
      if (!isTerminated && text.trimStart().startsWith('{')) {
        throw createTruncationError(lineNumber);
      }
      yield {lineNumber, values: {}, syntaxError: 'expected one JSON object on the line'};
      continue;
    }
    const keys = Object.keys(object);
    if (keys.join() !== previousKeys) {
      previousKeys = keys.join();
      columnByField = mapColumns(keys);
    }
    yield {lineNumber, values: selectFields(columnByField, Object.values(object))};
  }
}

function parseCsvHeader({lineNumber, text}: SourceLine): CsvHeader | null {
  for (const delimiter of CSV_DELIMITERS) {
    // A delimiter that is followed by an odd number of quotes is inside a quoted cell.
    const cells = text.split(new RegExp(`[${delimiter}](?=(?:[^"]*"[^"]*")*[^"]*$)`));
    const columnByField = mapColumns(cells);
    if (!columnByField.has('name') || columnByField.size < 2) {
      continue;
    }
    if (!columnByField.has('kind')) {
      throw new OperatorError(`The header at line ${lineNumber} has no "kind" or "type" column.`);
    }
    if (!columnByField.has('year') && !columnByField.has('releaseDate')) {
      throw new OperatorError(
        `The header at line ${lineNumber} has no "year" or "release_date" column.`,
      );
    }
    const columnCount = cells.findLastIndex(cell => /[^\s"]/.test(cell)) + 1;
    return {delimiter, columnCount, columnByField};
  }
  return null;
}

/** A spreadsheet separates cells with semicolons exactly where its decimal mark is a comma. */
function replaceDecimalCommas(values: FieldValues): FieldValues {
  const replaceComma = (cell: unknown): unknown =>
    typeof cell === 'string' ? cell.replace(/^(\d+),(\d+)$/, '$1.$2') : cell;
  return {
    ...values,
    averageRating: replaceComma(values.averageRating),
    popularity: replaceComma(values.popularity),
  };
}

async function* readCsvRecords(
  lines: AsyncIterable<SourceLine>,
  header: CsvHeader,
  firstLineNumber: number,
): AsyncGenerator<SourceRecord> {
  let unterminatedLineNumber: number | null = null;
  async function* joinLines(): AsyncGenerator<string> {
    for await (const line of lines) {
      unterminatedLineNumber = line.isTerminated ? null : line.lineNumber;
      yield `${line.text}\n`;
    }
  }
  // The parser runs ahead of the loop below, and drops its buffered rows when it fails.
  let nextLineNumber = firstLineNumber;
  const lineNumbers = new WeakMap<string[], number>();
  const parser = parse({
    delimiter: header.delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    max_record_size: MAX_CSV_RECORD_SIZE,
    on_record: (cells: string[], context) => {
      lineNumbers.set(cells, nextLineNumber);
      nextLineNumber = firstLineNumber + context.lines;
      return cells;
    },
  });
  const rows: AsyncIterable<string[]> = pipeline(Readable.from(joinLines()), parser, () => {});
  try {
    for await (const cells of rows) {
      const lineNumber = lineNumbers.get(cells) ?? firstLineNumber;
      const filledCount = cells.findLastIndex(cell => cell.trim() !== '') + 1;
      if (filledCount === 0) {
        continue;
      }
      const lastLineNumber = lineNumber + cells.join('').split('\n').length - 1;
      if (cells.length < header.columnCount && lastLineNumber === unterminatedLineNumber) {
        throw createTruncationError(lineNumber);
      }
      const isAligned = cells.length >= header.columnCount && filledCount <= header.columnCount;
      const values = selectFields(header.columnByField, cells);
      yield {
        lineNumber,
        values: header.delimiter === ';' ? replaceDecimalCommas(values) : values,
        syntaxError: isAligned
          ? undefined
          : `the row has ${cells.length} columns and the header has ${header.columnCount}`,
      };
    }
  } catch (error) {
    if (error instanceof CsvError) {
      throw new OperatorError(
        `The row at line ${nextLineNumber} has an unclosed quote (${error.code}): the file is truncated or malformed.`,
      );
    }
    throw error;
  }
}

async function* prependLines(
  head: SourceLine[],
  tail: AsyncIterable<SourceLine>,
): AsyncGenerator<SourceLine> {
  yield* head;
  yield* tail;
}

/** The first JSON object or CSV header decides the format, since a feed URL has no extension. */
export async function* readRecords(source: CatalogSource): AsyncGenerator<SourceRecord> {
  const lines = readLines(source);
  const preamble: SourceLine[] = [];
  while (preamble.length < MAX_PREAMBLE_LINES) {
    const {done, value: line} = await lines.next();
    if (done) {
      break;
    }
    if (line.text.trim() === '') {
      continue;
    }
    preamble.push(line);
    if (/^\s*\[\s*(\{|$)/.test(line.text)) {
      throw new OperatorError(
        `${source.name} is a JSON array. Convert it to one object per line: jq -c '.[]'`,
      );
    }
    if (line.text.trimStart().startsWith('{')) {
      return yield* readJsonRecords(prependLines(preamble, lines));
    }
    const header = parseCsvHeader(line);
    if (header) {
      return yield* readCsvRecords(lines, header, line.lineNumber + 1);
    }
  }
  await lines.return(undefined);
  throw new OperatorError(
    preamble.length === 0
      ? `${source.name} is empty.`
      : `${source.name} starts with neither a JSON object nor a UTF-8 CSV header that has "title", "type" and "year" columns.`,
  );
}
