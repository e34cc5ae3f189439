import type {Catalog} from '../../../catalog/catalog.js';
import {getWordRarity} from '../../../catalog/names/wordRarity.js';
import {extractTerms} from '../../../ranking/indexing/termIndex.js';
import {getChatIndex} from '../chatIndex.js';
import {filterConstraints, type Constraint, type TopicConstraint} from '../constraints.js';
import type {Topic} from '../lexicon/topic.js';
import {splitClauses, type Clause} from './clauses.js';
import {parseClause, type ParsedClause} from './parseClause.js';
import {findReferences} from './references.js';

export interface ParsedMessage {
  constraints: Constraint[];
  /** The normalized clauses, joined by spaces. */
  text: string;
  isLongPost: boolean;
}

interface MessageShape {
  isTerse: boolean;
  isLongPost: boolean;
  /** A clause offers a choice, as in "comedy or horror", so that neither is required. */
  hasAlternatives: boolean;
}

const MAX_TERSE_MESSAGE_WORD_COUNT = 9;
const MAX_SHORT_MESSAGE_WORD_COUNT = 18;
const MAX_TOPIC_COUNT = 8;
/** Few titles carry three given tags, so further topics only order the cards. */
const MAX_REQUIRED_TOPIC_COUNT = 2;
const MAX_WORD_COUNT = 12;
const REPETITION_WEIGHT = 0.4;
const MAX_TOPIC_WEIGHT = 1.6;
const SERIES_TOPICS = ['sitcoms', 'reality TV'];
const FAMILY_TOPIC = 'family viewing';

/** Sums repeated topics. One that is both asked for and ruled out ("horror, but no cheap horror") is asked for. */
function mergeTopics(topics: TopicConstraint[]): TopicConstraint[] {
  const merged = new Map<Topic, TopicConstraint>();
  for (const constraint of topics) {
    const earlier = merged.get(constraint.topic);
    if (!earlier || (earlier.isNegated && !constraint.isNegated && constraint.isRequired)) {
      merged.set(constraint.topic, constraint);
    } else if (!constraint.isNegated) {
      const weight =
        Math.max(earlier.weight, constraint.weight) +
        REPETITION_WEIGHT * Math.min(earlier.weight, constraint.weight);
      merged.set(constraint.topic, {...earlier, weight: Math.min(MAX_TOPIC_WEIGHT, weight)});
    }
  }
  return [...merged.values()];
}

/**
 * A terse message requires its genres and its first topics. The wordier a message, the likelier a topic is
 * incidental: a long post requires only its headline's one genre.
 */
function selectTopics(
  clauses: ParsedClause[],
  {isLongPost, isTerse, hasAlternatives}: MessageShape,
): TopicConstraint[] {
  const topics = mergeTopics(clauses.flatMap(clause => clause.topics));
  const requested = topics
    .filter(({isNegated}) => !isNegated)
    .sort((left, right) => right.weight - left.weight)
    .slice(0, MAX_TOPIC_COUNT);
  const eligible = hasAlternatives
    ? []
    : requested.filter(({isRequired, weight}) => isRequired && (isTerse || weight >= 1));
  const genres = eligible.filter(({topic}) => topic.category === 'genre');
  const others = eligible.filter(({topic}) => topic.category !== 'genre' && topic.isVerifiable);
  const required = isLongPost
    ? genres.slice(0, genres.length === 1 ? 1 : 0)
    : [
        ...genres,
        ...others.slice(0, isTerse ? MAX_REQUIRED_TOPIC_COUNT : Number(genres.length === 0)),
      ];
  return [
    ...requested.map(constraint => ({...constraint, isRequired: required.includes(constraint)})),
    ...topics.filter(({isNegated, topic}) => isNegated && (topic.isVerifiable || !isLongPost)),
  ];
}

/** Combines the filters of one type: services add up, bounds intersect, and two kinds cancel out. */
function mergeFilters(filters: Constraint[]): Constraint[] {
  const merged = filters.filter(({type}) => type === 'audience' || type === 'rating');
  const services = filterConstraints(filters, 'services').flatMap(filter => filter.services);
  if (services.length > 0) merged.push({type: 'services', services: [...new Set(services)]});
  const kinds = filterConstraints(filters, 'kind');
  if (new Set(kinds.map(({kind}) => kind)).size === 1) merged.push(kinds[0]);

  for (const type of ['years', 'runtime'] as const) {
    const ranges = filterConstraints(filters, type);
    const min = ranges.find(range => range.min !== null)?.min ?? null;
    const max = ranges.findLast(range => range.max !== null)?.max ?? null;
    const isContradictory = min !== null && max !== null && min > max;
    if (ranges.length > 0 && !isContradictory) merged.push({type, min, max});
  }
  return merged;
}

