import type {AliasForm} from './aliases.js';
import {
  getRenown,
  PREFIX_LENGTHS,
  type NamedCatalog,
  type NameIndex,
  type Person,
} from './nameIndex.js';
import {listKeys, splitWords} from './normalize.js';
import {findTypoMatches} from './typos.js';
import {findWordMatches} from './wordSearch.js';

// A title's score is its match score plus its renown, so one point is worth ten times the votes.
const FORM_SCORES: Record<AliasForm, number> = {
  full: 10,
  variant: 9,
  articleless: 8.5,
  abbreviation: 8.5,
  mainTitle: 7.5,
  subtitle: 7,
};
const SAME_SPACING_BONUS = 0.5;
const PREFIX_PENALTY = 4;
const TYPO_PENALTY = 3.5;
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

function scoreWholeNames(index: NameIndex, words: string[], onScore: ScoreListener): void {
  const paddedQuery = ` ${words.join(' ')} `;
  for (const [position, key] of listKeys(words).entries()) {
    for (const {titleIndex, form} of index.aliasesByKey.get(key) ?? []) {
      const score = Math.min(FORM_SCORES[form], position > 0 ? FORM_SCORES.variant : Infinity);
      const bonus = index.paddedNames[titleIndex] === paddedQuery ? SAME_SPACING_BONUS : 0;
      onScore(titleIndex, score + bonus);
    }
  }
  for (const aliases of findTypoMatches(index.wellKnownAliases, words.join('')).values()) {
    for (const {titleIndex, form, key} of aliases) {
      // One edit in a short name is as likely to be a different word as a typo.
      const shortNamePenalty = Math.max(0, 6 - key.length) / 2;
      onScore(titleIndex, FORM_SCORES[form] - TYPO_PENALTY - shortNamePenalty);
    }
  }
}

function scorePrefixes(
  index: NameIndex,
  key: string,
  isAllowed: TitleFilter,
  onScore: ScoreListener,
): void {
  const bucketKey = key.slice(
    0,
    PREFIX_LENGTHS.find(length => length <= key.length),
  );
  let candidateCount = 0;
  for (const alias of index.aliasesByPrefix.get(bucketKey) ?? []) {
    if (!alias.key.startsWith(key) || !isAllowed(alias.titleIndex)) continue;
    const coverage = key.length / alias.key.length;
    const formPenalty = (FORM_SCORES.full - FORM_SCORES[alias.form]) / 2;
    onScore(alias.titleIndex, FORM_SCORES.full - formPenalty - PREFIX_PENALTY + coverage);
    if (++candidateCount === CANDIDATES_PER_SOURCE) return;
  }
}

function scorePeople(index: NameIndex, words: string[], onScore: ScoreListener): void {
  function scorePerson(person: Person, score: number): void {
    for (const titleIndex of person.titleIndexes) onScore(titleIndex, score);
  }

  const key = words.join('');
  const namedPerson = index.peopleByKey.get(key);
  if (namedPerson) scorePerson(namedPerson, words.length > 1 ? PERSON_SCORE : PARTIAL_PERSON_SCORE);

  const tree = index.wellKnownPeople;
  const partialMatches =
    key.length < MIN_PERSON_PREFIX_LENGTH ? [tree.get(key) ?? []] : tree.atPrefix(key).values();
  const people = [...partialMatches].flat();
  if (!namedPerson && people.length === 0 && key.length >= MIN_PERSON_TYPO_LENGTH) {
    people.push(...[...findTypoMatches(tree, key).values()].flat());
  }
  for (const person of people) scorePerson(person, PARTIAL_PERSON_SCORE);
}

function scoreQuery(
  index: NameIndex,
  words: string[],
  isAllowed: TitleFilter,
  onScore: ScoreListener,
): void {
  const key = words.join('');
  scoreWholeNames(index, words, onScore);
  scorePrefixes(index, key, isAllowed, onScore);
  scorePeople(index, words, onScore);
  for (const match of findWordMatches(index, words, isAllowed, CANDIDATES_PER_SOURCE)) {
    const coverage = Math.min(1, key.length / index.paddedNames[match.titleIndex].length);
    onScore(match.titleIndex, WORD_SCORE + coverage - match.typoCount * WORD_TYPO_PENALTY);
  }
}

function getYearPenalty(yearDifference: number): number {
  if (yearDifference === 0) return 0;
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
  if (words.length === 0) return [];

  const scores = new Map<number, number>();
  function recordScore(titleIndex: number, score: number): void {
    if (score > (scores.get(titleIndex) ?? -Infinity)) scores.set(titleIndex, score);
  }

  scoreQuery(names, words, isAllowed, recordScore);
  // A trailing number may belong to the name ("Blade Runner 2049"), so both readings compete.
  const lastWord = words[words.length - 1];
  if (words.length > 1 && /^(?:19|20)\d\d$/.test(lastWord)) {
    scoreQuery(names, words.slice(0, -1), isAllowed, (titleIndex, score) =>
      recordScore(titleIndex, score - getYearPenalty(titles[titleIndex].year - Number(lastWord))),
    );
  }

  return Array.from(scores)
    .filter(([titleIndex]) => isAllowed(titleIndex))
    .map(([titleIndex, score]) => ({titleIndex, score: score + getRenown(titles[titleIndex])}))
    .sort((a, b) => b.score - a.score || a.titleIndex - b.titleIndex)
    .slice(0, limit)
    .map(result => result.titleIndex);
}
