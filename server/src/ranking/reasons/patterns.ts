import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import type {Genre} from '../../catalog/vocabulary.js';
import {capitalize} from './capitalize.js';
import type {MoodPhrases} from './moodPhrases.js';

/** What is known to be true of one pick. */
export interface ReasonFacts {
  title: CatalogTitle;
  energy: number;
  /** `undefined` for a title with no editorial label. */
  editorialTags: readonly string[] | undefined;
  /** The phrases of the requested mood. */
  mood: MoodPhrases;
  /** Those of the guest's mood, or else of the title's strongest other mood. */
  otherMood: MoodPhrases | undefined;
  /** The viewer's usual genres that the title has. */
  usualGenres: Genre[];
  findRelatedName: () => string | undefined;
  /** Chooses the same option for the same title. */
  choose: (options: readonly string[]) => string;
}

/** Returns `undefined` when the pattern is not true of the pick. */
export type ReasonPattern = (premise: string, facts: ReasonFacts) => string | undefined;

const MIN_NOTABLE_RATING = 7.8;
const MIN_NOTABLE_VOTE_COUNT = 5000;
const MAX_SHORT_MOVIE_MINUTES = 100;
const MAX_SHORT_EPISODE_MINUTES = 35;

/** Complete "you go for ...". Drama is too broad to mention. */
const GENRE_NOUNS: Partial<Record<Genre, string>> = {
  Action: 'action',
  Adventure: 'adventures',
  Animation: 'animation',
  Comedy: 'comedies',
  Crime: 'crime stories',
  Documentary: 'documentaries',
  Family: 'family viewing',
  Fantasy: 'fantasy',
  History: 'history',
  Horror: 'horror',
  Music: 'music on screen',
  Mystery: 'mysteries',
  Reality: 'reality shows',
  Romance: 'love stories',
  'Science Fiction': 'sci-fi',
  Sport: 'sports stories',
  Thriller: 'thrillers',
  War: 'war stories',
  Western: 'westerns',
};

export const EXPLORATION_PATTERN: ReasonPattern = (premise, {mood, choose}) =>
  `${choose(['A wild card', 'Not your usual', 'A change of scene'])}, but still ${mood.adjective}. ${premise}.`;

export const ENERGY_PATTERN: ReasonPattern = (premise, {mood, energy, choose}) =>
  `${premise}: ${choose(mood.payoffs[Math.sign(energy - 3) + 1])}.`;

export const TASTE_PATTERNS: ReasonPattern[] = [
  (premise, {mood, findRelatedName}) => {
    const name = findRelatedName();
    return name && `${premise}. ${capitalize(mood.adjective)}, in the spirit of ${name}.`;
  },
  (premise, {mood, usualGenres}) => {
    const genreNoun = usualGenres.map(genre => GENRE_NOUNS[genre]).find(Boolean);
    return genreNoun && `${premise}. ${capitalize(mood.adjective)}, and you go for ${genreNoun}.`;
  },
];

/** Patterns that state one more fact about the title. */
export const DETAIL_PATTERNS: ReasonPattern[] = [
  (premise, {mood, editorialTags}) => {
    const tone = editorialTags?.find(tag => mood.tones.includes(tag));
    return tone && `${premise}. The ${tone} kind of ${mood.adjective}.`;
  },
  (premise, {mood, otherMood}) =>
    otherMood && `${premise}. ${capitalize(mood.adjective)}, with ${otherMood.accent}.`,
  (premise, {mood, title: {averageRating, voteCount}}) =>
    averageRating &&
    averageRating >= MIN_NOTABLE_RATING &&
    (voteCount ?? 0) >= MIN_NOTABLE_VOTE_COUNT
      ? `${premise}. Properly ${mood.adjective}, and rated ${averageRating.toFixed(1)}/10.`
      : undefined,
  (premise, {mood, title: {kind, runtimeMinutes}}) => {
    const maxMinutes = kind === 'movie' ? MAX_SHORT_MOVIE_MINUTES : MAX_SHORT_EPISODE_MINUTES;
    if (!runtimeMinutes || runtimeMinutes > maxMinutes) {
      return undefined;
    }
    return kind === 'movie'
      ? `${premise}. That’s ${runtimeMinutes} minutes of ${mood.noun}.`
      : `${premise}. ${capitalize(mood.noun)} in ${runtimeMinutes}-minute helpings.`;
  },
];

/** With `ENERGY_PATTERN` and `PLAIN_PATTERN`, five patterns that hold for any title that has the mood. */
export const GENERAL_PATTERNS: ReasonPattern[] = [
  (premise, {mood, choose}) => `${choose(mood.questions)} ${premise}.`,
  (premise, {mood, choose}) => `${premise}. ${choose(mood.verdicts)}.`,
  (premise, {mood, choose}) => `One for ${choose(mood.occasions)}. ${premise}.`,
];

export const PLAIN_PATTERN: ReasonPattern = (premise, {mood}) =>
  `You asked for ${mood.adjective}, so try this. ${premise}.`;

/** For a title that has both viewers' moods. */
export const GUEST_PATTERNS: ReasonPattern[] = [
  (premise, {mood, otherMood}) =>
    otherMood && `${premise}: ${mood.adjective} for you, ${otherMood.adjective} for them.`,
  (premise, {mood, otherMood}) =>
    otherMood && `Where ${mood.adjective} meets ${otherMood.adjective}. ${premise}.`,
  (premise, {mood, otherMood}) =>
    otherMood &&
    `${premise}. ${capitalize(mood.adjective)} and ${otherMood.adjective}, so you both win.`,
  (premise, {mood, otherMood}) =>
    otherMood && `${capitalize(mood.adjective)} or ${otherMood.adjective}? Have both. ${premise}.`,
  (premise, {mood, otherMood}) =>
    otherMood && `${premise}. You get ${mood.noun}, they get ${otherMood.noun}.`,
];

/** For a title in which the mood is secondary. */
export const PARTIAL_MATCH_PATTERNS: ReasonPattern[] = [
  (premise, {mood}) => `${premise}: ${mood.adjective} around the edges.`,
  (premise, {mood}) => `Just a touch ${mood.adjective}, if that will do. ${premise}.`,
  (premise, {mood}) => `${premise}. It has its ${mood.adjective} moments.`,
  (premise, {mood}) => `Happy with mildly ${mood.adjective}? ${premise}.`,
  (premise, {mood}) => `${premise}. Expect a side of ${mood.noun}.`,
];

/** For a title without the mood, which is picked only when the filters leave nothing better. */
export const WEAK_MATCH_PATTERNS: ReasonPattern[] = [
  (premise, {mood}) => `${premise}: not very ${mood.adjective}, but it’s an option.`,
  (premise, {mood}) => `We’re low on ${mood.noun}, so a detour. ${premise}.`,
  (premise, {mood}) => `${premise}. A long shot if you’re set on ${mood.adjective}.`,
  (premise, {mood}) => `Open to something less ${mood.adjective}? ${premise}.`,
  (premise, {mood}) => `${premise}. Light on ${mood.noun}, to be honest.`,
];
