import type {CatalogTitle} from '../catalogTitle.js';
import {getNameKey, normalizeName} from '../names/normalize.js';
import type {TitleRow} from './titleRow.js';

const MAX_RUNTIME_DIFFERENCE_MINUTES = 20;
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
  const getSurname = (person: string): string | undefined =>
    normalizeName(person).split(' ').at(-1);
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

/**
 * Scores a title that has the row's kind and name: 0 for a different title, higher for a surer match.
 * Sources disagree on the year by one, between a festival premiere and the release.
 */
export function scoreNameMatch(row: TitleRow, title: TitleRow): number {
  const yearDifference = Math.abs(row.year - title.year);
  const runtimeDifference =
    row.kind === 'movie' && row.runtimeMinutes && title.runtimeMinutes
      ? Math.abs(row.runtimeMinutes - title.runtimeMinutes)
      : 0;
  const yearScore = yearDifference === 0 ? 2 : 1;
  const closeness = 1 / (2 + runtimeDifference);
  if (hasSameImdbId(row, title)) {
    return 6 + yearScore;
  }
  if (yearDifference > 1) {
    return 0;
  }
  if (hasSameSynopsis(row, title) || hasSharedPerson(row, title)) {
    return 3 + yearScore + closeness;
  }
  const hasConflict =
    Boolean(row.imdbId && title.imdbId) ||
    comparePeople(row.directors, title.directors) === false ||
    (row.kind === 'movie' && comparePeople(row.cast, title.cast) === false) ||
    runtimeDifference > MAX_RUNTIME_DIFFERENCE_MINUTES;
  return hasConflict ? 0 : yearScore + closeness;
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
