import type {Catalog} from '../catalog/catalog.js';
import {createTitleFilter} from './filters.js';

export function rankTrending(
  catalog: Catalog,
  eventCountsByTitleId: ReadonlyMap<string, number>,
  weekStart: Date,
): number[] {
  const getScore = (titleIndex: number): number => {
    const title = catalog.titles[titleIndex];
    const age = Math.max(0, weekStart.getUTCFullYear() - title.year);
    return (
      Math.log1p(title.voteCount ?? 0) +
      Math.log1p(eventCountsByTitleId.get(title.id) ?? 0) -
      Math.log1p(age)
    );
  };
  return catalog.ranking.titlesByQuality
    .filter(createTitleFilter(catalog, {}))
    .sort((left, right) => getScore(right) - getScore(left));
}
