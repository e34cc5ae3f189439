import {GENRES, type Genre, type Mood} from '../../catalog/vocabulary.js';

export interface Archetype {
  /** The app shows the last word as a watermark, so each one is short and unique. */
  name: string;
  genreWeights: Partial<Record<Genre, number>>;
  moods: Mood[];
  /** Opening sentences of the persona, of at most 60 characters. */
  descriptions: string[];
}

function weighAllGenres(weight: number): Archetype['genreWeights'] {
  return Object.fromEntries(GENRES.map(genre => [genre, weight]));
}

/** The first archetype is also the one of a viewer with no taste yet. */
export const ARCHETYPES: Archetype[] = [
  {
    name: 'The Curious Wanderer',
    genreWeights: weighAllGenres(1),
    moods: ['quirky'],
    descriptions: ['You follow a good story anywhere', 'No single shelf can hold you'],
  },
  {
    name: 'The Gentle Dreamer',
    genreWeights: {Animation: 3, Family: 3, Fantasy: 2, Comedy: 2, Adventure: 1.5},
    moods: ['cozy'],
    descriptions: [
      'You like your worlds warm and full of wonder',
      'You never outgrew a little magic',
    ],
  },
  {
    name: 'The Hopeless Romantic',
    genreWeights: {Romance: 4, Drama: 2, Comedy: 2},
    moods: ['romantic'],
    descriptions: ['You are here for the longing looks', 'You always root for the two of them'],
  },
  {
    name: 'The Midnight Daredevil',
    genreWeights: {Horror: 4, Thriller: 2, Mystery: 1.5},
    moods: ['scary'],
    descriptions: ['You turn the lights off on purpose', 'You relax by being terrified'],
  },
  {
    name: 'The Armchair Sleuth',
    genreWeights: {Mystery: 4, Crime: 2.5, Thriller: 2.5, Drama: 1.5},
    moods: ['mind-bending', 'thrilling'],
    descriptions: ['You name a suspect by the second scene', 'You watch for the clue others miss'],
  },
  {
    name: 'The Adrenaline Chaser',
    genreWeights: {Action: 4, Thriller: 2.5, Adventure: 1.5, Crime: 1},
    moods: ['thrilling'],
    descriptions: ['You like a story with no brakes', 'You want your pulse up by minute five'],
  },
  {
    name: 'The Cosmic Voyager',
    genreWeights: {'Science Fiction': 4, Adventure: 1.5, Action: 1.5, Mystery: 1, Drama: 1},
    moods: ['mind-bending'],
    descriptions: ['You like big ideas and bigger skies', 'Your favorite question is "what if?"'],
  },
  {
    name: 'The Bold Explorer',
    genreWeights: {Adventure: 4, Fantasy: 3, Action: 2.5},
    moods: ['adventurous'],
    descriptions: ['You never turn down a quest', 'You want a map, a crew and a long way to go'],
  },
  {
    name: 'The Easygoing Joker',
    genreWeights: {Comedy: 4, Romance: 0.5, Family: 0.5},
    moods: ['funny', 'quirky'],
    descriptions: ['You measure a night in laughs', 'You will forgive any plot for a good joke'],
  },
  {
    name: 'The Tender Soul',
    genreWeights: {Drama: 4, Romance: 0.7, Family: 0.4},
    moods: ['emotional', 'thoughtful'],
    descriptions: ['You watch to feel something real', 'You care more about people than plot'],
  },
  {
    name: 'The Velvet Outlaw',
    genreWeights: {Crime: 4, Drama: 2.5, Thriller: 2, Western: 1},
    moods: ['dark'],
    descriptions: ['You like your heroes a little crooked', 'You are at home in the gray areas'],
  },
  {
    name: 'The Truth Seeker',
    genreWeights: {Documentary: 4, History: 1, Crime: 0.7},
    moods: ['thoughtful'],
    descriptions: [
      'For you, nothing beats what really happened',
      'You like to end a night knowing more',
    ],
  },
  {
    name: 'The Time Traveler',
    genreWeights: {History: 4, War: 3, Drama: 3, Western: 1},
    moods: ['thoughtful', 'inspiring'],
    descriptions: [
      'You spend your evenings in other centuries',
      'You like history with a heartbeat',
    ],
  },
  {
    name: 'The Underdog Champion',
    genreWeights: {Sport: 4, Drama: 2.5, Documentary: 0.7, Comedy: 0.7},
    moods: ['inspiring'],
    descriptions: ['You always back the long shot', 'You live for the comeback'],
  },
  {
    name: 'The Encore Devotee',
    genreWeights: {Music: 4, Drama: 1.5, Romance: 1.2, Comedy: 1},
    moods: ['inspiring', 'emotional'],
    descriptions: ['You leave every story humming', 'For you, the soundtrack is half the story'],
  },
  {
    name: 'The People Watcher',
    genreWeights: {Reality: 4, Documentary: 1, Comedy: 1, Romance: 0.7},
    moods: ['cozy', 'funny'],
    descriptions: [
      'You find real people better than any script',
      'You pick a favorite in episode one',
    ],
  },
  {
    name: 'The Frontier Drifter',
    genreWeights: {Western: 4, Action: 1.5, Drama: 1.5, Adventure: 1},
    moods: ['adventurous'],
    descriptions: ['You like wide skies and few words', 'You would ride a long way for a showdown'],
  },
  {
    name: 'The Exacting Critic',
    genreWeights: weighAllGenres(-1),
    moods: [],
    descriptions: ['You would rather wait than settle', 'It takes a lot to earn your evening'],
  },
];
