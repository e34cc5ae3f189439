import {HTTPException} from 'hono/http-exception';

import type {Catalog} from '../catalog/catalog.js';
import {getBackdropUrl, getPosterUrl} from '../posters/posterUrls.js';
import type {RankedPick} from '../ranking/lists.js';
import {getTitleMoods} from '../ranking/titleTraits.js';
import type {Title, TitlePick} from './schemas.js';

/** With a `kind`, the id must also belong to a title of that kind. */
export function findTitleIndex(
  catalog: Catalog,
  {id, kind}: {id: string; kind?: string},
): number | undefined {
  const titleIndex = catalog.indexById.get(id);
  return titleIndex === undefined || (kind && catalog.titles[titleIndex].kind !== kind)
    ? undefined
    : titleIndex;
}

export function requireTitleIndex(
  catalog: Catalog,
  reference: {id: string; kind?: string},
): number {
  const titleIndex = findTitleIndex(catalog, reference);
  if (titleIndex === undefined) {
    throw new HTTPException(404, {message: 'No title has this id.'});
  }
  return titleIndex;
}

export function presentTitle(catalog: Catalog, titleIndex: number, publicBaseUrl: string): Title {
  const title = catalog.titles[titleIndex];
  return {
    id: title.id,
    kind: title.kind,
    name: title.name,
    year: title.year,
    genres: title.genres,
    synopsis: title.synopsis,
    posterUrl: getPosterUrl(publicBaseUrl, title),
    backdropUrl: getBackdropUrl(publicBaseUrl, title),
    trailerUrl: title.trailerUrl,
    advisory: title.advisory,
    services: title.services,
    watchLinks: title.watchLinks,
    runtimeMinutes: title.runtimeMinutes,
    seasonCount: title.seasonCount,
    averageRating: title.averageRating,
    cast: title.cast,
    directors: title.directors,
    moods: getTitleMoods(catalog, titleIndex),
  };
}

export function presentTitles(
  catalog: Catalog,
  titleIndexes: readonly number[],
  publicBaseUrl: string,
): Title[] {
  return titleIndexes.map(titleIndex => presentTitle(catalog, titleIndex, publicBaseUrl));
}

export function presentPicks(
  catalog: Catalog,
  rankedPicks: readonly RankedPick[],
  publicBaseUrl: string,
): {picks: TitlePick[]; titles: Title[]} {
  return {
    picks: rankedPicks.map(({titleIndex, fit, reason}) => ({
      titleId: catalog.titles[titleIndex].id,
      fit,
      reason,
    })),
    titles: rankedPicks.map(({titleIndex}) => presentTitle(catalog, titleIndex, publicBaseUrl)),
  };
}
