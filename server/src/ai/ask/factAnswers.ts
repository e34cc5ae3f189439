import {findPersonMentions} from '../../catalog/names/mentions.js';
import {SERVICE_NAMES, SERVICES} from '../../catalog/vocabulary.js';
import {getHook} from '../../ranking/titleTraits.js';
import {formatList, GENRE_NOUNS} from '../genreWording.js';
import {hasTag, joinSentences, type Subject} from './subject.js';
import {describeMoods} from './toneAnswers.js';

const MAX_PREMISE_LENGTH = 280;
const MAX_CAST_COUNT = 4;
const SHORT_MOVIE_MINUTES = 95;
const LONG_MOVIE_MINUTES = 140;
const SPOILER_WORDS = /\b(?:twists?|turns out|in the end|ending)\b/i;
const REGION_NAMES = new Intl.DisplayNames('en', {type: 'region'});
const SENTENCE_SEGMENTER = new Intl.Segmenter('en', {granularity: 'sentence'});

function formatDuration(totalMinutes: number): string {
  const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
  if (hours === 0) {
    return `${minutes} minutes`;
  }
  return minutes === 0 ? `${hours}h` : `${hours}h ${minutes}m`;
}

export function answerLength({title}: Subject): string {
  const {kind, runtimeMinutes, seasonCount} = title;
  if (kind === 'movie') {
    if (!runtimeMinutes) {
      return "It's a movie, so one sitting, but I don't know how long it runs.";
    }
    const duration = `It runs ${formatDuration(runtimeMinutes)}`;
    if (runtimeMinutes <= SHORT_MOVIE_MINUTES) {
      return `${duration}, so it's an easy fit tonight.`;
    }
    return runtimeMinutes >= LONG_MOVIE_MINUTES
      ? `${duration}, so start early and get comfortable.`
      : `${duration}, a regular movie night.`;
  }
  const seasons =
    seasonCount === 1 ? "There's just one season." : `There are ${seasonCount} seasons.`;
  return joinSentences(
    seasonCount ? seasons : "I don't know how many seasons there are.",
    !!runtimeMinutes && `Episodes run about ${formatDuration(runtimeMinutes)}.`,
    (seasonCount ?? 0) >= 5 && "That's a real commitment, so try an episode or two first.",
  );
}

export function answerEpisodeCount(subject: Subject): string {
  const isSeries = subject.title.kind === 'series';
  return joinSentences(isSeries && "I don't know the episode count.", answerLength(subject));
}

export function answerServices({title, question}: Subject): string {
  if (title.services.length === 0) {
    return "It isn't on any of the services I track right now.";
  }
  const names = formatList(title.services.map(service => SERVICE_NAMES[service]));
  const askedService = SERVICES.find(service =>
    question.replace('amazon', 'prime').includes(service),
  );
  if (!askedService) {
    return `You can stream it on ${names}.`;
  }
  return title.services.includes(askedService)
    ? `Yes, it's on ${names}.`
    : `Not on ${SERVICE_NAMES[askedService]}, but you can stream it on ${names}.`;
}

export function answerCast({title}: Subject): string {
  if (title.cast.length === 0) {
    return "I don't know who is in it.";
  }
  const names = formatList(title.cast.slice(0, MAX_CAST_COUNT));
  if (title.genres.includes('Documentary')) {
    return `It features ${names}.`;
  }
  return title.genres.includes('Animation') ? `The voices include ${names}.` : `It stars ${names}.`;
}

export function answerDirectors({title}: Subject): string {
  if (title.directors.length === 0) {
    return "I don't know who made it.";
  }
  const names = formatList(title.directors.slice(0, MAX_CAST_COUNT));
  return title.kind === 'movie' ? `${names} directed it.` : `It comes from ${names}.`;
}

/** Answers "is Tom Hanks in it?". Returns null when the question names nobody. */
export function answerNamedPerson(subject: Subject): string | null {
  const {catalog, title, titleIndex, question} = subject;
  const person = findPersonMentions(catalog, question).at(0);
  if (!person) {
    return null;
  }
  if (title.directors.includes(person.name)) {
    return `Yes, ${person.name} made it.`;
  }
  return person.titleIndexes.includes(titleIndex)
    ? `Yes, ${person.name} is in it.`
    : `I don't see ${person.name} in the main credits. ${answerCast(subject)}`;
}

export function answerYear({title}: Subject): string {
  if (title.year > new Date().getFullYear()) {
    return `It's due in ${title.year}.`;
  }
  return title.kind === 'series' ? `It began in ${title.year}.` : `It came out in ${title.year}.`;
}

export function answerOrigin({title, question}: Subject): string {
  const countries = title.countries.slice(0, 3).map(code => {
    const name = REGION_NAMES.of(code) ?? code;
    return /^(?:United|Netherlands|Philippines)/.test(name) ? `the ${name}` : name;
  });
  const origin = countries.length > 0 ? `It was made in ${formatList(countries)}.` : null;
  if (/\b(?:language|english|sub|dub)/.test(question)) {
    return joinSentences("I don't know its audio or subtitle options.", origin);
  }
  return origin ?? "I don't know where it was made.";
}

export function answerGenres(subject: Subject): string {
  const {genres, kind} = subject.title;
  if (genres.length === 0) {
    return `It's a ${kind}, but I don't know its genre.`;
  }
  const nouns = formatList(genres.slice(0, 4).map(genre => GENRE_NOUNS[genre]));
  return joinSentences(`It's a ${kind}, filed under ${nouns}.`, describeMoods(subject));
}

/**
 * Returns the opening of the synopsis: its later sentences are the ones that give the plot away.
 */
export function getPremise({title}: Subject): string {
  let premise = '';
  for (const {segment} of SENTENCE_SEGMENTER.segment(title.synopsis)) {
    const isTooLong = premise.length > 40 && premise.length + segment.length > MAX_PREMISE_LENGTH;
    if (isTooLong || SPOILER_WORDS.test(segment)) {
      break;
    }
    premise += segment;
  }
  return premise.trim();
}

export function answerPremise(subject: Subject): string {
  const hook = getHook(subject.catalog, subject.titleIndex);
  const premise = getPremise(subject) || (hook && `${hook}.`);
  return premise
    ? joinSentences(premise, describeMoods(subject))
    : `I don't have a description of it. ${answerGenres(subject)}`;
}

export function answerTrueStory(subject: Subject): string {
  const {title, isLabelled} = subject;
  if (title.genres.includes('Documentary')) {
    return "Yes, it's a documentary.";
  }
  if (
    hasTag(
      subject,
      /^(?:true story|biopic|biography|true crime|based on (?:a )?true (?:story|events))$/,
    ) ||
    /\b(?:true story|true events|real events)\b/i.test(title.synopsis)
  ) {
    return 'Yes, it draws on real events, though expect some dramatic license.';
  }
  if (title.genres.some(genre => genre === 'Fantasy' || genre === 'Science Fiction')) {
    return 'No, this one is fiction.';
  }
  if (title.genres.includes('History')) {
    return "It has a historical setting, but I don't know how closely it follows real events.";
  }
  return isLabelled ? 'Not as far as I know.' : "I don't know whether it is based on real events.";
}

export function answerSource(subject: Subject): string {
  if (hasTag(subject, /^based on (?:a )?(?:book|novel|young adult novel)/)) {
    return "Yes, it's based on a book.";
  }
  if (hasTag(subject, /^(?:comic book|based on (?:comic|manga))/)) {
    return 'It comes from the comics.';
  }
  if (hasTag(subject, /^remake$/)) {
    return "It's a remake.";
  }
  return "I don't know of a book or an earlier version behind it.";
}
