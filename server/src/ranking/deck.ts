import type {Catalog} from '../catalog/catalog.js';
import {GENRES, type Genre} from '../catalog/vocabulary.js';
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

const MAIN_POOL_SIZE = 55;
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

/** The part of a vibe's list that side pools search. */
function getListHead(catalog: Catalog, vibe: Vibe): Uint32Array {
  const length = Math.max(MIN_SIDE_SCAN_LENGTH, MAX_SIDE_SCAN_SHARE * catalog.titles.length);
  return getTitlesByVibe(catalog, vibe).subarray(0, length);
}

/** The best allowed titles for `vibe` that have any of `genres`, or else none of them. */
function takeGenrePool(
  catalog: Catalog,
  vibe: Vibe,
  genres: Genre[],
  rule: 'any' | 'none',
  isAllowed: TitlePredicate,
): number[] {
  if (genres.length === 0) {
    return [];
  }
  const {genreMasks} = catalog.ranking.attributes;
  const genreMask = createMask(GENRES, genres);
  const isOverlapRequired = rule === 'any';
  const titleIndexes = getListHead(catalog, vibe);
  const pool: number[] = [];
  // A rare genre makes this scan the whole head, so its test is inline and not a predicate.
  for (
    let position = 0;
    position < titleIndexes.length && pool.length < SIDE_POOL_SIZE;
    position++
  ) {
    const titleIndex = titleIndexes[position];
    const hasOverlap = (genreMasks[titleIndex] & genreMask) !== 0;
    if (hasOverlap === isOverlapRequired && isAllowed(titleIndex)) {
      pool.push(titleIndex);
    }
  }
  return pool;
}

/** The best allowed titles for `vibe` that have the mood of `otherVibe`, or at least a trace of it. */
function takeSharedPool(
  catalog: Catalog,
  vibe: Vibe,
  otherVibe: Vibe,
  isAllowed: TitlePredicate,
): number[] {
  return [MOOD_THRESHOLD, MOOD_TRACE_THRESHOLD].flatMap(minScore =>
    takeAllowed(
      getListHead(catalog, vibe),
      index => hasMood(catalog, index, otherVibe, minScore) && isAllowed(index),
      SIDE_POOL_SIZE,
    ),
  );
}

/** The head of the vibe's list, and titles further down that the taste or the guest may lift. */
function collectCandidates(catalog: Catalog, request: DeckRequest, count: number): Set<number> {
  const {vibe, guestVibe, taste, isAllowed} = request;
  const pools = [
    takeAllowed(getTitlesByVibe(catalog, vibe), isAllowed, MAIN_POOL_SIZE + count),
    takeGenrePool(catalog, vibe, taste.usualGenres.slice(0, 1), 'any', isAllowed),
    takeGenrePool(catalog, vibe, taste.usualGenres.slice(1), 'any', isAllowed),
    takeGenrePool(catalog, vibe, taste.avoidedGenres, 'none', isAllowed),
  ];
  if (guestVibe) {
    pools.push(
      takeSharedPool(catalog, vibe, guestVibe, isAllowed),
      takeSharedPool(catalog, guestVibe, vibe, isAllowed),
    );
  }
  const candidates = new Set<number>();
  pools.forEach(pool => pool.forEach(titleIndex => candidates.add(titleIndex)));
  return candidates;
}

/** Good titles that have the requested moods and none of the viewer's usual genres. */
function collectExplorationCandidates(catalog: Catalog, request: DeckRequest): number[] {
  const {vibe, guestVibe = vibe, taste, isAllowed} = request;
  return takeGenrePool(
    catalog,
    vibe,
    taste.usualGenres,
    'none',
    index =>
      isAllowed(index) &&
      catalog.ranking.attributes.genreMasks[index] !== 0 &&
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
