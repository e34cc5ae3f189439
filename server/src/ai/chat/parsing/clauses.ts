import {normalizeName, splitWords} from '../../../catalog/names/normalize.js';
import {getWordRarity} from '../../../catalog/names/wordRarity.js';
import {findTopic} from '../lexicon/topicLookup.js';
import type {References} from './references.js';

/**
 * An aside tells of the writer ("I saw it on Netflix in 2019") or of a bonus, and counts little. A
 * concession allows something without asking for it ("subtitles are fine"). Neither becomes a filter.
 */
export type ClauseRole = 'request' | 'aside' | 'concession';

export interface Clause {
  /** Normalized words, with `TITLE_MARKER` for each title and `PERSON_MARKER` and an index for each person. */
  text: string;
  role: ClauseRole;
  /** The clause is in the first line or sentence, which states the request. */
  isHeadline: boolean;
}

// Markers are words that survive normalization and that nobody types.
export const TITLE_MARKER = 'qqtitle';
export const PERSON_MARKER = 'qqperson';

const SENTENCE_END = /[!?\n]+|\.+(?!\d)/;
const CLAUSE_END =
  /[,;:()[\]–—]|\s-\s|\b(?=(?:(?<!(?:any|every|no)thing )but|though|although|however|because|so (?:i|we|now)|and (?:now|i|we|im|want|need)|(?<!not (?:really )?)looking for)\b)/;
const GREETING =
  /^(?:(?:hi|hey|hello|yo|request|suggestions?|help|ok|so|all|guys|everyone|there|reddit)(?: |$))*$/;
/** The commas of "no gore, ghosts or zombies" must not end the negation. */
const NEGATED_LIST =
  /\b(?:no|not|without|nothing|hate|avoid) [\w -]{1,25}(?:, ?(?!(?:no|not|on|in|with|for|from|just|but|and|i|something|preferably|maybe)\b)[\w -]{1,20}){1,5},? (?:or|nor|etc)\b/g;
