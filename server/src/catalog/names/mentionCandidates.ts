import type {AliasForm} from './aliases.js';
import {
  getRenown,
  KEY_HEAD_LENGTH,
  type Alias,
  type NamedCatalog,
  type NameIndex,
} from './nameIndex.js';
import {getCanonicalWord} from './normalize.js';
import type {Span, Token} from './tokens.js';
import {findTypoMatches} from './typos.js';
import {isEnglishWord} from './wordRarity.js';

/** A span that is spelled like a title. Its context decides whether it is one. */
export interface Candidate extends Span {
  titleIndex: number;
  form: AliasForm;
  /** The evidence against the title, from its obscurity, the form of the alias and any typo. */
  penalty: number;
  /** The index of the token after the name that holds the title's year. */
  yearTokenIndex: number | null;
}

interface Spelling {
  text: string;
  penalty: number;
}

const FORM_PENALTIES: Record<AliasForm, number> = {
  full: 0,
  variant: 0.3,
  abbreviation: 0,
  articleless: 0.6,
  mainTitle: 0.6,
  subtitle: 2,
};
const TYPO_PENALTY = 1;
const MAX_NAME_WORD_COUNT = 15;
/** Bounds the respelled words of one name, and with them the number of keys tried. */
const MAX_RESPELLED_WORD_COUNT = 2;
const MIN_TYPO_LENGTH = 5;
const MAX_CORRECTED_WORD_COUNT = 8;
const MAX_CORRECTED_RANK = 6000;
const CORRECTIONS_PER_WORD = 3;
/** Titles up to this rank are all taken to be familiar. */
const FAMILIAR_RANK = 600;
const FAMOUS_RENOWN = Math.log10(150_000);
const OBSCURITY_WEIGHT = 1.6;
/** A franchise's first part stands for it if it has at least a quarter of the top part's votes. */
const FRANCHISE_RENOWN_GAP = Math.log10(4);
const YEAR_PREPOSITIONS = new Set([
  'after',
  'before',
  'since',
  'from',
  'in',
  'around',
  'until',
  'between',
]);
const NON_FINAL_WORDS = new Set(['the', 'and', 'or', 'but', 'my']);
const DELIMITER = /[,;/|()[\]"“”!?\n]|\.(?=\s)/;

export function getLastTokenIndex(candidate: Candidate): number {
  return candidate.yearTokenIndex ?? candidate.last;
}

/**
 * Negative for a famous title. Rank sets the positive range, so a small catalog has no obscure
 * title.
 */
function getObscurity({titles, names}: NamedCatalog, titleIndex: number): number {
  const rankRatio = Math.max(1, names.ranks[titleIndex] / FAMILIAR_RANK);
  const fame = Math.max(0, getRenown(titles[titleIndex]) - FAMOUS_RENOWN);
  return OBSCURITY_WEIGHT * (Math.log10(rankRatio) - fame);
}

/** Returns the words of well-known names that `word`, if it is no known word, may be a typo of. */
function findCorrections(index: NameIndex, word: string): string[] {
  const isWellKnown = ([titleIndex]: number[]): boolean =>
    index.ranks[titleIndex] < MAX_CORRECTED_RANK;
  if (isWellKnown(index.titleIndexesByWord.get(word) ?? [])) {
    return [];
  }
  return [...findTypoMatches(index.titleIndexesByWord, word)]
    .filter(([term, titleIndexes]) => term[0] === word[0] && isWellKnown(titleIndexes))
    .sort(([, a], [, b]) => index.ranks[a[0]] - index.ranks[b[0]])
    .slice(0, CORRECTIONS_PER_WORD)
    .map(([term]) => term);
}

/** Returns, by token, the spellings to try: as typed, canonical and corrected. */
function listSpellings(index: NameIndex, tokens: Token[]): Spelling[][] {
  let correctedWordCount = 0;
  return tokens.map(({word}) => {
    const spellings = [{text: word, penalty: 0}];
    const canonicalWord = getCanonicalWord(word);
    if (canonicalWord !== word) {
      spellings.push({text: canonicalWord, penalty: FORM_PENALTIES.variant});
    }
    const mayBeTypo = word.length >= MIN_TYPO_LENGTH && !isEnglishWord(word) && !/\d/.test(word);
    if (mayBeTypo && correctedWordCount++ < MAX_CORRECTED_WORD_COUNT) {
      for (const text of findCorrections(index, word)) {
        spellings.push({text, penalty: TYPO_PENALTY});
      }
    }
    return spellings;
  });
}

function findYearTokenIndex(tokens: Token[], last: number): number | null {
  if (YEAR_PREPOSITIONS.has(tokens[last].word) && tokens[last + 1]?.gap === ' ') {
    return null;
  }
  const tokenIndex = tokens[last + 1]?.word === 'from' ? last + 2 : last + 1;
  const token = tokens.at(tokenIndex);
  return token && /^(?:19|20)\d\d$/.test(token.word) && /^[ ([-]+$/.test(token.gap)
    ? tokenIndex
    : null;
}

/** Returns the aliases of titles from `year` or, failing that, from a year next to it. */
function filterByYear({titles}: NamedCatalog, aliases: Alias[], year: number): Alias[] | undefined {
  return [0, 1]
    .map(gap => aliases.filter(({titleIndex}) => Math.abs(titles[titleIndex].year - year) === gap))
    .find(matches => matches.length > 0);
}

function selectAlias({titles}: NamedCatalog, aliases: Alias[]): Alias {
  const getScore = (alias: Alias): number =>
    getRenown(titles[alias.titleIndex]) - FORM_PENALTIES[alias.form];
  const best = aliases.reduce((a, b) => (getScore(b) > getScore(a) ? b : a));
  if (best.form !== 'mainTitle') {
    return best;
  }
  return aliases
    .filter(alias => getScore(best) - getScore(alias) < FRANCHISE_RENOWN_GAP)
    .reduce((a, b) => (titles[b.titleIndex].year < titles[a.titleIndex].year ? b : a));
}

function createCandidate(
  catalog: NamedCatalog,
  tokens: Token[],
  span: Span,
  spelledAliases: Alias[],
  penalty: number,
): Candidate | null {
  const {titles} = catalog;
  let aliases = spelledAliases;
  // A name spans a delimiter only if it contains one: "I, Robot", but not "up, in the air".
  for (let tokenIndex = span.first + 1; tokenIndex <= span.last; tokenIndex++) {
    const delimiter = DELIMITER.exec(tokens[tokenIndex].gap)?.[0];
    if (delimiter) {
      aliases = aliases.filter(alias => titles[alias.titleIndex].name.includes(delimiter));
    }
  }
  if (aliases.length === 0) {
    return null;
  }

  const yearTokenIndex = findYearTokenIndex(tokens, span.last);
  const datedAliases =
    yearTokenIndex === null
      ? undefined
      : filterByYear(catalog, aliases, Number(tokens[yearTokenIndex].word));
  const {titleIndex, form} = selectAlias(catalog, datedAliases ?? aliases);
  return {
    first: span.first,
    last: span.last,
    titleIndex,
    form,
    penalty: penalty + FORM_PENALTIES[form] + getObscurity(catalog, titleIndex),
    yearTokenIndex: datedAliases ? yearTokenIndex : null,
  };
}

/** Returns every span that equals an alias in one of the spellings of its words. */
export function findCandidates(catalog: NamedCatalog, tokens: Token[]): Candidate[] {
  const {aliasesByKey, keyHeads} = catalog.names;
  const spellings = listSpellings(catalog.names, tokens);
  const candidates: Candidate[] = [];

  function extendKey(prefix: Spelling, respelledCount: number, first: number, last: number): void {
    if (last === tokens.length || last - first === MAX_NAME_WORD_COUNT) {
      return;
    }
    for (const {text, penalty: wordPenalty} of spellings[last]) {
      const key = prefix.text + text;
      const penalty = prefix.penalty + wordPenalty;
      const count = wordPenalty > 0 ? respelledCount + 1 : respelledCount;
      if (key === '' || count > MAX_RESPELLED_WORD_COUNT) {
        continue;
      }
      const hasNewHead = prefix.text.length < KEY_HEAD_LENGTH && key.length >= KEY_HEAD_LENGTH;
      if (hasNewHead && !keyHeads.has(key.slice(0, KEY_HEAD_LENGTH))) {
        continue;
      }

      const aliases = text !== '' && !NON_FINAL_WORDS.has(text) && aliasesByKey.get(key);
      const candidate =
        aliases && createCandidate(catalog, tokens, {first, last}, aliases, penalty);
      if (candidate) {
        candidates.push(candidate);
      }
      extendKey({text: key, penalty}, count, first, last + 1);
    }
  }

  for (let first = 0; first < tokens.length; first++) {
    extendKey({text: '', penalty: 0}, 0, first, first);
  }
  return candidates;
}
