import type {Catalog} from '../../../catalog/catalog.js';
import {sortByDescendingScore, takeAllowed, type ScoredTitle} from '../../../ranking/candidates.js';
import type {TitlePredicate} from '../../../ranking/filters.js';
import {createSimilarity} from '../../../ranking/similarity.js';
import {createTaste} from '../../../ranking/taste.js';
import type {TitleScorer} from '../../../ranking/vibeScore.js';
import type {TasteProfile} from '../../../routes/schemas.js';
import {getChatIndex} from '../chatIndex.js';
import type {Criterion} from './criteria.js';
import {createLikenessScorer, listExamples, type Example} from './examples.js';
import {createKindTerm, listCriterionTerms, type ScoreTerm} from './scoreTerms.js';

export interface ScoringRequest {
  criteria: Criterion[];
  isAllowed: TitlePredicate;
  isLongPost: boolean;
  tasteProfile: TasteProfile | undefined;
}

/** This many of the best-known allowed titles are scored. A selective filter reaches the long tail. */
const CANDIDATE_COUNT = 2500;
const SHORTLIST_SIZE = 120;
const MAX_COMPARED_EXAMPLE_COUNT = 4;
const WEIGHTS = {
  prior: 1,
  likeness: 1,
  similarity: 1.1,
  dislikedLikeness: -0.3,
  namedFranchise: -0.6,
};
/** Taste breaks ties, and decides more when the request itself says nothing. */
const TASTE_WEIGHTS = {specific: 0.12, open: 0.4};
/** The best title's final score. `diversify` scales scores, so this sets how much variety costs. */
const TOP_SCORE = 1.2;
const MIN_SCORE = 0.001;

function addTerms(titles: ScoredTitle[], terms: ScoreTerm[]): ScoredTitle[] {
  for (const [weight, getValue] of terms) {
    for (const title of titles) title.score += weight * getValue(title.titleIndex);
  }
  return sortByDescendingScore(titles);
}

/** Whoever names a title already knows of its sequels. */
function createFranchiseMatcher({ranking}: Catalog, examples: Example[]): TitleScorer {
  const {firstTitles} = ranking.franchises;
  const franchises = new Set(
    examples.flatMap(({titleIndex}) => (titleIndex === null ? [] : firstTitles[titleIndex])),
  );
  return titleIndex => Number(franchises.has(firstTitles[titleIndex]));
}

/** Returns the best allowed titles, by descending score. Costly terms apply only to a shortlist. */
export function scoreTitles(catalog: Catalog, request: ScoringRequest): ScoredTitle[] {
  const {criteria, isAllowed, isLongPost, tasteProfile} = request;
  const {priors, titlesByPrior} = getChatIndex(catalog);
  const candidates = new Set(takeAllowed(titlesByPrior, isAllowed, CANDIDATE_COUNT));
  if (candidates.size === 0) return [];

  const constraints = criteria.map(({constraint}) => constraint);
  const examples = listExamples(catalog, constraints);
  const liked = examples.filter(({weight}) => weight > 0);
  const disliked = examples.filter(({weight}) => weight < 0);
  const terms = listCriterionTerms(catalog, criteria, liked);
  const isOpenRequest = terms.length === 0 && liked.length === 0;
  const shortlistTerms: ScoreTerm[] = [
    [
      TASTE_WEIGHTS[isOpenRequest ? 'open' : 'specific'],
      createTaste(catalog, tasteProfile).getAffinity,
    ],
    [WEIGHTS.namedFranchise, createFranchiseMatcher(catalog, examples)],
  ];
  terms.push(createKindTerm(catalog, constraints, liked, isLongPost));
  if (liked.length > 0) terms.push([WEIGHTS.likeness, createLikenessScorer(catalog, liked)]);
  if (disliked.length > 0)
    shortlistTerms.push([WEIGHTS.dislikedLikeness, createLikenessScorer(catalog, disliked)]);

  const sourceIndexes = liked
    .flatMap(({titleIndex}) => titleIndex ?? [])
    .slice(0, MAX_COMPARED_EXAMPLE_COUNT);
  if (sourceIndexes.length > 0) {
    // A selective filter would make this read whole posting lists, and has left no title out anyway.
    const isComplete = candidates.size < CANDIDATE_COUNT;
    const similarity = createSimilarity(
      catalog,
      sourceIndexes,
      isComplete ? () => true : isAllowed,
    );
    if (!isComplete) similarity.candidates.forEach(titleIndex => candidates.add(titleIndex));
    shortlistTerms.push([WEIGHTS.similarity, similarity.getScore]);
  }

  const titles = Array.from(candidates, titleIndex => ({
    titleIndex,
    score: WEIGHTS.prior * priors[titleIndex],
  }));
  const shortlist = addTerms(addTerms(titles, terms).slice(0, SHORTLIST_SIZE), shortlistTerms);
  const offset = TOP_SCORE - shortlist[0].score;
  return shortlist.map(({titleIndex, score}) => ({
    titleIndex,
    score: Math.max(MIN_SCORE, score + offset),
  }));
}
