import type {PersonMention} from '../../../catalog/names/mentions.js';
import {getWordRarity} from '../../../catalog/names/wordRarity.js';
import type {Constraint, PersonConstraint, TopicConstraint} from '../constraints.js';
import {REQUEST_WORDS} from '../lexicon/requestWords.js';
import {matchTopics} from '../lexicon/topicLookup.js';
import {PERSON_MARKER, TITLE_MARKER, type Clause} from './clauses.js';
import {CONSUMED_MARKER, extractFilters} from './filterRules.js';
import {isDoubtfulPhrase, isNegatedPhrase, isQualifiedPhrase, NEGATED_MARKER} from './negation.js';

export interface ParsedClause {
  filters: Constraint[];
  topics: TopicConstraint[];
  people: PersonConstraint[];
  /** The remaining words that may describe a plot. */
  words: string[];
  weight: number;
  clause: Clause;
}

const BODY_WEIGHT = 0.7;
const MIN_PLOT_WORD_RARITY = 3.5;
const ASIDE_WEIGHT = 0.25;
const NUMBER_OR_ADVERB = /^\d|.{4}ly$/;
const INFLECTION = /(?<=.{2})(?:e?s|ed|ing)$/;
const MARKER = new RegExp(
  `^(?:${[TITLE_MARKER, PERSON_MARKER, CONSUMED_MARKER, NEGATED_MARKER].join('|')})`,
);
/** "My sister" is company on the sofa, not a subject. */
const COMPANION =
  /\b(?:my|our) (?:\w+ )?(?:mother|father|sisters|brothers|siblings?|dog|pet|best friend|teacher|professor|school|college|therapist|doctor|office|coworkers?)\b|\b(?:im|i am|i was|i get|we are) (?:so |really |a bit |kinda |just )?(?:obsessed|thinking|talking|confused|terrified|dying|trapped|stuck in)\b|\bstop thinking\b/g;
/** Where and why the writer watches is no subject either. */
const OCCASION = new RegExp(
  `(?<=(?:${TITLE_MARKER}|\\bit) )on (?:a|the) (?:plane|train)\\b|\\b(?:for|in) (?:a|my|our) (?:\\w+ ){0,2}(?:class|course|project|essay)\\b`,
  'g',
);
const STYLE_CUE_BEFORE =
  /\b(?:like|similar to|style of|vein of|think|love|adore|fan of|seen|watched)(?: \w+){0,2} ?$/;
const STYLE_CUE_AFTER = /^(?:s )?(?:style|esque|ish|like|vibes?|type)\b/;

function getClauseWeight({role, isHeadline, text}: Clause): number {
  // "I just watched a great heist movie" does describe what is wanted.
  const isAboutViewing = role === 'aside' && /\b(?:saw|seen|watched|finished|binged)\b/.test(text);
  if (role === 'aside' && !isAboutViewing) {
    return ASIDE_WEIGHT;
  }
  return isHeadline ? 1 : BODY_WEIGHT;
}

/** Reads the topics and people of `words`, and replaces each with a marker. */
function extractSubjects(
  words: string[],
  clause: Clause,
  mentions: PersonMention[],
): Pick<ParsedClause, 'topics' | 'people'> {
  const topicMatches = new Map(matchTopics(words).map(match => [match.start, match]));
  const topics: TopicConstraint[] = [];
  const people: PersonConstraint[] = [];

  for (const [start, word] of words.entries()) {
    const match = topicMatches.get(start);
    const mention = word.startsWith(PERSON_MARKER)
      ? mentions[Number(word.slice(PERSON_MARKER.length))]
      : undefined;
    if (!match && !mention) {
      continue;
    }
    const end = match?.end ?? start + 1;
    const textBefore = words.slice(0, start).join(' ');
    const textAfter = words.slice(end).join(' ');
    const isNegated = isNegatedPhrase(textBefore, textAfter);
    words.fill(isNegated ? NEGATED_MARKER : CONSUMED_MARKER, start, end);
    if (isNegated ? isQualifiedPhrase(textAfter) : isDoubtfulPhrase(textBefore)) {
      continue;
    }
    const weight = getClauseWeight(clause);
    const isRequest = clause.role === 'request';

    if (match) {
      topics.push({type: 'topic', topic: match.topic, weight, isNegated, isRequired: isRequest});
    } else if (mention) {
      const isStyle = STYLE_CUE_BEFORE.test(textBefore) || STYLE_CUE_AFTER.test(textAfter);
      const {name, titleIndexes} = mention;
      people.push({
        type: 'person',
        name,
        titleIndexes,
        weight,
        isNegated,
        isRequired: isRequest && !isStyle,
      });
    }
  }
  return {topics, people};
}

/** Rates an inflected word by its base form, so that "goes" is as common as "go". */
function getBaseRarity(word: string): number {
  return Math.min(
    ...[word, word.replace(INFLECTION, ''), word.replace(INFLECTION, 'e')].map(getWordRarity),
  );
}

function listPlotWords(words: string[]): string[] {
  return words.filter(
    (word, index) =>
      !REQUEST_WORDS.has(word) &&
      !MARKER.test(word) &&
      !NUMBER_OR_ADVERB.test(word) &&
      getBaseRarity(word) >= MIN_PLOT_WORD_RARITY &&
      !isNegatedPhrase(words.slice(0, index).join(' ')),
  );
}

export function parseClause(
  clause: Clause,
  mentions: PersonMention[],
  latestYear: number,
): ParsedClause {
  if (clause.role === 'concession') {
    return {filters: [], topics: [], people: [], words: [], weight: 0, clause};
  }
  const {filters, remainingText} = extractFilters(clause.text, latestYear);
  const words = remainingText
    .replace(OCCASION, CONSUMED_MARKER)
    .replace(COMPANION, CONSUMED_MARKER)
    .split(' ');
  return {
    filters: clause.role === 'request' ? filters : [],
    ...extractSubjects(words, clause, mentions),
    words: listPlotWords(words),
    weight: getClauseWeight(clause),
    clause,
  };
}
