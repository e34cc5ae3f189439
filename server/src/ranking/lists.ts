import type {Catalog} from '../catalog/catalog.js';
import type {Genre, Mood} from '../catalog/vocabulary.js';
import type {TitlePredicate} from './filters.js';
import {getHook, getMoodScore} from './titleTraits.js';

export interface RankedPick {
  titleIndex: number;
  fit: number;
  reason: string;
}

export function listGenreTitles(
  catalog: Catalog,
  genre: Genre | undefined,
  isAllowed: TitlePredicate,
  limit: number,
): number[] {
  return catalog.ranking.titlesByQuality
    .filter(index => isAllowed(index) && (!genre || catalog.titles[index].genres.includes(genre)))
    .slice(0, limit);
}

export function listMoodPicks(
  catalog: Catalog,
  mood: Mood,
  isAllowed: TitlePredicate,
  limit: number,
): RankedPick[] {
  return catalog.ranking.titlesByQuality
    .filter(isAllowed)
    .map(titleIndex => ({
      titleIndex,
      fit: Math.round(95 * getMoodScore(catalog, titleIndex, mood)),
      reason: `${getHook(catalog, titleIndex) ?? 'A well-liked title'}: for a ${mood} night.`,
    }))
    .sort((left, right) => right.fit - left.fit)
    .slice(0, limit);
}
