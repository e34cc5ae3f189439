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
import {CANDIDATES_PER_SOURCE, findWordMatches, type MatchOptions} from './wordSearch.js';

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

function scoreCredits(people: Person[], score: number, onScore: ScoreListener): void {
  for (const titleIndex of people.flatMap(person => person.titleIndexes)) {
    onScore(titleIndex, score);
  }
}

function scorePeople(index: NameIndex, words: string[], onScore: ScoreListener): void {
  const key = words.join('');
  const namedPerson = index.peopleByKey.get(key);
  if (namedPerson) {
    scoreCredits([namedPerson], words.length > 1 ? PERSON_SCORE : PARTIAL_PERSON_SCORE, onScore);
  }
  const tree = index.wellKnownPeople;
  const partialMatches =
    key.length < MIN_PERSON_PREFIX_LENGTH ? [tree.get(key) ?? []] : tree.atPrefix(key).values();
  scoreCredits([...partialMatches].flat(), PARTIAL_PERSON_SCORE, onScore);
}

/** Tries the least likely readings, for a query that has found nothing. */
function scoreFallbacks(index: NameIndex, key: string, onScore: ScoreListener): void {
  if (key.length >= MIN_PERSON_TYPO_LENGTH) {
    const people = [...findTypoMatches(index.wellKnownPeople, key).values()].flat();
    scoreCredits(people, PERSON_SCORE, onScore);
  }
  for (const {titleIndex, form} of findDoubleTypoMatches(index.wellKnownAliases, key).flat()) {
    onScore(titleIndex, FORM_SCORES[form] - TYPO_PENALTY);
  }
}

function scoreQuery(
  index: NameIndex,
  words: string[],
  options: MatchOptions,
  onScore: ScoreListener,
): void {
  scoreExactNames(index, words, onScore);
  if (options.allowsTypos) {
    scoreTypos(index, words, onScore);
  }
  scorePrefixes(index, words, options.isAllowed, onScore);
  scorePeople(index, words, onScore);
  const keyLength = words.join('').length;
  for (const match of findWordMatches(index, words, options)) {
    const coverage = Math.min(1, keyLength / index.paddedNames[match.titleIndex].length);
    onScore(match.titleIndex, WORD_SCORE + coverage - match.typoCount * WORD_TYPO_PENALTY);
  }
}

function isWellKnownName(index: NameIndex, words: string[]): boolean {
  return index.wellKnownAliases.get(words.join(''))?.some(({form}) => form === 'full') ?? false;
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

  // A trailing number may belong to the name ("Blade Runner 2049"), so both readings compete.
  const lastWord = words[words.length - 1];
  const hasYear = words.length > 1 && /^(?:19|20)\d\d$/.test(lastWord);
  const nameWords = hasYear ? words.slice(0, -1) : words;
  const allowsTypos = !isWellKnownName(names, words) && !isWellKnownName(names, nameWords);
  const options = {isAllowed, allowsTypos};

  scoreQuery(names, words, options, recordScore);
  if (hasYear) {
    scoreQuery(names, nameWords, options, (titleIndex, score) =>
      recordScore(titleIndex, score - getYearPenalty(titles[titleIndex].year - Number(lastWord))),
    );
  }
  if (scores.size === 0) {
    scoreFallbacks(names, nameWords.join(''), recordScore);
  }

  return Array.from(scores)
    .filter(([titleIndex]) => isAllowed(titleIndex))
    .map(([titleIndex, score]) => ({titleIndex, score: score + getRenown(titles[titleIndex])}))
    .sort((a, b) => b.score - a.score || a.titleIndex - b.titleIndex)
    .slice(0, limit)
    .map(result => result.titleIndex);
}
