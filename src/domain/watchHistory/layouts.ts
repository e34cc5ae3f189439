import {FileError} from '../fileError';
import type {ApiSchemas, Kind} from '../vocabulary';

export interface HistoryRow {
  /** What the server needs for matching. The other fields never leave the phone. */
  entry: ApiSchemas['MatchEntry'];
  stars: number | null;
  date: string;
}

/** The trimmed cells of one row, by lower-case column name. */
export type Cells = Partial<Record<string, string>>;

export interface Layout {
  sourceName: string;
  requiredColumns: string[];
  /** Returns null for a row that names no watched movie or series. */
  readRow(cells: Cells): HistoryRow | null;
}

const IMDB_ID_PATTERN = /^tt\d{1,12}$/;

const KIND_BY_IMDB_TYPE: Partial<Record<string, Kind>> = {
  movie: 'movie',
  featurefilm: 'movie',
  tvmovie: 'movie',
  short: 'movie',
  tvshort: 'movie',
  tvspecial: 'movie',
  video: 'movie',
  tvseries: 'series',
  tvminiseries: 'series',
  miniseries: 'series',
};

/** An episode follows the marker, which tells "Lupin: Part 1: Chapter 1" from "Dune: Part Two". */
const NETFLIX_EPISODE_PATTERN =
  /^(.*?): (?:(?:Season|Series|Part|Volume|Vol\.|Chapter|Book|Collection) [^:]+|Limited Series|Miniseries|\1(?: \d+)?): |^(.*?): Episode \d+$/i;

function parseNumber(
  column: string,
  text: string | undefined,
  minimum: number,
  maximum: number,
): number | undefined {
  if (!text) {
    return undefined;
  }
  const value = Number(text.replace(',', '.'));
  if (!(value >= minimum && value <= maximum)) {
    throw new FileError(
      `the ${column} “${text.slice(0, 20)}” isn’t a number from ${minimum} to ${maximum}`,
    );
  }
  return value;
}

function parseYear(text: string | undefined): number | undefined {
  const year = parseNumber('year', text, 1800, 2200);
  return year && Math.trunc(year);
}

function parseStars(text: string | undefined, scale: 5 | 10): number | null {
  const rating = parseNumber('rating', text, 0, scale);
  return rating ? Math.ceil((rating * 5) / scale) : null;
}

function readLetterboxdRow({name, year, rating, date = ''}: Cells): HistoryRow | null {
  return name
    ? {entry: {name, year: parseYear(year), kind: 'movie'}, stars: parseStars(rating, 5), date}
    : null;
}

function readImdbRow(cells: Cells): HistoryRow | null {
  const kind = KIND_BY_IMDB_TYPE[(cells['title type'] ?? '').toLowerCase().replace(/[^a-z]/g, '')];
  const stars = parseStars(cells['your rating'], 10);
  // A watchlist has the same columns, so a row without a rating may be unwatched.
  if (!cells.title || !kind || stars === null) {
    return null;
  }
  const imdbId = cells.const?.match(IMDB_ID_PATTERN)?.[0];
  return {
    entry: {name: cells.title, year: parseYear(cells.year), kind, imdbId},
    stars,
    date: cells['date rated'] ?? '',
  };
}

function readNetflixRow({title = ''}: Cells): HistoryRow | null {
  const episode = NETFLIX_EPISODE_PATTERN.exec(title);
  const name = episode ? (episode[1] ?? episode[2]) : title;
  return name ? {entry: {name, kind: episode ? 'series' : 'movie'}, stars: null, date: ''} : null;
}

/** The most specific layout comes first. */
export const LAYOUTS: Layout[] = [
  {
    sourceName: 'IMDb',
    requiredColumns: ['const', 'your rating', 'title', 'title type', 'year'],
    readRow: readImdbRow,
  },
  {
    sourceName: 'Letterboxd',
    requiredColumns: ['name', 'year', 'letterboxd uri'],
    readRow: readLetterboxdRow,
  },
  {sourceName: 'Netflix', requiredColumns: ['title', 'date'], readRow: readNetflixRow},
];
