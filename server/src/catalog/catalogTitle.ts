import type {Genre, Kind, Mood, Service} from './vocabulary.js';

export interface WatchLink {
  service: Service;
  url: string;
}

/** One title as the operator imported it. Derived values live in the indexes of `Catalog`. */
export interface CatalogTitle {
  id: string;
  kind: Kind;
  name: string;
  year: number;
  /** ISO date, where the feed has one. A title is unreleased before this date, or else before `year`. */
  releaseDate: string | null;
  genres: Genre[];
  synopsis: string;
  posterUrl: string | null;
  trailerUrl: string | null;
  advisory: string | null;
  services: Service[];
  watchLinks: WatchLink[];
  /** The length of one episode for a series. */
  runtimeMinutes: number | null;
  seasonCount: number | null;
  averageRating: number | null;
  voteCount: number | null;
  popularity: number | null;
  imdbId: string | null;
  /** ISO 3166-1 alpha-2 codes. */
  countries: string[];
  cast: string[];
  directors: string[];
  keywords: string[];
  /** The feed's own mood labels, which take precedence over editorial and predicted ones. */
  moods: Mood[];
  /** The feed's own energy label, from 1 to 5. */
  energy: number | null;
}

/** Orders by code unit, which depends on neither the host's locale nor the database's collation. */
export function compareTitleIds(first: CatalogTitle, second: CatalogTitle): number {
  return first.id < second.id ? -1 : Number(first.id > second.id);
}
