import type {AliasForm} from './aliases.js';
import {
  getRenown,
  PREFIX_LENGTHS,
  type NamedCatalog,
  type NameIndex,
  type Person,
} from './nameIndex.js';
import {listKeys, splitWords} from './normalize.js';
import {findDoubleTypoMatches, findTypoMatches} from './typos.js';
import {findWordMatches} from './wordSearch.js';

// A title's score is its match score plus its renown, so one point is worth ten times the votes.
const FORM_SCORES: Record<AliasForm, number> = {
  full: 10,
  variant: 8.8,
  articleless: 8.5,
  abbreviation: 8.5,
  mainTitle: 7.5,
  subtitle: 7,
};
const OMITTED_SPACE_PENALTY = 0.5;
const ADDED_SPACE_PENALTY = 1.8;
const PREFIX_PENALTY = 3.5;
const PREFIX_COVERAGE_WEIGHT = 0.3;
const TYPO_PENALTY = 3.7;
const UNLIKELY_EDIT_PENALTY = 0.6;
const WORD_SCORE = 4;
const WORD_TYPO_PENALTY = 1.5;
const PERSON_SCORE = 8;
const PARTIAL_PERSON_SCORE = 4;
const ADJACENT_YEAR_PENALTY = 2.5;
const OTHER_YEAR_PENALTY = 5;

/** Independent of `limit`, so that every page is cut from the same order. */
const CANDIDATES_PER_SOURCE = 200;
const MIN_PERSON_PREFIX_LENGTH = 5;
const MIN_PERSON_TYPO_LENGTH = 6;

type TitleFilter = (titleIndex: number) => boolean;
type ScoreListener = (titleIndex: number, score: number) => void;

function scoreExactNames(index: NameIndex, words: string[], onScore: ScoreListener): void {
  const paddedQuery = ` ${words.join(' ')} `;
  // People leave spaces out far more often than they add them: "the m" is hardly "Them".
  const spacingPenalty = words.length > 1 ? ADDED_SPACE_PENALTY : OMITTED_SPACE_PENALTY;
  for (const [position, key] of listKeys(words).entries()) {
    for (const {titleIndex, form} of index.aliasesByKey.get(key) ?? []) {
      const isRespelled = form === 'full' && index.paddedNames[titleIndex] !== paddedQuery;
      const score = Math.min(FORM_SCORES[form], position > 0 ? FORM_SCORES.variant : Infinity);
      onScore(titleIndex, score - (isRespelled && position === 0 ? spacingPenalty : 0));
    }
  }
}

function getTypoPenalty(typed: string, key: string): number {
  // One edit in a short name is as likely to be a different word as a typo.
  const shortNamePenalty = Math.max(0, 6 - key.length) / 2;
  // A dropped or swapped letter can happen in one way, a wrong letter in 25.
  const hasWrongLetter =
    key.length <= typed.length && [...typed].some(letter => !key.includes(letter));
  const unlikelyEditCount = Number(hasWrongLetter) + Number(typed[0] !== key[0]);
  return TYPO_PENALTY + shortNamePenalty + unlikelyEditCount * UNLIKELY_EDIT_PENALTY;
}

function scoreTypos(index: NameIndex, words: string[], onScore: ScoreListener): void {
  const key = words.join('');
  const hasUnknownWord = words.some(word => !index.titleIndexesByWord.has(word));
  if (index.wellKnownAliases.get(key)?.some(alias => alias.form === 'full')) {
    return;
  }
  for (const [aliasKey, aliases] of findTypoMatches(index.wellKnownAliases, key)) {
    const penalty = getTypoPenalty(key, aliasKey) + (hasUnknownWord ? 0 : UNLIKELY_EDIT_PENALTY);
    for (const {titleIndex, form} of aliases) {
      onScore(titleIndex, FORM_SCORES[form] - penalty);
    }
  }
}

