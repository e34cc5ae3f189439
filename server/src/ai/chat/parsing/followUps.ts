import type {Catalog} from '../../../catalog/catalog.js';
import {filterConstraints, type Constraint, type RangeConstraint} from '../constraints.js';

/** What a follow-up such as "shorter" asks, relative to the previous cards. */
export interface FollowUp {
  constraints: Constraint[];
  /** The viewer is done with the cards shown so far. */
  isAskingForMore: boolean;
}

const MORE_LIKE_THESE =
  /\b(?:like|similar to) (?:these|those|this|that|them)(?: ones?| picks)?$|\bmore of (?:these|those|this|that|the same)\b|^similar$/;
const MORE =
  /\b(?:(?:something|anything|what) else|(?:something|anything) different|none of (?:these|those|them)|not (?:these|those)|(?:seen|watched) (?:them|those|these|all|it|that)|try again|other (?:ones|options|ideas|picks|suggestions)|different ones|keep going|(?:dont|do not) like (?:these|those|them|any))\b|^(?:(?:show|give|me|any|some|a|few|five|5|got|ok|okay|please|thanks|no) )*(?:more|another(?: one)?|others?|next|again|nope|no|nah|meh)(?: (?:please|pls|options|ideas|picks|suggestions))?$/;
const ORDINALS = ['first', 'second', 'third', 'fourth', 'fifth'];
/** "Last" is not in `ORDINALS`, so its index is -1: the last card. */
const LIKE_ONE_CARD = new RegExp(`\\blike the (${ORDINALS.join('|')}|last)(?: one| pick|$)`);
const SHORTER = /\b(?:shorter|quicker)\b(?! than)|(?<!not |nothing )\btoo long$/;
const LONGER = /\blonger\b(?! than)/;
const NEWER = /\b(?:newer|more (?:recent|modern))\b(?! than)|(?<!not |nothing )\btoo old$/;
const OLDER = /\b(?:older|earlier)\b(?! than| man| woman| people)/;
const RUNTIME_STEP_MINUTES = 5;
/** The reference when no cards were shown. */
const DEFAULT_RUNTIME_MINUTES = 100;
const DEFAULT_YEAR = 2005;

function computeMedian(values: number[]): number | undefined {
  return values.toSorted((left, right) => left - right).at(Math.floor((values.length - 1) / 2));
}

/** Episodes are not comparable with movies, so movies decide where the cards have both. */
function getTypicalRuntime(catalog: Catalog, shownIndexes: number[]): number | undefined {
  const titles = shownIndexes.map(titleIndex => catalog.titles[titleIndex]);
  const movies = titles.filter(({kind}) => kind === 'movie');
  return computeMedian(
    (movies.length > 0 ? movies : titles).flatMap(title => title.runtimeMinutes ?? []),
  );
}

/** Moves one bound of a range, and keeps the other unless it would leave the range empty. */
function moveBound(current: Constraint[], {type, min, max}: RangeConstraint): RangeConstraint {
  const range = filterConstraints(current, type).at(0);
  const merged = {type, min: min ?? range?.min ?? null, max: max ?? range?.max ?? null};
  return (merged.min ?? -Infinity) > (merged.max ?? Infinity) ? {type, min, max} : merged;
}

function parseComparatives(
  catalog: Catalog,
  text: string,
  current: Constraint[],
  shownIndexes: number[],
): Constraint[] {
  const runtime =
    getTypicalRuntime(catalog, shownIndexes) ??
    filterConstraints(current, 'runtime').at(0)?.max ??
    DEFAULT_RUNTIME_MINUTES;
  const roundedRuntime = runtime - (runtime % RUNTIME_STEP_MINUTES);
  const year =
    computeMedian(shownIndexes.map(titleIndex => catalog.titles[titleIndex].year)) ?? DEFAULT_YEAR;
  const comparatives: [RegExp, RangeConstraint][] = [
    [SHORTER, {type: 'runtime', min: null, max: roundedRuntime - 1}],
    [LONGER, {type: 'runtime', min: roundedRuntime + RUNTIME_STEP_MINUTES, max: null}],
    [NEWER, {type: 'years', min: year + 1, max: null}],
    [OLDER, {type: 'years', min: null, max: year - 1}],
  ];
  return comparatives
    .filter(([pattern]) => pattern.test(text))
    .map(([, range]) => moveBound(current, range));
}

function findCardByOrdinal(text: string, shownIndexes: number[]): number | undefined {
  const ordinal = LIKE_ONE_CARD.exec(text)?.[1];
  return ordinal === undefined ? undefined : shownIndexes.at(ORDINALS.indexOf(ordinal));
}

/** Whether normalized `text` refers to earlier cards. */
export function isFollowUp(text: string): boolean {
  return [MORE, MORE_LIKE_THESE, LIKE_ONE_CARD, SHORTER, LONGER, NEWER, OLDER].some(pattern =>
    pattern.test(text),
  );
}

/** Reads the phrases of normalized `text` that refer to `shownIndexes`, the latest cards. */
export function parseFollowUp(
  catalog: Catalog,
  text: string,
  current: Constraint[],
  shownIndexes: number[],
): FollowUp {
  const constraints = parseComparatives(catalog, text, current, shownIndexes);
  if (MORE.test(text)) {
    return {constraints, isAskingForMore: true};
  }

  const titleIndex = findCardByOrdinal(text, shownIndexes);
  if (titleIndex !== undefined) {
    return {
      constraints: [...constraints, {type: 'title', titleIndex, weight: 1}],
      isAskingForMore: true,
    };
  }
  if (MORE_LIKE_THESE.test(text) && shownIndexes.length > 0) {
    return {
      constraints: [...constraints, {type: 'previousPicks', titleIndexes: shownIndexes}],
      isAskingForMore: true,
    };
  }
  return {constraints, isAskingForMore: false};
}
