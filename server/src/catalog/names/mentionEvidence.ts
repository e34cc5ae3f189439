import type {Candidate} from './mentionCandidates.js';
import {
  getLeadingCueEvidence,
  hasTrailingCue,
  isItemEnd,
  isItemStart,
  isPhraseEnd,
} from './phrases.js';
import {getWords, type Span, type Token} from './tokens.js';
import {getPhraseRarity, isEnglishWord} from './wordRarity.js';

// Evidence is in the unit of word rarity. A candidate is a mention once it reaches the threshold.
export const MENTION_THRESHOLD = 6;
const BRACKETED_YEAR_EVIDENCE = 7;
const BARE_YEAR_EVIDENCE = 4;
const QUOTE_EVIDENCE = 4.5;
const CAPITAL_EVIDENCE = 2.5;
const TRAILING_CUE_EVIDENCE = 2.5;
const WHOLE_TEXT_EVIDENCE = 2;
const TITLE_LIST_ITEM_EVIDENCE = 9;
const TITLE_LIST_WORD_EVIDENCE = 1.5;
const COMMON_NOUN_PENALTY = 2;
const LONGER_NAME_PENALTY = 4;
const EMBEDDED_WORD_PENALTY = 1;
const PRONOUN_PENALTY = 2;
/** A cue is weaker when the phrase runs on: "like dark" against "like dark comedies". */
const RUN_ON_CUE_FACTOR = 0.3;

const DETERMINERS = new Set(
  'a an my our your his their some any about this that these those very being'.split(' '),
);
const PRONOUNS = new Set(
  'it you me them us him this that one those these they we i everything anything something nothing none both all more yes no'.split(
    ' ',
  ),
);

export interface MentionContext {
  text: string;
  tokens: Token[];
  isTitleList: boolean;
}

export interface ScoredCandidate extends Candidate {
  /** The evidence for the title, apart from the list that it stands in. */
  evidence: number;
  /** Whether the words form a phrase of their own rather than part of a longer one. */
  isDelimited: boolean;
}

function getCapitalEvidence(tokens: Token[], {first, last}: Span): number {
  const isJoinedCapital = (tokenIndex: number, gapIndex: number): boolean =>
    tokens[tokenIndex]?.isCapitalized && tokens[gapIndex].gap === ' ';
  if (!tokens[last].isCapitalized && !tokens[first].isCapitalized) {
    return 0;
  }
  // "Dark" inside "Dark City" is part of a name that the catalog lacks.
  if (
    isJoinedCapital(last + 1, last + 1) ||
    (isJoinedCapital(first - 1, first) && tokens[first - 1].word !== 'the')
  ) {
    return -LONGER_NAME_PENALTY;
  }
  return tokens[last].isCapitalized ? CAPITAL_EVIDENCE : 0;
}

/** Detects "silence" in "silence of the lambs", for a catalog that lacks the longer name. */
function startsLongerName(tokens: Token[], {first, last}: Span): boolean {
  if (first !== last || tokens[last + 1]?.gap !== ' ' || !isEnglishWord(tokens[last].word)) {
    return false;
  }
  return /^(?:of \w+|for a)$/.test(getWords(tokens, {first: last + 1, last: last + 2}).join(' '));
}

function getPunctuationEvidence({text, tokens}: MentionContext, candidate: Candidate): number {
  const {first, last, yearTokenIndex} = candidate;
  if (yearTokenIndex !== null) {
    return /[([]/.test(tokens[yearTokenIndex].gap) ? BRACKETED_YEAR_EVIDENCE : BARE_YEAR_EVIDENCE;
  }
  const isQuoted =
    /["“'‘*_]$/.test(tokens[first].gap) && /^[,.!?]?["”'’*_]/.test(text.slice(tokens[last].end));
  if (isQuoted) {
    return QUOTE_EVIDENCE;
  }
  return first === 0 && last === tokens.length - 1 ? WHOLE_TEXT_EVIDENCE : 0;
}

export function scoreCandidate(context: MentionContext, candidate: Candidate): ScoredCandidate {
  const {tokens, isTitleList} = context;
  const {first, last, yearTokenIndex} = candidate;
  const words = getWords(tokens, candidate);
  const leadingCueEvidence = getLeadingCueEvidence(tokens, first);
  const isStart = isItemStart(tokens, first) || leadingCueEvidence > 0;
  const isEnd = isPhraseEnd(tokens, yearTokenIndex ?? last);
  const capitalEvidence = getCapitalEvidence(tokens, candidate);
  const isPronoun = words.length === 1 && PRONOUNS.has(words[0]) && capitalEvidence <= 0;

  let evidence = getPhraseRarity(words) - candidate.penalty;
  // Distinctive names next to each other with no punctuation are not one longer name.
  const isDistinctive = evidence >= MENTION_THRESHOLD && words.length > 1;
  evidence += isDistinctive ? Math.max(0, capitalEvidence) : capitalEvidence;
  evidence += leadingCueEvidence * (isEnd ? 1 : RUN_ON_CUE_FACTOR);
  evidence += getPunctuationEvidence(context, candidate);
  if (isStart && hasTrailingCue(tokens, last) && !isPronoun) {
    evidence += TRAILING_CUE_EVIDENCE;
  }
  if (!isStart && DETERMINERS.has(tokens[first - 1].word)) {
    evidence -= COMMON_NOUN_PENALTY;
  }
  const isEmbeddedWord = !isStart && words.length === 1 && capitalEvidence === 0;
  if (isEmbeddedWord && isEnglishWord(words[0])) {
    evidence -= EMBEDDED_WORD_PENALTY;
  }
  if (startsLongerName(tokens, candidate)) {
    evidence -= LONGER_NAME_PENALTY;
  }
  if (isPronoun) {
    evidence -= PRONOUN_PENALTY;
  }

  // "and it was great" and "loved it" are prose, whereas ", it," is an item.
  const isDelimited = isPronoun
    ? isItemStart(tokens, first) && (isItemEnd(tokens, last) || words[0] !== 'it') && isEnd
    : isStart && isEnd;
  if (isTitleList) {
    evidence += isDelimited ? TITLE_LIST_ITEM_EVIDENCE : TITLE_LIST_WORD_EVIDENCE;
  }
  return {...candidate, evidence, isDelimited};
}
