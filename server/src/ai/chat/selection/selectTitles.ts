import type {Catalog} from '../../../catalog/catalog.js';
import {takeAllowed} from '../../../ranking/candidates.js';
import {diversify} from '../../../ranking/diversify.js';
import {createTitleFilter, type TitlePredicate} from '../../../ranking/filters.js';
import {isFamilySafe} from '../../../ranking/similar.js';
import {isForChildren} from '../../../ranking/titleTraits.js';
import type {Preferences} from '../../../routes/schemas.js';
import {getChatIndex} from '../chatIndex.js';
import {filterConstraints, type ChatQuery, type Constraint} from '../constraints.js';
import {createCriterion, type Criterion} from './criteria.js';
import {scoreCandidates} from './scoring.js';

export interface Selection {
  /** Best first. */
  titleIndexes: number[];
  /** The constraints in force: those of the query, less any that a long post had to drop. */
  constraints: Constraint[];
  /** The constraint that left no title, if one did. */
  blockingConstraint: Constraint | null;
}

export const CARD_COUNT = 5;
/** The best-known allowed titles that are scored. A selective filter reaches the long tail. */
const CANDIDATE_COUNT = 2500;
/** When nothing matches, a constraint of an earlier type is given up first. */
const RELAXATION_ORDER: Constraint['type'][] = [
  'runtime',
  'years',
  'rating',
  'services',
  'kind',
  'region',
  'words',
  'topic',
  'person',
  'audience',
];

function combineFilters(isPreferred: TitlePredicate, criteria: Criterion[]): TitlePredicate {
  const filters = [...criteria.flatMap(({isAllowed}) => isAllowed ?? []), isPreferred];
  return titleIndex => {
    for (const isAllowed of filters) {
      if (!isAllowed(titleIndex)) return false;
    }
    return true;
  };
}

/** Returns the filter to give up: the first whose removal is enough, or else the first of all. */
function findBlockingCriterion(
  catalog: Catalog,
  isPreferred: TitlePredicate,
  criteria: Criterion[],
): Criterion | undefined {
  const hasMatch = (remaining: Criterion[]): boolean =>
    takeAllowed(getChatIndex(catalog).titlesByPrior, combineFilters(isPreferred, remaining), 1)
      .length > 0;
  if (!hasMatch([])) return undefined;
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

function hasOnlyChildrensExamples(catalog: Catalog, constraints: Constraint[]): boolean {
  const liked = filterConstraints(constraints, 'title').filter(({weight}) => weight > 0);
  return liked.length > 0 && liked.every(({titleIndex}) => isForChildren(catalog, titleIndex));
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
  if (query.intent === 'greeting' || query.intent === 'thanks' || query.intent === 'unclear') {
    return {titleIndexes: [], constraints: query.constraints, blockingConstraint: null};
  }
  const skippedIndexes = new Set(query.skippedIndexes);
  const isSuggestible = createTitleFilter(catalog, preferences);
  const isForFamily =
    hasOnlyChildrensExamples(catalog, query.constraints) &&
    !query.constraints.some(({type}) => type === 'topic');
  const isPreferred: TitlePredicate = titleIndex =>
    isSuggestible(titleIndex) &&
    !skippedIndexes.has(titleIndex) &&
    (!isForFamily || isFamilySafe(catalog, titleIndex));

  let criteria = query.constraints.map(constraint => createCriterion(catalog, constraint));
  const findCandidates = (): number[] =>
    takeAllowed(
      getChatIndex(catalog).titlesByPrior,
      combineFilters(isPreferred, criteria),
      CANDIDATE_COUNT,
    );
  let candidates = findCandidates();
  let blockingConstraint: Constraint | null = null;
  while (candidates.length === 0) {
    const blocking = findBlockingCriterion(catalog, isPreferred, criteria);
    blockingConstraint ??= blocking?.constraint ?? null;
    if (!blocking || !query.isLongPost || blocking.constraint.type === 'audience') break;
    criteria = criteria.filter(criterion => criterion !== blocking);
    candidates = findCandidates();
  }

  const constraints = criteria.map(({constraint}) => constraint);
  const isChildFriendly =
    isForFamily ||
    preferences.maxContentRating === 'G' ||
    preferences.maxContentRating === 'PG' ||
    constraints.some(
      c =>
        c.type === 'audience' ||
        (c.type === 'topic' &&
          !c.isNegated &&
          c.topic.genres.some(genre => genre === 'Animation' || genre === 'Family')),
    );
  const scoredTitles = scoreCandidates(
    catalog,
    candidates,
    criteria,
    preferences.tasteProfile,
    query.isLongPost,
  );
  const titleIndexes = diversify(catalog, scoredTitles, count, {isChildFriendly}).map(
    ({titleIndex}) => titleIndex,
  );
  return {titleIndexes, constraints, blockingConstraint};
}