/** A run of capitalized words, which is a name that no index knows. */
const UNKNOWN_NAME =
  /(?!I['’]|(?:Any|Best|Good|No|Not|Some|Need|Want|Like|Loved?|Liked|Seen|Just|Think|Movies?|Films?|Preferably|Also|Something|More|Nothing)\b)\p{Lu}[\p{Ll}'’]+(?: (?:(?:of|the|in|on|for|a) )*(?!I['’])\p{Lu}[\p{Ll}'’]+)+|(?<= )\p{Lu}\p{Ll}+['’]s(?= (?:movies|films|\d))/gu;
/** A name that continues a list of titles is one, even if it reads as a topic: "Heat and Good Time". */
const LISTED_NAME = new RegExp(
  `(?<=${TITLE_MARKER} +(?:,|and|or|&) )(?!I\\b|No|Please|Preferably)\\p{Lu}\\p{Ll}+(?: (?:(?:of|the|in|or|a) )*\\p{Lu}\\p{Ll}+)+`,
  'gu',
);
const MAX_PROSE_CAPITAL_SHARE = 0.6;
const MAX_DESCRIPTOR_RARITY = 3;

const RELATIVES =
  '(?:wife|husband|girlfriend|boyfriend|gf|bf|partner|mom|mum|mother|dad|father|brother|sister|friend|roommate|son|daughter|family|parents|dog|cat)s?';
const ASIDE = new RegExp(
  [
    `\\b(?:my|our) ${RELATIVES} (?:is|was|are|were|works?|has|had|just|moved|came|got)\\b(?! (?:looking|into|a fan|a big|a huge|obsessed|\\d))`,
    '\\b(?:i am|im|i was|we are|i work as|as) an? (?!(?:\\w+ )?(?:fan|sucker|lover))',
    '\\b(?:i am|im) \\d\\d\\b',
    '^(?:(?:but|so|and) )?(?:(?:i|we|ive|weve) )?(?:(?:have|had|just|recently|first|already|finally) )*(?:saw|seen|watched|rewatched|caught|found(?! footage| family)|finished|binged)\\b',
    '\\b(?:when i was|years ago|i was born|i grew up|i start|i am from|im from|^work (?:in|as|at)|bonus|a plus|welcome|works? too|i live|i work|long time lurker|english is not|sorry for)\\b',
  ].join('|'),
);
const CONCESSION =
  /\b(?:(?:is|are) (?:also |totally |all )?(?:fine|ok|okay|optional)|(?:dont|do not|wouldnt) (?:really )?(?:mind|care(?! for))|open to|(?:fine|ok|okay) with|(?:doesnt|dont|does not|do not) (?:really |necessarily )?(?:matter|have to|need)|not necessarily|not required|anything goes|normally watch|can be|or not$)\b/;

function maskReferences(text: string, {examples, people}: References): string {
  const markers = [
    ...examples.map(({start, end}) => ({start, end, marker: TITLE_MARKER})),
    ...people.map(({start, end}, index) => ({start, end, marker: PERSON_MARKER + index})),
  ].sort((left, right) => right.start - left.start);
  return markers.reduce(
    (masked, {start, end, marker}) => `${masked.slice(0, start)} ${marker} ${masked.slice(end)}`,
    text,
  );
}

/** Removes what a pasted forum post carries besides its words: links, entities and a leading tag. */
export function stripMarkup(message: string): string {
  return message
    .replace(/\[([^\]]*)\] ?\((?:https?:|www\.)[^)]*\)?/g, '"$1"')
    .replace(/(?:https?:\/\/|www\.)\S+/g, ' ')
    .replace(/&amp;/g, '&')
    .replace(/&#(?:39|x27);/g, "'")
    .replace(/&#?\w+;/g, ' ')
    .replace(/^\s*(?:[[(](?:request|suggest\w*|req)[\])]|request ?[:-])/i, '');
}

/** Spells out shorthand, and the symbols that normalization would drop. */
function expandSymbols(text: string): string {
  return text
    .replace(/\bk[ -]?dramas?\b/gi, 'korean series')
    .replace(/\bdocu-?series\b/gi, 'documentary series')
    .replace(/\b(your|their) (?:early |mid |late )?20'?s\b/gi, '$1 twenties')
    .replace(/\bi (?:get )?scared? easily\b/gi, 'not scary')
    .replace(/(?<=[\p{L}\d] *)\((?:19|20)\d\d\)/gu, ' ')
    .replace(/\bshort episodes\b/gi, 'series up to 35 minutes')
    .replace(/\b(?:e\.g|i\.e)\.?/gi, 'like')
    .replace(/\b\d\d? ?(?:\/|out of) ?10'?s\b|\b10 ?(?:\/|out of) ?10\b/gi, 'masterpiece')
    .replace(
      /(?<=\b(?:action|dialog|dialogue|plot|gore|romance|cgi))[ -]heavy\b|\bheavy (?=on\b)/gi,
      '',
    )
    .replace(/<=? ?(?=\d)(?!3\b)/g, ' under ')
    .replace(/>=? ?(?=\d)/g, ' over ')
    .replace(/(?<=\ds?)\+/g, ' or more')
    .replace(/(?<=\d)\.(?=\d)/g, ' point ')
    .replace(/(?<=\d):(?=\d\d)/g, 'h')
    .replace(/(?<=\d) ?[-–] ?(?=\d)/g, ' to ')
    .replace(/(?<=\p{L}) ?\/ ?(?=\p{L})/gu, ' or ');
}

/** People also capitalize "New York", "Amazon Prime" and "Korean Thrillers". */
function isKnownPhrase(name: string): boolean {
  return (
    findTopic(name) !== undefined ||
    splitWords(name).every(
      word => getWordRarity(word) <= MAX_DESCRIPTOR_RARITY || findTopic(word),
    ) ||
    /Hong Kong|New Zealand|South |Latin |Prime|World War/.test(name)
  );
}

function maskUnknownNames(sentence: string, isHeadline: boolean): string {
  const words = sentence.match(/\p{L}+/gu) ?? [];
  const capitalCount = words.filter(word => /^\p{Lu}/u.test(word)).length;
  const masked = sentence.replace(LISTED_NAME, TITLE_MARKER);
  return isHeadline && capitalCount > MAX_PROSE_CAPITAL_SHARE * words.length
    ? masked
    : masked.replace(UNKNOWN_NAME, name => (isKnownPhrase(name) ? name : TITLE_MARKER));
}

function getClauseRole(text: string): ClauseRole {
  if (CONCESSION.test(text)) {
    return 'concession';
  }
  return ASIDE.test(text) ? 'aside' : 'request';
}

export function splitClauses(text: string, references: References): Clause[] {
  return expandSymbols(maskReferences(text, references))
    .split(SENTENCE_END)
    .filter(sentence => !GREETING.test(normalizeName(sentence)))
    .flatMap((sentence, sentenceIndex) =>
      maskUnknownNames(sentence, sentenceIndex === 0)
        .toLowerCase()
        .replace(NEGATED_LIST, list => list.replaceAll(',', ' or '))
        .split(CLAUSE_END)
        .map(normalizeName)
        .filter(clause => clause !== '')
        .map(clause => ({
          text: clause,
          role: getClauseRole(clause),
          isHeadline: sentenceIndex === 0,
        })),
    );
}
