import type {RangeConstraint} from '../constraints.js';
import {TITLE_MARKER} from './clauses.js';
import {defineRule, type FilterRule} from './filterRule.js';

const DECADE_NAMES = [
  'thirties',
  'forties',
  'fifties',
  'sixties',
  'seventies',
  'eighties',
  'nineties',
];
const DECADE = `(?:the )?(?:(?:early|mid|late) )?((?:19|20)?\\d0s|${DECADE_NAMES.join('|')})`;
const YEAR = '(?:the year )?((?:19|20)\\d\\d)';
const PERIOD = `(?:${DECADE}|${YEAR})`;
const RECENT_YEAR_COUNT = 5;
const FIRST_MODERN_YEAR = 2000;
const FIRST_NOT_OLD_YEAR = 1990;
const LAST_OLD_YEAR = 1979;

const NUMBER_WORDS = new Map(
  Object.entries({
    a: 1,
    an: 1,
    one: 1,
    two: 2,
    three: 3,
    five: 5,
    ten: 10,
    twenty: 20,
    thirty: 30,
    sixty: 60,
    ninety: 90,
    few: 4,
  }),
);
const NUMBER = `(\\d{1,3}(?: point \\d+)?|${[...NUMBER_WORDS.keys()].join('|')})`;
const MINUTES = ' ?(?:minutes?|mins?|m)';
const DURATION = `((?:half an hour)|${NUMBER.replace('(', '(?:')}(?:(?: and a half)? ?(?:hours?|hrs?|h)(?: and a half| ?\\d\\d(?:${MINUTES})?)?|${MINUTES}))`;
const SHORT_MOVIE_MAX_MINUTES = 99;
const NOT_LONG_MAX_MINUTES = 119;
const LONG_MOVIE_MIN_MINUTES = 140;
/** How far above a stated length "about 90 minutes" reaches. */
const APPROXIMATION_MINUTES = 10;

export function parseNumber(text = ''): number {
  return NUMBER_WORDS.get(text) ?? Number(text.replace(' point ', '.'));
}

function parseMinutes(duration = ''): number {
  if (duration === 'half an hour') {
    return 30;
  }
  const [, amount, rest] = new RegExp(`^${NUMBER}(?![a-gi-ln-z])(.*)`).exec(duration) ?? [];
  if (!rest.includes('h')) {
    return Math.round(parseNumber(amount));
  }
  const extraMinutes = rest.includes('half') ? 30 : Number(/\d+/.exec(rest)?.[0] ?? 0);
  return Math.round(60 * parseNumber(amount)) + extraMinutes;
}

/** Returns the first and last year of a year or a decade. */
function parsePeriod(period = ''): [first: number, last: number] {
  if (!period.endsWith('s')) {
    return [Number(period), Number(period)];
  }
  const number = DECADE_NAMES.includes(period)
    ? 30 + 10 * DECADE_NAMES.indexOf(period)
    : parseInt(period);
  const first = number >= 100 ? number : number + (number < 30 ? 2000 : 1900);
  return [first, first + 9];
}

function parsePeriods(groups: (string | undefined)[]): number[] {
  return groups.filter(group => group !== undefined).flatMap(parsePeriod);
}

function createYears(min: number | null, max: number | null): RangeConstraint {
  return {type: 'years', min, max};
}

function createRuntime(min: number | null, max: number | null): RangeConstraint | null {
  return max !== null && max < 1 ? null : {type: 'runtime', min, max};
}

