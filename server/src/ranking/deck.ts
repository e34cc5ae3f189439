import type {Catalog} from '../catalog/catalog.js';
import {GENRES} from '../catalog/vocabulary.js';
import {
  getTitlesByVibe,
  sortByDescendingScore,
  takeAllowed,
  type ScoredTitle,
} from './candidates.js';
import {diversify} from './diversify.js';
import type {TitlePredicate} from './filters.js';
import {createMask} from './indexing/titleAttributes.js';
import type {Taste} from './taste.js';
import {getAppeal, getMoodScore, MOOD_THRESHOLD, MOOD_TRACE_THRESHOLD} from './titleTraits.js';
import {convertScoreToFit, createVibeScorer, type TitleScorer, type Vibe} from './vibeScore.js';

interface DeckRequest {
  vibe: Vibe;
  guestVibe: Vibe | undefined;
  taste: Taste;
  isAllowed: TitlePredicate;
  isChildFriendly: boolean;
}

interface DeckEntry {
  titleIndex: number;
  fit: number;
  /** The title was chosen for lying outside the viewer's usual genres. */
  isExploration: boolean;
}

const MAIN_POOL_SIZE = 70;
const SIDE_POOL_SIZE = 15;
/** Side pools search this much of a vibe's list. Past it, titles no longer have the mood. */
const MAX_SIDE_SCAN_SHARE = 0.05;
const MIN_SIDE_SCAN_LENGTH = 1000;
/** Taste decides much of which titles are picked, but little of their fit, which compares across decks. */
const TASTE_EXPONENTS = {selection: 2.2, fit: 0.35};
const HOST_TASTE_SHARE = 0.4;
const PICKS_PER_EXPLORATION = 5;
/** No title on no service reaches this, and no badly rated one. */
const MIN_EXPLORATION_APPEAL = 0.62;

function hasMood(
  catalog: Catalog,
  titleIndex: number,
  {mood}: Vibe,
  minScore = MOOD_THRESHOLD,
): boolean {
  return getMoodScore(catalog, titleIndex, mood) >= minScore;
}

function isStreamable(catalog: Catalog, titleIndex: number): boolean {
  return catalog.ranking.quality.availability[titleIndex] === 1;
}

function createMatchScorer({ranking}: Catalog, {vibe, guestVibe}: DeckRequest): TitleScorer {
  const getHostScore = createVibeScorer(ranking, vibe);
  if (!guestVibe) {
    return getHostScore;
  }
  const getGuestScore = createVibeScorer(ranking, guestVibe);
  // The geometric mean prefers a fair match for both viewers to a perfect match for one.
  return titleIndex => Math.sqrt(getHostScore(titleIndex) * getGuestScore(titleIndex));
}

/** Taste can lower any title, but lifts only one that has the mood and can be streamed. */
function createAffinityScorer(
  catalog: Catalog,
  {vibe, guestVibe, taste}: DeckRequest,
): TitleScorer {
  const share = guestVibe ? HOST_TASTE_SHARE : 1;
  return titleIndex => {
    const affinity = share * taste.getAffinity(titleIndex);
    const canBeLifted = hasMood(catalog, titleIndex, vibe) && isStreamable(catalog, titleIndex);
    return canBeLifted ? affinity : Math.min(0, affinity);
  };
}

/** The best allowed titles for `vibe` that also pass `isMatch`. */
function takeSidePool(
  catalog: Catalog,
  vibe: Vibe,
  isAllowed: TitlePredicate,
  isMatch: TitlePredicate,
): number[] {
  const scanLength = Math.max(MIN_SIDE_SCAN_LENGTH, MAX_SIDE_SCAN_SHARE * catalog.titles.length);
  const titleIndexes = getTitlesByVibe(catalog, vibe).subarray(0, scanLength);
  return takeAllowed(titleIndexes, index => isMatch(index) && isAllowed(index), SIDE_POOL_SIZE);
}

