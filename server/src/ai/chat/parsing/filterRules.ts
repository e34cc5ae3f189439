import type {ContentRating, Service} from '../../../catalog/vocabulary.js';
import type {Constraint} from '../constraints.js';
import {ANIMATION_TOPIC, FAMILY_TOPIC} from '../lexicon/genreTopics.js';
import {ENGLISH_SPEAKING_REGION, REGIONS, type Region} from '../lexicon/regions.js';
import type {Topic} from '../lexicon/topic.js';
import {TITLE_MARKER} from './clauses.js';
import {defineRule, type FilterRule} from './filterRule.js';
import {isNegatedPhrase, NEGATED_MARKER} from './negation.js';
import {parseNumber, RUNTIME_RULES, YEAR_RULES} from './rangeRules.js';

/** Replaces a consumed phrase. Unlike an empty string, it keeps its neighbours from forming a phrase. */
export const CONSUMED_MARKER = 'qqconsumed';

const SERVICE_PATTERNS: [Service, string][] = [
  ['netflix', 'netflix|netlfix|netfix'],
  ['prime', '(?:amazon )?prime video|amazon prime|(?<=(?:on|or|and|have) )(?:prime|amazon)'],
  ['disney', 'disney ?plus|(?<=(?:on|have) )disney'],
  ['hbo', 'hbo(?: ?max)?|(?<=on )max'],
  ['hulu', 'hulu'],
  ['apple', 'apple ?tv(?: plus)?|(?<=on )apple'],
  ['paramount', 'paramount(?: plus)?'],
  ['peacock', 'peacock'],
  ['crunchyroll', 'crunchyroll'],
  ['starz', 'starz'],
];
const MAX_AGE_BY_RATING: [ContentRating, number][] = [
  ['G', 5],
  ['PG', 12],
  ['PG-13', 16],
];
const MOVIE_WORD = /\b(?:movies?|films?|flicks?)\b/;
/** "The Irish mob" and "an Italian summer" say nothing about the country of production. */
const STORY_NOUN =
  'mob|mafia|gangs?|spy(?! movie| film| thriller)|soldiers?|girl|boy|man|woman|guy|people|immigrants?|summer|countryside|dream|accents?|history';
const HIGH_RATING = 7.5;

function createAudience(maxContentRating: ContentRating): Constraint {
  return {type: 'audience', maxContentRating};
}

function createRegion(region: Region, isNegated: boolean): Constraint {
  return {type: 'region', region, isNegated, isRequired: true, weight: 1};
}

function createExclusion(topic: Topic): Constraint {
  return {type: 'topic', topic, weight: 1, isNegated: true, isRequired: true};
}

const AUDIENCE_RULES: FilterRule[] = [
  defineRule(
    '(?:for|with|my|our) (?:\\w+ ){0,3}?(\\d{1,2}|three|five|ten)(?: and \\d{1,2})? ?(?:years? olds?|yrs? olds?|yos?|y o)|(?:kids?|son|daughter|niece|nephew|children) (?:is|are|aged?|ages) (\\d{1,2})',
    ({groups}) => {
      const age = parseNumber(groups[0] ?? groups[1]);
      const rating = MAX_AGE_BY_RATING.find(([, maxAge]) => age <= maxAge)?.[0];
      return rating ? createAudience(rating) : null;
    },
  ),
  defineRule(
    'pg ?13|(?:for|with) (?:my |our |a |the )?(?:teens?|teenagers?|tweens?)',
    ({isNegated}) => (isNegated ? null : createAudience('PG-13')),
  ),
  defineRule('for (?:adults|grown ?ups)(?! (?:and|too|as well))', () =>
    createExclusion(FAMILY_TOPIC),
  ),
  defineRule('r rated|rated r', ({isNegated}) => (isNegated ? createAudience('PG-13') : null)),
  defineRule('g rated|rated g|(?<!about )toddlers?|preschoolers?', () => createAudience('G')),
  defineRule(
    'pg|(?:for|with) (?:my |our |the )?(?:little |young |small )?(?:kids|children)|for (?:my|our|a) (?:kid|child)|all ages|(?:kid|child|family) (?:safe|appropriate)',
    ({isNegated}) => (isNegated ? null : createAudience('PG')),
  ),
];

