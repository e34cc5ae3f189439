import {LRUCache} from 'lru-cache';

import type {Catalog} from '../../../catalog/catalog.js';
import type {TitleScorer} from '../../../ranking/vibeScore.js';

/** A strength from 0 to 1 is stored in one byte. */
export const STRENGTH_SCALE = 255;
/** Enough for every topic and region. An entry takes one byte a title. */
const MAX_ENTRY_COUNT = 350;

const cacheByCatalog = new WeakMap<Catalog, LRUCache<string, Uint8ClampedArray>>();

export function createStrengthReader(strengths: Uint8ClampedArray): TitleScorer {
  return titleIndex => strengths[titleIndex] / STRENGTH_SCALE;
}

/** Evaluates a scorer for the whole catalog on the first use of `key`, and reads that table afterwards. */
export function cacheStrengths(
  catalog: Catalog,
  key: string,
  createScorer: () => TitleScorer,
): TitleScorer {
  const cache = cacheByCatalog.get(catalog) ?? new LRUCache({max: MAX_ENTRY_COUNT});
  cacheByCatalog.set(catalog, cache);
  let strengths = cache.get(key);
  if (!strengths) {
    const getStrength = createScorer();
    strengths = new Uint8ClampedArray(catalog.titles.length);
    for (let titleIndex = 0; titleIndex < strengths.length; titleIndex++) {
      strengths[titleIndex] = STRENGTH_SCALE * getStrength(titleIndex);
    }
    cache.set(key, strengths);
  }
  return createStrengthReader(strengths);
}