/** Several regions are alternatives. In a long post, only those of the headline are required. */
function mergeRegions(clauses: ParsedClause[], isLongPost: boolean): Constraint[] {
  const regions = clauses.flatMap(({filters, weight}) =>
    filterConstraints(filters, 'region').map(region => ({...region, weight})),
  );
  const requested = [
    ...new Set(regions.filter(({isNegated}) => !isNegated).map(({region}) => region)),
  ];
  const merged: Constraint[] = regions.filter(({isNegated}) => isNegated);
  if (requested.length > 0) {
    const weight = Math.max(...regions.map(region => region.weight));
    const region =
      requested.length === 1
        ? requested[0]
        : {
            label: requested.map(({label}) => label).join(' or '),
            pattern: '',
            countries: requested.flatMap(({countries}) => countries),
          };
    merged.push({
      type: 'region',
      region,
      weight,
      isNegated: false,
      isRequired: !isLongPost || weight === 1,
    });
  }
  return merged;
}

function collectWords(catalog: Catalog, clauses: ParsedClause[]): Map<string, number> {
  const weightByWord = new Map<string, number>();
  for (const {words, weight} of clauses) {
    for (const word of words.filter(word =>
      extractTerms(word).some(term => catalog.ranking.terms.idByTerm.has(term)),
    )) {
      weightByWord.set(word, Math.min(MAX_TOPIC_WEIGHT, (weightByWord.get(word) ?? 0) + weight));
    }
  }
  const getSalience = ([word, weight]: [string, number]): number => weight * getWordRarity(word);
  return new Map(
    [...weightByWord]
      .sort((left, right) => getSalience(right) - getSalience(left))
      .slice(0, MAX_WORD_COUNT),
  );
}

/** Adds the filters that a topic implies, unless the message states its own. */
function listImpliedFilters(topics: TopicConstraint[], filters: Constraint[]): Constraint[] {
  const names = topics
    .filter(({isNegated, weight}) => !isNegated && weight >= 1)
    .map(({topic}) => topic.name);
  const implied: Constraint[] = [];
  if (names.includes(FAMILY_TOPIC)) implied.push({type: 'audience', maxContentRating: 'PG'});
  if (names.some(name => SERIES_TOPICS.includes(name)))
    implied.push({type: 'kind', kind: 'series'});
  return implied.filter(({type}) => !filters.some(filter => filter.type === type));
}

function measureShape(
  message: string,
  clauses: Clause[],
  parsedClauses: ParsedClause[],
): MessageShape {
  const wordCount = clauses.reduce((sum, {text}) => sum + text.split(' ').length, 0);
  const isLongPost =
    wordCount > MAX_SHORT_MESSAGE_WORD_COUNT || (message.includes('\n') && clauses.length > 2);
  return {
    isTerse: !isLongPost && wordCount <= MAX_TERSE_MESSAGE_WORD_COUNT,
    isLongPost,
    hasAlternatives: parsedClauses.some(
      ({topics, people}, index) =>
        [...topics, ...people].filter(({isNegated}) => !isNegated).length > 1 &&
        / or /.test(clauses[index].text),
    ),
  };
}

/** Whether `text` presents one of the words as its subject, as in "a thriller about a lighthouse". */
function isSubjectStated(text: string, weightByWord: Map<string, number>): boolean {
  const subject = /\b(?:about|involving|featuring|set (?:in|on|at)) (?:an? |the )?(\w+)/.exec(
    text,
  )?.[1];
  return subject !== undefined && weightByWord.has(subject);
}

/** Reads one message on its own. With `isTitleList`, a bare word may be a title. */
export function parseMessage(
  catalog: Catalog,
  message: string,
  isTitleList = false,
): ParsedMessage {
  const references = findReferences(catalog, message, isTitleList);
  const rawClauses = splitClauses(message, references);
  const clauses = rawClauses.map(clause =>
    parseClause(clause, references.people, getChatIndex(catalog).latestYear),
  );
  const text = rawClauses.map(clause => clause.text).join(' ');
  const shape = measureShape(message, rawClauses, clauses);
  const {isLongPost, hasAlternatives} = shape;

  const examples = references.examples.map(({constraint}) => constraint);
  const topics = selectTopics(clauses, shape);
  const people = clauses
    .flatMap(clause => clause.people)
    .map(person => ({
      ...person,
      isRequired:
        person.isRequired &&
        !hasAlternatives &&
        (!isLongPost || (person.weight === 1 && examples.length === 0)),
    }));
  const filters = mergeFilters(clauses.flatMap(clause => clause.filters));
  const constraints: Constraint[] = [
    ...examples,
    ...people,
    ...topics,
    ...mergeRegions(clauses, isLongPost),
  ];

  const weightByWord = collectWords(catalog, clauses);
  if (weightByWord.size > 0) {
    constraints.push({
      type: 'words',
      weightByWord,
      isRequired:
        !isLongPost &&
        (constraints.length === 0 || (shape.isTerse && isSubjectStated(text, weightByWord))),
    });
  }
  return {
    constraints: [...constraints, ...filters, ...listImpliedFilters(topics, filters)],
    text,
    isLongPost,
  };
}
