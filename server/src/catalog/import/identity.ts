import type {CatalogTitle} from '../catalogTitle.js';
import {getNameKey, normalizeName, splitWords} from '../names/normalize.js';
import type {TitleRow} from './titleRow.js';

const MAX_RUNTIME_DIFFERENCE_MINUTES = {sameYear: 20, otherYear: 5};
const MAX_YEAR_DIFFERENCE = 4;
const MIN_WORD_LENGTH = 5;
const MIN_SHARED_WORD_SHARE = 0.2;
const MAX_SLUG_LENGTH = 80;

/** A name of only symbols normalizes to nothing, and must not equal every other such name. */
export function getIdentityKey(name: string): string {
  return getNameKey(name) || name;
}

/** Compares surnames, because sources spell given names differently. Null means unknown. */
function comparePeople(first: string[] = [], second: string[] = []): boolean | null {
  if (first.length === 0 || second.length === 0) {
    return null;
  }
  const getSurname = (person: string): string | undefined => splitWords(person).at(-1);
  const surnames = new Set(first.map(getSurname));
  return second.some(person => surnames.has(getSurname(person)));
}

function hasSharedPerson(row: TitleRow, title: TitleRow): boolean {
  return Boolean(
    comparePeople(row.cast, title.cast) || comparePeople(row.directors, title.directors),
  );
}

function hasSameImdbId(row: TitleRow, title: TitleRow): boolean {
  return Boolean(row.imdbId) && row.imdbId === title.imdbId;
}

function hasSameSynopsis(row: TitleRow, title: TitleRow): boolean {
  return Boolean(row.synopsis) && row.synopsis === title.synopsis;
}

/**
 * Decides whether a row and a title with equal ids are one title, or their ids only collide.
 * Exports of one service number their rows, so such a row must also match by name or IMDb id.
 */
export function isSameTitleWithId(row: TitleRow, title: TitleRow, isServiceFile: boolean): boolean {
  const hasSameName =
    row.name === title.name || getIdentityKey(row.name) === getIdentityKey(title.name);
  if (hasSameName && row.kind === title.kind && row.year === title.year) {
    return true;
  }
  if (isServiceFile && !hasSameName && !hasSameImdbId(row, title)) {
    return false;
  }
  const agreements = [
    hasSameName,
    row.kind === title.kind && Math.abs(row.year - title.year) <= 1,
    hasSameImdbId(row, title),
    hasSameSynopsis(row, title),
    hasSharedPerson(row, title),
  ];
  return agreements.filter(Boolean).length >= 2;
}

/** Two sources' synopses of one title share names and subjects. So do those of a remake. */
function hasSimilarSynopsis(row: TitleRow, title: TitleRow): boolean {
  const nameWords = splitWords(row.name);
  const [rowWords, titleWords] = [row, title].map(
    ({synopsis = ''}) =>
      new Set(
        splitWords(synopsis).filter(
          word => word.length >= MIN_WORD_LENGTH && !nameWords.includes(word),
        ),
      ),
  );
  const sharedCount = [...rowWords].filter(word => titleWords.has(word)).length;
  return (
    sharedCount >= Math.max(2, MIN_SHARED_WORD_SHARE * Math.min(rowWords.size, titleWords.size))
  );
}

/** Minutes for a movie, seasons for a series. Null means unknown. */
function getLengthDifference(row: TitleRow, title: TitleRow): number | null {
  const field = row.kind === 'movie' ? 'runtimeMinutes' : 'seasonCount';
  return row[field] && title[field] ? Math.abs(row[field] - title[field]) : null;
}

function hasConflict(row: TitleRow, title: TitleRow): boolean {
  const maxRuntimeDifference =
    MAX_RUNTIME_DIFFERENCE_MINUTES[row.year === title.year ? 'sameYear' : 'otherYear'];
  return (
    comparePeople(row.directors, title.directors) === false ||
    (row.kind === 'movie' &&
      (comparePeople(row.cast, title.cast) === false ||
        (getLengthDifference(row, title) ?? 0) > maxRuntimeDifference))
  );
}

/**
 * Scores a title that has the row's kind and name: 0 for a different title, higher for a surer match.
 * Sources date a title by its premiere or by its local release, which may be years later.
 */
export function scoreNameMatch(row: TitleRow, title: TitleRow): number {
  const yearDifference = Math.abs(row.year - title.year);
  const lengthDifference = getLengthDifference(row, title);
  const closeness = 1 / (2 + yearDifference + (lengthDifference ?? 0) / 100);
  if (hasSameImdbId(row, title)) {
    return 3 + closeness;
  }
  if (yearDifference > MAX_YEAR_DIFFERENCE) {
    return 0;
  }
  if (hasSharedPerson(row, title) || (yearDifference <= 1 && hasSameSynopsis(row, title))) {
    return 2 + closeness;
  }
  if (row.imdbId && title.imdbId) {
    return 0;
  }
  const isMatch =
    yearDifference <= 1
      ? !hasConflict(row, title) || hasSimilarSynopsis(row, title)
      : lengthDifference === 0 && !hasConflict(row, title) && hasSimilarSynopsis(row, title);
  return isMatch ? 1 + closeness : 0;
}

/** Keeps the row's own id if it is free and safe in a URL path, and otherwise derives one. */
export function createTitleId(row: TitleRow, isTaken: (id: CatalogTitle['id']) => boolean): string {
  if (row.id && /^\w[\w.:~-]*$/.test(row.id) && !isTaken(row.id)) {
    return row.id;
  }
  const words = normalizeName(row.name).match(/[a-z0-9]+/g) ?? [row.kind];
  const baseId = `${words.join('-').slice(0, MAX_SLUG_LENGTH)}-${row.year}`;
  let id = baseId;
  for (let suffix = 2; isTaken(id); suffix++) {
    id = `${baseId}-${suffix}`;
  }
  return id;
}