export const YEAR_RULES: FilterRule[] = [
  // A setting, the writer's age or an example's year is not the release date that is asked for.
  defineRule(
    `(?:set|takes? place|taking place|based|life|was like|living|growing up) (?:in|during) ${PERIOD}(?: (?:or|and|to) ${PERIOD})?|(?:my|his|her|their|your|our) ${DECADE}|(?<=${TITLE_MARKER} )(?:came out|was released|back) in ${YEAR}|${DECADE} (?:style|vibes?|feel|aesthetic|music|soundtrack|nostalgia)`,
    () => null,
  ),
  defineRule(
    `${PERIOD} (?:or|and) (?:more|later|newer|after|up|beyond)|${PERIOD} (?:onwards?|to (?:now|present|today))`,
    ({groups}) => createYears(parsePeriods(groups)[0], null),
  ),
  defineRule(`${PERIOD} (?:or|and) (?:earlier|older|before)`, ({groups}) =>
    createYears(null, parsePeriods(groups)[1]),
  ),
  defineRule(
    `${PERIOD} (?:(?:to|and|or|through) )?${PERIOD}(?: (?:(?:and|or) )?${PERIOD})?`,
    ({groups, isNegated}) => {
      const years = parsePeriods(groups);
      return isNegated ? null : createYears(Math.min(...years), Math.max(...years));
    },
  ),
  defineRule(
    `(?:(?:made|released) )?(?:after|post|newer than|later than) ${PERIOD}`,
    ({groups, isNegated}) => {
      const [, last] = parsePeriods(groups);
      return isNegated ? createYears(null, last) : createYears(last + 1, null);
    },
  ),
  defineRule(
    `(?:(?:made|released) )?(?:before|pre|older than|earlier than|prior to) ${PERIOD}`,
    ({groups, isNegated}) => {
      const [first] = parsePeriods(groups);
      return isNegated ? createYears(first, null) : createYears(null, first - 1);
    },
  ),
  defineRule(`since ${PERIOD}`, ({groups}) => createYears(parsePeriods(groups)[0], null)),
  defineRule(
    `${DECADE}|(?:from|of|(?:made|released|out) in|best) ${YEAR}|${YEAR} (?=\\w+$|movies|films|releases)|^${YEAR}$`,
    ({groups, isNegated}) => {
      const [first, last] = parsePeriods(groups);
      return isNegated ? null : createYears(first, last);
    },
  ),
  defineRule(
    `(?:last|past) (?:${NUMBER} years|decade)(?! (?:i|ive|we|weve)\\b)`,
    ({groups: [count], latestYear}) => createYears(latestYear - parseNumber(count ?? '10'), null),
  ),
  defineRule('(?:from|of) (?:this|last) year', ({latestYear}) => createYears(latestYear - 1, null)),
  defineRule(
    'recent(?! (?:favou?rite|break))|(?:made|released) recently|latest|new releases?|brand new',
    ({isNegated, latestYear}) =>
      isNegated ? null : createYears(latestYear - RECENT_YEAR_COUNT, null),
  ),
  defineRule(
    'modern(?! (?:day|life|society|world|war|times))|newer (?=movies|films|ones)|this century|21st century',
    ({isNegated}) => (isNegated ? null : createYears(FIRST_MODERN_YEAR, null)),
  ),
  defineRule(
    'old(?:er)? (?=movies?|films?|classics?|stuff|ones)|(?<=(?:too|something|nothing|not) )old',
    ({isNegated}) =>
      isNegated ? createYears(FIRST_NOT_OLD_YEAR, null) : createYears(null, LAST_OLD_YEAR),
  ),
];

export const RUNTIME_RULES: FilterRule[] = [
  defineRule(
    `(?:first|last|every|spend|spending|after|for) ${DURATION}|${DURATION} (?:ago|later|flight|drive)`,
    () => null,
  ),
  defineRule(`(?:under|less than|shorter than|below) ${DURATION}`, ({groups: [duration]}) =>
    createRuntime(null, parseMinutes(duration) - 1),
  ),
  defineRule(
    `(?:over|more than|longer than|at least|above) ${DURATION}|${DURATION} or (?:more|longer)`,
    ({groups, isNegated}) => {
      const minutes = parseMinutes(groups[0] ?? groups[1]);
      return isNegated ? createRuntime(null, minutes) : createRuntime(minutes, null);
    },
  ),
  defineRule(
    `(?:up to|at most|max|maximum|within|have|got|only) ${DURATION}|${DURATION} (?:or (?:less|under|shorter)|max|tops|at most)`,
    ({groups}) => createRuntime(null, parseMinutes(groups[0] ?? groups[1])),
  ),
  defineRule(
    `(?:around|about|roughly) ${DURATION}|${DURATION} (?=long|ish|episodes?|movie|film|comed|show|sitcom)|^${DURATION}$`,
    ({groups}) =>
      createRuntime(
        null,
        parseMinutes(groups.find(group => group !== undefined)) + APPROXIMATION_MINUTES,
      ),
  ),
  defineRule(
    '(?<=(?:something|anything|it|and) )(?:short|quick)|^short(?= (?!films?|attention|on|stor))|^short$|(?:short|quick) (?=movie|watch|and|comed|one)',
    ({isNegated}) => (isNegated ? null : createRuntime(null, SHORT_MOVIE_MAX_MINUTES)),
  ),
  defineRule(
    '(?<=(?:too|something|nothing|not) )long|long (?=movies?|films?|epics?)',
    ({isNegated}) =>
      isNegated
        ? createRuntime(null, NOT_LONG_MAX_MINUTES)
        : createRuntime(LONG_MOVIE_MIN_MINUTES, null),
  ),
];