const KIND_RULES: FilterRule[] = [
  // "The Bourne series" and "the show Dark" describe an example.
  defineRule(
    `(?<=${TITLE_MARKER} )(?:series|movies|films)|(?:the|this|that) (?:tv )?(?:show|series|movie|film)(?= ${TITLE_MARKER}|$)|series of|(?:favou?rite|best) (?:tv )?show (?:is|i|ive|ever)|another show$`,
    () => null,
  ),
  defineRule(
    '(?:tv |mini ?|limited )?series|tv shows?|(?<!(?:that|which|it|to|and|really|who) )shows(?! (?:how|the|what|us|a)\\b)|(?<!^|(?:that|to|you|please|which|can|and|just|only|now|really|but|movies|films|the) )show(?! (?:me|us|my|how)\\b)|to binge|binge ?worthy|bingeable|(?<=(?:only|just|no|not) )tv',
    ({isNegated}) => ({type: 'kind', kind: isNegated ? 'movie' : 'series'}),
  ),
  defineRule('(?<=\b(?:no|not) (?:an? )?)(?:movies?|films?)$', () => ({
    type: 'kind',
    kind: 'series',
  })),
];

const REGION_RULES: FilterRule[] = [
  defineRule(
    'foreign(?: language)?|international(?= (?:movie|film|cinema|show|series))|non english|world cinema',
    ({isNegated}) => createRegion(ENGLISH_SPEAKING_REGION, !isNegated),
  ),
  defineRule('subtitles?|subtitled', ({isNegated}) =>
    isNegated ? createRegion(ENGLISH_SPEAKING_REGION, false) : null,
  ),
  ...REGIONS.map(region =>
    defineRule(`(?:${region.pattern})(?! (?:${STORY_NOUN})\\b)`, ({isNegated}) =>
      createRegion(region, isNegated),
    ),
  ),
];

const RULES: FilterRule[] = [
  ...AUDIENCE_RULES,
  ...RUNTIME_RULES,
  defineRule(
    '(?:rated|rating|imdb|score)(?: (?:of|over|above|at least|rating|score))* ([5-9](?: point \\d)?)|([5-9](?: point \\d)?) or more (?:on )?(?:imdb|rating)',
    ({groups}) => ({type: 'rating', min: parseNumber(groups[0] ?? groups[1])}),
  ),
  defineRule(
    '(?:highly|top|best|well) (?:rated|reviewed)|critically acclaimed|(?:oscar|award) (?:winners?|winning)',
    () => ({
      type: 'rating',
      min: HIGH_RATING,
    }),
  ),
  defineRule('(?<!(?:and|or) )live action(?! (?:or|and) anim)', ({isNegated}) =>
    isNegated ? null : createExclusion(ANIMATION_TOPIC),
  ),
  ...YEAR_RULES,
  ...SERVICE_PATTERNS.map(([service, pattern]) =>
    defineRule(pattern, ({isNegated}) =>
      isNegated ? null : {type: 'services', services: [service]},
    ),
  ),
  ...REGION_RULES,
  ...KIND_RULES,
];
const ANY_RULE = new RegExp(RULES.map(([pattern]) => pattern.source).join('|'));

/** Returns the filters that a normalized clause states, and its text without them. */
export function extractFilters(
  text: string,
  latestYear: number,
): {filters: Constraint[]; remainingText: string} {
  const filters: Constraint[] = [];
  let remainingText = text;
  for (const [pattern, createConstraint] of ANY_RULE.test(text) ? RULES : []) {
    for (const match of [...remainingText.matchAll(pattern)].reverse()) {
      const textBefore = remainingText.slice(0, match.index);
      const isNegated = isNegatedPhrase(textBefore);
      const constraint = createConstraint({groups: match.slice(1), isNegated, latestYear});
      if (constraint) {
        filters.push(constraint);
      }
      const textAfter = remainingText.slice(match.index + match[0].length).trimStart();
      remainingText =
        `${textBefore}${isNegated ? NEGATED_MARKER : CONSUMED_MARKER} ${textAfter}`.trimEnd();
    }
  }
  // The word stays in the text, since topics such as "family movie" contain it.
  if (MOVIE_WORD.test(remainingText)) {
    filters.push({type: 'kind', kind: 'movie'});
  }
  return {filters, remainingText};
}
