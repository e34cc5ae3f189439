import type {Catalog} from '../../../catalog/catalog.js';
import {KINDS, type Kind} from '../../../catalog/vocabulary.js';
import {sortByDescendingScore, type ScoredTitle} from '../../../ranking/candidates.js';
import {createMask} from '../../../ranking/indexing/titleAttributes.js';
import {createSimilarity} from '../../../ranking/similarity.js';
import {createTaste} from '../../../ranking/taste.js';
import type {TitleScorer} from '../../../ranking/vibeScore.js';
import type {TasteProfile} from '../../../routes/schemas.js';
import {getChatIndex} from '../chatIndex.js';
import type {TopicConstraint} from '../constraints.js';
import {W} from '../tune.js';
import type {Criterion} from './criteria.js';
import {createLikenessScorer, listExamples, type Example} from './examples.js';

/** A score is the weighted sum of such terms. */
type ScoreTerm = [weight: number, getValue: TitleScorer];

const SHORTLIST_SIZE = 120;
const MAX_COMPARED_EXAMPLE_COUNT = 5;
const TASTE_WEIGHT = 0.12;
const REGION_WEIGHT = 0.3;

function computeMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** A topic that the examples have is the point of the request; one that none has may be incidental. */
function getTopicWeight(
  {topic, weight, isRequired}: TopicConstraint,
  getStrength: TitleScorer,
  liked: Example[],
): number {
  const strengths = liked.flatMap(({titleIndex}) =>
    titleIndex === null ? [] : getStrength(titleIndex),
  );
  const support =
    isRequired || strengths.length === 0 ? 1 : 1 + W.support * (2 * computeMean(strengths) - 1);
  return (
    weight *
    support *
    {genre: W.genreW, mood: W.moodW, tone: W.toneW, theme: W.themeW}[topic.category]
  );
}

function listCriterionTerms(criteria: Criterion[], liked: Example[]): ScoreTerm[] {
  const topicTerms: ScoreTerm[] = [];
  const otherTerms: ScoreTerm[] = [];
  for (const {constraint, getStrength} of criteria) {
    if (!getStrength) continue;
    if (constraint.type === 'topic')
      topicTerms.push([getTopicWeight(constraint, getStrength, liked), getStrength]);
    if (constraint.type === 'person') otherTerms.push([W.person * constraint.weight, getStrength]);
    if (constraint.type === 'region')
      otherTerms.push([REGION_WEIGHT * constraint.weight, getStrength]);
    if (constraint.type === 'words') {
      const isOnlySignal =
        liked.length === 0 && !criteria.some(other => other.constraint.type === 'topic');
      otherTerms.push([isOnlySignal || constraint.isRequired ? W.topics : W.words, getStrength]);
    }
  }
  // Many topics together count for more than one, but not so much that they swamp the other terms.
  const totalWeight = topicTerms.reduce((sum, [weight]) => sum + weight, 0);
  const scale = W.topics / Math.max(1, totalWeight) ** W.topicNorm;
  return [
    ...topicTerms.map(([weight, getValue]): ScoreTerm => [scale * weight, getValue]),
    ...otherTerms,
  ];
}

/** People who name no kind mostly mean a movie, unless their examples are all series. */
function createKindTerm(catalog: Catalog, liked: Example[], isLongPost: boolean): ScoreTerm {
  const kind: Kind =
    liked.length > 0 && liked.every(example => example.kind === 'series') ? 'series' : 'movie';
  const kindMask = createMask(KINDS, [kind]);
  return [
    isLongPost && kind === 'movie' ? 0.6 : W.series,
    titleIndex => Number(catalog.ranking.attributes.kindMasks[titleIndex] === kindMask),
  ];
}

/** The terms that are too costly for every candidate. */
function listShortlistTerms(
  catalog: Catalog,
  examples: Example[],
  shortlist: ScoredTitle[],
): ScoreTerm[] {
  const {firstTitles} = catalog.ranking.franchises;
  const liked = examples.filter(({weight}) => weight > 0).slice(0, MAX_COMPARED_EXAMPLE_COUNT);
  const disliked = examples.filter(({weight}) => weight < 0);
  // Whoever names a title knows of its sequels.
  const namedFranchises = new Set(
    examples.flatMap(({titleIndex, weight}) =>
      titleIndex === null || Math.abs(weight) < 0.7 ? [] : firstTitles[titleIndex],
    ),
  );
  const terms: ScoreTerm[] = [
    [-W.franchise, titleIndex => Number(namedFranchises.has(firstTitles[titleIndex]))],
  ];
  if (disliked.length > 0) terms.push([-W.disliked, createLikenessScorer(catalog, disliked)]);
  if (liked.length > 1) {
    const scorers = liked.map(example => createLikenessScorer(catalog, [example]));
    terms.push([
      W.best,
      titleIndex => Math.max(...scorers.map(getLikeness => getLikeness(titleIndex))),
    ]);
  }
  const listedIndexes = liked.flatMap(({titleIndex}) => titleIndex ?? []);
  if (listedIndexes.length > 0) {
    const shortlisted = new Set(shortlist.map(({titleIndex}) => titleIndex));
    terms.push([
      W.rankSim,
      createSimilarity(catalog, listedIndexes, titleIndex => shortlisted.has(titleIndex)).getScore,
    ]);
  }
  return terms;
}

function addTerms(titles: ScoredTitle[], terms: ScoreTerm[]): ScoredTitle[] {
  for (const [weight, getValue] of terms) {
    for (const title of titles) title.score += weight * getValue(title.titleIndex);
  }
  return sortByDescendingScore(titles);
}

/** Returns the best of `candidates`, by descending score. */
export function scoreCandidates(
  catalog: Catalog,
  candidates: number[],
  criteria: Criterion[],
  tasteProfile: TasteProfile | undefined,
  isLongPost: boolean,
): ScoredTitle[] {
  const {priors} = getChatIndex(catalog);
  const examples = listExamples(
    catalog,
    criteria.map(({constraint}) => constraint),
  );
  const liked = examples.filter(({weight}) => weight > 0);
  const terms = [
    ...listCriterionTerms(criteria, liked),
    createKindTerm(catalog, liked, isLongPost),
  ];
  if (liked.length > 0) {
    const confidence = Math.min(
      1,
      liked.reduce((sum, {weight}) => sum + weight, 0.2),
    );
    terms.push([W.examples * confidence, createLikenessScorer(catalog, liked)]);
  }
  const titles = candidates.map(titleIndex => ({
    titleIndex,
    score: 1 + W.prior * priors[titleIndex],
  }));
  const shortlist = addTerms(titles, terms).slice(0, SHORTLIST_SIZE);
  const ranked = addTerms(shortlist, [
    ...listShortlistTerms(catalog, examples, shortlist),
    [TASTE_WEIGHT, createTaste(catalog, tasteProfile).getAffinity],
  ]);
  const floor = (ranked[0]?.score ?? 0) - 1.2 - W.offset;
  return ranked.map(({titleIndex, score}) => ({titleIndex, score: Math.max(0.001, score - floor)}));
}
