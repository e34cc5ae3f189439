import type {Catalog} from '../../../catalog/catalog.js';
import {
  filterConstraints,
  getConstraintLabel,
  type Constraint,
  type RangeConstraint,
} from '../constraints.js';
import {ENGLISH_SPEAKING_REGION} from '../lexicon/regions.js';
import type {Topic} from '../lexicon/topic.js';
import {createTopicMatcher, TOPIC_THRESHOLD} from '../selection/topicMatcher.js';

/** What is true of every card. */
export interface CardDescription {
  /** A plural noun phrase such as "tense Korean thrillers under 100 minutes", or null if it would only say "titles". */
  nounPhrase: string | null;
  theme: string | null;
}

const MAX_ADJECTIVE_COUNT = 2;
const MAX_QUALIFIER_COUNT = 2;
/** A limit above this says nothing about a series. */
const MAX_EPISODE_MINUTES = 60;
const MAX_CHECKED_TOPIC_COUNT = 4;
/** Each genre's form before "series", and its plural for movies where it has one. */
const GENRE_FORMS: Partial<Record<string, [modifier: string, plural?: string]>> = {
  animation: ['animated'],
  comedy: ['comedy', 'comedies'],
  documentaries: ['documentary', 'documentaries'],
  drama: ['drama', 'dramas'],
  'family viewing': ['family'],
  'horror comedy': ['horror comedy', 'horror comedies'],
  'reality TV': ['reality'],
  romance: ['romance', 'romances'],
  romcoms: ['romcom', 'romcoms'],
  thrillers: ['thriller', 'thrillers'],
  westerns: ['western', 'westerns'],
};

function listSharedTopics(
  catalog: Catalog,
  constraints: Constraint[],
  titleIndexes: number[],
): Topic[] {
  return filterConstraints(constraints, 'topic')
    .filter(({isNegated, topic}) => !isNegated && topic.isVerifiable)
    .slice(0, MAX_CHECKED_TOPIC_COUNT)
    .filter(
      ({topic, isRequired}) =>
        isRequired ||
        Math.min(...titleIndexes.map(createTopicMatcher(catalog, topic))) >= TOPIC_THRESHOLD,
    )
    .map(({topic}) => topic);
}

function describeGenres(genres: Topic[], kindNoun: string): string {
  const forms = genres.map(({name}) => GENRE_FORMS[name] ?? [name]);
  const pluralForm = kindNoun === 'series' ? undefined : forms.findLast(form => form.length > 1);
  const modifiers = forms.filter(form => form !== pluralForm).map(([modifier]) => modifier);
  const noun = kindNoun === 'titles' && modifiers.length > 0 ? 'movies and series' : kindNoun;
  return [...modifiers, pluralForm?.[1] ?? noun].join(' ');
}

function describeYears({min, max}: RangeConstraint): string {
  if (min === null) {
    return `from before ${(max ?? 0) + 1}`;
  }
  if (max === null) {
    return min % 5 === 1 ? `from after ${min - 1}` : `from ${min} on`;
  }
  if (min === max) {
    return `from ${min}`;
  }
  return min % 10 === 0 && max === min + 9 ? `from the ${min}s` : `from ${min} to ${max}`;
}

function describeRuntime({min, max}: RangeConstraint, kindNoun: string): string {
  const suffix = kindNoun === 'series' ? ' an episode' : '';
  if (max === null) {
    return `of ${min} minutes or more${suffix}`;
  }
  return max % 5 === 4 ? `under ${max + 1} minutes${suffix}` : `of ${max} minutes or less${suffix}`;
}

function describeQualifier(
  catalog: Catalog,
  constraint: Constraint,
  titleIndexes: number[],
  kindNoun: string,
): string[] {
  switch (constraint.type) {
    case 'person': {
      const isDirector = titleIndexes.every(titleIndex =>
        catalog.titles[titleIndex].directors.includes(constraint.name),
      );
      return constraint.isRequired && !constraint.isNegated
        ? [`${isDirector ? 'by' : 'with'} ${constraint.name}`]
        : [];
    }
    case 'years':
      return [describeYears(constraint)];
    case 'runtime':
      return kindNoun === 'series' && (constraint.max ?? 0) > MAX_EPISODE_MINUTES
        ? []
        : [describeRuntime(constraint, kindNoun)];
    case 'services':
      return [getConstraintLabel(catalog, constraint).replace('On', 'on')];
    case 'audience':
      return [
        constraint.maxContentRating === 'G'
          ? 'for all ages'
          : `rated ${constraint.maxContentRating} or milder`,
      ];
    default:
      return [];
  }
}

export function describeCards(
  catalog: Catalog,
  constraints: Constraint[],
  titleIndexes: number[],
): CardDescription {
  const kinds = new Set(titleIndexes.map(titleIndex => catalog.titles[titleIndex].kind));
  const kindNoun = kinds.size > 1 ? 'titles' : kinds.has('series') ? 'series' : 'movies';
  const topics = listSharedTopics(catalog, constraints, titleIndexes);
  const genres = topics.filter(({category}) => category === 'genre');
  // "Funny" adds nothing to "comedies".
  const adjectives = topics
    .filter(
      ({category, mood}) =>
        category === 'tone' || (category === 'mood' && !genres.some(genre => genre.mood === mood)),
    )
    .slice(0, MAX_ADJECTIVE_COUNT);
  const regions = filterConstraints(constraints, 'region').filter(
    ({isRequired, isNegated, region}) =>
      isRequired && !isNegated && region !== ENGLISH_SPEAKING_REGION,
  );
  const qualifiers = constraints.flatMap(constraint =>
    describeQualifier(catalog, constraint, titleIndexes, kindNoun),
  );
  const nounPhrase = [
    adjectives.map(({name}) => name).join(', '),
    ...regions.map(({region}) => region.label),
    describeGenres(genres, kindNoun),
    ...qualifiers.slice(-MAX_QUALIFIER_COUNT),
  ]
    .filter(part => part !== '')
    .join(' ');
  const isInformative = nounPhrase !== kindNoun || constraints.some(({type}) => type === 'kind');
  return {
    nounPhrase: isInformative ? nounPhrase : null,
    theme: topics.find(({category}) => category === 'theme')?.name ?? null,
  };
}
