import type {Catalog} from '../catalog/catalog.js';
import type {TitlePredicate} from './filters.js';
import {getRowColumns} from './indexing/sparseMatrix.js';
import {getVibeKey} from './indexing/vibeLists.js';
import type {TitleScorer, Vibe} from './vibeScore.js';

/** Bounds the search of one tag's or term's titles under filters that allow few of them. */
export const MAX_POSTING_SCAN_LENGTH = 4000;

export interface ScoredTitle {
  titleIndex: number;
  /** Not negative. */
  score: number;
}

/** The first `limit` of `titleIndexes` that pass `isAllowed`. */
export function takeAllowed(
  titleIndexes: Uint32Array,
  isAllowed: TitlePredicate,
  limit: number,
): number[] {
  const allowedIndexes: number[] = [];
  for (
    let position = 0;
    position < titleIndexes.length && allowedIndexes.length < limit;
    position++
  ) {
    if (isAllowed(titleIndexes[position])) {
      allowedIndexes.push(titleIndexes[position]);
    }
  }
  return allowedIndexes;
}

/** All titles, by descending score for `vibe`. */
export function getTitlesByVibe(catalog: Catalog, vibe: Vibe): Uint32Array {
  const titleIndexes = catalog.ranking.titlesByVibeKey.get(getVibeKey(vibe));
  if (!titleIndexes) {
    throw new RangeError(`energy must be an integer from 1 to 5, got ${vibe.energy}`);
  }
  return titleIndexes;
}

/** The titles with an editorial or inferred tag, by descending appeal. */
export function getTitlesByTagId(catalog: Catalog, tagId: number): Uint32Array {
  return getRowColumns(catalog.ranking.tags.postings, tagId);
}

/** Sorts in place by descending score. Ties keep their order. */
export function sortByDescendingScore(scoredTitles: ScoredTitle[]): ScoredTitle[] {
  return scoredTitles.sort((left, right) => right.score - left.score);
}

/** The `limit` titles with the highest scores, best first. */
export function takeHighest(
  titleIndexes: number[],
  getScore: TitleScorer,
  limit: number,
): number[] {
  const scores = titleIndexes.map(getScore);
  // A typed array sorts natively, so finding the cut-off first beats sorting every title.
  const minScore = new Float64Array(scores).sort().at(-limit) ?? -Infinity;
  return [...scores.keys()]
    .filter(position => scores[position] >= minScore)
    .sort((left, right) => scores[right] - scores[left])
    .slice(0, limit)
    .map(position => titleIndexes[position]);
}
