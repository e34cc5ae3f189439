import type {Catalog} from '../../../catalog/catalog.js';
import {forEachRowEntry} from '../../../ranking/indexing/sparseMatrix.js';
import {extractTerms} from '../../../ranking/indexing/termIndex.js';
import type {TitleScorer} from '../../../ranking/vibeScore.js';
import type {WordsConstraint} from '../constraints.js';
import {STRENGTH_SCALE} from './strengthCache.js';

/** The weight in a unit-length row from which a term is central to a title. */
const CENTRAL_TERM_WEIGHT = 0.25;
/** No synopsis repeats a whole post, so matching this many words counts as a full match. */
const FULL_MATCH_WORD_COUNT = 3;
/** About two fairly rare words, so that one stray word of a post is no full match. */
const MIN_INCIDENTAL_WEIGHT = 9;

/** Returns the share of the words, by weight and rarity, that each title's text contains. */
export function createWordMatcher(
  {ranking}: Catalog,
  {weightByWord, isRequired}: WordsConstraint,
): TitleScorer {
  const {terms, labels} = ranking;
  const weightByTermId = new Map<number, number>();
  for (const [word, weight] of weightByWord) {
    const termId = terms.idByTerm.get(extractTerms(word)[0]);
    if (termId !== undefined) {
      weightByTermId.set(termId, weight * terms.idf[termId]);
    }
  }
  const leadingWeight = [...weightByTermId.values()]
    .sort((left, right) => right - left)
    .slice(0, FULL_MATCH_WORD_COUNT)
    .reduce((sum, weight) => sum + weight, 0);
  const fullWeight = isRequired ? leadingWeight : Math.max(leadingWeight, MIN_INCIDENTAL_WEIGHT);

  const strengths = new Uint8ClampedArray(labels.length);
  for (const [termId, weight] of weightByTermId) {
    forEachRowEntry(terms.postings, termId, (titleIndex, value) => {
      const centrality = 0.5 + 0.5 * Math.min(1, value / CENTRAL_TERM_WEIGHT);
      strengths[titleIndex] += (STRENGTH_SCALE * centrality * weight) / fullWeight;
    });
  }
  return titleIndex => strengths[titleIndex] / STRENGTH_SCALE;
}
