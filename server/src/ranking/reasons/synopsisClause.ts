import {capitalize} from './capitalize.js';

const MIN_CLAUSE_LENGTH = 38;
const MAX_SCANNED_LENGTH = 400;

const ASIDE = /\s*[([][^)\]]*[)\]]/g;
/** A full stop after an initial or a title such as "Dr." ends no sentence. */
const SENTENCE_END = /(?<!\b(?:[A-Z][a-z]{0,2}|vs|Capt|Prof))[.!](?: |$)/;
/** "After a long war, ...", "The film follows ..." */
const LEAD_IN =
  /^(?:(?:When|After|As|While|In|On|During|Set|Based|Inspired|With|Following|Amid)\b[^,]*, )?(?:(?:(?:This|The) (?:[\w-]+ ){1,3})?[Ff]ollows |The (?:true )?story of )?/;
/** An indefinite subject needs no introduction, which a character's name or a pronoun would. */
const INDEFINITE_SUBJECT = /^(?:an?|two|three|four|five|six|seven) /i;
/** The places where a sentence can stop and stay both grammatical and true. */
const CLAUSE_END =
  /[;:]| ?[—–]| --? |,? (?:when|while|until|after|before|only to|in order to|in this|in hopes|despite|as (?:he|she|they))\b|, (?:and|but|who|which|where|then|\w+ing)\b| and (?:\w{3,}s|must|soon) (?=(?:an?|the|to|his|her|their|himself|herself) )/g;
/** Its punctuation would clash with a reason's own, or it only sets the scene. */
const UNQUOTABLE_SENTENCE =
  /[:"“”?…]|\.\.|\.$|^(?:[^A-Z]|It|The (?:year|story (?:is set|takes))|Set |This |Based )/;
const UNFINISHED_CLAUSE =
  /[,"“”?…—]|--|\.\.|\b(?:that|if|plans|who)\b|\b(?:an?|the|of|to|in|on|at|for|with|by|is|are|and|all|even|only|just|\w+ly|\w+ed|years|days|looks?)$/i;

/** The longest opening clause of `synopsis` that stands alone in `maxLength` characters, if any. */
export function extractOpeningClause(synopsis: string, maxLength: number): string | undefined {
  const text = synopsis.slice(0, MAX_SCANNED_LENGTH).replace(/\s+/g, ' ').replace(ASIDE, '').trim();
  const [firstSentence] = text.split(SENTENCE_END, 1);
  const hasUsableLength = ({length}: string): boolean =>
    length >= MIN_CLAUSE_LENGTH && length <= maxLength;
  if (hasUsableLength(firstSentence) && !UNQUOTABLE_SENTENCE.test(firstSentence)) {
    return firstSentence;
  }
  const sentence = firstSentence.replace(LEAD_IN, '');
  if (!INDEFINITE_SUBJECT.test(sentence)) {
    return undefined;
  }
  const clause = [...sentence.matchAll(CLAUSE_END)]
    .map(match => sentence.slice(0, match.index))
    .concat(sentence)
    .filter(hasUsableLength)
    .findLast(option => !UNFINISHED_CLAUSE.test(option));
  return clause && capitalize(clause);
}