function scorePrefixes(
  index: NameIndex,
  words: string[],
  isAllowed: TitleFilter,
  onScore: ScoreListener,
): void {
  const key = words.join('');
  const paddedPrefix = ` ${words.join(' ')}`;
  const bucketKey = key.slice(
    0,
    PREFIX_LENGTHS.find(length => length <= key.length),
  );
  let candidateCount = 0;
  for (const alias of index.aliasesByPrefix.get(bucketKey) ?? []) {
    if (!alias.key.startsWith(key) || !isAllowed(alias.titleIndex)) {
      continue;
    }
    const coverage = (PREFIX_COVERAGE_WEIGHT * key.length) / alias.key.length;
    const formPenalty = (FORM_SCORES.full - FORM_SCORES[alias.form]) / 2;
    const isRespaced = !index.paddedNames[alias.titleIndex].includes(paddedPrefix);
    const penalty = PREFIX_PENALTY + formPenalty + (isRespaced ? OMITTED_SPACE_PENALTY : 0);
    onScore(alias.titleIndex, FORM_SCORES.full - penalty + coverage);
    if (++candidateCount === CANDIDATES_PER_SOURCE) {
      return;
    }
  }
}

function scorePeople(index: NameIndex, words: string[], onScore: ScoreListener): void {
  function scorePerson(person: Person, score: number): void {
    for (const titleIndex of person.titleIndexes) {
      onScore(titleIndex, score);
    }
  }

  const key = words.join('');
  const namedPerson = index.peopleByKey.get(key);
  if (namedPerson) {
    scorePerson(namedPerson, words.length > 1 ? PERSON_SCORE : PARTIAL_PERSON_SCORE);
  }

  const tree = index.wellKnownPeople;
  const partialMatches =
    key.length < MIN_PERSON_PREFIX_LENGTH ? [tree.get(key) ?? []] : tree.atPrefix(key).values();
  const people = [...partialMatches].flat();
  if (!namedPerson && people.length === 0 && key.length >= MIN_PERSON_TYPO_LENGTH) {
    people.push(...[...findTypoMatches(tree, key).values()].flat());
  }
  for (const person of people) {
    scorePerson(person, PARTIAL_PERSON_SCORE);
  }
}

function scoreQuery(
  index: NameIndex,
  words: string[],
  isAllowed: TitleFilter,
  onScore: ScoreListener,
): void {
  const key = words.join('');
  scoreExactNames(index, words, onScore);
  scoreTypos(index, words, onScore);
  scorePrefixes(index, words, isAllowed, onScore);
  scorePeople(index, words, onScore);
  for (const match of findWordMatches(index, words, isAllowed, CANDIDATES_PER_SOURCE)) {
    const coverage = Math.min(1, key.length / index.paddedNames[match.titleIndex].length);
    onScore(match.titleIndex, WORD_SCORE + coverage - match.typoCount * WORD_TYPO_PENALTY);
  }
}

function getYearPenalty(yearDifference: number): number {
  if (yearDifference === 0) {
    return 0;
  }
  return Math.abs(yearDifference) === 1 ? ADJACENT_YEAR_PENALTY : OTHER_YEAR_PENALTY;
}

/** Returns the indexes of the titles that `query` names, or whose people it names, best first. */
export function searchTitles(
  {titles, names}: NamedCatalog,
  query: string,
  isAllowed: TitleFilter,
  limit: number,
): number[] {
  const words = splitWords(query);
  if (words.length === 0) {
    return [];
  }

  const scores = new Map<number, number>();
  function recordScore(titleIndex: number, score: number): void {
    if (score > (scores.get(titleIndex) ?? -Infinity)) {
      scores.set(titleIndex, score);
    }
  }

  scoreQuery(names, words, isAllowed, recordScore);
  // A trailing number may belong to the name ("Blade Runner 2049"), so both readings compete.
  const lastWord = words[words.length - 1];
  if (words.length > 1 && /^(?:19|20)\d\d$/.test(lastWord)) {
    scoreQuery(names, words.slice(0, -1), isAllowed, (titleIndex, score) =>
      recordScore(titleIndex, score - getYearPenalty(titles[titleIndex].year - Number(lastWord))),
    );
  }

  if (scores.size === 0) {
    for (const alias of findDoubleTypoMatches(names.wellKnownAliases, words.join('')).flat()) {
      recordScore(alias.titleIndex, FORM_SCORES[alias.form]);
    }
  }

  return Array.from(scores)
    .filter(([titleIndex]) => isAllowed(titleIndex))
    .map(([titleIndex, score]) => ({titleIndex, score: score + getRenown(titles[titleIndex])}))
    .sort((a, b) => b.score - a.score || a.titleIndex - b.titleIndex)
    .slice(0, limit)
    .map(result => result.titleIndex);
}
