import type {NameIndex, Person} from './nameIndex.js';
import {splitWords} from './normalize.js';
import {getWords, type Span, type Token} from './tokens.js';
import {findTypoMatches} from './typos.js';
import {getWordRarity, isDescriptor, isEnglishWord} from './wordRarity.js';

export interface PersonSpan extends Span {
  person: Person;
}

const MAX_NAME_WORD_COUNT = 4;
/** A name made only of words more frequent than this is ordinary prose, unless its owner is well known. */
const MIN_NAME_RARITY = 4;
const MIN_SURNAME_RARITY = 4.6;
const MIN_SURNAME_TITLE_COUNT = 3;
const MIN_TYPO_KEY_LENGTH = 8;
const SURNAME_LEADING_WORDS = new Set(['by', 'with', 'starring', 'from', 'director']);
const SURNAME_TRAILING_WORD = /^(?:movies?|films?|flicks?|style|esque|vibes?|brothers|fan)$/;

function findByFullName(index: NameIndex, words: string[]): Person | undefined {
  const key = words.join('');
  const person = index.peopleByKey.get(key);
  if (person) {
    const isPlausible =
      index.wellKnownPeople.has(key) || words.some(word => getWordRarity(word) >= MIN_NAME_RARITY);
    // Joined keys let "a lan" equal "Alan", so the first word must be the person's own.
    return isPlausible && splitWords(person.name)[0].startsWith(words[0]) ? person : undefined;
  }
  const mayHaveTypo =
    words.length === 2 &&
    key.length >= MIN_TYPO_KEY_LENGTH &&
    words.every(word => getWordRarity(word) > 3.2) &&
    !words.every(isEnglishWord);
  if (!mayHaveTypo) return undefined;
  return [...findTypoMatches(index.wellKnownPeople, key).values()].at(0)?.[0];
}

function findBySurname(index: NameIndex, tokens: Token[], tokenIndex: number): Person | undefined {
  const {word} = tokens[tokenIndex];
  if (isDescriptor(word) || getWordRarity(word) < MIN_SURNAME_RARITY) return undefined;
  const hasCue =
    SURNAME_LEADING_WORDS.has(tokens[tokenIndex - 1]?.word) ||
    SURNAME_TRAILING_WORD.test(tokens[tokenIndex + 1]?.word ?? '');
  if (!hasCue && getWordRarity(word) < 6) return undefined;

  const people =
    index.wellKnownPeople.get(word) ?? index.wellKnownPeople.get(word.replace(/s$/, ''));
  const countCredits = (person: Person): number =>
    person.titleIndexes.reduce((sum, titleIndex) => sum + 1 / (500 + index.ranks[titleIndex]), 0);
  const person = people?.reduce((a, b) => (countCredits(b) > countCredits(a) ? b : a));
  return person && (hasCue || person.titleIndexes.length >= MIN_SURNAME_TITLE_COUNT)
    ? person
    : undefined;
}

function findPersonAt(index: NameIndex, tokens: Token[], first: number): PersonSpan | null {
  for (let last = Math.min(tokens.length, first + MAX_NAME_WORD_COUNT) - 1; last > first; last--) {
    if (tokens.slice(first + 1, last + 1).some(token => /[^ .-]/.test(token.gap))) continue;
    const words = getWords(tokens, {first, last});
    const person =
      findByFullName(index, words) ??
      (tokens[last].word.endsWith('s')
        ? findByFullName(index, [...words.slice(0, -1), tokens[last].word.slice(0, -1)])
        : undefined);
    if (person) return {first, last, person};
  }
  const person = findBySurname(index, tokens, first);
  return person ? {first, last: first, person} : null;
}

/** Returns the spans that name a person in full or, for a well-known one, by surname. */
export function findPersonSpans(index: NameIndex, tokens: Token[]): PersonSpan[] {
  const spans: PersonSpan[] = [];
  for (let first = 0; first < tokens.length; first++) {
    const span = findPersonAt(index, tokens, first);
    if (span) {
      spans.push(span);
      first = span.last;
    }
  }
  return spans;
}
