import {getWords, type Token} from './tokens.js';

const CONJUNCTIONS = new Set(['and', 'or', 'nor', 'plus', 'also', 'meets', 'vs', 'x']);
/** Words that typically follow a complete title rather than continue a noun phrase. */
const CLAUSE_OPENERS = new Set(
  `but though although with without which where because so was is were are for on from i im ive
  too again already recently yesterday lately last tonight today etc please pls lol any anything
  something what that except only not loved liked hated enjoyed watched seen a now after this`.split(
    /\s+/,
  ),
);
const PUNCTUATION = /[,;:/|()[\]"“”!?.\n•*+–—]|\s-/;
const CUE_WORD_COUNT = 4;

/** Phrases that introduce a title, with their evidence. The first match applies. */
const LEADING_CUES: [RegExp, number][] = [
  [/\b(?:movies?|films?|shows?|series|something|anything|stuff|more|vibes?|ones?) like$/, 4.3],
  [
    /\b(?:similar to|such as|(?:vein|style|vibes?|lines|fan|fans) of|(?:vibes?|feel|feeling|energy|style|tone|way|as \w+) as|ending of|reminds? me of|called)$/,
    4.3,
  ],
  [
    /\b(?:loved|liked|enjoyed|adored|hated|disliked|prefer|watched|rewatched|seen|saw|finished)$/,
    3.6,
  ],
  [/\b(?:binged|watching|fav\w* (?:\w+ )?(?:is|are)|examples?|eg|e g|think)$/, 3],
  [/\b(?:i|we|really|also|dont|didnt|not) (?:like|love|enjoy|hate)$|\b(?:likes|loves)$/, 2.6],
  [/\blike$/, 3],
  [/\b(?:not|no|except|besides|than|meets|between|after|including|the (?:movie|film|show))$/, 1.6],
];
const TRAILING_CUE =
  /^(?:meets|vibes?|esque|trilogy|franchise|saga|type|(?:was|is|were|are) (?:so |really |pretty |both |all )?(?:great|good|amazing|awesome|perfect|my|the best|one of|a masterpiece|boring|awful|terrible|meh|too))\b/;

export function isConjunction(token: Token): boolean {
  return CONJUNCTIONS.has(token.word);
}

/** Whether punctuation or a conjunction precedes the token, or the text starts with it. */
export function isItemStart(tokens: Token[], first: number): boolean {
  return first === 0 || PUNCTUATION.test(tokens[first].gap) || isConjunction(tokens[first - 1]);
}

/** Whether punctuation or a conjunction follows the token, or the text ends with it. */
export function isItemEnd(tokens: Token[], last: number): boolean {
  const next = tokens.at(last + 1);
  return !next || PUNCTUATION.test(next.gap) || isConjunction(next);
}

export function hasTrailingCue(tokens: Token[], last: number): boolean {
  if (last + 1 === tokens.length || PUNCTUATION.test(tokens[last + 1].gap)) {
    return false;
  }
  return TRAILING_CUE.test(
    getWords(tokens, {first: last + 1, last: last + CUE_WORD_COUNT}).join(' '),
  );
}

export function isPhraseEnd(tokens: Token[], last: number): boolean {
  return (
    isItemEnd(tokens, last) ||
    CLAUSE_OPENERS.has(tokens[last + 1].word) ||
    hasTrailingCue(tokens, last)
  );
}

export function getLeadingCueEvidence(tokens: Token[], first: number): number {
  const previousWord = tokens[first - 1]?.word;
  if (/[,.!?]/.test(tokens[first].gap) && previousWord !== 'g' && previousWord !== 'eg') {
    return 0;
  }
  const words = getWords(tokens, {first: Math.max(0, first - CUE_WORD_COUNT), last: first - 1});
  const context = words.join(' ');
  return LEADING_CUES.find(([pattern]) => pattern.test(context))?.[1] ?? 0;
}
