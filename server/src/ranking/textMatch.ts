import type {Catalog} from '../catalog/catalog.js';
import {MAX_POSTING_SCAN_LENGTH} from './candidates.js';
import type {TitlePredicate} from './filters.js';
import {addToVector, type SparseVector} from './indexing/sparseMatrix.js';

/**
 * Returns the dot product of `query` (weights by term id) and each title that shares a term with it.
 * Only the `limitPerTerm` most appealing allowed titles of a term are read, which bounds the cost.
 */
export function scoreTitlesByTerms(
  catalog: Catalog,
  query: SparseVector,
  isAllowed: TitlePredicate,
  limitPerTerm: number,
): Map<number, number> {
  const {offsets, columns, values} = catalog.ranking.terms.postings;
  const scores = new Map<number, number>();
  for (const [termId, weight] of query) {
    const endEntry = Math.min(offsets[termId + 1], offsets[termId] + MAX_POSTING_SCAN_LENGTH);
    let titleCount = 0;
    for (let entry = offsets[termId]; entry < endEntry && titleCount < limitPerTerm; entry++) {
      if (isAllowed(columns[entry])) {
        addToVector(scores, columns[entry], weight * values[entry]);
        titleCount++;
      }
    }
  }
  return scores;
}
