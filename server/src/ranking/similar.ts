import type {Catalog} from '../catalog/catalog.js';
import type {TitlePredicate} from './filters.js';
import {listGenreTitles} from './lists.js';

export function findSimilarTitles(
  catalog: Catalog,
  titleIndex: number,
  isAllowed: TitlePredicate,
  limit: number,
): number[] {
  const [genre] = catalog.titles[titleIndex].genres;
  return listGenreTitles(catalog, genre, index => index !== titleIndex && isAllowed(index), limit);
}
