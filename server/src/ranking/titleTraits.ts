import type {Catalog} from '../catalog/catalog.js';
import {MOODS, type Mood} from '../catalog/vocabulary.js';

export function getMoodScore(catalog: Catalog, titleIndex: number, mood: Mood): number {
  const {moods} = catalog.titles[titleIndex];
  return moods.length > 0
    ? Number(moods.includes(mood))
    : (catalog.ranking.labels[titleIndex]?.moods[MOODS.indexOf(mood)] ?? 0);
}

export function getTitleMoods(catalog: Catalog, titleIndex: number): Mood[] {
  return MOODS.filter(mood => getMoodScore(catalog, titleIndex, mood) >= 0.5).sort(
    (left, right) =>
      getMoodScore(catalog, titleIndex, right) - getMoodScore(catalog, titleIndex, left),
  );
}

export function getEnergy(catalog: Catalog, titleIndex: number): number {
  return catalog.titles[titleIndex].energy ?? catalog.ranking.labels[titleIndex]?.energy ?? 3;
}

export function getTags(catalog: Catalog, titleIndex: number): string[] {
  const editorialTags = catalog.ranking.labels[titleIndex]?.tags ?? [];
  return [...new Set([...editorialTags, ...catalog.titles[titleIndex].keywords])];
}

export function getHook(catalog: Catalog, titleIndex: number): string | null {
  return catalog.ranking.labels[titleIndex]?.hook ?? null;
}
