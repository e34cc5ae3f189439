import {LRUCache} from 'lru-cache';

import type {Catalog} from '../../../catalog/catalog.js';
import type {TitleScorer} from '../../../ranking/vibeScore.js';

/** A strength from 0 to 1 is stored in one byte. */
export const STRENGTH_SCALE = 255;
/** Enough for every topic and region. An entry takes at most two bytes a title. */
const MAX_ENTRY_COUNT = 350;

const cacheByCatalog = new WeakMap<Catalog, LRUCache<string, TitleScorer>>();

function memoizeScorer(titleCount: number, getStrength: TitleScorer): TitleScorer {
  // A stored 0 means not computed yet, so strengths are stored from 1 up.
  const strengths = new Uint8ClampedArray(titleCount);
  return titleIndex => {
    if (strengths[titleIndex] === 0) {
      strengths[titleIndex] = 1 + (STRENGTH_SCALE - 1) * getStrength(titleIndex);
    }
    return (strengths[titleIndex] - 1) / (STRENGTH_SCALE - 1);
  };
}

/** Creates the scorer for `key` once per catalog, and remembers each title's strength. */
export function cacheStrengths(
  catalog: Catalog,
  key: string,
  createScorer: () => TitleScorer,
): TitleScorer {
  const cache = cacheByCatalog.get(catalog) ?? new LRUCache({max: MAX_ENTRY_COUNT});
  cacheByCatalog.set(catalog, cache);
  const getStrength = cache.get(key) ?? memoizeScorer(catalog.titles.length, createScorer());
  cache.set(key, getStrength);
  return getStrength;
}
