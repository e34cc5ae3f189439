import type {CatalogTitle} from '../catalogTitle.js';

/** The last three have no field of their own: their value decides which field they fill. */
export type FieldName = keyof CatalogTitle | 'rating' | 'duration' | 'watchUrl';

/** Spellings are in `foldSpelling` form. Where a row has two for one field, the earlier one wins. */
const SPELLINGS: Record<FieldName, string[]> = {
  id: ['id', 'showid', 'titleid', 'contentid'],
  kind: ['kind', 'type', 'titletype', 'mediatype', 'contenttype', 'showtype'],
  name: ['name', 'title', 'primarytitle', 'titlename'],
  year: ['year', 'releaseyear', 'startyear'],
  releaseDate: ['releasedate', 'firstairdate', 'premieredate'],
  genres: ['genres', 'genre', 'listedin', 'categories'],
  synopsis: ['synopsis', 'description', 'overview', 'plot', 'summary'],
  posterUrl: ['posterurl', 'poster', 'imageurl'],
  trailerUrl: ['trailerurl', 'trailer'],
  advisory: [
    'advisory',
    'agecertification',
    'certification',
    'certificate',
    'contentrating',
    'agerating',
  ],
  services: ['services', 'service', 'platforms', 'platform', 'providers'],
  watchLinks: ['watchlinks'],
  runtimeMinutes: ['runtimeminutes', 'runtime', 'runtimemins', 'runtimemin'],
  seasonCount: ['seasoncount', 'seasons', 'numberofseasons'],
  averageRating: ['averagerating', 'imdbscore', 'imdbrating', 'voteaverage', 'score'],
  voteCount: ['votecount', 'imdbvotes', 'numvotes', 'votes'],
  popularity: ['popularity', 'tmdbpopularity'],
  imdbId: ['imdbid', 'tconst'],
  countries: ['countries', 'productioncountries', 'country'],
  cast: ['cast', 'actors', 'stars'],
  directors: ['directors', 'director'],
  keywords: ['keywords', 'tags'],
  moods: ['moods', 'mood'],
  energy: ['energy'],
  rating: ['rating'],
  duration: ['duration'],
  watchUrl: ['watchurl'],
};

export type FieldValues = Partial<Record<FieldName, unknown>>;

/** Maps "Release Year", "release_year" and "releaseYear" to one key. */
export function foldSpelling(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the column index of each recognized field. */
export function mapColumns(header: string[]): Map<FieldName, number> {
  const foldedHeader = header.map(foldSpelling);
  const columnByField = new Map<FieldName, number>();
  for (const field of Object.keys(SPELLINGS) as FieldName[]) {
    const spelling = SPELLINGS[field].find(candidate => foldedHeader.includes(candidate));
    if (spelling) {
      columnByField.set(field, foldedHeader.indexOf(spelling));
    }
  }
  return columnByField;
}

export function selectFields(columnByField: Map<FieldName, number>, cells: unknown[]): FieldValues {
  const values: FieldValues = {};
  for (const [field, columnIndex] of columnByField) {
    values[field] = cells[columnIndex];
  }
  return values;
}
