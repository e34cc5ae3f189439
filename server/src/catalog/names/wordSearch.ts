import type {NameIndex} from './nameIndex.js';
import {findTypoMatches} from './typos.js';

/** Independent of the requested limit, so that every page is cut from the same order. */
export const CANDIDATES_PER_SOURCE = 200;
const MIN_PREFIX_LENGTH = 3;
const MIN_TYPO_LENGTH = 4;
/** A word in at most this many names may itself be a typo of a more frequent word. */
const RARE_WORD_TITLE_COUNT = 3;
const OPTIONAL_WORDS = new Set(['the', 'a', 'an', 'and', 'of']);

interface WordQuery {
  /** A padded name matches the word as typed when it contains this string. */
  pattern: string;
  typoPatterns: string[];
  postingLists: number[][];
  titleCount: number;
}

export interface MatchOptions {
  isAllowed: (titleIndex: number) => boolean;
  allowsTypos: boolean;
}

interface WordMatch {
  titleIndex: number;
  typoCount: number;
}

function createWordQuery(
  index: NameIndex,
  word: string,
  isPrefix: boolean,
  allowsTypos: boolean,
): WordQuery {
  const tree = index.titleIndexesByWord;
  const isExpanded = isPrefix && word.length >= MIN_PREFIX_LENGTH;
  const postingLists = isExpanded ? [...tree.atPrefix(word).values()] : [tree.get(word) ?? []];
  const countTitles = (): number => postingLists.reduce((sum, list) => sum + list.length, 0);

  const typoPatterns: string[] = [];
  const mayBeTypo = allowsTypos && word.length >= MIN_TYPO_LENGTH && !/\d/.test(word);
  if (mayBeTypo && countTitles() <= RARE_WORD_TITLE_COUNT) {
    for (const [term, titleIndexes] of findTypoMatches(tree, word)) {
      typoPatterns.push(` ${term} `);
      postingLists.push(titleIndexes);
    }
  }
  return {
    pattern: isPrefix ? ` ${word}` : ` ${word} `,
    typoPatterns,
    postingLists,
    // A short prefix is not expanded, so its posting list is incomplete and must not be scanned
    // first.
    titleCount: isPrefix && !isExpanded ? Infinity : countTitles(),
  };
}

function countTypos(paddedName: string, queries: WordQuery[]): number | null {
  let typoCount = 0;
  for (const {pattern, typoPatterns} of queries) {
    if (paddedName.includes(pattern)) {
      continue;
    }
    if (!typoPatterns.some(typoPattern => paddedName.includes(typoPattern))) {
      return null;
    }
    typoCount++;
  }
  return typoCount;
}

/** Finds names that contain all of `words` in any order. The last word may be incomplete. */
export function findWordMatches(
  index: NameIndex,
  words: string[],
  {isAllowed, allowsTypos}: MatchOptions,
): WordMatch[] {
  const queries = [...new Set(words)]
    .filter(word => !OPTIONAL_WORDS.has(word))
    .map(word => createWordQuery(index, word, word === words.at(-1), allowsTypos));
  if (queries.length === 0) {
    return [];
  }
  const rarest = queries.reduce((a, b) => (b.titleCount < a.titleCount ? b : a));

  const matches: WordMatch[] = [];
  for (const titleIndexes of rarest.postingLists) {
    const maxLength = matches.length + CANDIDATES_PER_SOURCE;
    for (const titleIndex of titleIndexes) {
      const typoCount = countTypos(index.paddedNames[titleIndex], queries);
      if (typoCount !== null && isAllowed(titleIndex)) {
        matches.push({titleIndex, typoCount});
      }
      if (matches.length === maxLength) {
        break;
      }
    }
  }
  return matches;
}
