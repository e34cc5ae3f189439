import type {Catalog} from '../../../catalog/catalog.js';
import {takeAllowed, type ScoredTitle} from '../../../ranking/candidates.js';
import {diversify} from '../../../ranking/diversify.js';
import {createTitleFilter, resolveTitleIds, type TitlePredicate} from '../../../ranking/filters.js';
import {isFamilySafe} from '../../../ranking/similar.js';
import {isForChildren} from '../../../ranking/titleTraits.js';
import type {Preferences} from '../../../routes/schemas.js';
import {getChatIndex} from '../chatIndex.js';
import {
  filterConstraints,
  isAskingForTitles,
  type ChatQuery,
  type Constraint,
} from '../constraints.js';
import {createCriterion, type Criterion} from './criteria.js';
import {isForYoungAudience} from './scoreTerms.js';
import {scoreTitles} from './scoring.js';

export interface Selection {
  /** Best first. */
  titleIndexes: number[];
  /** The constraints in force: those of the query, less any that a long post had to drop. */
  constraints: Constraint[];
  /** The constraint that left no title, if one did. */
  blockingConstraint: Constraint | null;
}

export const CARD_COUNT = 5;
const MIN_WELL_KNOWN_PRIOR = 0.5;
/** When nothing matches, a constraint of an earlier type is given up first. */
const RELAXATION_ORDER: Constraint['type'][] = [
  'runtime',
  'years',
  'rating',
  'services',
  'words',
  'kind',
  'region',
  'topic',
  'person',
  'audience',
];

/** People and words reject the most titles at the least cost, so they come first; topics come last. */
function combineFilters(baseFilter: TitlePredicate, criteria: Criterion[]): TitlePredicate {
  const listFilters = (isIncluded: (type: Constraint['type']) => boolean): TitlePredicate[] =>
    criteria.flatMap(({constraint, isAllowed}) =>
      isAllowed && isIncluded(constraint.type) ? isAllowed : [],
    );
  const isLookup = (type: Constraint['type']): boolean => type === 'person' || type === 'words';
  const filters = [
    ...listFilters(isLookup),
    baseFilter,
    ...listFilters(type => !isLookup(type) && type !== 'topic'),
    ...listFilters(type => type === 'topic'),
  ];
  return titleIndex => {
    for (const isAllowed of filters) {
      if (!isAllowed(titleIndex)) {
        return false;
      }
    }
    return true;
  };
}

/** Returns the filter to give up: the first whose removal is enough, or else the first of all. */
function findBlockingCriterion(
  catalog: Catalog,
  baseFilter: TitlePredicate,
  criteria: Criterion[],
): Criterion | undefined {
  const hasMatch = (remaining: Criterion[]): boolean =>
    takeAllowed(getChatIndex(catalog).titlesByPrior, combineFilters(baseFilter, remaining), 1)
      .length > 0;
  if (!hasMatch([])) {
    return undefined;
  }
  const filters = criteria
    .filter(({isAllowed}) => isAllowed)
    .reverse()
    .sort(
      (left, right) =>
        RELAXATION_ORDER.indexOf(left.constraint.type) -
        RELAXATION_ORDER.indexOf(right.constraint.type),
    );
  return (
    filters.find(criterion => hasMatch(filters.filter(other => other !== criterion))) ?? filters[0]
  );
}

/** Returns the last required topic other than a genre, if there are several. */
function findSecondaryCriterion(criteria: Criterion[]): Criterion | undefined {
  const topics = criteria.filter(
    ({constraint, isAllowed}) =>
      isAllowed &&
      constraint.type === 'topic' &&
      !constraint.isNegated &&
      constraint.topic.category !== 'genre',
  );
  return topics.slice(1).at(-1);
}

function countWellKnownTitles(catalog: Catalog, scoredTitles: ScoredTitle[]): number {
  const {priors} = getChatIndex(catalog);
  return scoredTitles.filter(({titleIndex}) => priors[titleIndex] >= MIN_WELL_KNOWN_PRIOR).length;
}

function makeOptional(catalog: Catalog, criterion: Criterion): Criterion {
  const {constraint} = criterion;
  return constraint.type === 'topic'
    ? createCriterion(catalog, {...constraint, isRequired: false})
    : criterion;
}

