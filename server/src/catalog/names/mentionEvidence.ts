import type {Candidate} from './mentionCandidates.js';
import {getWords, type Span, type Token} from './tokens.js';
import {getPhraseRarity, getWordRarity, isDescriptor} from './wordRarity.js';

// Evidence is in the unit of word rarity. A candidate is a mention when its evidence reaches the threshold.
export const MENTION_THRESHOLD = 6;
const YEAR_EVIDENCE = 7;
const QUOTE_EVIDENCE = 4.5;
const CAPITAL_EVIDENCE = 2.5;
const LIST_EVIDENCE = 2.5;
const TITLE_LIST_ITEM_EVIDENCE = 9;
const TITLE_LIST_WORD_EVIDENCE = 1.5;
const COMMON_NOUN_PENALTY = 2;
const LONGER_NAME_PENALTY = 4;
const PRONOUN_PENALTY = 2;
const DESCRIPTION_RARITY = 2.5;
const MAX_RARITY = 9;
const CUE_WORD_COUNT = 4;

/** Phrases that introduce a title, with their evidence. The first match applies. */
const LEADING_CUES: [RegExp, number][] = [
  [/\b(?:movies?|films?|shows?|series|something|anything|stuff|more|vibes?|ones?) like$/, 4.3],
  [/\b(?:similar to|such as|(?:vein|style|vibes?|lines|fan|fans) of|vibes? as|called)$/, 4.3],
  [/\b(?:loved|liked|enjoyed|adored|hated|disliked|watched|rewatched|seen|saw|finished)$/, 3.6],
  [/\b(?:binged|watching|favou?rites? (?:\w+ )?(?:is|are)|examples?|eg|e g|think)$/, 3],
  [/\b(?:i|we|really|also|dont|didnt|not) (?:like|love|enjoy|hate)$/, 2.2],
  [/\blike$/, 3],
  [/\b(?:not|no|except|besides|than|meets|between|after|including|the (?:movie|film|show))$/, 1.6],
];
const TRAILING_CUE =
  /^(?:meets|vibes?|esque|trilogy|franchise|saga|(?:was|is) (?:so |really |pretty )?(?:great|good|amazing|awesome|perfect|my|boring|awful|terrible|too))\b/;
const TRAILING_CUE_EVIDENCE = 2;
/** A cue is weaker when the phrase runs on: "like dark" against "like dark comedies". */
const RUN_ON_CUE_FACTOR = 0.3;

