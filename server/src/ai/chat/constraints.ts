import type {Catalog} from '../../catalog/catalog.js';
import {
  SERVICE_NAMES,
  type ContentRating,
  type Kind,
  type Service,
} from '../../catalog/vocabulary.js';
import type {EditorialLabel} from '../../ranking/indexing/editorialLabels.js';
import {capitalize} from '../../ranking/reasons/capitalize.js';
import {ENGLISH_SPEAKING_REGION, type Region} from './lexicon/regions.js';
import type {Topic} from './lexicon/topic.js';

interface Emphasis {
  /** The influence on the order of the cards: 1 for the main request, less for an aside. */
  weight: number;
  /** Every card must match. Otherwise a match only raises a title's score. */
  isRequired: boolean;
  /** No card may match. */
  isNegated: boolean;
}

export type TopicConstraint = {type: 'topic'; topic: Topic} & Emphasis;
export type PersonConstraint = {type: 'person'; name: string; titleIndexes: number[]} & Emphasis;
export type RegionConstraint = {type: 'region'; region: Region} & Emphasis;
/** An example to resemble or, with a negative `weight`, to differ from. */
export type TitleConstraint = {type: 'title'; titleIndex: number; weight: number};
/** The same for a title that the catalog lacks and the editorial labels describe. */
export type UnlistedTitleConstraint = {
  type: 'unlistedTitle';
  label: EditorialLabel;
  weight: number;
};
/** Words outside the lexicon, which are looked up in synopses and keywords. */
export type WordsConstraint = {
  type: 'words';
  weightByWord: Map<string, number>;
  isRequired: boolean;
};
/** Bounds are inclusive, and null where the range is open. */
export type RangeConstraint = {type: 'years' | 'runtime'; min: number | null; max: number | null};

export type Constraint =
  | TopicConstraint
  | PersonConstraint
  | RegionConstraint
  | TitleConstraint
  | UnlistedTitleConstraint
  | WordsConstraint
  | RangeConstraint
  | {type: 'previousPicks'; titleIndexes: number[]}
  | {type: 'kind'; kind: Kind}
  | {type: 'services'; services: Service[]}
  | {type: 'audience'; maxContentRating: ContentRating}
  | {type: 'rating'; min: number};

/** What the latest turn does. Only a `TitleIntent` gets cards. */
export type Intent = TitleIntent | 'greeting' | 'thanks' | 'unclear';
type TitleIntent = 'request' | 'refinement' | 'more';

/** A thread, folded into the request that is in force. */
export interface ChatQuery {
  intent: Intent;
  constraints: Constraint[];
  /** Titles that the viewer named or has moved on from. They are never cards. */
  skippedIndexes: number[];
  /** The request is a long post, which gets cards even if a constraint must be dropped for it. */
  isLongPost: boolean;
}

export interface Chip {
  id: string;
  label: string;
}

const MAX_LABEL_WORD_COUNT = 3;
const ALTERNATIVES_FORMAT = new Intl.ListFormat('en-GB', {type: 'disjunction'});

export function isAskingForTitles(intent: Intent): intent is TitleIntent {
  return intent === 'request' || intent === 'refinement' || intent === 'more';
}

export function filterConstraints<Type extends Constraint['type']>(
  constraints: readonly Constraint[],
  type: Type,
): (Constraint & {type: Type})[] {
  return constraints.filter(
    (constraint): constraint is Constraint & {type: Type} => constraint.type === type,
  );
}

/** A constraint replaces an earlier one with the same id. */
export function getConstraintId(catalog: Catalog, constraint: Constraint): string {
  switch (constraint.type) {
    case 'topic':
      return `topic:${constraint.topic.name}`;
    case 'person':
      return `person:${constraint.name}`;
    case 'title':
      return `title:${catalog.titles[constraint.titleIndex].id}`;
    case 'unlistedTitle':
      return `unlistedTitle:${constraint.label.name} ${constraint.label.year}`;
    case 'region':
      return constraint.isNegated ? `region:${constraint.region.label}` : 'region';
    default:
      return constraint.type;
  }
}

/** Returns "a, b or c". */
export function formatAlternatives(items: string[]): string {
  return ALTERNATIVES_FORMAT.format(items);
}

function formatYears({min, max}: RangeConstraint): string {
  if (min === null) {
    return `Before ${(max ?? 0) + 1}`;
  }
  if (max === null) {
    return min % 5 === 1 ? `After ${min - 1}` : `${min} or later`;
  }
  if (min === max) {
    return `From ${min}`;
  }
  return min % 10 === 0 && max === min + 9 ? `${min}s` : `${min}–${max}`;
}

function formatRuntime({min, max}: RangeConstraint): string {
  if (max === null) {
    return `${min} min or more`;
  }
  if (min !== null) {
    return `${min}–${max} min`;
  }
  return max % 5 === 4 ? `Under ${max + 1} min` : `Up to ${max} min`;
}

function formatRegion({region, isNegated}: RegionConstraint): string {
  if (!isNegated) {
    return region.label;
  }
  return region === ENGLISH_SPEAKING_REGION ? 'International' : `Not ${region.label}`;
}

function formatExample(name: string, weight: number): string {
  return `${weight < 0 ? 'Not like' : 'Like'} ${name}`;
}

export function getConstraintLabel(catalog: Catalog, constraint: Constraint): string {
  switch (constraint.type) {
    case 'topic':
      return constraint.isNegated
        ? constraint.topic.negatedLabel
        : capitalize(constraint.topic.name);
    case 'person':
      return constraint.isNegated ? `No ${constraint.name}` : constraint.name;
    case 'region':
      return formatRegion(constraint);
    case 'title':
      return formatExample(catalog.titles[constraint.titleIndex].name, constraint.weight);
    case 'unlistedTitle':
      return formatExample(constraint.label.name, constraint.weight);
    case 'words':
      return `“${[...constraint.weightByWord.keys()].slice(0, MAX_LABEL_WORD_COUNT).join(', ')}”`;
    case 'years':
      return formatYears(constraint);
    case 'runtime':
      return formatRuntime(constraint);
    case 'previousPicks':
      return 'Like the last picks';
    case 'kind':
      return constraint.kind === 'movie' ? 'Movies' : 'Series';
    case 'services':
      return `On ${formatAlternatives(constraint.services.map(service => SERVICE_NAMES[service]))}`;
    case 'audience':
      return constraint.maxContentRating === 'G'
        ? 'Rated G'
        : `${constraint.maxContentRating} or milder`;
    case 'rating':
      return `Rated ${constraint.min}+`;
  }
}

/** Stray words of a post only break ties, so they get no chip. */
export function createChips(catalog: Catalog, constraints: readonly Constraint[]): Chip[] {
  return constraints
    .filter(constraint => constraint.type !== 'words' || constraint.isRequired)
    .map(constraint => ({
      id: getConstraintId(catalog, constraint),
      label: getConstraintLabel(catalog, constraint),
    }));
}
