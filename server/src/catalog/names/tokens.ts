import {getNameKey} from './normalize.js';

export interface Token {
  word: string;
  start: number;
  end: number;
  /** The source text between the previous token and this one. */
  gap: string;
  /** Whether the source has a capital here that the start of a sentence does not explain. */
  isCapitalized: boolean;
  isPossessive: boolean;
}

const SOURCE_WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:['‘’ʼ`´]\p{L}+)*|&/gu;
const SENTENCE_END = /[.!?\n]/;

/**
 * Replaces the numbers of "1. Dune 2. Up" with commas of the same length, which keeps all offsets.
 */
function replaceListNumbers(text: string): string {
  if (!/(?:^|\s)1[.)]\s/.test(text)) {
    return text;
  }
  return text.replace(/(?<=^|\s)\d{1,2}[.)](?=\s)/g, marker => ','.padEnd(marker.length));
}

/** Splits prose into the words of `normalizeName`, each with its offsets into `sourceText`. */
export function tokenizeText(sourceText: string): Token[] {
  const text = replaceListNumbers(sourceText);
  // In text typed in capitals or in title case, a capital says nothing.
  const hasLowerCaseWord = /(?:^|\s)(?!(?:an?|and|the|of|in|to)\s)\p{Ll}/u.test(text);
  const tokens: Token[] = [];
  for (const {0: source, index: start} of text.matchAll(SOURCE_WORD)) {
    const word = getNameKey(source);
    if (word === '') {
      continue;
    }
    const gap = text.slice(tokens.at(-1)?.end ?? 0, start);
    const isSentenceStart = tokens.length === 0 || SENTENCE_END.test(gap);
    const hasCapital = hasLowerCaseWord && /^\p{Lu}/u.test(source) && !/^I(?:$|['’])/.test(source);
    const isCapitalized = hasCapital && !isSentenceStart;
    tokens.push({
      word,
      start,
      end: start + source.length,
      gap,
      isCapitalized,
      isPossessive: /['’]s$/i.test(source),
    });
  }
  return tokens;
}

/** A run of tokens, from index `first` to index `last` inclusive. */
export interface Span {
  first: number;
  last: number;
}

export function isOverlapping(a: Span, b: Span): boolean {
  return a.first <= b.last && b.first <= a.last;
}

export function getWords(tokens: Token[], {first, last}: Span): string[] {
  return tokens.slice(first, last + 1).map(token => token.word);
}
