import type {NameIndex, Person} from './nameIndex.js';
import {splitWords} from './normalize.js';
import {type Span, type Token} from './tokens.js';
import {findTypoMatches} from './typos.js';
import {getWordRarity, isEnglishWord} from './wordRarity.js';

export interface PersonSpan extends Span {
  person: Person;
}

const MAX_NAME_WORD_COUNT = 4;
/**
 * A name made only of words more frequent than this is ordinary prose, unless its owner is well
 * known.
 */
const MIN_NAME_RARITY = 4;
const MIN_SURNAME_RARITY = 5.8;
const MIN_SURNAME_PROMINENCE = 2;
const MIN_CUED_SURNAME_RARITY = 4.6;
const MIN_CUED_SURNAME_PROMINENCE = 0.9;
const MIN_TYPO_WORD_RARITY = 3.2;
const NAME_GAP = /^[ .-]*$/;
const MIN_TYPO_KEY_LENGTH = 8;
const SURNAME_LEADING_WORDS = new Set(['by', 'with', 'starring', 'from', 'director']);
const SURNAME_TRAILING_WORD = /^(?:movies?|films?|flicks?|style|esque|vibes?|brothers|fan)$/;

function getBaseWord({word, isPossessive}: Token): string {
  return isPossessive ? word.slice(0, -1) : word;
}

function findByFullName(index: NameIndex, words: string[]): Person | undefined {
  const key = words.join('');
  const person = index.peopleByKey.get(key);
  if (person) {
    const isPlausible =
      index.wellKnownPeople.has(key) || words.some(word => getWordRarity(word) >= MIN_NAME_RARITY);
    // Keys have no spaces, so "a very" would otherwise equal "Avery".
    const nameWords = splitWords(person.name);
    const isSameName = nameWords.length > 1 && words[0].startsWith(nameWords[0]);
    return isPlausible && isSameName ? person : undefined;
  }
  const mayHaveTypo =
    words.length === 2 &&
    key.length >= MIN_TYPO_KEY_LENGTH &&
    !words.every(isEnglishWord) &&
    words.every(word => getWordRarity(word) > MIN_TYPO_WORD_RARITY);
  if (!mayHaveTypo) {
    return undefined;
  }
  // One typo leaves either the first name or the surname intact.
  const tree = index.wellKnownPeople;
  if (!tree.has(words[1]) && tree.atPrefix(words[0]).keys().next().done) {
    return undefined;
  }
  return [...findTypoMatches(tree, key).values()].at(0)?.[0];
}

/** Sums a person's credits, each weighted by how well known the title is: 1 for the best known. */
function getProminence(index: NameIndex, {titleIndexes}: Person): number {
  return titleIndexes.reduce((sum, titleIndex) => sum + 500 / (500 + index.ranks[titleIndex]), 0);
}

function findBySurname(index: NameIndex, tokens: Token[], tokenIndex: number): Person | undefined {
  const word = getBaseWord(tokens[tokenIndex]);
  const rarity = getWordRarity(word);
  if (rarity < MIN_CUED_SURNAME_RARITY) {
    return undefined;
  }
  const hasCue =
    SURNAME_LEADING_WORDS.has(tokens[tokenIndex - 1]?.word) ||
    SURNAME_TRAILING_WORD.test(tokens[tokenIndex + 1]?.word ?? '');
  if (!hasCue && rarity < MIN_SURNAME_RARITY) {
    return undefined;
  }

  const person = index.wellKnownPeople
    .get(word)
    ?.reduce((a, b) => (getProminence(index, b) > getProminence(index, a) ? b : a));
  const minProminence = hasCue ? MIN_CUED_SURNAME_PROMINENCE : MIN_SURNAME_PROMINENCE;
  return person && getProminence(index, person) >= minProminence ? person : undefined;
}

function findPersonAt(index: NameIndex, tokens: Token[], first: number): PersonSpan | null {
  const words = [tokens[first].word];
  let span: PersonSpan | null = null;
  for (let last = first + 1; last < Math.min(tokens.length, first + MAX_NAME_WORD_COUNT); last++) {
    if (!NAME_GAP.test(tokens[last].gap)) {
      break;
    }
    const person = findByFullName(index, [...words, getBaseWord(tokens[last])]);
    if (person) {
      span = {first, last, person};
    }
    words.push(tokens[last].word);
  }
  if (span) {
    return span;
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
