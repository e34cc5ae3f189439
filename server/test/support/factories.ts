import {buildCatalog, type Catalog} from '../../src/catalog/catalog.js';
import type {CatalogTitle} from '../../src/catalog/catalogTitle.js';

export function createTitle(overrides: Partial<CatalogTitle> = {}): CatalogTitle {
  return {
    id: 'title',
    kind: 'movie',
    name: 'Untitled',
    year: 2010,
    releaseDate: null,
    genres: ['Drama'],
    synopsis: '',
    posterUrl: null,
    trailerUrl: null,
    advisory: 'PG-13',
    services: ['netflix'],
    watchLinks: [],
    runtimeMinutes: 100,
    seasonCount: null,
    averageRating: 7,
    voteCount: 50_000,
    popularity: null,
    imdbId: null,
    countries: ['US'],
    cast: [],
    directors: [],
    keywords: [],
    moods: [],
    energy: null,
    ...overrides,
  };
}

/** Titles keep the order of `overridesList`. The defaults are `title-N` and `Title N`, from 0. */
export function createCatalog(overridesList: Partial<CatalogTitle>[]): Promise<Catalog> {
  const titles = overridesList.map((overrides, titleIndex) =>
    createTitle({id: `title-${titleIndex}`, name: `Title ${titleIndex}`, ...overrides}),
  );
  return buildCatalog(titles, null);
}
