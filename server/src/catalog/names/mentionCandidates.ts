import type {AliasForm} from './aliases.js';
import {getRenown, type Alias, type NamedCatalog, type NameIndex} from './nameIndex.js';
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
const MAX_DELIMITER_COUNT = 2;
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

/** Negative for a famous title. Rank sets the positive range, so a small catalog has no obscure title. */
function getObscurity({titles, names}: NamedCatalog, titleIndex: number): number {
  const rankRatio = Math.max(1, names.ranks[titleIndex] / FAMILIAR_RANK);
  const fame = Math.max(0, getRenown(titles[titleIndex]) - FAMOUS_RENOWN);
  return OBSCURITY_WEIGHT * (Math.log10(rankRatio) - fame);
}

/** Returns, by token index, the words of names that a word outside the dictionary may stand for. */
function findCorrections(index: NameIndex, tokens: Token[]): Map<number, string[]> {
  const corrections = new Map<number, string[]>();
  for (const [tokenIndex, {word}] of tokens.entries()) {
    if (word.length < MIN_TYPO_LENGTH || isEnglishWord(word) || /\d/.test(word)) continue;
    const terms = [...findTypoMatches(index.titleIndexesByWord, word)]
      .filter(
        ([term, [titleIndex]]) =>
          term[0] === word[0] && index.ranks[titleIndex] < MAX_CORRECTED_RANK,
      )
      .sort(([, a], [, b]) => index.ranks[a[0]] - index.ranks[b[0]])
      .slice(0, CORRECTIONS_PER_WORD)
      .map(([term]) => term);
    if (corrections.set(tokenIndex, terms).size === MAX_CORRECTED_WORD_COUNT) break;
  }
  return corrections;
}

function findYearTokenIndex(tokens: Token[], last: number): number | null {
  if (YEAR_PREPOSITIONS.has(tokens[last].word) && tokens[last + 1]?.gap === ' ') return null;
  const tokenIndex = tokens[last + 1]?.word === 'from' ? last + 2 : last + 1;
  const token = tokens.at(tokenIndex);
  return token && /^(?:19|20)\d\d$/.test(token.word) && /^[ ([-]+$/.test(token.gap)
    ? tokenIndex
    : null;
}

function selectAlias({titles}: NamedCatalog, aliases: Alias[]): Alias {
  const getScore = (alias: Alias): number =>
    getRenown(titles[alias.titleIndex]) - FORM_PENALTIES[alias.form];
  const best = aliases.reduce((a, b) => (getScore(b) > getScore(a) ? b : a));
  if (best.form !== 'mainTitle') return best;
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
  // A name spans a delimiter only if it contains one: "I, Robot", but not "up, in the air".
  const delimiters = tokens
    .slice(span.first + 1, span.last + 1)
    .flatMap(token => DELIMITER.exec(token.gap) ?? []);
  const aliases = spelledAliases.filter(alias =>
    delimiters.every(delimiter => titles[alias.titleIndex].name.includes(delimiter)),
  );
  if (aliases.length === 0) return null;

  const yearTokenIndex = findYearTokenIndex(tokens, span.last);
  const year = yearTokenIndex === null ? NaN : Number(tokens[yearTokenIndex].word);
  const datedAliases = [0, 1]
    .map(offset =>
      aliases.filter(({titleIndex}) => Math.abs(titles[titleIndex].year - year) === offset),
    )
    .find(matches => matches.length > 0);
  const {titleIndex, form} = selectAlias(catalog, datedAliases ?? aliases);
  return {
    ...span,
    titleIndex,
    form,
    penalty: penalty + FORM_PENALTIES[form] + getObscurity(catalog, titleIndex),
    yearTokenIndex: datedAliases ? yearTokenIndex : null,
  };
}

/** Returns every span that equals an alias as typed, in canonical spelling or after one correction. */
export function findCandidates(catalog: NamedCatalog, tokens: Token[]): Candidate[] {
  const corrections = findCorrections(catalog.names, tokens);
  const canonicalWords = tokens.map(token => getCanonicalWord(token.word));
  const isDelimited = tokens.map(token => DELIMITER.test(token.gap));
  const candidates: Candidate[] = [];

  function addCandidate(key: string, first: number, last: number, penalty: number): void {
    const aliases = catalog.names.aliasesByKey.get(key);
    const candidate = aliases && createCandidate(catalog, tokens, {first, last}, aliases, penalty);
    if (candidate) candidates.push(candidate);
  }

  for (let first = 0; first < tokens.length; first++) {
    let delimiterCount = 0;
    let key = '';
    let canonicalKey = '';
    let correctedKeys: string[] = [];
    for (let last = first; last < Math.min(tokens.length, first + MAX_NAME_WORD_COUNT); last++) {
      const {word} = tokens[last];
      if (last > first && isDelimited[last] && ++delimiterCount > MAX_DELIMITER_COUNT) break;
      correctedKeys = correctedKeys.map(correctedKey => correctedKey + word);
      for (const term of corrections.get(last) ?? []) correctedKeys.push(key + term);
      key += word;
      canonicalKey += canonicalWords[last];

      if (NON_FINAL_WORDS.has(word)) continue;
      addCandidate(key, first, last, 0);
      if (canonicalKey !== key && canonicalWords[first] !== '' && canonicalWords[last] !== '') {
        addCandidate(canonicalKey, first, last, FORM_PENALTIES.variant);
      }
      for (const correctedKey of correctedKeys)
        addCandidate(correctedKey, first, last, TYPO_PENALTY);
    }
  }
  return candidates;
}
