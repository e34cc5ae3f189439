import {pipeline, Readable} from 'node:stream';

import {CsvError, parse} from 'csv-parse';
import {parse as parseSync} from 'csv-parse/sync';

import {OperatorError} from '../../operatorError.js';
import {mapColumns, selectFields, type FieldName, type FieldValues} from './fieldNames.js';
import type {SourceLine} from './source.js';
import {createTruncationError, type SourceRecord} from './sourceRecord.js';

const CSV_DELIMITERS = [',', ';', '\t', '|'];
const MAX_CSV_RECORD_SIZE = 1_000_000;

interface CsvHeader {
  delimiter: string;
  columnCount: number;
  columnByField: Map<FieldName, number>;
}

export function parseCsvHeader({lineNumber, text}: SourceLine): CsvHeader | null {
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

function createRecord(
  header: CsvHeader,
  cells: string[],
  rowLines: SourceLine[],
): SourceRecord | null {
  const {lineNumber} = rowLines[0];
  const filledCount = cells.findLastIndex(cell => cell.trim() !== '') + 1;
  if (filledCount === 0) {
    return null;
  }
  if (cells.length < header.columnCount && rowLines.some(line => !line.isTerminated)) {
    throw createTruncationError(lineNumber);
  }
  const isAligned = cells.length >= header.columnCount && filledCount <= header.columnCount;
  const values = selectFields(header.columnByField, cells);
  return {
    lineNumber,
    values: header.delimiter === ';' ? replaceDecimalCommas(values) : values,
    syntaxError: isAligned
      ? undefined
      : `the row has ${cells.length} columns and the header has ${header.columnCount}`,
  };
}

/** `lines` starts after the header. */
export async function* readCsvRecords(
  lines: AsyncIterable<SourceLine>,
  header: CsvHeader,
): AsyncGenerator<SourceRecord> {
  const unparsedLines: SourceLine[] = [];
  async function* joinLines(): AsyncGenerator<string> {
    for await (const line of lines) {
      unparsedLines.push(line);
      yield `${line.text}\n`;
    }
  }

  const syntax = {
    delimiter: header.delimiter,
    record_delimiter: '\n',
    relax_column_count: true,
    ltrim: true,
  };
  const linesByCells = new WeakMap<string[], SourceLine[]>();
  let parsedLineCount = 0;
  const parser = parse({
    ...syntax,
    relax_quotes: true,
    max_record_size: MAX_CSV_RECORD_SIZE,
    on_record: (cells: string[], context) => {
      const rowLines = unparsedLines.slice(0, context.lines - parsedLineCount);
      if (rowLines.length > 1) {
        // Under relax_quotes an unclosed quote absorbs the rows after it. Strict parsing throws instead.
        parseSync(rowLines.map(line => line.text).join('\n'), syntax);
      }
      linesByCells.set(cells, unparsedLines.splice(0, rowLines.length));
      parsedLineCount = context.lines;
      return cells;
    },
  });

  const rows: AsyncIterable<string[]> = pipeline(Readable.from(joinLines()), parser, () => {});
  try {
    for await (const cells of rows) {
      const record = createRecord(header, cells, linesByCells.get(cells) ?? []);
      if (record) {
        yield record;
      }
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new OperatorError(
          `The row at line ${unparsedLines[0].lineNumber} has an unclosed quote: the file is truncated or malformed.`,
        )
      : error;
  }
}
