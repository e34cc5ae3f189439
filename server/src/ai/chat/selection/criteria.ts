import type {Catalog} from '../../../catalog/catalog.js';
import {createTitleFilter, type TitlePredicate} from '../../../ranking/filters.js';
import {isFamilySafe} from '../../../ranking/similar.js';
import type {TitleScorer} from '../../../ranking/vibeScore.js';
import type {Constraint, RangeConstraint, TopicConstraint} from '../constraints.js';
import {ENGLISH_SPEAKING_REGION, type Region} from '../lexicon/regions.js';
import {cacheStrengths} from './strengthCache.js';
import {createTopicMatcher, TOPIC_THRESHOLD} from './topicMatcher.js';
import {createWordMatcher} from './wordMatcher.js';

/** A constraint in executable form. */
export interface Criterion {
  constraint: Constraint;
  /** Absent where the constraint only orders titles. */
  isAllowed?: TitlePredicate;
  /** From 0 to 1. Absent where the constraint only filters. */
  getStrength?: TitleScorer;
}

const COPRODUCTION_STRENGTH = 0.45;
const MIN_WORD_STRENGTH = 0.25;
const VIOLENCE_TAGS = ['violent', 'gory'];
const EROTIC_TAG = 'erotic';
/** Titles with these tags often have sex scenes without being erotic. */
const EXPLICIT_TAGS = ['raunchy', 'disturbing'];

/** An American co-production is rarely what "French" means, though it often is what "British" means. */
function createRegionScorer({titles}: Catalog, region: Region): TitleScorer {
  const isEnglishSpeaking = region.countries.some(code =>
    ENGLISH_SPEAKING_REGION.countries.includes(code),
  );
  return titleIndex => {
    const {countries} = titles[titleIndex];
    const ownCount = countries.filter(code => region.countries.includes(code)).length;
    if (ownCount === 0 || ownCount === countries.length) {
      return Number(ownCount > 0);
    }
    if (isEnglishSpeaking) {
      return COPRODUCTION_STRENGTH;
    }
    return countries.includes('US') || countries.includes('GB') ? 0.2 : 0.8;
  };
}

function createRangeFilter(values: ArrayLike<number>, {min, max}: RangeConstraint): TitlePredicate {
  // An unknown runtime is Infinity, which fails an open range too.
  return titleIndex =>
    values[titleIndex] >= (min ?? 0) && values[titleIndex] <= (max ?? Number.MAX_VALUE);
}

function narrowCriterion({constraint, isAllowed}: Criterion, isValid: TitlePredicate): Criterion {
  return {
    constraint,
    isAllowed: titleIndex => isValid(titleIndex) && isAllowed?.(titleIndex) === true,
  };
}

function createTopicCriterion(catalog: Catalog, constraint: TopicConstraint): Criterion {
  const {topic, isNegated} = constraint;
  const criterion = createMatchCriterion(constraint, createTopicMatcher(catalog, topic));
  if (isNegated && topic.tags.includes(EROTIC_TAG)) {
    const isTame: TitlePredicate = titleIndex =>
      !catalog.ranking.labels[titleIndex]?.tags.some(tag => EXPLICIT_TAGS.includes(tag));
    return narrowCriterion(criterion, isTame);
  }
  if (!isNegated || !topic.tags.some(tag => VIOLENCE_TAGS.includes(tag))) {
    return criterion;
  }
  // Only a label vouches for the absence of violence; otherwise the age rating and genres must.
  const isKnownMild: TitlePredicate = titleIndex =>
    catalog.ranking.labels[titleIndex] !== undefined || isFamilySafe(catalog, titleIndex);
  return narrowCriterion(criterion, isKnownMild);
}

function createMatchCriterion(
  constraint: Constraint & {isRequired: boolean; isNegated: boolean},
  getStrength: TitleScorer,
): Criterion {
  if (constraint.isNegated) {
    return {constraint, isAllowed: titleIndex => getStrength(titleIndex) < TOPIC_THRESHOLD};
  }
  return {
    constraint,
    getStrength,
    isAllowed: constraint.isRequired
      ? titleIndex => getStrength(titleIndex) >= TOPIC_THRESHOLD
      : undefined,
  };
}

export function createCriterion(catalog: Catalog, constraint: Constraint): Criterion {
  const {years, runtimes} = catalog.ranking.attributes;
  switch (constraint.type) {
    case 'topic':
      return createTopicCriterion(catalog, constraint);
    case 'region': {
      const {region} = constraint;
      return createMatchCriterion(
        constraint,
        cacheStrengths(catalog, `region:${region.label}`, () =>
          createRegionScorer(catalog, region),
        ),
      );
    }
    case 'person': {
      const credits = new Set(constraint.titleIndexes);
      return createMatchCriterion(constraint, titleIndex => Number(credits.has(titleIndex)));
    }
    case 'words': {
      const getStrength = createWordMatcher(catalog, constraint);
      return {
        constraint,
        getStrength,
        isAllowed: constraint.isRequired
          ? titleIndex => getStrength(titleIndex) >= MIN_WORD_STRENGTH
          : undefined,
      };
    }
    case 'years':
      return {constraint, isAllowed: createRangeFilter(years, constraint)};
    case 'runtime':
      return {constraint, isAllowed: createRangeFilter(runtimes, constraint)};
    case 'kind':
    case 'services':
    case 'audience':
      // These name their fields as the preferences do.
      return {constraint, isAllowed: createTitleFilter(catalog, constraint)};
    case 'rating':
      return {
        constraint,
        isAllowed: titleIndex => (catalog.titles[titleIndex].averageRating ?? 0) >= constraint.min,
      };
    case 'title':
    case 'unlistedTitle':
    case 'previousPicks':
      return {constraint};
  }
}
