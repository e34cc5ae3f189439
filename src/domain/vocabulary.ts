import type {components} from '../services/api.generated';

export type ApiSchemas = components['schemas'];
export type Kind = ApiSchemas['Kind'];
export type Mood = ApiSchemas['Mood'];
export type Genre = ApiSchemas['Genre'];
export type Service = ApiSchemas['Service'];
export type ContentRating = ApiSchemas['ContentRating'];

export const KINDS: Kind[] = ['movie', 'series'];

/** In ascending order of audience age. */
export const CONTENT_RATINGS: ContentRating[] = ['G', 'PG', 'PG-13', 'R'];

export const GENRES: Genre[] = [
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
];

export const MOOD_NAMES: Record<Mood, string> = {
  cozy: 'Cozy',
  funny: 'Funny',
  romantic: 'Romantic',
  thrilling: 'Thrilling',
  scary: 'Scary',
  dark: 'Dark',
  'mind-bending': 'Mind-bending',
  emotional: 'Emotional',
  adventurous: 'Adventurous',
  inspiring: 'Inspiring',
  quirky: 'Quirky',
  thoughtful: 'Thoughtful',
};
export const MOODS = Object.keys(MOOD_NAMES) as Mood[];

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
export const SERVICES = Object.keys(SERVICE_NAMES) as Service[];
