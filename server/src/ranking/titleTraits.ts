import type {Catalog} from '../catalog/catalog.js';
import {MOODS, type Mood} from '../catalog/vocabulary.js';

/** The mood score from which a title counts as having the mood. */
export const MOOD_THRESHOLD = 0.43;
/** Below this score, a title has hardly a trace of the mood. */
export const MOOD_TRACE_THRESHOLD = 0.25;
const MAX_MOOD_COUNT = 4;

/** From 0 to 1. */
export function getMoodScore(catalog: Catalog, titleIndex: number, mood: Mood): number {
  return catalog.ranking.moods.scores[titleIndex * MOODS.length + MOODS.indexOf(mood)];
}

/** The title's moods, strongest first. */
export function getTitleMoods(catalog: Catalog, titleIndex: number): Mood[] {
  const feedMoods = catalog.titles[titleIndex].moods;
  if (feedMoods.length > 0) {
    return feedMoods;
  }
  const getScore = (mood: Mood): number => getMoodScore(catalog, titleIndex, mood);
  return MOODS.filter(mood => getScore(mood) >= MOOD_THRESHOLD)
    .sort((left, right) => getScore(right) - getScore(left))
    .slice(0, MAX_MOOD_COUNT);
}

/** From 1 (calm) to 5 (relentless). */
export function getEnergy(catalog: Catalog, titleIndex: number): number {
  return catalog.ranking.moods.energies[titleIndex];
}

/** From 0 to 1: rating and renown, less for a sequel, a short film or a title on no service. */
export function getAppeal(catalog: Catalog, titleIndex: number): number {
  return catalog.ranking.appeal.scores[titleIndex];
}

export function isForChildren(catalog: Catalog, titleIndex: number): boolean {
  return catalog.ranking.appeal.childFlags[titleIndex] === 1;
}

/** The editorial tags, then the feed's keywords. Inferred tags are left out: they may be wrong. */
export function getTags(catalog: Catalog, titleIndex: number): string[] {
  const editorialTags = catalog.ranking.labels[titleIndex]?.tags ?? [];
  return [...new Set([...editorialTags, ...catalog.titles[titleIndex].keywords])];
}

export function getHook(catalog: Catalog, titleIndex: number): string | null {
  return catalog.ranking.labels[titleIndex]?.hook ?? null;
}
