import type {Catalog} from '../../../catalog/catalog.js';
import {getWordRarity} from '../../../catalog/names/wordRarity.js';
import {extractTerms} from '../../../ranking/indexing/termIndex.js';
import {getChatIndex} from '../chatIndex.js';
import {getConstraintId, type Constraint, type TopicConstraint} from '../constraints.js';
import type {Topic} from '../lexicon/topic.js';
import {splitClauses, stripMarkup} from './clauses.js';
import {mergeFilters, mergeRegions} from './mergeFilters.js';
import {parseClause, type ParsedClause} from './parseClause.js';
import {findReferences, type ExampleMention} from './references.js';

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
const COMFORT_TOPIC_NAMES = new Set(['feel-good', 'cozy']);
const DISTRESS_TOPIC_NAMES = new Set([
  'depression',
  'mental health',
  'grief',
  'illness',
  'thrilling',
]);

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

/** In "something feel-good for a depressed person", depression is the reason for the request. */
function omitViewerState(topics: TopicConstraint[]): TopicConstraint[] {
  const isSeekingComfort = topics.some(
    ({topic, isNegated}) => !isNegated && COMFORT_TOPIC_NAMES.has(topic.name),
  );
  return topics.filter(
    ({topic, isNegated}) => isNegated || !isSeekingComfort || !DISTRESS_TOPIC_NAMES.has(topic.name),
  );
}

/**
 * A terse message requires its genres and its first topics. The wordier a message, the likelier a topic is
 * incidental: a long post requires only its headline's one genre.
 */
function selectTopics(
  clauses: ParsedClause[],
  {isLongPost, isTerse, hasAlternatives}: MessageShape,
): TopicConstraint[] {
  const topics = omitViewerState(mergeTopics(clauses.flatMap(clause => clause.topics)));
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

/** A title that is both liked and ruled out ("like Dune, but not Dune") is liked. */
function mergeExamples(catalog: Catalog, mentions: ExampleMention[]): Constraint[] {
  const examplesById = new Map<string, ExampleMention['constraint']>();
  for (const {constraint} of mentions) {
    const id = getConstraintId(catalog, constraint);
    if (examplesById.get(id)?.weight !== 1) {
      examplesById.set(id, constraint);
    }
  }
  return [...examplesById.values()];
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

function measureShape(message: string, clauses: ParsedClause[]): MessageShape {
  const wordCount = clauses.reduce((sum, {clause}) => sum + clause.text.split(' ').length, 0);
  const isLongPost =
    wordCount > MAX_SHORT_MESSAGE_WORD_COUNT || (message.includes('\n') && clauses.length > 2);
  return {
    isTerse: !isLongPost && wordCount <= MAX_TERSE_MESSAGE_WORD_COUNT,
    isLongPost,
    hasAlternatives: clauses.some(
      ({topics, people, clause}) =>
        [...topics, ...people].filter(({isNegated}) => !isNegated).length > 1 &&
        clause.text.includes(' or '),
    ),
  };
}

/** Whether `text` presents one of the words as its subject, as in "a thriller about a lighthouse". */
function isSubjectStated(text: string, weightByWord: Map<string, number>): boolean {
  const subject =
    /\b(?:about|involving|featuring|set (?:in|on|at)) (?:an? |the )?(\w+)\b(?! or )/.exec(
      text,
    )?.[1];
  return subject !== undefined && weightByWord.has(subject);
}

/** Only a few words with nothing else, or a stated subject, are sure to describe a plot. */
function areWordsRequired(
  {isTerse, isLongPost}: MessageShape,
  hasOtherConstraints: boolean,
  isSubject: boolean,
): boolean {
  if (hasOtherConstraints) {
    return isTerse && isSubject;
  }
  return isTerse || (!isLongPost && isSubject);
}

/** Reads one message on its own. With `isTitleList`, a bare word may be a title. */
export function parseMessage(
  catalog: Catalog,
  rawMessage: string,
  isTitleList = false,
): ParsedMessage {
  const message = stripMarkup(rawMessage);
  const references = findReferences(catalog, message, isTitleList);

  const clauses = splitClauses(message, references).map(clause =>
    parseClause(clause, references.people, getChatIndex(catalog).latestYear),
  );
  const text = clauses.map(({clause}) => clause.text).join(' ');
  const shape = measureShape(message, clauses);
  const {isLongPost, hasAlternatives} = shape;

  const examples = mergeExamples(catalog, references.examples);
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
      isRequired: areWordsRequired(
        shape,
        constraints.length > 0,
        isSubjectStated(text, weightByWord),
      ),
    });
  }
  return {
    constraints: [...constraints, ...mergeFilters(clauses, topics, isLongPost)],
    text,
    isLongPost,
  };
}
