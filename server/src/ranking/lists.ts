import type {Catalog} from '../catalog/catalog.js';
import type {Genre, Mood} from '../catalog/vocabulary.js';
import {getTitlesByVibe} from './candidates.js';
import type {TitlePredicate} from './filters.js';
import {createReasonWriter} from './reasons/reasonWriter.js';
import {getMoodScore, MOOD_TRACE_THRESHOLD} from './titleTraits.js';
import {convertScoreToFit, createVibeScorer} from './vibeScore.js';

export interface RankedPick {
  titleIndex: number;
  fit: number;
  reason: string;
}

/**
 * The first `limit` allowed titles of `sortedIndexes`, with a franchise's further titles moved to the
 * end. A longer list extends a shorter one, so pages never overlap.
 */
function takeOnePerFranchise(
  catalog: Catalog,
  sortedIndexes: Uint32Array,
  isAllowed: TitlePredicate,
  limit: number,
): number[] {
  const {firstTitles} = catalog.ranking.franchises;
  const titleByFranchise = new Map<number, number>();
  const repeats: number[] = [];
  for (
    let position = 0;
    position < sortedIndexes.length && titleByFranchise.size < limit;
    position++
  ) {
    const titleIndex = sortedIndexes[position];
    if (!isAllowed(titleIndex)) {
      continue;
    }
    if (titleByFranchise.has(firstTitles[titleIndex])) {
      repeats.push(titleIndex);
    } else {
      titleByFranchise.set(firstTitles[titleIndex], titleIndex);
    }
  }
  return [...titleByFranchise.values(), ...repeats].slice(0, limit);
}

/** The best allowed titles of `genre`, or of the whole catalog. */
export function listGenreTitles(
  catalog: Catalog,
  genre: Genre | undefined,
  isAllowed: TitlePredicate,
  limit: number,
): number[] {
  const {titlesByGenre, titlesByAppeal} = catalog.ranking;
  return takeOnePerFranchise(
    catalog,
    (genre && titlesByGenre.get(genre)) ?? titlesByAppeal,
    isAllowed,
    limit,
  );
}

/** The best allowed titles for `mood` at any energy, by descending fit. */
export function listMoodPicks(
  catalog: Catalog,
  mood: Mood,
  isAllowed: TitlePredicate,
  limit: number,
): RankedPick[] {
  const vibe = {mood};
  const getScore = createVibeScorer(catalog.ranking, vibe);
  const writeReason = createReasonWriter(catalog, {vibe});
  const titleIndexes = takeOnePerFranchise(
    catalog,
    getTitlesByVibe(catalog, vibe),
    titleIndex =>
      isAllowed(titleIndex) && getMoodScore(catalog, titleIndex, mood) >= MOOD_TRACE_THRESHOLD,
    limit,
  );
  let fit = Infinity;
  return titleIndexes.map(titleIndex => {
    // A repeated franchise is listed last, and its fit says so.
    fit = Math.min(fit, convertScoreToFit(getScore(titleIndex)));
    return {titleIndex, fit, reason: writeReason(titleIndex)};
  });
}
