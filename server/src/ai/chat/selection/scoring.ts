import type {Catalog} from '../../../catalog/catalog.js';
import {
  sortByDescendingScore,
  takeAllowed,
  takeHighest,
  type ScoredTitle,
} from '../../../ranking/candidates.js';
import type {TitlePredicate} from '../../../ranking/filters.js';
import {createSimilarity} from '../../../ranking/similarity.js';
import {createTaste} from '../../../ranking/taste.js';
import type {TitleScorer} from '../../../ranking/vibeScore.js';
import type {TasteProfile} from '../../../routes/schemas.js';
import {getChatIndex} from '../chatIndex.js';
import {scoreCollections} from './collectionScores.js';
import type {Criterion} from './criteria.js';
import {createLikenessScorer, listExamples, type Example} from './examples.js';
import {createKindTerm, listCriterionTerms, type ScoreTerm} from './scoreTerms.js';

export interface ScoringRequest {
  criteria: Criterion[];
  isAllowed: TitlePredicate;
  isLongPost: boolean;
  tasteProfile: TasteProfile | undefined;
}

/** Every allowed title among this many of the best known is scored. */
const HEAD_LENGTH = 1900;
/** Where filters leave fewer than this in the head, the long tail fills up. */
const MIN_CANDIDATE_COUNT = 400;
/** Each stage reads on, by descending prior, until there are `candidateCount` candidates in all. */
const SCAN_STAGES = [
  {end: HEAD_LENGTH, candidateCount: HEAD_LENGTH},
  {end: 10_000, candidateCount: MIN_CANDIDATE_COUNT},
  // Titles this little known are worth a scan only to fill the cards.
  {end: Infinity, candidateCount: 30},
];
const SHORTLIST_SIZE = 120;
const MAX_COMPARED_EXAMPLE_COUNT = 4;
const WEIGHTS = {
  prior: 1.1,
  collections: 1,
  likeness: 1,
  similarity: 1.1,
  dislikedLikeness: -0.3,
  namedFranchise: -0.6,
};
/** Taste breaks ties, and decides more when the request itself says nothing. */
const TASTE_WEIGHTS = {specific: 0.12, open: 0.5};
/** The best title's final score. `diversify` scales scores, so this sets how much variety costs. */
const TOP_SCORE = 1.2;

function collectCandidates(catalog: Catalog, isAllowed: TitlePredicate): number[] {
  const {titlesByPrior} = getChatIndex(catalog);
  let candidates: number[] = [];
  let start = 0;
  for (const {end, candidateCount} of SCAN_STAGES) {
    const stage = titlesByPrior.subarray(start, end);
    candidates = candidates.concat(
      takeAllowed(stage, isAllowed, candidateCount - candidates.length),
    );
    start = end;
  }
  return candidates;
}

function sumTerms(terms: ScoreTerm[]): TitleScorer {
  const weights = terms.map(([weight]) => weight);
  const scorers = terms.map(([, getValue]) => getValue);
  return titleIndex => {
    let sum = 0;
    for (let index = 0; index < scorers.length; index++) {
      sum += weights[index] * scorers[index](titleIndex);
    }
    return sum;
  };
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
  const {priors} = getChatIndex(catalog);
  let candidates = collectCandidates(catalog, isAllowed);
  if (candidates.length === 0) {
    return [];
  }

  const constraints = criteria.map(({constraint}) => constraint);
  const examples = listExamples(catalog, constraints);
  const liked = examples.filter(({weight}) => weight > 0);
  const disliked = examples.filter(({weight}) => weight < 0);
  const terms = listCriterionTerms(catalog, criteria, liked);
  const shortlistTerms: ScoreTerm[] = [
    [WEIGHTS.namedFranchise, createFranchiseMatcher(catalog, examples)],
  ];
  const {getAffinity} = createTaste(catalog, tasteProfile);
  if (terms.length === 0 && liked.length === 0) {
    terms.push([TASTE_WEIGHTS.open, getAffinity]);
  } else {
    shortlistTerms.push([TASTE_WEIGHTS.specific, getAffinity]);
  }
  const collectionScores = scoreCollections(catalog, constraints, liked);
  terms.push(
    [WEIGHTS.collections, titleIndex => collectionScores.get(titleIndex) ?? 0],
    [WEIGHTS.prior, titleIndex => priors[titleIndex]],
    createKindTerm(catalog, constraints, liked, isLongPost),
  );
  if (liked.length > 0) {
    terms.push([WEIGHTS.likeness, createLikenessScorer(catalog, liked)]);
  }
  if (disliked.length > 0) {
    shortlistTerms.push([WEIGHTS.dislikedLikeness, createLikenessScorer(catalog, disliked)]);
  }

  const sourceIndexes = liked
    .flatMap(({titleIndex}) => titleIndex ?? [])
    .slice(0, MAX_COMPARED_EXAMPLE_COUNT);
  if (sourceIndexes.length > 0) {
    // With a selective filter, the search for similar titles would read whole posting lists.
    const isSelective = candidates.length <= MIN_CANDIDATE_COUNT;
    const similarity = createSimilarity(
      catalog,
      sourceIndexes,
      isSelective ? () => true : isAllowed,
    );
    // A little-known example has its neighbours in the long tail.
    if (!isSelective && sourceIndexes.some(titleIndex => !catalog.ranking.labels[titleIndex])) {
      candidates = [...new Set([...candidates, ...similarity.candidates])];
    }
    shortlistTerms.push([WEIGHTS.similarity, similarity.getScore]);
  }

  const getScore = sumTerms([...terms, ...shortlistTerms]);
  const shortlist = sortByDescendingScore(
    takeHighest(candidates, sumTerms(terms), SHORTLIST_SIZE).map(titleIndex => ({
      titleIndex,
      score: getScore(titleIndex),
    })),
  );
  // `diversify` needs positive scores, and a floor would tie all titles far behind the best.
  const bestScore = shortlist[0].score;
  return shortlist.map(({titleIndex, score}) => ({
    titleIndex,
    score: TOP_SCORE * Math.exp((score - bestScore) / TOP_SCORE),
  }));
}
