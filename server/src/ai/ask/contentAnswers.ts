import {getCanonicalWord, splitWords} from '../../catalog/names/normalize.js';
import {CONTENT_RATINGS} from '../../catalog/vocabulary.js';
import {UNRATED_LEVEL} from '../../ranking/indexing/titleAttributes.js';
import {formatList} from '../genreWording.js';
import {getMoodLevel, hasTag, joinSentences, type Subject} from './subject.js';

/**
 * The youngest age that each content level suits, by index in `CONTENT_RATINGS`, then adults only.
 */
const MIN_AGE_BY_LEVEL = [0, 8, 13, 17, 18];
const PG_LEVEL = CONTENT_RATINGS.indexOf('PG');
const R_LEVEL = CONTENT_RATINGS.indexOf('R');
const CHILD_AGE = 8;
const TEEN_AGE = 14;
const TODDLER_AGE = 3;
const FIRST_TEEN_AGE = 13;
const BORDERLINE_YEARS = 2;

const GORE_TAG = /^(?:gory|gore|body horror|slasher|extreme violence|torture|splatter)$/;
const VIOLENCE_TAG = /^(?:violent|violence|gunfights?|shootout|brutality|martial arts)$/;
const SEX_TAG = /^(?:erotic|raunchy|sex|nudity|female nudity|male nudity|sex scene|eroticism)$/;
const ANIMAL_DEATH_TAG =
  /^(?:animal (?:death|killing|cruelty)|(?:death|loss) of (?:a )?(?:pet|dog)|dead dog)$/;
const CONTENT_GUIDE_ADVICE = 'If it matters tonight, check a content guide first.';

function getContentLevel({catalog, titleIndex}: Subject): number {
  return catalog.ranking.attributes.contentLevels[titleIndex];
}

function describeRating(subject: Subject): string {
  return getContentLevel(subject) === UNRATED_LEVEL
    ? "I don't have an age rating for it."
    : `It's rated ${subject.title.advisory}.`;
}

function describeConcerns(subject: Subject): string | null {
  const concerns = [
    hasTag(subject, GORE_TAG) ? 'gore' : hasTag(subject, VIOLENCE_TAG) && 'violence',
    (getMoodLevel(subject, 'scary') !== 'low' || subject.title.genres.includes('Horror')) &&
      'scary scenes',
    hasTag(subject, SEX_TAG) && 'sexual content',
    hasTag(subject, /^(?:drugs?|addiction|stoner)$/) && 'drug or alcohol use',
    getMoodLevel(subject, 'dark') === 'high' && 'heavy themes',
  ].filter(concern => concern !== false);
  return concerns.length > 0 ? `Expect ${formatList(concerns)}.` : null;
}

function parseAge(question: string): number | null {
  const words = splitWords(question).map(word => getCanonicalWord(word) || word);
  const match =
    /\b(\d{1,2}) ?(?:years?|yrs?|yo|y o)\b|\b(?:aged?|is|are|hes|shes) (\d{1,2})\b/.exec(
      words.join(' '),
    );
  return match ? Number(match[1] ?? match[2]) : null;
}

export function answerAudience(subject: Subject): string {
  const {question, title} = subject;
  const level = getContentLevel(subject);
  const concerns = describeConcerns(subject);
  if (level === UNRATED_LEVEL) {
    const hint = title.genres.includes('Family') ? "It's listed as a family title." : null;
    return joinSentences(
      "I don't have an age rating for it, so I can't promise.",
      concerns ?? hint,
    );
  }

  const minAge = MIN_AGE_BY_LEVEL[level];
  const statedAge = parseAge(question);
  const impliedAge = /\bteen/.test(question)
    ? TEEN_AGE
    : /\btoddler/.test(question)
      ? TODDLER_AGE
      : CHILD_AGE;
  const age = statedAge ?? impliedAge;
  const audience = statedAge === null ? 'for them' : `at ${statedAge}`;
  const rating = `It's rated ${title.advisory}, which usually suits ${minAge === 0 ? 'all ages' : `ages ${minAge} and up`}.`;
  if (
    statedAge === null &&
    !/\b(?:kid|child|teen|toddler|son|daughter|family|young)/.test(question)
  ) {
    return joinSentences(rating, concerns);
  }

  if (level > PG_LEVEL && age < minAge - BORDERLINE_YEARS) {
    return joinSentences(`I'd skip it ${audience}.`, rating, concerns);
  }
  if (age < minAge || (concerns !== null && age < FIRST_TEEN_AGE)) {
    return joinSentences(`It's a judgment call ${audience}.`, rating, concerns);
  }
  const isForAdults =
    age < FIRST_TEEN_AGE &&
    !title.genres.some(genre => genre === 'Family' || genre === 'Animation');
  return joinSentences(
    `It should be fine ${audience}.`,
    rating,
    concerns ?? (isForAdults && 'It was not made with kids in mind, though.'),
  );
}

export function answerViolence(subject: Subject): string {
  const {title, isLabelled} = subject;
  const level = getContentLevel(subject);
  const rating = describeRating(subject);
  if (hasTag(subject, GORE_TAG)) {
    return `Yes, and it gets graphic. ${rating}`;
  }
  if (hasTag(subject, VIOLENCE_TAG)) {
    return `Yes, expect violence. ${rating}`;
  }
  if (level <= PG_LEVEL) {
    return `${rating} Any violence should be on the mild side.`;
  }
  const violentGenres = ['Action', 'War', 'Horror', 'Crime', 'Thriller', 'Western'];
  if (title.genres.some(genre => violentGenres.includes(genre))) {
    return `Expect some, given the genre, though I don't know how graphic it gets. ${rating}`;
  }
  return isLabelled
    ? `It's not known for violence. ${rating}`
    : `I don't know for sure, but nothing in its genres points that way. ${rating}`;
}

export function answerSexualContent(subject: Subject): string {
  const rating = describeRating(subject);
  if (hasTag(subject, SEX_TAG)) {
    return `Expect some sexual content. ${rating}`;
  }
  return getContentLevel(subject) <= PG_LEVEL
    ? `${rating} There should be nothing to blush at.`
    : `I don't know scene by scene. ${rating} ${CONTENT_GUIDE_ADVICE}`;
}

export function answerProfanity(subject: Subject): string {
  const level = getContentLevel(subject);
  const rating = describeRating(subject);
  if (level <= PG_LEVEL) {
    return `${rating} Any bad language should be mild.`;
  }
  const isLikely = level >= R_LEVEL && level !== UNRATED_LEVEL;
  return joinSentences(
    "I don't know how much swearing there is.",
    rating,
    isLikely && 'Strong language would be no surprise.',
  );
}

export function answerAnimalHarm(subject: Subject): string {
  return hasTag(subject, ANIMAL_DEATH_TAG)
    ? "It's flagged for harm to an animal, so skip it if that would upset you."
    : `I don't know, and I won't guess about that. ${CONTENT_GUIDE_ADVICE}`;
}

export function answerContentWarnings(subject: Subject): string {
  return joinSentences(
    "I don't know it scene by scene.",
    describeRating(subject),
    describeConcerns(subject),
    CONTENT_GUIDE_ADVICE,
  );
}
