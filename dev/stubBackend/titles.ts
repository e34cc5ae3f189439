import type {Title} from '../../src/domain/title';
import type {Genre, Kind, Service} from '../../src/domain/vocabulary';

const ROWS: [name: string, year: number, kind: Kind, genres: Genre[], service: Service][] = [
  ['Paddington 2', 2017, 'movie', ['Family', 'Comedy'], 'netflix'],
  ['Amélie', 2001, 'movie', ['Romance', 'Comedy'], 'prime'],
  ['My Neighbor Totoro', 1988, 'movie', ['Animation', 'Family'], 'hbo'],
  ['Ted Lasso', 2020, 'series', ['Comedy', 'Sport'], 'apple'],
  ['Chef', 2014, 'movie', ['Comedy', 'Drama'], 'netflix'],
  ['Interstellar', 2014, 'movie', ['Science Fiction', 'Drama'], 'paramount'],
  ['Severance', 2022, 'series', ['Thriller', 'Mystery'], 'apple'],
  ['Knives Out', 2019, 'movie', ['Mystery', 'Comedy'], 'netflix'],
  ['Moana', 2016, 'movie', ['Animation', 'Adventure'], 'disney'],
  ['Before Sunrise', 1995, 'movie', ['Romance', 'Drama'], 'hbo'],
  ['The Bear', 2022, 'series', ['Drama', 'Comedy'], 'hulu'],
  ['Arrival', 2016, 'movie', ['Science Fiction', 'Mystery'], 'prime'],
  ['Get Out', 2017, 'movie', ['Horror', 'Thriller'], 'peacock'],
  ['Rocky', 1976, 'movie', ['Sport', 'Drama'], 'prime'],
  ['Dark', 2017, 'series', ['Mystery', 'Science Fiction'], 'netflix'],
  ['Mad Max: Fury Road', 2015, 'movie', ['Action', 'Adventure'], 'hbo'],
];

export function createStubTitles(baseUrl: string): Title[] {
  return ROWS.map(([name, year, kind, genres, service], index) => ({
    id: `stub-${index + 1}`,
    kind,
    name,
    year,
    genres,
    synopsis: `A canned synopsis of ${name} from the stub backend.`,
    posterUrl: `${baseUrl}/artwork.png`,
    backdropUrl: null,
    trailerUrl: null,
    advisory: 'PG',
    services: [service],
    watchLinks: [],
    runtimeMinutes: kind === 'movie' ? 104 : 45,
    seasonCount: kind === 'movie' ? null : 3,
    averageRating: 7.8,
    cast: [],
    directors: [],
    moods: ['cozy'],
  }));
}
