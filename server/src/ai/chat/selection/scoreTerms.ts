import type {Catalog} from '../../../catalog/catalog.js';
import {KINDS, type Mood} from '../../../catalog/vocabulary.js';
import {createMask} from '../../../ranking/indexing/titleAttributes.js';
import {getMoodScore, isForChildren} from '../../../ranking/titleTraits.js';
import type {TitleScorer} from '../../../ranking/vibeScore.js';
import {filterConstraints, type Constraint, type TopicConstraint} from '../constraints.js';
import type {TopicCategory} from '../lexicon/topic.js';
import type {Criterion} from './criteria.js';
import type {Example} from './examples.js';

/** A score is the weighted sum of such terms. */
export type ScoreTerm = [weight: number, getValue: TitleScorer];

const WEIGHTS = {
  topics: 0.8,
  words: 0.5,
  requiredWords: 0.9,
  person: 0.25,
  region: 0.3,
  childAudience: 0.6,
  fame: -2.2,
  lightness: 0.5,
};
const CATEGORY_WEIGHTS: Record<TopicCategory, number> = {
  genre: 0.8,
  mood: 0.9,
  tone: 1.1,
  theme: 1.1,
};
/** Without examples, a required topic is the whole request, so a typical title beats a famous one. */
const REQUIRED_TOPIC_FACTOR = 1.6;
/** The share of its weight that a topic gains if all examples have it, or loses if none does. */
const EXAMPLE_SUPPORT_SHARE = 0.5;
const HEAVY_MOODS = new Set<Mood | undefined>(['scary', 'dark', 'emotional']);
const KIDS_TAG_BONUS = 0.3;
const DIFFICULT_MOODS: Mood[] = ['scary', 'dark', 'mind-bending'];
const LESSER_KNOWN_TOPIC = 'lesser-known';
/** About 100,000 votes. */
const MAX_LESSER_KNOWN_RENOWN = 0.65;
const KIND_WEIGHTS = {weak: 0.3, strong: 0.6};
/** A limit from here up is meant for movies: nearly every episode is within it. */
const MIN_MOVIE_RUNTIME_LIMIT = 65;

function getTopicWeight(
  {topic, weight, isRequired}: TopicConstraint,
  getStrength: TitleScorer,
  liked: Example[],
): number {
  const baseWeight = weight * CATEGORY_WEIGHTS[topic.category];
  if (isRequired) {
    return liked.length > 0 ? baseWeight : baseWeight * REQUIRED_TOPIC_FACTOR;
  }
  const strengths = liked.flatMap(({titleIndex}) =>
    titleIndex === null ? [] : getStrength(titleIndex),
  );
  const support = strengths.reduce(
    (sum, strength) => sum + (2 * strength - 1) / strengths.length,
    0,
  );
  return baseWeight * (1 + EXAMPLE_SUPPORT_SHARE * support);
}

/** Many topics count for more than one, but not for so much that they swamp the other terms. */
function listTopicTerms(criteria: Criterion[], liked: Example[]): ScoreTerm[] {
  const terms = criteria.flatMap(({constraint, getStrength}): ScoreTerm[] =>
    constraint.type === 'topic' && getStrength
      ? [[getTopicWeight(constraint, getStrength, liked), getStrength]]
      : [],
  );
  const totalWeight = terms.reduce((sum, [weight]) => sum + weight, 0);
  const scale = WEIGHTS.topics / Math.sqrt(Math.max(1, totalWeight / REQUIRED_TOPIC_FACTOR));
  return terms.map(([weight, getStrength]) => [scale * weight, getStrength]);
}

export function isForYoungAudience(constraint: Constraint): boolean {
  return (
    constraint.type === 'audience' &&
    (constraint.maxContentRating === 'G' || constraint.maxContentRating === 'PG')
  );
}

/** A title that was made for children suits them best if it is gentle and easy to follow. */
function getChildAppeal(catalog: Catalog, titleIndex: number): number {
  const difficulty = Math.max(
    ...DIFFICULT_MOODS.map(mood => getMoodScore(catalog, titleIndex, mood)),
  );
  const bonus = catalog.ranking.labels[titleIndex]?.tags.includes('kids') ? KIDS_TAG_BONUS : 0;
  return isForChildren(catalog, titleIndex) ? 1 + bonus - difficulty : 0;
}

function createCriterionTerm(
  catalog: Catalog,
  {constraint, getStrength}: Criterion,
): ScoreTerm | null {
  switch (constraint.type) {
    case 'audience':
      return isForYoungAudience(constraint)
        ? [WEIGHTS.childAudience, titleIndex => getChildAppeal(catalog, titleIndex)]
        : null;
    case 'person':
    case 'region':
      return getStrength ? [WEIGHTS[constraint.type] * constraint.weight, getStrength] : null;
    case 'words':
      return getStrength
        ? [constraint.isRequired ? WEIGHTS.requiredWords : WEIGHTS.words, getStrength]
        : null;
    case 'topic':
      return constraint.topic.name === LESSER_KNOWN_TOPIC && getStrength
        ? [
            WEIGHTS.fame * constraint.weight,
            titleIndex =>
              Math.max(0, catalog.ranking.quality.renown[titleIndex] - MAX_LESSER_KNOWN_RENOWN),
          ]
        : null;
    default:
      return null;
  }
}

export function listCriterionTerms(
  catalog: Catalog,
  criteria: Criterion[],
  liked: Example[],
): ScoreTerm[] {
  const terms = listTopicTerms(criteria, liked);
  const isAvoidingHeaviness = criteria.some(
    ({constraint}) =>
      constraint.type === 'topic' && constraint.isNegated && HEAVY_MOODS.has(constraint.topic.mood),
  );
  // "Nothing sad" with no other wish asks for something light.
  if (isAvoidingHeaviness && terms.length === 0 && liked.length === 0) {
    terms.push([WEIGHTS.lightness, titleIndex => getMoodScore(catalog, titleIndex, 'cozy')]);
  }
  for (const criterion of criteria) {
    const term = createCriterionTerm(catalog, criterion);
    if (term) {
      terms.push(term);
    }
  }
  return terms;
}

/** People who name no kind mostly mean a movie, unless their examples are all series. */
export function createKindTerm(
  catalog: Catalog,
  constraints: Constraint[],
  liked: Example[],
  isLongPost: boolean,
): ScoreTerm {
  const {kindMasks} = catalog.ranking.attributes;
  const hasMovieLimit = filterConstraints(constraints, 'runtime').some(
    ({max}) => max !== null && max >= MIN_MOVIE_RUNTIME_LIMIT,
  );
  const isSeries = !hasMovieLimit && liked.length > 0 && liked.every(({kind}) => kind === 'series');
  const kindMask = createMask(KINDS, [isSeries ? 'series' : 'movie']);
  const isStrong = hasMovieLimit || ((isLongPost || liked.length > 0) && !isSeries);
  return [
    KIND_WEIGHTS[isStrong ? 'strong' : 'weak'],
    titleIndex => Number(kindMasks[titleIndex] === kindMask),
  ];
}
