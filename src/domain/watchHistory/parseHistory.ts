import Papa from 'papaparse';

import {FileError} from '../fileError';
import {formatNumber} from '../format';
import {type HistoryRow, type Layout, LAYOUTS} from './layouts';

export const MAX_HISTORY_ROW_COUNT = 50_000;
const MAX_NAME_LENGTH = 500;
const MAX_LINES_ABOVE_HEADER = 20;
const DELIMITERS = [',', ';', '\t', '|'];
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;

export interface WatchHistory {
  sourceName: string;
  /** One row per title. */
  rows: HistoryRow[];
  /** Rows that name no movie or series: single episodes, games, empty titles. */
  skippedRowCount: number;
}

interface Header {
  lineIndex: number;
  delimiter: string;
  columns: string[];
  layout: Layout;
}

function normalizeCell(cell: string): string {
  return cell.replace(/\s+/g, ' ').trim();
}

function findHeader(lines: string[]): Header {
  for (const [lineIndex, line] of lines.slice(0, MAX_LINES_ABOVE_HEADER + 1).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = Papa.parse<string[]>(line, {delimiter}).data;
      const columns = cells.map(cell => normalizeCell(cell.replace(/_/g, ' ')).toLowerCase());
      const layout = LAYOUTS.find(({requiredColumns}) =>
        requiredColumns.every(column => columns.includes(column)),
      );
      if (layout) {
        return {lineIndex, delimiter, columns, layout};
      }
    }
  }
  throw new FileError(
    'This file doesn’t have the column names of a Letterboxd, IMDb or Netflix export. Choose the CSV file from your export.',
  );
}

function readRow(cells: string[], {columns, layout}: Header): HistoryRow | null {
  if (cells.slice(columns.length).some(Boolean)) {
    throw new FileError('there are more values than columns');
  }
  const row = layout.readRow(
    Object.fromEntries(columns.map((column, index) => [column, cells[index]])),
  );
  if (row && row.entry.name.length > MAX_NAME_LENGTH) {
    throw new FileError(`the title is longer than ${MAX_NAME_LENGTH} characters`);
  }
  return row;
}

function readRows(lines: string[], header: Header): (HistoryRow | null)[] {
  const {data, errors} = Papa.parse<string[]>(lines.slice(header.lineIndex).join('\n'), {
    delimiter: header.delimiter,
    newline: '\n',
  });
  const createRowError = (rowIndex: number, cause: string): FileError =>
    new FileError(`In row ${header.lineIndex + rowIndex + 1}, ${cause}.`);
  if (errors.length > 0) {
    throw createRowError(errors[0].row ?? 0, 'a quotation mark isn’t closed');
  }
  const headerText = data[0].join();
  return data.flatMap((rawCells, rowIndex) => {
    const cells = rawCells.map(normalizeCell);
    if (!cells.some(Boolean) || rawCells.join() === headerText) {
      return [];
    }
    try {
      return [readRow(cells, header)];
    } catch (error) {
      throw error instanceof FileError ? createRowError(rowIndex, error.message) : error;
    }
  });
}

/** Merges rewatches and episodes. The latest rating wins; other date formats keep the file's order. */
function mergeRows(rows: HistoryRow[]): HistoryRow[] {
  const hasIsoDates = rows.every(row => ISO_DATE_PATTERN.test(row.date));
  const orderedRows = hasIsoDates
    ? [...rows].sort((first, second) => Date.parse(first.date) - Date.parse(second.date))
    : rows;
  const rowsByEntry = new Map<string, HistoryRow>();
  for (const row of orderedRows) {
    const key = JSON.stringify(row.entry);
    rowsByEntry.set(key, {...row, stars: row.stars ?? rowsByEntry.get(key)?.stars ?? null});
  }
  return [...rowsByEntry.values()];
}

/** Parses a Letterboxd, IMDb or Netflix export, or throws a `FileError`. */
export function parseWatchHistory(fileName: string, text: string): WatchHistory {
  if (/watchlist/i.test(fileName)) {
    throw new FileError(
      'This is a watchlist, which holds titles you haven’t seen. Choose your ratings, diary or watched file.',
    );
  }
  if (text.includes('\uFFFD') || text.includes('\0')) {
    throw new FileError(
      'This file isn’t UTF-8 text. Unzip it if it’s an archive, or save it as “CSV UTF-8”, then try again.',
    );
  }
  const lines = text.split(/\r\n|\r|\n/);
  if (lines.filter(Boolean).length > MAX_HISTORY_ROW_COUNT + 1) {
    throw new FileError(
      `This file has more than ${formatNumber(MAX_HISTORY_ROW_COUNT)} rows. Split it and import each part.`,
    );
  }
  const header = findHeader(lines);
  const rows = readRows(lines, header);
  const titleRows = rows.filter(row => row !== null);
  if (titleRows.length === 0) {
    throw new FileError('This file lists no watched movies or series.');
  }
  return {
    sourceName: header.layout.sourceName,
    rows: mergeRows(titleRows),
    skippedRowCount: rows.length - titleRows.length,
  };
}
