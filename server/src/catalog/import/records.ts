import {OperatorError} from '../../operatorError.js';
import {parseCsvHeader, readCsvRecords} from './csvRecords.js';
import {mapColumns, selectFields, type FieldName} from './fieldNames.js';
import {readLines, type CatalogSource, type SourceLine} from './source.js';
import {createTruncationError, type SourceRecord} from './sourceRecord.js';

const MAX_PREAMBLE_LINES = 20;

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
      return yield* readCsvRecords(lines, header);
    }
  }
  await lines.return(undefined);
  throw new OperatorError(
    preamble.length === 0
      ? `${source.name} is empty.`
      : `${source.name} starts with neither a JSON object nor a UTF-8 CSV header that has "title", "type" and "year" columns.`,
  );
}
