export const KINDS = ['movie', 'series'] as const;
export type Kind = (typeof KINDS)[number];

export const MOODS = [
  'cozy',
  'funny',
  'romantic',
  'thrilling',
  'scary',
  'dark',
  'mind-bending',
  'emotional',
  'adventurous',
  'inspiring',
  'quirky',
  'thoughtful',
] as const;
export type Mood = (typeof MOODS)[number];

export const SERVICES = [
  'netflix',
  'prime',
  'disney',
  'hbo',
  'hulu',
  'apple',
  'paramount',
  'peacock',
  'crunchyroll',
  'starz',
] as const;
export type Service = (typeof SERVICES)[number];

export const SERVICE_NAMES: Record<Service, string> = {
  netflix: 'Netflix',
  prime: 'Prime Video',
  disney: 'Disney+',
  hbo: 'HBO Max',
  hulu: 'Hulu',
  apple: 'Apple TV',
  paramount: 'Paramount+',
  peacock: 'Peacock',
  crunchyroll: 'Crunchyroll',
  starz: 'Starz',
};

export const GENRES = [
  'Action',
  'Adventure',
  'Animation',
  'Comedy',
  'Crime',
  'Documentary',
  'Drama',
  'Family',
  'Fantasy',
  'History',
  'Horror',
  'Music',
  'Mystery',
  'Reality',
  'Romance',
  'Science Fiction',
  'Sport',
  'Thriller',
  'War',
  'Western',
] as const;
export type Genre = (typeof GENRES)[number];

/** Values of `maxContentRating`, in ascending order of audience age. */
export const CONTENT_RATINGS = ['G', 'PG', 'PG-13', 'R'] as const;
export type ContentRating = (typeof CONTENT_RATINGS)[number];