const CONJUNCTIONS = new Set(['and', 'or', 'nor', 'plus', 'also', 'meets', 'vs', 'x']);
const CLAUSE_OPENERS = new Set(
  (
    'but though although with without which where because so was is were are for on from i im ive ' +
    'too again already recently yesterday lately last tonight today etc please pls lol any anything ' +
    'something what that except only not loved liked hated enjoyed watched seen a lot now after'
  ).split(' '),
);
const DETERMINERS = new Set(
  'a an my our your his their some any about this that these those very of in being to'.split(' '),
);
const PRONOUNS = new Set(
  'it you me them us him this that one those these they we i everything anything something nothing both all more'.split(
    ' ',
  ),
);
const PUNCTUATION = /[,;:/|()[\]"“”!?.\n•*+–—]|\s-/;

function isPhraseEnd(tokens: Token[], last: number): boolean {
  const next = tokens.at(last + 1);
  return (
    !next ||
    PUNCTUATION.test(next.gap) ||
    CONJUNCTIONS.has(next.word) ||
    CLAUSE_OPENERS.has(next.word)
  );
}

function isPhraseStart(tokens: Token[], first: number): boolean {
  return (
    first === 0 || PUNCTUATION.test(tokens[first].gap) || CONJUNCTIONS.has(tokens[first - 1].word)
  );
}

function getLeadingCueEvidence(tokens: Token[], first: number): number {
  if (/[,.!?]/.test(tokens[first].gap) && tokens[first - 1]?.word !== 'g') return 0;
  const words = getWords(tokens, {first: Math.max(0, first - CUE_WORD_COUNT), last: first - 1});
  const context = words.join(' ');
  return LEADING_CUES.find(([pattern]) => pattern.test(context))?.[1] ?? 0;
}

function getCapitalEvidence(tokens: Token[], {first, last}: Span): number {
  const isJoinedCapital = (tokenIndex: number, gapIndex: number): boolean =>
    tokens[tokenIndex]?.isCapitalized && tokens[gapIndex].gap === ' ';
  if (!tokens[last].isCapitalized && !tokens[first].isCapitalized) return 0;
  // "Dark" inside "Dark City" is part of a name that the catalog lacks.
  if (isJoinedCapital(last + 1, last + 1)) return -LONGER_NAME_PENALTY;
  if (isJoinedCapital(first - 1, first) && tokens[first - 1].word !== 'the') {
    return -LONGER_NAME_PENALTY;
  }
  return tokens[last].isCapitalized ? CAPITAL_EVIDENCE : 0;
}

function isQuoted(text: string, tokens: Token[], {first, last}: Span): boolean {
  return (
    /["“'‘*_]$/.test(tokens[first].gap) && /^[,.!?]?["”'’*_]/.test(text.slice(tokens[last].end))
  );
}

/** Returns how unlikely the words are as ordinary prose. */
export function getSpellingEvidence(words: string[]): number {
  const isDescription =
    words.some(isDescriptor) &&
    words.every(word => isDescriptor(word) || getWordRarity(word) < 2.6);
  const rarity = Math.min(MAX_RARITY, getPhraseRarity(words));
  return isDescription ? Math.min(rarity, DESCRIPTION_RARITY + 0.5 * (words.length - 1)) : rarity;
}

export interface MentionContext {
  text: string;
  tokens: Token[];
  isTitleList: boolean;
}

/** Sums the evidence that a candidate is a title, apart from the titles next to it. */
export function getEvidence(context: MentionContext, candidate: Candidate): number {
  const {text, tokens, isTitleList} = context;
  const {first, last} = candidate;
  const words = getWords(tokens, candidate);
  const isEnd = isPhraseEnd(tokens, last);
  const isStart = isPhraseStart(tokens, first);
  const leadingCue = getLeadingCueEvidence(tokens, first);
  const capital = getCapitalEvidence(tokens, candidate);
  const followingText = getWords(tokens, {first: last + 1, last: last + CUE_WORD_COUNT}).join(' ');
  const hasTrailingCue =
    TRAILING_CUE.test(followingText) && !PUNCTUATION.test(tokens[last + 1].gap);
  const isPronoun = words.length === 1 && PRONOUNS.has(words[0]) && capital <= 0;

  let evidence = getSpellingEvidence(words) - candidate.penalty;
  // Titles that follow each other with no punctuation look like one longer name.
  evidence += evidence >= MENTION_THRESHOLD && words.length > 1 ? Math.max(0, capital) : capital;
  evidence += leadingCue * (isEnd || hasTrailingCue ? 1 : RUN_ON_CUE_FACTOR);
  if (hasTrailingCue && (isStart || leadingCue > 0)) evidence += TRAILING_CUE_EVIDENCE;
  if (candidate.yearTokenIndex !== null) {
    const isBracketed = /[([]/.test(tokens[candidate.yearTokenIndex].gap);
    evidence += isBracketed ? YEAR_EVIDENCE : YEAR_EVIDENCE / 2;
  }
  if (isQuoted(text, tokens, candidate)) evidence += QUOTE_EVIDENCE;
  if (isPronoun) evidence -= PRONOUN_PENALTY;
  if (!isStart && leadingCue === 0 && DETERMINERS.has(tokens[first - 1].word)) {
    evidence -= COMMON_NOUN_PENALTY;
  }
  if (isTitleList) {
    const isItem = isEnd && (isStart || (leadingCue > 0 && !isPronoun));
    evidence += isItem ? TITLE_LIST_ITEM_EVIDENCE : TITLE_LIST_WORD_EVIDENCE;
  }
  return evidence;
}

export function getLastTokenIndex(candidate: Candidate): number {
  return candidate.yearTokenIndex ?? candidate.last;
}

/** Whether only punctuation or a conjunction lies between two candidates. */
function isNextInList(tokens: Token[], previous: Candidate, next: Candidate): boolean {
  const between = {first: getLastTokenIndex(previous) + 1, last: next.first - 1};
  if (between.first > next.first || between.last - between.first > 1) return false;
  return (
    !/[.!?] /.test(tokens[between.first].gap) &&
    getWords(tokens, between).every(word => CONJUNCTIONS.has(word))
  );
}

/** Returns the evidence that a candidate gains from being listed with accepted mentions. */
export function getListEvidence(
  tokens: Token[],
  candidate: Candidate,
  mentions: Candidate[],
): number {
  const followsMention = mentions.some(mention => isNextInList(tokens, mention, candidate));
  const precedesMention = mentions.some(mention => isNextInList(tokens, candidate, mention));
  const isDelimited =
    (isPhraseStart(tokens, candidate.first) ||
      getLeadingCueEvidence(tokens, candidate.first) > 0) &&
    isPhraseEnd(tokens, getLastTokenIndex(candidate));
  if (followsMention && precedesMention) return LIST_EVIDENCE * (isDelimited ? 2.5 : 1);
  if (!followsMention && !precedesMention) return 0;
  return LIST_EVIDENCE * (isDelimited ? 1.2 : 0.5);
}