/** The head of the vibe's list, and titles further down that the taste or the guest may lift. */
function collectCandidates(catalog: Catalog, request: DeckRequest, count: number): Set<number> {
  const {vibe, guestVibe, taste, isAllowed} = request;
  const {genreMasks} = catalog.ranking.attributes;
  const pools = [takeAllowed(getTitlesByVibe(catalog, vibe), isAllowed, MAIN_POOL_SIZE + count)];
  for (const genre of taste.usualGenres) {
    const genreMask = createMask(GENRES, [genre]);
    pools.push(
      takeSidePool(catalog, vibe, isAllowed, index => (genreMasks[index] & genreMask) !== 0),
    );
  }
  if (taste.avoidedGenres.length > 0) {
    const avoidedMask = createMask(GENRES, taste.avoidedGenres);
    pools.push(
      takeSidePool(catalog, vibe, isAllowed, index => (genreMasks[index] & avoidedMask) === 0),
    );
  }
  if (guestVibe) {
    for (const minScore of [MOOD_THRESHOLD, MOOD_TRACE_THRESHOLD]) {
      pools.push(
        takeSidePool(catalog, vibe, isAllowed, index =>
          hasMood(catalog, index, guestVibe, minScore),
        ),
        takeSidePool(catalog, guestVibe, isAllowed, index =>
          hasMood(catalog, index, vibe, minScore),
        ),
      );
    }
  }
  const candidates = new Set<number>();
  pools.forEach(pool => pool.forEach(titleIndex => candidates.add(titleIndex)));
  return candidates;
}

/** Good titles that have the requested moods and none of the viewer's usual genres. */
function collectExplorationCandidates(catalog: Catalog, request: DeckRequest): number[] {
  const {vibe, guestVibe = vibe, taste, isAllowed} = request;
  if (taste.usualGenres.length === 0) {
    return [];
  }
  const {genreMasks} = catalog.ranking.attributes;
  const usualMask = createMask(GENRES, taste.usualGenres);
  return takeSidePool(
    catalog,
    vibe,
    isAllowed,
    index =>
      genreMasks[index] !== 0 &&
      (genreMasks[index] & usualMask) === 0 &&
      hasMood(catalog, index, vibe) &&
      hasMood(catalog, index, guestVibe) &&
      getAppeal(catalog, index) >= MIN_EXPLORATION_APPEAL,
  );
}

/** Selects `count` titles, by descending fit. There are fewer only if fewer are allowed. */
export function selectDeck(catalog: Catalog, request: DeckRequest, count: number): DeckEntry[] {
  const getMatchScore = createMatchScorer(catalog, request);
  const getAffinity = createAffinityScorer(catalog, request);
  const getScore = (titleIndex: number, tasteExponent: number): number =>
    getMatchScore(titleIndex) * Math.exp(tasteExponent * getAffinity(titleIndex));
  const scoreTitle = (titleIndex: number): ScoredTitle => ({
    titleIndex,
    score: getScore(titleIndex, TASTE_EXPONENTS.selection),
  });
  const candidates = [...collectCandidates(catalog, request, count)].map(scoreTitle);
  const selected: ScoredTitle[] = [];
  const select = (pool: ScoredTitle[], limit: number): ScoredTitle[] => {
    const additions = diversify(catalog, pool, limit, {
      isChildFriendly: request.isChildFriendly,
      selected,
    });
    selected.push(...additions);
    return additions;
  };

  const explorationCount = Math.floor(count / PICKS_PER_EXPLORATION);
  select(candidates, count - explorationCount);
  const explorations = select(
    collectExplorationCandidates(catalog, request).map(scoreTitle),
    explorationCount,
  );
  select(candidates, count - selected.length);
  if (selected.length < count) {
    // Only repeated franchises are left, and they are better than a short deck.
    const remaining = candidates.filter(({titleIndex}) =>
      selected.every(entry => entry.titleIndex !== titleIndex),
    );
    selected.push(...sortByDescendingScore(remaining).slice(0, count - selected.length));
  }
  return selected
    .map(entry => ({
      titleIndex: entry.titleIndex,
      fit: convertScoreToFit(getScore(entry.titleIndex, TASTE_EXPONENTS.fit)),
      isExploration: explorations.includes(entry),
    }))
    .sort((left, right) => right.fit - left.fit);
}
