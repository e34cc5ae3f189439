import type {Catalog} from '../catalog/catalog.js';
import {CONTENT_RATINGS, GENRES, KINDS, SERVICES} from '../catalog/vocabulary.js';
import type {Preferences} from '../routes/schemas.js';
import {createMask, UNRATED_LEVEL} from './indexing/titleAttributes.js';

type TitleFilters = Omit<Preferences, 'tasteProfile'>;
export type TitlePredicate = (titleIndex: number) => boolean;

/** Maps `titleIds` to title indexes, in order. Unknown ids are skipped. */
export function resolveTitleIds(catalog: Catalog, titleIds: readonly string[] = []): number[] {
  const titleIndexes: number[] = [];
  for (const titleId of titleIds) {
    const titleIndex = catalog.indexById.get(titleId);
    if (titleIndex !== undefined) {
      titleIndexes.push(titleIndex);
    }
  }
  return titleIndexes;
}

function createFilter(catalog: Catalog, filters: TitleFilters, releasedBy: number): TitlePredicate {
  const {kindMasks, genreMasks, serviceMasks, contentLevels, runtimes, releaseTimes} =
    catalog.ranking.attributes;
  const kindMask = createMask(KINDS, filters.kind ? [filters.kind] : KINDS);
  const serviceMask = createMask(SERVICES, filters.services ?? []);
  const excludedGenreMask = createMask(GENRES, filters.excludedGenres ?? []);
  const maxRuntime = filters.maxRuntimeMinutes ?? Infinity;
  const maxContentLevel = filters.maxContentRating
    ? CONTENT_RATINGS.indexOf(filters.maxContentRating)
    : UNRATED_LEVEL;
  const excludedIndexes = new Set(resolveTitleIds(catalog, filters.excludedTitleIds));

  return titleIndex =>
    (serviceMask === 0 || (serviceMasks[titleIndex] & serviceMask) !== 0) &&
    (kindMasks[titleIndex] & kindMask) !== 0 &&
    contentLevels[titleIndex] <= maxContentLevel &&
    (genreMasks[titleIndex] & excludedGenreMask) === 0 &&
    runtimes[titleIndex] <= maxRuntime &&
    releaseTimes[titleIndex] <= releasedBy &&
    !excludedIndexes.has(titleIndex);
}

/**
 * The hard filters of a suggestion. An unreleased title never passes, an unrated one fails any
 * `maxContentRating`, and one of unknown runtime fails any `maxRuntimeMinutes`.
 */
export function createTitleFilter(catalog: Catalog, filters: TitleFilters): TitlePredicate {
  return createFilter(catalog, filters, Date.now());
}

/** The same filters for search, which may find unreleased titles. */
export function createSearchFilter(catalog: Catalog, filters: TitleFilters): TitlePredicate {
  return createFilter(catalog, filters, Infinity);
}
