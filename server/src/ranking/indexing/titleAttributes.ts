import type {CatalogTitle} from '../../catalog/catalogTitle.js';
import {CONTENT_RATINGS, GENRES, KINDS, SERVICES} from '../../catalog/vocabulary.js';
import {forEachYielding} from './forEachYielding.js';

/** The fields that filters and scores read, by `titleIndex`, packed so that a scan touches no title object. */
export interface TitleAttributes {
  kindMasks: Uint8Array;
  genreMasks: Uint32Array;
  serviceMasks: Uint16Array;
  /** The index in `CONTENT_RATINGS`, or a higher level for an adults-only or unrated title. */
  contentLevels: Uint8Array;
  years: Uint16Array;
  /** `Infinity` where the runtime is unknown. */
  runtimes: Float32Array;
  /** Epoch milliseconds. */
  releaseTimes: Float64Array;
}

const CONTENT_LEVEL_BY_ADVISORY = new Map([
  ['G', 0],
  ['TV-Y', 0],
  ['TV-G', 0],
  ['PG', 1],
  ['TV-Y7', 1],
  ['TV-Y7-FV', 1],
  ['TV-PG', 1],
  ['PG-13', 2],
  ['TV-14', 2],
  ['R', 3],
  ['TV-MA', 3],
  ['NC-17', 4],
]);
export const PG_LEVEL = CONTENT_RATINGS.indexOf('PG');
export const R_LEVEL = CONTENT_RATINGS.indexOf('R');
export const UNRATED_LEVEL = 5;

/** Sets one bit for each of `values`, at its index in `vocabulary`. */
export function createMask<Value>(vocabulary: readonly Value[], values: readonly Value[]): number {
  return values.reduce((mask, value) => mask | (1 << vocabulary.indexOf(value)), 0);
}

export async function buildTitleAttributes(
  titles: readonly CatalogTitle[],
): Promise<TitleAttributes> {
  const attributes: TitleAttributes = {
    kindMasks: new Uint8Array(titles.length),
    genreMasks: new Uint32Array(titles.length),
    serviceMasks: new Uint16Array(titles.length),
    contentLevels: new Uint8Array(titles.length),
    years: new Uint16Array(titles.length),
    runtimes: new Float32Array(titles.length),
    releaseTimes: new Float64Array(titles.length),
  };
  await forEachYielding(titles, (title, titleIndex) => {
    attributes.kindMasks[titleIndex] = createMask(KINDS, [title.kind]);
    attributes.genreMasks[titleIndex] = createMask(GENRES, title.genres);
    attributes.serviceMasks[titleIndex] = createMask(SERVICES, title.services);
    attributes.contentLevels[titleIndex] =
      CONTENT_LEVEL_BY_ADVISORY.get(title.advisory?.toUpperCase() ?? '') ?? UNRATED_LEVEL;
    attributes.years[titleIndex] = title.year;
    attributes.runtimes[titleIndex] = title.runtimeMinutes || Infinity;
    attributes.releaseTimes[titleIndex] = title.releaseDate
      ? Date.parse(title.releaseDate)
      : Date.UTC(title.year);
  });
  return attributes;
}
