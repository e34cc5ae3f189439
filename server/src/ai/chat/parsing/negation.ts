const NEGATOR =
  '(?:no|not|non|nothing(?! has)|none|never|without|less|minus|except|excluding|exclude|avoid|avoiding|skip|neither|nor|isnt|arent|dont|doesnt|didnt|cant stand|cant handle|cant do|cant watch|cant read|hates?|hated|dislikes?|(?:tired|sick|instead) of|(?:rather|other) than|(?:anything|everything) but|away from|low on|light on|little to no|too)';
/** Words that may stand between a negator and its object. Any other word ends the negation. */
const FILLER =
  '(?:a|an|as|the|any|too|so|very|really|that|thats|overly|super|much|too many|more|lots?|of|all|big|huge|fan|into|in|on|for|with|about|from|by|starring|directed|to|be|is|are|it|want|wanna|need|like|enjoy|care|looking|interested|mood|keen|(?:to|wanna) (?:watch|see)|have|has|involve|involving|contain|rely|relying|something|anything|movies?|films?|shows?|stuff|excessive|extreme|cheap|gratuitous|especially|particularly|please|or|nor|and|ruledout)';
const NEGATION = new RegExp(`\\b${NEGATOR}(?: ${FILLER}){0,7} ?$`);
/** A negator shortly before a phrase, other than in an idiom such as "not your typical" or "don't know". */
const LOOSE_NEGATION =
  /\b(?:dont|doesnt|didnt|not|no|nothing|arent|isnt|without|hate|(?:tired|sick) of|ruledout or)(?! (?:your|has|afraid|just|only|know|sure|matter|seen|watched|many|enough|idea|typical|the (?:typical|usual))\b)(?: (?!(?:and|with|where|when|who|just|more|only)\b)\w+){0,5} ?$/;
const TRAILING_NEGATION =
  /^ ?(?:free\b|(?:\w+ )?(?:(?:is|are) not|isnt|arent) (?:really )?(?:my|for me|our))/;

/** Stands in for a negated phrase, so that the negation reaches the next item of a list. */
export const NEGATED_MARKER = 'ruledout';
/** "No horror and funny" asks for funny, where "no horror or gore" rules out both. "Non" covers one word. */
const SCOPE_END = new RegExp(
  ` ${NEGATED_MARKER} (?:and|with|for|on|in|from) |\\bnon ${NEGATED_MARKER}(?! (?:n?or)\\b)`,
);
const MAX_SCOPE_LENGTH = 120;

/** Whether the phrase between `textBefore` and `textAfter` is ruled out. Both are normalized text. */
export function isNegatedPhrase(textBefore: string, textAfter = ''): boolean {
  const scope = textBefore.slice(-MAX_SCOPE_LENGTH).split(SCOPE_END).at(-1) ?? '';
  return NEGATION.test(scope) || TRAILING_NEGATION.test(textAfter);
}

/** "Tired of horror movies where everyone is an idiot" rules out only some horror. */
export function isQualifiedPhrase(textAfter: string): boolean {
  return /^(?:movies|films) (?:where|that|which)\b/.test(textAfter);
}

/** Whether a phrase after `textBefore` may be ruled out, though not clearly enough to filter by it. */
export function isDoubtfulPhrase(textBefore: string): boolean {
  return LOOSE_NEGATION.test(textBefore.slice(-MAX_SCOPE_LENGTH));
}