/** "Like Paddington" and nothing else must not bring up adult horror. */
function isLikeChildrensTitles(catalog: Catalog, constraints: Constraint[]): boolean {
  const liked = filterConstraints(constraints, 'title').filter(({weight}) => weight > 0);
  return (
    liked.length > 0 &&
    liked.every(({titleIndex}) => isForChildren(catalog, titleIndex)) &&
    !constraints.some(({type}) => type === 'topic' || type === 'unlistedTitle')
  );
}

function isChildFriendlyRequest(
  catalog: Catalog,
  constraints: Constraint[],
  {maxContentRating}: Preferences,
): boolean {
  const genres = filterConstraints(constraints, 'topic').flatMap(({topic, isNegated}) =>
    isNegated ? [] : topic.genres,
  );
  return (
    maxContentRating === 'G' ||
    maxContentRating === 'PG' ||
    constraints.some(isForYoungAudience) ||
    genres.some(genre => genre === 'Animation' || genre === 'Family') ||
    filterConstraints(constraints, 'title').some(
      ({titleIndex, weight}) => weight > 0 && isForChildren(catalog, titleIndex),
    )
  );
}

/** The filter that no constraint and no relaxation can lift. A liked title or its remake is no discovery. */
function createBaseFilter(
  catalog: Catalog,
  query: ChatQuery,
  preferences: Preferences,
): TitlePredicate {
  const {titleIndexByNameKey} = getChatIndex(catalog);
  const remakeIndexes = filterConstraints(query.constraints, 'unlistedTitle').flatMap(
    ({label}) => titleIndexByNameKey.get(label.nameKey) ?? [],
  );
  const skippedIndexes = new Set([
    ...query.skippedIndexes,
    ...remakeIndexes,
    ...resolveTitleIds(catalog, preferences.tasteProfile?.likedTitleIds),
  ]);
  const isSuggestible = createTitleFilter(catalog, preferences);
  const isForFamily = isLikeChildrensTitles(catalog, query.constraints);
  return titleIndex =>
    isSuggestible(titleIndex) &&
    !skippedIndexes.has(titleIndex) &&
    (!isForFamily || isFamilySafe(catalog, titleIndex));
}

/**
 * Selects up to `count` titles. Each passes both the query's constraints and `preferences`, so that no
 * text can lift a preference.
 */
export function selectTitles(
  catalog: Catalog,
  query: ChatQuery,
  preferences: Preferences,
  count = CARD_COUNT,
): Selection {
  if (!isAskingForTitles(query.intent)) {
    return {titleIndexes: [], constraints: query.constraints, blockingConstraint: null};
  }
  const {isLongPost} = query;
  const baseFilter = createBaseFilter(catalog, query, preferences);
  let criteria = query.constraints.map(constraint => createCriterion(catalog, constraint));
  const scoreMatches = (): ScoredTitle[] =>
    scoreTitles(catalog, {
      criteria,
      isAllowed: combineFilters(baseFilter, criteria),
      isLongPost,
      tasteProfile: preferences.tasteProfile,
    });

  let scoredTitles = scoreMatches();
  const secondary = findSecondaryCriterion(criteria);
  if (secondary && countWellKnownTitles(catalog, scoredTitles) < CARD_COUNT) {
    // The topic still orders the cards, so the few titles that have it come first.
    criteria = criteria.map(criterion =>
      criterion === secondary ? makeOptional(catalog, criterion) : criterion,
    );
    scoredTitles = scoreMatches();
  }

  let blockingConstraint: Constraint | null = null;
  while (scoredTitles.length === 0) {
    const blocking = findBlockingCriterion(catalog, baseFilter, criteria);
    blockingConstraint ??= blocking?.constraint ?? null;
    // An age limit protects someone, so only the viewer may remove it.
    if (!blocking || !isLongPost || blocking.constraint.type === 'audience') {
      break;
    }
    criteria = criteria.filter(criterion => criterion !== blocking);
    scoredTitles = scoreMatches();
  }

  const constraints = criteria.map(({constraint}) => constraint);
  const isChildFriendly = isChildFriendlyRequest(catalog, constraints, preferences);
  const cards = diversify(catalog, scoredTitles, count, {isChildFriendly});
  return {titleIndexes: cards.map(({titleIndex}) => titleIndex), constraints, blockingConstraint};
}
