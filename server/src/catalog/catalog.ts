import {forEachYielding} from '../ranking/indexing/forEachYielding.js';
import {buildRankingIndex, type RankingIndex} from '../ranking/rankingIndex.js';
import type {CatalogTitle} from './catalogTitle.js';
import {buildNameIndex, type NameIndex} from './names/nameIndex.js';

/** An immutable snapshot of one import. A `titleIndex` is a position in `titles`. */
export interface Catalog {
  titles: readonly CatalogTitle[];
  indexById: ReadonlyMap<string, number>;
  names: NameIndex;
  ranking: RankingIndex;
  importedAt: Date | null;
}

export async function buildCatalog(
  titles: CatalogTitle[],
  importedAt: Date | null,
): Promise<Catalog> {
  const indexById = new Map<string, number>();
  await forEachYielding(titles, (title, titleIndex) => indexById.set(title.id, titleIndex));
  const names = await buildNameIndex(titles);
  const ranking = await buildRankingIndex(titles);
  return {titles, indexById, names, ranking, importedAt};
}
